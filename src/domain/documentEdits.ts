// Pure edits of a project document. A refused edit throws a ReasonError and changes nothing.
import { MAX_ALARMS_PER_PROJECT, type Alarm } from './alarm';
import { MAX_TAGS_PER_CONNECTION, type Connection } from './connection';
import { clamp } from './geometry';
import { ReasonError } from './message';
import type { Panel } from './panel';
import type { ProjectDocument } from './projectDocument';
import { clearDanglingReferences } from './references';
import type { Tag } from './tag';

/** Replaces the items that exist by id, and appends the others. */
export function upsertItems<Item extends { id: string }>(
  items: readonly Item[],
  changedItems: readonly Item[],
): Item[] {
  return [...new Map([...items, ...changedItems].map((item) => [item.id, item])).values()];
}

export function renameProject(document: ProjectDocument, name: string): ProjectDocument {
  return { ...document, project: { ...document.project, name } };
}

export function setStartPanel(
  document: ProjectDocument,
  startPanelId: string | null,
): ProjectDocument {
  return { ...document, project: { ...document.project, startPanelId } };
}

function ensureStartPanel(document: ProjectDocument): ProjectDocument {
  if (document.project.startPanelId) return document;
  return setStartPanel(document, document.panels[0]?.id ?? null);
}

export function upsertPanel(document: ProjectDocument, panel: Panel): ProjectDocument {
  return ensureStartPanel({ ...document, panels: upsertItems(document.panels, [panel]) });
}

/** Widgets that would fall outside the new size move, and shrink if they must, to stay on it. */
export function resizePanel(panel: Panel, width: number, height: number): Panel {
  const widgets = panel.widgets.map((widget) => {
    if (widget.x + widget.w <= width && widget.y + widget.h <= height) return widget;
    const w = Math.min(widget.w, width);
    const h = Math.min(widget.h, height);
    return { ...widget, w, h, x: clamp(widget.x, 0, width - w), y: clamp(widget.y, 0, height - h) };
  });
  return { ...panel, width, height, widgets };
}

export function movePanel(
  document: ProjectDocument,
  panelId: string,
  targetIndex: number,
): ProjectDocument {
  const panels = document.panels.filter((panel) => panel.id !== panelId);
  panels.splice(targetIndex, 0, ...document.panels.filter((panel) => panel.id === panelId));
  return { ...document, panels };
}

export function deletePanel(document: ProjectDocument, panelId: string): ProjectDocument {
  const panels = document.panels.filter((panel) => panel.id !== panelId);
  return ensureStartPanel(clearDanglingReferences({ ...document, panels }));
}

export function upsertConnection(
  document: ProjectDocument,
  connection: Connection,
): ProjectDocument {
  return { ...document, connections: upsertItems(document.connections, [connection]) };
}

export function deleteConnection(document: ProjectDocument, connectionId: string): ProjectDocument {
  const connections = document.connections.filter(({ id }) => id !== connectionId);
  return clearDanglingReferences({ ...document, connections });
}

/** Adds or replaces tags, all or none: the limit and the uniqueness of names are checked here. */
export function upsertTags(
  document: ProjectDocument,
  connectionId: string,
  changedTags: readonly Tag[],
): ProjectDocument {
  const connection = document.connections.find(({ id }) => id === connectionId);
  if (!connection) throw new Error(`connectionId ${connectionId} does not exist`);
  const tags = upsertItems(connection.tags, changedTags);
  if (tags.length > MAX_TAGS_PER_CONNECTION) {
    throw new ReasonError(`tag count ${tags.length} exceeds ${MAX_TAGS_PER_CONNECTION}`, {
      key: 'validation.tagLimit',
      params: {
        limit: MAX_TAGS_PER_CONNECTION,
        count: MAX_TAGS_PER_CONNECTION - connection.tags.length,
      },
    });
  }
  const usedNames = new Set<string>();
  for (const { name } of tags) {
    if (usedNames.has(name.toLowerCase())) {
      throw new ReasonError(`tag name ${name} occurs twice`, {
        key: 'validation.tagNameTaken',
        params: { name },
      });
    }
    usedNames.add(name.toLowerCase());
  }
  return upsertConnection(document, { ...connection, tags });
}

export function deleteTags(
  document: ProjectDocument,
  tagIds: ReadonlySet<string>,
): ProjectDocument {
  const connections = document.connections.map((connection) =>
    connection.tags.some((tag) => tagIds.has(tag.id))
      ? { ...connection, tags: connection.tags.filter((tag) => !tagIds.has(tag.id)) }
      : connection,
  );
  return clearDanglingReferences({ ...document, connections });
}

/** Adds or replaces alarms, all or none. */
export function upsertAlarms(
  document: ProjectDocument,
  changedAlarms: readonly Alarm[],
): ProjectDocument {
  if (changedAlarms.length === 0) return document;
  const alarms = upsertItems(document.alarms, changedAlarms);
  if (alarms.length <= MAX_ALARMS_PER_PROJECT) return { ...document, alarms };
  throw new ReasonError(`alarm count ${alarms.length} exceeds ${MAX_ALARMS_PER_PROJECT}`, {
    key: 'validation.alarmLimit',
    params: { limit: MAX_ALARMS_PER_PROJECT },
  });
}
