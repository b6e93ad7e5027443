// The TextFormatter of the current language.
import { format } from 'date-fns/format';
import { isSameDay } from 'date-fns/isSameDay';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppServices } from '../../hooks/useAppServices';
import { useFormatMessage } from '../../hooks/useFormatMessage';
import { useLocale } from '../../hooks/useLocale';
import type { TextFormatter } from '../../services/alarms/alarmTexts';

export function useTextFormatter(): TextFormatter {
  const { t } = useTranslation();
  const { clock } = useAppServices();
  const { dateLocale, decimalSeparator } = useLocale();
  const formatMessage = useFormatMessage();
  return useMemo(
    () => ({
      t,
      formatMessage,
      decimalSeparator,
      formatTime: (timeMs) =>
        format(timeMs, isSameDay(timeMs, clock.getWallMs()) ? 'pp' : 'P pp', {
          locale: dateLocale,
        }),
    }),
    [clock, dateLocale, decimalSeparator, formatMessage, t],
  );
}
