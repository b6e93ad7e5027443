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
const GROUP_GAP = 24;
const CARD_HEIGHT = 72;
/** Used when cards of the normal height would not fit the panel. */
const COMPACT_CARD_HEIGHT = 64;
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

/** The tags of no equipment come first, with those that are alone in theirs. */
function groupByEquipment(tags: readonly Tag[]): Tag[][] {
  const tagsByPrefix = new Map<string, Tag[]>();
  for (const tag of tags) {
    const prefix = EQUIPMENT_PREFIX.exec(tag.name)?.[1];
    if (prefix) tagsByPrefix.set(prefix, [...(tagsByPrefix.get(prefix) ?? []), tag]);
  }
  const groups = [...tagsByPrefix.values()].filter((group) => group.length > 1);
  const groupedTags = new Set(groups.flat());
  const otherTags = tags.filter((tag) => !groupedTags.has(tag));
  return otherTags.length > 0 ? [otherTags, ...groups] : groups;
}

function measureBottom(widgets: readonly Widget[]): number {
  return Math.max(...widgets.map((widget) => widget.y + widget.h));
}

/** Puts each widget in the shortest column. A dial is as tall as two cards. */
function arrangeGrid(widgets: Widget[], width: number, top: number, cardHeight: number): Widget[] {
  const gridWidth = width - 2 * PANEL_MARGIN + WIDGET_GAP;
  const fittingCount = Math.floor(gridWidth / (MIN_COLUMN_WIDTH + WIDGET_GAP));
  const columnCount = Math.max(MIN_COLUMN_COUNT, fittingCount);
  const columnPitch = Math.floor(gridWidth / columnCount);
  const columnTops = new Array<number>(columnCount).fill(top);
  return widgets.map((widget, index) => {
    const y = Math.min(...columnTops);
    const columnIndex = columnTops.indexOf(y);
    // A last card that would be alone in its row takes two columns, which leaves no hole on a phone.
    const isAlone = index > 0 && index === widgets.length - 1 && Math.max(...columnTops) === y;
    const w = columnPitch * (isAlone ? 2 : 1) - WIDGET_GAP;
    const h = widget.type === 'dialGauge' ? 2 * cardHeight + WIDGET_GAP : cardHeight;
    columnTops[columnIndex] = y + h + WIDGET_GAP;
    return { ...widget, x: PANEL_MARGIN + columnIndex * columnPitch, y, w, h };
  });
}

function stackGroups(groups: Widget[][], width: number, top: number, cardHeight: number): Widget[] {
  let groupTop = top;
  return groups.flatMap((group) => {
    const grid = arrangeGrid(group, width, groupTop, cardHeight);
    groupTop = measureBottom(grid) + GROUP_GAP;
    return grid;
  });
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
  const groups = groupByEquipment(tags).map((group) =>
    group
      .map((tag) => createWidgetFromTag(tag, createId()))
      .sort((a, b) => TYPE_ORDER.indexOf(a.type) - TYPE_ORDER.indexOf(b.type)),
  );
  const hasTitle = panel.widgets.length === 0 && tags.length < MAX_WIDGETS_PER_PANEL;
  const titles = hasTitle ? [createTitle(panel, createId())] : [];
  const top = Math.max(measureBottom([...panel.widgets, ...titles]) + WIDGET_GAP, PANEL_MARGIN);

  // A panel that would be too tall first loses the gaps between groups, then gets more columns.
  for (let width = panel.width; width <= MAX_PANEL_SIZE; width += MIN_COLUMN_WIDTH + WIDGET_GAP) {
    const candidates = [
      { grid: stackGroups(groups, width, top, CARD_HEIGHT), maxHeight: panel.height },
      { grid: stackGroups(groups, width, top, COMPACT_CARD_HEIGHT), maxHeight: MAX_PANEL_SIZE },
      {
        grid: arrangeGrid(groups.flat(), width, top, COMPACT_CARD_HEIGHT),
        maxHeight: MAX_PANEL_SIZE,
      },
    ];
    for (const { grid, maxHeight } of candidates) {
      const height = Math.max(panel.height, Math.ceil(measureBottom(grid)) + PANEL_MARGIN);
      if (height <= maxHeight) return addWidgets({ ...panel, width, height }, [...titles, ...grid]);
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
