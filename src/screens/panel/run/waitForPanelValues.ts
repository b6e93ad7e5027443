// The short wait between opening a panel and drawing it, which a device on the LAN answers within.
import type { CancelTimer, Clock } from '../../../domain/clock';
import { findPanel } from '../../../domain/documentQueries';
import type { ProjectDocument } from '../../../domain/projectDocument';
import { listBindings } from '../../../domain/references';
import type { RuntimeSession } from '../../../runtime/runtimeSession';
import type { TagValue } from '../../../runtime/tagValue';

export const FIRST_VALUES_TIMEOUT_MS = 400;

function isUnread(value: TagValue): boolean {
  return value.quality === 'Bad' && value.reason.key === 'runtime.value.notRead';
}

/** Calls listener once: when no tag of the open panel is unread, or after the timeout. */
export function waitForPanelValues(
  session: RuntimeSession,
  document: ProjectDocument,
  clock: Clock,
  listener: () => void,
): CancelTimer {
  const widgets = findPanel(document, session.openPanelId.get())?.widgets ?? [];
  const bindings = widgets.flatMap(listBindings);
  const subscriptions = [
    clock.setTimer(FIRST_VALUES_TIMEOUT_MS, finish),
    session.subscribeToScans(checkValues),
    session.connections.subscribe(checkValues),
  ];

  function cancel(): void {
    subscriptions.forEach((unsubscribe) => unsubscribe());
  }

  function finish(): void {
    cancel();
    listener();
  }

  function checkValues(): void {
    if (!bindings.some(([, tagId]) => isUnread(session.getValue(tagId)))) finish();
  }

  checkValues();
  return cancel;
}
