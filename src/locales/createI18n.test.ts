import { createExamples } from '../examples/createExamples';
import { migrateProjectDocument } from '../domain/migrateProjectDocument';
import { createI18n } from './createI18n';
import { en } from './en';
import { formatMessage } from './formatMessage';
import { LANGUAGE_CODES } from './languages';

function listPlaceholders(tree, prefix = '') {
  return Object.entries(tree).flatMap(([key, value]) => {
    if (key.endsWith('_many')) return [];
    if (typeof value !== 'string') return listPlaceholders(value, `${prefix}${key}.`);
    return (value.match(/{{.*?}}/g) ?? []).map((placeholder) => `${prefix}${key} ${placeholder}`);
  });
}

describe.each(LANGUAGE_CODES.filter((language) => language !== 'en'))('%s', (language) => {
  const i18n = createI18n(language);

  test('has the English placeholders in every text', () => {
    const catalog = i18n.getResourceBundle(language, 'translation');
    expect(listPlaceholders(catalog).sort()).toEqual(listPlaceholders(en).sort());
  });

  test('makes examples that are valid documents', () => {
    const documents = createExamples(i18n).map(({ document }) => document);
    expect(documents.map((document) => migrateProjectDocument(document))).toEqual(documents);
  });
});

test.each([
  ['de', 1, '1 Verbindung'],
  ['de', 0, '0 Verbindungen'],
  ['fr', 0, '0 connexion'],
  ['fr', 1_000_000, '1000000 connexions'],
  ['es', 1_000_000, '1000000 conexiones'],
])('%s selects the plural form for a count of %d', (language, count, expectedText) => {
  expect(createI18n(language).t('connections.count', { count })).toBe(expectedText);
});

test.each([
  ['en', 'Enter a value from -0.5 to 27648.25.'],
  ['de', 'Geben Sie einen Wert von -0,5 bis 27648,25 ein.'],
  ['fr', 'Saisissez une valeur de -0,5 à 27648,25.'],
  ['es', 'Introduzca un valor de -0,5 a 27648,25.'],
])('%s writes numbers with its decimal separator and no grouping', (language, expectedText) => {
  const message = { key: 'runtime.write.outOfRange', params: { min: -0.5, max: 27648.25 } };
  expect(formatMessage(createI18n(language), message)).toBe(expectedText);
});

test('numbers follow a change of language', async () => {
  const i18n = createI18n('en');
  await i18n.changeLanguage('de');
  expect(i18n.t('settings.milliseconds', { value: 1.5 })).toBe('1,5 ms');
});

test('a string parameter keeps its points', () => {
  expect(createI18n('de').t('tags.form.addressExample', { example: '40005.3' })).toBe(
    'Zum Beispiel 40005.3',
  );
});

test.each([
  ['en', '20,000 MB'],
  ['de', '20.000 MB'],
])('%s groups digits in a placeholder with the number format', (language, expectedText) => {
  expect(createI18n(language).t('trends.settings.megabytes', { value: 20_000 })).toBe(expectedText);
});
