// Snapping to other widgets, to the panel and to the grid, with the guides that show it.
import type { Rect } from '../domain/geometry';
import { SIZE_KEYS, type Axis } from './arrange';
import type { PanelSize } from './frames';

export const GRID_SIZE = 8;
/** In screen points, so that snapping feels the same at every zoom. */
const SNAP_DISTANCE_PT = 6;

/** A line across the panel: vertical at x = position for the axis x. */
export interface Guide {
  axis: Axis;
  position: number;
}

export type SnapTargets = Record<Axis, number[]>;

/** The start, center and end of rect along axis. */
export function listAnchors(rect: Rect, axis: Axis): number[] {
  const size = rect[SIZE_KEYS[axis]];
  return [rect[axis], rect[axis] + size / 2, rect[axis] + size];
}

export function collectSnapTargets(rects: readonly Rect[], panel: PanelSize): SnapTargets {
  const allRects = [...rects, { x: 0, y: 0, w: panel.width, h: panel.height }];
  const collectAnchors = (axis: Axis): number[] => [
    ...new Set(allRects.flatMap((rect) => listAnchors(rect, axis))),
  ];
  return { x: collectAnchors('x'), y: collectAnchors('y') };
}

export function snapToGrid(value: number): number {
  return Math.round(value / GRID_SIZE) * GRID_SIZE;
}

/** The shortest offset that puts an anchor on a target, or else the first anchor on the grid. */
export function calculateSnapOffset(
  anchors: readonly number[],
  targets: readonly number[],
  zoom: number,
): number {
  let nearestOffset = Infinity;
  for (const anchor of anchors) {
    for (const target of targets) {
      if (Math.abs(target - anchor) < Math.abs(nearestOffset)) nearestOffset = target - anchor;
    }
  }
  if (Math.abs(nearestOffset) <= SNAP_DISTANCE_PT / zoom) return nearestOffset;
  const [firstAnchor = 0] = anchors;
  return snapToGrid(firstAnchor) - firstAnchor;
}

/** Frames are whole pixels, so a center can miss its target by half a pixel. */
export function findGuides(anchors: readonly number[], targets: SnapTargets, axis: Axis): Guide[] {
  return targets[axis]
    .filter((target) => anchors.some((anchor) => Math.abs(anchor - target) <= 0.5))
    .map((position) => ({ axis, position }));
}
