// Writes CSV in which users' text stays text when a spreadsheet opens it.
import Papa from 'papaparse';

export type CsvCell = string | number | boolean | null | undefined;

// Text that already starts with an escape is escaped again, so that the escape is reversible.
const FORMULA_START = /^'*[=+\-@\t\r]/;
const PLAIN_NUMBER = /^-?\d+(\.\d+)?(e[+-]?\d+)?$/i;

function escapeFormula(cell: CsvCell): CsvCell {
  const isFormula = typeof cell === 'string' && FORMULA_START.test(cell);
  return isFormula && !PLAIN_NUMBER.test(cell) ? `'${cell}` : cell;
}

/** Reverses the apostrophe that formatCsv puts before text that starts with =, +, - or @. */
export function unescapeFormula(cell: string): string {
  return cell.startsWith("'") && FORMULA_START.test(cell) ? cell.slice(1) : cell;
}

/** Comma-separated, with CRLF line ends and the byte order mark that Excel needs for UTF-8. */
export function formatCsv(rows: readonly (readonly CsvCell[])[]): string {
  return `${Papa.BYTE_ORDER_MARK}${Papa.unparse(rows.map((row) => row.map(escapeFormula)))}\r\n`;
}
