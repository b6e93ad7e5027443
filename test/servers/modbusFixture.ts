// Modbus drivers wired to a simulated device, on a fake clock.
import { connectionSchema, type ConnectionOf } from '../../src/domain/connection';
import type { DriverTag } from '../../src/drivers/driver';
import { createModbusDriverFactory } from '../../src/drivers/modbus/createModbusDriverFactory';
import type { ModbusParams } from '../../src/drivers/modbus/ModbusLink';
import { FakeClock } from '../FakeClock';
import { formatHex } from '../hex';
import { scanValues } from './driverTags';
import { MemoryTransport } from './MemoryTransport';
import { ModbusDevice } from './modbusDevice';

export function createModbusConnection(params: Partial<ModbusParams> = {}, port = 502) {
  const id = '00000000-0000-4000-8000-000000000001';
  const input = { id, name: 'Device', protocol: 'ModbusTcp', host: '127.0.0.1', port, params };
  return connectionSchema.parse(input) as ConnectionOf<'ModbusTcp'>;
}

export function createModbusFixture() {
  const clock = new FakeClock();
  const device = new ModbusDevice();
  const transport = new MemoryTransport((frame, socket) =>
    socket.reply(device.createResponse(frame)),
  );
  const factory = createModbusDriverFactory({ clock, transport });

  function createDriver(params: Partial<ModbusParams> = {}) {
    const onFailure = jest.fn();
    return Object.assign(factory(createModbusConnection(params), { onFailure }), { onFailure });
  }

  async function connectDriver(params: Partial<ModbusParams> = {}) {
    const driver = createDriver(params);
    await driver.connect();
    return driver;
  }

  /** Returns the PDUs sent since the last call. */
  function takePdus(): string[] {
    return transport.sentFrames.splice(0).map((frame) => formatHex(frame.subarray(7)));
  }

  /** Returns the start and count of the reads sent since the last call. */
  function takeRanges(): number[][] {
    const frames = transport.sentFrames.splice(0).map((frame) => Buffer.from(frame));
    return frames.map((frame) => [frame.readUInt16BE(8), frame.readUInt16BE(10)]);
  }

  /** Connects, and returns the last of scanCount scans with its requests. */
  async function scanRepeatedly(
    tags: DriverTag[],
    scanCount: number,
    params?: Partial<ModbusParams>,
  ) {
    const driver = await connectDriver(params);
    for (let index = 1; index < scanCount; index += 1) await driver.readBatch(tags);
    takeRanges();
    return { driver, ...(await scanValues(driver, tags)), ranges: takeRanges() };
  }

  return {
    clock,
    device,
    transport,
    createDriver,
    connectDriver,
    takePdus,
    takeRanges,
    scanRepeatedly,
  };
}
