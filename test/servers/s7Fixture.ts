// An S7 driver wired to a simulated CPU, on a fake clock.
import { connectionSchema, type ConnectionOf } from '../../src/domain/connection';
import { createS7DriverFactory } from '../../src/drivers/s7/createS7DriverFactory';
import { FakeClock } from '../FakeClock';
import { MemoryTransport } from './MemoryTransport';
import { parseS7Items, S7Device, type S7DeviceOptions } from './s7Device';

type S7Params = Partial<ConnectionOf<'S7'>['params']>;

export function createS7Connection(params: S7Params = {}, port = 102) {
  const id = '00000000-0000-4000-8000-000000000001';
  const input = { id, name: 'CPU', protocol: 'S7', host: '127.0.0.1', port, params };
  return connectionSchema.parse(input) as ConnectionOf<'S7'>;
}

export function createS7Fixture(options?: S7DeviceOptions, params?: S7Params) {
  const clock = new FakeClock();
  const device = new S7Device(options);
  const transport = new MemoryTransport((frame, socket) =>
    socket.reply(device.createResponse(frame)),
  );
  const onFailure = jest.fn();
  const factory = createS7DriverFactory({ clock, transport });
  const driver = factory(createS7Connection(params), { onFailure });

  /** Returns the items of each request sent since the last call. */
  function takeRequests() {
    return transport.sentFrames.splice(0).map(parseS7Items);
  }

  return { clock, device, transport, driver, onFailure, takeRequests };
}

/** Connects, and forgets the frames of the handshake. */
export async function connectS7Fixture(options?: S7DeviceOptions) {
  const fixture = createS7Fixture(options);
  await fixture.driver.connect();
  fixture.transport.sentFrames.length = 0;
  return { ...fixture, db1: fixture.device.areas.get('DB1')! };
}
