// The choices for a table of unknown layout: what its headers suggest, and what stays open.
import type { Protocol } from '../../../domain/connection';
import { isNumericType, NUMERIC_TYPES, type DataType } from '../../../domain/dataType';
import type { ModbusTable } from '../../../drivers/modbus/address';
import { guessMapping, type ColumnField, type ColumnMapping } from './columns';
import { parseFactor, type ScaleMode } from './parseScale';
import { parseTypeName } from './parseTypeName';
import {
  hasTablePrefix,
  isReference,
  isRegisterCell,
  isUnmarkedHex,
  parseTableName,
  type Numbering,
} from './registerAddress';
import { sampleColumn, type Table } from './table';

/** An answer is undefined until the headers or the user give it. */
export interface TableOptions {
  tableIndex: number;
  mapping: ColumnMapping;
  numbering?: Numbering;
  radix?: 10 | 16;
  defaultTable?: ModbusTable;
  defaultDataType?: DataType;
  scaleMode?: ScaleMode;
}

export type TableQuestion = Exclude<keyof TableOptions, 'tableIndex' | 'mapping'>;

function sampleRegisters(table: Table, mapping: ColumnMapping): string[] {
  return sampleColumn(table, mapping.address, Infinity).filter(
    (cell) => isRegisterCell(cell) && !hasTablePrefix(cell),
  );
}

/** The first scale cell whose result depends on the direction. */
export function findScaleSample(table: Table, mapping: ColumnMapping): string[] | undefined {
  return table.rows.find((cells) => {
    const text = cells[mapping.scale ?? -1]?.trim() ?? '';
    const factor = parseFactor(text, 'multiply', table);
    return typeof factor === 'number' && factor !== parseFactor(text, 'divide', table);
  });
}

function isLengthInBytes(table: Table, mapping: ColumnMapping): boolean {
  return table.rows.some((cells) => {
    const typeName = cells[mapping.dataType ?? -1] ?? '';
    const dataType = /\d|float|real/i.test(typeName) && parseTypeName(typeName)?.dataType;
    if (!dataType || !isNumericType(dataType)) return false;
    return Number(cells[mapping.registerCount ?? -1]) === NUMERIC_TYPES[dataType].byteCount;
  });
}

/** Corrects the columns whose header is misleading, by their content. */
export function guessTableMapping(table: Table, protocol: Protocol): ColumnMapping {
  const mapping = guessMapping(table.headerKeys);
  if (protocol !== 'ModbusTcp') {
    return { ...mapping, table: undefined, bit: undefined, registerCount: undefined };
  }
  const typeCells = sampleColumn(table, mapping.dataType);
  const tableCells = sampleColumn(table, mapping.table);
  // "Function" can be prose, "Register type" a data type, and "Type" a table.
  const isTableCell = (cell: string): boolean =>
    parseTypeName(cell)
      ? !/\d/.test(cell) && parseTableName(cell) !== null
      : /^(fc|f|0x)?\s*\d/i.test(cell) || parseTableName(cell) !== null;
  if (tableCells.filter(isTableCell).length * 2 <= tableCells.length) {
    if (tableCells.some(parseTypeName)) mapping.dataType ??= mapping.table;
    else mapping.name ??= mapping.table;
    mapping.table = undefined;
  }
  const typeIndex = table.headerKeys.indexOf('type');
  const isTableName = (cell: string): boolean => !/\d/.test(cell) && parseTableName(cell) !== null;
  const untypedCells = typeIndex === mapping.dataType ? typeCells : sampleColumn(table, typeIndex);
  if (mapping.table === undefined && untypedCells.length > 0 && untypedCells.every(isTableName)) {
    mapping.table = typeIndex;
    if (mapping.dataType === typeIndex) mapping.dataType = undefined;
  }
  if (isLengthInBytes(table, mapping)) mapping.registerCount = undefined;
  return mapping;
}

export function suggestTableOptions(
  table: Table,
  tableIndex: number,
  mapping: ColumnMapping,
): TableOptions {
  const registers = sampleRegisters(table, mapping);
  const isHexColumn = table.headerKeys[mapping.address ?? -1]?.includes('hex');
  const hasReferences = mapping.table === undefined && !isHexColumn && registers.every(isReference);
  return {
    tableIndex,
    mapping,
    numbering: hasReferences ? 'reference' : undefined,
    radix: isHexColumn ? 16 : undefined,
    defaultTable: 'hr',
  };
}

/** The questions that apply to a mapping, answered or not. */
export function listTableQuestions(
  table: Table,
  { mapping, numbering, radix }: TableOptions,
  protocol: Protocol,
): TableQuestion[] {
  const registers = protocol === 'ModbusTcp' ? sampleRegisters(table, mapping) : [];
  const hasRegisters = registers.length > 0;
  const isAsked: Record<TableQuestion, boolean> = {
    radix: hasRegisters && (radix === 16 || registers.some(isUnmarkedHex)),
    numbering: hasRegisters,
    defaultTable: hasRegisters && mapping.table === undefined && numbering !== 'reference',
    defaultDataType: mapping.dataType === undefined,
    scaleMode: findScaleSample(table, mapping) !== undefined,
  };
  return (Object.keys(isAsked) as TableQuestion[]).filter((question) => isAsked[question]);
}

/** The answers that were given about the previous column do not carry over to the new one. */
export function changeColumn(
  table: Table,
  options: TableOptions,
  field: ColumnField,
  columnIndex: number | undefined,
): TableOptions {
  const mapping = { ...options.mapping, [field]: columnIndex };
  if (field === 'scale') return { ...options, mapping, scaleMode: undefined };
  if (field !== 'address' && field !== 'table') return { ...options, mapping };
  return { ...options, ...suggestTableOptions(table, options.tableIndex, mapping) };
}
