// How far the view moves while a dragging finger rests near an edge of the canvas.
import { clamp, type Point, type Rect } from '../domain/geometry';

export const AUTO_PAN_INTERVAL_MS = 16;
const EDGE_ZONE_PT = 36;
const MAX_STEP_PT = 12;

/** All arguments are in screen points. The result moves the panel, so it opposes the drag. */
export function calculateAutoPanStep(touchPoint: Point, visibleArea: Rect, panelRect: Rect): Point {
  function calculateStep(axis: 'x' | 'y', sizeKey: 'w' | 'h'): number {
    const start = visibleArea[axis];
    const end = start + visibleArea[sizeKey];
    const getSpeed = (distance: number): number =>
      clamp(1 - distance / EDGE_ZONE_PT, 0, 1) * MAX_STEP_PT;
    // Panning stops where the panel ends.
    const getMaxStep = (hiddenLength: number): number => Math.max(hiddenLength, 0);
    return (
      Math.min(getSpeed(touchPoint[axis] - start), getMaxStep(start - panelRect[axis])) -
      Math.min(
        getSpeed(end - touchPoint[axis]),
        getMaxStep(panelRect[axis] + panelRect[sizeKey] - end),
      )
    );
  }
  return { x: calculateStep('x', 'w'), y: calculateStep('y', 'h') };
}
