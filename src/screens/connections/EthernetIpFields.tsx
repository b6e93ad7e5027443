// The Logix or PCCC part of the connection form.
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormNumberField } from '../../components/fields/FormNumberField';
import { FormTextField } from '../../components/fields/FormTextField';
import { EndpointFields } from './EndpointFields';

export function EthernetIpFields(): ReactElement {
  const { t } = useTranslation();
  const isLogix = useWatch({ name: 'protocol' }) === 'Logix';
  return (
    <>
      <EndpointFields />
      {isLogix && (
        <FormNumberField
          isNaturalNumber
          name="params.slot"
          label={t('connections.ethernetIp.slot')}
          help={t('connections.ethernetIp.slotHelp')}
        />
      )}
      <FormTextField
        isLiteral
        name="params.cipPath"
        label={t('connections.ethernetIp.cipPath')}
        help={t(`connections.ethernetIp.${isLogix ? 'logixPathHelp' : 'pcccPathHelp'}`)}
      />
    </>
  );
}
