import { startDemoModbusServer } from '../demo/modbusServer';
import { runScan } from './scanCommand';

const host = '127.0.0.1';
const speed = { name: 'Speed', address: '40011', dataType: 'Int16', scaleMul: 0.1 };
let server, connection;

beforeEach(async () => {
  server = await startDemoModbusServer({ host, port: 0, isStill: true });
  connection = { protocol: 'ModbusTcp', host, port: server.port, pollMs: 100 };
});

afterEach(() => server.close());

test('a refused address is Bad with a reason, and is no error', async () => {
  const tags = [speed, { name: 'Far', address: '49000', dataType: 'Int16' }];
  expect((await runScan({ connection, tags })).output).toMatchObject({
    error: null,
    values: {
      Speed: { value: 0, quality: 'Good' },
      Far: { value: null, quality: 'Bad', reason: expect.stringContaining(' ') },
    },
  });
});

test('a tag is read-only unless the request says otherwise', async () => {
  const { output } = await runScan({
    connection,
    tags: [speed],
    writes: [{ tagName: 'Speed', value: 5 }],
  });
  expect(output.writes).toMatchObject([{ result: 'Refused' }]);
  expect(server.holdingRegisters[10]).toBe(0);
});

test('a tag takes a no-data value, an inversion and a factor by name', async () => {
  server.holdingRegisters.set([2305, 0xffff], 10);
  const { output } = await runScan({
    connection,
    tags: [
      { name: 'Volts', address: 'hr:10', dataType: 'UInt16', scaleFactorTagName: 'Factor' },
      { name: 'Factor', address: 'hr:11', dataType: 'Int16' },
      { name: 'Night', address: 'hr:11', dataType: 'UInt16', noDataValue: 65_535 },
      { name: 'Closed', address: 'coil:5', dataType: 'Bool', isInverted: true },
    ],
  });
  expect(output.values).toMatchObject({
    Volts: { value: 230.5 },
    Night: { quality: 'Bad', reason: 'The device has no value' },
    Closed: { value: true },
  });
});

test.each([[[speed]], [[]]])(
  'a failed connect sets error and exits with 1 (tags %j)',
  async (tags) => {
    await server.close();
    expect(await runScan({ connection, tags })).toMatchObject({
      exitCode: 1,
      output: { error: expect.stringContaining('refused') },
    });
  },
);

test.each([
  [{ scanCount: 0 }, 'scanCount'],
  [{ tags: [speed, speed] }, 'Speed occurs twice'],
  [{ tags: [{ ...speed, scaleMul: 0 }] }, 'tags.0.scaleMul'],
  [{ writes: [{ tagName: 'Typo', value: 1 }] }, 'Typo is not the name of a tag'],
  [{ connection: { protocol: 'ModbusTcp', host, port: 70_000 } }, 'Port 1–65535'],
])('the request %j is refused', async (fields, expectedText) => {
  await expect(runScan({ connection, ...fields })).rejects.toThrow(expectedText);
});
