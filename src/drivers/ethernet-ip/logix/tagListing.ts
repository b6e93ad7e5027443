// Reads the symbol list (class 0x6B) and structure templates (class 0x6C) of a controller.
import { ReasonError } from '../../../domain/message';
import { ByteReader } from '../../binary/ByteReader';
import { concatBytes } from '../../binary/ByteWriter';
import { decodeLatin1 } from '../../binary/valueCodec';
import { createProtocolError } from '../../ConnectionError';
import { encodeObjectPath, ObjectClass, Service, startRequest, type CipReply } from '../cipMessage';
import { Status } from '../cipStatus';
import { BOOL_CODE } from './controllerTypes';
import { encodeTagPath } from './logixAddress';
import { createRefusalError, type SendRequest } from './readValue';

/** A tag, a program or a structure member. */
export interface Declaration {
  name: string;
  /** Null for an atomic type. */
  templateId: number | null;
  atomicCode: number;
  /** Empty for a scalar. A BOOL array counts 32-bit words. */
  dimensions: number[];
  isSystem: boolean;
  access: 'ReadWrite' | 'Read' | 'None';
}

export interface Template {
  name: string;
  members: Declaration[];
}

const SymbolAttribute = { name: 1, type: 2, dimensions: 8, externalAccess: 10 } as const;
const TemplateAttribute = { memberCount: 2, definitionWordCount: 4 } as const;
const ExternalAccess = { readOnly: 2, none: 3 } as const;
const STRUCTURE_FLAG = 0x8000;
const SYSTEM_FLAG = 0x1000;
/** The part of a template's reported size that Read Template does not return. */
const TEMPLATE_OVERHEAD = 21;
const MAX_TEMPLATE_BYTE_COUNT = 0xffff;
const MAX_SYMBOL_COUNT = 100_000;
/** The private member that holds the status bits of a predefined type such as TIMER. */
const CONTROL_WORD_NAME = /^(CTL|Control)$/;

function createDeclaration(name: string, typeWord: number, dimensions: number[]): Declaration {
  return {
    name,
    templateId: typeWord & STRUCTURE_FLAG ? typeWord & 0x0fff : null,
    atomicCode: typeWord & 0xff,
    dimensions,
    isSystem: (typeWord & SYSTEM_FLAG) !== 0,
    access: 'ReadWrite',
  };
}

function createTooLargeError(message: string): ReasonError {
  return new ReasonError(message, { key: 'logix.listTooLarge' });
}

function hasData({ status }: CipReply): boolean {
  return status === Status.success || status === Status.partialData;
}

function encodeAttributeRequest(service: number, path: Uint8Array, ids: readonly number[]) {
  const writer = startRequest(service, path).writeUint16(ids.length);
  for (const id of ids) writer.writeUint16(id);
  return writer.toBytes();
}

function decodeSymbol(reader: ByteReader, hasAccess: boolean): Declaration {
  const name = decodeLatin1(reader.readBytes(reader.readUint16()));
  const typeWord = reader.readUint16();
  const dimensions = [reader.readUint32(), reader.readUint32(), reader.readUint32()];
  const symbol = createDeclaration(name, typeWord, dimensions.slice(0, (typeWord >> 13) & 3));
  const access = hasAccess ? reader.readUint8() : 0;
  if (access === ExternalAccess.readOnly) symbol.access = 'Read';
  if (access === ExternalAccess.none) symbol.access = 'None';
  return symbol;
}

/** Lists the controller scope for null, or a scope such as `Program:Main`. */
export async function listSymbols(
  scope: string | null,
  send: SendRequest,
  hasAccess = true,
): Promise<Declaration[]> {
  const scopePath = encodeTagPath(scope === null ? [] : [{ name: scope, indexes: [] }]);
  const { name, type, dimensions, externalAccess } = SymbolAttribute;
  const ids = [name, type, dimensions, ...(hasAccess ? [externalAccess] : [])];
  const symbols: Declaration[] = [];
  let nextInstanceId = 0;
  while (symbols.length < MAX_SYMBOL_COUNT) {
    const path = concatBytes([scopePath, encodeObjectPath(ObjectClass.symbol, nextInstanceId)]);
    const reply = await send(encodeAttributeRequest(Service.getInstanceAttributeList, path, ids));
    if (!hasData(reply)) {
      // Firmware before version 18 has no External Access attribute.
      if (hasAccess) return listSymbols(scope, send, false);
      if (scope !== null) throw createRefusalError(reply);
      throw new ReasonError(`listing refused with status ${reply.status}`, {
        key: 'logix.browseUnsupported',
      });
    }
    const firstInstanceId = nextInstanceId;
    const reader = new ByteReader(reply.data, 'little');
    while (reader.remainingCount > 0) {
      nextInstanceId = reader.readUint32() + 1;
      symbols.push(decodeSymbol(reader, hasAccess));
    }
    if (reply.status === Status.success) return symbols;
    if (nextInstanceId <= firstInstanceId) {
      throw createProtocolError(`symbol list does not advance from instance ${firstInstanceId}`);
    }
  }
  throw createTooLargeError(`symbol count exceeds ${MAX_SYMBOL_COUNT}`);
}

async function readTemplateSize(path: Uint8Array, send: SendRequest) {
  const ids = [TemplateAttribute.definitionWordCount, TemplateAttribute.memberCount];
  const reply = await send(encodeAttributeRequest(Service.getAttributeList, path, ids));
  if (reply.status !== Status.success) throw createRefusalError(reply);
  // A count, then each attribute as id, status and value.
  const reader = new ByteReader(reply.data, 'little');
  reader.skip(6);
  const byteCount = reader.readUint32() * 4 - TEMPLATE_OVERHEAD;
  reader.skip(4);
  if (byteCount > MAX_TEMPLATE_BYTE_COUNT)
    throw createTooLargeError(`template of ${byteCount} bytes`);
  return { byteCount, memberCount: reader.readUint16() };
}

/** Each member has an 8-byte record. The names follow, that of the template first. */
function decodeTemplate(bytes: Uint8Array, memberCount: number): Template {
  const reader = new ByteReader(bytes, 'little');
  const records = new ByteReader(reader.readBytes(memberCount * 8), 'little');
  const nameText = Array.from(reader.readBytes(), (code) => String.fromCharCode(code)).join('');
  const [heading = '', ...memberNames] = nameText.split('\0');
  const members = memberNames.slice(0, memberCount).map((memberName) => {
    const lengthOrBitIndex = records.readUint16();
    const member = createDeclaration(memberName, records.readUint16(), []);
    records.skip(4);
    const isBit = member.templateId === null && member.atomicCode === BOOL_CODE;
    return isBit || lengthOrBitIndex === 0 ? member : { ...member, dimensions: [lengthOrBitIndex] };
  });
  const name = heading.split(';')[0]!;
  return { name: name === 'ASCIISTRING82' ? 'STRING' : name, members };
}

export async function readTemplate(templateId: number, send: SendRequest): Promise<Template> {
  const path = encodeObjectPath(ObjectClass.template, templateId);
  const { byteCount, memberCount } = await readTemplateSize(path, send);
  const parts: Uint8Array[] = [];
  for (let offset = 0; offset < byteCount;) {
    const writer = startRequest(Service.readTemplate, path).writeUint32(offset);
    const reply = await send(writer.writeUint16(byteCount - offset).toBytes());
    if (!hasData(reply)) throw createRefusalError(reply);
    parts.push(reply.data);
    if (reply.status === Status.success) break;
    if (reply.data.length === 0) throw createProtocolError(`empty template part at ${offset}`);
    offset += reply.data.length;
  }
  const { name, members } = decodeTemplate(concatBytes(parts), memberCount);
  const isPredefined = templateId < 0x100 || templateId > 0xeff;
  const isControlWord = (member: Declaration): boolean =>
    isPredefined && CONTROL_WORD_NAME.test(member.name);
  return { name, members: members.filter((member) => !isControlWord(member)) };
}
