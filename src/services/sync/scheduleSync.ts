// Decides when to sync: on server events, after edits, when a project is closed, after an outage.
import { calculateRetryDelayMs } from '../../domain/calculateRetryDelayMs';
import type { CancelTimer, Clock } from '../../domain/clock';
import type { Observable } from '../../domain/observable';
import type { ProjectsStore } from '../../stores/ProjectsStore';
import type { ProjectUsage } from '../acceptance/ProjectUsage';
import { subscribeToEvents } from '../api/subscribeToEvents';
import type { AccountSession } from './AccountService';
import type { SyncService } from './SyncService';

const UPLOAD_DELAY_MS = 1000;
/** While a project is open in the Designer, so that not every autosave becomes a revision. */
const OPEN_PROJECT_UPLOAD_DELAY_MS = 30_000;

export interface ScheduleDependencies {
  clock: Clock;
  createSocket(url: string): WebSocket;
  isActive: Observable<boolean>;
  isOnline: Observable<boolean>;
  projects: ProjectsStore;
  session: Observable<AccountSession | null>;
  usage: ProjectUsage;
}

export function scheduleSync(sync: SyncService, dependencies: ScheduleDependencies): void {
  const { clock, createSocket, isActive, isOnline, projects, session, usage } = dependencies;
  let unsubscribeFromEvents: (() => void) | null = null;
  let cancelUploadTimer: CancelTimer | null = null;
  let cancelRetryTimer: CancelTimer | null = null;
  let failureCount = 0;
  let usedProjectIds = usage.projectIds.get();

  const isLinked = (projectId: string): boolean => sync.getStatus(projectId) !== 'NotLinked';
  const canConnect = (): boolean => session.get() !== null && isOnline.get() && isActive.get();

  async function syncNow(): Promise<void> {
    cancelUploadTimer?.();
    cancelUploadTimer = null;
    await sync.syncAll();
  }

  function scheduleRetry(): void {
    if (!sync.server.get().outage) failureCount = 0;
    else if (!cancelRetryTimer && canConnect()) {
      failureCount += 1;
      cancelRetryTimer = clock.setTimer(calculateRetryDelayMs(failureCount), () => {
        cancelRetryTimer = null;
        if (sync.server.get().outage && canConnect()) void syncNow();
      });
    }
  }

  function reconnectEvents(): void {
    unsubscribeFromEvents?.();
    const currentSession = session.get();
    const onChange = (): void => void syncNow();
    unsubscribeFromEvents =
      currentSession && canConnect()
        ? subscribeToEvents({ ...currentSession, clock, createSocket, onChange })
        : null;
    // Also on the way into the background, where no timer would fire for the last edits.
    void syncNow();
  }

  projects.store.subscribe(({ localRevisions }, previous) => {
    if (localRevisions === previous.localRevisions || cancelUploadTimer) return;
    const savedId = Object.keys(localRevisions).find(
      (id) => localRevisions[id] !== previous.localRevisions[id] && isLinked(id),
    );
    if (!savedId) return;
    const delayMs = usage.isInUse(savedId) ? OPEN_PROJECT_UPLOAD_DELAY_MS : UPLOAD_DELAY_MS;
    cancelUploadTimer = clock.setTimer(delayMs, () => void syncNow());
  });
  usage.projectIds.subscribe(() => {
    const isAnyClosed = usedProjectIds.some((id) => !usage.isInUse(id) && isLinked(id));
    usedProjectIds = usage.projectIds.get();
    if (isAnyClosed) void syncNow();
  });
  sync.server.subscribe(scheduleRetry);
  for (const condition of [session, isOnline, isActive]) condition.subscribe(reconnectEvents);
  reconnectEvents();
}
