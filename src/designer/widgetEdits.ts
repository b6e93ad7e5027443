// Adding, changing and removing widgets. A refused edit throws a ReasonError and changes nothing.
import type { CreateId } from '../domain/fieldSchemas';
import { calculateBounds, type Rect } from '../domain/geometry';
import { ReasonError } from '../domain/message';
import { MAX_WIDGETS_PER_PANEL, type Panel } from '../domain/panel';
import type { Widget } from '../widgets/definitions';
import { fitFrame, replaceWidgets, type WidgetIds } from './frames';
import { choosePosition } from './placement';
import { scaleRect } from './transform';

export function assertWidgetCapacity(panel: Panel, addedCount: number): void {
  const freeCount = MAX_WIDGETS_PER_PANEL - panel.widgets.length;
  if (addedCount <= freeCount) return;
  throw new ReasonError(`addedCount ${addedCount} exceeds freeCount ${freeCount}`, {
    key: freeCount === 0 ? 'designer.panelFull' : 'designer.widgetLimit',
    params: { limit: MAX_WIDGETS_PER_PANEL, addedCount, freeCount },
  });
}

/** Puts widgets in front of the others, all or none. */
export function addWidgets(panel: Panel, widgets: readonly Widget[]): Panel {
  assertWidgetCapacity(panel, widgets.length);
  const fittedWidgets = widgets.map((widget) => ({ ...widget, ...fitFrame(widget, panel) }));
  return replaceWidgets(panel, [...panel.widgets, ...fittedWidgets]);
}

/** Adds widgets as a group in free space, scaled down if the group is larger than the panel. */
export function placeWidgets(panel: Panel, widgets: readonly Widget[], visibleArea: Rect): Panel {
  if (widgets.length === 0) return panel;
  const bounds = calculateBounds(widgets);
  const scale = Math.min(1, panel.width / bounds.w, panel.height / bounds.h);
  const size = { w: bounds.w * scale, h: bounds.h * scale };
  const target = fitFrame({ ...choosePosition(panel, size, visibleArea), ...size }, panel);
  return addWidgets(
    panel,
    widgets.map((widget) => ({ ...widget, ...scaleRect(widget, bounds, target) })),
  );
}

/** Copies are unlocked, because the user's next step is to move them. */
export function copyWidgets(widgets: readonly Widget[], createId: CreateId): Widget[] {
  return widgets.map((widget) => ({ ...widget, id: createId(), isLocked: false }));
}

export function updateWidgets(
  panel: Panel,
  widgetIds: WidgetIds,
  update: (widget: Widget) => Widget,
): Panel {
  return replaceWidgets(
    panel,
    panel.widgets.map((widget) => (widgetIds.has(widget.id) ? update(widget) : widget)),
  );
}

export function setLocked(panel: Panel, widgetIds: WidgetIds, isLocked: boolean): Panel {
  return updateWidgets(panel, widgetIds, (widget) =>
    widget.isLocked === isLocked ? widget : { ...widget, isLocked },
  );
}

/** Locked widgets stay. */
export function deleteWidgets(panel: Panel, widgetIds: WidgetIds): Panel {
  return replaceWidgets(
    panel,
    panel.widgets.filter((widget) => widget.isLocked || !widgetIds.has(widget.id)),
  );
}
