// Copies of whole projects and panels, with new ids.
import type { CreateId } from './fieldSchemas';
import type { Panel } from './panel';
import type { ProjectDocument } from './projectDocument';
import { remapReferences } from './references';

export interface ProjectCopy {
  document: ProjectDocument;
  /** From each id of the source to its id in the copy. */
  newIds: ReadonlyMap<string, string>;
}

/** Gives the project and everything in it the id that assignId returns for the old one. */
export function reassignIds(
  source: ProjectDocument,
  assignId: (oldId: string) => string,
): ProjectCopy {
  const newIds = new Map<string, string>();
  function renewId<Item extends { id: string }>(item: Item): Item {
    const id = assignId(item.id);
    newIds.set(item.id, id);
    return { ...item, id };
  }
  const renewed: ProjectDocument = {
    ...source,
    project: renewId(source.project),
    panels: source.panels.map((panel) => ({
      ...renewId(panel),
      widgets: panel.widgets.map(renewId),
    })),
    connections: source.connections.map((connection) => ({
      ...renewId(connection),
      tags: connection.tags.map(renewId),
    })),
    alarms: source.alarms.map(renewId),
  };
  const mapId = (id: string): string | null => newIds.get(id) ?? null;
  return { document: remapReferences(renewed, { mapTagId: mapId, mapPanelId: mapId }), newIds };
}

export function duplicateProject(
  source: ProjectDocument,
  { name, now, createId }: { name: string; now: string; createId: CreateId },
): ProjectCopy {
  const { document, newIds } = reassignIds(source, () => createId());
  const { id, startPanelId } = document.project;
  const project = { id, name, createdAt: now, updatedAt: now, isExample: false, startPanelId };
  return { document: { ...document, project }, newIds };
}

export function duplicatePanel(source: Panel, name: string, createId: CreateId): Panel {
  const widgets = source.widgets.map((widget) => ({ ...widget, id: createId() }));
  return { ...source, id: createId(), name, widgets };
}
