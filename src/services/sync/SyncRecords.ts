// What this device remembers about each synced project: its link and its unresolved conflict.
import { z } from 'zod';
import type { DeviceState } from '../../domain/deviceState';
import { projectDocumentSchema } from '../../domain/projectDocument';
import { collectReferences } from '../../domain/references';
import { ObservedTable } from '../acceptance/ObservedTable';

const revisionSchema = z.object({ number: z.int(), contentHash: z.string() });

const linkSchema = z.object({
  /** Account ids are random, so this names the server too. */
  accountId: z.string(),
  /** The server's revision from which the local document descends. Null before the first sync. */
  base: revisionSchema.nullable(),
  /** The localRevision at which the local document equalled base. Null if it never did. */
  localRevision: z.int().nullable(),
  /** The hash of an upload whose response has not arrived. */
  sentHash: z.string().optional(),
});

const conflictSchema = z.object({
  revision: revisionSchema.extend({
    createdAt: z.string(),
    deviceName: z.string(),
    author: z.object({ email: z.string() }).nullable(),
  }),
  /** The server's version, kept until the user chooses. */
  document: projectDocumentSchema,
});

export type RevisionId = z.infer<typeof revisionSchema>;
export type SyncLink = z.infer<typeof linkSchema>;
export type SyncConflict = z.infer<typeof conflictSchema>;

export class SyncRecords {
  readonly links: ObservedTable<SyncLink>;
  readonly conflicts: ObservedTable<SyncConflict>;

  constructor(deviceState: DeviceState) {
    this.links = new ObservedTable(deviceState.openTable('syncLink', linkSchema));
    this.conflicts = new ObservedTable(deviceState.openTable('syncConflict', conflictSchema));
  }

  async load(): Promise<void> {
    await Promise.all([this.links.load(), this.conflicts.load()]);
  }

  /** The images that no project may use yet, but that choosing a stored version needs. */
  listConflictImageHashes(): string[] {
    return [...this.conflicts.records.get().values()].flatMap(({ document }) => [
      ...collectReferences(document).imageHashes,
    ]);
  }

  async deleteProjectRecords(projectId: string): Promise<void> {
    await this.conflicts.set(projectId, undefined);
    await this.links.set(projectId, undefined);
  }
}
