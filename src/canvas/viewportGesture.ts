// Pinch and pan as pure functions of the fingers. They run on the UI thread.
import type { Point } from '../domain/geometry';
import { transformViewport, type Viewport } from './viewport';

export interface FingerPosition extends Point {
  id: number;
}

/** A snapshot from the moment when a finger last landed or lifted. */
export interface GestureBaseline {
  viewport: Viewport;
  fingers: readonly FingerPosition[];
}

function calculateCentroid(fingers: readonly Point[]): Point {
  'worklet';
  return {
    x: fingers.reduce((sum, finger) => sum + finger.x, 0) / fingers.length,
    y: fingers.reduce((sum, finger) => sum + finger.y, 0) / fingers.length,
  };
}

/** At least 1, so that a single finger has a zoom factor of 1. */
function calculateSpread(fingers: readonly Point[], centroid: Point): number {
  'worklet';
  const distances = fingers.map(({ x, y }) => Math.hypot(x - centroid.x, y - centroid.y));
  return Math.max(1, ...distances);
}

export function calculateGestureViewport(
  baseline: GestureBaseline,
  fingers: readonly FingerPosition[],
): Viewport {
  'worklet';
  const from = calculateCentroid(baseline.fingers);
  const to = calculateCentroid(fingers);
  const zoomFactor = calculateSpread(fingers, to) / calculateSpread(baseline.fingers, from);
  return transformViewport(baseline.viewport, from, to, zoomFactor);
}
