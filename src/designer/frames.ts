// The position and size of widgets. Every change of a frame goes through here and stays on the panel.
import { calculateBounds, clamp, type Point, type Rect, type Size } from '../domain/geometry';
import type { Panel } from '../domain/panel';
import { getWidgetDefinition, type Widget } from '../widgets/definitions';

export type PanelSize = Pick<Panel, 'width' | 'height'>;
export type WidgetIds = ReadonlySet<string>;
/** New frames by widget id. */
export type Frames = ReadonlyMap<string, Rect>;

/** A widget that is already below the minimum of its type cannot shrink, and need not grow. */
export function getMinSize(widget: Widget): Size {
  const { minSize } = getWidgetDefinition(widget.type);
  return { w: Math.min(minSize.w, widget.w), h: Math.min(minSize.h, widget.h) };
}

/** Rounds frame to whole pixels, then shrinks and moves it until it is on the panel. */
export function fitFrame(frame: Rect, panel: PanelSize): Rect {
  const w = clamp(Math.round(frame.w), 1, panel.width);
  const h = clamp(Math.round(frame.h), 1, panel.height);
  const x = clamp(Math.round(frame.x), 0, panel.width - w);
  const y = clamp(Math.round(frame.y), 0, panel.height - h);
  return { x, y, w, h };
}

export function translateRect({ x, y, w, h }: Rect, offset: Point): Rect {
  return { x: x + offset.x, y: y + offset.y, w, h };
}

/** Shortens offset so that bounds stays on the panel: a group then keeps its shape at an edge. */
export function limitOffset(bounds: Rect, offset: Point, panel: PanelSize): Point {
  return {
    x: clamp(offset.x, -bounds.x, Math.max(panel.width - bounds.w, 0) - bounds.x),
    y: clamp(offset.y, -bounds.y, Math.max(panel.height - bounds.h, 0) - bounds.y),
  };
}

export function listWidgets(panel: Panel, widgetIds: WidgetIds): Widget[] {
  return panel.widgets.filter((widget) => widgetIds.has(widget.id));
}

export function listUnlockedWidgets(panel: Panel, widgetIds: WidgetIds): Widget[] {
  return listWidgets(panel, widgetIds).filter((widget) => !widget.isLocked);
}

export function mapFrames(widgets: readonly Widget[], getFrame: (widget: Widget) => Rect): Frames {
  return new Map(widgets.map((widget) => [widget.id, getFrame(widget)]));
}

/** Returns panel itself if widgets has the same items, so that a no-op is no undo step. */
export function replaceWidgets(panel: Panel, widgets: Widget[]): Panel {
  const isUnchanged =
    widgets.length === panel.widgets.length &&
    widgets.every((widget, index) => widget === panel.widgets[index]);
  return isUnchanged ? panel : { ...panel, widgets };
}

/** Locked widgets keep their frame. */
export function setFrames(panel: Panel, frames: Frames): Panel {
  const widgets = panel.widgets.map((widget) => {
    const frame = frames.get(widget.id);
    if (!frame || widget.isLocked) return widget;
    const { x, y, w, h } = fitFrame(frame, panel);
    const isUnchanged = x === widget.x && y === widget.y && w === widget.w && h === widget.h;
    return isUnchanged ? widget : { ...widget, x, y, w, h };
  });
  return replaceWidgets(panel, widgets);
}

export function moveWidgets(panel: Panel, widgetIds: WidgetIds, offset: Point): Panel {
  const widgets = listUnlockedWidgets(panel, widgetIds);
  if (widgets.length === 0) return panel;
  const limitedOffset = limitOffset(calculateBounds(widgets), offset, panel);
  return setFrames(
    panel,
    mapFrames(widgets, (widget) => translateRect(widget, limitedOffset)),
  );
}
