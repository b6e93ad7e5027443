import { selectLanguage } from './languages';

test('selects the first preferred language that the app has', () => {
  expect(selectLanguage(['it', null, 'fr', 'de'])).toBe('fr');
});

test('selects English when the app has no preferred language', () => {
  expect(selectLanguage(['it'])).toBe('en');
});
