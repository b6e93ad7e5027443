// The fields of a certificate as label and value, with a warning if it is outside its validity.
import { format } from 'date-fns/format';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Notice } from '../../components/Notice';
import type { Certificate } from '../../drivers/opcua/security/certificate';
import { useAppServices } from '../../hooks/useAppServices';
import { useLocale } from '../../hooks/useLocale';
import { fonts, spacing } from '../../theme/tokens';

interface CertificateFactsProps {
  certificate: Certificate;
  /** The host and port. */
  server?: string;
  addedAtMs?: number;
  isDetailed?: boolean;
}

export function CertificateFacts(props: CertificateFactsProps): ReactElement {
  const { certificate, server, addedAtMs, isDetailed } = props;
  const { t } = useTranslation();
  const { dateLocale } = useLocale();
  const nowMs = useAppServices().clock.getWallMs();
  const formatDate = (wallMs: number): string => format(wallMs, 'PPP', { locale: dateLocale });
  const bitCount = certificate.keyByteCount * 8;

  const facts = [
    ['server', server],
    ['issuedTo', certificate.subject],
    ['issuedBy', isDetailed && certificate.issuer],
    ['applicationUri', isDetailed && certificate.applicationUri],
    ['key', isDetailed && t('certificates.details.keyValue', { bitCount })],
    ['validFrom', isDetailed && formatDate(certificate.validFromMs)],
    ['validUntil', formatDate(certificate.validUntilMs)],
    ['added', addedAtMs !== undefined && formatDate(addedAtMs)],
  ] as const;

  return (
    <View style={styles.list}>
      {facts.map(([name, value]) =>
        value ? (
          <View key={name} accessible style={styles.fact}>
            <AppText color="secondaryText" style={styles.label}>
              {t(`certificates.details.${name}`)}
            </AppText>
            <AppText style={styles.value}>{value}</AppText>
          </View>
        ) : null,
      )}
      {nowMs > certificate.validUntilMs && (
        <Notice tone="warning" text={t('certificates.details.expired')} />
      )}
      {nowMs < certificate.validFromMs && (
        <Notice tone="warning" text={t('certificates.details.notYetValid')} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm },
  fact: { flexDirection: 'row', gap: spacing.lg },
  label: { flexShrink: 0, maxWidth: '50%' },
  value: { flex: 1, minWidth: 0, textAlign: 'right', fontFamily: fonts.semibold },
});
