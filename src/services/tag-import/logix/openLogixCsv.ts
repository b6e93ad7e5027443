// The CSV that Studio 5000 writes with Tools > Export > Tags and Logic Comments.
import { createCompleteContent, createListEntry } from '../importModel';
import type { ImportSource } from '../importSource';
import { findColumn, mapRows, type Row, type Table } from '../table/table';
import { formatScope, formatTagKey, LogixProject, type LogixTag } from './LogixProject';

const TAG_RECORD = /^(TAG|ALIAS)$/i;
/** Records that describe no tag: remarks, and comments on operands, rungs and diagrams. */
const OTHER_RECORD = /^(REMARK|R?COMMENT|TEXTBOX|TYPE|ENGUNIT|MAX|MIN|STATE[01]|\d+[.,]\d+)$/i;
const ESCAPES: Record<string, string> = { Q: '"', N: ' ', L: ' ', R: '', T: ' ' };

function decodeDescription(text: string): string {
  return text.replace(/\$([0-9A-F]{4}|[QNLRT$'"])/g, (_match, code: string) =>
    code.length === 4 ? String.fromCharCode(parseInt(code, 16)) : (ESCAPES[code] ?? code),
  );
}

function readTag(row: Row): LogixTag {
  const attributes = row.getCell('attributes');
  const [typeName = '', dimensions] = row.getCell('datatype').split('[');
  const isAlias = /^ALIAS$/i.test(row.getCell('type'));
  return {
    program: row.getCell('scope'),
    name: row.getCell('name'),
    description: decodeDescription(row.getCell('description')),
    typeName: typeName.trim() || (/RADIX\s*:=\s*Float/i.test(attributes) ? 'REAL' : ''),
    dimensionLengths: dimensions?.match(/\d+/g)?.map(Number) ?? [],
    aliasFor: isAlias ? row.getCell('specifier') : undefined,
    externalAccess: /ExternalAccess\s*:=\s*([^,)]*)/i.exec(attributes)?.[1]?.trim() ?? '',
    isConstant: /Constant\s*:=\s*true/i.test(attributes),
    comments: new Map(),
  };
}

function attachComment(row: Row, tagsByKey: ReadonlyMap<string, LogixTag>): void {
  const name = row.getCell('name');
  const specifier = row.getCell('specifier');
  const operand = /^[.[]/.test(specifier) ? specifier : specifier.slice(name.length);
  const tag = tagsByKey.get(formatTagKey(row.getCell('scope'), name));
  tag?.comments.set(operand.toLowerCase(), decodeDescription(row.getCell('description')));
}

export function openLogixCsv(table: Table): ImportSource | null {
  if (['type', 'scope', 'name', 'datatype'].some((key) => findColumn(table, key) < 0)) return null;
  return {
    format: 'logixCsv',
    protocol: 'Logix',
    async readContent(_options, task) {
      const records = await mapRows(table, task, (row) => {
        const type = row.getCell('type');
        return { row, type, tag: TAG_RECORD.test(type) ? readTag(row) : null };
      });
      const tags = records.flatMap(({ tag }) => tag ?? []);
      const tagsByKey = new Map(tags.map((tag) => [formatTagKey(tag.program, tag.name), tag]));
      for (const { row, type } of records)
        if (/^COMMENT$/i.test(type)) attachComment(row, tagsByKey);

      const project = new LogixProject(tags, new Map(), 'tagImport.skip.structureInCsv');
      const listedRecords = records.filter(({ type }) => !OTHER_RECORD.test(type));
      const entries = await task.mapItems(listedRecords, ({ row, tag }) => {
        if (!tag) return createListEntry('', row.label, { key: 'tagImport.skip.unreadableLine' });
        if (!/:AOI$/i.test(tag.program)) return project.createEntry(tag);
        const name = `${tag.program}.${tag.name}`;
        return createListEntry(formatScope(tag.program), name, {
          key: 'tagImport.skip.instruction',
        });
      });
      return createCompleteContent(entries);
    },
  };
}
