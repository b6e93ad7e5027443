// Loads from the server, and again after each sync, so that a list follows the server's events.
import { useCallback, useState } from 'react';
import { useAppServices } from '../../hooks/useAppServices';
import { useAsyncResult, type AsyncResult } from '../../hooks/useAsyncResult';
import { useObservable } from '../../hooks/useObservable';

/** load must be memoized. The last value stays on screen while the next one loads. */
export function useServerList<Value>(
  load: () => Promise<Value>,
): AsyncResult<Value> & { reload(): void } {
  const { projects } = useObservable(useAppServices().sync.server);
  // eslint-disable-next-line react-hooks/exhaustive-deps -- a new listing is the signal to reload
  const result = useAsyncResult(useCallback(() => load(), [load, projects]));
  const [lastValue, setLastValue] = useState<Value>();
  if (result.status === 'loaded' && result.value !== lastValue) setLastValue(result.value);
  if (result.status !== 'loading' || lastValue === undefined) return result;
  return { status: 'loaded', value: lastValue, reload: result.reload };
}
