// The states of a selector or a state text: a value with its text and color.
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ColorField } from '../../../../components/fields/ColorField';
import { NumberField } from '../../../../components/fields/NumberField';
import { TextField } from '../../../../components/fields/TextField';
import { Row } from '../../../../components/Row';
import { MAX_STATE_TEXT_LENGTH, type WidgetState } from '../../../../widgets/propSchemas';
import { ItemListField, type ItemListProps } from './ItemListField';

export function StatesField({
  states,
  ...listProps
}: ItemListProps<WidgetState> & { states: readonly WidgetState[] }): ReactElement {
  const { t } = useTranslation();
  return (
    <ItemListField<WidgetState>
      {...listProps}
      items={states}
      newItem={{ value: Math.max(-1, ...states.map(({ value }) => value)) + 1, text: '' }}
      itemTitle={t('designer.states.title')}
      addLabel={t('designer.states.add')}
      getChip={({ value, text, color }) => ({
        label: t('designer.states.summary', { value, text }),
        color,
      })}
      renderFields={(state, updateItem) => (
        <>
          <Row>
            <NumberField
              label={t('designer.states.value')}
              value={state.value}
              onChange={(value) => updateItem({ value })}
            />
            <TextField
              label={t('designer.states.text')}
              maxLength={MAX_STATE_TEXT_LENGTH}
              value={state.text}
              onChange={(text) => updateItem({ text })}
            />
          </Row>
          <ColorField
            isOptional
            label={t('designer.states.color')}
            value={state.color}
            onChange={(color) => updateItem({ color })}
          />
        </>
      )}
    />
  );
}
