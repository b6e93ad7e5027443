import fc from 'fast-check';
import { importFiles, readFixture } from '../../../../test/importFiles';

const formatBlock = (members: string, header = '') =>
  `DATA_BLOCK "B"\n${header}\nVERSION : 0.1\nSTRUCT\n${members}\nEND_STRUCT;\nBEGIN\nEND_DATA_BLOCK\n`;
const formatType = (name: string, members: string) =>
  `TYPE "${name}"\nSTRUCT\n${members}\nEND_STRUCT;\nEND_TYPE\n`;
const importSource = (text: string, answers = {}) => importFiles({ 'a.db': text }, 'S7', answers);
const formatOffsets = (addresses: string[]) =>
  addresses.map((address) => address.slice(6)).join(' ');

test('the sample block with its PLC data type', async () => {
  const files = { 'a.db': readFixture('tia-station.db'), 'a.udt': readFixture('tia-pump.udt') };
  expect((await importFiles(files, 'S7')).lines).toEqual([
    'Station.Auto DB7.DBX0.0 Bool',
    'Station.Step DB7.DBB1 UInt8',
    'Station.P1.Running DB7.DBX2.0 Bool',
    'Station.P1.Fault DB7.DBX2.1 Bool',
    'Station.P1.Speed DB7.DBD4 Float32',
    'Station.P1.Start count DB7.DBW8 Int16',
    'Station.Levels[1] DB7.DBW10 Int16',
    'Station.Levels[2] DB7.DBW12 Int16',
    'Station.Batch DB7.DBB14 String',
    'Station.Setpoint DB7.DBD22 Float32',
  ]);
});

test.each([
  ['a : Bool; b : Array[0..2] of Bool; c : Bool;', 'X0.0 X2.0 X2.1 X2.2 X4.0'],
  ['a : Byte; b : Array[-1..1] of Byte; c : Byte;', 'B0 B2 B3 B4 B6'],
  ['a : Array[1..2] of Struct x : Byte; END_STRUCT; b : Bool;', 'B0 B2 X4.0'],
  ['a : Array[0..1] of String[3]; b : Byte;', 'B0 B6 B12'],
  ['a : Array[0..1, 1..2] of Int; b : Int;', 'W0 W2 W4 W6 W8'],
  ['a : Bool; b : LReal; c : String; d : Bool;', 'X0.0 B2 B10 X266.0'],
  ['a : DTL; b : Date_And_Time; c : WString[3]; d : S5Time; e : Int;', 'W32'],
])('%s', async (members, expected) => {
  expect(formatOffsets((await importSource(formatBlock(members))).addresses)).toBe(expected);
});

test.each([
  ['b : "Absent";', 'unknownSize'],
  ['b : Array[0.."MAX"] of Int;', 'unknownBounds'],
  ['b : Array[0..1, 0..2] of Bool;', 'rowPadding'],
])('%s is skipped with everything after it', async (member, reason) => {
  const { addresses, skipped } = await importSource(
    formatBlock(`s : Struct a : Int; ${member} END_STRUCT; c : Int;`),
  );
  expect(addresses).toEqual(['DB7.DBW0']);
  expect(skipped).toEqual([`B.s.b: ${reason}`, `B.c: ${reason}`]);
});

test('a byte after a string of odd length gets no guessed offset', async () => {
  const { skipped } = await importSource(formatBlock('a : String[5]; b : Byte; c : Int;'));
  expect(skipped).toEqual(['B.b: stringPadding', 'B.c: stringPadding']);
});

test('attributes, comments and initial values do not become members', async () => {
  const members = `a { ExternalWritable := 'False'; S7_SetPoint := 'True'} : String[2] := ';$''; // b : Int;
    (* c : Int; *)
    "d // e" : Array[0..1] of TOD := [2(TOD#12:00:00)];`;
  const { tags } = await importSource(formatBlock(members, "TITLE = it's a STRUCT"));
  expect(tags).toMatchObject([
    { name: 'B.a', description: 'b : Int;' },
    { name: 'B.d // e[0]', address: 'DB7.DBD4' },
    { name: 'B.d // e[1]', address: 'DB7.DBD8' },
  ]);
});

test('a STEP 7 source brings its own block number', async () => {
  const text =
    'TYPE UDT 2\nSTRUCT a : INT ; END_STRUCT ;\nEND_TYPE\nDATA_BLOCK DB 12\nTITLE =\nUDT 2\nBEGIN\nEND_DATA_BLOCK';
  expect((await importSource(text)).lines).toEqual(['DB12.a DB12.DBW0 Int16']);
});

test.each([
  ['optimized', formatBlock('a : Int;', "{ S7_Optimized_Access := 'TRUE' }")],
  [
    'recursiveType',
    formatType('T', 'a : "U";') +
      formatType('U', 'a : Array[0..1] of "T";') +
      formatBlock('a : "T";'),
  ],
  [
    'twoVersions',
    formatType('T', 'a : Int;') + formatType('T', 'a : Real;') + formatBlock('a : "T";'),
  ],
  ['noDataBlock', formatType('T', 'a : Int;')],
  ['sourceSyntax', formatBlock('a : Int := 1\nb : Int;')],
  ['nesting', formatBlock('a : Struct '.repeat(5000))],
])('refuses with %s', (key, text) =>
  expect(importSource(text)).rejects.toMatchObject({ reason: { key: `tagImport.refusal.${key}` } }),
);

test('a large array stays closed until a range of it is opened', async () => {
  const text = formatBlock('a : Array[1..60000] of DInt; b : Int;');
  expect(await importSource(text)).toMatchObject({
    groups: ['B.a[1]…[60000]'],
    addresses: ['DB7.DBW240000'],
  });
  const opened = await importSource(text, {
    openedGroupKeys: ['b/a[1]…[60000]', 'b/a[1001]…[2000]'],
  });
  expect(opened.lines).toHaveLength(1001);
  expect(opened.lines[0]).toBe('B.a[1001] DB7.DBD4000 Int32');
});

test('members never overlap, and wide ones start on an even byte', async () => {
  const bitCounts = { Bool: 1, Byte: 8, Int: 16, Real: 32, LReal: 64 };
  await fc.assert(
    fc.asyncProperty(
      fc.array(fc.constantFrom(...Object.entries(bitCounts)), { minLength: 1 }),
      async (types) => {
        const { addresses } = await importSource(
          formatBlock(types.map(([name], index) => `m${index} : ${name};`).join('\n')),
        );
        let endOffset = 0;
        types.forEach(([, bitCount], index) => {
          const [byteOffset, bitIndex = 0] = addresses[index]!.slice(7).split('.').map(Number);
          const offset = byteOffset! * 8 + bitIndex;
          expect(offset).toBeGreaterThanOrEqual(endOffset);
          expect(offset % Math.min(bitCount, 16)).toBe(0);
          endOffset = offset + bitCount;
        });
      },
    ),
  );
});
