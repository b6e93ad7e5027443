// Splits delimited text into rows of cells.
import Papa from 'papaparse';
import { createRefusal } from '../importModel';
import type { ImportTask } from '../ImportTask';

const DELIMITERS = [',', ';', '\t', '|'];
const SAMPLE_ROW_COUNT = 60;
const SLICE_ROW_COUNT = 2000;

const PARSE_OPTIONS = { newline: '\n', fastMode: false } as const;

/** Title rows and decimal commas mislead a count of delimiters, so scoreRows decides. */
export function chooseDelimiter(text: string, scoreRows: (rows: string[][]) => number): string {
  const scores = DELIMITERS.map((delimiter) =>
    scoreRows(
      Papa.parse<string[]>(text, { ...PARSE_OPTIONS, delimiter, preview: SAMPLE_ROW_COUNT }).data,
    ),
  );
  return DELIMITERS[scores.indexOf(Math.max(...scores))]!;
}

/** Stops before a row with a stray quote, in which one cell would swallow the rows that follow. */
function parseSlice(text: string, delimiter: string): { rows: string[][]; length: number } {
  const slice = { rows: [] as string[][], length: 0 };
  Papa.parse<string[]>(text, {
    ...PARSE_OPTIONS,
    delimiter,
    step({ data, errors, meta }, parser) {
      if (errors.length > 0 || slice.rows.length === SLICE_ROW_COUNT) return parser.abort();
      slice.rows.push(data);
      slice.length = meta.cursor;
    },
  });
  return slice;
}

/** Kepware does not double the quotes inside a description. */
function escapeInnerQuotes(line: string, delimiter: string): string {
  const quotedCell = new RegExp(`(^|[${delimiter}])"(.*?)"(?=[${delimiter}]|$)`, 'g');
  return line.replace(
    quotedCell,
    (_match, prefix, cell: string) => `${prefix}"${cell.replace(/"/g, '""')}"`,
  );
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
    const remainingText = text.slice(cursor);
    let slice = parseSlice(remainingText, delimiter);
    if (slice.length === 0) {
      const [line = ''] = remainingText.split('\n', 1);
      slice = {
        ...parseSlice(escapeInnerQuotes(line, delimiter), delimiter),
        length: line.length + 1,
      };
    }
    if (slice.rows.length === 0) {
      throw createRefusal({ key: 'tagImport.refusal.quotes', params: { row: rows.length + 1 } });
    }
    rows.push(...slice.rows);
    cursor += slice.length;
  }
  return rows;
}
