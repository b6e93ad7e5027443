// Asks whether to trust a server's certificate. It is mounted once, above every screen.
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Notice } from '../../components/Notice';
import { Sheet } from '../../components/Sheet';
import { formatHostAndPort } from '../../domain/params/opcUaParams';
import { useAppServices } from '../../hooks/useAppServices';
import { useObservable } from '../../hooks/useObservable';
import { CertificateFacts } from './CertificateFacts';
import { Thumbprint } from './Thumbprint';
import { TrustButton } from './TrustButton';

export function TrustPromptHost(): ReactElement | null {
  const { t } = useTranslation();
  const { security } = useAppServices();
  const prompt = useObservable(security.trustPrompts.current);
  useEffect(() => {
    if (prompt) Keyboard.dismiss();
  }, [prompt]);
  if (!prompt) return null;

  const { certificate, endpoint, previousCertificate } = prompt;
  const server = formatHostAndPort(endpoint);
  return (
    <Sheet
      key={`${server} ${certificate.thumbprint}`}
      title={t(
        previousCertificate ? 'certificates.prompt.changedTitle' : 'certificates.prompt.title',
      )}
      icon={previousCertificate ? 'gpp-bad' : 'gpp-maybe'}
      iconTone={previousCertificate ? 'danger' : 'warning'}
      onClose={prompt.reject}
      footer={
        <ButtonRow>
          <Button variant="secondary" label={t('actions.cancel')} onPress={prompt.reject} />
          <TrustButton prompt={prompt} />
        </ButtonRow>
      }
    >
      {previousCertificate ? (
        <>
          <Notice tone="danger" text={t('certificates.prompt.changedText')} />
          <Thumbprint
            label={t('certificates.prompt.newThumbprint')}
            thumbprint={certificate.thumbprint}
          />
          <Thumbprint
            isMuted
            label={t('certificates.prompt.previousThumbprint')}
            thumbprint={previousCertificate.thumbprint}
          />
        </>
      ) : (
        <>
          <AppText color="secondaryText">{t('certificates.prompt.text')}</AppText>
          <Thumbprint thumbprint={certificate.thumbprint} />
        </>
      )}
      <CertificateFacts certificate={certificate} server={server} />
    </Sheet>
  );
}
