// Selects samples for the chart. They are in the order of recording, so time can restart at a gap.
import type { TrendSample } from '../../runtime/tagValue';
import type { TimeRange } from '../../storage/history/TrendRepository';

export interface ValueSample extends TrendSample {
  v: number;
}

function hasValue(sample: TrendSample | undefined): sample is ValueSample {
  return sample !== undefined && sample.v !== null;
}

/** Whether the sample at index, or a line to or from it, has a part within range. */
function touchesRange(samples: readonly TrendSample[], index: number, range: TimeRange): boolean {
  const [previous, sample, next] = [samples[index - 1], samples[index], samples[index + 1]];
  if (!hasValue(sample)) return false;
  const fromMs = hasValue(previous) ? previous.t : sample.t;
  const toMs = hasValue(next) ? next.t : sample.t;
  return toMs >= range[0] && fromMs <= range[1];
}

/** Joins lists with a gap between them, and keeps only what shows in range. */
export function cropSamples(
  lists: readonly (readonly TrendSample[])[],
  range: TimeRange,
): TrendSample[] {
  const croppedSamples: TrendSample[] = [];
  for (const samples of lists) {
    let isContinuous = false;
    samples.forEach((sample, index) => {
      const isKept = touchesRange(samples, index, range);
      if (isKept && !isContinuous && croppedSamples.length > 0) {
        croppedSamples.push({ t: sample.t, v: null });
      }
      if (isKept) croppedSamples.push(sample);
      isContinuous = isKept;
    });
  }
  return croppedSamples;
}

/** The nearest sample of a line that passes within toleranceMs of timeMs. Null in a gap. */
export function findCursorSample(
  samples: readonly TrendSample[],
  timeMs: number,
  toleranceMs: number,
): ValueSample | null {
  const range = [timeMs - toleranceMs, timeMs + toleranceMs] as const;
  let nearest: ValueSample | null = null;
  for (const sample of cropSamples([samples], range).filter(hasValue)) {
    if (!nearest || Math.abs(sample.t - timeMs) <= Math.abs(nearest.t - timeMs)) nearest = sample;
  }
  return nearest;
}

export function findExtremes(
  samples: readonly TrendSample[],
  [startMs, endMs]: TimeRange,
): { min: number; max: number } | null {
  const values = samples.flatMap(({ t, v }) => (v !== null && t >= startMs && t <= endMs ? v : []));
  return values.length > 0 ? { min: Math.min(...values), max: Math.max(...values) } : null;
}
