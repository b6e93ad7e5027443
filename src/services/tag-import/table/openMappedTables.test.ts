import { importFiles } from '../../../../test/importFiles';
import { createTable } from './table';
import {
  guessTableMapping,
  listTableQuestions,
  suggestTableOptions,
  type TableOptions,
} from './tableOptions';

const importMap = (content: string | Uint8Array, table: Partial<TableOptions> = {}) =>
  importFiles({ 'map.csv': content }, 'ModbusTcp', { table });
const CLEAN_MAP =
  'Name,Address,Type,Scale,Unit\nWärme,40001,Int16,0.1,°C\nFlow,30003,Float,1,m³/h\n';
const GERMAN_MAP = CLEAN_MAP.replace(/,/g, ';').replace('0.1', '0,1');

test.each([
  ['semicolons and decimal commas', GERMAN_MAP],
  ['tabs', CLEAN_MAP.replace(/,/g, '\t')],
  ['other letter case', CLEAN_MAP.replace(/Name.*Unit|Int16|Float/g, (text) => text.toUpperCase())],
  ['CRLF and a byte order mark', `\ufeff${CLEAN_MAP.replace(/\n/g, '\r\n')}`],
  ['a Windows code page', Buffer.from(GERMAN_MAP, 'latin1')],
  ['UTF-16', Buffer.from(`\ufeff${CLEAN_MAP}`, 'utf16le')],
  [
    'title rows and empty rows',
    `Meter, type 3, rev. B\n\n${GERMAN_MAP.replace(/\n/g, '\n;;;;\n')}`,
  ],
  ['a repeated header', CLEAN_MAP.replace('Flow', 'Name,Address,Type,Scale,Unit\nFlow')],
  ['full-width digits', CLEAN_MAP.replace('0.1', '０.１')],
])('a map with %s gives the same tags', async (_name, content) => {
  const expected = await importMap(CLEAN_MAP);
  expect(expected.lines).toEqual(['Wärme 40001 Int16', 'Flow 30003 Float32']);
  expect(await importMap(content)).toEqual(expected);
});

test.each([
  ['3;40001;U16', 'fromZero', 'hr:40001'],
  ['03/06/16;10;U16', 'fromOne', 'hr:9'],
  ['0x04;001AH;U16', 'fromZero', 'ir:26'],
  ['4.0E+00;33.029;U16', 'fromZero', 'ir:33029'],
  ['Input register;12-13;U32', 'fromZero', 'ir:12'],
  ['3;5.15;Bool', 'fromOne', 'hr:4.15'],
  ['FC2;8;Bool', 'fromZero', 'di:8'],
] as const)('%s counting %s is %s', async (row, numbering, address) => {
  expect((await importMap(`Function;Register;Type\n${row}`, { numbering })).addresses).toEqual([
    address,
  ]);
});

test.each([
  ['10;V', 'divide', 0.1, 'V'],
  ['10;V', 'multiply', 10, 'V'],
  ['1/100;V', 'divide', 0.01, 'V'],
  [';0.01 kWh', 'divide', 0.01, 'kWh'],
  ['10;0,1V', 'divide', 0.1, 'V'],
  ['-;1/min', 'multiply', 1, '1/min'],
] as const)('scale and unit %s in mode %s', async (cells, scaleMode, scaleMul, unit) => {
  const { tags } = await importMap(`Address;Type;Gain;Unit\n40001;U16;${cells}`, { scaleMode });
  expect(tags).toMatchObject([{ scaleMul, unit }]);
});

test.each([
  ['A;3;1;U16;1.000;', 'A: ambiguousNumber'],
  ['A;3;1;U16;0;', 'A: zeroScale'],
  ['A;3;1;U16;100;0.1V', 'A: twoScales'],
  ['A;3;0;U16;;', 'A: registerZero'],
  ['A;3;1-2;Int;;', 'A: registerCount'],
  ['A;3;1;;;', 'A: noType'],
  ['A;43;1;U16;;', 'A: function'],
  ['A;3;70000;U16;;', 'A: prefixRange'],
  ['A;B;3;1;U16;1;V', '2: A: extraCells'],
])('%s is skipped as %s', async (row, expected) => {
  const text = `Name;Function;Register;Type;Scale;Unit\n${row}\nZ;3;9;U16;;`;
  expect((await importMap(text, { numbering: 'fromOne' })).skipped).toEqual([expected]);
});

test('rows of equal name stay separate tags', async () => {
  const { tags } = await importMap(
    'Name,Address,Type\nPower,40001,U16\nPOWER,40002,U16\nPower,40002,U16',
  );
  expect(tags.map(({ name }) => name)).toEqual(['Power', 'POWER (40002)', 'Power (40002 #2)']);
});

test('every row of a file longer than one slice is read once', async () => {
  const rows = Array.from({ length: 4500 }, (_, index) => `"T\n${index}",hr:${index},U16`);
  const { addresses } = await importMap(['Name,Address,Type', ...rows].join('\n'));
  expect(addresses).toEqual(rows.map((_, index) => `hr:${index}`));
});

test.each([
  ['Address,Type,Scale', '40001,U16,1', []],
  ['Function,Address,Type', '3,40001,U16', ['numbering']],
  ['Address,Type,Gain', '000C,U16,10', ['radix', 'numbering', 'scaleMode']],
  ['Name,Address', 'A,hr:1', ['defaultDataType']],
])('%s with %s leaves open %j', (header, row, expected) => {
  const table = createTable([header.split(','), row.split(',')], {
    name: '',
    block: '',
    hasDecimalPoint: true,
  });
  const options = suggestTableOptions(table, 0, guessTableMapping(table, 'ModbusTcp'));
  const questions = listTableQuestions(table, options, 'ModbusTcp');
  expect(questions.filter((question) => options[question] === undefined)).toEqual(expected);
});
