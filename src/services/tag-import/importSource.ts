// A recognized file: its format, the questions that it leaves open, and their answers.
import type { Protocol } from '../../domain/connection';
import type { ByteOrder } from '../../domain/dataType';
import type { ImportContent } from './importModel';
import type { ImportTask } from './ImportTask';
import type { Table } from './table/table';
import type { TableOptions } from './table/tableOptions';

export interface ImportOptions {
  /** By block name. A block without a number is skipped. */
  dbNumbers: ReadonlyMap<string, number>;
  plcName?: string;
  byteOrder: ByteOrder;
  table?: TableOptions;
}

export type FormatId =
  | 'tiaPlcTags'
  | 'tiaHmiTags'
  | 'tiaSource'
  | 'step7Symbols'
  | 'logixCsv'
  | 'l5x'
  | 'kepware'
  | 'table'
  | 'tagdeck';

/** The questions that files leave open. */
export interface ImportQuestions {
  /** Data blocks without a number. */
  blockNames?: string[];
  /** The PLCs of an HMI tag table, if it has several. */
  plcNames?: string[];
  needsByteOrder?: boolean;
  /** The sheets of a file that needs a column mapping, the likeliest first. */
  tables?: Table[];
}

export interface ImportSource extends ImportQuestions {
  format: FormatId;
  protocol: Protocol;
  readContent(options: ImportOptions, task: ImportTask): Promise<ImportContent>;
}
