// The Modbus driver's requests to modbus-serial's server, as tshark decodes them.
import { startDemoModbusServer } from '../../dev/demo/modbusServer';
import { createModbusDriverFactory } from '../../src/drivers/modbus/createModbusDriverFactory';
import { FakeClock } from '../FakeClock';
import { createDriverTag } from '../servers/driverTags';
import { createModbusConnection } from '../servers/modbusFixture';
import { createRecordingTransport, decodeRequests } from './tshark';

/** Returns the non-empty fields of each request that exercise causes. */
async function decodeTraffic(params, fields, exercise) {
  const server = await startDemoModbusServer({ host: '127.0.0.1', port: 0, isStill: true });
  const { transport, segments } = createRecordingTransport();
  const factory = createModbusDriverFactory({ clock: new FakeClock(), transport });
  const driver = factory(createModbusConnection(params, server.port), { onFailure: jest.fn() });
  try {
    await driver.connect();
    await exercise(driver);
  } finally {
    await driver.close();
    await server.close();
  }
  const allFields = ['mbtcp.unit_id', 'modbus.func_code', 'modbus.reference_num', ...fields];
  const rows = decodeRequests(segments, { port: 502, fields: allFields });
  return rows.map((row) => Object.values(row).filter(Boolean).join(' '));
}

test('reads of all four tables', async () => {
  const rows = await decodeTraffic({ unitId: 7 }, ['modbus.word_cnt', 'modbus.bit_cnt'], (driver) =>
    driver.readBatch([
      createDriverTag('40011', 'Float64'),
      createDriverTag('30001', 'Float32'),
      createDriverTag('00005', 'Bool'),
      createDriverTag('10003', 'Bool'),
    ]),
  );
  expect(rows).toEqual(['7 3 10 4', '7 4 0 2', '7 1 4 1', '7 2 2 1']);
});

test('single writes and a mask write', async () => {
  const fields = ['modbus.data', 'modbus.and_mask', 'modbus.or_mask'];
  const rows = await decodeTraffic({}, fields, async (driver) => {
    await driver.write(createDriverTag('00008', 'Bool'), true);
    await driver.write(createDriverTag('40002'), 500);
    await driver.write(createDriverTag('40005.3', 'Bool'), true);
  });
  expect(rows).toEqual(['1 5 7 ff00', '1 6 1 01f4', '1 22 4 0xfff7 0x0008']);
});

test('multiple writes', async () => {
  const fields = ['modbus.bit_cnt', 'modbus.byte_cnt', 'modbus.regval_uint16'];
  const rows = await decodeTraffic({ writeMode: 'Multiple' }, fields, async (driver) => {
    await driver.write(createDriverTag('00008', 'Bool'), true);
    await driver.write(createDriverTag('40021', 'Int32', { byteOrder: 'CDAB' }), 5000);
  });
  expect(rows).toEqual(['1 15 7 1 1', '1 16 20 4 5000,0']);
});
