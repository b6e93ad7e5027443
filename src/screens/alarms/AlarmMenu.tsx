// The actions for one alarm of a run: go to its widget, or shelve it for a chosen time.
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MenuSheet, type MenuItem } from '../../components/MenuSheet';
import type { AlarmEntry, AlarmMonitor } from '../../runtime/alarms/alarmMonitor';
import { formatAlarmTitle } from '../../services/alarms/alarmTexts';

const SHELVE_MINUTES = [5, 15, 60, 4 * 60, 8 * 60, 24 * 60];

interface AlarmMenuProps {
  entry: AlarmEntry;
  alarms: AlarmMonitor;
  /** Null if no panel shows the alarm's tag. */
  onShowWidget: (() => void) | null;
  onClose(): void;
}

export function AlarmMenu({ entry, alarms, onShowWidget, onClose }: AlarmMenuProps): ReactElement {
  const { t } = useTranslation();
  const [isChoosingTime, setIsChoosingTime] = useState(false);
  const title = formatAlarmTitle(entry, t);

  if (isChoosingTime) {
    const items = SHELVE_MINUTES.map<MenuItem>((minutes) => ({
      icon: 'snooze',
      title:
        minutes < 60
          ? t('alarms.active.minutes', { count: minutes })
          : t('alarms.active.hours', { count: minutes / 60 }),
      onPress: () => alarms.shelve(entry.id, minutes * 60_000),
    }));
    const question = t('alarms.active.shelveTitle');
    return <MenuSheet title={question} subtitle={title} items={items} onClose={onClose} />;
  }
  return (
    <MenuSheet
      title={title}
      subtitle={entry.tag?.name}
      onClose={onClose}
      items={[
        entry.tag !== null && {
          icon: 'my-location',
          title: t('alarms.active.goToWidget'),
          subtitle: onShowWidget ? undefined : t('alarms.active.noWidget'),
          isDisabled: !onShowWidget,
          onPress: () => onShowWidget?.(),
        },
        entry.state === 'Shelved'
          ? {
              icon: 'alarm',
              title: t('alarms.active.unshelve'),
              onPress: () => alarms.unshelve(entry.id),
            }
          : {
              icon: 'snooze',
              title: t('alarms.active.shelve'),
              subtitle: t('alarms.active.shelveHelp'),
              keepsOpen: true,
              onPress: () => setIsChoosingTime(true),
            },
      ]}
    />
  );
}
