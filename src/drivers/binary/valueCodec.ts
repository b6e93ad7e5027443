// Values to and from bytes, for every protocol.
import { fitsDataType, NUMERIC_TYPES, type NumericDataType } from '../../domain/dataType';
import { createProtocolError } from '../ConnectionError';

export type Endianness = 'big' | 'little';

function narrowBigInt(value: bigint): number | bigint {
  const approximation = Number(value);
  return Number.isSafeInteger(approximation) ? approximation : value;
}

export function createDataView(bytes: Uint8Array): DataView {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
}

/** The caller has checked that the value lies inside bytes. */
export function getUint16(bytes: Uint8Array, offset: number, isLittleEndian: boolean): number {
  const first = bytes[offset]!;
  const second = bytes[offset + 1]!;
  return isLittleEndian ? (second << 8) | first : (first << 8) | second;
}

/** The caller has checked that the value lies inside bytes. */
export function getInt32(bytes: Uint8Array, offset: number, isLittleEndian: boolean): number {
  const first = getUint16(bytes, offset, isLittleEndian);
  const second = getUint16(bytes, offset + 2, isLittleEndian);
  return isLittleEndian ? (second << 16) | first : (first << 16) | second;
}

export function getNumber(
  view: DataView,
  offset: number,
  dataType: NumericDataType,
  isLittleEndian: boolean,
): number | bigint {
  switch (dataType) {
    case 'Int8':
      return view.getInt8(offset);
    case 'UInt8':
      return view.getUint8(offset);
    case 'Int16':
      return view.getInt16(offset, isLittleEndian);
    case 'UInt16':
      return view.getUint16(offset, isLittleEndian);
    case 'Int32':
      return view.getInt32(offset, isLittleEndian);
    case 'UInt32':
      return view.getUint32(offset, isLittleEndian);
    case 'Int64':
      return narrowBigInt(view.getBigInt64(offset, isLittleEndian));
    case 'UInt64':
      return narrowBigInt(view.getBigUint64(offset, isLittleEndian));
    case 'Float32':
      return view.getFloat32(offset, isLittleEndian);
    case 'Float64':
      return view.getFloat64(offset, isLittleEndian);
  }
}

export function decodeNumber(
  bytes: Uint8Array,
  offset: number,
  dataType: NumericDataType,
  endianness: Endianness,
): number | bigint {
  if (offset < 0 || offset + NUMERIC_TYPES[dataType].byteCount > bytes.length) {
    throw createProtocolError(`${dataType} at offset ${offset} exceeds length ${bytes.length}`);
  }
  const isLittleEndian = endianness === 'little';
  // Creating a DataView costs more than decoding the commonest types without one.
  if (dataType === 'UInt16') return getUint16(bytes, offset, isLittleEndian);
  if (dataType === 'Int16') return (getUint16(bytes, offset, isLittleEndian) << 16) >> 16;
  if (dataType === 'Int32') return getInt32(bytes, offset, isLittleEndian);
  return getNumber(createDataView(bytes), offset, dataType, isLittleEndian);
}

/** Throws rather than wraps: a driver checks fitsDataType first and refuses the write. */
export function encodeNumber(
  value: number,
  dataType: NumericDataType,
  endianness: Endianness,
): Uint8Array {
  if (!fitsDataType(value, dataType)) throw new RangeError(`value ${value} exceeds ${dataType}`);
  const { byteCount, isInteger } = NUMERIC_TYPES[dataType];
  const bytes = new Uint8Array(8);
  const view = new DataView(bytes.buffer);
  // In little-endian order, a narrower integer is a prefix of the 64-bit one.
  if (isInteger) view.setBigInt64(0, BigInt(value), true);
  else if (dataType === 'Float32') view.setFloat32(0, value, true);
  else view.setFloat64(0, value, true);
  const valueBytes = bytes.slice(0, byteCount);
  return endianness === 'little' ? valueBytes : valueBytes.reverse();
}

/** Reads bit bitIndex of bytes, counting from the least significant bit of the first byte. */
export function getBit(bytes: Uint8Array, bitIndex: number): boolean {
  const byte = bytes[bitIndex >> 3];
  if (byte === undefined) {
    throw createProtocolError(`bitIndex ${bitIndex} exceeds length ${bytes.length}`);
  }
  return (byte & (1 << (bitIndex & 7))) !== 0;
}

/** PLC strings hold one byte per character. */
export function decodeLatin1(bytes: Uint8Array): string {
  return String.fromCharCode(...bytes);
}

/** Returns null if text has a character that one byte cannot hold. */
export function encodeLatin1(text: string): Uint8Array | null {
  const codes = text.split('').map((character) => character.charCodeAt(0));
  return codes.every((code) => code <= 0xff) ? Uint8Array.from(codes) : null;
}

/** Swaps the two bytes of each 16-bit word, in a copy. */
export function swapBytePairs(bytes: Uint8Array): Uint8Array {
  return bytes.map((_, index) => bytes[index ^ 1] ?? 0);
}

/** Takes the same time wherever the first difference is, so it can compare signatures. */
export function areBytesEqual(left: Uint8Array, right: Uint8Array): boolean {
  let difference = left.length ^ right.length;
  for (let index = 0; index < left.length; index += 1) {
    difference |= left[index]! ^ (right[index] ?? 0);
  }
  return difference === 0;
}
