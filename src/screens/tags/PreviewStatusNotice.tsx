// Says that a preview's values are simulated, or why its connection gives none.
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import { useFormatMessage } from '../../hooks/useFormatMessage';
import { useObservable } from '../../hooks/useObservable';
import { useIsSimulating } from '../simulation/useIsSimulating';
import type { SharedTagPreview } from './useTagPreview';

interface PreviewStatusNoticeProps {
  preview: SharedTagPreview;
  connectionId: string;
}

export function PreviewStatusNotice({
  preview: { projectId, source },
  connectionId,
}: PreviewStatusNoticeProps): ReactElement | null {
  const { t } = useTranslation();
  const formatMessage = useFormatMessage();
  const status = useObservable(source.statuses).get(connectionId);
  const isSimulating = useIsSimulating(projectId, connectionId);
  if (isSimulating)
    return <Notice tone="warning" icon="science" text={t('simulation.previewNotice')} />;
  if (!status?.reason) return null;
  const needsUser = status.state === 'Error' && status.retryAtMs === null;
  const retry = { label: t('actions.retry'), onPress: () => source.retryConnection(connectionId) };
  return (
    <Notice
      tone="danger"
      icon="link-off"
      text={formatMessage(status.reason)}
      action={needsUser ? retry : undefined}
    />
  );
}
