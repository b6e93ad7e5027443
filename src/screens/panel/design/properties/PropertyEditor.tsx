// The editor of one field of a widget definition, chosen by the field's kind.
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ColorField } from '../../../../components/fields/ColorField';
import { NumberField } from '../../../../components/fields/NumberField';
import { SegmentedField } from '../../../../components/fields/SegmentedField';
import { SelectField } from '../../../../components/fields/SelectField';
import { SwitchField } from '../../../../components/fields/SwitchField';
import { TextField } from '../../../../components/fields/TextField';
import { Notice } from '../../../../components/Notice';
import { getProp, getSharedValue } from '../../../../designer/propertyEdits';
import type { MessageKey } from '../../../../domain/message';
import type { Tag } from '../../../../domain/tag';
import { useAppServices } from '../../../../hooks/useAppServices';
import { useFormatMessage } from '../../../../hooks/useFormatMessage';
import { spacing } from '../../../../theme/tokens';
import type { Widget } from '../../../../widgets/definitions';
import type { Threshold, WidgetState } from '../../../../widgets/propSchemas';
import type { PropertyField } from '../../../../widgets/widgetDefinition';
import type { DesignerProps } from '../designer';
import { hideErrorText } from './FieldRow';
import { ImageField } from './ImageField';
import { StatesField } from './StatesField';
import { ThresholdsField } from './ThresholdsField';
import type { FieldEdits } from './useFieldEdits';

const MAX_SEGMENT_COUNT = 4;

interface PropertyEditorProps extends DesignerProps {
  widgets: readonly Widget[];
  field: PropertyField;
  edits: FieldEdits;
  /** The `value` tag of a single selected widget. */
  valueTag: Tag | undefined;
}

export function PropertyEditor({
  designer,
  widgets,
  field,
  edits,
  valueTag,
}: PropertyEditorProps): ReactElement {
  const { t } = useTranslation();
  const formatMessage = useFormatMessage();
  const { feedback } = useAppServices();
  const translate = (key: MessageKey | undefined): string | undefined =>
    key && formatMessage({ key });

  const { value: storedValue, isMixed } = getSharedValue(
    widgets.map((widget) => getProp(widget, field.prop)),
  );
  const value = edits.getValue(field.prop, storedValue);
  const mixedText = isMixed ? t('designer.properties.mixed') : undefined;
  const label = formatMessage({ key: field.labelKey });
  const help = translate(field.helpKey);

  /** Where an empty field stands for the tag's own name or unit, it shows that. */
  function getPlaceholder(key: MessageKey | undefined): string | undefined {
    if (valueTag && key === 'widgets.placeholders.tagName') return valueTag.name;
    if (valueTag && key === 'widgets.placeholders.tagUnit') return valueTag.unit;
    return translate(key);
  }

  const typedProps = {
    label,
    help,
    error: hideErrorText(edits.getError(field.prop)),
    placeholder:
      mixedText ?? getPlaceholder('placeholderKey' in field ? field.placeholderKey : undefined),
    onFocus: edits.startTyping,
    onChange: (nextValue: unknown) => edits.typeValue(field.prop, nextValue),
  };
  const chosenProps = {
    label,
    help: mixedText ?? help,
    onChange(nextValue: unknown) {
      const error = edits.chooseValue(field.prop, nextValue);
      if (error !== null) feedback.showToast(error, 'danger');
    },
  };
  const listProps = {
    ...chosenProps,
    onChange: (items: unknown) => edits.chooseValue(field.prop, items),
  };

  switch (field.kind) {
    case 'text':
      return (
        <TextField
          {...typedProps}
          value={(value as string | undefined) ?? ''}
          maxLength={field.maxLength}
          multiline={field.isMultiline}
          isLiteral={field.prop === 'unit'}
        />
      );
    case 'number':
    case 'optionalNumber':
      return (
        <NumberField
          {...typedProps}
          value={value as number | undefined}
          isOptional={field.kind === 'optionalNumber'}
        />
      );
    case 'color':
      return <ColorField {...chosenProps} isOptional value={value as string | undefined} />;
    case 'switch':
      return <SwitchField {...chosenProps} value={value === true} />;
    case 'choice': {
      const options = field.options.map((option) => ({
        value: option.value,
        label: formatMessage({ key: option.labelKey }),
      }));
      const choiceProps = { ...chosenProps, options, value: value as string | number | undefined };
      const warning = translate(field.options.find((option) => option.value === value)?.warningKey);
      return (
        <View style={styles.group}>
          {options.length > MAX_SEGMENT_COUNT ? (
            <SelectField {...choiceProps} />
          ) : (
            <SegmentedField {...choiceProps} />
          )}
          {warning && <Notice tone="warning" icon="warning-amber" text={warning} />}
        </View>
      );
    }
    case 'panel':
      return (
        <SelectField
          {...chosenProps}
          placeholder={t('designer.properties.noPanel')}
          options={designer.document.panels.map(({ id, name }) => ({ value: id, label: name }))}
          value={value as string | undefined}
        />
      );
    case 'image':
      return <ImageField {...chosenProps} hasImage={Boolean(value)} />;
    case 'thresholds':
      return (
        <ThresholdsField
          {...listProps}
          designer={designer}
          widget={widgets[0]}
          tag={valueTag}
          thresholds={(value as Threshold[] | undefined) ?? []}
          maxCount={field.maxCount}
        />
      );
    case 'states':
      return (
        <StatesField
          {...listProps}
          states={(value as WidgetState[] | undefined) ?? []}
          minCount={field.minCount}
          maxCount={field.maxCount}
        />
      );
  }
}

const styles = StyleSheet.create({ group: { gap: spacing.sm } });
