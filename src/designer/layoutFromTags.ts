// "From tags": a grid of cards, grouped by equipment, with readings above controls.
import { createUniqueName } from '../domain/createUniqueName';
import type { CreateId } from '../domain/fieldSchemas';
import { ReasonError } from '../domain/message';
import { MAX_PANEL_SIZE, MAX_WIDGETS_PER_PANEL, type Panel } from '../domain/panel';
import type { Tag } from '../domain/tag';
import { widgetSchema, type Widget, type WidgetType } from '../widgets/definitions';
import { PANEL_MARGIN, WIDGET_GAP } from './placement';
import { addWidgets, assertWidgetCapacity } from './widgetEdits';
import { createWidgetFromTag } from './widgetFromTag';

const MIN_COLUMN_WIDTH = 168;
const MIN_COLUMN_COUNT = 2;
const TITLE_HEIGHT = 32;
/** The first height at which everything fits the panel is used. */
const CARD_HEIGHTS = [72, 64, 56];
const TYPE_ORDER: readonly WidgetType[] = [
  'dialGauge',
  'numericDisplay',
  'textDisplay',
  'lamp',
  'numericInput',
  'textInput',
  'switch',
];
/** A prefix such as P101, Pump2 or Motor[3]. */
const EQUIPMENT_PREFIX = /^([A-Za-z]+[-_ []?\d+\]?)[\s_.]/;

/** The tags of no equipment come first. */
function groupByEquipment(tags: readonly Tag[]): Tag[][] {
  const groups = new Map<string, Tag[]>([['', []]]);
  for (const tag of tags) {
    const prefix = EQUIPMENT_PREFIX.exec(tag.name)?.[1] ?? '';
    groups.set(prefix, [...(groups.get(prefix) ?? []), tag]);
  }
  return [...groups.values()];
}

/** Puts each widget in the shortest column. A dial is as tall as two cards. */
function arrangeGrid(widgets: Widget[], width: number, top: number, cardHeight: number): Widget[] {
  const gridWidth = width - 2 * PANEL_MARGIN + WIDGET_GAP;
  const fittingCount = Math.floor(gridWidth / (MIN_COLUMN_WIDTH + WIDGET_GAP));
  const columnCount = Math.max(MIN_COLUMN_COUNT, fittingCount);
  const columnPitch = Math.floor(gridWidth / columnCount);
  const columnTops = new Array<number>(columnCount).fill(top);
  return widgets.map((widget) => {
    const y = Math.min(...columnTops);
    const columnIndex = columnTops.indexOf(y);
    const h = widget.type === 'dialGauge' ? 2 * cardHeight + WIDGET_GAP : cardHeight;
    columnTops[columnIndex] = y + h + WIDGET_GAP;
    const x = PANEL_MARGIN + columnIndex * columnPitch;
    return { ...widget, x, y, w: columnPitch - WIDGET_GAP, h };
  });
}

function measureBottom(widgets: readonly Widget[]): number {
  return Math.max(...widgets.map((widget) => widget.y + widget.h));
}

function createTitle(panel: Panel, id: string): Widget {
  const frame = { x: PANEL_MARGIN, y: WIDGET_GAP, w: panel.width - 2 * PANEL_MARGIN };
  const props = { text: panel.name };
  return widgetSchema.parse({ id, type: 'label', ...frame, h: TITLE_HEIGHT, props });
}

/** Adds one widget per tag below the existing ones, all or none. The panel grows if it must. */
export function addWidgetsFromTags(panel: Panel, tags: readonly Tag[], createId: CreateId): Panel {
  if (tags.length === 0) return panel;
  assertWidgetCapacity(panel, tags.length);
  const widgets = groupByEquipment(tags).flatMap((group) =>
    group
      .map((tag) => createWidgetFromTag(tag, createId()))
      .sort((a, b) => TYPE_ORDER.indexOf(a.type) - TYPE_ORDER.indexOf(b.type)),
  );
  const hasTitle = panel.widgets.length === 0 && tags.length < MAX_WIDGETS_PER_PANEL;
  const titles = hasTitle ? [createTitle(panel, createId())] : [];
  const top = Math.max(measureBottom([...panel.widgets, ...titles]) + WIDGET_GAP, PANEL_MARGIN);

  // A panel that would be too tall gets more columns.
  for (let width = panel.width; width <= MAX_PANEL_SIZE; width += MIN_COLUMN_WIDTH + WIDGET_GAP) {
    const grids = CARD_HEIGHTS.map((cardHeight) => arrangeGrid(widgets, width, top, cardHeight));
    const grid =
      grids.find((candidate) => measureBottom(candidate) + PANEL_MARGIN <= panel.height) ??
      arrangeGrid(widgets, width, top, Math.min(...CARD_HEIGHTS));
    const height = Math.max(panel.height, Math.ceil(measureBottom(grid)) + PANEL_MARGIN);
    if (height <= MAX_PANEL_SIZE) {
      return addWidgets({ ...panel, width, height }, [...titles, ...grid]);
    }
  }
  throw new ReasonError(`${tags.length} widgets do not fit below y ${top}`, {
    key: 'designer.fromTags.noRoom',
  });
}

/** Spreads tags evenly over as few panels as the widget limit allows. Each is a copy of template. */
export function createPanelsFromTags(
  tags: readonly Tag[],
  template: Pick<Panel, 'name' | 'width' | 'height' | 'background'>,
  usedNames: readonly string[],
  createId: CreateId,
): Panel[] {
  const panelCount = Math.ceil(tags.length / (MAX_WIDGETS_PER_PANEL - 1));
  const tagsPerPanel = Math.ceil(tags.length / panelCount);
  const panels: Panel[] = [];
  for (let start = 0; start < tags.length; start += tagsPerPanel) {
    const name = createUniqueName(template.name, [...usedNames, ...panels.map(({ name }) => name)]);
    const emptyPanel = { ...template, id: createId(), name, widgets: [] };
    panels.push(addWidgetsFromTags(emptyPanel, tags.slice(start, start + tagsPerPanel), createId));
  }
  return panels;
}
