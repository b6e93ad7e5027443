// The Modbus addresses of a register map, in the notations that vendors use.
import type { Message } from '../../../domain/message';
import { parseNumber } from '../../../domain/parseNumber';
import { parseModbusAddress, type ModbusTable } from '../../../drivers/modbus/address';

/** A reference such as 40001 names its table; the others are register numbers. */
export type Numbering = 'reference' | 'fromZero' | 'fromOne';

export interface RegisterNotation {
  numbering: Numbering;
  /** Of numbers without a prefix or suffix. */
  radix: 10 | 16;
  /** For rows that name none. */
  defaultTable: ModbusTable;
}

export interface RegisterAddress {
  address: string;
  /** Given by a range such as 100-101. */
  registerCount?: number;
}

const MARKED_HEX = /^(?:0x|16#|&h|\$)([0-9a-f]+)$|^([0-9a-f]+)h$/i;
const GROUPED_DIGITS = /^[1-9]\d{0,2}[.,'’\s]\d{3}$/;
const TABLE_NAMES: [ModbusTable, RegExp][] = [
  ['di', /^(di|1x+|discrete.*|inputstatus|digitalinputs?)$/],
  ['coil', /^(co|0x+|coils?|coilstatus)$/],
  ['ir', /^(ir|3x+|input|inputreg(ister)?s?)$/],
  ['hr', /^(hr|4x+|holding.*)$/],
];
/** Function 16 is also written as 10, in hexadecimal. */
const TABLES_BY_FUNCTION: Partial<Record<number, ModbusTable>> = {
  1: 'coil',
  2: 'di',
  3: 'hr',
  4: 'ir',
  5: 'coil',
  6: 'hr',
  10: 'hr',
  15: 'coil',
  16: 'hr',
  23: 'hr',
};

export function hasTablePrefix(text: string): boolean {
  return /^(coil|di|ir|hr):/i.test(text);
}

export function isUnmarkedHex(text: string): boolean {
  return /^[0-9a-f]{2,4}$/i.test(text) && /\d/.test(text) && /[a-f]/i.test(text);
}

function parseRegisterNumber(text: string, radix: 10 | 16): number | null {
  const hexMatch = MARKED_HEX.exec(text);
  if (hexMatch) return parseInt(hexMatch[1] ?? hexMatch[2]!, 16);
  if (radix === 16) return /^[0-9a-f]+$/i.test(text) ? parseInt(text, 16) : null;
  return /^\d+$/.test(text) ? Number(text) : null;
}

/** Splits "100-101" and "40001.3", and removes the thousands separator of "33,029". */
function splitRegisterCell(text: string): { first: string; last?: string; bit?: string } {
  if (/^\d[.,]\d+e\+\d+$/i.test(text)) return { first: String(parseNumber(text)) };
  if (GROUPED_DIGITS.test(text)) return { first: text.replace(/\D/, '') };
  const [, first = text, last, bit] =
    /^\+?([\w#&$]+)(?:\s*(?:[-–~]|\.\.+)\s*([\w#&$]+)|[.,:](\d{1,2}))?$/.exec(text) ?? [];
  return { first, last, bit };
}

export function isRegisterCell(text: string): boolean {
  const { first } = splitRegisterCell(text);
  return hasTablePrefix(text) || isUnmarkedHex(first) || parseRegisterNumber(first, 10) !== null;
}

export function isReference(text: string): boolean {
  const { first } = splitRegisterCell(text);
  return /^\d+$/.test(first) && !('key' in parseModbusAddress(first));
}

/** A name, or function codes that all address one table, such as "03/06/16". */
export function parseTableName(text: string): ModbusTable | null {
  const name = text.toLowerCase().replace(/[\s_-]/g, '');
  const namedTable = TABLE_NAMES.find(([, pattern]) => pattern.test(name))?.[0];
  if (namedTable) return namedTable;
  const number = parseNumber(text);
  if (Number.isInteger(number)) return TABLES_BY_FUNCTION[number!] ?? null;
  const codes = text.match(/0x[0-9a-f]+|\d[0-9a-f]*h|\d+/gi) ?? [];
  const tables = new Set(codes.map((code) => TABLES_BY_FUNCTION[parseRegisterNumber(code, 10)!]));
  // Devices that answer both 3 and 4 serve the same registers with each.
  if (tables.has('hr')) tables.delete('ir');
  return tables.size === 1 ? ([...tables][0] ?? null) : null;
}

export function resolveRegisterAddress(
  cells: { address: string; table: string | undefined; bit: string },
  isBool: boolean,
  { numbering, radix, defaultTable }: RegisterNotation,
): RegisterAddress | Message {
  if (hasTablePrefix(cells.address)) {
    return { address: cells.bit ? `${cells.address}.${cells.bit}` : cells.address };
  }
  const unreadable: Message = { key: 'tagImport.skip.address', params: { text: cells.address } };
  const { first, last, bit: addressBit } = splitRegisterCell(cells.address);
  const number = parseRegisterNumber(first, radix);
  const lastNumber = last === undefined ? undefined : parseRegisterNumber(last, radix);
  if (number === null || lastNumber === null) return unreadable;
  const registerCount = lastNumber === undefined ? undefined : lastNumber - number + 1;
  // A spreadsheet can write the whole number 12 as 12.0.
  const bit = cells.bit || (!isBool && Number(addressBit) === 0 ? undefined : addressBit);
  const bitSuffix = bit ? `.${bit}` : '';

  if (numbering === 'reference') {
    return isReference(cells.address) ? { address: first + bitSuffix, registerCount } : unreadable;
  }
  const table = cells.table === undefined ? defaultTable : parseTableName(cells.table);
  if (!table) return { key: 'tagImport.skip.function', params: { text: cells.table ?? '' } };
  const start = numbering === 'fromOne' ? number - 1 : number;
  if (start < 0) return { key: 'tagImport.skip.registerZero' };
  return { address: `${table}:${start}${bitSuffix}`, registerCount };
}
