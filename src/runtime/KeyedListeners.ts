// Listeners by tag id, so that a change wakes only the widgets that show that tag.
export class KeyedListeners {
  private readonly listenersByKey = new Map<string, Set<() => void>>();

  subscribe(key: string, listener: () => void): () => void {
    const listeners = this.listenersByKey.get(key) ?? new Set();
    this.listenersByKey.set(key, listeners.add(listener));
    return () => {
      if (listeners.delete(listener) && listeners.size === 0) this.listenersByKey.delete(key);
    };
  }

  /** Calls a listener once, however many of keys it has subscribed to. */
  notify(keys: Iterable<string>): void {
    const dueListeners = new Set<() => void>();
    for (const key of keys) {
      this.listenersByKey.get(key)?.forEach((listener) => dueListeners.add(listener));
    }
    for (const listener of dueListeners) listener();
  }
}
