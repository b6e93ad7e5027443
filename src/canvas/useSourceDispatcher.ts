// Decides when the widgets of a panel get a new data source, and when they may be seen and touched.
import { useEffect, useMemo } from 'react';
import type { Clock } from '../domain/clock';
import { useObservable } from '../hooks/useObservable';
import type { WidgetDataSource } from '../widgets/WidgetDataSource';
import { SourceDispatcher } from './SourceDispatcher';

interface DispatchOptions {
  clock: Clock;
  panelId: string;
  dataSource: WidgetDataSource;
  isEditing: boolean;
  /** No widget is mounted before the canvas has a size. */
  isLaidOut: boolean;
}

export function useSourceDispatcher(options: DispatchOptions): {
  dispatcher: SourceDispatcher;
  areWidgetsReady: boolean;
} {
  const { clock, panelId, dataSource, isEditing, isLaidOut } = options;
  const { dispatcher } = useMemo(
    () => ({ panelId, dispatcher: new SourceDispatcher(clock) }),
    [clock, panelId],
  );
  useEffect(() => {
    if (!isLaidOut) return;
    const dispatch = (): void => dispatcher.dispatch(dataSource);
    // Without the wait, every widget would be drawn as Bad and a moment later with its value.
    const cancelWait = dataSource.live?.waitForValues(dispatch);
    if (!dataSource.live) dispatch();
    return () => {
      cancelWait?.();
      dispatcher.cancel();
    };
  }, [dataSource, dispatcher, isLaidOut]);

  const drawnSource = useObservable(dispatcher.drawnSource);
  // Run mode never shows a sample value, nor a value of an earlier run.
  const isLive =
    dataSource.live !== undefined && drawnSource?.live?.runKey === dataSource.live.runKey;
  return { dispatcher, areWidgetsReady: isEditing ? drawnSource !== null : isLive };
}
