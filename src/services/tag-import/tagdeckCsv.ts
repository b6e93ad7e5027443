// Tagdeck's own CSV, which holds every field of a connection's tags.
import type { Connection, Protocol } from '../../domain/connection';
import { BYTE_ORDERS, DATA_TYPES } from '../../domain/dataType';
import type { Message } from '../../domain/message';
import { formatCsv, unescapeFormula } from '../csv/formatCsv';
import { createListEntry, type TagDraft } from './importModel';
import type { ImportSource } from './importSource';
import { normalizeHeader } from './table/columns';
import { parseCellNumber } from './table/parseScale';
import { findColumn, readRows, sampleColumn, type Row, type Table } from './table/table';

const PROTOCOL_HEADER = 'Tagdeck protocol';
const PROTOCOLS: readonly Protocol[] = ['ModbusTcp', 'S7', 'Logix', 'Pccc', 'OpcUa', 'Simulated'];
/** Stands for a scale factor tag that was deleted. */
export const BROKEN_REFERENCE = '#REF!';

type CellKind = 'text' | 'number' | 'flag' | readonly string[];

/** The type makes the compiler ask for a column when a tag gains a field. */
const COLUMNS: Record<keyof TagDraft, [header: string, kind: CellKind]> = {
  name: ['Name', 'text'],
  address: ['Address', 'text'],
  dataType: ['Data type', DATA_TYPES],
  access: ['Access', ['Read', 'ReadWrite']],
  scaleMul: ['Multiply by', 'number'],
  scaleOff: ['Then add', 'number'],
  unit: ['Unit', 'text'],
  description: ['Description', 'text'],
  byteOrder: ['Byte order', BYTE_ORDERS],
  stringLength: ['String length', 'number'],
  namespaceUri: ['Namespace URI', 'text'],
  noDataValue: ['No data value', 'number'],
  isInverted: ['Inverted', 'flag'],
  scaleFactorName: ['Scale factor tag', 'text'],
  isReadOnlyOnDevice: ['Read-only on device', 'flag'],
  sourceName: ['Source name', 'text'],
  isMissingFromSource: ['Missing from source', 'flag'],
};
const FIELDS = Object.keys(COLUMNS) as (keyof TagDraft)[];
const HEADER_KEYS = FIELDS.map((field) => normalizeHeader(COLUMNS[field][0]));

export function formatTagCsv({ protocol, tags }: Connection): string {
  const namesById = new Map(tags.map(({ id, name }) => [id, name]));
  const rows = tags.map((tag) => {
    const { scaleFactorTagId } = tag;
    const scaleFactorName =
      scaleFactorTagId === undefined
        ? undefined
        : (namesById.get(scaleFactorTagId ?? '') ?? BROKEN_REFERENCE);
    const draft: TagDraft = { ...tag, scaleFactorName };
    return [...FIELDS.map((field) => draft[field]), protocol];
  });
  return formatCsv([[...FIELDS.map((field) => COLUMNS[field][0]), PROTOCOL_HEADER], ...rows]);
}

function findOption<Option extends string>(
  options: readonly Option[],
  text: string,
): Option | undefined {
  return options.find((option) => option.toLowerCase() === text.toLowerCase());
}

function parseCell(
  cell: string,
  kind: CellKind,
  table: Table,
): string | number | boolean | Message {
  const text = cell.trim();
  if (kind === 'text') return unescapeFormula(cell);
  if (kind === 'number') return parseCellNumber(text, table);
  if (kind === 'flag' && /^(true|yes|1|wahr|vrai)$/i.test(text)) return true;
  if (kind === 'flag' && /^(false|no|0|falsch|faux)$/i.test(text)) return false;
  const option = kind === 'flag' ? undefined : findOption(kind, text);
  return option ?? { key: 'tagImport.skip.value', params: { text } };
}

function readTag(row: Row, table: Table): TagDraft | Message {
  const values: Record<string, unknown> = {};
  for (const [index, field] of FIELDS.entries()) {
    const cell = row.cells[findColumn(table, HEADER_KEYS[index]!)] ?? '';
    const kind = COLUMNS[field][1];
    if ((kind === 'text' ? cell : cell.trim()) === '') continue;
    const value = parseCell(cell, kind, table);
    if (typeof value === 'object') return value;
    values[field] = value;
  }
  if (!values.address) return { key: 'tagImport.skip.noAddress' };
  // The tag schema checks these values when the rows are listed.
  return values.dataType ? (values as TagDraft) : { key: 'tagImport.skip.noType' };
}

export function openTagdeckCsv(table: Table, expectedProtocol?: Protocol): ImportSource | null {
  const protocolColumn = findColumn(table, normalizeHeader(PROTOCOL_HEADER));
  if (protocolColumn < 0) return null;
  const [protocolName = ''] = sampleColumn(table, protocolColumn, 1);
  return {
    format: 'tagdeck',
    protocol: findOption(PROTOCOLS, protocolName) ?? expectedProtocol ?? 'ModbusTcp',
    async readContent(_options, task) {
      const entries = await readRows(table, task, (row) => {
        const name = unescapeFormula(row.getCell('name'));
        const entry = createListEntry(table.block, name, readTag(row, table));
        return entry.kind === 'tag' ? { ...entry, isOwnExport: true } : entry;
      });
      return { entries, completeBlocks: [] };
    },
  };
}
