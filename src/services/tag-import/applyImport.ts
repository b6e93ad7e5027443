// Turns a reviewed plan into the tags to store, for one edit of the project.
import type { Connection } from '../../domain/connection';
import { createUniqueName } from '../../domain/createUniqueName';
import { MAX_TAG_NAME_LENGTH, type Tag } from '../../domain/tag';
import { canBeScaleFactor } from '../tags/tagRules';
import type { TagEntry } from './importModel';
import { createTagFromEntry, type ImportPlan } from './planImport';

export interface ImportDecision {
  selectedEntries: readonly TagEntry[];
  /** Without it, the tags that need acceptance are stored as Read. */
  isWriteAccepted: boolean;
}

export interface ImportedTags {
  addedTags: Tag[];
  /** Existing tags, including those that are now marked as missing. */
  updatedTags: Tag[];
}

export function isNewWriteTarget({ tag, isOwnExport }: TagEntry): boolean {
  return isOwnExport === true && tag.access === 'ReadWrite';
}

export function buildImportedTags(
  plan: ImportPlan,
  { selectedEntries, isWriteAccepted }: ImportDecision,
  connection: Connection,
  createId: () => string,
): ImportedTags {
  const limitAccess = (tag: Tag): Tag => (isWriteAccepted ? tag : { ...tag, access: 'Read' });
  const updates = plan.updates.map(({ entry, after, needsAcceptance }) => ({
    entry,
    tag: needsAcceptance ? limitAccess(after) : after,
  }));
  const tagsById = new Map(
    [...connection.tags, ...updates.map(({ tag }) => tag)].map((tag) => [tag.id, tag]),
  );
  const usedNames = [...tagsById.values()].map(({ name }) => name);
  const usedSourceNames = new Set([...tagsById.values()].map(({ sourceName }) => sourceName));

  const additions = selectedEntries.map((entry) => {
    const tag = limitAccess(createTagFromEntry(entry, createId(), connection));
    const name = createUniqueName(tag.name, usedNames, MAX_TAG_NAME_LENGTH);
    // A row that was copied in a spreadsheet is another variable than its original.
    const sourceName = usedSourceNames.has(tag.sourceName) ? undefined : tag.sourceName;
    usedNames.push(name);
    usedSourceNames.add(sourceName);
    return { entry, tag: { ...tag, name, sourceName } };
  });

  const allTags = [...tagsById.values(), ...additions.map(({ tag }) => tag)];
  function linkScaleFactor({ entry, tag }: { entry: TagEntry; tag: Tag }): Tag {
    const factorName = entry.tag.scaleFactorName?.toLowerCase();
    if (factorName === undefined) return tag;
    const factorTag = allTags.find(({ name }) => name.toLowerCase() === factorName);
    const isChained = [...updates, ...additions].some(
      (other) => other.tag === factorTag && other.entry.tag.scaleFactorName !== undefined,
    );
    const isValid = factorTag && !isChained && canBeScaleFactor(factorTag, tag.id);
    return { ...tag, scaleFactorTagId: isValid ? factorTag.id : null };
  }

  return {
    addedTags: additions.map(linkScaleFactor),
    updatedTags: [
      ...updates.map(linkScaleFactor),
      ...plan.missingTags.map((tag) => ({ ...tag, isMissingFromSource: true })),
    ],
  };
}
