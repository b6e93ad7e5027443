// The actions for one alarm of a run: go to its widget, or shelve it for a chosen time.
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MenuSheet } from '../../components/MenuSheet';
import type { AlarmEntry, AlarmMonitor } from '../../runtime/alarms/alarmMonitor';
import { formatAlarmTitle } from '../../services/alarms/alarmTexts';
import { ShelveMenu } from './ShelveMenu';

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

  if (isChoosingTime) return <ShelveMenu entry={entry} alarms={alarms} onClose={onClose} />;
  return (
    <MenuSheet
      title={formatAlarmTitle(entry, t)}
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
