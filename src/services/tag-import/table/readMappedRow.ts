// Turns one row of a mapped table into a tag, or into the reason why it is skipped.
import type { Protocol } from '../../../domain/connection';
import { isNumericType, NUMERIC_TYPES } from '../../../domain/dataType';
import type { Message } from '../../../domain/message';
import { getProtocolDefinition } from '../../../drivers/registry';
import { createListEntry, type SkippedEntry, type TagDraft, type TagEntry } from '../importModel';
import { findElementaryType } from '../s7/s7Types';
import type { ColumnField } from './columns';
import { isEmptyCell, parseCellNumber, parseFactor, splitUnit } from './parseScale';
import { parseTypeName } from './parseTypeName';
import { resolveRegisterAddress, type RegisterAddress } from './registerAddress';
import type { Table } from './table';
import type { TableOptions } from './tableOptions';

type GetCell = (field: ColumnField) => string;
type Shape = Pick<TagDraft, 'dataType' | 'stringLength'>;

const FREE_TEXT_FIELDS: readonly ColumnField[] = ['name', 'description', 'unit'];

function readAddress(
  getCell: GetCell,
  isBool: boolean,
  options: TableOptions,
  protocol: Protocol,
): RegisterAddress | Message {
  const address = getCell('address');
  if (protocol === 'S7') return { address: address.replace(/[%\s]/g, '').toUpperCase() };
  if (protocol !== 'ModbusTcp') return { address };
  const { mapping, numbering = 'fromZero', radix = 10, defaultTable = 'hr' } = options;
  const table = mapping.table === undefined ? undefined : getCell('table');
  const bit = isEmptyCell(getCell('bit')) ? '' : getCell('bit');
  return resolveRegisterAddress({ address, table, bit }, isBool, {
    numbering,
    radix,
    defaultTable,
  });
}

function readShape(getCell: GetCell, options: TableOptions, protocol: Protocol): Shape | Message {
  const typeName = getCell('dataType');
  const s7Type = protocol === 'S7' ? findElementaryType(typeName)?.type : undefined;
  if (s7Type?.kind === 'value') return { dataType: s7Type.dataType };
  if (typeName)
    return parseTypeName(typeName) ?? { key: 'tagImport.skip.type', params: { typeName } };

  const location = readAddress(getCell, true, options, protocol);
  if ('key' in location) return location;
  const resolution = getProtocolDefinition(protocol).resolveAddress(location.address);
  if (!resolution.isValid) return resolution.reason;
  const dataType = resolution.dataTypes.length === 1 ? resolution.dataTypes[0] : undefined;
  const defaultDataType =
    options.mapping.dataType === undefined ? options.defaultDataType : undefined;
  if (dataType ?? defaultDataType) return { dataType: (dataType ?? defaultDataType)! };
  return { key: 'tagImport.skip.noType' };
}

/** A count of registers gives the length of a string, and must fit a number's type. */
function applyRegisterCount(shape: Shape, registerCount: number | undefined): Shape | Message {
  const { dataType } = shape;
  if (registerCount === undefined || Number.isNaN(registerCount)) return shape;
  if (dataType === 'String') return { dataType, stringLength: registerCount * 2 };
  if (!isNumericType(dataType) || NUMERIC_TYPES[dataType].byteCount === registerCount * 2)
    return shape;
  return { key: 'tagImport.skip.registerCount', params: { dataType, registerCount } };
}

function readScale(
  getCell: GetCell,
  { scaleMode = 'multiply' }: TableOptions,
  table: Table,
): Pick<TagDraft, 'scaleMul' | 'scaleOff' | 'unit'> | Message {
  const { unit, factorText } = splitUnit(getCell('unit'));
  const unitFactor = parseFactor(factorText, 'multiply', table);
  const columnFactor = parseFactor(getCell('scale'), scaleMode, table);
  const scaleOff = isEmptyCell(getCell('offset')) ? 0 : parseCellNumber(getCell('offset'), table);
  if (typeof unitFactor !== 'number') return unitFactor;
  if (typeof columnFactor !== 'number') return columnFactor;
  if (typeof scaleOff !== 'number') return scaleOff;
  if (unitFactor !== 1 && columnFactor !== 1 && unitFactor !== columnFactor) {
    return { key: 'tagImport.skip.twoScales' };
  }
  return { unit, scaleOff, scaleMul: unitFactor === 1 ? columnFactor : unitFactor };
}

function readFields(
  getCell: GetCell,
  table: Table,
  options: TableOptions,
  protocol: Protocol,
): Omit<TagDraft, 'name'> | Message {
  if (getCell('address') === '') return { key: 'tagImport.skip.noAddress' };
  const declaredShape = readShape(getCell, options, protocol);
  if ('key' in declaredShape) return declaredShape;
  const location = readAddress(getCell, declaredShape.dataType === 'Bool', options, protocol);
  if ('key' in location) return location;
  const countText = getCell('registerCount');
  const registerCount = location.registerCount ?? (countText ? Number(countText) : undefined);
  const shape = applyRegisterCount(declaredShape, registerCount);
  if ('key' in shape) return shape;
  const scale = isNumericType(shape.dataType) ? readScale(getCell, options, table) : {};
  if ('key' in scale) return scale;
  return { ...shape, ...scale, address: location.address, description: getCell('description') };
}

export function readMappedRow(
  cells: readonly string[],
  table: Table,
  options: TableOptions,
  protocol: Protocol,
): TagEntry | SkippedEntry {
  function getCell(field: ColumnField): string {
    const text = cells[options.mapping[field] ?? -1]?.replace(/\s+/g, ' ').trim() ?? '';
    // Maps from East Asian manuals have full-width digits. In a unit, m³ must stay m³.
    const isFreeText = FREE_TEXT_FIELDS.includes(field) || protocol !== 'ModbusTcp';
    return isFreeText ? text : text.normalize('NFKC');
  }
  const name = getCell('name') || getCell('description') || getCell('address');
  return createListEntry(table.block, name, readFields(getCell, table, options, protocol));
}
