// What "Test" found.
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import { useFormatMessage } from '../../hooks/useFormatMessage';
import type { ConnectionReport } from '../../runtime/connectionStatus';

export function TestResultNotice({ report }: { report: ConnectionReport }): ReactElement {
  const { t } = useTranslation();
  const formatMessage = useFormatMessage();
  const title = t(`connections.states.${report.state}`);
  const reason = report.reason ? formatMessage(report.reason) : '';
  if (report.state !== 'Connected') {
    return <Notice tone="danger" icon="error" title={title} text={reason} />;
  }
  return reason ? (
    <Notice
      tone="warning"
      icon="warning"
      title={title}
      text={t('connections.testFirstTag', { reason })}
    />
  ) : (
    <Notice tone="success" icon="check-circle" title={title} text={t('connections.testAnswered')} />
  );
}
