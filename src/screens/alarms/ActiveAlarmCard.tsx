// One alarm of a run, with its next action. A tap on its text opens the others.
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import type { AlarmEntry, AlarmMonitor } from '../../runtime/alarms/alarmMonitor';
import { formatAlarmTitle, formatValue } from '../../services/alarms/alarmTexts';
import { MIN_TOUCH_SIZE, spacing } from '../../theme/tokens';
import { PRIORITY_ICONS } from './priorityIcons';
import { useTextFormatter } from './useTextFormatter';

/** The operator must be able to read all of a message before acknowledging it. */
const MAX_MESSAGE_LINE_COUNT = 12;

interface ActiveAlarmCardProps {
  entry: AlarmEntry;
  alarms: AlarmMonitor;
  onOpenMenu(entryId: string): void;
}

export const ActiveAlarmCard = memo(function ActiveAlarmCard({
  entry,
  alarms,
  onOpenMenu,
}: ActiveAlarmCardProps): ReactElement {
  const formatter = useTextFormatter();
  const { t, formatTime } = formatter;
  const { id, state, priority, value, shelf } = entry;
  const name = formatAlarmTitle(entry, t);
  const facts = [
    t(`alarms.priorities.${priority}`),
    typeof value === 'number' && formatValue(value, formatter, entry.tag?.unit),
    formatTime(entry.raisedAtMs),
  ];
  const notes = [
    state === 'ReturnedUnacknowledged' && t('alarms.active.returned'),
    shelf && t('alarms.active.shelvedUntil', { time: formatTime(shelf.untilMs) }),
    entry.isSimulated && t('alarms.log.simulated'),
  ];
  const lines = [facts, notes].map((parts) => parts.filter(Boolean).join(' · '));
  const icon = PRIORITY_ICONS[priority];
  const action = state === 'Shelved' ? 'unshelve' : 'acknowledge';
  return (
    <Card style={styles.card}>
      <ListRow
        icon={shelf ? 'snooze' : icon.name}
        iconColor={entry.isActive && !shelf ? icon.color : 'secondaryText'}
        title={name}
        titleLineCount={MAX_MESSAGE_LINE_COUNT}
        subtitle={lines.filter(Boolean).join('\n')}
        subtitleLineCount={4}
        onPress={() => onOpenMenu(id)}
        style={styles.row}
      />
      {state === 'Acknowledged' ? (
        <Badge label={t('alarms.active.acknowledged')} />
      ) : (
        <Button
          variant="secondary"
          label={t(`alarms.active.${action}`)}
          accessibilityLabel={t(`alarms.active.${action}Named`, { name })}
          onPress={() => (action === 'unshelve' ? alarms.unshelve(id) : alarms.acknowledge([id]))}
          style={styles.button}
        />
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: {
    marginBottom: spacing.sm,
    paddingRight: 10,
    flexDirection: 'row',
    alignItems: 'center',
  },
  row: { flex: 1, minHeight: 64, paddingLeft: spacing.md, paddingRight: spacing.sm, gap: 10 },
  button: { minHeight: MIN_TOUCH_SIZE, maxWidth: '45%', paddingHorizontal: 10 },
});
