// Turns the bytes of a text file into text with LF line ends.
import { getBOMEncoding, legacyHookDecode, TextDecoder } from '@exodus/bytes/encoding.js';
import { analyse } from 'chardet';

export const TEXT_ENCODINGS = [
  'utf-8',
  'windows-1252',
  'windows-1250',
  'windows-1251',
  'windows-1253',
  'windows-1254',
  'gbk',
  'big5',
  'shift_jis',
] as const;

export type TextEncoding = (typeof TEXT_ENCODINGS)[number];

/** chardet's results that count. It reports East Asian encodings for short Western texts. */
const ENCODINGS_BY_MATCH: Partial<Record<string, TextEncoding>> = {
  'UTF-8': 'utf-8',
  'ISO-8859-1': 'windows-1252',
  'windows-1252': 'windows-1252',
  'ISO-8859-2': 'windows-1250',
  'windows-1250': 'windows-1250',
  'windows-1251': 'windows-1251',
};
const WINDOW_BYTE_COUNT = 16_384;
const SAMPLE_BYTE_COUNT = 4096;
const CONTEXT_BYTE_COUNT = 3;

/** English keywords would outweigh the comments, and without a JIT chardet takes 10 s per MB. */
function sampleNonAsciiText(bytes: Uint8Array): Uint8Array {
  const isNonAscii = (byte: number): boolean => byte > 0x7f;
  const startIndex = Math.max(bytes.findIndex(isNonAscii) - CONTEXT_BYTE_COUNT, 0);
  return bytes
    .subarray(startIndex, startIndex + WINDOW_BYTE_COUNT)
    .filter((_byte, index, window) =>
      window
        .subarray(Math.max(index - CONTEXT_BYTE_COUNT, 0), index + CONTEXT_BYTE_COUNT + 1)
        .some(isNonAscii),
    )
    .subarray(0, SAMPLE_BYTE_COUNT);
}

/** chardet only estimates this, and errs both ways on a few accents. */
function isValidUtf8(bytes: Uint8Array): boolean {
  try {
    new TextDecoder('utf-8', { fatal: true }).decode(bytes);
    return true;
  } catch {
    return false;
  }
}

/** The encoding to propose to the user, or undefined for valid Unicode, which needs no question. */
export function detectCodePage(bytes: Uint8Array): TextEncoding | undefined {
  if (getBOMEncoding(bytes) || isValidUtf8(bytes)) return undefined;
  const [encoding = 'windows-1252'] = analyse(sampleNonAsciiText(bytes)).flatMap(
    ({ name }) => ENCODINGS_BY_MATCH[name] ?? [],
  );
  return encoding;
}

/** A byte order mark overrides encoding. */
export function decodeText(bytes: Uint8Array, encoding: TextEncoding = 'utf-8'): string {
  return legacyHookDecode(bytes, encoding).replace(/\r\n?/g, '\n');
}
