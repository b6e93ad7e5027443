// The kind of login, and its user name, password or certificate.
import { useCallback, useEffect, useMemo, useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormTextField } from '../../../components/fields/FormTextField';
import { SegmentedField } from '../../../components/fields/SegmentedField';
import { SwitchField } from '../../../components/fields/SwitchField';
import { TextField } from '../../../components/fields/TextField';
import { useFormField } from '../../../components/fields/useFormField';
import type { ConnectionOf } from '../../../domain/connection';
import { AUTH_TYPES, type AuthType } from '../../../domain/params/opcUaParams';
import { useAppServices } from '../../../hooks/useAppServices';
import { useAsyncResult } from '../../../hooks/useAsyncResult';
import { getEndpointKey } from '../../../services/security/TrustStore';
import { selectCredential, type OpcUaLogin } from './useOpcUaLogin';
import { UserCertificateFields } from './UserCertificateFields';

export function LoginFields({ login }: { login: OpcUaLogin }): ReactElement {
  const { t } = useTranslation();
  const { credentials } = useAppServices().security;
  const [id, host, port, securityMode] = useWatch<
    ConnectionOf<'OpcUa'>,
    ['id', 'host', 'port', 'params.securityMode']
  >({ name: ['id', 'host', 'port', 'params.securityMode'] });
  const authType = useFormField<AuthType>('params.authType');
  const isPlaintextAllowed = useFormField<boolean>('params.isPlaintextPasswordAllowed');

  const target = useMemo(() => ({ id, host, port }), [id, host, port]);
  const [initialTarget] = useState(target);
  const initial = useAsyncResult(
    useCallback(() => credentials.getStored(initialTarget), [credentials, initialTarget]),
  );
  const initialCredential = initial.status === 'loaded' ? initial.value : null;
  const isSameServer = getEndpointKey(target) === getEndpointKey(initialTarget);
  const storedCredential = isSameServer ? initialCredential : null;

  // "Test" connects before the form is saved.
  useEffect(() => {
    const credential = selectCredential(login.draft, authType.value);
    return credential ? credentials.stageDraft(target, credential) : undefined;
  }, [credentials, target, login.draft, authType.value]);

  const isPasswordNeededAgain = Boolean(initialCredential?.password) && !isSameServer;
  return (
    <>
      <SegmentedField
        label={t('opcUa.form.login')}
        options={AUTH_TYPES.map((value) => ({ value, label: t(`opcUa.authTypes.${value}`) }))}
        value={authType.value}
        onChange={authType.onChange}
      />
      {authType.value === 'UserName' && (
        <>
          <FormTextField isLiteral name="params.username" label={t('opcUa.form.username')} />
          <TextField
            isLiteral
            secureTextEntry
            autoComplete="off"
            label={t('opcUa.form.password')}
            placeholder={storedCredential?.password && t('opcUa.form.passwordSaved')}
            help={t(isPasswordNeededAgain ? 'opcUa.form.passwordAgain' : 'opcUa.form.passwordHelp')}
            value={login.draft.password ?? ''}
            onChange={(password) => login.updateDraft({ password })}
          />
          {securityMode !== 'SignAndEncrypt' && (
            <SwitchField
              label={t('opcUa.form.allowPlaintext')}
              help={t('opcUa.form.allowPlaintextHelp')}
              value={isPlaintextAllowed.value}
              onChange={isPlaintextAllowed.onChange}
            />
          )}
        </>
      )}
      {authType.value === 'Certificate' && (
        <UserCertificateFields
          identity={login.draft.identity ?? storedCredential?.identity}
          onImport={(identity) => login.updateDraft({ identity })}
        />
      )}
    </>
  );
}
