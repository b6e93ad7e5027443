// The languages of the app, with their conventions for numbers and dates.
import type { Locale } from 'date-fns';
import { de } from 'date-fns/locale/de';
import { enGB } from 'date-fns/locale/en-GB';
import { es } from 'date-fns/locale/es';
import { fr } from 'date-fns/locale/fr';

export interface LanguageInfo {
  /** In the language itself. */
  name: string;
  decimalSeparator: '.' | ',';
  dateLocale: Locale;
}

export const LANGUAGES = {
  en: { name: 'English', decimalSeparator: '.', dateLocale: enGB },
  de: { name: 'Deutsch', decimalSeparator: ',', dateLocale: de },
  fr: { name: 'Français', decimalSeparator: ',', dateLocale: fr },
  es: { name: 'Español', decimalSeparator: ',', dateLocale: es },
} satisfies Record<string, LanguageInfo>;

export type Language = keyof typeof LANGUAGES;

export const LANGUAGE_CODES = Object.keys(LANGUAGES) as Language[];

/** The first of the preferred language codes that the app has, or English. */
export function selectLanguage(preferredCodes: readonly (string | null)[]): Language {
  return (
    preferredCodes.find((code): code is Language => code !== null && code in LANGUAGES) ?? 'en'
  );
}
