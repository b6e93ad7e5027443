// The data types of a Logix controller, and which tag data types they fit.
import { isNumericType, NUMERIC_TYPES, type DataType } from '../../../domain/dataType';
import type { Message } from '../../../domain/message';
import { formatCode } from '../cipStatus';

export interface ControllerType {
  code: number;
  /** Identifies the layout of a structure; 0 for any other type. */
  handle: number;
}

interface AtomicType {
  name: string;
  dataType: DataType;
}

export const BOOL_CODE = 0xc1;
export const SINT_CODE = 0xc2;
export const DINT_CODE = 0xc4;
/** A BOOL array is stored, and indexed on the wire, as words of 32 bits. */
export const PACKED_BOOL_CODE = 0xd3;
export const PACKED_BOOL_BIT_COUNT = 32;
export const SHORT_STRING_CODE = 0xda;
export const STRUCTURE_CODE = 0x02a0;
export const STRING_HANDLE = 0x0fce;
export const STRING_BYTE_COUNT = 88;
export const STRING_CAPACITY = 82;
export const LEN_BYTE_COUNT = 4;

export const ATOMIC_TYPES: Partial<Record<number, AtomicType>> = {
  [BOOL_CODE]: { name: 'BOOL', dataType: 'Bool' },
  [SINT_CODE]: { name: 'SINT', dataType: 'Int8' },
  0xc3: { name: 'INT', dataType: 'Int16' },
  [DINT_CODE]: { name: 'DINT', dataType: 'Int32' },
  0xc5: { name: 'LINT', dataType: 'Int64' },
  0xc6: { name: 'USINT', dataType: 'UInt8' },
  0xc7: { name: 'UINT', dataType: 'UInt16' },
  0xc8: { name: 'UDINT', dataType: 'UInt32' },
  0xc9: { name: 'ULINT', dataType: 'UInt64' },
  0xca: { name: 'REAL', dataType: 'Float32' },
  0xcb: { name: 'LREAL', dataType: 'Float64' },
  0xd1: { name: 'BYTE', dataType: 'UInt8' },
  0xd2: { name: 'WORD', dataType: 'UInt16' },
  [PACKED_BOOL_CODE]: { name: 'DWORD', dataType: 'UInt32' },
  0xd4: { name: 'LWORD', dataType: 'UInt64' },
  [SHORT_STRING_CODE]: { name: 'STRING', dataType: 'String' },
};

const STANDARD_STRING: AtomicType = { name: 'STRING', dataType: 'String' };

/** Returns undefined for a structure other than STRING, and for an unknown type. */
export function getValueType({ code, handle }: ControllerType): AtomicType | undefined {
  return handle === STRING_HANDLE ? STANDARD_STRING : ATOMIC_TYPES[code];
}

/** The size of one value in a reply. For String, that of the standard STRING. */
export function getByteCount(dataType: DataType): number {
  if (isNumericType(dataType)) return NUMERIC_TYPES[dataType].byteCount;
  return dataType === 'Bool' ? 1 : STRING_BYTE_COUNT;
}

function getTypeClass(dataType: DataType): string {
  if (!isNumericType(dataType)) return dataType;
  return NUMERIC_TYPES[dataType].isInteger ? 'Integer' : 'Float';
}

export function describeWrongType({ name, dataType }: AtomicType): Message {
  return { key: 'logix.wrongDataType', params: { typeName: name, dataType } };
}

/**
 * Why a tag of dataType cannot use a value of type, or null. Integers of different widths fit each
 * other, as do REAL and LREAL: each value is checked against the narrower range. Whether a
 * structure is a string is checked separately.
 */
export function getTypeMismatch(
  type: ControllerType,
  dataType: DataType,
  bitIndex: number | null,
): Message | null {
  const valueType = getValueType(type);
  if (!valueType) {
    if (type.code === STRUCTURE_CODE) {
      return dataType === 'String' ? null : { key: 'logix.structure' };
    }
    return { key: 'logix.unsupportedType', params: { code: formatCode(type.code) } };
  }
  const typeClass = getTypeClass(valueType.dataType);
  if (bitIndex === null) {
    // With a default integer type, Flags[1] would silently mean the elements 32 to 63.
    if (type.code === PACKED_BOOL_CODE && dataType !== 'UInt32')
      return { key: 'logix.packedBools' };
    return typeClass === getTypeClass(dataType) ? null : describeWrongType(valueType);
  }
  const typeName = valueType.name;
  if (typeClass !== 'Integer') return { key: 'logix.notAnInteger', params: { typeName } };
  const maxBitIndex = getByteCount(valueType.dataType) * 8 - 1;
  return bitIndex > maxBitIndex
    ? { key: 'logix.bitPastEnd', params: { typeName, maxBitIndex } }
    : null;
}
