// From trend samples to an axis range and SVG paths.
import { clamp, type Point, type Rect } from '../../domain/geometry';
import type { TrendSample } from '../../runtime/tagValue';

export type Interval = readonly [number, number];

/** Beyond it, the span of an axis overflows. A Float64 in the wrong byte order has such values. */
const MAX_AXIS_MAGNITUDE = 1e300;

/** Keeps one sample before the window, so that the line enters from the left edge. */
export function selectWindowSamples(
  samples: readonly TrendSample[],
  [startMs]: Interval,
): readonly TrendSample[] {
  const firstIndex = samples.findIndex((sample) => sample.t >= startMs);
  return firstIndex === -1 ? [] : samples.slice(Math.max(0, firstIndex - 1));
}

/** An absent limit follows the samples, rounded outward. The result is never empty. */
export function calculateValueRange(
  series: readonly (readonly TrendSample[])[],
  limits: { min?: number; max?: number },
): Interval {
  let [lowestValue, highestValue] = [Infinity, -Infinity];
  for (const samples of series) {
    for (const { v } of samples) {
      if (v === null) continue;
      const value = clamp(v, -MAX_AXIS_MAGNITUDE, MAX_AXIS_MAGNITUDE);
      lowestValue = Math.min(lowestValue, value);
      highestValue = Math.max(highestValue, value);
    }
  }
  const isEmpty = lowestValue > highestValue;
  let low = limits.min ?? Math.min(limits.max ?? Infinity, isEmpty ? 0 : lowestValue);
  let high = limits.max ?? Math.max(low, highestValue);
  if (high - low < 1 / MAX_AXIS_MAGNITUDE) {
    const margin = Math.max(1, Math.abs(low) / 100);
    if (limits.min === undefined) low -= margin;
    if (limits.max === undefined) high += margin;
  }
  const magnitude = 10 ** Math.floor(Math.log10((high - low) / 5));
  const step = magnitude * ([1, 2, 5].find((factor) => factor * magnitude * 5 >= high - low) ?? 10);
  return [limits.min ?? Math.floor(low / step) * step, limits.max ?? Math.ceil(high / step) * step];
}

/** Keeps the highest and the lowest point of each screen column, so that no peak is lost. */
function reducePoints(points: readonly Point[], scale: number): Point[] {
  const columns = new Map<number, { top: Point; bottom: Point }>();
  for (const point of points) {
    const columnIndex = Math.floor(point.x * scale);
    const column = columns.get(columnIndex);
    if (!column) columns.set(columnIndex, { top: point, bottom: point });
    else if (point.y < column.top.y) column.top = point;
    else if (point.y > column.bottom.y) column.bottom = point;
  }
  return [...columns.values()].flatMap(({ top, bottom }) =>
    top === bottom ? [top] : [top, bottom].sort((first, second) => first.x - second.x),
  );
}

/** Each run of values between two gaps is its own subpath. */
export function createSeriesPaths(
  samples: readonly TrendSample[],
  plot: Rect,
  [startMs, endMs]: Interval,
  [min, max]: Interval,
  scale: number,
): { line: string; area: string } {
  const runs: Point[][] = [[]];
  for (const { t, v } of samples) {
    if (v === null) {
      runs.push([]);
      continue;
    }
    // A value outside a fixed range leaves the plot instead of running along its edge.
    const fraction = clamp((v - min) / (max - min), -1, 2);
    const x = plot.x + (plot.w * (t - startMs)) / (endMs - startMs);
    runs[runs.length - 1]?.push({ x, y: plot.y + plot.h * (1 - fraction) });
  }

  let line = '';
  let area = '';
  for (const run of runs) {
    const points = reducePoints(run, scale);
    const [firstPoint] = points;
    if (!firstPoint) continue;
    // The closing h0 gives a single sample a visible dot.
    const path = `M${points.map(({ x, y }) => `${x.toFixed(2)} ${y.toFixed(2)}`).join('L')}h0`;
    line += path;
    area += `${path}V${plot.y + plot.h}H${firstPoint.x.toFixed(2)}Z`;
  }
  return { line, area };
}
