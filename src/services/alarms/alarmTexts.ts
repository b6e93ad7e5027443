// The words for alarms, values and times, shared by the alarm lists and the event log.
import type { TFunction } from 'i18next';
import { formatNumber } from '../../domain/formatNumber';
import type { Message } from '../../domain/message';
import type { AlarmSubject } from '../../runtime/alarms/alarmMonitor';
import type { DisplayValue } from '../../runtime/tagValue';

export interface TextFormatter {
  t: TFunction;
  formatMessage(message: Message): string;
  /** The time of day, after the date unless that is today. */
  formatTime(timeMs: number): string;
  decimalSeparator: string;
}

/** A Float32 holds about seven digits; the rest of 81.30000305 is noise. */
const SIGNIFICANT_DIGIT_COUNT = 7;

export function formatValue(
  value: DisplayValue | null,
  { t, decimalSeparator }: TextFormatter,
  unit = '',
): string {
  if (value === null) return '?';
  if (typeof value === 'string') return `“${value}”`;
  if (typeof value === 'boolean') return t(value ? 'tags.on' : 'tags.off');
  const digitCount = Math.max(SIGNIFICANT_DIGIT_COUNT, Math.abs(value).toFixed(0).length);
  const roundedValue = Number(value.toPrecision(digitCount));
  return `${formatNumber(roundedValue, undefined, decimalSeparator)} ${unit}`.trim();
}

export function formatAlarmTitle({ source, text }: AlarmSubject, t: TFunction): string {
  return source === 'process' ? text : t(`alarms.sources.${source}`, { text });
}
