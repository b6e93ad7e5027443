// The tag database of the Logix test server: types, layout and path resolution.
type Accessor = 'Int8' | 'UInt8' | `${'Int' | 'UInt'}${16 | 32}LE` | 'FloatLE' | 'DoubleLE';

/** The type code, the size and the Buffer accessor. DWORD holds a packed BOOL array. */
const ATOMIC_TYPES = {
  BOOL: [0xc1, 1, 'UInt8'],
  SINT: [0xc2, 1, 'Int8'],
  INT: [0xc3, 2, 'Int16LE'],
  DINT: [0xc4, 4, 'Int32LE'],
  LINT: [0xc5, 8, 'BigInt64LE'],
  USINT: [0xc6, 1, 'UInt8'],
  UINT: [0xc7, 2, 'UInt16LE'],
  UDINT: [0xc8, 4, 'UInt32LE'],
  ULINT: [0xc9, 8, 'BigUInt64LE'],
  REAL: [0xca, 4, 'FloatLE'],
  LREAL: [0xcb, 8, 'DoubleLE'],
  DWORD: [0xd3, 4, 'UInt32LE'],
  SHORT_STRING: [0xda, 256, 'UInt8'],
} as const;

export interface StructureType {
  name: string;
  /** The low 12 bits are also the template's instance id. */
  handle: number;
  members: Record<string, TagDeclaration>;
}

export type LogixType = keyof typeof ATOMIC_TYPES | StructureType;
export type LogixValue = boolean | number | bigint | string;

export interface TagDeclaration {
  type: LogixType;
  dimensions?: number[];
  /** The initial value of a scalar. */
  value?: LogixValue;
  access?: 'Read' | 'None';
  isSystem?: boolean;
}

/** A name, or an array index. */
export type PathPart = string | number;

export interface Location {
  type: LogixType;
  /** From the addressed element to the end of its array. */
  bytes: Buffer;
  access: TagDeclaration['access'];
}

export class StatusError extends Error {
  readonly statuses: number[];

  constructor(...statuses: number[]) {
    super(`CIP status ${statuses.join('/')}`);
    this.statuses = statuses;
  }
}

export function defineStringType(name: string, handle: number, capacity: number): StructureType {
  const members: StructureType['members'] = {
    LEN: { type: 'DINT' },
    DATA: { type: 'SINT', dimensions: [capacity] },
  };
  return { name, handle, members };
}

export const STRING = defineStringType('ASCIISTRING82', 0x0fce, 82);

export function getTypeCode(type: keyof typeof ATOMIC_TYPES): number {
  return ATOMIC_TYPES[type][0];
}

export function getTypeSize(type: LogixType): number {
  if (typeof type === 'string') return ATOMIC_TYPES[type][1];
  return Object.values(type.members).reduce((sum, member) => sum + getPaddedSize(member), 0);
}

/** A BOOL array is stored in 32-bit words. */
export function getStorage({ type, dimensions = [] }: TagDeclaration) {
  return type === 'BOOL' && dimensions.length > 0
    ? { type: 'DWORD' as const, dimensions: [Math.ceil(dimensions[0]! / 32)] }
    : { type, dimensions };
}

function getSize(declaration: TagDeclaration): number {
  const { type, dimensions } = getStorage(declaration);
  return dimensions.reduce((product, length) => product * length, getTypeSize(type));
}

export function getPaddedSize(declaration: TagDeclaration): number {
  return Math.ceil(getSize(declaration) / 4) * 4;
}

function findMember(type: LogixType, bytes: Buffer, name: string) {
  let offset = 0;
  for (const [memberName, member] of Object.entries(typeof type === 'string' ? {} : type.members)) {
    if (memberName.toLowerCase() === name.toLowerCase()) {
      return { declaration: member, bytes: bytes.subarray(offset, offset + getSize(member)) };
    }
    offset += getPaddedSize(member);
  }
  throw new StatusError(0x04);
}

function parseAddress(address: string): PathPart[] {
  return address.match(/[^.,[\]]+/g)!.map((part) => (/^\d+$/.test(part) ? Number(part) : part));
}

export class LogixMemory {
  /** By lower-case name. A program tag is named like `Program:Main.Step`. */
  readonly tags = new Map<string, { name: string; declaration: TagDeclaration; bytes: Buffer }>();

  /** Adds a tag or replaces it, as an online edit does. */
  defineTag(name: string, declaration: TagDeclaration): void {
    const bytes = Buffer.alloc(getSize(declaration));
    this.tags.set(name.toLowerCase(), { name, declaration, bytes });
    if (declaration.value !== undefined) this.setValue(name, declaration.value);
  }

  /** Takes a path as on the wire, where a BOOL array is indexed by word. */
  locate(path: readonly PathPart[]): Location {
    const parts = [...path];
    const rootName = parts.splice(0, /^Program:/i.test(String(parts[0])) ? 2 : 1).join('.');
    const tag = this.tags.get(rootName.toLowerCase());
    if (!tag || tag.declaration.access === 'None') throw new StatusError(0x04);
    let { declaration, bytes } = tag;
    for (;;) {
      const { type, dimensions } = getStorage(declaration);
      const indexes: number[] = [];
      while (typeof parts[0] === 'number') indexes.push(parts.shift() as number);
      if (indexes.length > 0 && indexes.length !== dimensions.length) throw new StatusError(0x04);
      if (indexes.some((index, axis) => index >= dimensions[axis]!)) throw new StatusError(0x05);
      const position = indexes.reduce((sum, index, axis) => sum * dimensions[axis]! + index, 0);
      bytes = bytes.subarray(position * getTypeSize(type));
      if (parts.length === 0) return { type, bytes, access: tag.declaration.access };
      ({ declaration, bytes } = findMember(type, bytes, String(parts.shift())));
    }
  }

  /** Takes an address as in the PLC program, such as `Tank[2].Level` or `Flags[37]`. */
  getValue(address: string): LogixValue {
    const { type, bytes, bitIndex } = this.locateAddress(address);
    if (bitIndex !== null) return ((bytes[bitIndex >> 3]! >> (bitIndex & 7)) & 1) === 1;
    if (typeof type !== 'string') return bytes.toString('latin1', 4, 4 + bytes.readInt32LE(0));
    if (type === 'SHORT_STRING') return bytes.toString('latin1', 1, 1 + bytes[0]!);
    return type === 'BOOL' ? bytes[0] !== 0 : bytes[`read${ATOMIC_TYPES[type][2] as Accessor}`](0);
  }

  setValue(address: string, value: LogixValue): void {
    const { type, bytes, bitIndex } = this.locateAddress(address);
    if (bitIndex !== null) {
      const mask = 1 << (bitIndex & 7);
      bytes[bitIndex >> 3] = (bytes[bitIndex >> 3]! & ~mask) | (value ? mask : 0);
    } else if (typeof value === 'string') {
      bytes.write(
        value,
        bytes.writeUIntLE(value.length, 0, type === 'SHORT_STRING' ? 1 : 4),
        'latin1',
      );
    } else if (type === 'LINT' || type === 'ULINT') {
      bytes.writeBigUInt64LE(BigInt.asUintN(64, BigInt(value)));
    } else if (typeof type === 'string') {
      bytes[`write${ATOMIC_TYPES[type][2]}`](Number(value), 0);
    }
  }

  private locateAddress(address: string): Location & { bitIndex: number | null } {
    const path = parseAddress(address);
    if (/\[\d+\]$/.test(address)) {
      const array = this.locate(path.slice(0, -1));
      if (array.type === 'DWORD') return { ...array, bitIndex: path.at(-1) as number };
    }
    return { ...this.locate(path), bitIndex: null };
  }
}
