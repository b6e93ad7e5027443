// A value that changes over time. Its shape fits React's useSyncExternalStore.
export interface Observable<Value> {
  get(): Value;
  subscribe(listener: () => void): () => void;
}

export interface MutableObservable<Value> extends Observable<Value> {
  /** Calls the listeners at once, unless value is the current one. */
  set(value: Value): void;
}

export function createObservable<Value>(initialValue: Value): MutableObservable<Value> {
  let currentValue = initialValue;
  const listeners = new Set<() => void>();
  return {
    get: () => currentValue,
    set(value) {
      if (Object.is(value, currentValue)) return;
      currentValue = value;
      for (const listener of [...listeners]) listener();
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}
