// The result of an asynchronous load, for the loading, error and full states of a screen.
import { useEffect, useState } from 'react';

export type AsyncResult<Value> =
  { status: 'loading' } | { status: 'failed'; error: unknown } | { status: 'loaded'; value: Value };

/** Runs load, which must be memoized, whenever it changes or reload() is called. */
export function useAsyncResult<Value>(
  load: (signal: AbortSignal) => Promise<Value>,
): AsyncResult<Value> & { reload(): void } {
  const [attempt, setAttempt] = useState(0);
  const [settled, setSettled] = useState<{
    load: typeof load;
    attempt: number;
    result: AsyncResult<Value>;
  }>();

  useEffect(() => {
    const controller = new AbortController();
    const settle = (result: AsyncResult<Value>): void => {
      if (!controller.signal.aborted) setSettled({ load, attempt, result });
    };
    load(controller.signal).then(
      (value) => settle({ status: 'loaded', value }),
      (error: unknown) => settle({ status: 'failed', error }),
    );
    return () => controller.abort();
  }, [load, attempt]);

  const isCurrent = settled?.load === load && settled.attempt === attempt;
  const result: AsyncResult<Value> = isCurrent ? settled.result : { status: 'loading' };
  return { ...result, reload: () => setAttempt((count) => count + 1) };
}
