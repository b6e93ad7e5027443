// Splits delimited text into rows of cells.
import Papa from 'papaparse';
import { createRefusal } from '../importModel';
import type { ImportTask } from '../ImportTask';

const DELIMITERS = [',', ';', '\t', '|'];
const SAMPLE_ROW_COUNT = 60;
const SLICE_ROW_COUNT = 2000;

function parseRows(text: string, delimiter: string, rowCount: number): Papa.ParseResult<string[]> {
  return Papa.parse(text, { delimiter, newline: '\n', preview: rowCount, fastMode: false });
}

/** Title rows and decimal commas mislead a count of delimiters, so scoreRows decides. */
export function chooseDelimiter(text: string, scoreRows: (rows: string[][]) => number): string {
  const scores = DELIMITERS.map((delimiter) =>
    scoreRows(parseRows(text, delimiter, SAMPLE_ROW_COUNT).data),
  );
  return DELIMITERS[scores.indexOf(Math.max(...scores))]!;
}

export async function readCsvRows(
  text: string,
  delimiter: string,
  task: ImportTask,
): Promise<string[][]> {
  const rows: string[][] = [];
  let cursor = 0;
  while (cursor < text.length) {
    await task.reportProgress(cursor / text.length);
    const { data, errors, meta } = parseRows(text.slice(cursor), delimiter, SLICE_ROW_COUNT);
    // After a stray quote, one cell swallows the rows that follow.
    if (errors[0]) {
      const row = rows.length + (errors[0].row ?? 0) + 1;
      throw createRefusal({ key: 'tagImport.refusal.quotes', params: { row } });
    }
    rows.push(...data);
    cursor = meta.truncated ? cursor + meta.cursor : text.length;
  }
  return rows;
}
