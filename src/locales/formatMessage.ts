// Turns a Message from a pure module into text in the current language.
import type { i18n } from 'i18next';
import type { Message } from '../domain/message';

export function formatMessage(instance: i18n, message: Message): string {
  const translate = instance.t as (key: string, params?: Message['params']) => string;
  return translate(message.key, message.params);
}
