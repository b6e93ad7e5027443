// Valid domain objects with defaults, so that a test states only what it is about.
import { randomUUID } from 'node:crypto';
import { connectionSchema, type Connection, type ConnectionInput } from '../src/domain/connection';
import type { Panel } from '../src/domain/panel';
import { SCHEMA_VERSION, type ProjectDocument } from '../src/domain/projectDocument';
import { tagSchema, type Tag } from '../src/domain/tag';
import { widgetSchema, type Widget } from '../src/widgets/definitions';

export function buildTag(fields: Partial<Tag> = {}): Tag {
  const id = fields.id ?? randomUUID();
  return tagSchema.parse({ id, name: `Tag_${id}`, address: '40001', dataType: 'Int16', ...fields });
}

export function buildConnection(fields: Partial<ConnectionInput> = {}): Connection {
  return connectionSchema.parse({
    id: randomUUID(),
    name: 'Main PLC',
    protocol: 'ModbusTcp',
    host: '127.0.0.1',
    port: 502,
    params: {},
    ...fields,
  });
}

export function buildWidget(fields: Record<string, unknown> = {}): Widget {
  const frame = { x: 16, y: 16, w: 160, h: 80 };
  return widgetSchema.parse({ id: randomUUID(), type: 'label', ...frame, props: {}, ...fields });
}

export function buildPanel(fields: Partial<Panel> = {}): Panel {
  const size = { width: 390, height: 720 };
  return {
    id: randomUUID(),
    name: 'Overview',
    ...size,
    background: '#e9edf2',
    widgets: [],
    ...fields,
  };
}

export function buildDocument(
  fields: Partial<Omit<ProjectDocument, 'project'>> & {
    project?: Partial<ProjectDocument['project']>;
  } = {},
): ProjectDocument {
  return {
    schemaVersion: SCHEMA_VERSION,
    panels: [],
    connections: [],
    alarms: [],
    ...fields,
    project: {
      id: randomUUID(),
      name: 'Test rig',
      createdAt: '2026-01-15T12:00:00.000Z',
      updatedAt: '2026-01-15T12:00:00.000Z',
      isExample: false,
      startPanelId: fields.panels?.[0]?.id ?? null,
      ...fields.project,
    },
  };
}
