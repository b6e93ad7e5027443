// Collects a run's samples between two writes, and marks where a line must not be drawn.
import type { Clock } from '../../domain/clock';
import type { TagSample } from '../../runtime/runtimeSession';
import type { RecordedSample } from '../../storage/history/appendTrendSamples';

/** A larger move of the wall clock against the monotonic clock is a clock change, or a sleep. */
const MAX_CLOCK_STEP_MS = 1000;

export class SampleBatcher {
  private samples: RecordedSample[] = [];
  /** The tags whose next sample continues a line. */
  private readonly continuousTagIds = new Set<string>();
  private clockOffsetMs = 0;

  constructor(private readonly clock: Clock) {}

  get sampleCount(): number {
    return this.samples.length;
  }

  addSamples(samples: readonly TagSample[]): void {
    const clockOffsetMs = this.clock.getWallMs() - this.clock.getMonotonicMs();
    if (Math.abs(clockOffsetMs - this.clockOffsetMs) > MAX_CLOCK_STEP_MS) this.startGap();
    this.clockOffsetMs = clockOffsetMs;

    for (const { tagId, t, v } of samples) {
      if (v === null || !Number.isFinite(v)) {
        this.continuousTagIds.delete(tagId);
        continue;
      }
      const isAfterGap = !this.continuousTagIds.has(tagId);
      this.samples.push({ tagId, t: Math.round(t), v, isAfterGap });
      this.continuousTagIds.add(tagId);
    }
  }

  startGap(): void {
    this.continuousTagIds.clear();
  }

  takeBatch(): RecordedSample[] {
    const batch = this.samples;
    this.samples = [];
    return batch;
  }
}
