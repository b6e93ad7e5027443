// Loads the stored samples of a range. One load runs at a time, and the last result stays on screen.
import { useEffect, useEffectEvent, useState } from 'react';
import { createTaskQueue } from '../../domain/createTaskQueue';
import { useAppServices } from '../../hooks/useAppServices';
import type { TrendSample } from '../../runtime/tagValue';
import type { TimeRange } from '../../storage/history/TrendRepository';
import { resolveTimeRange, type TimeWindow } from './timeWindow';

/** Between two loads, the run's ring buffer supplies the new samples. */
const RELOAD_INTERVAL_MS = 20_000;

interface StoredSamplesRequest {
  projectId: string;
  tagIds: readonly string[];
  window: TimeWindow;
  nowMs: number;
  pixelCount: number;
}

interface LoadResult {
  requestKey: string;
  hasFailed: boolean;
  samplesByTagId: ReadonlyMap<string, readonly TrendSample[]>;
  /** Of all history of the tags, not only the range. */
  extent: TimeRange | null;
}

export interface StoredSamples extends Omit<LoadResult, 'requestKey'> {
  isLoading: boolean;
  reload(): void;
}

const NO_RESULT: LoadResult = {
  requestKey: '',
  hasFailed: false,
  samplesByTagId: new Map(),
  extent: null,
};

export function useStoredSamples(request: StoredSamplesRequest): StoredSamples {
  const { projectId, tagIds, window, nowMs, pixelCount } = request;
  const { trendHistory } = useAppServices();
  const [enqueue] = useState(() => createTaskQueue());
  const [attemptCount, setAttemptCount] = useState(0);
  const [result, setResult] = useState(NO_RESULT);
  const requestKey = JSON.stringify([projectId, tagIds, window, pixelCount, attemptCount]);
  const reloadIndex = Math.floor(nowMs / RELOAD_INTERVAL_MS);

  const loadSamples = useEffectEvent(async () => {
    const range = resolveTimeRange(window, nowMs);
    try {
      const reader = await trendHistory.openReader();
      const samplesByTagId = new Map<string, TrendSample[]>();
      for (const tagId of tagIds) {
        samplesByTagId.set(tagId, await reader.readExtremes(projectId, tagId, range, pixelCount));
      }
      const extent = await reader.readExtent(projectId, tagIds);
      setResult({ requestKey, hasFailed: false, samplesByTagId, extent });
    } catch (error) {
      console.warn(error);
      setResult({ ...NO_RESULT, requestKey, hasFailed: true });
    }
  });

  useEffect(() => {
    if (pixelCount === 0) return;
    let isSuperseded = false;
    void enqueue(async () => (isSuperseded ? undefined : loadSamples()));
    return () => {
      isSuperseded = true;
    };
  }, [enqueue, pixelCount, reloadIndex, requestKey]);

  return {
    ...result,
    isLoading: result.requestKey !== requestKey,
    reload: () => setAttemptCount((count) => count + 1),
  };
}
