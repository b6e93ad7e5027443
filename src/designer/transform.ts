// Move and resize gestures. Each result is computed from the snapshot taken at the start.
import { calculateBounds, clamp, type Point, type Rect } from '../domain/geometry';
import type { Panel } from '../domain/panel';
import type { Widget } from '../widgets/definitions';
import { SIZE_KEYS, type Axis } from './arrange';
import {
  fitFrame,
  getMinSize,
  limitOffset,
  listUnlockedWidgets,
  mapFrames,
  translateRect,
  type Frames,
  type PanelSize,
  type WidgetIds,
} from './frames';
import {
  calculateSnapOffset,
  collectSnapTargets,
  findGuides,
  listAnchors,
  type Guide,
  type SnapTargets,
} from './snapping';

/** A corner of the selection, as a fraction of its bounds. */
export interface Handle {
  x: 0 | 1;
  y: 0 | 1;
}

export const HANDLES: readonly Handle[] = [
  { x: 1, y: 1 },
  { x: 0, y: 1 },
  { x: 1, y: 0 },
  { x: 0, y: 0 },
];

export interface TransformSnapshot {
  panel: PanelSize;
  widgets: Widget[];
  bounds: Rect;
  /** Null if snapping is off. */
  targets: SnapTargets | null;
}

export interface Transform {
  frames: Frames;
  guides: Guide[];
}

const AXES = ['x', 'y'] as const;

/** Returns null if the selection has no unlocked widget. */
export function captureSnapshot(
  panel: Panel,
  widgetIds: WidgetIds,
  isSnapEnabled: boolean,
): TransformSnapshot | null {
  const widgets = listUnlockedWidgets(panel, widgetIds);
  if (widgets.length === 0) return null;
  const fixedWidgets = panel.widgets.filter(({ id, isLocked }) => isLocked || !widgetIds.has(id));
  const targets = isSnapEnabled ? collectSnapTargets(fixedWidgets, panel) : null;
  return { panel, widgets, bounds: calculateBounds(widgets), targets };
}

export function getHandlePoint(bounds: Rect, handle: Handle): Point {
  return { x: bounds.x + bounds.w * handle.x, y: bounds.y + bounds.h * handle.y };
}

export function calculateMove(snapshot: TransformSnapshot, drag: Point, zoom: number): Transform {
  const { panel, widgets, targets } = snapshot;
  const draggedBounds = translateRect(snapshot.bounds, drag);
  const snapDrag = (axis: Axis): number =>
    Math.round(
      drag[axis] +
        (targets ? calculateSnapOffset(listAnchors(draggedBounds, axis), targets[axis], zoom) : 0),
    );
  const offset = limitOffset(snapshot.bounds, { x: snapDrag('x'), y: snapDrag('y') }, panel);
  const bounds = translateRect(snapshot.bounds, offset);
  return {
    frames: mapFrames(widgets, (widget) => translateRect(widget, offset)),
    guides: AXES.flatMap((axis) =>
      targets ? findGuides(listAnchors(bounds, axis), targets, axis) : [],
    ),
  };
}

/** The corner opposite handle stays fixed, and the widgets of a group scale with its bounds. */
export function calculateResize(
  snapshot: TransformSnapshot,
  handle: Handle,
  drag: Point,
  zoom: number,
): Transform {
  const { panel, widgets, targets, bounds: startBounds } = snapshot;
  const bounds = { ...startBounds };
  const guides: Guide[] = [];
  for (const axis of AXES) {
    const sizeKey = SIZE_KEYS[axis];
    const startEdge = getHandlePoint(startBounds, handle)[axis];
    const fixedEdge = startBounds[axis] + startBounds[sizeKey] * (1 - handle[axis]);
    const minScales = widgets.map((widget) => getMinSize(widget)[sizeKey] / widget[sizeKey]);
    const minSize = Math.round(startBounds[sizeKey] * Math.max(...minScales));
    let edge = startEdge + drag[axis];
    // The start edge is a target too, so that a drag along one axis leaves the other alone.
    if (targets) edge += calculateSnapOffset([edge], [startEdge, ...targets[axis]], zoom);
    edge = handle[axis]
      ? clamp(Math.round(edge), fixedEdge + minSize, axis === 'x' ? panel.width : panel.height)
      : clamp(Math.round(edge), 0, fixedEdge - minSize);
    bounds[axis] = Math.min(edge, fixedEdge);
    bounds[sizeKey] = Math.abs(edge - fixedEdge);
    if (targets) guides.push(...findGuides([edge], targets, axis));
  }
  const frames = mapFrames(widgets, (widget) =>
    fitFrame(scaleRect(widget, startBounds, bounds), panel),
  );
  return { frames, guides };
}

/** Maps rect from the coordinates of source to those of target. */
export function scaleRect(rect: Rect, source: Rect, target: Rect): Rect {
  const scaleX = target.w / source.w;
  const scaleY = target.h / source.h;
  return {
    x: target.x + (rect.x - source.x) * scaleX,
    y: target.y + (rect.y - source.y) * scaleY,
    w: rect.w * scaleX,
    h: rect.h * scaleY,
  };
}
