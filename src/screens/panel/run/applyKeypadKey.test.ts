import { applyKeypadKey, type KeypadKey } from './applyKeypadKey';

test.each([
  ['1 2 . 5', '12.5'],
  ['. 5', '0.5'],
  ['1 . . 5 .', '1.5'],
  ['0 0 7', '7'],
  ['± . 5', '-0.5'],
  ['4 ± 2', '-42'],
  ['4 ± ±', '4'],
  ['1 2 backspace backspace backspace', ''],
  ['9 '.repeat(20).trim(), '9'.repeat(16)],
])('the keys %s give "%s"', (keys, expectedText) => {
  expect((keys.split(' ') as KeypadKey[]).reduce(applyKeypadKey, '')).toBe(expectedText);
});
