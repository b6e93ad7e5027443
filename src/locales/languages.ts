// The languages of the app, with their conventions for numbers and dates.
import type { Locale } from 'date-fns';
import { enGB } from 'date-fns/locale/en-GB';

export interface LanguageInfo {
  /** In the language itself. */
  name: string;
  decimalSeparator: '.' | ',';
  dateLocale: Locale;
}

export const LANGUAGES = {
  en: { name: 'English', decimalSeparator: '.', dateLocale: enGB },
} satisfies Record<string, LanguageInfo>;

export type Language = keyof typeof LANGUAGES;

export const LANGUAGE_CODES = Object.keys(LANGUAGES) as Language[];

/** The first of the preferred language codes that the app has, or English. */
export function selectLanguage(preferredCodes: readonly (string | null)[]): Language {
  return (
    preferredCodes.find((code): code is Language => code !== null && code in LANGUAGES) ?? 'en'
  );
}
