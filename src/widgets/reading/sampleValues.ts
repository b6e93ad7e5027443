// Plausible values for design mode and thumbnails. They depend only on the widget, so they never move.
import type { DisplayValue, TrendSample } from '../../runtime/tagValue';
import type { Widget } from '../definitions';

const TYPICAL_VALUES = new Map(
  Object.entries({ bar: 4.2, '°C': 21.5, V: 230, A: 12, kW: 3.2, Hz: 48, rpm: 1450, m: 2.4 }),
);
const TREND_SAMPLE_COUNT = 61;

/** A number in 0..1 that is stable for one id. */
function hashToFraction(id: string): number {
  let hash = 0;
  for (const character of id) hash = (hash * 131 + character.charCodeAt(0)) % 1009;
  return hash / 1009;
}

export function createSampleValue({ id, props }: Widget, unit: string, text: string): DisplayValue {
  if ('states' in props) return (props.states[1] ?? props.states[0])?.value ?? 0;
  if ('buttonMode' in props) return props.offValue;
  if ('onValue' in props) return props.onValue;
  if (!('decimals' in props)) return text;

  const variation = hashToFraction(id);
  const { min, max } = props as { min?: number; max?: number };
  if (min !== undefined && max !== undefined) return min + (max - min) * (0.5 + 0.2 * variation);
  const typicalValue = (TYPICAL_VALUES.get(unit) ?? 64) * (0.97 + 0.06 * variation);
  return Math.min(Math.max(typicalValue, min ?? -Infinity), max ?? Infinity);
}

export function createSampleTrend(
  seriesIndex: number,
  [startMs, endMs]: readonly [number, number],
  { min = 0, max = min + 100 }: { min?: number; max?: number },
): TrendSample[] {
  return Array.from({ length: TREND_SAMPLE_COUNT }, (_, index) => {
    const fraction = index / (TREND_SAMPLE_COUNT - 1);
    const wave = 0.12 * Math.sin(fraction * 7 + seriesIndex * 2) + 0.04 * Math.sin(fraction * 19);
    const level = ([0.64, 0.32, 0.48, 0.18][seriesIndex] ?? 0.5) + wave;
    return { t: startMs + fraction * (endMs - startMs), v: min + (max - min) * level };
  });
}
