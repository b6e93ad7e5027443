// The first answers to the questions that files leave open, and the check of the user's answers.
import type { Connection, Protocol } from '../../domain/connection';
import type { Message } from '../../domain/message';
import { parseS7Address } from '../../drivers/s7/address';
import { formatSourceName } from './importModel';
import type { ImportOptions } from './importSource';
import type { OpenedFiles } from './openFiles';
import type { Table } from './table/table';
import { guessTableMapping, suggestTableOptions, type TableOptions } from './table/tableOptions';

const MAX_DB_NUMBER = 0xffff;

export function hasQuestions(files: OpenedFiles): boolean {
  const { blockNames, plcNames, tables, needsByteOrder, encoding } = files;
  return Boolean(blockNames?.length || plcNames || tables || needsByteOrder || encoding);
}

export function suggestSheetOptions(
  tables: readonly Table[],
  tableIndex: number,
  protocol: Protocol,
): TableOptions {
  const table = tables[tableIndex]!;
  return suggestTableOptions(table, tableIndex, guessTableMapping(table, protocol));
}

/** A block that was imported before keeps its number. */
export function suggestOptions(files: OpenedFiles, connection: Connection): ImportOptions {
  const dbNumbers = new Map<string, number>();
  for (const block of files.blockNames ?? []) {
    const prefix = formatSourceName({ block, path: '' }).toLowerCase();
    const tag = connection.tags.find(
      ({ sourceName, isMissingFromSource }) =>
        !isMissingFromSource && sourceName?.toLowerCase().startsWith(prefix),
    );
    const address = parseS7Address(tag?.address ?? '');
    if ('area' in address && address.area === 'DB') dbNumbers.set(block, address.dbNumber);
  }
  const table = files.tables && suggestSheetOptions(files.tables, 0, files.protocol);
  return { dbNumbers, byteOrder: 'ABCD', table };
}

/** At least one block needs a number, and no two can share one. */
export function findDbNumberProblem(
  blockName: string,
  { dbNumbers }: ImportOptions,
): Message | null {
  const dbNumber = dbNumbers.get(blockName);
  if (dbNumber === undefined && dbNumbers.size > 0) return null;
  if (!Number.isInteger(dbNumber) || dbNumber! < 1 || dbNumber! > MAX_DB_NUMBER) {
    return { key: 'tagImport.options.dbNumberRange' };
  }
  const isTaken = [...dbNumbers].some(
    ([name, number]) => name !== blockName && number === dbNumber,
  );
  return isTaken ? { key: 'tagImport.options.dbNumberTaken' } : null;
}
