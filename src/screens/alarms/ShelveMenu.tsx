// The times for which an alarm can be shelved.
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MenuSheet, type MenuItem } from '../../components/MenuSheet';
import { useIsArmed } from '../../hooks/useIsArmed';
import type { AlarmEntry, AlarmMonitor } from '../../runtime/alarms/alarmMonitor';
import { formatAlarmTitle } from '../../services/alarms/alarmTexts';

const SHELVE_MINUTES = [5, 15, 60, 4 * 60, 8 * 60, 24 * 60];

interface ShelveMenuProps {
  entry: AlarmEntry;
  alarms: AlarmMonitor;
  onClose(): void;
}

export function ShelveMenu({ entry, alarms, onClose }: ShelveMenuProps): ReactElement {
  const { t } = useTranslation();
  // The longest time appears where Shelve was, so a double tap would choose it.
  const isArmed = useIsArmed();
  const items = SHELVE_MINUTES.map<MenuItem>((minutes) => ({
    icon: 'snooze',
    title:
      minutes < 60
        ? t('alarms.active.minutes', { count: minutes })
        : t('alarms.active.hours', { count: minutes / 60 }),
    isDisabled: !isArmed,
    onPress: () => alarms.shelve(entry.id, minutes * 60_000),
  }));
  return (
    <MenuSheet
      title={t('alarms.active.shelveTitle')}
      subtitle={formatAlarmTitle(entry, t)}
      items={items}
      onClose={onClose}
    />
  );
}
