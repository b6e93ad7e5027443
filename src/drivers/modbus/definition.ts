// What forms and importers know about Modbus TCP.
import type { DataType } from '../../domain/dataType';
import type { Message } from '../../domain/message';
import type { ProtocolDefinition } from '../driver';
import {
  isBitTable,
  isWritableTable,
  locateValue,
  offsetModbusAddress,
  parseModbusAddress,
  type ModbusAddress,
} from './address';

const REGISTER_TYPES: readonly DataType[] = [
  'Int16',
  'UInt16',
  'Int32',
  'UInt32',
  'Float32',
  'Int64',
  'UInt64',
  'Float64',
  'String',
];

function describeAddress({ table, start, bitIndex }: ModbusAddress): Message {
  return bitIndex === undefined || isBitTable(table)
    ? { key: `modbus.meaning.${table}`, params: { address: start } }
    : { key: `modbus.meaning.${table}Bit`, params: { address: start, bitIndex } };
}

export const modbusDefinition: ProtocolDefinition = {
  defaultPort: 502,
  addressExample: '40001',
  dataTypes: ['Bool', ...REGISTER_TYPES],
  hasByteOrder: true,
  hasStringLength: true,
  isBrowsable: false,
  resolveAddress(text, shape) {
    const address = shape ? locateValue(text, shape) : parseModbusAddress(text);
    if ('key' in address) return { isValid: false, reason: address };
    const { table, start, bitIndex } = address;
    return {
      isValid: true,
      canonicalAddress: `${table}:${start}${bitIndex === undefined ? '' : `.${bitIndex}`}`,
      meaning: describeAddress(address),
      dataTypes: isBitTable(table) || bitIndex !== undefined ? ['Bool'] : REGISTER_TYPES,
      isWritable: isWritableTable(table),
    };
  },
  offsetAddress: offsetModbusAddress,
};
