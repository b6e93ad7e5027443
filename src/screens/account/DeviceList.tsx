// The devices that are signed in to the account.
import { useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/Badge';
import { CardSection } from '../../components/CardSection';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { Skeleton } from '../../components/Skeleton';
import { useAppServices } from '../../hooks/useAppServices';
import { useAsyncResult } from '../../hooks/useAsyncResult';
import { useRelativeTime } from '../../hooks/useRelativeTime';
import type { Schemas } from '../../services/api/ApiError';
import type { ServerApi } from '../../services/api/ServerApi';
import { useAction } from '../sync/useAction';

export function DeviceList({ api }: { api: ServerApi }): ReactElement {
  const { t } = useTranslation();
  const { feedback } = useAppServices();
  const formatRelativeTime = useRelativeTime();
  const { confirmAndRun } = useAction();
  const devices = useAsyncResult(useCallback(() => api.listDevices(), [api]));

  function revokeDevice({ id, name }: Schemas['Device']): void {
    const question = {
      title: t('account.devices.revokeTitle', { name }),
      text: t('account.devices.revokeText'),
      confirmLabel: t('account.signOut.title'),
      isDanger: true,
    };
    confirmAndRun(question, () => api.revokeDevice(id).finally(devices.reload));
  }

  if (devices.status === 'loading') return <Skeleton blockCount={1} blockHeight={84} />;
  if (devices.status === 'failed') {
    return (
      <Notice
        tone="warning"
        icon="cloud-off"
        title={t('account.devices.title')}
        text={feedback.describeError(devices.error)}
        action={{ label: t('actions.retry'), onPress: devices.reload }}
      />
    );
  }
  return (
    <CardSection title={t('account.devices.title')}>
      {devices.value.map((device) => (
        <ListRow
          key={device.id}
          icon="smartphone"
          title={device.name}
          subtitle={t('account.devices.lastSeen', { time: formatRelativeTime(device.lastSeenAt) })}
          trailing={
            device.isCurrent ? (
              <Badge tone="info" label={t('account.devices.current')} />
            ) : (
              <IconButton
                icon="logout"
                label={t('account.devices.revoke', { name: device.name })}
                onPress={() => revokeDevice(device)}
              />
            )
          }
        />
      ))}
    </CardSection>
  );
}
