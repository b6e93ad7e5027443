// A TextField inside a FormProvider.
import type { ReactElement } from 'react';
import { TextField, type TextFieldProps } from './TextField';
import { useFormField } from './useFormField';

export function FormTextField({
  name,
  ...fieldProps
}: Omit<TextFieldProps, 'value' | 'onChange'> & { name: string }): ReactElement {
  const field = useFormField<string>(name);
  return <TextField {...field} value={field.value ?? ''} {...fieldProps} />;
}
