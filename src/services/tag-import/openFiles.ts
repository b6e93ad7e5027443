// Recognizes picked files by their content, and joins them into one import.
import type { Protocol } from '../../domain/connection';
import type { PickedFile } from '../devicePorts';
import { decodeText, detectCodePage, type TextEncoding } from './files/decodeText';
import { chooseDelimiter, readCsvRows } from './files/readCsvRows';
import { readWorkbook } from './files/readWorkbook';
import { readXml } from './files/readXml';
import { createRefusal, type ImportContent } from './importModel';
import type { FormatId, ImportOptions, ImportQuestions, ImportSource } from './importSource';
import type { ImportTask } from './ImportTask';
import { openL5x } from './logix/openL5x';
import { openLogixCsv } from './logix/openLogixCsv';
import { openKepwareCsv } from './openKepwareCsv';
import { createBlockSource } from './s7/createBlockSource';
import { isBlockSource, parseBlockSource, type BlockDeclaration } from './s7/parseBlockSource';
import { openAsc, openSdf, openTagTableXml } from './s7/symbolLists';
import { openHmiTagTable, openPlcTagTable } from './s7/tiaTables';
import { openMappedTables } from './table/openMappedTables';
import { createTable, scoreRows, type Table } from './table/table';
import { openTagdeckCsv } from './tagdeckCsv';

export const MAX_FILE_MEGABYTES = 20;

const TABLE_FORMATS = [
  openTagdeckCsv,
  openLogixCsv,
  openKepwareCsv,
  openPlcTagTable,
  openHmiTagTable,
];
const PROTOCOL_NAMES: Record<Protocol, string> = {
  ModbusTcp: 'Modbus TCP',
  S7: 'Siemens S7',
  Logix: 'Logix',
  Pccc: 'MicroLogix / SLC',
  OpcUa: 'OPC UA',
  Simulated: 'Simulated',
};

export interface OpenedFiles extends ImportQuestions {
  fileNames: string[];
  /** Present if a file is text that is not Unicode, so that its code page is a guess. */
  encoding?: TextEncoding;
  formats: FormatId[];
  protocol: Protocol;
  readContent(options: ImportOptions, task: ImportTask): Promise<ImportContent>;
}

function openTables(tables: Table[], protocol: Protocol | undefined): ImportSource | null {
  for (const table of tables) {
    for (const openFormat of TABLE_FORMATS) {
      const source = openFormat(table, protocol);
      if (source) return source;
    }
  }
  return openMappedTables(tables, protocol);
}

/** The declarations of a block source are returned as they are: types can be in another file. */
async function openFile(
  file: PickedFile,
  protocol: Protocol | undefined,
  decodeBytes: (bytes: Uint8Array) => string,
  task: ImportTask,
): Promise<ImportSource | BlockDeclaration[] | null> {
  const bytes = await file.readBytes();
  if (bytes.length === 0) {
    throw createRefusal({ key: 'tagImport.refusal.empty', params: { fileName: file.name } });
  }
  const block = file.name.replace(/\.\w+$/, '');
  const signature = String.fromCharCode(...bytes.subarray(0, 4));
  if (signature === 'PK\x03\x04') {
    await task.startSlice(0);
    const tables = (await readWorkbook(bytes)).map(({ name, rows }) =>
      createTable(rows, { name, block: `${block} ${name}`, hasDecimalPoint: true }),
    );
    return openTables(tables, protocol);
  }
  if (signature === '\xd0\xcf\x11\xe0') throw createRefusal({ key: 'tagImport.refusal.workbook' });
  if (signature === '%PDF') return null;

  const text = decodeBytes(bytes);
  if (/[\0-\x08]/.test(text.slice(0, 4096))) return null;
  if (/^\s*<[?!\w]/.test(text)) {
    const root = await readXml(text.trimStart(), task);
    return openL5x(root) ?? openTagTableXml(root, block);
  }
  if (isBlockSource(text)) return parseBlockSource(text, file.name, task);
  const symbolList = openAsc(text, block) ?? openSdf(text, block);
  if (symbolList || /^\s*[{[]\s*["{[]/.test(text)) return symbolList;
  const delimiter = chooseDelimiter(text, scoreRows);
  const rows = await readCsvRows(text, delimiter, task);
  const tableFile = { name: file.name, block, hasDecimalPoint: delimiter === ',' };
  return openTables([createTable(rows, tableFile)], protocol);
}

function joinSources(
  sources: ImportSource[],
  fileNames: string[],
  protocol: Protocol,
): OpenedFiles {
  const otherSource = sources.find((source) => source.protocol !== protocol);
  if (otherSource) {
    const params = {
      actual: PROTOCOL_NAMES[otherSource.protocol],
      expected: PROTOCOL_NAMES[protocol],
    };
    throw createRefusal({ key: 'tagImport.refusal.otherProtocol', params });
  }
  if (sources.filter(({ tables, plcNames }) => tables ?? plcNames).length > 1) {
    throw createRefusal({ key: 'tagImport.refusal.severalTables' });
  }
  return {
    fileNames,
    protocol,
    formats: [...new Set(sources.map(({ format }) => format))],
    blockNames: sources.find((source) => source.blockNames)?.blockNames,
    plcNames: sources.find((source) => source.plcNames)?.plcNames,
    tables: sources.find((source) => source.tables)?.tables,
    needsByteOrder: sources.some((source) => source.needsByteOrder),
    async readContent(options, task) {
      const contents: ImportContent[] = [];
      for (const source of sources) contents.push(await source.readContent(options, task));
      return {
        entries: contents.flatMap(({ entries }) => entries),
        completeBlocks: contents.flatMap(({ completeBlocks }) => completeBlocks),
      };
    },
  };
}

/** Without protocol, the files decide it. Rejects with a ReasonError. */
export async function openFiles(
  files: readonly PickedFile[],
  protocol: Protocol | undefined,
  task: ImportTask,
  chosenEncoding?: TextEncoding,
): Promise<OpenedFiles> {
  if (files.reduce((sum, { byteCount }) => sum + byteCount, 0) > MAX_FILE_MEGABYTES * 2 ** 20) {
    throw createRefusal({
      key: 'tagImport.refusal.tooLarge',
      params: { limit: MAX_FILE_MEGABYTES },
    });
  }
  let encoding = chosenEncoding;
  function decodeBytes(bytes: Uint8Array): string {
    const codePage = detectCodePage(bytes);
    encoding ??= codePage;
    return decodeText(bytes, codePage && encoding);
  }

  const sources: ImportSource[] = [];
  const declarations: BlockDeclaration[][] = [];
  for (const file of files) {
    const result = await openFile(file, protocol, decodeBytes, task);
    if (!result) {
      throw createRefusal({
        key: 'tagImport.refusal.unknownFormat',
        params: { fileName: file.name },
      });
    }
    if (Array.isArray(result)) declarations.push(result);
    else sources.push(result);
  }
  if (declarations.length > 0) sources.push(createBlockSource(declarations.flat()));
  const fileNames = files.map(({ name }) => name);
  return { ...joinSources(sources, fileNames, protocol ?? sources[0]!.protocol), encoding };
}
