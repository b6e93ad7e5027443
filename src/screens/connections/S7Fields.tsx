// The S7 part of the connection form.
import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormNumberField } from '../../components/fields/FormNumberField';
import { SelectField } from '../../components/fields/SelectField';
import { Row } from '../../components/Row';
import type { ConnectionOf } from '../../domain/connection';
import { findS7CpuPreset, S7_CPU_PRESETS } from '../../drivers/s7/cpuPresets';
import { useFormatMessage } from '../../hooks/useFormatMessage';
import { EndpointFields } from './EndpointFields';
import { TsapField } from './TsapField';

export function S7Fields(): ReactElement {
  const { t } = useTranslation();
  const formatMessage = useFormatMessage();
  const form = useFormContext<ConnectionOf<'S7'>>();
  const params = useWatch({ control: form.control, name: 'params' });
  const hasTsaps = params.remoteTsap !== undefined;
  return (
    <>
      <EndpointFields />
      <SelectField
        label={t('connections.s7.cpu')}
        help={hasTsaps ? undefined : t('connections.s7.putGet')}
        placeholder={t('connections.s7.customCpu')}
        options={S7_CPU_PRESETS.map((preset) => ({
          value: preset,
          label: formatMessage({ key: preset.labelKey }),
        }))}
        value={findS7CpuPreset(params)}
        onChange={(preset) =>
          form.reset(
            { ...form.getValues(), params: preset.params },
            { keepDefaultValues: true, keepIsSubmitted: true },
          )
        }
      />
      {hasTsaps ? (
        <Row>
          <TsapField name="params.localTsap" label={t('connections.s7.localTsap')} />
          <TsapField name="params.remoteTsap" label={t('connections.s7.remoteTsap')} />
        </Row>
      ) : (
        <Row>
          <FormNumberField name="params.rack" label={t('connections.s7.rack')} isNaturalNumber />
          <FormNumberField name="params.slot" label={t('connections.s7.slot')} isNaturalNumber />
        </Row>
      )}
    </>
  );
}
