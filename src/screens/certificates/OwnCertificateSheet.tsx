// The app's own certificate, which a server must trust, and the action that shares its file.
import { useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { Sheet } from '../../components/Sheet';
import { Skeleton } from '../../components/Skeleton';
import { useAppServices } from '../../hooks/useAppServices';
import { useAsyncResult } from '../../hooks/useAsyncResult';
import { CertificateFacts } from './CertificateFacts';
import { Thumbprint } from './Thumbprint';

export function OwnCertificateSheet({ onClose }: { onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const { feedback, fileExchange, security } = useAppServices();
  const result = useAsyncResult(useCallback(() => security.getApplicationIdentity(), [security]));
  const certificate = result.status === 'loaded' ? result.value.certificate : null;

  function shareCertificate(): void {
    if (!certificate) return;
    const fileName = `${certificate.subject.replace(/\W/g, '-')}.der`;
    fileExchange
      .shareFile(fileName, certificate.der, 'application/pkix-cert')
      .catch(feedback.showError);
  }

  return (
    <Sheet
      title={t('certificates.own.title')}
      icon="badge"
      onClose={onClose}
      footer={
        <Button
          icon="share"
          label={t('certificates.own.share')}
          isDisabled={!certificate}
          onPress={shareCertificate}
        />
      }
    >
      <AppText color="secondaryText">{t('certificates.own.text')}</AppText>
      {result.status === 'loading' && <Skeleton blockCount={2} blockHeight={72} />}
      {result.status === 'failed' && (
        <Notice
          tone="danger"
          text={t('opcUa.fault.storeUnavailable')}
          action={{ label: t('actions.retry'), onPress: result.reload }}
        />
      )}
      {certificate && (
        <>
          <Thumbprint thumbprint={certificate.thumbprint} />
          <CertificateFacts isDetailed certificate={certificate} />
        </>
      )}
    </Sheet>
  );
}
