// The S7 STRING layout: capacity, current length, then one byte per character.
import { encodeText } from '../encodeText';
import { MAX_STRING_CAPACITY } from './address';

export interface StringHeader {
  capacity: number;
  length: number;
}

/** Returns null if the bytes cannot be the start of a STRING. */
export function decodeStringHeader([capacity = 0, length = 0]: Uint8Array): StringHeader | null {
  const isValid = capacity > 0 && capacity <= MAX_STRING_CAPACITY && length <= capacity;
  return isValid ? { capacity, length } : null;
}

/** Returns the bytes from the current length on. The capacity before them is never written. */
export function encodeStringBody(text: string, maxLength: number): Uint8Array {
  const characters = encodeText(text, maxLength, 's7');
  return Uint8Array.of(characters.length, ...characters);
}
