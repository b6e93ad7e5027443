// The rows of the preview, by section.
import type { Tag } from '../../domain/tag';
import type { ImportEntry } from '../../services/tag-import/importModel';
import { getEntryKey } from '../../services/tag-import/listRows';
import type { ImportPlan, TagUpdate } from '../../services/tag-import/planImport';

/** What needs attention comes first, and the first section with rows opens. */
export const PREVIEW_SECTIONS = ['changed', 'missing', 'new', 'skipped', 'unchanged'] as const;

export type PreviewSection = (typeof PREVIEW_SECTIONS)[number];

export interface PreviewItem {
  key: string;
  searchTexts: string[];
  content: ImportEntry | ({ kind: 'update' } & TagUpdate) | { kind: 'missing'; tag: Tag };
}

function listTagTexts({
  name,
  address,
  description = '',
}: Pick<Tag, 'name' | 'address'> & { description?: string }): string[] {
  return [name, address, description];
}

function createUpdateItem(update: TagUpdate): PreviewItem {
  const searchTexts = [...listTagTexts(update.after), update.before.address];
  return { key: update.after.id, searchTexts, content: { kind: 'update', ...update } };
}

export function listPreviewItems(plan: ImportPlan): Record<PreviewSection, PreviewItem[]> {
  return {
    new: plan.newRows.map((row) => ({
      key: getEntryKey(row),
      searchTexts: row.kind === 'tag' ? listTagTexts(row.tag) : [row.name],
      content: row,
    })),
    changed: plan.updates.filter(({ isChanged }) => isChanged).map(createUpdateItem),
    unchanged: plan.updates.filter(({ isChanged }) => !isChanged).map(createUpdateItem),
    missing: plan.missingTags.map((tag) => ({
      key: tag.id,
      searchTexts: listTagTexts(tag),
      content: { kind: 'missing', tag },
    })),
    skipped: plan.skippedRows.map((row, index) => ({
      key: `skipped ${index}`,
      searchTexts: [row.name],
      content: row,
    })),
  };
}
