// How the current language writes numbers and dates.
import { useTranslation } from 'react-i18next';
import { LANGUAGES, selectLanguage, type LanguageInfo } from '../locales/languages';

export function useLocale(): LanguageInfo {
  return LANGUAGES[selectLanguage([useTranslation().i18n.language])];
}
