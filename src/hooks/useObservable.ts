// Renders again when an Observable changes.
import { useCallback, useSyncExternalStore } from 'react';
import type { Observable } from '../domain/observable';

export function useObservable<Value>(observable: Observable<Value>): Value {
  const subscribe = useCallback(
    (listener: () => void) => observable.subscribe(listener),
    [observable],
  );
  return useSyncExternalStore(subscribe, () => observable.get());
}
