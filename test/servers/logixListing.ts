// The symbol and template objects of the Logix test server.
import { encodeCipReply, encodeUint16, encodeUint32 } from './ethernetIpServer';
import {
  getPaddedSize,
  getStorage,
  getTypeCode,
  getTypeSize,
  StatusError,
  type LogixMemory,
  type StructureType,
  type TagDeclaration,
} from './logixMemory';

const PROGRAM_TYPE_WORD = 0x1068;
const ACCESS_CODES = { Read: 2, None: 3 };

function getTypeWord(declaration: TagDeclaration): number {
  const { type, dimensions } = getStorage(declaration);
  const typeBits = typeof type === 'string' ? getTypeCode(type) : 0x8000 | (type.handle & 0x0fff);
  return typeBits | (dimensions.length << 13) | (declaration.isSystem ? 0x1000 : 0);
}

export function decodeAttributeIds(data: Buffer): number[] {
  return Array.from({ length: data.readUInt16LE(0) }, (_, index) =>
    data.readUInt16LE(2 + index * 2),
  );
}

/** A program is a symbol with no declaration. */
function getSymbols(memory: LogixMemory, scope: string | undefined) {
  const symbols = new Map<string, TagDeclaration | null>();
  for (const { name, declaration } of memory.tags.values()) {
    const [rootName, programTagName] = name.split('.') as [string, string?];
    if (scope === undefined) symbols.set(rootName, programTagName ? null : declaration);
    else if (rootName === scope) symbols.set(programTagName!, declaration);
  }
  if (scope !== undefined && symbols.size === 0) throw new StatusError(0x04);
  return [...symbols];
}

function encodeSymbolAttribute(id: number, name: string, declaration: TagDeclaration | null) {
  if (id === 1) return Buffer.concat([encodeUint16(name.length), Buffer.from(name)]);
  if (id === 2) return encodeUint16(declaration ? getTypeWord(declaration) : PROGRAM_TYPE_WORD);
  if (id === 10) return Buffer.of(declaration?.access ? ACCESS_CODES[declaration.access] : 0);
  // The addresses and the control word, which some clients ask for.
  if (id === 3 || id === 5 || id === 6) return encodeUint32(0);
  if (id !== 8) throw new StatusError(0x14);
  const dimensions = declaration ? getStorage(declaration).dimensions : [];
  return encodeUint32(...[...dimensions, 0, 0, 0].slice(0, 3));
}

export function listSymbols(
  memory: LogixMemory,
  request: { scope?: string; instanceId: number; attributeIds: number[] },
  maxDataLength: number,
): Buffer {
  const entries: Buffer[] = [];
  let dataLength = 0;
  for (const [index, [name, declaration]] of getSymbols(memory, request.scope).entries()) {
    // Instance ids have gaps, as on a controller.
    const instanceId = 3 * index + 1;
    if (instanceId < request.instanceId) continue;
    const attributes = request.attributeIds.map((id) =>
      encodeSymbolAttribute(id, name, declaration),
    );
    const entry = Buffer.concat([encodeUint32(instanceId), ...attributes]);
    dataLength += entry.length;
    if (dataLength > maxDataLength) return encodeCipReply(0x55, [0x06], ...entries);
    entries.push(entry);
  }
  return encodeCipReply(0x55, [0], ...entries);
}

function findTemplate(declarations: TagDeclaration[], instanceId: number): StructureType | null {
  for (const { type } of declarations) {
    if (typeof type === 'string') continue;
    const isMatch = (type.handle & 0x0fff) === instanceId;
    const template = isMatch ? type : findTemplate(Object.values(type.members), instanceId);
    if (template) return template;
  }
  return null;
}

function encodeDefinition({ name, members }: StructureType): Buffer {
  let offset = 0;
  const records = Object.values(members).flatMap((member) => {
    const length = getStorage(member).dimensions[0] ?? 0;
    const record = [encodeUint16(length, getTypeWord(member)), encodeUint32(offset)];
    offset += getPaddedSize(member);
    return record;
  });
  const names = [`${name};n`, ...Object.keys(members), ''].join('\0');
  return Buffer.concat([...records, Buffer.from(names)]);
}

export function handleTemplateRequest(
  memory: LogixMemory,
  { service, instanceId, data }: { service: number; instanceId: number; data: Buffer },
  maxDataLength: number,
): Buffer {
  const declarations = [...memory.tags.values()].map(({ declaration }) => declaration);
  const template = findTemplate(declarations, instanceId);
  if (!template) throw new StatusError(0x05);
  const definition = encodeDefinition(template);
  if (service === 0x4c) {
    const requested = definition.subarray(data.readUInt32LE(0)).subarray(0, data.readUInt16LE(4));
    const status = requested.length > maxDataLength ? 0x06 : 0;
    return encodeCipReply(service, [status], requested.subarray(0, maxDataLength));
  }
  const values: Record<number, Buffer> = {
    1: encodeUint16(template.handle),
    2: encodeUint16(Object.keys(template.members).length),
    4: encodeUint32(Math.ceil((definition.length + 23) / 4)),
    5: encodeUint32(getTypeSize(template)),
  };
  const ids = decodeAttributeIds(data);
  const attributes = ids.flatMap((id) => [encodeUint16(id, 0), values[id]!]);
  return encodeCipReply(service, [0], encodeUint16(ids.length), ...attributes);
}
