// The i18next formatter plugin. The built-in one formats only placeholders that name a format,
// so a limit of 0.5 would keep its point in German.
import type { FormatterModule } from 'i18next';
import { LANGUAGES, selectLanguage } from './languages';

function rejectCustomFormat(name: string): never {
  throw new Error(`format "${name}" cannot be added at run time; add it to formatValue`);
}

/** Only `{{value, number}}` groups digits, because ports and addresses are numbers too. */
function formatValue(value: unknown, format?: string, languageCode?: string): unknown {
  if (typeof value !== 'number') return value;
  const language = selectLanguage([languageCode ?? null]);
  if (format === 'number') return value.toLocaleString(language);
  return String(value).replace('.', LANGUAGES[language].decimalSeparator);
}

export function createFormatter(): FormatterModule {
  return {
    type: 'formatter',
    init: () => undefined,
    add: rejectCustomFormat,
    addCached: rejectCustomFormat,
    // i18next converts other types itself, and needs undefined to detect a missing parameter.
    format: formatValue as FormatterModule['format'],
  };
}
