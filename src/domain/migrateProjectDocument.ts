// The one way in for a document from storage, a file or the server.
import { z } from 'zod';
import { ReasonError } from './message';
import { projectDocumentSchema, SCHEMA_VERSION, type ProjectDocument } from './projectDocument';
import { clearDanglingReferences } from './references';

type StoredDocument = Record<string, unknown>;

/** Index n turns version n + 1 into version n + 2. */
const MIGRATIONS: ((document: StoredDocument) => StoredDocument)[] = [];

const versionSchema = z.looseObject({ schemaVersion: z.number().int().positive() });

function createUnreadableError(message: string): ReasonError {
  return new ReasonError(message, { key: 'projects.unreadable' });
}

function findDuplicateId({ panels, connections, alarms }: ProjectDocument): string | undefined {
  const widgets = panels.flatMap((panel) => panel.widgets);
  const tags = connections.flatMap((connection) => connection.tags);
  const seenIds = new Set<string>();
  for (const { id } of [...panels, ...widgets, ...connections, ...tags, ...alarms]) {
    if (seenIds.has(id)) return id;
    seenIds.add(id);
  }
  return undefined;
}

/** Throws a ReasonError if input is damaged or comes from a newer version of the app. */
export function migrateProjectDocument(input: unknown): ProjectDocument {
  const versioned = versionSchema.safeParse(input);
  if (!versioned.success) throw createUnreadableError('schemaVersion is missing');
  const { schemaVersion } = versioned.data;
  if (schemaVersion > SCHEMA_VERSION) {
    throw new ReasonError(`schemaVersion ${schemaVersion} is newer than ${SCHEMA_VERSION}`, {
      key: 'projects.newerVersion',
    });
  }

  let migrated: StoredDocument = versioned.data;
  for (const migrate of MIGRATIONS.slice(schemaVersion - 1)) migrated = migrate(migrated);

  const result = projectDocumentSchema.safeParse({ ...migrated, schemaVersion: SCHEMA_VERSION });
  if (!result.success) throw createUnreadableError(z.prettifyError(result.error));
  const duplicateId = findDuplicateId(result.data);
  if (duplicateId) throw createUnreadableError(`id ${duplicateId} occurs twice`);
  return clearDanglingReferences(result.data);
}
