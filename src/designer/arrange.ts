// Alignment, distribution, equal sizes and stacking order of a selection.
import { calculateBounds, type Rect } from '../domain/geometry';
import type { Panel } from '../domain/panel';
import {
  listUnlockedWidgets,
  listWidgets,
  mapFrames,
  replaceWidgets,
  setFrames,
  type WidgetIds,
} from './frames';

export type Axis = 'x' | 'y';
export type Alignment = 'left' | 'center' | 'right' | 'top' | 'middle' | 'bottom';
export type StackMove = 'front' | 'forward' | 'backward' | 'back';

export const SIZE_KEYS = { x: 'w', y: 'h' } as const;
export const MIN_DISTRIBUTED_COUNT = 3;

const ALIGNMENTS: Record<Alignment, { axis: Axis; fraction: number }> = {
  left: { axis: 'x', fraction: 0 },
  center: { axis: 'x', fraction: 0.5 },
  right: { axis: 'x', fraction: 1 },
  top: { axis: 'y', fraction: 0 },
  middle: { axis: 'y', fraction: 0.5 },
  bottom: { axis: 'y', fraction: 1 },
};

/** Several widgets align within their bounds; a single widget aligns to the panel. */
export function alignWidgets(panel: Panel, widgetIds: WidgetIds, alignment: Alignment): Panel {
  const widgets = listWidgets(panel, widgetIds);
  const bounds =
    widgets.length > 1 ? calculateBounds(widgets) : { x: 0, y: 0, w: panel.width, h: panel.height };
  const { axis, fraction } = ALIGNMENTS[alignment];
  const sizeKey = SIZE_KEYS[axis];
  const frames = mapFrames(widgets, (widget) => ({
    ...widget,
    [axis]: bounds[axis] + (bounds[sizeKey] - widget[sizeKey]) * fraction,
  }));
  return setFrames(panel, frames);
}

/** Makes the gaps along axis equal, within the bounds of the widgets. */
export function distributeWidgets(panel: Panel, widgetIds: WidgetIds, axis: Axis): Panel {
  const widgets = listUnlockedWidgets(panel, widgetIds).sort((a, b) => a[axis] - b[axis]);
  if (widgets.length < MIN_DISTRIBUTED_COUNT) return panel;
  const sizeKey = SIZE_KEYS[axis];
  const bounds = calculateBounds(widgets);
  const totalSize = widgets.reduce((sum, widget) => sum + widget[sizeKey], 0);
  const gap = (bounds[sizeKey] - totalSize) / (widgets.length - 1);
  const frames = new Map<string, Rect>();
  let position = bounds[axis];
  for (const widget of widgets) {
    frames.set(widget.id, { ...widget, [axis]: position });
    position += widget[sizeKey] + gap;
  }
  return setFrames(panel, frames);
}

/** Gives every widget the largest size along axis in the selection. */
export function matchWidgetSizes(panel: Panel, widgetIds: WidgetIds, axis: Axis): Panel {
  const widgets = listWidgets(panel, widgetIds);
  const sizeKey = SIZE_KEYS[axis];
  const size = Math.max(...widgets.map((widget) => widget[sizeKey]));
  return setFrames(
    panel,
    mapFrames(widgets, (widget) => ({ ...widget, [sizeKey]: size })),
  );
}

/** Forward and backward pass one unselected widget. The selection keeps its own order. */
export function restackWidgets(panel: Panel, widgetIds: WidgetIds, move: StackMove): Panel {
  const rankOffsets = {
    front: panel.widgets.length,
    forward: 1.5,
    backward: -0.5,
    back: -panel.widgets.length - 1,
  };
  // A selected widget is ranked by the number of unselected widgets behind it.
  let unselectedCount = 0;
  const rankedWidgets = panel.widgets.map((widget) => {
    if (widgetIds.has(widget.id)) return { widget, rank: unselectedCount + rankOffsets[move] };
    unselectedCount += 1;
    return { widget, rank: unselectedCount };
  });
  rankedWidgets.sort((a, b) => a.rank - b.rank);
  return replaceWidgets(
    panel,
    rankedWidgets.map(({ widget }) => widget),
  );
}
