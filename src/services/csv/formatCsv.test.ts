import fc from 'fast-check';
import Papa from 'papaparse';
import { formatCsv, unescapeFormula } from './formatCsv';

test('starts with a byte order mark and quotes separators', () => {
  expect(
    formatCsv([
      ['a,b', 1, null],
      ['"c"', true, undefined],
    ]),
  ).toBe('\ufeff"a,b",1,\r\n"""c""",true,\r\n');
});

test.each(['=A1+K2', '+1+1', '-B1', '@SUM(A1)'])('keeps %s as text', (text) => {
  expect(formatCsv([[text]])).toBe(`\ufeff'${text}\r\n`);
});

test('leaves negative numbers as numbers', () => {
  expect(formatCsv([[-1.5, '-2.5', '-1e-7']])).toBe('\ufeff-1.5,-2.5,-1e-7\r\n');
});

test('any text can be read back', () => {
  const textArbitrary = fc.string({ unit: fc.constantFrom(...`'=-@1a,"\n `) });
  fc.assert(
    fc.property(textArbitrary, (text) => {
      const { data } = Papa.parse<string[]>(formatCsv([['id', text]]), {
        delimiter: ',',
        newline: '\r\n',
      });
      expect(unescapeFormula(data[0]![1]!)).toBe(text);
    }),
  );
});
