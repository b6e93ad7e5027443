// Gives widgets the values, trends, alarms and write states of a running session.
import type { CancelTimer, Clock } from '../../../domain/clock';
import type { ProjectDocument } from '../../../domain/projectDocument';
import { getWriteTagId } from '../../../domain/widgetBase';
import type { RuntimeSession } from '../../../runtime/runtimeSession';
import { listMarkedTagIds } from '../../../services/alarms/alarmWidgets';
import type { LiveWidgetData } from '../../../widgets/WidgetDataSource';
import { isControl } from '../../../widgets/widgetOperations';
import type { ControlCommands } from './ControlCommands';
import { waitForPanelValues } from './waitForPanelValues';
import type { WidgetStatuses } from './WidgetStatuses';

const TICK_INTERVAL_MS = 1000;

/** One timer for all listeners, so that all trends are drawn in one render and one frame. */
function createTicker(clock: Clock): LiveWidgetData['subscribeToTime'] {
  const listeners = new Set<() => void>();
  let cancelTimer: CancelTimer;
  function scheduleTick(): void {
    cancelTimer = clock.setTimer(TICK_INTERVAL_MS, () => {
      scheduleTick();
      listeners.forEach((listener) => listener());
    });
  }
  return (listener) => {
    if (listeners.size === 0) scheduleTick();
    listeners.add(listener);
    return () => {
      listeners.delete(listener);
      if (listeners.size === 0) cancelTimer();
    };
  };
}

interface LiveDataOptions {
  clock: Clock;
  commands: ControlCommands;
  document: ProjectDocument;
  statuses: WidgetStatuses;
  getCurrentSession(): RuntimeSession | null;
}

export function createLiveWidgetData(options: LiveDataOptions): LiveWidgetData {
  const { clock, commands, document, statuses, getCurrentSession } = options;
  const { session } = commands;
  const widgets = document.panels.flatMap((panel) => panel.widgets);
  const markedTagIds = new Map(widgets.map((widget) => [widget.id, listMarkedTagIds(widget)]));
  const controls = widgets.filter(isControl);
  const writeTagIds = new Map(controls.map(({ id, bindings }) => [id, getWriteTagId(bindings)]));

  function observePendingWrite(widgetId: string) {
    const tagId = writeTagIds.get(widgetId);
    return tagId ? session.observePendingWrite(tagId) : undefined;
  }

  /** A session that stops makes every tag Bad. Drawing that would hold up design mode. */
  function guardListener(listener: () => void): () => void {
    return () => {
      if (getCurrentSession() === session) listener();
    };
  }

  return {
    runKey: session,
    getValue: (tagId) => session.getValue(tagId),
    subscribe: (tagId, listener) => session.subscribe(tagId, guardListener(listener)),
    getTrendSamples: (tagId) => session.trends.getSamples(tagId),
    getWallMs: () => clock.getWallMs(),
    subscribeToTime: createTicker(clock),
    getStatus: (widgetId) => ({
      ...statuses.observe(widgetId).get(),
      isPending: observePendingWrite(widgetId)?.get(),
      isViewOnly: writeTagIds.has(widgetId) && session.writeBlock.get() !== null,
      alarmPriority: session.alarms.findEntryForTags(markedTagIds.get(widgetId) ?? [])?.priority,
    }),
    subscribeToStatus(widgetId, listener) {
      const subscriptions = [
        statuses.observe(widgetId),
        observePendingWrite(widgetId),
        session.writeBlock,
        session.alarms.entries,
      ].map((observable) => observable?.subscribe(guardListener(listener)));
      return () => subscriptions.forEach((unsubscribe) => unsubscribe?.());
    },
    waitForValues: (listener) => waitForPanelValues(session, document, clock, listener),
    activateWidget: (widget) => commands.activate(widget),
  };
}
