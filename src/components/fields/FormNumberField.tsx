// A NumberField inside a FormProvider.
import type { ReactElement } from 'react';
import { NumberField, type NumberFieldProps } from './NumberField';
import { useFormField } from './useFormField';

export function FormNumberField({
  name,
  ...fieldProps
}: Omit<NumberFieldProps, 'value' | 'onChange'> & { name: string }): ReactElement {
  return <NumberField {...useFormField<number | undefined>(name)} {...fieldProps} />;
}
