// Compares the rows of an import with the tags that a connection already has.
import type { Connection } from '../../domain/connection';
import { fitsDataType, isNumericType } from '../../domain/dataType';
import { tagSchema, type Tag } from '../../domain/tag';
import { resolveTagAddress } from '../../drivers/registry';
import { getNamespaceUriAt, normalizeTag } from '../tags/tagRules';
import {
  formatSourceName,
  parseSourceName,
  type GroupEntry,
  type ImportContent,
  type ImportEntry,
  type SkippedEntry,
  type TagDraft,
  type TagEntry,
} from './importModel';
import type { ImportTask } from './ImportTask';
import { getEntryKey, listRows } from './listRows';
import { BROKEN_REFERENCE } from './tagdeckCsv';

const PREVIEW_EXPANSION = { maxArrayValueCount: 100, maxExpandedRowCount: 20_000 };
/** Together, these decide what a write does to the device. */
const WRITE_FIELDS = [
  'access',
  'address',
  'dataType',
  'scaleMul',
  'scaleOff',
  'byteOrder',
  'stringLength',
  'namespaceUri',
  'isInverted',
  'scaleFactorTagId',
  'isMissingFromSource',
] as const;

export interface TagUpdate {
  entry: TagEntry;
  before: Tag;
  after: Tag;
  /** A new source name or description alone is no change to review. */
  isChanged: boolean;
  /** Tagdeck's own CSV makes the tag writable, or changes what a write to it does. */
  needsAcceptance: boolean;
}

export interface ImportPlan {
  /** New tags, and closed groups that hold more. */
  newRows: (TagEntry | GroupEntry)[];
  updates: TagUpdate[];
  missingTags: Tag[];
  skippedRows: SkippedEntry[];
}

export function createTagFromEntry(entry: TagEntry, id: string, connection: Connection): Tag {
  const vendorFields = { access: 'Read', sourceName: formatSourceName(entry) };
  const tag = tagSchema.parse({ ...entry.tag, ...(!entry.isOwnExport && vendorFields), id });
  return normalizeTag(tag, connection);
}

function isSameAddress(left: Tag | TagEntry['tag'], right: Tag, { protocol }: Connection): boolean {
  const [leftAddress, rightAddress] = [left, right].map((tag) => {
    const resolution = resolveTagAddress(protocol, tag);
    return resolution.isValid ? resolution.canonicalAddress : tag.address;
  });
  return leftAddress === rightAddress;
}

function updateFromVendorFile(entry: TagEntry, before: Tag, connection: Connection): TagUpdate {
  const imported = createTagFromEntry(entry, before.id, connection);
  const { dataType } = imported;
  const { noDataValue } = before;
  const isNoDataValueValid =
    noDataValue !== undefined && isNumericType(dataType) && fitsDataType(noDataValue, dataType);
  const merged: Tag = {
    ...before,
    address: isSameAddress(imported, before, connection) ? before.address : imported.address,
    dataType,
    stringLength: imported.stringLength,
    description: before.description || imported.description,
    noDataValue: isNoDataValueValid ? noDataValue : undefined,
    isReadOnlyOnDevice: imported.isReadOnlyOnDevice,
    sourceName: imported.sourceName,
    isMissingFromSource: undefined,
  };
  const after = normalizeTag(merged, connection);
  const isChanged = WRITE_FIELDS.some((field) => before[field] !== after[field]);
  return { entry, before, after, isChanged, needsAcceptance: false };
}

function updateFromOwnExport(entry: TagEntry, before: Tag, connection: Connection): TagUpdate {
  const { scaleFactorName } = entry.tag;
  const scaleFactorTagId =
    scaleFactorName === undefined
      ? undefined
      : (connection.tags.find(({ name }) => name === scaleFactorName)?.id ?? null);
  const after = { ...createTagFromEntry(entry, before.id, connection), scaleFactorTagId };
  if (after.namespaceUri === before.namespaceUri) {
    after.namespaceUri = getNamespaceUriAt(before, after.address);
  }
  // A name that no tag has yet may be that of a tag that this import adds.
  const isFactorChanged =
    scaleFactorTagId !== before.scaleFactorTagId ||
    (scaleFactorTagId === null && scaleFactorName !== BROKEN_REFERENCE);
  const isDifferent = (field: keyof Tag): boolean =>
    field === 'scaleFactorTagId'
      ? isFactorChanged
      : (before[field] ?? false) !== (after[field] ?? false);
  return {
    entry,
    before,
    after,
    isChanged: (Object.keys(tagSchema.shape) as (keyof Tag)[]).some(isDifferent),
    needsAcceptance: after.access === 'ReadWrite' && WRITE_FIELDS.some(isDifferent),
  };
}

function groupByBlock(tags: readonly Tag[]): Map<string, { tag: Tag; path: string }[]> {
  const tagsByBlock = new Map<string, { tag: Tag; path: string }[]>();
  for (const tag of tags) {
    if (!tag.sourceName) continue;
    const { block, path } = parseSourceName(tag.sourceName.toLowerCase());
    tagsByBlock.set(block, [...(tagsByBlock.get(block) ?? []), { tag, path }]);
  }
  return tagsByBlock;
}

function normalizeBlock(block: string): string {
  return parseSourceName(formatSourceName({ block, path: '' })).block.toLowerCase();
}

/**
 * The imported tags by entry key. A renamed file or block is recognized if more than half of the
 * tags of an absent block have the same path and address in it.
 */
function indexImportedTags(
  connection: Connection,
  entriesByKey: ReadonlyMap<string, ImportEntry>,
  fileBlocks: ReadonlySet<string>,
): Map<string, Tag[]> {
  const tagsByBlock = groupByBlock(connection.tags);
  const newBlocks = [...fileBlocks].filter((block) => !tagsByBlock.has(block));
  const tagsByKey = new Map<string, Tag[]>();
  for (const [oldBlock, tags] of tagsByBlock) {
    const isRenamedTo = (block: string): boolean =>
      tags.filter(({ tag, path }) => {
        const entry = entriesByKey.get(`${block}/${path}`);
        return entry?.kind === 'tag' && isSameAddress(entry.tag, tag, connection);
      }).length >
      tags.length / 2;
    const block = fileBlocks.has(oldBlock) ? oldBlock : (newBlocks.find(isRenamedTo) ?? oldBlock);
    for (const { tag, path } of tags) {
      tagsByKey.set(`${block}/${path}`, [...(tagsByKey.get(`${block}/${path}`) ?? []), tag]);
    }
  }
  return tagsByKey;
}

/**
 * Each rule sees all rows before the next one does: a row that was copied in a spreadsheet has the
 * source name of its original, and must not take that tag, with its bindings, by standing above it.
 */
function matchOwnRows(rows: readonly ImportEntry[], connection: Connection): Map<TagEntry, Tag> {
  const hasSameSource = (draft: TagDraft, { sourceName }: Tag): boolean =>
    sourceName !== undefined && sourceName === draft.sourceName;
  const rules: (typeof hasSameSource)[] = [
    (draft, tag) => draft.name.toLowerCase() === tag.name.toLowerCase(),
    (draft, tag) => hasSameSource(draft, tag) && isSameAddress(draft, tag, connection),
    hasSameSource,
  ];
  const tagsByRow = new Map<TagEntry, Tag>();
  const unmatchedTags = [...connection.tags];
  for (const isMatch of rules) {
    for (const row of rows) {
      if (row.kind !== 'tag' || !row.isOwnExport || tagsByRow.has(row)) continue;
      const index = unmatchedTags.findIndex((tag) => isMatch(row.tag, tag));
      if (index >= 0) tagsByRow.set(row, unmatchedTags.splice(index, 1)[0]!);
    }
  }
  return tagsByRow;
}

export async function planImport(
  content: ImportContent,
  connection: Connection,
  openedGroupKeys: ReadonlySet<string>,
  task: ImportTask,
): Promise<ImportPlan> {
  const importedPaths = [...groupByBlock(connection.tags).values()].flat().map(({ path }) => path);
  const isOpened = (group: GroupEntry): boolean =>
    openedGroupKeys.has(getEntryKey(group)) || importedPaths.some(group.containsPath);
  const rules = { ...PREVIEW_EXPANSION, isOpened };
  const rows = await listRows(content.entries, connection.protocol, rules, task);

  const entriesByKey = new Map(rows.map((row) => [getEntryKey(row), row]));
  const fileBlocks = new Set([...new Set(rows.map(({ block }) => block))].map(normalizeBlock));
  const tagsByKey = indexImportedTags(connection, entriesByKey, fileBlocks);
  const tagsByOwnRow = matchOwnRows(rows, connection);
  const unmatchedTags = new Set(connection.tags);
  const plan: ImportPlan = { newRows: [], updates: [], missingTags: [], skippedRows: [] };

  await task.mapItems(rows, (row) => {
    if (row.kind === 'skipped') return plan.skippedRows.push(row);
    if (row.kind === 'group') return plan.newRows.push(row);
    const matches = row.isOwnExport
      ? [tagsByOwnRow.get(row) ?? []].flat()
      : (tagsByKey.get(getEntryKey(row)) ?? []);
    const updateTag = row.isOwnExport ? updateFromOwnExport : updateFromVendorFile;
    for (const tag of matches) {
      unmatchedTags.delete(tag);
      plan.updates.push(updateTag(row, tag, connection));
    }
    return matches.length === 0 && plan.newRows.push(row);
  });

  const completeBlocks = new Set(content.completeBlocks.map(normalizeBlock));
  for (const [key, tags] of tagsByKey) {
    const { block, path } = parseSourceName(key);
    const root = entriesByKey.get(`${block}/${path.split(/[.[]/)[0]}`);
    const isKept = root?.kind === 'skipped' && root.keepsImportedTags;
    if (!completeBlocks.has(block) || isKept) continue;
    plan.missingTags.push(...tags.filter((tag) => unmatchedTags.has(tag)));
  }
  return plan;
}
