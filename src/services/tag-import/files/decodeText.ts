// Turns the bytes of a text file into text with LF line ends.
import { legacyHookDecode } from '@exodus/bytes/encoding.js';
import { detect } from 'chardet';

// Without a JIT, chardet takes about 30 s per MB, so it gets the first part that is not ASCII.
const SAMPLE_BYTE_COUNT = 8192;

export function decodeText(bytes: Uint8Array): string {
  const startIndex = Math.max(bytes.findIndex((byte) => byte > 0x7f) - SAMPLE_BYTE_COUNT / 8, 0);
  const sample = bytes.subarray(startIndex, startIndex + SAMPLE_BYTE_COUNT);
  return legacyHookDecode(bytes, detect(sample) ?? undefined).replace(/\r\n?/g, '\n');
}
