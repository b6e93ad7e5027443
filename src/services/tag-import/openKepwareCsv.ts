// The tag export of a Kepware device, for its Siemens, Modbus and Allen-Bradley drivers.
import type { Protocol } from '../../domain/connection';
import { isNumericType, NUMERIC_TYPES, type ByteOrder, type DataType } from '../../domain/dataType';
import type { Message } from '../../domain/message';
import { getProtocolDefinition } from '../../drivers/registry';
import { isIntegerType } from '../tags/tagRules';
import {
  createCompleteContent,
  createListEntry,
  type ImportEntry,
  type TagDraft,
} from './importModel';
import type { ImportSource } from './importSource';
import { createKepwareS7Entry, isKepwareS7Address } from './s7/createKepwareS7Entry';
import { detectProtocol } from './table/detectProtocol';
import { parseLinearScale } from './table/parseScale';
import { parseTypeName } from './table/parseTypeName';
import { findColumn, readRows, sampleColumn, type Row, type Table } from './table/table';
import { createArrayType, createVariableEntry } from './variableType';

const SCALE_COLUMNS = ['rawlow', 'rawhigh', 'scaledlow', 'scaledhigh'];
const GROUPED_INTEGER = /^(-?[1-9]\d{0,2})[.,](?!000$)(\d{3})$/;
/** A reference, then a string length with its byte order, a bit, or an array length. */
const MODBUS_ADDRESS = /^([0134])(\d{1,5})(?:\.(\d+)([HL]?))?\s*(?:\[(\d+)\])?$/i;

function isAddressOf(protocol: Protocol, address: string): boolean {
  if (protocol === 'S7') return isKepwareS7Address(address);
  if (protocol === 'ModbusTcp') return MODBUS_ADDRESS.test(address);
  return getProtocolDefinition(protocol).resolveAddress(address).isValid;
}

function readScale(row: Row, table: Table, dataType: DataType): Partial<TagDraft> | Message {
  const scaling = row.getCell('scaling');
  if (/^(none)?$/i.test(scaling)) return {};
  if (!/^linear$/i.test(scaling)) return { key: 'tagImport.skip.scaling', params: { scaling } };
  // The raw range of an integer has no decimals, so 27,648 and 27.648 are thousands.
  const texts = SCALE_COLUMNS.map((key) =>
    key.startsWith('raw') && isIntegerType(dataType)
      ? row.getCell(key).replace(GROUPED_INTEGER, '$1$2')
      : row.getCell(key),
  );
  const scale = parseLinearScale(texts, table);
  if ('key' in scale || !/^(1|true|yes)$/i.test(row.getCell('negatevalue'))) return scale;
  return { scaleMul: -scale.scaleMul, scaleOff: 0 - scale.scaleOff };
}

function createModbusEntry(block: string, tag: TagDraft, byteOrder: ByteOrder): ImportEntry {
  const { name, dataType } = tag;
  const [, tableDigit, digits = '', suffix, stringOrder, arrayLength] =
    MODBUS_ADDRESS.exec(tag.address) ?? [];
  if (!tableDigit || (suffix && arrayLength) || (dataType === 'String') !== Boolean(stringOrder)) {
    return createListEntry(block, name, {
      key: 'tagImport.skip.address',
      params: { text: tag.address },
    });
  }
  const formatReference = (offset: number): string =>
    tableDigit + String(Number(digits) + offset).padStart(Math.max(digits.length, 4), '0');
  if (stringOrder) {
    return createListEntry(block, name, {
      ...tag,
      address: formatReference(0),
      stringLength: Number(suffix),
      byteOrder: /H/i.test(stringOrder) ? 'ABCD' : 'BADC',
    });
  }
  const dimensions = arrayLength ? [{ lowerBound: 0, length: Number(arrayLength) }] : [];
  const registerCount = isNumericType(dataType) ? NUMERIC_TYPES[dataType].byteCount / 2 : 1;
  return createVariableEntry(
    {
      block,
      path: name,
      name,
      bitOffset: 0,
      fields: { ...tag, byteOrder },
      formatAddress: ({ bitOffset }) =>
        formatReference(bitOffset / 16) + (suffix ? `.${suffix}` : ''),
    },
    createArrayType(dimensions, { kind: 'value', dataType }, registerCount * 16),
  );
}

function parseKepwareType(typeName: string): DataType | undefined {
  const elementName = typeName.replace(/\s*array$/i, '');
  return /^char$/i.test(elementName) ? 'Int8' : parseTypeName(elementName)?.dataType;
}

export function openKepwareCsv(table: Table, expectedProtocol?: Protocol): ImportSource | null {
  const headerKeys = ['tagname', 'address', 'datatype', 'clientaccess'];
  if (headerKeys.some((key) => findColumn(table, key) < 0)) return null;
  const addresses = sampleColumn(table, findColumn(table, 'address'));
  const protocol = detectProtocol(addresses, isAddressOf, expectedProtocol);
  const { block } = table;
  // The element rows have the PLC's indexes, which need not start at 0.
  const namesWithElements = new Set(
    sampleColumn(table, findColumn(table, 'tagname'), Infinity).flatMap(
      (name) => /^(.*)\[[^[]*\]$/.exec(name)?.[1] ?? [],
    ),
  );

  function createEntry(row: Row, byteOrder: ByteOrder): ImportEntry {
    const name = row.getCell('tagname');
    const address = row.getCell('address');
    const typeName = row.getCell('datatype');
    if (address === '') return createListEntry(block, name, { key: 'tagImport.skip.noAddress' });
    if (/array$/i.test(typeName) && namesWithElements.has(name)) {
      return createListEntry(block, name, { key: 'tagImport.skip.arrayWithElements' });
    }
    const dataType = parseKepwareType(typeName);
    const isUnsupportedArray = /array$/i.test(typeName) && !address.endsWith(']');
    if (!dataType || isUnsupportedArray) {
      return createListEntry(block, name, { key: 'tagImport.skip.type', params: { typeName } });
    }
    const scale = readScale(row, table, dataType);
    if ('key' in scale) return createListEntry(block, name, scale);
    const texts = { unit: row.getCell('engunits'), description: row.getCell('description') };
    const tag = { ...scale, ...texts, name, address, dataType };
    if (protocol === 'S7') return createKepwareS7Entry(block, tag);
    if (protocol === 'ModbusTcp') return createModbusEntry(block, tag, byteOrder);
    return /array$/i.test(typeName)
      ? createListEntry(block, name, { key: 'tagImport.skip.type', params: { typeName } })
      : createListEntry(block, name, tag);
  }

  return {
    format: 'kepware',
    protocol,
    needsByteOrder: protocol === 'ModbusTcp',
    readContent: async ({ byteOrder }, task) =>
      createCompleteContent(await readRows(table, task, (row) => createEntry(row, byteOrder))),
  };
}
