// Lookups in a project document.
import type { Connection } from './connection';
import type { Panel } from './panel';
import type { ProjectDocument } from './projectDocument';
import type { Tag } from './tag';

export interface TagEntry {
  tag: Tag;
  connection: Connection;
}

export type TagIndex = ReadonlyMap<string, TagEntry>;

export function indexTags(connections: readonly Connection[]): TagIndex {
  return new Map(
    connections.flatMap((connection) =>
      connection.tags.map((tag) => [tag.id, { tag, connection }] as const),
    ),
  );
}

export function findPanel(document: ProjectDocument, panelId: string | null): Panel | undefined {
  return document.panels.find((panel) => panel.id === panelId);
}

export function findStartPanel(document: ProjectDocument): Panel | undefined {
  return findPanel(document, document.project.startPanelId) ?? document.panels[0];
}

export function findConnection(
  document: ProjectDocument,
  connectionId: string,
): Connection | undefined {
  return document.connections.find((connection) => connection.id === connectionId);
}
