// S7 addresses in English and German mnemonics, and the extent of a tag.
import { isNumericType, NUMERIC_TYPES, type DataType } from '../../domain/dataType';
import type { Message } from '../../domain/message';

/** A request carries byte offset x 8 + bit index in 24 bits. */
const MAX_BYTE_OFFSET = 0x1f_ffff;
/** Capacity and current length. */
export const STRING_HEADER_LENGTH = 2;
export const MAX_STRING_CAPACITY = 254;

export type S7Area = 'DB' | 'M' | 'I' | 'Q';
export type S7Width = 'X' | 'B' | 'W' | 'D';

export interface S7Address {
  area: S7Area;
  /** 0 outside a data block. */
  dbNumber: number;
  width: S7Width;
  /** Byte offset. */
  start: number;
  /** 0 unless width is X. */
  bitIndex: number;
}

export interface S7Location extends S7Address {
  /** Bytes. For a String, its header only. */
  count: number;
}

export const TYPES_BY_WIDTH: Record<S7Width, readonly DataType[]> = {
  X: ['Bool'],
  B: ['UInt8', 'Int8', 'String', 'Float64', 'Int64', 'UInt64'],
  W: ['Int16', 'UInt16'],
  D: ['Float32', 'Int32', 'UInt32'],
};

/** E and A are the German mnemonics. V, the memory of LOGO! and S7-200, is DB1. */
const AREAS_BY_LETTER: Record<string, S7Area> = { M: 'M', I: 'I', E: 'I', Q: 'Q', A: 'Q', V: 'DB' };
const ADDRESS_PATTERN = /^%?(?:DB ?(\d+)\.DB(?=[XBWD])|([MIEQAV]))([XBWD]?) ?(\d+)(?:\.(\d+))?$/;

export function parseS7Address(text: string): S7Address | Message {
  const match = ADDRESS_PATTERN.exec(text.trim().toUpperCase());
  if (!match) return { key: 's7.address.notation' };
  const [, dbText = '1', letter = '', widthText, startText, bitText] = match;
  const width = (widthText || 'X') as S7Width;
  if ((width === 'X') !== (bitText !== undefined)) return { key: 's7.address.notation' };
  const area = AREAS_BY_LETTER[letter] ?? 'DB';
  const dbNumber = area === 'DB' ? Number(dbText) : 0;
  if (area === 'DB' && (dbNumber < 1 || dbNumber > 0xffff)) return { key: 's7.address.dbNumber' };
  const start = Number(startText);
  if (start > MAX_BYTE_OFFSET) return { key: 's7.address.pastEnd' };
  const bitIndex = Number(bitText ?? 0);
  if (bitIndex > 7) return { key: 's7.address.bitRange' };
  return { area, dbNumber, width, start, bitIndex };
}

export function formatS7Address({ area, dbNumber, width, start, bitIndex }: S7Address): string {
  const offset = width === 'X' ? `${start}.${bitIndex}` : start;
  if (area === 'DB') return `DB${dbNumber}.DB${width}${offset}`;
  return `${area}${width === 'X' ? '' : width}${offset}`;
}

export function locateValue(text: string, dataType: DataType): S7Location | Message {
  const address = parseS7Address(text);
  if ('key' in address) return address;
  if (!TYPES_BY_WIDTH[address.width].includes(dataType)) {
    return { key: 's7.address.width', params: { dataType } };
  }
  const isString = dataType === 'String';
  let count = isString ? STRING_HEADER_LENGTH : 1;
  if (isNumericType(dataType)) count = NUMERIC_TYPES[dataType].byteCount;
  const end = address.start + count + (isString ? MAX_STRING_CAPACITY : 0);
  return end - 1 > MAX_BYTE_OFFSET ? { key: 's7.address.pastEnd' } : { ...address, count };
}

/** Moves the byte offset, and keeps the block, the bit index and the mnemonics. */
export function offsetS7Address(text: string, offset: number): string | null {
  const address = parseS7Address(text);
  if ('key' in address) return null;
  const start = address.start + offset;
  if (!Number.isInteger(start) || start < 0 || start > MAX_BYTE_OFFSET) return null;
  return text.trim().replace(/\d+(?=(\.\d+)?$)/, String(start));
}
