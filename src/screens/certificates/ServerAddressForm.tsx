// Asks for the host and port that an imported certificate is trusted for.
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Button } from '../../components/Button';
import { FormNumberField } from '../../components/fields/FormNumberField';
import { FormTextField } from '../../components/fields/FormTextField';
import { hostSchema, portSchema } from '../../domain/connection';
import { OPC_UA_DEFAULT_PORT } from '../../domain/params/opcUaParams';

const formSchema = z.object({ host: hostSchema, port: portSchema });

interface ServerAddressFormProps {
  onSubmit(endpoint: z.infer<typeof formSchema>): void;
}

export function ServerAddressForm({ onSubmit }: ServerAddressFormProps): ReactElement {
  const { t } = useTranslation();
  const defaultValues = { host: '', port: OPC_UA_DEFAULT_PORT };
  const form = useForm({ resolver: zodResolver(formSchema), defaultValues });
  return (
    <FormProvider {...form}>
      <FormTextField
        isLiteral
        name="host"
        inputMode="url"
        label={t('certificates.import.host')}
        help={t('certificates.import.hostHelp')}
      />
      <FormNumberField isNaturalNumber name="port" label={t('certificates.import.port')} />
      <Button
        label={t('certificates.import.next')}
        onPress={form.handleSubmit((endpoint) => onSubmit(endpoint))}
      />
    </FormProvider>
  );
}
