// A tag's value to and from its registers, in the tag's byte order.
import { isNumericType, type ByteOrder, type NumericDataType } from '../../domain/dataType';
import { decodeLatin1, decodeNumber, encodeNumber, swapBytePairs } from '../binary/valueCodec';
import type { DriverTag, RawValue } from '../driver';
import { encodeText } from '../encodeText';

function hasSwappedBytes(byteOrder: ByteOrder): boolean {
  return byteOrder === 'BADC' || byteOrder === 'DCBA';
}

/** Converts between big-endian and byteOrder, in either direction. One register is unaffected. */
function reorderNumber(bytes: Uint8Array, byteOrder: ByteOrder): Uint8Array {
  if (bytes.length === 2 || byteOrder === 'ABCD') return bytes;
  if (byteOrder === 'BADC') return swapBytePairs(bytes);
  const reversedBytes = bytes.slice().reverse();
  return byteOrder === 'DCBA' ? reversedBytes : swapBytePairs(reversedBytes);
}

/** Text always runs from the first register to the last, so only the byte swap applies. */
function reorderText(bytes: Uint8Array, byteOrder: ByteOrder): Uint8Array {
  return hasSwappedBytes(byteOrder) ? swapBytePairs(bytes) : bytes;
}

/** bytes holds the tag's registers, or one byte, 0 or 1, for a coil or a discrete input. */
export function decodeValue(bytes: Uint8Array, tag: DriverTag, bitIndex?: number): RawValue {
  const { dataType, byteOrder, stringLength } = tag;
  if (isNumericType(dataType)) {
    return decodeNumber(reorderNumber(bytes, byteOrder), 0, dataType, 'big');
  }
  if (dataType === 'Bool') {
    if (bitIndex === undefined) return bytes[0] === 1;
    return ((Number(decodeNumber(bytes, 0, 'UInt16', 'big')) >> bitIndex) & 1) === 1;
  }
  const characters = reorderText(bytes, byteOrder).subarray(0, stringLength);
  const terminatorIndex = characters.indexOf(0);
  return decodeLatin1(terminatorIndex < 0 ? characters : characters.subarray(0, terminatorIndex));
}

export function encodeNumberRegisters(
  value: number,
  dataType: NumericDataType,
  byteOrder: ByteOrder,
): Uint8Array {
  return reorderNumber(encodeNumber(value, dataType, 'big'), byteOrder);
}

/** Fills all of the tag's registers, so that no end of a longer text remains. */
export function encodeTextRegisters(
  text: string,
  maxLength: number,
  byteOrder: ByteOrder,
): Uint8Array {
  const bytes = new Uint8Array(Math.ceil(maxLength / 2) * 2);
  bytes.set(encodeText(text, maxLength, 'modbus'));
  return reorderText(bytes, byteOrder);
}
