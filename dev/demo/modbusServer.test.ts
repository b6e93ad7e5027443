import { createModbusDriverFactory } from '../../src/drivers/modbus/createModbusDriverFactory';
import { FakeClock } from '../../test/FakeClock';
import { createDriverTag, scanValues } from '../../test/servers/driverTags';
import { createModbusConnection } from '../../test/servers/modbusFixture';
import { nodeTransport } from '../nodeTransport';
import { startDemoModbusServer } from './modbusServer';

const host = '127.0.0.1';
let server, driver, failure;

async function connectDriver(params) {
  const factory = createModbusDriverFactory({ clock: new FakeClock(), transport: nodeTransport });
  failure = new Promise((onFailure) => {
    driver = factory(createModbusConnection(params, server.port), { onFailure });
  });
  await driver.connect();
}

beforeEach(async () => {
  server = await startDemoModbusServer({ host, port: 0, isStill: true });
  await connectDriver();
});

afterEach(async () => {
  await driver.close();
  await server.close();
});

test('the driver reads all four tables', async () => {
  const tags = [
    createDriverTag('40001'),
    createDriverTag('30001', 'Float32'),
    createDriverTag('00001', 'Bool'),
    createDriverTag('10002', 'Bool'),
    createDriverTag('40005.0', 'Bool'),
  ];
  expect((await scanValues(driver, tags)).values).toEqual([500, 2.25, true, false, true]);
});

test.each([
  ['Int16', -32_768],
  ['UInt16', 65_535],
  ['Int32', -2_000_000_000],
  ['UInt32', 4_000_000_000],
  ['Int64', -(2 ** 52)],
  ['UInt64', 2 ** 53 - 1],
  ['Float32', -1.5],
  ['Float64', Math.PI],
  ['String', 'Kühler 7'],
])('%s is written and read back', async (dataType, value) => {
  const tag = createDriverTag('hr:100', dataType, { byteOrder: 'CDAB', stringLength: 9 });
  await expect(driver.write(tag, value)).resolves.toEqual({ result: 'Confirmed' });
  expect((await scanValues(driver, [tag])).values).toEqual([value]);
});

test.each(['Single', 'Multiple'])(
  "writes in mode %s reach the server's tables",
  async (writeMode) => {
    await driver.close();
    await connectDriver({ writeMode });
    await driver.write(createDriverTag('40002'), 555);
    await driver.write(createDriverTag('00002', 'Bool'), true);
    expect([server.holdingRegisters[1], server.coils[1]]).toEqual([555, true]);
  },
);

test('an address past the table makes only its tag Bad', async () => {
  const { values } = await scanValues(driver, [
    createDriverTag('hr:1999'),
    createDriverTag('hr:2000'),
  ]);
  expect(values).toEqual([0, 'modbus.exception.illegalAddress']);
});

test('close() drops open sockets, and the port can be used again', async () => {
  await driver.readBatch([]);
  await server.close();
  expect((await failure).kind).toBe('transport');
  await expect(connectDriver()).rejects.toMatchObject({ reason: { key: 'faults.refused' } });
  server = await startDemoModbusServer({ host, port: server.port, isStill: true });
  await connectDriver();
  await expect(driver.readBatch([])).resolves.toMatchObject({ requestCount: 1 });
});

test('the level moves toward its setpoint', async () => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] });
  const movingServer = await startDemoModbusServer({ host, port: 0 });
  jest.advanceTimersByTime(20_000);
  await movingServer.close();
  jest.useRealTimers();
  expect(Math.abs(movingServer.holdingRegisters[0] - 700)).toBeLessThan(15);
});
