// Modbus addresses: the numeric and prefix notations, and the extent of a tag.
import { isNumericType, NUMERIC_TYPES } from '../../domain/dataType';
import type { Message } from '../../domain/message';
import type { Tag } from '../../domain/tag';

export const MAX_ADDRESS = 0xffff;
/** What one write request holds: 123 registers. */
const MAX_STRING_LENGTH = 246;

export type ModbusTable = 'coil' | 'di' | 'ir' | 'hr';

export interface ModbusAddress {
  table: ModbusTable;
  /** The 0-based address on the wire. */
  start: number;
  /** One bit of a register; 0 is the least significant. */
  bitIndex?: number;
}

export interface ModbusLocation extends ModbusAddress {
  /** Bits or registers. */
  count: number;
}

const TABLES_BY_DIGIT: Record<string, ModbusTable> = { 0: 'coil', 1: 'di', 3: 'ir', 4: 'hr' };
const ADDRESS_PATTERN = /^(?:(coil|di|ir|hr):\s*(\d+)|(\d)(\d{4,5}))(?:\.(\d+))?$/i;

export function isBitTable(table: ModbusTable): table is 'coil' | 'di' {
  return table === 'coil' || table === 'di';
}

export function isWritableTable(table: ModbusTable): boolean {
  return table === 'coil' || table === 'hr';
}

export function parseModbusAddress(text: string): ModbusAddress | Message {
  const match = ADDRESS_PATTERN.exec(text.trim());
  if (!match) return { key: 'modbus.address.notation' };
  const [, prefix, wireAddress, tableDigit = '', ordinal, bitText] = match;
  const table = prefix ? (prefix.toLowerCase() as ModbusTable) : TABLES_BY_DIGIT[tableDigit];
  if (!table) return { key: 'modbus.address.table' };
  const start = prefix ? Number(wireAddress) : Number(ordinal) - 1;
  if (start < 0 || start > MAX_ADDRESS) {
    return { key: prefix ? 'modbus.address.prefixRange' : 'modbus.address.numberRange' };
  }
  if (bitText === undefined) return { table, start };
  if (isBitTable(table)) return { key: 'modbus.address.bitOfBit' };
  const bitIndex = Number(bitText);
  return bitIndex > 15 ? { key: 'modbus.address.bitRange' } : { table, start, bitIndex };
}

type Shape = Pick<Tag, 'dataType' | 'stringLength'>;

function getCount(address: ModbusAddress, { dataType, stringLength }: Shape): number | Message {
  if (isBitTable(address.table) || address.bitIndex !== undefined) {
    return dataType === 'Bool' ? 1 : { key: 'modbus.address.needsBool' };
  }
  if (dataType === 'Bool') return { key: 'modbus.address.needsBit' };
  if (isNumericType(dataType)) {
    const { byteCount } = NUMERIC_TYPES[dataType];
    return byteCount === 1 ? { key: 'modbus.address.dataType' } : byteCount / 2;
  }
  if (stringLength && stringLength <= MAX_STRING_LENGTH) return Math.ceil(stringLength / 2);
  return { key: 'modbus.address.stringLength', params: { maxLength: MAX_STRING_LENGTH } };
}

export function locateValue(text: string, shape: Shape): ModbusLocation | Message {
  const address = parseModbusAddress(text);
  if ('key' in address) return address;
  const count = getCount(address, shape);
  if (typeof count !== 'number') return count;
  if (address.start + count - 1 > MAX_ADDRESS) return { key: 'modbus.address.pastEnd' };
  return { ...address, count };
}

/** Keeps the notation, except that a 5-digit address gains a digit past its 9999th entry. */
export function offsetModbusAddress(text: string, offset: number): string | null {
  const address = parseModbusAddress(text);
  if ('key' in address) return null;
  const start = address.start + offset;
  if (!Number.isInteger(start) || start < 0 || start > MAX_ADDRESS) return null;
  return text
    .trim()
    .replace(/\d+/, (digits, index) =>
      index > 0 ? String(start) : digits[0] + String(start + 1).padStart(digits.length - 1, '0'),
    );
}
