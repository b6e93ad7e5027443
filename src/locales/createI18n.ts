// Builds the i18next instance. It imports no React, so the probe command uses it too.
// Without Intl.PluralRules, which Hermes lacks, i18next applies English plural rules.
import 'intl-pluralrules';
import { createInstance, type i18n } from 'i18next';
import { addManyPlurals } from './addManyPlurals';
import { createFormatter } from './createFormatter';
import { de } from './de';
import { en, type Catalog } from './en';
import { es } from './es';
import { fr } from './fr';
import type { Language } from './languages';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: Catalog };
  }
}

export function createI18n(language = 'en'): i18n {
  const resources: Record<Language, { translation: object }> = {
    en: { translation: en },
    de: { translation: de },
    fr: { translation: addManyPlurals(fr) },
    es: { translation: addManyPlurals(es) },
  };
  const instance = createInstance().use(createFormatter());
  void instance.init({
    lng: language,
    fallbackLng: 'en',
    resources,
    initAsync: false,
    showSupportNotice: false,
    interpolation: {
      // React Native renders strings as text, never as markup.
      escapeValue: false,
      // Placeholders that name no format also go through the formatter.
      alwaysFormat: true,
    },
  });
  return instance;
}
