// The times and numbers of the chart, as the user's language writes them.
import type { Locale } from 'date-fns';
import { format } from 'date-fns/format';
import { isSameDay } from 'date-fns/isSameDay';
import { startOfDay } from 'date-fns/startOfDay';
import type { TFunction } from 'i18next';
import { formatNumber, roundHalfAwayFromZero } from '../../domain/formatNumber';
import type { TimeRange } from '../../storage/history/TrendRepository';
import { DAY_MS, HOUR_MS, MINUTE_MS } from './timeWindow';

const SIGNIFICANT_DIGIT_COUNT = 6;
const MIN_DECIMALS = 2;
const MAX_SPAN_WITH_SECONDS_MS = 10 * MINUTE_MS;

export function formatSpan(spanMs: number, t: TFunction): string {
  if (spanMs >= DAY_MS) return t('trends.spans.days', { count: spanMs / DAY_MS });
  if (spanMs >= HOUR_MS) return t('trends.spans.hours', { count: spanMs / HOUR_MS });
  return t('trends.spans.minutes', { count: spanMs / MINUTE_MS });
}

export function formatDateTime(timeMs: number, locale: Locale): string {
  return format(timeMs, 'PP, pp', { locale });
}

export function formatTimeRange([startMs, endMs]: TimeRange, locale: Locale, t: TFunction): string {
  const timePattern = endMs - startMs <= MAX_SPAN_WITH_SECONDS_MS ? 'pp' : 'p';
  const endPattern = isSameDay(startMs, endMs) ? timePattern : `PP, ${timePattern}`;
  return t('trends.range', {
    start: format(startMs, `PP, ${timePattern}`, { locale }),
    end: format(endMs, endPattern, { locale }),
  });
}

/** Midnight shows the date. Seconds show on every tick if any tick needs them. */
export function formatTimeTicks(ticks: readonly Date[], locale: Locale): string[] {
  const timePattern = ticks.some((tick) => tick.getSeconds() !== 0) ? 'pp' : 'p';
  return ticks.map((tick) => {
    const isMidnight = tick.getTime() === startOfDay(tick).getTime();
    return format(tick, isMidnight ? 'd MMM' : timePattern, { locale });
  });
}

/** Six significant digits hide the noise of a Float32. A large value keeps two decimals. */
export function formatSampleValue(value: number, decimalSeparator: string): string {
  const isLarge = Math.abs(value) >= 10 ** (SIGNIFICANT_DIGIT_COUNT - MIN_DECIMALS);
  const rounded = isLarge
    ? roundHalfAwayFromZero(value, MIN_DECIMALS)
    : Number(value.toPrecision(SIGNIFICANT_DIGIT_COUNT));
  return formatNumber(rounded, undefined, decimalSeparator);
}
