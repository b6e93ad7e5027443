// Runs the importers on files held in memory, for tests and benchmarks.
import { readFileSync } from 'node:fs';
import { strToU8, unzipSync, zipSync } from 'fflate';
import type { Connection, Protocol } from '../src/domain/connection';
import { systemClock } from '../src/platform/systemClock';
import type { PickedFile } from '../src/services/devicePorts';
import type { ImportOptions } from '../src/services/tag-import/importSource';
import { suggestOptions } from '../src/services/tag-import/importOptions';
import { ImportTask } from '../src/services/tag-import/ImportTask';
import { openFiles } from '../src/services/tag-import/openFiles';
import { planImport, type ImportPlan } from '../src/services/tag-import/planImport';
import type { TableOptions } from '../src/services/tag-import/table/tableOptions';
import { buildConnection } from './documentBuilders';

export type FileContents = Record<string, string | Uint8Array>;

export interface Answers extends Partial<Omit<ImportOptions, 'table'>> {
  table?: Partial<TableOptions>;
  openedGroupKeys?: string[];
  task?: ImportTask;
}

export function readFixture(name: string): Buffer {
  return readFileSync(`src/services/tag-import/fixtures/${name}`);
}

function createPickedFiles(contents: FileContents): PickedFile[] {
  return Object.entries(contents).map(([name, content]) => {
    const bytes = typeof content === 'string' ? strToU8(content) : content;
    return { name, byteCount: bytes.length, readBytes: async () => bytes };
  });
}

/** Every data block is DB7 unless answers say otherwise. */
export async function planFiles(
  contents: FileContents,
  target: Protocol | Connection,
  { task = new ImportTask(systemClock), openedGroupKeys, ...answers }: Answers = {},
): Promise<ImportPlan> {
  const connection =
    typeof target === 'string' ? buildConnection({ protocol: target as 'S7' }) : target;
  const files = await openFiles(createPickedFiles(contents), connection.protocol, task);
  const suggested = suggestOptions(files, connection);
  const options = {
    ...suggested,
    dbNumbers: new Map(files.blockNames?.map((name) => [name, 7])),
    ...answers,
    table: suggested.table && { ...suggested.table, ...answers.table },
  };
  const content = await files.readContent(options, task);
  return planImport(content, connection, new Set(openedGroupKeys), task);
}

/** The new tags, each also as "name address type", and the skipped rows as "name: reason". */
export async function importFiles(...parameters: Parameters<typeof planFiles>) {
  const plan = await planFiles(...parameters);
  const tags = plan.newRows.flatMap((row) => (row.kind === 'tag' ? [row.tag] : []));
  return {
    tags,
    lines: tags.map(({ name, address, dataType }) => `${name} ${address} ${dataType}`),
    addresses: tags.map(({ address }) => address),
    groups: plan.newRows.flatMap((row) => (row.kind === 'group' ? [row.name] : [])),
    skipped: plan.skippedRows.map(({ name, reason }) => `${name}: ${reason.key.split('.').pop()}`),
  };
}

/** The sample workbook with other rows. */
export function buildWorkbook(rows: readonly string[][]): Uint8Array {
  const formatCell = (text: string, columnIndex: number, rowNumber: number): string =>
    `<c r="${String.fromCharCode(65 + columnIndex)}${rowNumber}" t="inlineStr"><is><t>${text.replace(/</g, '&lt;')}</t></is></c>`;
  const sheetRows = rows.map(
    (cells, index) =>
      `<row r="${index + 1}">${cells.map((text, column) => formatCell(text, column, index + 1)).join('')}</row>`,
  );
  return zipSync({
    ...unzipSync(readFixture('tia-plc-tags.xlsx')),
    'xl/worksheets/sheet.xml': strToU8(
      `<worksheet><sheetData>${sheetRows.join('')}</sheetData></worksheet>`,
    ),
  });
}
