// The data types of a tag, with their sizes and ranges.
export const DATA_TYPES = [
  'Bool',
  'Int8',
  'UInt8',
  'Int16',
  'UInt16',
  'Int32',
  'UInt32',
  'Int64',
  'UInt64',
  'Float32',
  'Float64',
  'String',
] as const;

export type DataType = (typeof DATA_TYPES)[number];
export type NumericDataType = Exclude<DataType, 'Bool' | 'String'>;

export const BYTE_ORDERS = ['ABCD', 'CDAB', 'BADC', 'DCBA'] as const;
export type ByteOrder = (typeof BYTE_ORDERS)[number];

interface NumericTypeInfo {
  byteCount: number;
  isInteger: boolean;
  /** The range that can be written. For 64-bit integers it ends where a number stops being exact. */
  min: number;
  max: number;
}

const MAX_FLOAT32 = 3.4028234663852886e38;

export const NUMERIC_TYPES: Record<NumericDataType, NumericTypeInfo> = {
  Int8: { byteCount: 1, isInteger: true, min: -128, max: 127 },
  UInt8: { byteCount: 1, isInteger: true, min: 0, max: 255 },
  Int16: { byteCount: 2, isInteger: true, min: -32_768, max: 32_767 },
  UInt16: { byteCount: 2, isInteger: true, min: 0, max: 65_535 },
  Int32: { byteCount: 4, isInteger: true, min: -(2 ** 31), max: 2 ** 31 - 1 },
  UInt32: { byteCount: 4, isInteger: true, min: 0, max: 2 ** 32 - 1 },
  Int64: {
    byteCount: 8,
    isInteger: true,
    min: Number.MIN_SAFE_INTEGER,
    max: Number.MAX_SAFE_INTEGER,
  },
  UInt64: { byteCount: 8, isInteger: true, min: 0, max: Number.MAX_SAFE_INTEGER },
  Float32: { byteCount: 4, isInteger: false, min: -MAX_FLOAT32, max: MAX_FLOAT32 },
  Float64: { byteCount: 8, isInteger: false, min: -Number.MAX_VALUE, max: Number.MAX_VALUE },
};

export function isNumericType(dataType: DataType): dataType is NumericDataType {
  return dataType !== 'Bool' && dataType !== 'String';
}

/** Whether dataType can hold value without clamping or dropping a fraction. */
export function fitsDataType(value: number, dataType: NumericDataType): boolean {
  const { isInteger, min, max } = NUMERIC_TYPES[dataType];
  return value >= min && value <= max && (!isInteger || Number.isInteger(value));
}
