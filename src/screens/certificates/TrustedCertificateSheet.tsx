// The details of one trusted server certificate.
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Sheet } from '../../components/Sheet';
import { formatHostAndPort } from '../../domain/params/opcUaParams';
import type { TrustedCertificate } from '../../services/security/TrustStore';
import { CertificateFacts } from './CertificateFacts';
import { Thumbprint } from './Thumbprint';

interface TrustedCertificateSheetProps {
  entry: TrustedCertificate;
  onRemove(): void;
  onClose(): void;
}

export function TrustedCertificateSheet(props: TrustedCertificateSheetProps): ReactElement {
  const { entry, onRemove, onClose } = props;
  const { t } = useTranslation();
  return (
    <Sheet
      title={formatHostAndPort(entry.endpoint)}
      icon="verified-user"
      iconTone="success"
      onClose={onClose}
      footer={
        <Button
          variant="plainDanger"
          icon="delete-outline"
          label={t('actions.remove')}
          onPress={onRemove}
        />
      }
    >
      <Thumbprint thumbprint={entry.certificate.thumbprint} />
      <CertificateFacts isDetailed certificate={entry.certificate} addedAtMs={entry.addedAtMs} />
    </Sheet>
  );
}
