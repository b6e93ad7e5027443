// S7 symbol lists that are not spreadsheets: TIA Portal's .sdf and .xml, and STEP 7's .asc.
import { findElements, type XmlElement } from '../files/readXml';
import { createCompleteContent, createListEntry, type ImportEntry } from '../importModel';
import type { FormatId, ImportSource } from '../importSource';
import { createSymbolEntry } from './createSymbolEntry';

const SDF_LINE = /^[ \t]*"[^\n]*?"([,;\t])"%[A-Z][^"\n]*"\1"[^\n]*?"\1"(True|False)"/im;
const ASC_LINE = /^[ \t]*126,.{24}[A-Z]{1,3} +\d/im;
const SDF_FLAG = /^(True|False)$/i;

function createListSource<Item>(
  format: FormatId,
  items: readonly Item[],
  createEntry: (item: Item) => ImportEntry,
): ImportSource {
  return {
    format,
    protocol: 'S7',
    readContent: async (_options, task) =>
      createCompleteContent(await task.mapItems(items, createEntry)),
  };
}

function splitLines(text: string): string[] {
  return text.split('\n').filter((line) => /[^\s\x1a]/.test(line));
}

function createUnreadableEntry(block: string, line: string): ImportEntry {
  return createListEntry(block, line.trim().slice(0, 60), { key: 'tagImport.skip.unreadableLine' });
}

/** Quotes in a comment are not escaped, so a CSV parser cannot read this format. */
export function openSdf(text: string, block: string): ImportSource | null {
  const delimiter = SDF_LINE.exec(text)?.[1];
  // A file that starts with a header row is an ordinary table.
  if (!delimiter || /^[^\n]*"(Logical )?Address"/i.test(text)) return null;
  const separator = `"${delimiter}"`;
  return createListSource('tiaPlcTags', splitLines(text), (line) => {
    const cells = line.trim().replace(/^"|"$/g, '').split(separator);
    const [name = '', address = '', typeName, ...otherCells] = cells;
    if (typeName === undefined) return createUnreadableEntry(block, line);
    const commentCells = otherCells.slice(otherCells.findIndex((cell) => !SDF_FLAG.test(cell)));
    const description = commentCells.slice(0, Math.max(commentCells.length - 2, 1)).join(separator);
    return createSymbolEntry({ block, name, address, typeName, fields: { description } });
  });
}

export function openAsc(text: string, block: string): ImportSource | null {
  if (!ASC_LINE.test(text)) return null;
  return createListSource('step7Symbols', splitLines(text), (line) => {
    const match = /^\s*126,(.{24})(.{1,12})(.{0,10})(.*)$/.exec(line);
    if (!match) return createUnreadableEntry(block, line);
    const [name = '', address = '', typeName = '', description] = match
      .slice(1)
      .map((field) => field.trim());
    return createSymbolEntry({ block, name, address, typeName, fields: { description } });
  });
}

export function openTagTableXml(root: XmlElement, fileBlock: string): ImportSource | null {
  const tables = [root, ...root.children].filter(({ name }) => name.toLowerCase() === 'tagtable');
  if (tables.length === 0) return null;
  const tags = tables.flatMap((table) =>
    findElements(table, 'Tag').map((tag) => ({
      ...tag,
      block: table.attributes.name ?? fileBlock,
    })),
  );
  return createListSource('tiaPlcTags', tags, ({ block, text, attributes }) =>
    createSymbolEntry({
      block,
      name: text.trim(),
      address: attributes.addr ?? '',
      typeName: attributes.type ?? '',
      fields: { description: attributes.remark?.trim() },
    }),
  );
}
