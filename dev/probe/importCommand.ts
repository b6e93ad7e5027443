// probe import: reads tag files with the app's own importers.
import { readFile, stat } from 'node:fs/promises';
import { basename } from 'node:path';
import { parseArgs } from 'node:util';
import { z } from 'zod';
import { BYTE_ORDERS, DATA_TYPES } from '../../src/domain/dataType';
import { ReasonError } from '../../src/domain/message';
import { createI18n } from '../../src/locales/createI18n';
import { formatMessage } from '../../src/locales/formatMessage';
import { systemClock } from '../../src/platform/systemClock';
import type { PickedFile } from '../../src/services/devicePorts';
import { TEXT_ENCODINGS } from '../../src/services/tag-import/files/decodeText';
import type { TagDraft } from '../../src/services/tag-import/importModel';
import type { ImportOptions } from '../../src/services/tag-import/importSource';
import { ImportTask } from '../../src/services/tag-import/ImportTask';
import { listRows } from '../../src/services/tag-import/listRows';
import { openFiles, type OpenedFiles } from '../../src/services/tag-import/openFiles';
import {
  guessTableMapping,
  listTableQuestions,
  suggestTableOptions,
  type TableOptions,
  type TableQuestion,
} from '../../src/services/tag-import/table/tableOptions';
import type { ProbeCommand, ProbeResult } from './probeCommand';

const PROBE_EXPANSION = { maxArrayValueCount: 100_000, maxExpandedRowCount: 200_000 };

const flagsSchema = z.object({
  'db-number': z.array(z.coerce.number().int().min(1).max(0xffff)).default([]),
  'address-base': z.enum(['0', '1']).optional(),
  'scale-mode': z.enum(['multiply', 'divide']).optional(),
  'byte-order': z.enum(BYTE_ORDERS).default('ABCD'),
  radix: z.enum(['10', '16']).optional(),
  table: z.enum(['hr', 'ir', 'coil', 'di']).optional(),
  'data-type': z.enum(DATA_TYPES).optional(),
  plc: z.string().optional(),
  encoding: z.enum(TEXT_ENCODINGS).optional(),
});
type Flags = z.infer<typeof flagsSchema>;

const FLAGS_BY_QUESTION: Record<TableQuestion, string> = {
  numbering: '--address-base 0|1',
  scaleMode: '--scale-mode multiply|divide',
  radix: '--radix 10|16',
  defaultTable: '--table hr|ir|coil|di',
  defaultDataType: '--data-type TYPE',
};

function createTableOptions(
  { tables, protocol }: OpenedFiles,
  flags: Flags,
): TableOptions | undefined {
  const table = tables?.[0];
  if (!table) return undefined;
  const suggested = suggestTableOptions(table, 0, guessTableMapping(table, protocol));
  if (suggested.mapping.address === undefined) {
    throw new Error(`${table.name} has no header row that names an address column`);
  }
  const base = flags['address-base'] && (flags['address-base'] === '0' ? 'fromZero' : 'fromOne');
  const options: TableOptions = {
    ...suggested,
    // With --table, numbers that look like references are register numbers.
    numbering: flags.table ? base : (suggested.numbering ?? base),
    radix: flags.radix ? (Number(flags.radix) as 10 | 16) : suggested.radix,
    defaultTable: flags.table ?? suggested.defaultTable,
    defaultDataType: flags['data-type'],
    scaleMode: flags['scale-mode'],
  };
  const openQuestions = listTableQuestions(table, options, protocol).filter(
    (question) => question !== 'defaultDataType' && options[question] === undefined,
  );
  if (openQuestions.length === 0) return options;
  const flagList = openQuestions.map((question) => FLAGS_BY_QUESTION[question]).join(' and ');
  throw new Error(`${table.name} is ambiguous without ${flagList}`);
}

function createOptions(opened: OpenedFiles, flags: Flags): ImportOptions {
  const { blockNames = [], plcNames } = opened;
  const dbNumbers = flags['db-number'];
  if (blockNames.length > 0 && dbNumbers.length === 0) {
    throw new Error(`--db-number is required, once for each of: ${blockNames.join(', ')}`);
  }
  if (plcNames && !plcNames.includes(flags.plc ?? '')) {
    throw new Error(`--plc must be one of: ${plcNames.join(', ')}`);
  }
  return {
    dbNumbers: new Map(
      blockNames.slice(0, dbNumbers.length).map((name, index) => [name, dbNumbers[index]!]),
    ),
    plcName: flags.plc,
    byteOrder: flags['byte-order'],
    table: createTableOptions(opened, flags),
  };
}

async function pickFile(path: string): Promise<PickedFile> {
  const { size } = await stat(path);
  return { name: basename(path), byteCount: size, readBytes: () => readFile(path) };
}

function describeTag(tag: TagDraft): object {
  const { name, address, dataType, description = '', scaleMul = 1, scaleOff = 0, unit = '' } = tag;
  const { stringLength } = tag;
  return { name, address, dataType, description, scaleMul, scaleOff, unit, stringLength };
}

async function runImport(paths: string[], flags: Flags): Promise<ProbeResult> {
  const i18n = createI18n();
  const task = new ImportTask(systemClock);
  try {
    const opened = await openFiles(
      await Promise.all(paths.map(pickFile)),
      undefined,
      task,
      flags.encoding,
    );
    const { entries } = await opened.readContent(createOptions(opened, flags), task);
    const rows = await listRows(entries, opened.protocol, PROBE_EXPANSION, task);
    const tags = rows.flatMap((row) => (row.kind === 'tag' ? [describeTag(row.tag)] : []));
    const skipped = rows.flatMap((row) => {
      if (row.kind === 'tag') return [];
      const reason =
        row.kind === 'skipped'
          ? formatMessage(i18n, row.reason)
          : `not expanded: valueCount ${row.valueCount} exceeds the output limit`;
      return [{ name: row.name, reason }];
    });
    return { exitCode: 0, output: { tags, skipped } };
  } catch (error) {
    if (!(error instanceof ReasonError)) throw error;
    return { exitCode: 1, output: { error: formatMessage(i18n, error.reason) } };
  }
}

export const importCommand: ProbeCommand = {
  usage: 'probe import FILE... [--db-number N] [--address-base 0|1] [--scale-mode multiply|divide]',
  async run(commandArguments) {
    const options = Object.fromEntries(
      Object.keys(flagsSchema.shape).map((name) => [
        name,
        { type: 'string', multiple: name === 'db-number' } as const,
      ]),
    );
    const { values, positionals } = parseArgs({
      args: commandArguments,
      options,
      allowPositionals: true,
    });
    if (positionals.length === 0) throw new Error(`usage: ${importCommand.usage}`);
    const flags = flagsSchema.safeParse(values);
    if (!flags.success) throw new Error(z.prettifyError(flags.error));
    return runImport(positionals, flags.data);
  },
};
