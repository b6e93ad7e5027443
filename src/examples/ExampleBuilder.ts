// Builds an example project on the simulated server. Its ids are the same on every start.
import type { z } from 'zod';
import type { alarmSchema } from '../domain/alarm';
import {
  projectDocumentSchema,
  SCHEMA_VERSION,
  type ProjectDocument,
} from '../domain/projectDocument';
import type { TagInput } from '../domain/tag';
import type { Bindings } from '../domain/widgetBase';
import { createNodeTag } from '../drivers/simulated/addressSpace';
import type { Process } from '../drivers/simulated/process';
import type { PropsOf, WidgetType } from '../widgets/definitions';

const PANEL_SIZE = { width: 390, height: 720 };
const TIMESTAMP = '2026-01-01T00:00:00.000Z';

export const AMBER = '#f59e0b';
export const RED = '#ef4444';

/** The x and width of each column of the examples' layout. */
export const COLUMNS = {
  full: [16, 358],
  left: [16, 175],
  right: [199, 175],
  first: [16, 114],
  second: [138, 114],
  third: [260, 114],
} as const;

/** x, width, y and height, so that a column can be spread into it. */
type Frame = readonly [x: number, w: number, y: number, h: number];

export interface Example {
  document: ProjectDocument;
  description: string;
}

type AddWidget = <Type extends WidgetType>(
  type: Type,
  frame: Frame,
  props?: Partial<PropsOf<Type>>,
  /** A single tag id is the `value` binding. */
  bindings?: string | Bindings,
) => void;

export class ExampleBuilder {
  private readonly tags: TagInput[] = [];
  private readonly panels: { id: string; name: string; widgets: object[] }[] = [];
  private readonly alarms: z.input<typeof alarmSchema>[] = [];

  constructor(
    private readonly projectId: string,
    private readonly connectionName: string,
  ) {}

  /** Adds a tag for each node of process, and returns their ids by node name. */
  addTags<Values>(process: Process<Values>): Record<keyof Values, string> {
    const entries = (Object.keys(process.nodes) as (keyof Values & string)[]).map((name) => {
      const id = `${this.projectId}-${process.name}-${name}`;
      this.tags.push({ ...createNodeTag(process, name), id });
      return [name, id];
    });
    return Object.fromEntries(entries);
  }

  getPanelId(key: string): string {
    return `${this.projectId}-${key}`;
  }

  /** Adds a panel with a title, and returns the function that adds widgets to it. */
  addPanel(key: string, name: string, title = name): AddWidget {
    const id = this.getPanelId(key);
    const widgets: object[] = [];
    this.panels.push({ id, name, widgets });
    const addWidget: AddWidget = (type, [x, w, y, h], props = {}, tagIds = {}) => {
      const bindings = typeof tagIds === 'string' ? { value: tagIds } : tagIds;
      widgets.push({ id: `${id}-${widgets.length}`, type, x, y, w, h, props, bindings });
    };
    addWidget('label', [...COLUMNS.full, 10, 32], { text: title });
    return addWidget;
  }

  addAlarm(alarm: Omit<z.input<typeof alarmSchema>, 'id'>): void {
    this.alarms.push({ ...alarm, id: `${this.projectId}-alarm-${this.alarms.length}` });
  }

  build(name: string, description: string, background: string): Example {
    const { projectId: id, tags, alarms } = this;
    const document = projectDocumentSchema.parse({
      schemaVersion: SCHEMA_VERSION,
      project: {
        id,
        name,
        createdAt: TIMESTAMP,
        updatedAt: TIMESTAMP,
        isExample: true,
        startPanelId: this.panels[0]?.id ?? null,
      },
      panels: this.panels.map((panel) => ({ ...panel, ...PANEL_SIZE, background })),
      connections: [
        {
          id: `${id}-connection`,
          name: this.connectionName,
          protocol: 'Simulated',
          params: {},
          tags,
        },
      ],
      alarms,
    });
    return { document, description };
  }
}
