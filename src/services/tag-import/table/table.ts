// A sheet or a CSV file, with its header row located below any title rows.
import { createListEntry, type ImportEntry } from '../importModel';
import type { ImportTask } from '../ImportTask';
import { guessMapping, normalizeHeader } from './columns';

const MAX_HEADER_ROW_INDEX = 50;
const MIN_HEADER_SCORE = 2;

export interface TableFile {
  /** The name of the sheet, or of the CSV file. */
  name: string;
  block: string;
  /** Whether a point in a number is known to be the decimal separator. */
  hasDecimalPoint: boolean;
}

export interface Table extends TableFile {
  /** Empty texts if no header row was recognized. */
  headers: string[];
  headerKeys: string[];
  /** The number of fields that the header row names. */
  headerScore: number;
  /** The rows below the header, with empty ones. */
  rows: string[][];
  firstRowNumber: number;
}

export interface Row {
  cells: string[];
  /** Names the row where it has no name: its number and its first text. */
  label: string;
  /** The trimmed cell under a header key, or empty text. */
  getCell(headerKey: string): string;
}

function findHeader(rows: readonly string[][]): { index: number; score: number } {
  const scores = rows
    .slice(0, MAX_HEADER_ROW_INDEX)
    .map((cells) => Object.keys(guessMapping(cells.map(normalizeHeader))).length);
  const score = Math.max(0, ...scores);
  return score < MIN_HEADER_SCORE
    ? { index: -1, score: 0 }
    : { index: scores.indexOf(score), score };
}

/** Higher for the delimiter that yields a header row, and then for the one that splits most rows. */
export function scoreRows(rows: string[][]): number {
  const splitRowCount = rows.filter((cells) => cells.length > 1).length;
  return findHeader(rows).score + splitRowCount / (rows.length + 1);
}

export function createTable(rows: string[][], file: TableFile): Table {
  const { index, score } = findHeader(rows);
  const columnCount = rows.reduce((maximum, { length }) => Math.max(maximum, length), 0);
  const headers =
    rows[index]?.map((cell) => cell.trim()) ?? new Array<string>(columnCount).fill('');
  return {
    ...file,
    headers,
    headerKeys: headers.map(normalizeHeader),
    headerScore: score,
    rows: rows.slice(index + 1),
    firstRowNumber: index + 2,
  };
}

export function findColumn(table: Table, headerKey: string): number {
  return table.headerKeys.indexOf(headerKey);
}

/** The first cells of a column that are not empty, trimmed. */
export function sampleColumn(table: Table, index: number | undefined, count = 200): string[] {
  const samples: string[] = [];
  for (const cells of table.rows) {
    const cell = cells[index ?? -1]?.trim();
    if (cell && cell !== table.headers[index!] && samples.push(cell) >= count) break;
  }
  return samples;
}

/** Null for an empty row and for a repeated header. */
function createRow(table: Table, rowIndex: number): Row | null {
  const cells = table.rows[rowIndex]!;
  const firstText = cells.find((cell) => cell.trim() !== '');
  const isHeader = table.headers.every((header, index) => header === (cells[index]?.trim() ?? ''));
  if (firstText === undefined || isHeader) return null;
  return {
    cells,
    label: `${table.firstRowNumber + rowIndex}: ${firstText.trim().slice(0, 60)}`,
    getCell: (headerKey) => cells[findColumn(table, headerKey)]?.trim() ?? '',
  };
}

export async function mapRows<Result>(
  table: Table,
  task: ImportTask,
  convertRow: (row: Row) => Result,
): Promise<Result[]> {
  const results = await task.mapItems(table.rows, (_cells, rowIndex) => {
    const row = createRow(table, rowIndex);
    return row ? [convertRow(row)] : [];
  });
  return results.flat() as Result[];
}

/** One entry per row. A row with more cells than the header has shifted, and is skipped. */
export function readRows(
  table: Table,
  task: ImportTask,
  createEntry: (row: Row) => ImportEntry,
): Promise<ImportEntry[]> {
  return mapRows(table, task, (row) => {
    if (row.cells.slice(table.headers.length).some((cell) => cell.trim() !== '')) {
      return createListEntry(table.block, row.label, { key: 'tagImport.skip.extraCells' });
    }
    const entry = createEntry(row);
    if (entry.path !== '') return entry;
    const reason = entry.kind === 'skipped' ? entry.reason : null;
    return createListEntry(entry.block, row.label, reason ?? { key: 'tagImport.skip.noName' });
  });
}
