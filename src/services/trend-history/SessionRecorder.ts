// Stores the samples of one run in batches. A storage fault stops it, and never the run.
import type { CancelTimer, Clock } from '../../domain/clock';
import { createObservable } from '../../domain/observable';
import type { TagSample } from '../../runtime/runtimeSession';
import type { RecordedSample } from '../../storage/history/appendTrendSamples';
import { SampleBatcher } from './SampleBatcher';

export const BATCH_INTERVAL_MS = 5000;
/** Bounds memory if storage is slower than the devices. */
export const MAX_UNSTORED_SAMPLE_COUNT = 100_000;

interface RecorderDependencies {
  clock: Clock;
  isRecordingAllowed(): boolean;
  storeBatch(samples: readonly RecordedSample[]): Promise<void>;
  onFault(error: unknown): void;
}

export class SessionRecorder {
  readonly hasFault = createObservable(false);
  private readonly batcher: SampleBatcher;
  private cancelTimer: CancelTimer | null = null;
  private queuedSampleCount = 0;

  constructor(private readonly dependencies: RecorderDependencies) {
    this.batcher = new SampleBatcher(dependencies.clock);
  }

  addSamples(samples: readonly TagSample[]): void {
    if (this.hasFault.get() || !this.dependencies.isRecordingAllowed()) {
      this.batcher.startGap();
      return;
    }
    this.batcher.addSamples(samples);
    const unstoredCount = this.queuedSampleCount + this.batcher.sampleCount;
    if (unstoredCount > MAX_UNSTORED_SAMPLE_COUNT) {
      this.reportFault(
        new Error(`${unstoredCount} unstored samples exceed ${MAX_UNSTORED_SAMPLE_COUNT}`),
      );
    }
    this.cancelTimer ??= this.dependencies.clock.setTimer(
      BATCH_INTERVAL_MS,
      () => void this.flush(),
    );
  }

  /** Never rejects. */
  async flush(): Promise<void> {
    this.cancelTimer?.();
    this.cancelTimer = null;
    const batch = this.batcher.takeBatch();
    if (batch.length === 0) return;
    this.queuedSampleCount += batch.length;
    try {
      await this.dependencies.storeBatch(batch);
    } catch (error) {
      this.reportFault(error);
    } finally {
      this.queuedSampleCount -= batch.length;
    }
  }

  /** Stores what it has, and starts a gap. */
  interrupt(): Promise<void> {
    this.batcher.startGap();
    return this.flush();
  }

  resume(): void {
    this.hasFault.set(false);
  }

  private reportFault(error: unknown): void {
    // Samples after a lost batch would be joined to those before it.
    this.batcher.takeBatch();
    this.batcher.startGap();
    if (this.hasFault.get()) return;
    this.hasFault.set(true);
    this.dependencies.onFault(error);
  }
}
