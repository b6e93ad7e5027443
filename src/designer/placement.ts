// Where new widgets go.
import { intersectRects, type Point, type Rect, type Size } from '../domain/geometry';
import type { Panel } from '../domain/panel';
import { containsRect } from './hitTest';
import { snapToGrid } from './snapping';

export const PANEL_MARGIN = 16;
export const WIDGET_GAP = 8;

function listCandidates(start: number, ends: number[]): number[] {
  const candidates = new Set([start, ...ends.map((end) => end + WIDGET_GAP)]);
  return [...candidates].filter((value) => value >= start).sort((a, b) => a - b);
}

/** The first position in reading order at which size fits in area and touches no widget. */
function findFreePosition(panel: Panel, size: Size, area: Rect): Point | null {
  // The far margins may shrink to one gap, so that two default cards fit across a phone.
  const marginSum = PANEL_MARGIN + WIDGET_GAP;
  const panelArea = {
    x: PANEL_MARGIN,
    y: PANEL_MARGIN,
    w: panel.width - marginSum,
    h: panel.height - marginSum,
  };
  const searchArea = intersectRects(area, panelArea);
  if (!searchArea) return null;
  const obstacles = panel.widgets.filter((widget) => intersectRects(widget, searchArea));
  const bottomEdges = obstacles.map((widget) => widget.y + widget.h);
  for (const y of listCandidates(snapToGrid(searchArea.y + 3), bottomEdges)) {
    const row = { ...searchArea, y, h: size.h };
    const rowObstacles = obstacles.filter((widget) => intersectRects(widget, row));
    const rightEdges = rowObstacles.map((widget) => widget.x + widget.w);
    for (const x of listCandidates(snapToGrid(searchArea.x + 3), rightEdges)) {
      const frame = { x, y, w: size.w, h: size.h };
      if (!containsRect(searchArea, frame)) break;
      if (!rowObstacles.some((widget) => intersectRects(widget, frame))) return { x, y };
    }
  }
  return null;
}

/** Prefers free space in visibleArea, then anywhere; on a full panel, the middle of the view. */
export function choosePosition(panel: Panel, size: Size, visibleArea: Rect): Point {
  const wholePanel = { x: 0, y: 0, w: panel.width, h: panel.height };
  return (
    findFreePosition(panel, size, visibleArea) ??
    findFreePosition(panel, size, wholePanel) ?? {
      x: snapToGrid(visibleArea.x + (visibleArea.w - size.w) / 2),
      y: snapToGrid(visibleArea.y + (visibleArea.h - size.h) / 2),
    }
  );
}
