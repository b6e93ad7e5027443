import { importFiles, readFixture } from '../../../test/importFiles';
import type { Protocol } from '../../domain/connection';

const importRows = (protocol: Protocol, ...rows: string[]) =>
  importFiles(
    { 'k.csv': ['Tag Name,Address,Data Type,Client Access,Scaling', ...rows].join('\n') },
    protocol,
  );

test('S7 arrays advance by the size of their element', async () => {
  const { addresses } = await importRows(
    'S7',
    'A,"DB1,X0.7[2]",Boolean Array',
    'B,"DB1,INT4[2]",Short Array',
  );
  expect(addresses).toEqual(['DB1.DBX0.7', 'DB1.DBX1.0', 'DB1.DBW4', 'DB1.DBW6']);
});

test('an array whose elements have their own rows is not expanded', async () => {
  const { lines, skipped } = await importRows(
    'S7',
    'A,"DB1,X2[8]",Boolean Array',
    'A[1],"DB1,X2.0",Boolean',
  );
  expect(lines).toEqual(['A[1] DB1.DBX2.0 Bool']);
  expect(skipped).toEqual(['A: arrayWithElements']);
});

test('the raw range of an integer can have a thousands separator', async () => {
  const text = readFixture('kepware-s7.csv').toString().replace('27648', '"27,648"');
  expect((await importFiles({ 'k.csv': text }, 'S7')).tags[1]!.scaleMul).toBe(100 / 27_648);
});

test('rows that would be misread are skipped', async () => {
  const { skipped } = await importRows(
    'S7',
    'A,"DB1,W0.3",Boolean',
    'B,"DB1,TIME4",String',
    'C,MW2,BCD',
    'D,MW4,Word,RO,Square Root',
  );
  expect(skipped).toEqual(['A: kepwareAddress', 'B: kepwareAddress', 'C: type', 'D: scaling']);
});

test('quotes in a description are not escaped', async () => {
  const text =
    'Tag Name,Address,Data Type,Client Access,Description\n"A","DB1,W0",Word,RO,"all are "0""\n"B",MW2,Word,RO,"a ""b"", c"';
  const { tags } = await importFiles({ 'k.csv': text }, 'S7');
  expect(tags.map(({ description }) => description)).toEqual(['all are "0"', 'a "b", c']);
});

test('Logix names, members, elements and bits', async () => {
  const { lines } = await importRows(
    'Logix',
    'A,Line_Speed,Float',
    'B,PROGRAM:Main.Motor.Running,Boolean',
    'C,"Grid[1,2]",Long',
    'D,Flags.3,Boolean',
  );
  expect(lines).toEqual([
    'A Line_Speed Float32',
    'B PROGRAM:Main.Motor.Running Bool',
    'C Grid[1,2] Int32',
    'D Flags.3 Bool',
  ]);
});

test('a Logix array and a string with a length are skipped', async () => {
  const { lines, skipped } = await importRows(
    'Logix',
    'A,Line_Speed,Float',
    'B,Step,Short',
    'C,Counts[0]{4},Long Array',
    'D,Label.DATA/82,String',
  );
  expect(lines).toHaveLength(2);
  expect(skipped).toHaveLength(2);
});

test('MicroLogix words, bits, floats and timer members', async () => {
  const { lines } = await importRows(
    'Pccc',
    'A,N7:0,Short',
    'B,B3:1/4,Boolean',
    'C,F8:2,Float',
    'D,T4:0.ACC,Short',
    'E,N7:1,Word',
  );
  expect(lines).toEqual([
    'A N7:0 Int16',
    'B B3:1/4 Bool',
    'C F8:2 Float32',
    'D T4:0.ACC Int16',
    'E N7:1 UInt16',
  ]);
});

test('Modbus references, arrays, bits and strings', async () => {
  const { tags } = await importRows(
    'ModbusTcp',
    'A,400001[2],Float Array',
    'B,300010.3,Boolean',
    'C,400020.8L,String',
  );
  expect(tags).toMatchObject([
    { address: '400001' },
    { address: '400003' },
    { address: '300010.3' },
    { address: '400020', stringLength: 8, byteOrder: 'BADC' },
  ]);
});
