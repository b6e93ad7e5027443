// The data file types of MicroLogix and SLC 500 processors.
import type { DataType } from '../../../domain/dataType';

export type FileLetter = 'O' | 'I' | 'S' | 'B' | 'T' | 'C' | 'R' | 'N' | 'F' | 'ST' | 'L';

interface MemberLocation {
  subElement: number;
  bitIndex: number | null;
}

interface FileType {
  typeCode: number;
  elementByteCount: number;
  dataTypes: readonly DataType[];
  /** The number of addressable bits in a value. */
  bitCount: number;
  /** Only these files may omit their number. */
  fixedFileNumber?: number;
  members?: Record<string, MemberLocation>;
}

const WORD_FILE = { elementByteCount: 2, dataTypes: ['Int16', 'UInt16'], bitCount: 16 } as const;

/** An element is a control word followed by two integers. */
function defineStructureFile(
  typeCode: number,
  wordNames: readonly string[],
  controlBits: Record<string, number>,
): FileType {
  const members: Record<string, MemberLocation> = Object.fromEntries([
    ...wordNames.map((name, index) => [name, { subElement: index + 1, bitIndex: null }]),
    ...Object.entries(controlBits).map(([name, bitIndex]) => [name, { subElement: 0, bitIndex }]),
  ]);
  return { typeCode, elementByteCount: 6, dataTypes: ['Int16'], bitCount: 16, members };
}

export const FILE_TYPES: Record<FileLetter, FileType> = {
  // 0x8B and 0x8C address I/O by slot. The offsets of 0x82 and 0x83 depend on the installed modules.
  O: { ...WORD_FILE, typeCode: 0x8b, fixedFileNumber: 0 },
  I: { ...WORD_FILE, typeCode: 0x8c, fixedFileNumber: 1 },
  S: { ...WORD_FILE, typeCode: 0x84, fixedFileNumber: 2 },
  B: { ...WORD_FILE, typeCode: 0x85 },
  T: defineStructureFile(0x86, ['PRE', 'ACC'], { EN: 15, TT: 14, DN: 13 }),
  C: defineStructureFile(0x87, ['PRE', 'ACC'], { CU: 15, CD: 14, DN: 13, OV: 12, UN: 11 }),
  R: defineStructureFile(0x88, ['LEN', 'POS'], { EN: 15, DN: 13, ER: 11 }),
  N: { ...WORD_FILE, typeCode: 0x89 },
  F: { typeCode: 0x8a, elementByteCount: 4, dataTypes: ['Float32'], bitCount: 0 },
  ST: { typeCode: 0x8d, elementByteCount: 84, dataTypes: ['String'], bitCount: 0 },
  L: { typeCode: 0x91, elementByteCount: 4, dataTypes: ['Int32', 'UInt32'], bitCount: 32 },
};

export function isIoFile(fileLetter: FileLetter): boolean {
  return fileLetter === 'I' || fileLetter === 'O';
}
