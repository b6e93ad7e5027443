// The ring buffers behind trend charts.
import type { Clock } from '../domain/clock';
import { createEmitter } from './createEmitter';
import { KeyedListeners } from './KeyedListeners';
import type { TagSample, TrendSource } from './runtimeSession';
import type { TagValueSource, TrendSample } from './tagValue';

const TREND_CAPACITY = 1000;
const NO_SAMPLES: readonly TrendSample[] = [];

class RingBuffer {
  private readonly samples: TrendSample[] = [];
  private startIndex = 0;
  private snapshot: readonly TrendSample[] | null = null;

  constructor(readonly isSimulated: boolean) {}

  get lastSample(): TrendSample | undefined {
    return this.samples[(this.startIndex || this.samples.length) - 1];
  }

  append(sample: TrendSample): void {
    this.snapshot = null;
    if (this.samples.length < TREND_CAPACITY) {
      this.samples.push(sample);
      return;
    }
    this.samples[this.startIndex] = sample;
    this.startIndex = (this.startIndex + 1) % TREND_CAPACITY;
  }

  toArray(): readonly TrendSample[] {
    const { samples, startIndex } = this;
    return (this.snapshot ??= samples.slice(startIndex).concat(samples.slice(0, startIndex)));
  }
}

export class TrendRecorder implements TrendSource {
  /** The new samples of devices, never those of a simulation. */
  readonly deviceSamples = createEmitter<readonly TagSample[]>();
  private readonly buffers = new Map<string, RingBuffer>();
  private readonly listeners = new KeyedListeners();

  constructor(
    private readonly clock: Clock,
    private readonly values: TagValueSource,
  ) {}

  getSamples(tagId: string): readonly TrendSample[] {
    return this.buffers.get(tagId)?.toArray() ?? NO_SAMPLES;
  }

  subscribe(tagId: string, listener: () => void): () => void {
    return this.listeners.subscribe(tagId, listener);
  }

  /** After a scan, adds a sample per Good tag. At any time, starts a gap for the other tags. */
  record(tagIds: readonly string[], source: { isScan: boolean; isSimulated: boolean }): void {
    const t = this.clock.getWallMs();
    const samples: TagSample[] = [];
    this.dropOtherSource(tagIds, source.isSimulated);
    for (const tagId of tagIds) {
      const { quality, value } = this.values.getValue(tagId);
      const v = quality === 'Good' && typeof value !== 'string' ? Number(value) : null;
      let buffer = this.buffers.get(tagId);
      const lastSample = buffer?.lastSample;
      if (v === null ? (lastSample?.v ?? null) === null : !source.isScan) continue;
      // The time of a chart never runs backwards.
      if (!buffer || (lastSample && t < lastSample.t)) {
        buffer = new RingBuffer(source.isSimulated);
        this.buffers.set(tagId, buffer);
      }
      buffer.append({ t, v });
      samples.push({ tagId, t, v });
    }
    if (samples.length === 0) return;
    this.listeners.notify(samples.map(({ tagId }) => tagId));
    if (!source.isSimulated) this.deviceSamples.emit(samples);
  }

  /** Before the first Good value, or simulated samples would pass for those of a silent device. */
  private dropOtherSource(tagIds: readonly string[], isSimulated: boolean): void {
    const droppedIds = tagIds.filter((id) => this.buffers.get(id)?.isSimulated === !isSimulated);
    if (droppedIds.length === 0) return;
    for (const tagId of droppedIds) this.buffers.delete(tagId);
    this.listeners.notify(droppedIds);
  }
}
