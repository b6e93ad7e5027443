// Records the trends of running projects on Pro, and reads them back on any tier.
import type { Clock } from '../../domain/clock';
import { createTaskQueue } from '../../domain/createTaskQueue';
import { ReasonError } from '../../domain/message';
import { createObservable, type Observable } from '../../domain/observable';
import type { Tier } from '../../domain/tierLimits';
import type { RuntimeSession } from '../../runtime/runtimeSession';
import type { RecordedSample } from '../../storage/history/appendTrendSamples';
import type { TrendRepository } from '../../storage/history/TrendRepository';
import type { SettingsStore } from '../../stores/createSettingsStore';
import { SessionRecorder } from './SessionRecorder';

export const BYTES_PER_MEGABYTE = 1_000_000;
const LIMIT_CHECK_INTERVAL_MS = 60_000;

export interface TrendRun {
  session: RuntimeSession;
  recorder: SessionRecorder;
}

export type TrendReader = Pick<
  TrendRepository,
  'readByteCount' | 'readExtent' | 'readExtremes' | 'readSamples'
>;

interface TrendHistoryDependencies {
  clock: Clock;
  isActive: Observable<boolean>;
  repository: TrendRepository;
  settings: SettingsStore;
  getTier(): Tier;
  onError(error: unknown): void;
}

export class TrendHistory {
  /** The running sessions, latest first. A chart finds its live samples here. */
  readonly runs = createObservable<readonly TrendRun[]>([]);
  /** A deletion takes many transactions, and no batch may land between them. */
  private readonly enqueue = createTaskQueue();
  private limitsAppliedAtMs = -Infinity;

  constructor(private readonly dependencies: TrendHistoryDependencies) {
    const { isActive, settings, onError } = dependencies;
    isActive.subscribe(() => {
      if (!isActive.get()) for (const { recorder } of this.runs.get()) void recorder.flush();
    });
    settings.store.subscribe((current, previous) => {
      const isChanged =
        current.trendRetentionDays !== previous.trendRetentionDays ||
        current.trendStorageMegabytes !== previous.trendStorageMegabytes;
      if (isChanged) this.enqueue(() => this.applyLimits()).catch(onError);
    });
  }

  /** Follows session until the returned function is called. Examples are never recorded. */
  attachSession(session: RuntimeSession, { isExample }: { isExample: boolean }): () => void {
    const { clock, getTier, onError } = this.dependencies;
    const recorder = new SessionRecorder({
      clock,
      isRecordingAllowed: () => !isExample && this.runs.get().includes(run) && getTier() === 'Pro',
      storeBatch: (samples) => this.enqueue(() => this.storeBatch(session.projectId, samples)),
      onFault: (cause) =>
        onError(new ReasonError('trend recording stopped', { key: 'trends.fault' }, { cause })),
    });
    const run: TrendRun = { session, recorder };
    const unsubscribe = session.subscribeToSamples((samples) => recorder.addSamples(samples));
    this.runs.set([run, ...this.runs.get()]);
    return () => {
      unsubscribe();
      this.removeRuns((candidate) => candidate === run);
    };
  }

  /** Waits for the queued writes and deletions. A run's open batch is only in its ring buffer. */
  openReader(): Promise<TrendReader> {
    return this.enqueue(async () => this.dependencies.repository);
  }

  deleteProject(projectId: string): Promise<void> {
    this.removeRuns(({ session }) => session.projectId === projectId);
    return this.enqueue(() => this.dependencies.repository.deleteProject(projectId));
  }

  deleteAll(): Promise<void> {
    for (const { recorder } of this.runs.get()) void recorder.interrupt();
    return this.enqueue(() => this.dependencies.repository.deleteAll());
  }

  private removeRuns(isRemoved: (run: TrendRun) => boolean): void {
    for (const { recorder } of this.runs.get().filter(isRemoved)) void recorder.flush();
    this.runs.set(this.runs.get().filter((run) => !isRemoved(run)));
  }

  private async storeBatch(projectId: string, samples: readonly RecordedSample[]): Promise<void> {
    const { clock, repository } = this.dependencies;
    await repository.appendSamples(projectId, samples);
    if (clock.getMonotonicMs() - this.limitsAppliedAtMs >= LIMIT_CHECK_INTERVAL_MS) {
      await this.applyLimits();
    }
  }

  private applyLimits(): Promise<void> {
    const { clock, repository, settings } = this.dependencies;
    const { trendRetentionDays, trendStorageMegabytes } = settings.store.getState();
    this.limitsAppliedAtMs = clock.getMonotonicMs();
    return repository.applyLimits({
      retentionDays: trendRetentionDays,
      maxByteCount: trendStorageMegabytes * BYTES_PER_MEGABYTE,
    });
  }
}
