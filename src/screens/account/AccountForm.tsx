// A form that sends one request. A refusal is shown in it, and what was typed stays.
import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement, type ReactNode } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { z } from 'zod';
import { Button, type ButtonProps } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { useAppServices } from '../../hooks/useAppServices';
import { accountFieldSchemas, type AccountFieldName } from '../../services/sync/accountSchemas';
import { AccountField } from './AccountField';

type FormValues = Record<string, string>;

interface AccountFormProps<Name extends AccountFieldName> {
  fields: readonly Name[];
  labels?: Partial<Record<Name, string>>;
  initialValues?: Partial<Record<Name, string>>;
  submitLabel: string;
  submitVariant?: ButtonProps['variant'];
  onSubmit(values: Record<Name, string>): Promise<void>;
  /** Between the fields and the button. */
  children?: ReactNode;
  /** Below the button. getValue returns what is typed in a field, unchecked. */
  renderLinks?(getValue: (name: Name) => string): ReactNode;
}

export function AccountForm<Name extends AccountFieldName>(
  props: AccountFormProps<Name>,
): ReactElement {
  const { fields, labels, initialValues, submitLabel, submitVariant, onSubmit } = props;
  const { feedback } = useAppServices();
  const [failure, setFailure] = useState<string | null>(null);
  const schema = z.object(
    Object.fromEntries(fields.map((name) => [name, accountFieldSchemas[name]])),
  ) as z.ZodType<FormValues, FormValues>;
  const form = useForm<FormValues>({
    resolver: zodResolver(schema),
    defaultValues: Object.fromEntries(fields.map((name) => [name, initialValues?.[name] ?? ''])),
  });
  const { isSubmitting } = form.formState;

  const submitValues = form.handleSubmit(async (values) => {
    setFailure(null);
    await onSubmit(values as Record<Name, string>).catch((error) =>
      setFailure(feedback.describeError(error)),
    );
  });
  function submit(): void {
    if (!isSubmitting) void submitValues();
  }

  return (
    <FormProvider {...form}>
      {fields.map((name, index) => {
        const nextName: string | undefined = fields[index + 1];
        return (
          <AccountField
            key={name}
            name={name}
            label={labels?.[name]}
            isLast={!nextName}
            onSubmit={nextName ? () => form.setFocus(nextName) : submit}
          />
        );
      })}
      {props.children}
      {failure && <Notice tone="danger" icon="error" text={failure} />}
      <Button variant={submitVariant} label={submitLabel} isBusy={isSubmitting} onPress={submit} />
      {props.renderLinks?.((name) => form.getValues()[name] ?? '')}
    </FormProvider>
  );
}
