// Builds the i18next instance. It imports no React, so the probe command uses it too.
import { createInstance, type i18n } from 'i18next';
import { en, type Catalog } from './en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: Catalog };
  }
}

export function createI18n(language = 'en'): i18n {
  const instance = createInstance();
  void instance.init({
    lng: language,
    fallbackLng: 'en',
    resources: { en: { translation: en } },
    initAsync: false,
    showSupportNotice: false,
    // React Native renders strings as text, never as markup.
    interpolation: { escapeValue: false },
  });
  return instance;
}
