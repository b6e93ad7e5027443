// The chart's time window, cursor and series, and the commands that change them.
import { useState } from 'react';
import type { ProjectDocument } from '../../domain/projectDocument';
import type { RuntimeSession } from '../../runtime/runtimeSession';
import type { TimeRange } from '../../storage/history/TrendRepository';
import type { WidgetOf } from '../../widgets/definitions';
import { cropSamples, findCursorSample } from './chartSamples';
import type { ChartSeries } from './chartSeries';
import { panWindow, resolveTimeRange, zoomWindow, type TimeWindow } from './timeWindow';
import { useLiveSeries } from './useLiveSeries';
import { useStoredSamples, type StoredSamples } from './useStoredSamples';

/** How far from the end of a line, in pixels, the cursor still reads it. */
const CURSOR_TOLERANCE_PX = 4;

interface ChartOptions {
  document: ProjectDocument;
  widget: WidgetOf<'trend'>;
  session: RuntimeSession | undefined;
  /** 0 until the plot has a size. */
  pixelCount: number;
  initialSpanMs: number;
}

interface ChartState {
  window: TimeWindow;
  range: TimeRange;
  /** Null also while the cursor is outside range. */
  cursorMs: number | null;
  series: ChartSeries[];
  stored: StoredSamples;
  setSpan(spanMs: number): void;
  setEnd(endMs: number | null): void;
  panBy(spanFraction: number): void;
  zoomBy(zoomFactor: number, anchorFraction: number): void;
  setCursor(fraction: number | null): void;
  toggleSeries(tagId: string): void;
}

export function useChartState(options: ChartOptions): ChartState {
  const { document, widget, session, pixelCount, initialSpanMs } = options;
  const [window, setWindow] = useState<TimeWindow>({ spanMs: initialSpanMs, endMs: null });
  const [chosenCursorMs, setChosenCursorMs] = useState<number | null>(null);
  const [hiddenTagIds, setHiddenTagIds] = useState<readonly string[]>([]);
  const { liveSeries, nowMs } = useLiveSeries(document, widget, session);
  const tagIds = liveSeries.filter(({ hasHistory }) => hasHistory).map(({ tag }) => tag.id);
  const stored = useStoredSamples({
    projectId: document.project.id,
    tagIds,
    window,
    nowMs,
    pixelCount,
  });

  const range = resolveTimeRange(window, nowMs);
  const bounds = { nowMs, latestMs: stored.extent?.[1] ?? nowMs };
  const isCursorInRange =
    chosenCursorMs !== null && chosenCursorMs >= range[0] && chosenCursorMs <= range[1];
  const cursorMs = isCursorInRange ? chosenCursorMs : null;
  const toleranceMs = (CURSOR_TOLERANCE_PX * window.spanMs) / Math.max(1, pixelCount);

  const series = liveSeries.map((entry) => {
    const isHidden = hiddenTagIds.includes(entry.tag.id);
    const storedSamples = (entry.hasHistory && stored.samplesByTagId.get(entry.tag.id)) || [];
    const samples = isHidden ? [] : cropSamples([storedSamples, entry.bufferedSamples], range);
    const cursorSample =
      cursorMs === null ? null : findCursorSample(samples, cursorMs, toleranceMs);
    return { ...entry, isHidden, samples, cursorSample };
  });

  return {
    window,
    range,
    cursorMs,
    series,
    stored,
    setSpan: (spanMs) => setWindow((current) => ({ ...current, spanMs })),
    setEnd: (endMs) => setWindow((current) => ({ ...current, endMs })),
    panBy: (spanFraction) => setWindow((current) => panWindow(current, spanFraction, bounds)),
    zoomBy: (zoomFactor, anchorFraction) =>
      setWindow((current) => zoomWindow(current, zoomFactor, anchorFraction, bounds)),
    setCursor: (fraction) =>
      setChosenCursorMs(fraction === null ? null : range[0] + window.spanMs * fraction),
    toggleSeries: (tagId) =>
      setHiddenTagIds((ids) =>
        ids.includes(tagId) ? ids.filter((id) => id !== tagId) : [...ids, tagId],
      ),
  };
}
