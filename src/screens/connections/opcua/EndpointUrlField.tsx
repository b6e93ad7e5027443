// One field for the server's URL, which sets the connection's host, port and endpoint URL.
import { useState, type ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextField } from '../../../components/fields/TextField';
import { useFormField } from '../../../components/fields/useFormField';
import {
  formatHostAndPort,
  OPC_UA_DEFAULT_PORT,
  parseEndpointUrl,
} from '../../../domain/params/opcUaParams';

export function EndpointUrlField(): ReactElement {
  const { t } = useTranslation();
  const { trigger } = useFormContext();
  const { ref: inputRef, ...host } = useFormField<string>('host');
  const port = useFormField<number>('port');
  const endpointUrl = useFormField<string | undefined>('params.endpointUrl');
  // The socket goes to host and port, so the field shows them even if the stored URL differs.
  const [text, setText] = useState(() => {
    const path = parseEndpointUrl(endpointUrl.value ?? '')?.path ?? '';
    const address = formatHostAndPort({ host: host.value ?? '', port: port.value });
    return host.value ? `opc.tcp://${address}${path}` : '';
  });

  function changeText(nextText: string): void {
    const parsed = parseEndpointUrl(nextText);
    setText(nextText);
    host.onChange(parsed?.host ?? '');
    port.onChange(parsed?.port ?? OPC_UA_DEFAULT_PORT);
    endpointUrl.onChange(parsed?.endpointUrl ?? '');
    // The form revalidates by itself only after a submit, not after "Find endpoints".
    if (host.error || port.error) void trigger(['host', 'port']);
  }

  return (
    <TextField
      isLiteral
      ref={inputRef}
      inputMode="url"
      label={t('opcUa.form.endpointUrl')}
      placeholder="opc.tcp://192.168.1.10:4840"
      error={host.error ? t('opcUa.form.endpointUrlRule') : (port.error ?? endpointUrl.error)}
      value={text}
      onChange={changeText}
    />
  );
}
