import fc from 'fast-check';
import { zipSync } from 'fflate';
import { buildWorkbook, importFiles, readFixture } from '../../../test/importFiles';
import type { Protocol } from '../../domain/connection';
import { ReasonError } from '../../domain/message';
import { systemClock } from '../../platform/systemClock';
import { ImportCancelledError, ImportTask } from './ImportTask';
import { openFiles } from './openFiles';

const importFixture = (name: string, protocol: string, answers: object = {}) =>
  importFiles({ [name]: readFixture(name) }, protocol as Protocol, answers);
const expectRefusal = (promise: Promise<unknown>, key: string, details = {}) =>
  expect(promise).rejects.toMatchObject({
    reason: { key: `tagImport.refusal.${key}`, ...details },
  });

describe('samples', () => {
  test.each(['tia-plc-tags.xlsx', 'tia-plc-tags.xml', 'tia-plc-tags.sdf'])('%s', async (name) => {
    const { lines, tags, skipped } = await importFixture(name, 'S7');
    expect(lines).toEqual([
      'P1_Running I0.0 Bool',
      'Tank_Level IW64 Int16',
      'Setpoint MD20 Float32',
      'Step MB7 UInt8',
      'Run_Hours MD24 UInt32',
    ]);
    expect(tags.map(({ description }) => description)).toEqual([
      'Pumpe 1 läuft',
      'Level, "raw" 0-27648',
      '',
      '',
      '',
    ]);
    expect(skipped).toEqual(['Delay: timer']);
  });

  test('step7-symbols.asc', async () => {
    const { lines, skipped } = await importFixture('step7-symbols.asc', 'S7');
    expect(lines).toEqual(['Band läuft I7.2 Bool', 'Ventil Q4.0 Bool', 'Sollwert MW10 Int16']);
    expect(skipped).toEqual(['Temperatur: peripheral', 'Zyklus: block']);
  });

  test('logix-tags.csv', async () => {
    const { addresses, tags, skipped } = await importFixture('logix-tags.csv', 'Logix');
    expect(addresses).toEqual([
      'Line_Speed',
      'Counts[0]',
      'Counts[1]',
      'Counts[2]',
      'Program:MainProgram.Step',
    ]);
    expect(tags[1]).toMatchObject({ description: 'Good parts', isReadOnlyOnDevice: true });
    expect(skipped).toEqual(['Hidden: noAccess', 'Motor1: structureInCsv']);
  });

  test('logix-project.L5X', async () => {
    const { tags, skipped } = await importFixture('logix-project.L5X', 'Logix');
    expect(tags.map(({ address, dataType }) => `${address} ${dataType}`)).toEqual([
      ...[0, 1].flatMap((index) =>
        ['Running Bool', 'Speed Float32', 'Label String'].map(
          (member) => `Motors[${index}].${member}`,
        ),
      ),
      'Grid[0,0] Int16',
      'Grid[0,1] Int16',
      'Inlet.Open Bool',
      'Start_Button Bool',
      'Program:Main.Infeed_Speed Float32',
      'Program:Main.Step Int32',
    ]);
    expect([tags[1]!.description, tags[4]!.description]).toEqual(['Shaft speed', 'Outfeed']);
    expect(skipped).toEqual([
      'Motors[0].Scratch: noAccess',
      'Motors[1].Scratch: noAccess',
      'Raw_Level: alias',
    ]);
  });

  test('kepware-s7.csv', async () => {
    expect((await importFixture('kepware-s7.csv', 'S7')).tags).toMatchObject([
      { address: 'I3.1', dataType: 'Bool' },
      { address: 'DB5.DBW38', dataType: 'Int16', scaleMul: 100 / 27_648, scaleOff: 0, unit: '%' },
      { address: 'DB5.DBX108.2', dataType: 'Bool' },
      { address: 'DB17.DBB4', dataType: 'String', stringLength: 40 },
    ]);
  });

  test('modbus-register-map.csv', async () => {
    const answers = { table: { numbering: 'fromZero' } };
    expect(
      (await importFixture('modbus-register-map.csv', 'ModbusTcp', answers)).tags,
    ).toMatchObject([
      { address: 'ir:0', dataType: 'Float32' },
      { address: 'ir:12', name: 'Phase 1 power' },
      { address: 'ir:33029', dataType: 'UInt32' },
      { address: 'hr:43010', dataType: 'Int16', scaleMul: 0.1, unit: 'V' },
    ]);
  });
});

test('an HMI tag table gives the absolute tags of the chosen PLC', async () => {
  const workbook = buildWorkbook([
    [
      'Name',
      'Connection',
      'PLC tag',
      'DataType',
      'Address',
      'Comment [de-DE]',
      'Linear scaling',
      'End value PLC',
      'Start value PLC',
      'End value HMI',
      'Start value HMI',
    ],
    ['Level', 'PLC_1', 'Level', 'Int', '%DB7.DBW0', '<No Value>', 'True', '1000', '0', '110', '10'],
    ['Total', 'PLC_1', 'Total', 'LReal', '%DB7.DBX2.0', 'Summe', 'False'],
    ['Mode', 'PLC_1', 'Mode', 'Int', '<No Value>'],
    ['Other', 'PLC_2', 'Other', 'Int', '%MW0'],
  ]);
  const { tags, skipped } = await importFiles({ 'hmi.xlsx': workbook }, 'S7', { plcName: 'PLC_1' });
  expect(tags).toMatchObject([
    { address: 'DB7.DBW0', description: '', scaleMul: 0.1, scaleOff: 10 },
    { address: 'DB7.DBB2', dataType: 'Float64', description: 'Summe' },
  ]);
  expect(skipped).toEqual(['Mode: symbolicAccess', 'Other: otherPlc']);
});

describe('refusals', () => {
  test('a file over 20 MB is not read', async () => {
    const file = { name: 'big.csv', byteCount: 20 * 2 ** 20 + 1, readBytes: jest.fn() };
    await expectRefusal(openFiles([file], 'S7', new ImportTask(systemClock)), 'tooLarge');
    expect(file.readBytes).not.toHaveBeenCalled();
  });

  test('a workbook that declares more than 100 MB is not inflated', async () => {
    const archive = Buffer.from(zipSync({ 'xl/workbook.xml': new Uint8Array(100) }, { level: 0 }));
    archive.writeUInt32LE(2 ** 30, archive.indexOf('PK\x01\x02') + 24);
    await expectRefusal(importFiles({ 'a.xlsx': archive }, 'S7'), 'workbookTooLarge');
  });

  test.each([
    ['tia-plc-tags.xml', 'Logix'],
    ['kepware-s7.csv', 'ModbusTcp'],
    ['kepware-s7.csv', 'Logix'],
    ['modbus-register-map.csv', 'S7'],
  ])('%s on a %s connection', (name, protocol) =>
    expectRefusal(importFixture(name, protocol), 'otherProtocol'),
  );

  test('an empty file', () => expectRefusal(importFiles({ 'a.csv': '' }, 'S7'), 'empty'));

  test.each([
    'Dear colleague\nplease see the attachment',
    '{"a": 1, "b": 2}',
    '<html></html>',
    '%PDF-1.7',
  ])('unknown content %j', (text) =>
    expectRefusal(importFiles({ 'a.csv': text }, 'S7'), 'unknownFormat'),
  );

  test('an unclosed quote names its row', () =>
    expectRefusal(
      importFiles({ 'a.csv': 'Name,Address\nA,40001\n"B,40002\nC,40003' }, 'ModbusTcp'),
      'quotes',
      { params: { row: 3 } },
    ));

  test('truncated XML', () =>
    expectRefusal(
      importFiles({ 'a.xml': readFixture('tia-plc-tags.xml').subarray(0, 400) }, 'S7'),
      'xml',
    ));

  test('a recursive Logix type', () => {
    const text = readFixture('logix-project.L5X')
      .toString()
      .replace('DataType="Label12"', 'DataType="MotorData"');
    return expectRefusal(importFiles({ 'a.L5X': text }, 'Logix'), 'recursiveType');
  });

  test('a damaged sample is read or refused, and never crashes', async () => {
    const samples = fc.constantFrom(
      ...[
        ['tia-station.db', 'S7'],
        ['tia-plc-tags.sdf', 'S7'],
        ['tia-plc-tags.xlsx', 'S7'],
        ['step7-symbols.asc', 'S7'],
        ['kepware-s7.csv', 'S7'],
        ['logix-tags.csv', 'Logix'],
        ['logix-project.L5X', 'Logix'],
        ['modbus-register-map.csv', 'ModbusTcp'],
      ],
    );
    await fc.assert(
      fc.asyncProperty(
        samples,
        fc.nat(),
        fc.uint8Array({ maxLength: 4 }),
        async ([name, protocol], position, noise) => {
          const bytes = readFixture(name!);
          bytes.set(noise, position % (bytes.length - noise.length));
          const error = await importFiles({ [name!]: bytes }, protocol as 'S7').then(
            () => null,
            (cause) => cause,
          );
          expect(error === null || error instanceof ReasonError).toBe(true);
        },
      ),
    );
  });
});

test('long work reports progress and stops when it is cancelled', async () => {
  let nowMs = 0;
  const clock = { ...systemClock, getMonotonicMs: () => (nowMs += 50) };
  const fractions: number[] = [];
  const task: ImportTask = new ImportTask(
    clock,
    (fraction) => fractions.push(fraction) === 2 && task.cancel(),
  );
  const text = `Name,Address,Type\n${'A,40001,Int16\n'.repeat(8000)}`;
  await expect(importFiles({ 'a.csv': text }, 'ModbusTcp', { task })).rejects.toThrow(
    ImportCancelledError,
  );
  expect(fractions).toEqual([0, expect.closeTo(0.25, 1)]);
});
