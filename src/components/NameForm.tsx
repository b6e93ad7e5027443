// The content of a NameSheet.
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { nameSchema } from '../domain/fieldSchemas';
import { Button } from './Button';
import { FormTextField } from './fields/FormTextField';

const formSchema = z.object({ name: nameSchema });

export interface NameFormProps {
  initialName: string;
  submitLabel: string;
  onSubmit(name: string): void | Promise<void>;
}

export function NameForm({ initialName, submitLabel, onSubmit }: NameFormProps): ReactElement {
  const { t } = useTranslation();
  const form = useForm({ resolver: zodResolver(formSchema), defaultValues: { name: initialName } });
  const submit = form.handleSubmit(({ name }) => onSubmit(name));
  return (
    <FormProvider {...form}>
      <FormTextField
        name="name"
        label={t('app.nameLabel')}
        autoFocus
        selectTextOnFocus
        enterKeyHint="done"
        onSubmitEditing={() => void submit()}
      />
      <Button label={submitLabel} isBusy={form.formState.isSubmitting} onPress={submit} />
    </FormProvider>
  );
}
