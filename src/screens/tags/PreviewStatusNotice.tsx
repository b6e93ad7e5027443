// Says why a preview has no values, when its connection is the cause.
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import { useFormatMessage } from '../../hooks/useFormatMessage';
import { useObservable } from '../../hooks/useObservable';
import type { SharedTagPreview } from './useTagPreview';

interface PreviewStatusNoticeProps {
  preview: SharedTagPreview;
  connectionId: string;
}

export function PreviewStatusNotice({
  preview: { source },
  connectionId,
}: PreviewStatusNoticeProps): ReactElement | null {
  const { t } = useTranslation();
  const formatMessage = useFormatMessage();
  const status = useObservable(source.statuses).get(connectionId);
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
