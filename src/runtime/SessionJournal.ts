// The part of a run that outlasts it: alarms and the event log.
import { createObservable } from '../domain/observable';
import type { ProjectDocument } from '../domain/projectDocument';
import { AlarmEngine } from './alarms/AlarmEngine';
import { alarmEntrySchema, type AlarmMonitor } from './alarms/alarmMonitor';
import { planAlarms } from './alarms/planAlarms';
import { trackWatchGaps } from './alarms/trackWatchGaps';
import type { LogEvent } from './eventLog';
import { EventRecorder } from './EventRecorder';
import type { RuntimeDependencies } from './runtime';
import type { SessionConnection } from './connectionStatus';
import type { TagValueStore } from './TagValueStore';

export class SessionJournal {
  readonly hasStorageFault = createObservable(false);
  readonly alarms: AlarmMonitor;
  private readonly engine: AlarmEngine;
  private readonly recorder: EventRecorder | undefined;
  private readonly failedStores = new Set<'alarms' | 'log'>();
  private document: ProjectDocument | null = null;
  private connections: readonly SessionConnection[] = [];
  private stopTrackingGaps: (() => void) | null = null;

  constructor(
    private readonly dependencies: RuntimeDependencies,
    private readonly projectId: string,
    store: TagValueStore,
  ) {
    const { clock, deviceState, isActive, eventLog } = dependencies;
    this.recorder =
      eventLog &&
      new EventRecorder(
        (events) => eventLog.appendEvents(projectId, events),
        (isSuccess) => this.setStoreResult('log', isSuccess),
      );
    this.engine = new AlarmEngine({
      clock,
      isActive,
      values: store,
      table: deviceState.openTable('alarmState', alarmEntrySchema, projectId),
      isConnected: (connectionId) => this.findConnection(connectionId)?.state === 'Connected',
      onStored: (isSuccess) => this.setStoreResult('alarms', isSuccess),
    });
    this.alarms = this.engine.monitor;
    this.alarms.subscribeToEvents((events) => this.record(events));
    store.changes.subscribe((tagIds) => this.engine.evaluateTags(tagIds));
  }

  record(events: readonly LogEvent[]): void {
    this.recorder?.record(events);
  }

  /** Call when the document or the state of a connection has changed. */
  update(document: ProjectDocument, connections: readonly SessionConnection[]): void {
    const hasSwitchChanged = connections.some(
      ({ connectionId, isSimulating }) =>
        this.findConnection(connectionId)?.isSimulating !== isSimulating,
    );
    const needsPlan = document !== this.document || hasSwitchChanged;
    const hasStatusChanged = connections !== this.connections;
    this.document = document;
    this.connections = connections;
    if (needsPlan) {
      this.engine.setPlan(
        planAlarms(document, (id) => this.findConnection(id)?.isSimulating ?? false),
      );
    } else if (hasStatusChanged) this.engine.evaluateConnections();

    if (document.alarms.length === 0) return;
    this.stopTrackingGaps ??= trackWatchGaps(this.dependencies, this.projectId, (event) =>
      this.record([event]),
    );
  }

  /** Later events, such as the release of a held button, are still recorded. */
  stop(): void {
    this.engine.stop();
    this.stopTrackingGaps?.();
  }

  private findConnection(id: string): SessionConnection | undefined {
    return this.connections.find(({ connectionId }) => connectionId === id);
  }

  private setStoreResult(store: 'alarms' | 'log', isSuccess: boolean): void {
    if (isSuccess) this.failedStores.delete(store);
    else this.failedStores.add(store);
    this.hasStorageFault.set(this.failedStores.size > 0);
  }
}
