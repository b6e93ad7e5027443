// The memory that stands in for a device while its connection is simulated.
import type { Clock } from '../../domain/clock';
import { isNumericType, NUMERIC_TYPES } from '../../domain/dataType';
import type { Driver, DriverTag, RawValue, ReadResult } from '../../drivers/driver';
import { createRefusal } from '../WriteQueue';
import type { SimulatedTagState } from './simulation';

type CellAddress = Pick<DriverTag, 'address' | 'dataType'>;

export interface Waveform {
  kind: 'sine' | 'ramp';
  /** Raw values. With a negative scale or an inverted Bool, start is the larger one. */
  start: number;
  end: number;
  periodMs: number;
  startedAtMs: number;
}

export interface Cell extends SimulatedTagState {
  source: RawValue | Waveform;
}

function sampleWaveform(waveform: Waveform, { dataType }: CellAddress, nowMs: number): RawValue {
  const { kind, start, end, periodMs, startedAtMs } = waveform;
  const phase = ((nowMs - startedAtMs) % periodMs) / periodMs;
  const level = kind === 'ramp' ? phase : (1 - Math.cos(2 * Math.PI * phase)) / 2;
  const value = start + (end - start) * level;
  if (!isNumericType(dataType)) return value > 0.5;
  if (NUMERIC_TYPES[dataType].isInteger) return Math.round(value) + 0;
  return dataType === 'Float32' ? Math.fround(value) : value;
}

export class DeviceMemory {
  private readonly cells = new Map<string, Cell>();

  constructor(private readonly clock: Clock) {}

  getCell({ address, dataType }: CellAddress): Cell {
    const key = `${dataType} ${address}`;
    let cell = this.cells.get(key);
    if (!cell) {
      const source = isNumericType(dataType) ? 0 : dataType === 'Bool' ? false : '';
      cell = { source, signal: null, quality: 'Good' };
      this.cells.set(key, cell);
    }
    return cell;
  }

  read(tag: CellAddress): ReadResult {
    const { source, quality } = this.getCell(tag);
    const value =
      typeof source === 'object'
        ? sampleWaveform(source, tag, this.clock.getMonotonicMs())
        : source;
    if (quality === 'Good') return { quality, value };
    const reason = { key: 'runtime.value.simulatedQuality' } as const;
    return quality === 'Bad' ? { quality, reason } : { quality, value, reason };
  }

  createDriver(): Driver {
    return {
      connect: () => Promise.resolve(),
      close: () => Promise.resolve(),
      readBatch: async (tags) => ({
        results: new Map(tags.map((tag) => [tag.id, this.read(tag)])),
        requestCount: 0,
      }),
      write: async (tag, value, options) => {
        const blockReason = options?.getBlockReason?.();
        if (blockReason) return createRefusal(blockReason);
        options?.onSent?.();
        Object.assign(this.getCell(tag), { source: value, signal: null });
        return { result: 'Confirmed' };
      },
    };
  }
}
