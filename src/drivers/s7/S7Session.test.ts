import fc from 'fast-check';
import { flushPromises } from '../../../test/FakeClock';
import { formatHex, parseHex } from '../../../test/hex';
import { createDriverTag, scanValues } from '../../../test/servers/driverTags';
import { connectS7Fixture, createS7Fixture } from '../../../test/servers/s7Fixture';
import { encodeDataFrames } from './isoTransport';

const word = createDriverTag('DB1.DBW4');
const WORD_RESPONSE = parseHex(
  '03 00 00 1B 02 F0 80 32 03 00 00 00 01 00 02 00 06 00 00 04 01 FF 04 00 10 01 F4',
);

async function scanWithReply(chunks) {
  const fixture = await connectS7Fixture();
  fixture.transport.onFrame = (_, socket) => chunks.forEach((chunk) => socket.reply(chunk));
  const outcome = scanValues(fixture.driver, [word]).then(
    ({ values }) => values[0],
    (error) => error.kind,
  );
  await fixture.clock.advance(5000);
  return { ...fixture, outcome: await outcome };
}

describe('the handshake', () => {
  test.each([
    [{ rack: 0, slot: 2 }, 'C1 02 01 00 C2 02 01 02'],
    [{ rack: 1, slot: 3 }, 'C1 02 01 00 C2 02 01 23'],
    [{ localTsap: 0x0300, remoteTsap: 0x0200 }, 'C1 02 03 00 C2 02 02 00'],
  ])('%j asks for %s', async (params, tsaps) => {
    const { driver, transport } = createS7Fixture({}, params);
    await driver.connect();
    expect(transport.sentFrames.map(formatHex)).toEqual([
      `03 00 00 16 11 E0 00 00 00 01 00 C0 01 0A ${tsaps}`,
      '03 00 00 19 02 F0 80 32 01 00 00 00 00 00 08 00 00 F0 00 00 03 00 03 03 C0',
    ]);
  });

  test.each([
    ['a closed socket', {}, (socket) => socket.disconnect(), 's7.checkRackAndSlot'],
    [
      'a disconnect request',
      {},
      (socket) => socket.reply(parseHex('03 00 00 0B 06 80 00 01 00 00 80')),
      's7.checkRackAndSlot',
    ],
    [
      'a closed socket with TSAPs',
      { remoteTsap: 1 },
      (socket) => socket.disconnect(),
      's7.checkTsaps',
    ],
  ])('%s is a refusal with advice', async (_, params, refuse, key) => {
    const { driver, transport, clock, onFailure } = createS7Fixture({}, params);
    transport.onFrame = (__, socket) => refuse(socket);
    await expect(driver.connect()).rejects.toMatchObject({ kind: 'session', reason: { key } });
    expect([transport.openSocketCount, clock.timerCount]).toEqual([0, 0]);
    expect(onFailure).not.toHaveBeenCalled();
  });

  test('close() during it leaves no socket and no timer', async () => {
    const { driver, transport, clock } = createS7Fixture();
    transport.onFrame = () => void driver.close();
    const error = driver.connect().catch((cause) => cause);
    await flushPromises();
    expect([transport.openSocketCount, clock.timerCount]).toEqual([0, 0]);
    expect((await error).kind).toBe('transport');
  });

  test('a write during it is refused unsent', async () => {
    const { driver, device } = createS7Fixture();
    const [, outcome] = await Promise.all([driver.connect(), driver.write(word, 1)]);
    expect([outcome.result, device.writes]).toEqual(['Refused', []]);
  });
});

describe('jobs', () => {
  const longScan = [...Array(100).keys()].map((index) => createDriverTag(`DB${index + 1}.DBW0`));

  test.each([
    [1, 1],
    [2, 2],
    [8, 3],
  ])('with %i granted, %i are outstanding', async (jobCount, outstandingCount) => {
    const { driver, transport } = await connectS7Fixture({ jobCount });
    transport.onFrame = () => {};
    void driver.readBatch(longScan);
    await flushPromises();
    expect(transport.sentFrames).toHaveLength(outstandingCount);
  });

  test('a write goes ahead of the rest of a scan', async () => {
    const { driver, transport } = await connectS7Fixture();
    await Promise.all([driver.readBatch(longScan), driver.write(word, 1)]);
    expect(transport.sentFrames.map((frame) => frame[17])).toEqual([4, 4, 4, 5, 4, 4, 4]);
  });

  test('responses out of order reach their own requests', async () => {
    const { driver, transport, device, clock } = await connectS7Fixture();
    const tags = longScan.slice(0, 57);
    tags.forEach((_, index) => device.areas.set(`DB${index + 1}`, Buffer.of(0, index)));
    transport.onFrame = (frame, socket) =>
      clock.setTimer(9 - frame[12], () => socket.reply(device.createResponse(frame)));
    const [{ values }] = await Promise.all([scanValues(driver, tags), clock.advance(9)]);
    expect(values).toEqual([...tags.keys()]);
  });
});

describe('framing', () => {
  test('an empty fragment, then a response byte by byte, give one result', async () => {
    const bytes = [...parseHex('03 00 00 07 02 F0 00'), ...WORD_RESPONSE];
    expect((await scanWithReply(bytes.map((byte) => Uint8Array.of(byte)))).outcome).toBe(500);
  });

  test('a PDU is joined from fragments of any size', async () => {
    await fc.assert(
      fc.asyncProperty(fc.integer({ min: 4, max: 30 }), async (tpduSize) => {
        const frames = encodeDataFrames(WORD_RESPONSE.subarray(7), tpduSize);
        expect((await scanWithReply([frames])).outcome).toBe(500);
      }),
      { numRuns: 20 },
    );
  });

  test.each([
    ['an oversized frame', [parseHex('03 00 FF FF')]],
    [
      'endless fragments',
      new Array(9).fill(encodeDataFrames(new Uint8Array(200), 128).slice(0, 132)),
    ],
    ['a wrong item count', [WORD_RESPONSE.with(20, 2)]],
    ['a wrong item length', [WORD_RESPONSE.with(24, 8)]],
  ])('%s is a protocol error that closes the socket', async (_, chunks) => {
    const { outcome, transport, onFailure } = await scanWithReply(chunks);
    expect([outcome, transport.openSocketCount]).toEqual(['protocol', 0]);
    expect(onFailure).toHaveBeenCalledTimes(1);
  });

  test('a truncated, damaged or random response never gives a wrong value or a hang', async () => {
    const response = fc.oneof(
      fc.uint8Array({ maxLength: 300 }),
      fc.uint8Array().map((pdu) => encodeDataFrames(pdu, 1024)),
      fc.tuple(fc.nat(24), fc.nat(255)).map(([index, byte]) => WORD_RESPONSE.with(index, byte)),
      fc.nat(26).map((length) => WORD_RESPONSE.slice(0, length)),
      fc.nat(19).map((length) => encodeDataFrames(WORD_RESPONSE.slice(7, 7 + length), 1024)),
    );
    await fc.assert(
      fc.asyncProperty(response, async (bytes) => {
        const { outcome } = await scanWithReply([bytes]);
        expect(String(outcome)).toMatch(/^(500|protocol|timeout|s7\.error\..*)$/);
      }),
      { numRuns: 300 },
    );
  });
});
