// "5 minutes ago", in the current language.
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { useTranslation } from 'react-i18next';
import { useAppServices } from './useAppServices';
import { useLocale } from './useLocale';

const MINUTE_MS = 60_000;

export function useRelativeTime(): (time: number | string) => string {
  const { t } = useTranslation();
  const { clock } = useAppServices();
  const { dateLocale } = useLocale();
  return (time) => {
    const nowMs = clock.getWallMs();
    if (Math.abs(nowMs - new Date(time).getTime()) < MINUTE_MS) return t('app.justNow');
    return formatDistanceStrict(time, nowMs, { addSuffix: true, locale: dateLocale });
  };
}
