// The part of the time axis that the chart shows, and how gestures change it.
import { clamp } from '../../domain/geometry';
import type { TimeRange } from '../../storage/history/TrendRepository';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;
export const MIN_SPAN_MS = 5000;
export const MAX_SPAN_MS = 30 * DAY_MS;

export interface TimeWindow {
  spanMs: number;
  /** Null follows the present. */
  endMs: number | null;
}

export interface TimeBounds {
  nowMs: number;
  /** The time of the latest stored sample. It is after nowMs if the clock was set back. */
  latestMs: number;
}

export function resolveTimeRange({ spanMs, endMs }: TimeWindow, nowMs: number): TimeRange {
  return [(endMs ?? nowMs) - spanMs, endMs ?? nowMs];
}

/** Reaching the present follows it, unless there is history beyond it. */
function limitEnd(endMs: number, { nowMs, latestMs }: TimeBounds): number | null {
  if (latestMs > nowMs + MINUTE_MS) return Math.min(endMs, latestMs);
  return endMs >= nowMs ? null : endMs;
}

/** Moves by spanFraction of the span. Positive is later. */
export function panWindow(
  window: TimeWindow,
  spanFraction: number,
  bounds: TimeBounds,
): TimeWindow {
  const endMs = (window.endMs ?? bounds.nowMs) + window.spanMs * spanFraction;
  return { ...window, endMs: limitEnd(endMs, bounds) };
}

/** Keeps the time at anchorFraction of the width in position. A live window stays live. */
export function zoomWindow(
  window: TimeWindow,
  zoomFactor: number,
  anchorFraction: number,
  bounds: TimeBounds,
): TimeWindow {
  const spanMs = clamp(window.spanMs / zoomFactor, MIN_SPAN_MS, MAX_SPAN_MS);
  if (window.endMs === null) return { spanMs, endMs: null };
  const endMs = window.endMs + (spanMs - window.spanMs) * (1 - anchorFraction);
  return { spanMs, endMs: limitEnd(endMs, bounds) };
}
