// The monotonic time, for a retry countdown. It ticks only while a connection waits for a retry.
import { useEffect, useReducer } from 'react';
import { useAppServices } from '../../../hooks/useAppServices';
import type { SessionConnection } from '../../../runtime/connectionStatus';

const TICK_INTERVAL_MS = 250;

export function useRetryClock(connections: readonly SessionConnection[]): number {
  const { clock } = useAppServices();
  const [tickCount, countTick] = useReducer((count: number) => count + 1, 0);
  const isCountingDown = connections.some(({ retryAtMs }) => retryAtMs !== null);
  useEffect(
    () => (isCountingDown ? clock.setTimer(TICK_INTERVAL_MS, countTick) : undefined),
    [clock, isCountingDown, tickCount],
  );
  return clock.getMonotonicMs();
}
