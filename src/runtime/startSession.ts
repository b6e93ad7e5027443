// Assembles a run from polling, trends and the write path.
import { findPanel, findStartPanel, indexTags } from '../domain/documentQueries';
import type { Message } from '../domain/message';
import { createObservable } from '../domain/observable';
import type { ProjectDocument } from '../domain/projectDocument';
import type { ConnectionReports } from './ConnectionReports';
import type { SessionConnection } from './connectionStatus';
import { createEmitter } from './createEmitter';
import { planPolling, type PollPlan } from './planPolling';
import { RunReporter } from './RunReporter';
import type { RuntimeDependencies, SessionOptions } from './runtime';
import type { RuntimeSession, ScanEvent, SessionEvent } from './runtimeSession';
import { SessionJournal } from './SessionJournal';
import { TagPoller, type PollerDependencies } from './TagPoller';
import { TrendRecorder } from './TrendRecorder';
import { LateWriteWatcher } from './writes/LateWriteWatcher';
import { MomentaryButtons } from './writes/MomentaryButtons';
import type { ReleaseStore } from './writes/ReleaseStore';
import { TagWriter } from './writes/TagWriter';
import { isWriteTarget, WriteGate } from './writes/WriteGate';
import { WriteReporter } from './writes/WriteReporter';

export interface SessionDependencies extends RuntimeDependencies, PollerDependencies {
  reports: ConnectionReports;
  releaseStore: ReleaseStore;
}

export function startSession(
  dependencies: SessionDependencies,
  initialDocument: ProjectDocument,
  options: SessionOptions = {},
): RuntimeSession {
  const { clock, createId, resolveAddress, reports, releaseStore, simulator } = dependencies;
  const projectId = initialDocument.project.id;
  let document = initialDocument;
  let tagIndex = indexTags(document.connections);
  let plan: PollPlan = { demands: [], trendTagIds: new Map() };
  let stopping: Promise<void> | null = null;
  let isStopped = false;
  const watchedTagLists = new Set<{ tagIds: readonly string[] }>();
  const events = createEmitter<SessionEvent>();
  const scans = createEmitter<ScanEvent>();
  const connections = createObservable<readonly SessionConnection[]>([]);
  const writeBlock = createObservable<Message | null>(options.writeBlock ?? null);
  const openPanelId = createObservable(resolvePanelId(options.panelId ?? null));

  const runReporter = new RunReporter(clock, reports, projectId, events.emit);
  const poller = new TagPoller(dependencies, projectId, {
    onValues(feed, scan) {
      const connectionId = feed.connection.id;
      const source = { isScan: scan !== null, isSimulated: feed.isSimulating };
      trends.record(plan.trendTagIds.get(connectionId) ?? [], source);
      if (!scan) return;
      runReporter.update(feed);
      const { startedAtMs, durationMs, requestCount } = scan;
      scans.emit({ connectionId, startedAtMs, durationMs, requestCount });
    },
    onStatus: (feed) => runReporter.update(feed),
    onFeedClosing: (feed) => runReporter.finish(feed),
    onChange() {
      checkHeldButtons();
      publishConnections();
      if (!isStopped) journal.update(document, connections.get());
    },
  });
  const { store } = poller;
  const trends = new TrendRecorder(clock, store);
  store.changes.subscribe(checkHeldButtons);
  const journal = new SessionJournal(dependencies, projectId, store);
  const gate = new WriteGate({
    poller,
    resolveAddress,
    getTagIndex: () => tagIndex,
    getSessionBlockReason: () => (isStopped ? { key: 'runtime.write.stopped' } : writeBlock.get()),
  });
  const reporter = new WriteReporter(
    clock,
    (tagId) => {
      const entry = tagIndex.get(tagId);
      const isSimulated = !!entry && simulator.isSimulating(projectId, entry.connection.id);
      const oldValue = store.getValue(tagId).value;
      return { tagId, tagName: entry?.tag.name ?? '', oldValue, isSimulated };
    },
    events.emit,
  );
  const watcher = new LateWriteWatcher(clock);
  const writer = new TagWriter({ store, gate, reporter, watcher });
  const buttons = new MomentaryButtons({
    clock,
    createId,
    gate,
    reporter,
    watcher,
    releaseStore,
    getProject: () => document.project,
  });

  function resolvePanelId(panelId: string | null): string | null {
    return (findPanel(document, panelId) ?? findStartPanel(document))?.id ?? null;
  }

  /** Not once stopped: the buttons are then released already, with their minimum hold. */
  function checkHeldButtons(): void {
    if (!isStopped) buttons.checkGuards();
  }

  function publishConnections(): void {
    const current = plan.demands.map(({ connection: { id, name, protocol } }) => ({
      ...poller.getStatus(id),
      connectionId: id,
      name,
      protocol,
      isSimulating: simulator.isSimulating(projectId, id),
    }));
    if (JSON.stringify(current) !== JSON.stringify(connections.get())) connections.set(current);
  }

  function updatePolling(): void {
    if (isStopped) return;
    const watchedTagIds = [...watchedTagLists].flatMap(({ tagIds }) => tagIds);
    plan = planPolling(document, openPanelId.get(), watchedTagIds);
    poller.setDemands(plan.demands);
  }

  function openPanel(panelId: string | null): void {
    const resolvedPanelId = resolvePanelId(panelId);
    if (resolvedPanelId !== openPanelId.get()) buttons.releaseAll();
    openPanelId.set(resolvedPanelId);
    updatePolling();
  }

  function stop(): Promise<void> {
    if (isStopped) return stopping ?? Promise.resolve();
    isStopped = true;
    journal.stop();
    watcher.stop();
    stopping = buttons.endRun();
    poller.close();
    return stopping;
  }

  events.subscribe((event) => journal.record([event]));
  writeBlock.subscribe(checkHeldButtons);
  updatePolling();

  return {
    projectId,
    connections,
    openPanelId,
    trends,
    writeBlock,
    alarms: journal.alarms,
    hasStorageFault: journal.hasStorageFault,
    unconfirmedReleases: buttons.unconfirmedReleases,
    getValue: (tagId) => store.getValue(tagId),
    subscribe: (tagId, listener) => store.subscribe(tagId, listener),
    openPanel,
    setDocument(editedDocument) {
      if (editedDocument.project.id !== projectId) {
        throw new Error(`project id must be ${projectId}, received ${editedDocument.project.id}`);
      }
      if (editedDocument === document) return;
      document = editedDocument;
      tagIndex = indexTags(document.connections);
      openPanel(openPanelId.get());
    },
    watchTags(tagIds) {
      const list = { tagIds };
      watchedTagLists.add(list);
      updatePolling();
      return () => {
        if (watchedTagLists.delete(list)) updatePolling();
      };
    },
    setWriteBlock: writeBlock.set,
    retryConnection: (connectionId) => poller.getFeed(connectionId)?.supervisor.retry(),
    getWriteBlockReason(tagId, guards) {
      const target = gate.resolveTarget(tagId, guards);
      return isWriteTarget(target) ? null : target;
    },
    checkWrite: (request) => writer.checkWrite(request),
    writeTag: (request) => writer.writeTag(request),
    pressMomentary: (request) => buttons.press(request),
    pulseMomentary(request) {
      const press = buttons.press(request);
      press.release();
      return press.outcome;
    },
    observePendingWrite: (tagId) => reporter.observePendingWrite(tagId),
    subscribeToEvents: events.subscribe,
    subscribeToSamples: trends.deviceSamples.subscribe,
    subscribeToScans: scans.subscribe,
    stop,
  };
}
