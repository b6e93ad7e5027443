// Connects a field to the surrounding react-hook-form form, whose errors are catalog keys.
import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { MessageKey } from '../../domain/message';
import { formatMessage } from '../../locales/formatMessage';

export interface FormField<Value> {
  value: Value;
  onChange(value: Value): void;
  error: string | undefined;
  /** Lets the form focus, and so reveal, the first refused field. */
  ref(instance: unknown): void;
}

export function useFormField<Value>(name: string): FormField<Value> {
  const { i18n } = useTranslation();
  const { field, fieldState } = useController({ name });
  // field.value falls back to the default value when an optional field is emptied.
  const value = useFormContext().getValues(name) as Value;
  const message = fieldState.error?.message;
  const error =
    message && i18n.exists(message) ? formatMessage(i18n, { key: message as MessageKey }) : message;
  return { value, onChange: field.onChange, error, ref: field.ref };
}
