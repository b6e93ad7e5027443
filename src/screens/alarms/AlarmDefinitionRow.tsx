// One alarm of the project, with its rule in words.
import type { ReactElement } from 'react';
import { Badge } from '../../components/Badge';
import { ListRow } from '../../components/ListRow';
import type { Alarm } from '../../domain/alarm';
import { formatNumber } from '../../domain/formatNumber';
import type { Tag } from '../../domain/tag';
import { PRIORITY_ICONS } from './priorityIcons';
import { useTextFormatter } from './useTextFormatter';

const PRIORITY_TONES = { high: 'danger', medium: 'warning', low: 'info' } as const;

interface AlarmDefinitionRowProps {
  alarm: Alarm;
  tag: Tag | undefined;
  onPress(): void;
}

export function AlarmDefinitionRow({ alarm, tag, onPress }: AlarmDefinitionRowProps): ReactElement {
  const { t, decimalSeparator } = useTextFormatter();
  const formatAmount = (value: number): string => formatNumber(value, undefined, decimalSeparator);
  const limit = `${formatAmount(alarm.limit)} ${tag?.unit ?? ''}`.trim();
  const { condition, isLimitIncluded } = alarm;
  const isInclusive = isLimitIncluded && (condition === 'above' || condition === 'below');
  const rule = isInclusive ? (`${condition}OrAt` as const) : condition;
  const details = [
    t(`alarms.rules.${rule}`, { tag: tag?.name ?? '?', limit }),
    alarm.onDelaySeconds > 0 &&
      t('alarms.rules.delay', { seconds: formatAmount(alarm.onDelaySeconds) }),
  ];
  const { name, color } = PRIORITY_ICONS[alarm.priority];
  return (
    <ListRow
      icon={name}
      iconColor={color}
      title={alarm.message}
      subtitle={details.filter(Boolean).join(' · ')}
      trailing={
        <Badge
          tone={PRIORITY_TONES[alarm.priority]}
          label={t(`alarms.priorities.${alarm.priority}`)}
        />
      }
      onPress={onPress}
    />
  );
}
