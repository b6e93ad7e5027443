// One choice out of too many for a segmented control.
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { FieldProps } from './FieldFrame';
import { OptionSheet } from './OptionSheet';
import { PickerField } from './PickerField';
import type { SegmentedControlProps } from './SegmentedControl';

export function SelectField<Value>({
  help,
  error,
  placeholder,
  ...optionProps
}: FieldProps & SegmentedControlProps<Value> & { placeholder?: string }): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = optionProps.options.find((option) => option.value === optionProps.value);
  return (
    <>
      <PickerField
        label={optionProps.label}
        help={help}
        error={error}
        valueText={selectedOption?.label ?? placeholder ?? t('app.choose')}
        isPlaceholder={!selectedOption}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <OptionSheet {...optionProps} onClose={() => setIsOpen(false)} />}
    </>
  );
}
