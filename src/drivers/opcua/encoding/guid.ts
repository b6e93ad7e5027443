// A GUID's text is big-endian; on the wire, its first three fields are little-endian.
import { decodeHex, encodeHex } from './hex';

const SWAPPED_INDEXES = [3, 2, 1, 0, 5, 4, 7, 6];

function swapFields(bytes: Uint8Array): Uint8Array {
  return bytes.map((_, index) => bytes[SWAPPED_INDEXES[index] ?? index]!);
}

export function formatGuid(bytes: Uint8Array): string {
  return encodeHex(swapFields(bytes)).replace(/^(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-');
}

export function encodeGuid(text: string): Uint8Array {
  return swapFields(decodeHex(text.replace(/-/g, '')));
}
