// A TSAP, typed as Siemens tools show it and stored as a number.
import { useState, type ReactElement } from 'react';
import { TextField } from '../../components/fields/TextField';
import { useFormField } from '../../components/fields/useFormField';
import { formatTsap, parseTsap } from '../../drivers/s7/tsap';

export function TsapField({ name, label }: { name: string; label: string }): ReactElement {
  const field = useFormField<number>(name);
  const [typedText, setTypedText] = useState('');
  const isTypedValue = Object.is(parseTsap(typedText) ?? NaN, field.value);
  return (
    <TextField
      {...field}
      isLiteral
      label={label}
      value={isTypedValue ? typedText : formatTsap(field.value)}
      onChange={(text) => {
        setTypedText(text);
        field.onChange(parseTsap(text) ?? NaN);
      }}
    />
  );
}
