// What lies under a finger or inside a marquee.
import { containsPoint, intersectRects, type Point, type Rect } from '../domain/geometry';
import type { Widget } from '../widgets/definitions';
import { getHandlePoint, HANDLES, type Handle } from './transform';

const TOUCH_TARGET_PT = 44;

export function inflateRect(rect: Rect, marginX: number, marginY = marginX): Rect {
  const { x, y, w, h } = rect;
  return { x: x - marginX, y: y - marginY, w: w + 2 * marginX, h: h + 2 * marginY };
}

/** The frontmost widget at point. A thin widget, such as a pipe, has a finger-sized target. */
export function findWidgetAt(
  widgets: readonly Widget[],
  point: Point,
  zoom: number,
): Widget | undefined {
  const targetSize = TOUCH_TARGET_PT / zoom;
  const getMargin = (size: number): number => Math.max((targetSize - size) / 2, 0);
  const candidates = widgets
    .filter((widget) =>
      containsPoint(inflateRect(widget, getMargin(widget.w), getMargin(widget.h)), point),
    )
    .reverse();
  const exactHit = candidates.find((widget) => containsPoint(widget, point));
  if (!exactHit) return candidates[0];
  // A near miss wins only over the backdrop that the thin widget lies on.
  return candidates.find((widget) => containsRect(exactHit, widget)) ?? exactHit;
}

/** The nearest handle within reach. The middle of bounds moves it, however small it is. */
export function findHandleAt(bounds: Rect, point: Point, zoom: number): Handle | undefined {
  const measureDistance = (other: Point): number =>
    Math.hypot(other.x - point.x, other.y - point.y);
  const center = { x: bounds.x + bounds.w / 2, y: bounds.y + bounds.h / 2 };
  let nearestDistance = Math.min(TOUCH_TARGET_PT / 2 / zoom, measureDistance(center));
  let nearestHandle: Handle | undefined;
  for (const handle of HANDLES) {
    const distance = measureDistance(getHandlePoint(bounds, handle));
    if (distance < nearestDistance) [nearestDistance, nearestHandle] = [distance, handle];
  }
  return nearestHandle;
}

export function containsRect(outer: Rect, inner: Rect): boolean {
  return (
    containsPoint(outer, inner) &&
    containsPoint(outer, { x: inner.x + inner.w, y: inner.y + inner.h })
  );
}

/** The unlocked widgets that marquee touches, except a backdrop that surrounds all of it. */
export function findWidgetsInMarquee(widgets: readonly Widget[], marquee: Rect): Widget[] {
  return widgets.filter(
    (widget) =>
      !widget.isLocked && intersectRects(widget, marquee) && !containsRect(widget, marquee),
  );
}
