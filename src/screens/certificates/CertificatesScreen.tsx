// The certificate manager: the app's own certificate, and the servers that the user trusts.
import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { CardSection } from '../../components/CardSection';
import { EmptyState } from '../../components/EmptyState';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { Sheet } from '../../components/Sheet';
import { Skeleton } from '../../components/Skeleton';
import { TopBar } from '../../components/TopBar';
import { formatHostAndPort } from '../../domain/params/opcUaParams';
import type { Certificate } from '../../drivers/opcua/security/certificate';
import { useAppServices } from '../../hooks/useAppServices';
import { useAsyncResult } from '../../hooks/useAsyncResult';
import type { ScreenProps } from '../../navigation/routes';
import { readCertificateFile } from '../../services/security/importKeyFiles';
import type { TrustedCertificate } from '../../services/security/TrustStore';
import { OwnCertificateSheet } from './OwnCertificateSheet';
import { ServerAddressForm } from './ServerAddressForm';
import { TrustedCertificateSheet } from './TrustedCertificateSheet';

type OpenSheet =
  | { kind: 'own' }
  | { kind: 'details'; entry: TrustedCertificate }
  | { kind: 'import'; certificate: Certificate };

export function CertificatesScreen({ navigation }: ScreenProps<'Certificates'>): ReactElement {
  const { t } = useTranslation();
  const { clock, feedback, fileExchange, security } = useAppServices();
  const trusted = useAsyncResult(useCallback(() => security.trustStore.list(), [security]));
  const [sheet, setSheet] = useState<OpenSheet | null>(null);
  const closeSheet = (): void => setSheet(null);

  async function pickCertificate(): Promise<void> {
    const [file] = await fileExchange.pickFiles();
    if (!file) return;
    setSheet({ kind: 'import', certificate: await readCertificateFile(file, security.crypto) });
  }

  // An import goes through the trust prompt, so it gets the same warning and authorization.
  async function importCertificate(
    endpoint: TrustedCertificate['endpoint'],
    certificate: Certificate,
  ): Promise<void> {
    closeSheet();
    if (!(await security.requestTrust(endpoint, certificate))) return;
    const server = formatHostAndPort(endpoint);
    feedback.showToast(t('certificates.import.done', { server }), 'success');
    trusted.reload();
  }

  async function removeCertificate({ endpoint }: TrustedCertificate): Promise<void> {
    closeSheet();
    const isConfirmed = await feedback.confirm({
      title: t('certificates.trusted.removeTitle', { server: formatHostAndPort(endpoint) }),
      text: t('certificates.trusted.removeText'),
      confirmLabel: t('actions.remove'),
      isDanger: true,
    });
    if (!isConfirmed) return;
    await security.trustStore.remove(endpoint);
    trusted.reload();
  }

  return (
    <Screen topBar={<TopBar title={t('certificates.title')} onBack={navigation.goBack} />}>
      <ScrollBody
        footer={
          <Button
            icon="file-open"
            label={t('certificates.import.action')}
            onPress={() => void pickCertificate().catch(feedback.showError)}
          />
        }
      >
        <CardSection title={t('certificates.own.section')}>
          <ListRow
            hasChevron
            icon="badge"
            title={t('certificates.own.title')}
            subtitle={t('certificates.own.rowHelp')}
            onPress={() => setSheet({ kind: 'own' })}
          />
        </CardSection>
        {trusted.status === 'loading' && <Skeleton blockCount={2} />}
        {trusted.status === 'failed' && (
          <Notice
            tone="danger"
            text={t('certificates.trusted.loadFailed')}
            action={{ label: t('actions.retry'), onPress: trusted.reload }}
          />
        )}
        {trusted.status === 'loaded' && trusted.value.length === 0 && (
          <EmptyState
            illustration="device"
            badgeIcon="verified-user"
            title={t('certificates.trusted.emptyTitle')}
            text={t('certificates.trusted.emptyText')}
          />
        )}
        {trusted.status === 'loaded' && trusted.value.length > 0 && (
          <CardSection title={t('certificates.trusted.section')}>
            {trusted.value.map((entry) => (
              <ListRow
                key={formatHostAndPort(entry.endpoint)}
                hasChevron
                icon="verified-user"
                title={formatHostAndPort(entry.endpoint)}
                subtitle={entry.certificate.subject}
                trailing={
                  clock.getWallMs() > entry.certificate.validUntilMs && (
                    <Badge tone="warning" label={t('certificates.trusted.expired')} />
                  )
                }
                onPress={() => setSheet({ kind: 'details', entry })}
              />
            ))}
          </CardSection>
        )}
      </ScrollBody>

      {sheet?.kind === 'own' && <OwnCertificateSheet onClose={closeSheet} />}
      {sheet?.kind === 'details' && (
        <TrustedCertificateSheet
          entry={sheet.entry}
          onRemove={() => void removeCertificate(sheet.entry).catch(feedback.showError)}
          onClose={closeSheet}
        />
      )}
      {sheet?.kind === 'import' && (
        <Sheet
          isForm
          title={t('certificates.import.title')}
          subtitle={sheet.certificate.subject}
          onClose={closeSheet}
        >
          <ServerAddressForm
            onSubmit={(endpoint) =>
              void importCertificate(endpoint, sheet.certificate).catch(feedback.showError)
            }
          />
        </Sheet>
      )}
    </Screen>
  );
}
