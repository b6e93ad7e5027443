// Values of PCCC data files: decoding from read data, and the command that writes one.
import type { DataType, NumericDataType } from '../../../domain/dataType';
import { ReasonError } from '../../../domain/message';
import { ByteWriter } from '../../binary/ByteWriter';
import {
  decodeLatin1,
  decodeNumber,
  encodeNumber,
  getBit,
  swapBytePairs,
} from '../../binary/valueCodec';
import type { RawValue, ReadResult } from '../../driver';
import { encodeText } from '../../encodeText';
import { assertValueFits } from '../../performWrite';
import { getReadOnlyReason, type PcccAddress } from './pcccAddress';
import { PcccFunction, startCommand } from './pcccMessage';

const MAX_STRING_LENGTH = 82;

/** offset is where the value, or the word that holds its bit, starts in data. */
export function decodeValue(
  data: Uint8Array,
  offset: number,
  bitIndex: number | null,
  dataType: DataType,
): ReadResult {
  if (dataType === 'Bool') {
    return { quality: 'Good', value: getBit(data, offset * 8 + (bitIndex ?? 0)) };
  }
  if (dataType !== 'String') {
    return { quality: 'Good', value: decodeNumber(data, offset, dataType, 'little') };
  }
  const length = Number(decodeNumber(data, offset, 'UInt16', 'little'));
  if (length > MAX_STRING_LENGTH) {
    return { quality: 'Bad', reason: { key: 'pccc.stringLengthInvalid' } };
  }
  const characters = swapBytePairs(data.subarray(offset + 2, offset + 2 + MAX_STRING_LENGTH));
  const value = decodeLatin1(characters.subarray(0, length));
  return { quality: 'Good', value, maxTextLength: MAX_STRING_LENGTH };
}

function encodeString(text: string): Uint8Array {
  const characters = new Uint8Array(MAX_STRING_LENGTH);
  characters.set(encodeText(text, MAX_STRING_LENGTH, 'ethernetIp'));
  const writer = new ByteWriter('little').writeUint16(text.length);
  return writer.writeBytes(swapBytePairs(characters)).toBytes();
}

/** Throws a ReasonError for a write that must not be sent. dataType must fit address. */
export function encodeWriteCommand(
  address: PcccAddress,
  dataType: DataType,
  value: RawValue,
): Uint8Array {
  const readOnlyReason = getReadOnlyReason(address);
  if (readOnlyReason) throw new ReasonError('address is read-only', readOnlyReason);
  assertValueFits(value, dataType);

  if (address.bitIndex !== null) {
    const mask = 1 << address.bitIndex;
    const writer = startCommand(PcccFunction.maskedWrite, 2, address).writeUint16(mask);
    return writer.writeUint16(value ? mask : 0).toBytes();
  }
  if ((address.fileLetter === 'T' || address.fileLetter === 'R') && Number(value) < 0) {
    throw new ReasonError(`${address.member} must not be negative, received ${value}`, {
      key: 'pccc.negativeValue',
    });
  }
  const data =
    typeof value === 'string'
      ? encodeString(value)
      : encodeNumber(Number(value), dataType as NumericDataType, 'little');
  return startCommand(PcccFunction.write, data.length, address).writeBytes(data).toBytes();
}
