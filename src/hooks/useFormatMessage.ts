// Translates a Message from a pure module.
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import type { Message } from '../domain/message';
import { formatMessage } from '../locales/formatMessage';

export function useFormatMessage(): (message: Message) => string {
  const { i18n } = useTranslation();
  return useCallback((message) => formatMessage(i18n, message), [i18n]);
}
