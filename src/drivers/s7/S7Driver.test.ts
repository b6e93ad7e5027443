import { nodeTransport } from '../../../dev/nodeTransport';
import { FakeClock } from '../../../test/FakeClock';
import { formatHex, parseHex } from '../../../test/hex';
import {
  createDriverTag,
  createRandom,
  scanValues,
  WORKLOAD_TYPES,
} from '../../../test/servers/driverTags';
import { createS7Response } from '../../../test/servers/s7Device';
import { connectS7Fixture, createS7Connection } from '../../../test/servers/s7Fixture';
import { startS7TestServer } from '../../../test/servers/s7Server';
import { createS7DriverFactory } from './createS7DriverFactory';

const word = createDriverTag('DB1.DBW4');
const text = createDriverTag('DB1.DBB10', 'String');
let driver, device, transport, clock, db1, takeRequests;
beforeEach(async () => {
  ({ driver, device, transport, clock, db1, takeRequests } = await connectS7Fixture());
});

function replyWithItems(itemCount, hex) {
  transport.onFrame = (frame, socket) =>
    socket.reply(createS7Response(frame, [4, itemCount], parseHex(hex)));
}

const getLastFrame = () => formatHex(transport.sentFrames.at(-1));

describe('reads', () => {
  test('a word is requested as two bytes', async () => {
    await driver.readBatch([word]);
    expect(getLastFrame()).toBe(
      '03 00 00 1F 02 F0 80 32 01 00 00 00 01 00 0E 00 00 04 01 12 0A 10 02 00 02 00 01 84 00 00 20',
    );
  });

  test('a German output address reads area 82', async () => {
    await driver.readBatch([createDriverTag('AW4')]);
    expect(getLastFrame()).toMatch(/00 00 82 00 00 20$/);
  });

  test('bit 0 of a word is bit 0 of its second byte', async () => {
    db1.writeUInt16BE(1, 4);
    const tags = [createDriverTag('DB1.DBX4.0', 'Bool'), createDriverTag('DB1.DBX5.0', 'Bool')];
    expect((await scanValues(driver, tags)).values).toEqual([false, true]);
  });

  test.each([[[]], [[word]]])('with PUT/GET off, a scan fails with advice', async (tags) => {
    device.isPutGetPermitted = false;
    await expect(driver.readBatch(tags)).rejects.toMatchObject({
      kind: 'session',
      reason: { key: 's7.error.putGet' },
    });
  });

  test('a request that is too large makes its tags Bad', async () => {
    transport.onFrame = (frame, socket) => socket.reply(createS7Response(frame, [], [], 0x8500));
    expect((await scanValues(driver, [word])).values).toEqual(['s7.error.tooLarge']);
  });

  test('a refused item leaves the next one Good', async () => {
    replyWithItems(2, '0A 00 00 00 FF 04 00 10 01 F4');
    const { values } = await scanValues(driver, [word, createDriverTag('MW0')]);
    expect(values).toEqual(['s7.error.noDataBlock', 500]);
  });

  test('the pad byte after an odd item is skipped', async () => {
    replyWithItems(2, 'FF 04 00 08 2A 00 FF 04 00 10 01 F4');
    const tags = [createDriverTag('DB1.DBB0', 'UInt8'), createDriverTag('MW0')];
    expect((await scanValues(driver, tags)).values).toEqual([42, 500]);
  });

  test('a tag past the end of a block is Bad alone, and costs no request later', async () => {
    const tags = [996, 998, 1000].map((start) => createDriverTag(`DB1.DBW${start}`));
    const values = [0, 0, 's7.error.outOfRange'];
    expect(await scanValues(driver, tags)).toEqual({ values, requestCount: 2 });
    expect(await scanValues(driver, tags)).toEqual({ values, requestCount: 1 });
  });

  test('an invalid address makes only its tag Bad', async () => {
    const { values } = await scanValues(driver, [createDriverTag('M0.8', 'Bool'), word]);
    expect(values).toEqual(['s7.address.bitRange', 0]);
  });

  test('a value and its scale factor share a request, even across blocks', async () => {
    const others = [...Array(30).keys()].map((index) => createDriverTag(`DB${index + 2}.DBW0`));
    const value = createDriverTag('DB1.DBW0', 'Int16', { scaleFactorTagId: 'MW0' });
    await driver.readBatch([value, ...others, createDriverTag('MW0')]);
    const areaNames = takeRequests().map((items) => items.map(({ areaName }) => areaName));
    expect(areaNames).toContainEqual(expect.arrayContaining(['DB1', 'M']));
  });
});

describe('writes', () => {
  test('a bit is written with the bit type', async () => {
    await driver.write(createDriverTag('DB1.DBX2.3', 'Bool'), true);
    expect(getLastFrame()).toMatch(/05 01 12 0A 10 01 00 01 00 01 84 00 00 13 00 03 00 01 01$/);
  });

  test.each([
    [createDriverTag('DB9.DBW0'), 1, 's7.error.noDataBlock'],
    [createDriverTag('DB1.DBW999'), 1, 's7.error.outOfRange'],
    [word, 40_000, 'faults.valueDoesNotFit'],
    [text, 'Hi', 's7.notAString'],
  ])('an impossible write to $address is Refused', async (tag, value, key) => {
    const outcome = await driver.write(tag, value);
    expect(outcome).toMatchObject({ result: 'Refused', reason: { key } });
    expect(device.writes).toEqual([]);
  });

  test('with PUT/GET off, a write is Refused with advice', async () => {
    device.isPutGetPermitted = false;
    const outcome = await driver.write(word, 1);
    expect(outcome).toEqual({ result: 'Refused', reason: { key: 's7.error.putGet' } });
  });

  test('a timeout is Unconfirmed, with no second request', async () => {
    transport.onFrame = () => {};
    const [outcome] = await Promise.all([driver.write(word, 1), clock.advance(60_000)]);
    expect([outcome.result, transport.sentFrames.length]).toEqual(['Unconfirmed', 1]);
  });
});

describe('strings', () => {
  test('characters past the current length are ignored', async () => {
    db1.set(parseHex('0A 02 48 69 58'), 10);
    expect((await scanValues(driver, [text])).values).toEqual(['Hi']);
  });

  test('after the first scan, a short text takes one request', async () => {
    db1.set(parseHex('FE 02 48 69'), 10);
    const tags = [text];
    await driver.readBatch(tags);
    db1.set(parseHex('03 48 65 79'), 11);
    expect(await scanValues(driver, tags)).toEqual({ values: ['Hey'], requestCount: 1 });
  });

  test('a read reports the declared capacity', async () => {
    db1.set([20, 0], 10);
    expect((await driver.readBatch([text])).results.get(text.id).maxTextLength).toBe(20);
  });

  test('a length above the capacity is Bad', async () => {
    db1.set([4, 5], 10);
    expect((await scanValues(driver, [text])).values).toEqual(['s7.notAString']);
  });

  test('254 characters are read as 222 and 32 bytes', async () => {
    const characters = 'abcdefghij'.repeat(26).slice(0, 254);
    db1.set([254, 254, ...Buffer.from(characters)], 10);
    expect((await scanValues(driver, [text])).values).toEqual([characters]);
    const characterReads = takeRequests()
      .flat()
      .filter(({ start }) => start > 10);
    expect(characterReads.map(({ count }) => count)).toEqual([222, 32]);
  });

  test('a long text whose length changes during the scan is Bad', async () => {
    db1.set([254, 250], 10);
    transport.onFrame = (frame, socket) => {
      socket.reply(device.createResponse(frame));
      db1[11] = 3;
    };
    expect((await scanValues(driver, [text])).values).toEqual(['s7.textChanged']);
  });

  test('a write starts after the capacity', async () => {
    db1[10] = 10;
    await expect(driver.write(text, 'Hi')).resolves.toEqual({ result: 'Confirmed' });
    expect(getLastFrame()).toMatch(/84 00 00 58 00 04 00 18 02 48 69$/);
  });

  test.each([
    [10, 10],
    [254, 211],
  ])('capacity %i takes at most %i characters', async (capacity, maxLength) => {
    db1[10] = capacity;
    await expect(driver.write(text, 'x'.repeat(maxLength + 1))).resolves.toEqual({
      result: 'Refused',
      reason: { key: 's7.textTooLong', params: { maxLength } },
    });
    await driver.write(text, 'x'.repeat(maxLength));
    expect(device.writes.map(({ count }) => count)).toEqual([maxLength + 1]);
  });
});

describe('500 tags at PDU 240', () => {
  const WIDTHS = { Bool: ['X', 1 / 8], Int16: ['W', 2], Int32: ['D', 4], Float32: ['D', 4] };

  function createWorkload(chooseAddress) {
    return WORKLOAD_TYPES.map((dataType, index) => {
      const [width, size] = WIDTHS[dataType];
      const [areaName, start] = chooseAddress(size);
      device.areas.set(areaName, Buffer.alloc(2000));
      const prefix = areaName === 'M' ? 'M' : `${areaName}.DB`;
      const suffix = width === 'X' ? `.${index % 8}` : '';
      return createDriverTag(`${prefix}${width}${start}${suffix}`, dataType, { id: String(index) });
    });
  }

  test('packed addresses take 6 requests', async () => {
    let end = 0;
    const tags = createWorkload((size) => ['DB1', Math.ceil((end += size) - size)]);
    expect((await driver.readBatch(tags)).requestCount).toBe(6);
  });

  test.each([1, 2, 3, 4, 5])('scattered addresses take at most 17, seed %i', async (seed) => {
    const random = createRandom(seed);
    const areaNames = ['M', ...[...Array(10).keys()].map((index) => `DB${index + 1}`)];
    const tags = createWorkload(() => [areaNames[random(11)], random(997)]);
    const { values, requestCount } = await scanValues(driver, tags);
    expect(requestCount).toBeLessThanOrEqual(17);
    expect(new Set(values)).toEqual(new Set([false, 0]));
  });
});

test('a value is written and read back over a loopback socket', async () => {
  const server = await startS7TestServer();
  const factory = createS7DriverFactory({ clock: new FakeClock(), transport: nodeTransport });
  const socketDriver = factory(createS7Connection({}, server.port), { onFailure: jest.fn() });
  await socketDriver.connect();
  await socketDriver.write(word, -7);
  const { values } = await scanValues(socketDriver, [word]);
  await socketDriver.close();
  await server.close();
  expect(values).toEqual([-7]);
});
