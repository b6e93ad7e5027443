// Evaluates the alarms of a run: only those whose tag has changed or whose delay has ended.
import type { Clock } from '../../domain/clock';
import type { RecordTable } from '../../domain/deviceState';
import { clamp } from '../../domain/geometry';
import type { Observable } from '../../domain/observable';
import type { TagValueSource } from '../tagValue';
import { AlarmList, createEntryId } from './AlarmList';
import {
  MAX_SHELVE_MS,
  type AlarmEntry,
  type AlarmMonitor,
  type AlarmSubject,
} from './alarmMonitor';
import { isConditionMet } from './alarmStateMachine';
import { Deadlines } from './Deadlines';
import { listSubjects, type AlarmPlan, type AlarmRule } from './planAlarms';

const NOT_MONITORED_DELAY_MS = 10_000;

export interface AlarmEngineDependencies {
  clock: Clock;
  values: Pick<TagValueSource, 'getValue'>;
  table: RecordTable<AlarmEntry>;
  isActive: Observable<boolean>;
  isConnected(connectionId: string): boolean;
  onStored(isSuccess: boolean): void;
}

function isRelabeled(entry: AlarmEntry, subject: AlarmSubject): boolean {
  return entry.text !== subject.text || entry.priority !== subject.priority;
}

/** The state of entry is about another tag, or the operator acknowledged another text or priority. */
function isSuperseded(entry: AlarmEntry, subject: AlarmSubject): boolean {
  if (entry.tag?.id !== subject.tag?.id) return true;
  return entry.state === 'Acknowledged' && isRelabeled(entry, subject);
}

export class AlarmEngine {
  readonly monitor: AlarmMonitor;
  private readonly list: AlarmList;
  /** By entry id: on-delays, and the delays before a tag or a connection counts as lost. */
  private readonly delays: Deadlines;
  private readonly shelfEnds: Deadlines;
  private readonly unsubscribe: () => void;
  private plan: AlarmPlan = { rulesByTagId: new Map(), connectionRules: new Map() };
  private phase: 'loading' | 'running' | 'stopped' = 'loading';
  /** One instant for a whole batch, so that delays which start together end together. */
  private batchTimeMs = 0;

  constructor(private readonly dependencies: AlarmEngineDependencies) {
    const { clock, table, isActive, onStored } = dependencies;
    const list = (this.list = new AlarmList(clock, table, onStored));
    this.delays = new Deadlines(clock, (task) => this.runBatch(task));
    this.shelfEnds = new Deadlines(clock, (task) => this.runBatch(task));
    this.unsubscribe = isActive.subscribe(() =>
      this.runBatch(() => {
        if (isActive.get()) this.restoreShelves();
        this.evaluateAll();
      }),
    );
    this.monitor = {
      entries: list.entries,
      findEntryForTags: (tagIds) => list.findEntryForTags(tagIds),
      subscribeToEvents: list.events.subscribe,
      acknowledge: (entryIds) => this.acknowledge(entryIds),
      shelve: (entryId, durationMs) => this.shelve(entryId, durationMs),
      unshelve: (entryId) => this.runBatch(() => this.unshelve(entryId)),
    };
    void list.load().then(() => this.start());
  }

  setPlan(plan: AlarmPlan): void {
    this.plan = plan;
    this.runBatch(() => this.applyPlan());
  }

  evaluateTags(tagIds: readonly string[]): void {
    this.runBatch(() => {
      for (const tagId of tagIds) {
        this.plan.rulesByTagId.get(tagId)?.forEach((rule) => this.evaluateRule(rule));
      }
    });
  }

  evaluateConnections(): void {
    this.runBatch(() => this.evaluateAll());
  }

  stop(): void {
    this.phase = 'stopped';
    this.unsubscribe();
    this.delays.cancelAll();
    this.shelfEnds.cancelAll();
  }

  private start(): void {
    if (this.phase === 'stopped') return;
    this.phase = 'running';
    this.runBatch(() => {
      this.restoreShelves();
      this.applyPlan();
    });
  }

  /** Only wall time spans a restart or the phone's sleep. It never adds more than the duration. */
  private restoreShelves(): void {
    const wallMs = this.dependencies.clock.getWallMs();
    this.shelfEnds.cancelAll();
    for (const { id, shelf } of this.list.listEntries()) {
      if (shelf) this.startShelf(id, clamp(shelf.untilMs - wallMs, 0, shelf.durationMs));
    }
  }

  private runBatch(task: () => void): void {
    if (this.phase !== 'running') return;
    this.batchTimeMs = this.dependencies.clock.getMonotonicMs();
    task();
    this.delays.updateTimer();
    this.shelfEnds.updateTimer();
    this.list.commit();
  }

  /** Drops the entries of deleted alarms and of ended simulations. Real ones outlast a simulation. */
  private applyPlan(): void {
    const subjectsByEntryId = new Map(
      listSubjects(this.plan).flatMap((subject) => [
        [createEntryId(subject), subject],
        [createEntryId({ ...subject, isSimulated: false }), subject],
      ]),
    );
    for (const entry of this.list.listEntries()) {
      const subject = subjectsByEntryId.get(entry.id);
      if (!subject || isSuperseded(entry, subject)) {
        this.list.removeEntry(entry);
        this.shelfEnds.cancel(entry.id);
      } else if (isRelabeled(entry, subject)) {
        this.list.putEntry({ ...entry, text: subject.text, priority: subject.priority });
      }
    }
    this.delays.cancelAll();
    this.evaluateAll();
  }

  private evaluateAll(): void {
    const { isConnected, isActive } = this.dependencies;
    for (const [connectionId, { subject, rules }] of this.plan.connectionRules) {
      if (isConnected(connectionId)) this.clear(subject);
      else if (isActive.get()) this.raiseAfter(subject, NOT_MONITORED_DELAY_MS);
      else this.delays.cancel(createEntryId(subject));
      rules.forEach((rule) => this.evaluateRule(rule));
    }
  }

  private evaluateRule({ alarm, connectionId, process, notMonitored }: AlarmRule): void {
    const { values, isConnected } = this.dependencies;
    const { quality, value } = values.getValue(alarm.tagId);
    if (quality !== 'Good' || typeof value === 'string') {
      this.delays.cancel(createEntryId(process));
      if (isConnected(connectionId)) this.raiseAfter(notMonitored, NOT_MONITORED_DELAY_MS);
      else this.delays.cancel(createEntryId(notMonitored));
      return;
    }
    this.clear(notMonitored);
    const isActive = this.list.getEntry(createEntryId(process))?.isActive ?? false;
    if (isConditionMet(alarm, value, isActive))
      this.raiseAfter(process, alarm.onDelaySeconds * 1000);
    else this.clear(process, value);
  }

  private raiseAfter(subject: AlarmSubject, delayMs: number): void {
    const id = createEntryId(subject);
    if (this.list.getEntry(id)?.isActive) return;
    const raiseAlarm = (): void => {
      const value = subject.tag && this.dependencies.values.getValue(subject.tag.id).value;
      const hasValue = subject.source === 'process' && typeof value !== 'string';
      this.list.setActive(subject, true, hasValue ? value : null);
    };
    if (delayMs === 0) raiseAlarm();
    else this.delays.start(id, this.batchTimeMs + delayMs, raiseAlarm);
  }

  private clear(subject: AlarmSubject, value: AlarmEntry['value'] = null): void {
    this.delays.cancel(createEntryId(subject));
    this.list.setActive(subject, false, value);
  }

  private acknowledge(entryIds: readonly string[]): void {
    this.runBatch(() => {
      for (const entryId of entryIds) {
        const entry = this.list.getEntry(entryId);
        if (entry) this.list.applyTransition(entry, 'acknowledge');
      }
    });
  }

  private shelve(entryId: string, durationMs: number): void {
    if (!(durationMs >= 1 && durationMs <= MAX_SHELVE_MS)) {
      throw new RangeError(`durationMs must be in 1..${MAX_SHELVE_MS}, received ${durationMs}`);
    }
    this.runBatch(() => {
      const entry = this.list.getEntry(entryId);
      const shelf = { untilMs: this.dependencies.clock.getWallMs() + durationMs, durationMs };
      if (entry && this.list.applyTransition({ ...entry, shelf }, 'shelve')) {
        this.startShelf(entryId, durationMs);
      }
    });
  }

  private startShelf(entryId: string, remainingMs: number): void {
    this.shelfEnds.start(entryId, this.batchTimeMs + remainingMs, () => this.unshelve(entryId));
  }

  private unshelve(entryId: string): void {
    const entry = this.list.getEntry(entryId);
    this.shelfEnds.cancel(entryId);
    if (entry) this.list.applyTransition(entry, 'unshelve');
  }
}
