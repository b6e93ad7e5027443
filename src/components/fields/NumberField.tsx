// A number input that keeps what was typed, also while it is not a number.
import { useState, type ReactElement } from 'react';
import { Platform } from 'react-native';
import { parseNumber } from '../../domain/parseNumber';
import { useLocale } from '../../hooks/useLocale';
import { TextField, type TextFieldProps } from './TextField';

export interface NumberFieldProps extends Omit<TextFieldProps, 'value' | 'onChange'> {
  value: number | undefined;
  /** NaN for text that is not a number. Empty text is undefined if isOptional, else NaN. */
  onChange(value: number | undefined): void;
  isOptional?: boolean;
  /** Shows a keypad without sign and separator. */
  isNaturalNumber?: boolean;
}

// The numeric keypads of iOS have no minus sign.
const SIGNED_KEYBOARD = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

export function NumberField(props: NumberFieldProps): ReactElement {
  const { value, onChange, isOptional, isNaturalNumber, ...fieldProps } = props;
  const { decimalSeparator } = useLocale();
  const formatValue = (): string =>
    value === undefined || Number.isNaN(value) ? '' : String(value).replace('.', decimalSeparator);
  const parseText = (text: string): number | undefined =>
    isOptional && text.trim() === '' ? undefined : (parseNumber(text) ?? NaN);

  const [text, setText] = useState(formatValue);
  const [previousValue, setPreviousValue] = useState(value);
  if (!Object.is(value, previousValue)) {
    setPreviousValue(value);
    if (!Object.is(value, parseText(text))) setText(formatValue());
  }

  return (
    <TextField
      isLiteral
      selectTextOnFocus
      keyboardType={isNaturalNumber ? 'number-pad' : SIGNED_KEYBOARD}
      {...fieldProps}
      value={text}
      onChange={(nextText) => {
        setText(nextText);
        onChange(parseText(nextText));
      }}
    />
  );
}
