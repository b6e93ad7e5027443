// Expands entries into a flat list, checks each tag, and keeps rows of equal name apart.
import type { Protocol } from '../../domain/connection';
import type { Message, MessageKey } from '../../domain/message';
import {
  MAX_DESCRIPTION_LENGTH,
  MAX_TAG_NAME_LENGTH,
  MAX_UNIT_LENGTH,
  tagSchema,
} from '../../domain/tag';
import { resolveTagAddress } from '../../drivers/registry';
import { formatSourceName, type GroupEntry, type ImportEntry, type TagEntry } from './importModel';
import type { ImportTask } from './ImportTask';

export interface ExpansionRules {
  /** An array with more values stays closed. */
  maxArrayValueCount: number;
  /** Once groups have added this many rows, the remaining groups stay closed. */
  maxExpandedRowCount: number;
  /** Overrides both limits. */
  isOpened?(group: GroupEntry): boolean;
}

/** Equal for one variable in every export. */
export function getEntryKey(entry: ImportEntry): string {
  return formatSourceName(entry).toLowerCase();
}

function findProblem({ tag }: TagEntry, protocol: Protocol): Message | null {
  if (tag.name.length > MAX_TAG_NAME_LENGTH) {
    return { key: 'tagImport.skip.longName', params: { limit: MAX_TAG_NAME_LENGTH } };
  }
  const resolution = resolveTagAddress(protocol, tag);
  if (!resolution.isValid) return resolution.reason;
  if (!resolution.dataTypes.includes(tag.dataType)) {
    return { key: 'tagImport.skip.type', params: { typeName: tag.dataType } };
  }
  const issue = tagSchema.safeParse({ ...tag, id: 'draft' }).error?.issues[0];
  if (!issue) return null;
  return issue.message.startsWith('validation.')
    ? { key: issue.message as MessageKey }
    : { key: 'tagImport.skip.value', params: { text: issue.path.join('.') } };
}

/** Register maps put lists of states in the unit column. */
function fitTexts(entry: TagEntry): TagEntry {
  const { unit = '', description = '' } = entry.tag;
  if (unit.length <= MAX_UNIT_LENGTH && description.length <= MAX_DESCRIPTION_LENGTH) return entry;
  const isUnitLong = unit.length > MAX_UNIT_LENGTH;
  const text = isUnitLong ? `${description} ${unit}`.trim() : description;
  const texts = {
    unit: isUnitLong ? '' : unit,
    description: text.slice(0, MAX_DESCRIPTION_LENGTH),
  };
  return { ...entry, tag: { ...entry.tag, ...texts } };
}

function checkEntry(entry: ImportEntry, protocol: Protocol): ImportEntry {
  if (entry.kind !== 'tag') return entry;
  const fittedEntry = fitTexts(entry);
  const reason = findProblem(fittedEntry, protocol);
  const { block, path, tag } = entry;
  return reason ? { kind: 'skipped', block, path, name: tag.name, reason } : fittedEntry;
}

/**
 * Where a name repeats, the address becomes part of each path. Their order would be an unsafe
 * identity: inserting a row would move the tags that follow to their neighbors' addresses.
 */
function distinguishRows(rows: readonly ImportEntry[]): ImportEntry[] {
  const totalCounts = new Map<string, number>();
  const seenCounts = new Map<string, number>();
  function countKey(counts: Map<string, number>, key: string): number {
    const count = (counts.get(key) ?? 0) + 1;
    counts.set(key, count);
    return count;
  }
  const keys = rows.map(getEntryKey);
  for (const key of keys) countKey(totalCounts, key);

  return rows.map((row, index) => {
    const key = keys[index]!;
    if (row.kind !== 'tag' || totalCounts.get(key) === 1) return row;
    const { address } = row.tag;
    const copyNumber = countKey(seenCounts, `${key}@${address.toLowerCase()}`);
    const qualifier = copyNumber === 1 ? address : `${address} #${copyNumber}`;
    const suffix = countKey(seenCounts, key) === 1 ? '' : ` (${qualifier.slice(0, 60)})`;
    const name = row.tag.name.slice(0, MAX_TAG_NAME_LENGTH - suffix.length) + suffix;
    return { ...row, path: `${row.path}@${qualifier}`, tag: { ...row.tag, name } };
  });
}

export async function listRows(
  entries: readonly ImportEntry[],
  protocol: Protocol,
  rules: ExpansionRules,
  task: ImportTask,
): Promise<ImportEntry[]> {
  const rows: ImportEntry[] = [];
  let expandedRowCount = 0;
  function appendEntry(entry: ImportEntry): void {
    if (entry.kind === 'group') {
      const isSmall = !entry.isArray || entry.valueCount <= rules.maxArrayValueCount;
      if ((isSmall && expandedRowCount < rules.maxExpandedRowCount) || rules.isOpened?.(entry)) {
        const children = entry.listChildren();
        expandedRowCount += children.length;
        children.forEach(appendEntry);
        return;
      }
    }
    rows.push(entry);
  }
  await task.mapItems(entries, appendEntry);
  return distinguishRows(await task.mapItems(rows, (row) => checkEntry(row, protocol)));
}
