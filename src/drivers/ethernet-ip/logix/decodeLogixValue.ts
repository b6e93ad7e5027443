// Decodes one value by the type that the controller reports, never by the tag's data type.
import {
  fitsDataType,
  NUMERIC_TYPES,
  type DataType,
  type NumericDataType,
} from '../../../domain/dataType';
import { ByteReader } from '../../binary/ByteReader';
import { decodeLatin1, decodeNumber, getBit } from '../../binary/valueCodec';
import type { ReadResult } from '../../driver';
import {
  describeWrongType,
  getTypeMismatch,
  getValueType,
  LEN_BYTE_COUNT,
  SHORT_STRING_CODE,
  STRING_CAPACITY,
  STRING_HANDLE,
} from './controllerTypes';
import type { TagData } from './tagServices';

function decodeString({ type, bytes }: TagData): ReadResult {
  const reader = new ByteReader(bytes, 'little');
  if (type.code === SHORT_STRING_CODE) {
    return { quality: 'Good', value: decodeLatin1(reader.readBytes(reader.readUint8())) };
  }
  const capacity = type.handle === STRING_HANDLE ? STRING_CAPACITY : bytes.length - LEN_BYTE_COUNT;
  const length = reader.readInt32();
  return length >= 0 && length <= capacity
    ? { quality: 'Good', value: decodeLatin1(reader.readBytes(length)), maxTextLength: capacity }
    : { quality: 'Bad', reason: { key: 'logix.stringLengthInvalid' } };
}

function isInRange(value: number | bigint, dataType: NumericDataType): boolean {
  if (typeof value === 'bigint') {
    if (dataType === 'Int64') return BigInt.asIntN(64, value) === value;
    return dataType === 'UInt64' && value > 0;
  }
  // NaN and the infinities pass through: the runtime reports them for every protocol.
  const isNonFinite = !NUMERIC_TYPES[dataType].isInteger && !Number.isFinite(value);
  return isNonFinite || fitsDataType(value, dataType);
}

/** For a String tag, the caller has checked that a structure is a string. */
export function decodeLogixValue(
  data: TagData,
  byteOffset: number,
  dataType: DataType,
  bitIndex: number | null,
): ReadResult {
  const { type, bytes } = data;
  const reason = getTypeMismatch(type, dataType, bitIndex);
  if (reason) return { quality: 'Bad', reason };
  if (dataType === 'String') return decodeString(data);
  if (dataType === 'Bool') {
    const value =
      bitIndex === null ? bytes[byteOffset] !== 0 : getBit(bytes, byteOffset * 8 + bitIndex);
    return { quality: 'Good', value };
  }
  const valueType = getValueType(type)!;
  const value = decodeNumber(bytes, byteOffset, valueType.dataType as NumericDataType, 'little');
  return valueType.dataType === dataType || isInRange(value, dataType)
    ? { quality: 'Good', value }
    : { quality: 'Bad', reason: describeWrongType(valueType) };
}
