// One event of the log.
import { memo, type ReactElement } from 'react';
import { Badge } from '../../components/Badge';
import { ListRow } from '../../components/ListRow';
import type { LogEvent } from '../../runtime/eventLog';
import { formatValue } from '../../services/alarms/alarmTexts';
import { describeLogEvent } from '../../services/alarms/describeLogEvent';
import { PRIORITY_ICONS, type ColoredIcon } from './priorityIcons';
import { useTextFormatter } from './useTextFormatter';

const TRANSITION_ICONS = {
  clear: { name: 'check-circle-outline', color: 'successText' },
  acknowledge: { name: 'done', color: 'secondaryText' },
  shelve: { name: 'snooze', color: 'secondaryText' },
  unshelve: { name: 'alarm', color: 'secondaryText' },
} as const;

function getEventIcon(event: LogEvent): ColoredIcon {
  switch (event.kind) {
    case 'alarm':
      return event.transition === 'raise'
        ? PRIORITY_ICONS[event.priority]
        : TRANSITION_ICONS[event.transition];
    case 'write':
      return event.outcome.result === 'Confirmed'
        ? { name: 'edit', color: 'primary' }
        : { name: 'edit-off', color: 'dangerText' };
    case 'lateWrite':
      return { name: 'schedule', color: 'dangerText' };
    case 'connectionLost':
      return { name: 'link-off', color: 'dangerText' };
    case 'connectionRestored':
      return { name: 'link', color: 'successText' };
    case 'notWatched':
      return { name: 'visibility-off', color: 'secondaryText' };
  }
}

export const EventRow = memo(function EventRow({ event }: { event: LogEvent }): ReactElement {
  const formatter = useTextFormatter();
  const { t, formatTime } = formatter;
  const { action, subject, oldValue, value, unit, result, note } = describeLogEvent(
    event,
    formatter,
  );
  const newValue = value !== undefined && formatValue(value, formatter, unit);
  const change =
    oldValue !== undefined &&
    t('alarms.log.change', { oldValue: formatValue(oldValue, formatter), newValue });
  const details = [formatTime(event.timeMs), subject && action, change || newValue, result];
  const { name, color } = getEventIcon(event);
  return (
    <ListRow
      icon={name}
      iconColor={color}
      title={subject || action}
      titleLineCount={5}
      subtitle={[details.filter(Boolean).join(' · '), note].filter(Boolean).join('\n')}
      subtitleLineCount={5}
      trailing={event.isSimulated && <Badge tone="warning" label={t('alarms.log.simulated')} />}
    />
  );
});
