// The chart covers the panel and its bell, so it says when an alarm needs acknowledgement.
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import { useObservable } from '../../hooks/useObservable';
import type { AlarmMonitor } from '../../runtime/alarms/alarmMonitor';
import { needsAcknowledgement } from '../../runtime/alarms/alarmStateMachine';

interface AlarmNoticeProps {
  alarms: AlarmMonitor;
  onBack(): void;
}

export function AlarmNotice({ alarms, onBack }: AlarmNoticeProps): ReactElement | null {
  const { t } = useTranslation();
  const count = useObservable(alarms.entries).filter(({ state }) =>
    needsAcknowledgement(state),
  ).length;
  if (count === 0) return null;
  return (
    <Notice
      tone="danger"
      icon="notifications-active"
      text={t('trends.notices.alarms', { count })}
      action={{ label: t('trends.notices.showPanel'), onPress: onBack }}
    />
  );
}
