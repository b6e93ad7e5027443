// Where values and thresholds lie on a gauge.
import { clamp } from '../../domain/geometry';
import type { Threshold } from '../propSchemas';

interface Range {
  min: number;
  max: number;
}

export interface ThresholdBand {
  startFraction: number;
  endFraction: number;
  color: string;
}

export function calculateFraction(value: number, { min, max }: Range): number {
  return clamp((value - min) / (max - min), 0, 1);
}

/** Of the thresholds that value has reached, the nearest one, which is the most severe. */
export function findActiveThreshold(
  value: number,
  thresholds: readonly Threshold[],
): Threshold | undefined {
  return thresholds
    .filter((item) => (item.direction === 'above' ? value >= item.value : value <= item.value))
    .sort((first, second) => Math.abs(value - first.value) - Math.abs(value - second.value))[0];
}

/** Each band runs from its threshold to the next one in its direction, or to the end of the range. */
export function listThresholdBands(
  thresholds: readonly Threshold[],
  range: Range,
): ThresholdBand[] {
  return thresholds
    .map(({ value, direction, color }) => {
      const limits = thresholds
        .filter((other) => other.direction === direction)
        .map((other) => other.value);
      const [start, end] =
        direction === 'above'
          ? [value, Math.min(range.max, ...limits.filter((limit) => limit > value))]
          : [Math.max(range.min, ...limits.filter((limit) => limit < value)), value];
      const startFraction = calculateFraction(start, range);
      return { startFraction, endFraction: calculateFraction(end, range), color };
    })
    .filter((band) => band.endFraction > band.startFraction);
}
