import { de } from 'date-fns/locale/de';
import { enGB } from 'date-fns/locale/en-GB';
import { formatSampleValue, formatTimeTicks } from './chartLabels';

test.each([
  [Math.fround(21.3), '21,3'],
  [4_294_967_295, '4294967295'],
  [1_234_567.25, '1234567,25'],
  [-0.00012345678, '-0,000123457'],
])('%d shows as %s', (value, expectedText) => {
  expect(formatSampleValue(value, ',')).toBe(expectedText);
});

test('the tick at midnight shows the date, in the language', () => {
  const ticks = [new Date(2026, 9, 4, 18), new Date(2026, 9, 5)];
  expect(formatTimeTicks(ticks, de)).toEqual(['18:00', '5 Okt.']);
});

test('all ticks show seconds if one needs them', () => {
  const ticks = [new Date(2026, 9, 4, 18, 0, 0), new Date(2026, 9, 4, 18, 0, 30)];
  expect(formatTimeTicks(ticks, enGB)).toEqual(['18:00:00', '18:00:30']);
});
