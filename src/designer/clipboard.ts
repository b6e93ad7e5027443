// Copied widgets, which outlive the panel that they came from.
import type { ProjectDocument } from '../domain/projectDocument';
import {
  createExistenceMapping,
  remapWidgetReferences,
  type IdMapping,
} from '../domain/references';
import type { Widget } from '../widgets/definitions';

export interface WidgetClipboard {
  projectId: string;
  widgets: readonly Widget[];
}

const CLEARING_MAPPING: IdMapping = { mapTagId: () => null, mapPanelId: () => null };

/** In another project every reference is cleared, even if an equal id or name exists there. */
export function readClipboard(clipboard: WidgetClipboard, document: ProjectDocument): Widget[] {
  const isSameProject = clipboard.projectId === document.project.id;
  const mapping = isSameProject ? createExistenceMapping(document) : CLEARING_MAPPING;
  return clipboard.widgets.map((widget) => remapWidgetReferences(widget, mapping));
}
