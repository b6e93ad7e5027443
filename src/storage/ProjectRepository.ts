// Project documents in SQLite: one row per project, panel and connection, and one for the alarms.
import { z } from 'zod';
import { ReasonError, type Message } from '../domain/message';
import { migrateProjectDocument } from '../domain/migrateProjectDocument';
import { parseJson } from '../domain/parseJson';
import type { ProjectDocument } from '../domain/projectDocument';
import type { Database } from './Database';

export interface UnreadableProject {
  id: string;
  name: string | null;
  reason: Message;
}

export type StoredProject =
  { document: ProjectDocument; localRevision: number } | { unreadable: UnreadableProject };

interface Part {
  kind: string;
  id: string;
  value: unknown;
}

interface ProjectRow {
  id: string;
  local_revision: number;
  json: string;
}

interface PartRow {
  project_id: string;
  kind: string;
  id: string;
  json: string;
}

const idListSchema = z.array(z.string()).optional().catch(undefined);

// Lenient, so that migrateProjectDocument is the one to say what is wrong.
const headerSchema = z
  .looseObject({
    project: z.looseObject({ name: z.string() }).optional().catch(undefined),
    panelIds: idListSchema,
    connectionIds: idListSchema,
  })
  .catch({ project: undefined, panelIds: undefined, connectionIds: undefined });

function getPartKey({ kind, id }: Pick<Part, 'kind' | 'id'>): string {
  return `${kind}/${id}`;
}

function indexParts({ panels, connections, alarms }: ProjectDocument): Map<string, Part> {
  const parts: Part[] = [
    ...panels.map((value) => ({ kind: 'panel', id: value.id, value })),
    ...connections.map((value) => ({ kind: 'connection', id: value.id, value })),
    { kind: 'alarms', id: '', value: alarms },
  ];
  return new Map(parts.map((part) => [getPartKey(part), part]));
}

export class ProjectRepository {
  constructor(private readonly database: Database) {}

  /** The most recently saved first. */
  async listIds(): Promise<string[]> {
    const rows = await this.database.query<{ id: string }>(
      'SELECT id FROM projects ORDER BY rowid DESC',
    );
    return rows.map((row) => row.id);
  }

  /** Two queries, however many ids. An id that is not stored has no entry in the result. */
  async load(ids: readonly string[]): Promise<StoredProject[]> {
    const placeholders = ids.map(() => '?').join();
    const projectRows = await this.database.query<ProjectRow>(
      `SELECT id, local_revision, json FROM projects WHERE id IN (${placeholders})`,
      [...ids],
    );
    const partRows = await this.database.query<PartRow>(
      `SELECT project_id, kind, id, json FROM project_parts WHERE project_id IN (${placeholders})`,
      [...ids],
    );
    const storedProjects = [];
    for (const row of projectRows) {
      const ownPartRows = partRows.filter((partRow) => partRow.project_id === row.id);
      storedProjects.push(await this.assembleProject(row, ownPartRows));
    }
    return storedProjects;
  }

  /** Writes the rows that differ from storedDocument, in one transaction. Returns localRevision. */
  save(document: ProjectDocument, storedDocument?: ProjectDocument): Promise<number> {
    const { schemaVersion, project } = document;
    const header = {
      schemaVersion,
      project,
      panelIds: document.panels.map(({ id }) => id),
      connectionIds: document.connections.map(({ id }) => id),
    };
    const parts = indexParts(document);
    const storedParts = storedDocument ? indexParts(storedDocument) : new Map<string, Part>();

    return this.database.runTransaction(async (connection) => {
      const [row] = await connection.query<{ local_revision: number }>(
        'SELECT local_revision FROM projects WHERE id = ?',
        [project.id],
      );
      const localRevision = (row?.local_revision ?? 0) + 1;
      await connection.run('INSERT OR REPLACE INTO projects VALUES (?, ?, ?)', [
        project.id,
        localRevision,
        JSON.stringify(header),
      ]);
      for (const [key, { kind, id }] of storedParts) {
        if (parts.has(key)) continue;
        await connection.run(
          'DELETE FROM project_parts WHERE project_id = ? AND kind = ? AND id = ?',
          [project.id, kind, id],
        );
      }
      for (const [key, { kind, id, value }] of parts) {
        if (storedParts.get(key)?.value === value) continue;
        await connection.run('INSERT OR REPLACE INTO project_parts VALUES (?, ?, ?, ?)', [
          project.id,
          kind,
          id,
          JSON.stringify(value),
        ]);
      }
      return localRevision;
    });
  }

  delete(id: string): Promise<void> {
    return this.database.runTransaction(async (connection) => {
      await connection.run('DELETE FROM projects WHERE id = ?', [id]);
      await connection.run('DELETE FROM project_parts WHERE project_id = ?', [id]);
      await connection.run('DELETE FROM device_state WHERE project_id = ?', [id]);
    });
  }

  private async assembleProject(row: ProjectRow, partRows: PartRow[]): Promise<StoredProject> {
    const parts = new Map(partRows.map((part) => [getPartKey(part), parseJson(part.json)]));
    const getPart = (kind: string, partId: string): unknown =>
      parts.get(getPartKey({ kind, id: partId }));
    const header = headerSchema.parse(parseJson(row.json));
    try {
      const document = migrateProjectDocument({
        ...header,
        panels: header.panelIds?.map((panelId) => getPart('panel', panelId)),
        connections: header.connectionIds?.map((connectionId) =>
          getPart('connection', connectionId),
        ),
        alarms: getPart('alarms', ''),
      });
      // Saves write only changed rows, so a migrated project is rewritten whole, once.
      const isMigrated = header.schemaVersion !== document.schemaVersion;
      const localRevision = isMigrated ? await this.save(document) : row.local_revision;
      return { document, localRevision };
    } catch (error) {
      if (!(error instanceof ReasonError)) throw error;
      return {
        unreadable: { id: row.id, name: header.project?.name ?? null, reason: error.reason },
      };
    }
  }
}
