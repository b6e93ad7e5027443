// The one format of storage, examples, project files and sync.
import { z } from 'zod';
import { alarmSchema, MAX_ALARMS_PER_PROJECT } from './alarm';
import { connectionSchema } from './connection';
import { idSchema, nameSchema } from './fieldSchemas';
import { panelSchema } from './panel';

/** Raise this, and add a migration, with any new field: an older app would strip the field. */
export const SCHEMA_VERSION = 1;

export const projectSchema = z.object({
  id: idSchema,
  name: nameSchema,
  createdAt: z.iso.datetime(),
  updatedAt: z.iso.datetime(),
  isExample: z.boolean(),
  startPanelId: idSchema.nullable(),
  /** Set by importing a project file: the project that the file came from. */
  originProjectId: idSchema.optional(),
});

export const projectDocumentSchema = z.object({
  schemaVersion: z.literal(SCHEMA_VERSION),
  project: projectSchema,
  panels: z.array(panelSchema),
  connections: z.array(connectionSchema),
  alarms: z.array(alarmSchema).max(MAX_ALARMS_PER_PROJECT),
});

export type Project = z.infer<typeof projectSchema>;
export type ProjectDocument = z.infer<typeof projectDocumentSchema>;
