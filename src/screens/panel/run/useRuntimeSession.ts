// The session of run mode. It lasts while run mode is on: across panels, and under a pushed screen.
import { useEffectEvent, useLayoutEffect, useState, useSyncExternalStore } from 'react';
import { createObservable } from '../../../domain/observable';
import type { ProjectDocument } from '../../../domain/projectDocument';
import { useAppServices } from '../../../hooks/useAppServices';
import type { RuntimeSession } from '../../../runtime/runtimeSession';

interface SessionState {
  session: RuntimeSession | null;
  /** Null from just before the session stops, also for callers that have not rendered since. */
  getCurrentSession(): RuntimeSession | null;
}

/** Layout effects, so that the first frame of run mode has its session. */
export function useRuntimeSession(
  document: ProjectDocument,
  panelId: string,
  isRunning: boolean,
): SessionState {
  const { runtime, trendHistory } = useAppServices();
  const [currentSession] = useState(() => createObservable<RuntimeSession | null>(null));
  const startSession = useEffectEvent(() => {
    const session = runtime.startSession(document, { panelId });
    return { session, stopRecording: trendHistory.attachSession(session, document.project) };
  });

  useLayoutEffect(() => {
    if (!isRunning) return;
    const { session, stopRecording } = startSession();
    currentSession.set(session);
    return () => {
      currentSession.set(null);
      void session.stop();
      stopRecording();
    };
  }, [currentSession, isRunning]);
  useLayoutEffect(() => currentSession.get()?.setDocument(document), [currentSession, document]);
  useLayoutEffect(() => currentSession.get()?.openPanel(panelId), [currentSession, panelId]);

  // Null from the first render of design mode, which saves a second render of the whole screen.
  const session = useSyncExternalStore(currentSession.subscribe, () =>
    isRunning ? currentSession.get() : null,
  );
  return { session, getCurrentSession: currentSession.get };
}
