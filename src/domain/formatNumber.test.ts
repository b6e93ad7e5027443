import { formatNumber } from './formatNumber';

test.each([
  [-0.04, 1, '0.0'],
  [1.005, 2, '1.01'],
  [2.5, 0, '3'],
  [-2.5, 0, '-3'],
  [12, 2, '12.00'],
  [Number.MAX_SAFE_INTEGER, 0, '9007199254740991'],
  [3.4e38, 1, '3.400e+38'],
  [0.1 + 0.2, undefined, '0.3'],
])('%d with decimals %s shows %s', (value, decimals, expectedText) => {
  expect(formatNumber(value, decimals)).toBe(expectedText);
});

test('the decimal separator is the given one', () => {
  expect(formatNumber(1234.5, 1, ',')).toBe('1234,5');
});
