// Live, read-only values for a screen. A tag is polled while a component shows it.
import { useCallback, useEffect, useMemo, useSyncExternalStore } from 'react';
import type { TagEntry } from '../../domain/documentQueries';
import type { Message } from '../../domain/message';
import { useAppServices } from '../../hooks/useAppServices';
import type { TagPreview } from '../../runtime/runtime';
import type { TagValue } from '../../runtime/tagValue';

export interface SharedTagPreview {
  projectId: string;
  source: TagPreview;
  /** Polls entry until the returned function is called. */
  watch(entry: TagEntry): () => void;
  close(): void;
}

function sharePreview(projectId: string, source: TagPreview): SharedTagPreview {
  const watches = new Set<{ entry: TagEntry }>();
  let isUpdateQueued = false;
  let isClosed = false;

  // The rows of one render change the polled set once.
  function queueUpdate(): void {
    if (isUpdateQueued) return;
    isUpdateQueued = true;
    queueMicrotask(() => {
      isUpdateQueued = false;
      const entries = new Map([...watches].map(({ entry }) => [entry.tag.id, entry]));
      if (!isClosed) source.setTags([...entries.values()]);
    });
  }

  return {
    projectId,
    source,
    watch(entry) {
      const watch = { entry };
      watches.add(watch);
      queueUpdate();
      return () => {
        watches.delete(watch);
        queueUpdate();
      };
    },
    close() {
      isClosed = true;
      source.close();
    },
  };
}

/** Null while isEnabled is false, which also lets go of the sockets. */
export function useTagPreview(projectId: string, isEnabled = true): SharedTagPreview | null {
  const { runtime } = useAppServices();
  const preview = useMemo(
    () => (isEnabled ? sharePreview(projectId, runtime.openPreview(projectId)) : null),
    [isEnabled, projectId, runtime],
  );
  useEffect(() => () => preview?.close(), [preview]);
  return preview;
}

export interface LiveValue {
  value: TagValue | null;
  /** Why this tag has no value, unless it is still unread or its whole connection is down. */
  fault: Message | null;
}

/** The tag and connection of entry must keep their identity between renders. */
export function useLiveValue(preview: SharedTagPreview | null, entry: TagEntry): LiveValue {
  const { tag, connection } = entry;
  useEffect(() => preview?.watch({ tag, connection }), [preview, tag, connection]);
  const subscribe = useCallback(
    (listener: () => void) => preview?.source.subscribe(tag.id, listener) ?? (() => undefined),
    [preview, tag.id],
  );
  const value = useSyncExternalStore(subscribe, () => preview?.source.getValue(tag.id) ?? null);
  // A change of the connection's state also changes value, so it needs no subscription.
  const isConnected = preview?.source.statuses.get().get(connection.id)?.state === 'Connected';
  const reason = isConnected && value?.quality === 'Bad' ? value.reason : null;
  return { value, fault: reason?.key === 'runtime.value.notRead' ? null : reason };
}
