// The Modbus TCP part of the connection form.
import type { ReactElement } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Disclosure } from '../../components/Disclosure';
import { FormNumberField } from '../../components/fields/FormNumberField';
import { SegmentedField } from '../../components/fields/SegmentedField';
import { SwitchField } from '../../components/fields/SwitchField';
import { useFormField } from '../../components/fields/useFormField';
import { Notice } from '../../components/Notice';
import { Row } from '../../components/Row';
import { modbusParamsSchema } from '../../domain/params/modbusParams';
import { EndpointFields } from './EndpointFields';

const WRITE_MODES = modbusParamsSchema.shape.writeMode.unwrap().options;

export function ModbusFields(): ReactElement {
  const { t } = useTranslation();
  const unitId: unknown = useWatch({ name: 'params.unitId' });
  const gapMerging = useFormField<boolean>('params.isGapMergingEnabled');
  const writeMode = useFormField<string>('params.writeMode');
  const hasAdvancedError = Object.keys(useFormState().errors.params ?? {}).some(
    (name) => name !== 'unitId',
  );
  const delayProps = { suffix: 'ms', isNaturalNumber: true };
  return (
    <>
      <EndpointFields />
      <FormNumberField
        isNaturalNumber
        name="params.unitId"
        label={t('connections.modbus.unitId')}
        help={t('connections.modbus.unitIdHelp')}
      />
      {unitId === 0 && <Notice tone="warning" icon="warning" text={t('modbus.unitZeroWarning')} />}
      <Disclosure title={t('connections.advanced')} hasError={hasAdvancedError}>
        <FormNumberField
          isNaturalNumber
          name="params.maxRegisterCount"
          label={t('connections.modbus.maxRegisterCount')}
          help={t('connections.modbus.maxRegisterCountHelp')}
        />
        <SwitchField
          label={t('connections.modbus.gapMerging')}
          help={t('connections.modbus.gapMergingHelp')}
          value={gapMerging.value}
          onChange={gapMerging.onChange}
        />
        <SegmentedField
          label={t('connections.modbus.writeMode')}
          options={WRITE_MODES.map((value) => ({
            value,
            label: t(`connections.modbus.writeModes.${value}`),
          }))}
          value={writeMode.value}
          onChange={writeMode.onChange}
        />
        <Row>
          <FormNumberField
            name="params.requestDelayMs"
            label={t('connections.modbus.requestDelay')}
            {...delayProps}
          />
          <FormNumberField
            name="params.connectDelayMs"
            label={t('connections.modbus.connectDelay')}
            {...delayProps}
          />
        </Row>
        <FormNumberField
          name="params.responseTimeoutMs"
          label={t('connections.modbus.responseTimeout')}
          {...delayProps}
        />
      </Disclosure>
    </>
  );
}
