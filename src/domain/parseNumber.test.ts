import fc from 'fast-check';
import { parseNumber } from './parseNumber';

test.each([
  ['12.5', 12.5],
  ['12,5', 12.5],
  [' -3 ', -3],
  [',5', 0.5],
  ['7.', 7],
  ['1e-7', 1e-7],
])('%j is %d', (text, expected) => {
  expect(parseNumber(text)).toBe(expected);
});

test.each(['', ' ', '-', '.', '1.2.3', '1,234.5', '0x10', '1 000', 'Infinity', '1e999'])(
  '%j is refused',
  (text) => {
    expect(parseNumber(text)).toBeNull();
  },
);

test('every finite number parses back from its text, with either separator', () => {
  fc.assert(
    fc.property(fc.double({ noNaN: true, noDefaultInfinity: true }), (value) => {
      expect(parseNumber(String(value).replace('.', ','))).toBe(value + 0);
    }),
  );
});
