// Where a tag is in the device and how its bytes are read.
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FieldFrame } from '../../../components/fields/FieldFrame';
import { NumberField } from '../../../components/fields/NumberField';
import { SelectField } from '../../../components/fields/SelectField';
import { TextField } from '../../../components/fields/TextField';
import { Row } from '../../../components/Row';
import type { Connection } from '../../../domain/connection';
import { BYTE_ORDERS, isNumericType, NUMERIC_TYPES } from '../../../domain/dataType';
import type { Tag } from '../../../domain/tag';
import { getProtocolDefinition } from '../../../drivers/registry';
import { useFormatMessage } from '../../../hooks/useFormatMessage';
import type { SharedTagPreview } from '../useTagPreview';
import { ByteOrderOption } from './ByteOrderOption';
import type { TagDraft } from './useTagDraft';

const BYTE_ORDER_ROWS = [BYTE_ORDERS.slice(0, 2), BYTE_ORDERS.slice(2)];

interface AddressFieldsProps {
  draft: TagDraft;
  connection: Connection;
  preview: SharedTagPreview | null;
  previewTag: Tag | null;
}

export function AddressFields(props: AddressFieldsProps): ReactElement {
  const { draft, connection, preview, previewTag } = props;
  const { t } = useTranslation();
  const formatMessage = useFormatMessage();
  const { values, update, getError } = draft;
  const { address, dataType } = values;
  const definition = getProtocolDefinition(connection.protocol);
  const resolution = definition.resolveAddress(address);
  const dataTypes = resolution.isValid ? resolution.dataTypes : definition.dataTypes;
  const spansRegisters = isNumericType(dataType)
    ? NUMERIC_TYPES[dataType].byteCount > 2
    : dataType === 'String';
  const addressHelp = address.trim()
    ? formatMessage(resolution.isValid ? resolution.meaning : resolution.reason)
    : t('tags.form.addressExample', { example: definition.addressExample });

  return (
    <>
      <TextField
        isLiteral
        label={t('tags.form.address')}
        placeholder={definition.addressExample}
        help={addressHelp}
        error={getError('address')}
        value={address}
        onChange={(text) => update({ address: text })}
      />
      <Row>
        <SelectField
          label={t('tags.form.dataType')}
          error={getError('dataType')}
          placeholder={dataType}
          options={dataTypes.map((value) => ({
            value,
            label: value,
            description: t(`tags.dataTypes.${value}`),
          }))}
          value={dataType}
          onChange={(value) => update({ dataType: value })}
        />
        {dataType === 'String' && definition.hasStringLength && (
          <NumberField
            isNaturalNumber
            label={t('tags.form.stringLength')}
            error={getError('stringLength')}
            value={values.stringLength}
            onChange={(stringLength) => update({ stringLength })}
          />
        )}
      </Row>
      {definition.hasByteOrder && spansRegisters && (
        <FieldFrame label={t('tags.form.byteOrder')} help={t('tags.form.byteOrderHelp')}>
          {BYTE_ORDER_ROWS.map((byteOrders) => (
            <Row key={byteOrders[0]}>
              {byteOrders.map((byteOrder) => (
                <ByteOrderOption
                  key={byteOrder}
                  byteOrder={byteOrder}
                  entry={{ tag: previewTag ?? values, connection }}
                  preview={previewTag && preview}
                  isSelected={byteOrder === values.byteOrder}
                  onSelect={() => update({ byteOrder })}
                />
              ))}
            </Row>
          ))}
        </FieldFrame>
      )}
    </>
  );
}
