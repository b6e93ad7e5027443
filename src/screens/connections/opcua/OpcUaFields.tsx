// The OPC UA part of the connection form. It takes the place of the host and port fields.
import { useState, type ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { Button } from '../../../components/Button';
import { SegmentedField } from '../../../components/fields/SegmentedField';
import { SelectField } from '../../../components/fields/SelectField';
import { useFormField } from '../../../components/fields/useFormField';
import type { ConnectionOf } from '../../../domain/connection';
import {
  getEndpointUrl,
  SECURITY_MODES,
  type SecurityMode,
  type SecurityPolicyName,
} from '../../../domain/params/opcUaParams';
import type { EndpointOffer } from '../../../drivers/opcua/findEndpoints';
import { SECURITY_POLICIES } from '../../../drivers/opcua/security/securityPolicy';
import type { ServerAddress } from '../../../drivers/opcua/transport/UaConnection';
import { useAppServices } from '../../../hooks/useAppServices';
import { OwnCertificateSheet } from '../../certificates/OwnCertificateSheet';
import { EndpointSheet } from './EndpointSheet';
import { EndpointUrlField } from './EndpointUrlField';
import { LoginFields } from './LoginFields';
import type { OpcUaLogin } from './useOpcUaLogin';

const POLICY_OPTIONS = SECURITY_POLICIES.map(({ name }) => ({ value: name, label: name }));

export function OpcUaFields({ login }: { login: OpcUaLogin }): ReactElement {
  const { t } = useTranslation();
  const { acceptance } = useAppServices();
  const form = useFormContext<ConnectionOf<'OpcUa'>>();
  const mode = useFormField<SecurityMode>('params.securityMode');
  const policy = useFormField<SecurityPolicyName>('params.securityPolicy');
  const [searchedAddress, setSearchedAddress] = useState<ServerAddress | null>(null);
  const [isOwnCertificateOpen, setIsOwnCertificateOpen] = useState(false);

  async function findEndpoints(): Promise<void> {
    if (!(await form.trigger(['host', 'port'], { shouldFocus: true }))) return;
    Keyboard.dismiss();
    const values = form.getValues();
    const blockingProjectId = acceptance.findBlockingProjectId(values);
    if (blockingProjectId) return acceptance.promptedProjectId.set(blockingProjectId);
    setSearchedAddress({
      host: values.host,
      port: values.port,
      endpointUrl: getEndpointUrl(values),
    });
  }

  function changeMode(nextMode: SecurityMode): void {
    mode.onChange(nextMode);
    if (nextMode !== 'None' && policy.value === 'None') policy.onChange('Basic256Sha256');
  }

  function applyOffer(offer: EndpointOffer): void {
    setSearchedAddress(null);
    mode.onChange(offer.mode);
    if (offer.policy) policy.onChange(offer.policy);
    const [firstAuthType] = offer.authTypes;
    if (firstAuthType && !offer.authTypes.includes(form.getValues('params.authType'))) {
      form.setValue('params.authType', firstAuthType, { shouldDirty: true });
    }
  }

  return (
    <>
      <EndpointUrlField />
      <Button
        variant="secondary"
        icon="travel-explore"
        label={t('opcUa.endpoints.find')}
        onPress={() => void findEndpoints()}
      />
      <SegmentedField
        label={t('opcUa.form.securityMode')}
        help={t(`opcUa.form.modeHelp.${mode.value}`)}
        options={SECURITY_MODES.map((value) => ({ value, label: t(`opcUa.modes.${value}`) }))}
        value={mode.value}
        onChange={changeMode}
      />
      {mode.value !== 'None' && (
        <SelectField<SecurityPolicyName>
          label={t('opcUa.form.securityPolicy')}
          options={POLICY_OPTIONS}
          value={policy.value}
          onChange={policy.onChange}
        />
      )}
      <LoginFields login={login} />
      {mode.value !== 'None' && (
        <Button
          variant="plain"
          icon="badge"
          label={t('certificates.own.title')}
          onPress={() => setIsOwnCertificateOpen(true)}
        />
      )}
      {searchedAddress && (
        <EndpointSheet
          address={searchedAddress}
          onChoose={applyOffer}
          onClose={() => setSearchedAddress(null)}
        />
      )}
      {isOwnCertificateOpen && (
        <OwnCertificateSheet onClose={() => setIsOwnCertificateOpen(false)} />
      )}
    </>
  );
}
