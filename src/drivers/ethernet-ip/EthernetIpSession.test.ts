// Damaged replies, for both protocols: each ends in an error or a Bad tag, never a wrong value.
import fc from 'fast-check';
import { nodeTransport } from '../../../dev/nodeTransport';
import { flushPromises } from '../../../test/FakeClock';
import { createClient } from '../../../test/servers/ethernetIpClient';
import { STRING } from '../../../test/servers/logixMemory';
import { startLogixServer } from '../../../test/servers/logixServer';
import { startPcccServer } from '../../../test/servers/pcccServer';
import { ConnectionError } from '../ConnectionError';

async function startLogixDevice() {
  const tags = {
    A: { type: 'DINT', value: 500 },
    B: { type: STRING, value: 'Hi' },
    C: { type: 'REAL', value: 1.5 },
  };
  return {
    server: await startLogixServer({ tags }),
    dataTypes: { A: 'Int32', B: 'String', C: 'Float32' },
    expected: { A: 500, B: 'Hi', C: 1.5 },
  };
}

async function startPcccDevice() {
  const server = await startPcccServer({ files: { N7: 2, F8: 1 } });
  server.files.N7.writeInt16LE(500, 2);
  server.files.F8.writeFloatLE(1.5);
  return {
    server,
    dataTypes: { 'N7:0': 'Int16', 'N7:1': 'Int16', 'F8:0': 'Float32' },
    expected: { 'N7:0': 0, 'N7:1': 500, 'F8:0': 1.5 },
  };
}

const randomBytes = fc.uint8Array({ minLength: 1, maxLength: 60 });

/** Functions that truncate, extend or replace a byte sequence. */
const damages = fc.oneof(
  fc.nat(200).map((length) => (bytes) => bytes.subarray(0, length % bytes.length)),
  randomBytes.map((extra) => (bytes) => Buffer.concat([bytes, extra])),
  randomBytes.map((replacement) => () => replacement),
  randomBytes.map((tail) => (bytes) => Buffer.concat([bytes.subarray(0, 4), tail])),
);

describe.each([
  ['Logix', startLogixDevice, 4],
  ['Pccc', startPcccDevice, 3],
])('%s', (protocol, startDevice, frameCount) => {
  let device;
  beforeEach(async () => {
    device = await startDevice();
  });
  afterEach(() => device.server.close());

  /** Connects and scans. The clock moves only while the server has answered everything sent. */
  async function scan(transformFrame = (frame) => [frame]) {
    let pendingCount = 0;
    let frameIndex = 0;
    const transport = {
      open(endpoint, timeoutMs, listener) {
        pendingCount += 1;
        const socket = nodeTransport.open(endpoint, timeoutMs, {
          ...listener,
          onConnect() {
            pendingCount -= 1;
            listener.onConnect();
          },
          onData(frame) {
            pendingCount -= 1;
            transformFrame(frame, frameIndex++).forEach(listener.onData);
          },
        });
        const write = (bytes) => {
          pendingCount += 1;
          socket.write(bytes);
        };
        return { ...socket, write };
      },
    };
    const { driver, clock, readValues } = createClient(protocol, device.server.port, { transport });
    let result;
    const storeResult = (value) => (result = value);
    driver
      .connect()
      .then(() => readValues(device.dataTypes))
      .then(storeResult, storeResult);
    while (!result) {
      await flushPromises();
      if (pendingCount === 0) await clock.advance(5000);
    }
    await driver.close();
    expect(clock.getMonotonicMs()).toBeLessThanOrEqual(5000);
    expect(clock.timerCount).toBe(0);
    return result;
  }

  function expectNoWrongValue(result) {
    if (result instanceof ConnectionError) return;
    expect(Object.keys(result).sort()).toEqual(Object.keys(device.expected).sort());
    const goodValues = Object.entries(result).filter(([, value]) => typeof value !== 'object');
    expect(device.expected).toMatchObject(Object.fromEntries(goodValues));
  }

  test('frames that arrive in pieces read correctly', async () => {
    const property = fc.asyncProperty(fc.integer({ min: 1, max: 40 }), async (size) => {
      const split = (frame) =>
        Array.from({ length: Math.ceil(frame.length / size) }, (_, index) =>
          frame.subarray(index * size, (index + 1) * size),
        );
      expect(await scan(split)).toEqual(device.expected);
    });
    await fc.assert(property, { numRuns: 20 });
  });

  test('a damaged frame yields no wrong value, within the timeout', async () => {
    const property = fc.asyncProperty(
      fc.nat(frameCount - 1),
      damages,
      async (damagedIndex, damage) => {
        expectNoWrongValue(
          await scan((frame, index) => [index === damagedIndex ? damage(frame) : frame]),
        );
      },
    );
    await fc.assert(property, { numRuns: 100 });
  });

  test('a damaged CIP message in a valid frame yields no wrong value', async () => {
    const property = fc.asyncProperty(damages, async (damage) => {
      device.server.interceptReply = (reply, request) =>
        request[0] === 0x5b ? reply : damage(reply);
      expectNoWrongValue(await scan());
    });
    await fc.assert(property, { numRuns: 100 });
  });

  test.each([
    ['an oversized length', 3, 0xff, 'faults.protocol'],
    ['another session handle', 7, 0xff, 'faults.protocol'],
    ['an encapsulation status', 8, 0x64, 'ethernetIp.sessionRefused'],
  ])('%s fails the connection', async (_name, offset, byte, key) => {
    const result = await scan((frame, index) => [
      index === frameCount - 1 ? frame.with(offset, byte) : frame,
    ]);
    expect(result.reason.key).toBe(key);
  });

  test('a repeated frame is discarded', async () => {
    expect(await scan((frame) => [frame, frame])).toEqual(device.expected);
  });
});
