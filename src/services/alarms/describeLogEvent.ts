// An event of the log in words, for its row on screen and in the CSV file.
import type { LogEvent } from '../../runtime/eventLog';
import type { DisplayValue } from '../../runtime/tagValue';
import { formatAlarmTitle, type TextFormatter } from './alarmTexts';

export interface EventDescription {
  /** What happened, such as "Raised" or "Write". */
  action: string;
  /** What it happened to: an alarm message, a tag or a connection. */
  subject?: string;
  tagName?: string;
  priority?: string;
  /** Null: the tag had no value. */
  oldValue?: DisplayValue | null;
  value?: DisplayValue | null;
  unit?: string;
  result?: string;
  note?: string;
}

export function describeLogEvent(event: LogEvent, formatter: TextFormatter): EventDescription {
  const { t, formatMessage, formatTime } = formatter;
  switch (event.kind) {
    case 'alarm':
      return {
        action: t(`alarms.log.transitions.${event.transition}`),
        subject: formatAlarmTitle(event, t),
        tagName: event.tag?.name,
        priority: t(`alarms.priorities.${event.priority}`),
        value: event.value ?? undefined,
        unit: event.tag?.unit,
      };
    case 'write':
      return {
        action: t(`alarms.log.actions.${event.action}`),
        subject: event.tagName,
        tagName: event.tagName,
        oldValue: event.oldValue,
        value: event.newValue,
        result: t(`alarms.log.results.${event.outcome.result}`),
        note: 'reason' in event.outcome ? formatMessage(event.outcome.reason) : undefined,
      };
    case 'lateWrite':
      return {
        action: t('alarms.log.lateWrite'),
        subject: event.tagName,
        tagName: event.tagName,
        value: event.value,
        note: formatMessage(event.message),
      };
    case 'connectionLost':
    case 'connectionRestored':
      return {
        action: t(`alarms.log.${event.kind}`),
        subject: event.connectionName,
        note: event.reason ? formatMessage(event.reason) : undefined,
      };
    case 'notWatched':
      return {
        action: t('alarms.log.notWatched'),
        note: t(`alarms.log.causes.${event.cause}`, { time: formatTime(event.sinceMs) }),
      };
  }
}
