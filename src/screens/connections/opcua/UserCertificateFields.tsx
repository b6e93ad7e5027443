// Imports the certificate and the private key of a certificate login.
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PickerField } from '../../../components/fields/PickerField';
import { Icon } from '../../../components/Icon';
import type { Certificate } from '../../../drivers/opcua/security/certificate';
import { useAppServices } from '../../../hooks/useAppServices';
import type { PickedFile } from '../../../services/devicePorts';
import { readCertificateFile, readPrivateKeyFile } from '../../../services/security/importKeyFiles';
import { loadIdentity, type StoredIdentity } from '../../../services/security/storedIdentity';

type FileKind = 'certificate' | 'key';

interface UserCertificateFieldsProps {
  identity?: StoredIdentity;
  onImport(identity: StoredIdentity): void;
}

export function UserCertificateFields({
  identity,
  onImport,
}: UserCertificateFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { feedback, fileExchange, security } = useAppServices();
  const { crypto } = security;
  /** Chosen, but still without its key. */
  const [pendingCertificate, setPendingCertificate] = useState<Certificate>();
  const [errors, setErrors] = useState<Partial<Record<FileKind, string>>>({});
  const importedCertificate = useMemo(
    () => identity && loadIdentity(identity, crypto).certificate,
    [identity, crypto],
  );
  const certificate = pendingCertificate ?? importedCertificate;
  const hasKey = certificate !== undefined && !pendingCertificate;

  async function importFile(
    kind: FileKind,
    read: (file: PickedFile) => Promise<void>,
  ): Promise<void> {
    try {
      const [file] = await fileExchange.pickFiles();
      if (file) await read(file);
      setErrors({});
    } catch (error) {
      setErrors({ [kind]: feedback.describeError(error) });
    }
  }

  function chooseCertificate(): void {
    void importFile('certificate', async (file) => {
      setPendingCertificate(await readCertificateFile(file, crypto));
    });
  }

  function chooseKey(): void {
    if (!certificate) return setErrors({ key: t('opcUa.form.keyRequired') });
    void importFile('key', async (file) => {
      onImport(await readPrivateKeyFile(file, certificate, crypto));
      setPendingCertificate(undefined);
    });
  }

  return (
    <>
      <PickerField
        label={t('opcUa.form.certificateFile')}
        help={t('opcUa.form.fileHelp')}
        error={errors.certificate}
        leading={<Icon name="badge" size={20} color="secondaryText" />}
        valueText={certificate?.subject ?? t('opcUa.form.chooseFile')}
        isPlaceholder={!certificate}
        onPress={chooseCertificate}
      />
      <PickerField
        label={t('opcUa.form.keyFile')}
        help={t('opcUa.form.keyHelp')}
        error={errors.key}
        leading={<Icon name="vpn-key" size={20} color="secondaryText" />}
        valueText={t(hasKey ? 'opcUa.form.keyImported' : 'opcUa.form.chooseFile')}
        isPlaceholder={!hasKey}
        onPress={chooseKey}
      />
    </>
  );
}
