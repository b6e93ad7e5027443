// MicroLogix and SLC 500 data table addresses, such as N7:0, B3/17 and T4:0.ACC.
import type { DataType } from '../../../domain/dataType';
import type { Message } from '../../../domain/message';
import { FILE_TYPES, isIoFile, type FileLetter } from './fileTypes';

export interface PcccAddress {
  fileLetter: FileLetter;
  fileNumber: number;
  /** The slot, in an I/O file. */
  element: number;
  /** The word index within the element or slot. */
  subElement: number;
  bitIndex: number | null;
  /** The name of a timer, counter or control member. */
  member?: string;
}

export type PcccAddressResult =
  { isValid: true; address: PcccAddress } | { isValid: false; reason: Message };

const MAX_FILE_NUMBER = 999;
const MAX_ELEMENT = 0xffff;
const ADDRESS_PATTERN =
  /^(ST|[NBFLSTCRIO])(\d+)?(?::(\d+)(?:\.(\d+|[A-Z]+))?)?(?:\/(\d+|[A-Z]+))?$/;
const INVALID_ADDRESS: Message = { key: 'pccc.invalidAddress' };

type Location = Omit<PcccAddress, 'fileLetter' | 'fileNumber'>;

/** The parts of element.word/bit, as typed. */
interface LocationFields {
  element?: string;
  word?: string;
  bit?: string;
}

function locateBit(element: number, subElement: number, bit: string, bitCount: number) {
  const bitIndex = Number(bit);
  if (bitIndex < bitCount) return { element, subElement, bitIndex };
  return { key: 'pccc.bitTooHigh', params: { maxBitIndex: bitCount - 1 } } satisfies Message;
}

function locateMember(fileLetter: FileLetter, fields: LocationFields): Location | Message {
  const { members = {} } = FILE_TYPES[fileLetter];
  const { word, bit } = fields;
  const element = Number(fields.element);
  if (word === undefined && /^\d+$/.test(bit ?? '')) return locateBit(element, 0, bit!, 16);
  const member = word ?? bit ?? '';
  const location = members[member];
  if (!location || (bit !== undefined && (word !== undefined || location.bitIndex === null))) {
    return { key: 'pccc.memberNeeded', params: { members: Object.keys(members).join(', ') } };
  }
  return { element, ...location, member };
}

function locateValue(fileLetter: FileLetter, fields: LocationFields): Location | Message {
  const { members, bitCount } = FILE_TYPES[fileLetter];
  const { word, bit } = fields;
  if (members && fields.element !== undefined) return locateMember(fileLetter, fields);
  if (/[A-Z]/.test(`${word ?? ''}${bit ?? ''}`)) return INVALID_ADDRESS;
  if (word !== undefined && !isIoFile(fileLetter)) return INVALID_ADDRESS;

  // In B3/17 the bit counts from the start of the file, and in I:0/17 from the start of the slot.
  const wordOffset = Math.floor(Number(bit) / 16);
  const bitIndex = Number(bit) % 16;
  if (fields.element === undefined) {
    if (fileLetter !== 'B' || bit === undefined) return INVALID_ADDRESS;
    return { element: wordOffset, subElement: 0, bitIndex };
  }
  const element = Number(fields.element);
  const subElement = Number(word ?? 0);
  if (bit === undefined) return { element, subElement, bitIndex: null };
  if (isIoFile(fileLetter) && word === undefined) {
    return { element, subElement: wordOffset, bitIndex };
  }
  return bitCount === 0 ? INVALID_ADDRESS : locateBit(element, subElement, bit, bitCount);
}

/** The types that fit address, the likeliest first. */
export function getDataTypes({ fileLetter, bitIndex }: PcccAddress): readonly DataType[] {
  return bitIndex === null ? FILE_TYPES[fileLetter].dataTypes : ['Bool'];
}

/** With a dataType, also checks that it fits the address. */
export function parsePcccAddress(text: string, dataType?: DataType): PcccAddressResult {
  const [, letter, fileText, element, word, bit] =
    ADDRESS_PATTERN.exec(text.trim().toUpperCase()) ?? [];
  if (!letter) return { isValid: false, reason: INVALID_ADDRESS };
  const fileLetter = letter as FileLetter;
  const { fixedFileNumber } = FILE_TYPES[fileLetter];
  const fileNumber = fileText === undefined ? fixedFileNumber : Number(fileText);
  if (fileNumber === undefined || fileNumber !== (fixedFileNumber ?? fileNumber)) {
    return { isValid: false, reason: INVALID_ADDRESS };
  }
  const location = locateValue(fileLetter, { element, word, bit });
  if ('key' in location) return { isValid: false, reason: location };
  if (
    fileNumber > MAX_FILE_NUMBER ||
    Math.max(location.element, location.subElement) > MAX_ELEMENT
  ) {
    return { isValid: false, reason: { key: 'pccc.numberTooHigh' } };
  }
  const address = { fileLetter, fileNumber, ...location };
  const dataTypes = getDataTypes(address);
  if (dataType && !dataTypes.includes(dataType)) {
    const params = { dataType: dataTypes[0]! };
    return { isValid: false, reason: { key: 'pccc.wrongDataType', params } };
  }
  return { isValid: true, address };
}

/** Why address cannot be written, or null. */
export function getReadOnlyReason({ fileLetter, bitIndex }: PcccAddress): Message | null {
  if (isIoFile(fileLetter)) return { key: 'pccc.ioReadOnly' };
  // The mask of a masked write has only 16 bits.
  return fileLetter === 'L' && bitIndex !== null ? { key: 'pccc.longBitReadOnly' } : null;
}
