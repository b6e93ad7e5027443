// Says why nothing syncs at the moment. The caller shows it only during an outage.
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import type { Message } from '../../domain/message';
import { useAppServices } from '../../hooks/useAppServices';
import { useFormatMessage } from '../../hooks/useFormatMessage';

export function OutageNotice({ outage }: { outage: Message }): ReactElement {
  const { t } = useTranslation();
  const { sync } = useAppServices();
  const formatMessage = useFormatMessage();
  const retryAction = { label: t('actions.retry'), onPress: () => void sync.syncAll() };
  return (
    <Notice
      tone="warning"
      icon="cloud-off"
      title={t('sync.outage.title')}
      text={t('sync.outage.text', { reason: formatMessage(outage) })}
      action={outage.key === 'sync.noNetwork' ? undefined : retryAction}
    />
  );
}
