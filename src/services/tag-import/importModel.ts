// What every importer produces: tags, skipped rows, and groups that are expanded on demand.
import { ReasonError, type Message } from '../../domain/message';
import type { Tag } from '../../domain/tag';

export type TagDraft = Pick<Tag, 'name' | 'address' | 'dataType'> &
  Partial<Omit<Tag, 'id' | 'scaleFactorTagId'>> & { scaleFactorName?: string };

/** Identifies a variable from one export to the next. */
export interface Origin {
  /** A data block, a tag table, a program scope or a file. */
  block: string;
  path: string;
}

export interface TagEntry extends Origin {
  kind: 'tag';
  tag: TagDraft;
  /** From Tagdeck's own CSV: holds every field, including access. */
  isOwnExport?: boolean;
}

export interface SkippedEntry extends Origin {
  kind: 'skipped';
  name: string;
  reason: Message;
  /** The variable still exists, so tags that were imported from it earlier stay valid. */
  keepsImportedTags?: boolean;
}

export interface GroupEntry extends Origin {
  kind: 'group';
  name: string;
  isArray: boolean;
  valueCount: number;
  /** path is in lower case. */
  containsPath(path: string): boolean;
  listChildren(): ImportEntry[];
}

export type ImportEntry = TagEntry | SkippedEntry | GroupEntry;

export interface ImportContent {
  entries: ImportEntry[];
  /** The blocks that the files list in full: what they do not list no longer exists. */
  completeBlocks: string[];
}

export function formatSourceName({ block, path }: Origin): string {
  return `${block.replace(/\//g, '\\')}/${path}`;
}

export function parseSourceName(sourceName: string): Origin {
  const separatorIndex = sourceName.indexOf('/');
  return {
    block: sourceName.slice(0, Math.max(separatorIndex, 0)),
    path: sourceName.slice(separatorIndex + 1),
  };
}

/** A tag or a skipped row of a flat list, where the name is the path. */
export function createListEntry(
  block: string,
  name: string,
  fields: Omit<TagDraft, 'name'> | Message,
): TagEntry | SkippedEntry {
  return 'key' in fields
    ? { kind: 'skipped', block, path: name, name, reason: fields }
    : { kind: 'tag', block, path: name, tag: { ...fields, name } };
}

/** The content of a file that lists each of its blocks in full. */
export function createCompleteContent(entries: ImportEntry[]): ImportContent {
  return { entries, completeBlocks: [...new Set(entries.map(({ block }) => block))] };
}

export function createRefusal(reason: Message, cause?: unknown): ReasonError {
  const message = `import refused: ${reason.key} ${JSON.stringify(reason.params ?? {})}`;
  return new ReasonError(message, reason, { cause });
}
