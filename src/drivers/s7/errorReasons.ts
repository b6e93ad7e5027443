// The PLC's error codes, as advice for the technician.
import type { Message, MessageKey } from '../../domain/message';

export const ACCESS_NOT_PERMITTED = 0x8104;
export const NO_SUCH_DATA_BLOCK = 0x0a;

const HEADER_ERRORS: Record<number, MessageKey> = {
  [ACCESS_NOT_PERMITTED]: 's7.error.putGet',
  0x8500: 's7.error.tooLarge',
};

const ITEM_ERRORS: Record<number, MessageKey> = {
  0x01: 's7.error.hardwareFault',
  0x03: 's7.error.accessDenied',
  0x05: 's7.error.outOfRange',
  0x06: 's7.error.dataType',
  0x07: 's7.error.dataType',
  [NO_SUCH_DATA_BLOCK]: 's7.error.noDataBlock',
};

function describeError(
  keys: Record<number, MessageKey>,
  code: number,
  digitCount: number,
): Message {
  const key = keys[code];
  if (key) return { key };
  const digits = code.toString(16).toUpperCase().padStart(digitCount, '0');
  return { key: 's7.error.unknown', params: { code: `16#${digits}` } };
}

export function describeHeaderError(errorCode: number): Message {
  return describeError(HEADER_ERRORS, errorCode, 4);
}

export function describeItemError(returnCode: number): Message {
  return describeError(ITEM_ERRORS, returnCode, 2);
}
