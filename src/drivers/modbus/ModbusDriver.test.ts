import fc from 'fast-check';
import { flushPromises } from '../../../test/FakeClock';
import { formatHex, parseHex } from '../../../test/hex';
import { createDriverTag, scanValues } from '../../../test/servers/driverTags';
import { createModbusFixture } from '../../../test/servers/modbusFixture';
import { modbusParamsSchema } from '../../domain/params/modbusParams';

const register = createDriverTag('hr:0');
let fixture;
beforeEach(() => {
  fixture = createModbusFixture();
});

/** Answers every request with these chunks. The first request has transaction id 01 01. */
function replyWith(...chunks) {
  fixture.transport.onFrame = (_, socket) =>
    chunks.forEach((chunk) => socket.reply(typeof chunk === 'string' ? parseHex(chunk) : chunk));
}

describe('reads', () => {
  test('unit id 0 is sent as 0, also after a save and a reload', async () => {
    const params = modbusParamsSchema.parse(JSON.parse(JSON.stringify({ unitId: 0 })));
    await (await fixture.connectDriver(params)).readBatch([createDriverTag('hr:40217')]);
    expect(formatHex(fixture.transport.sentFrames[0])).toBe('01 01 00 00 00 06 00 03 9D 19 00 01');
  });

  test('unit id 256 is rejected', () => {
    expect(modbusParamsSchema.safeParse({ unitId: 256 }).success).toBe(false);
  });

  test('the first coil is bit 0 of the first byte', async () => {
    replyWith('01 01 00 00 00 05 01 01 02 04 01');
    const tags = Array.from({ length: 9 }, (_, index) => createDriverTag(`coil:${index}`, 'Bool'));
    const { values } = await scanValues(await fixture.connectDriver(), tags);
    expect(values.map(Number)).toEqual([0, 0, 1, 0, 0, 0, 0, 0, 1]);
  });

  test('a late response with another transaction id is discarded', async () => {
    replyWith('00 01 00 00 00 05 01 03 02 00 6F 01 01 00 00 00 05 01 03 02 00 DE');
    expect((await scanValues(await fixture.connectDriver(), [register])).values).toEqual([222]);
  });

  test('both bytes of every transaction id are equal, and neighbors differ', async () => {
    const driver = await fixture.connectDriver();
    for (let index = 0; index < 300; index += 1) await driver.readBatch([register]);
    const frames = fixture.transport.sentFrames;
    expect(frames.every((frame) => frame[0] === frame[1])).toBe(true);
    expect(frames.every((frame, index) => frame[0] !== frames[index + 1]?.[0])).toBe(true);
  });

  test.each([...Array(12).keys()])('a response split after byte %i decodes', async (index) => {
    const frame = parseHex('01 01 00 00 00 07 03 03 04 00 00 13 88');
    replyWith(frame.slice(0, index + 1), frame.slice(index + 1));
    const driver = await fixture.connectDriver({ unitId: 3 });
    expect((await scanValues(driver, [createDriverTag('hr:0', 'Int32')])).values).toEqual([5000]);
  });

  test.each([
    ['length FF FF', '01 01 00 00 FF FF'],
    ['length 1', '01 01 00 00 00 01'],
    ['protocol id 1', '01 01 00 01 00 05'],
    ['another function code', '01 01 00 00 00 05 01 04 02 00 01'],
    ['another unit id', '01 01 00 00 00 05 02 03 02 00 01'],
    ['a byte count past the frame', '01 01 00 00 00 04 01 03 02 00'],
  ])('%s is a protocol error that closes the socket', async (_, hex) => {
    replyWith(hex);
    const driver = await fixture.connectDriver();
    await expect(driver.readBatch([register])).rejects.toMatchObject({ kind: 'protocol' });
    expect([fixture.transport.openSocketCount, fixture.clock.timerCount]).toEqual([0, 0]);
  });

  test('a response with too few registers makes the tag Bad', async () => {
    replyWith('01 01 00 00 00 05 01 03 02 00 01');
    const driver = await fixture.connectDriver();
    const { values } = await scanValues(driver, [createDriverTag('hr:0', 'Int32')]);
    expect(values).toEqual(['modbus.wrongLength']);
  });

  test('an invalid address makes only its tag Bad', async () => {
    const driver = await fixture.connectDriver();
    const { values } = await scanValues(driver, [createDriverTag('4001'), register]);
    expect(values).toEqual(['modbus.address.notation', 0]);
  });

  test('with no tags, an exception still shows that the device answers', async () => {
    fixture.device.exceptions.set(3, 2);
    const driver = await fixture.connectDriver();
    await expect(driver.readBatch([])).resolves.toMatchObject({ requestCount: 1 });
  });

  test.each([[[]], [[register]]])('gateway exceptions alone fail the connection', async (tags) => {
    fixture.device.exceptions.set(3, 0x0b);
    await expect((await fixture.connectDriver()).readBatch(tags)).rejects.toMatchObject({
      kind: 'session',
      reason: { key: 'modbus.exception.gatewayTarget' },
    });
  });

  test('a gateway exception on part of a scan makes only those tags Bad', async () => {
    fixture.device.exceptions.set(3, 0x0a);
    const driver = await fixture.connectDriver();
    const { values } = await scanValues(driver, [register, createDriverTag('ir:0')]);
    expect(values).toEqual(['modbus.exception.gatewayPath', 0]);
  });

  test('a truncated, extended or random response never gives a wrong value or a hang', async () => {
    const valid = parseHex('01 01 00 00 00 05 01 03 02 01 F4');
    const response = fc.oneof(
      fc.uint8Array({ maxLength: 300 }),
      fc.tuple(fc.nat(8), fc.nat(255)).map(([index, byte]) => valid.with(index, byte)),
      fc.nat(10).map((length) => valid.slice(0, length)),
      fc.uint8Array().map((tail) => Uint8Array.from([...valid, ...tail])),
    );
    await fc.assert(
      fc.asyncProperty(response, async (bytes) => {
        fixture = createModbusFixture();
        replyWith(bytes);
        const outcome = scanValues(await fixture.connectDriver(), [register]).then(
          ({ values }) => String(values[0]),
          (error) => error.kind,
        );
        await fixture.clock.advance(5000);
        expect(await outcome).toMatch(/^(500|protocol|timeout|modbus\..*)$/);
      }),
    );
  });
});

describe('writes', () => {
  const coil = createDriverTag('coil:7', 'Bool');
  const registerBit = createDriverTag('40005.3', 'Bool');

  test.each([
    [register, 500, 'Auto', '06 00 00 01 F4'],
    [register, 500, 'Multiple', '10 00 00 00 01 02 01 F4'],
    [createDriverTag('hr:0', 'Int32'), 5000, 'Single', '10 00 00 00 02 04 00 00 13 88'],
    [coil, true, 'Auto', '05 00 07 FF 00'],
    [coil, false, 'Single', '05 00 07 00 00'],
    [coil, true, 'Multiple', '0F 00 07 00 01 01 01'],
    [registerBit, true, 'Auto', '16 00 04 FF F7 00 08'],
    [registerBit, false, 'Auto', '16 00 04 FF F7 00 00'],
  ])('$address takes one request', async (tag, value, writeMode, pdu) => {
    const driver = await fixture.connectDriver({ writeMode });
    await expect(driver.write(tag, value)).resolves.toEqual({ result: 'Confirmed' });
    expect(fixture.takePdus()).toEqual([pdu]);
  });

  test('a bit write keeps the other bits of the register', async () => {
    fixture.device.setValues('hr', { 4: 0x00f0 });
    await (await fixture.connectDriver()).write(registerBit, true);
    expect(fixture.device.tables.hr.get(4)).toBe(0x00f8);
  });

  test('without mask write, a register bit is refused and nothing else is tried', async () => {
    fixture.device.exceptions.set(22, 1);
    const outcome = await (await fixture.connectDriver()).write(registerBit, true);
    expect(outcome).toEqual({ result: 'Refused', reason: { key: 'modbus.noBitWrite' } });
    expect(fixture.takePdus()).toHaveLength(1);
  });

  test('an illegal function falls back to function 16, which later writes use at once', async () => {
    fixture.device.exceptions.set(6, 1);
    const driver = await fixture.connectDriver();
    await expect(driver.write(register, 500)).resolves.toEqual({ result: 'Confirmed' });
    await driver.write(register, 500);
    const fallback = '10 00 00 00 01 02 01 F4';
    expect(fixture.takePdus()).toEqual(['06 00 00 01 F4', fallback, fallback]);
  });

  test.each([
    [1, 'Single', 'Refused'],
    [2, 'Auto', 'Refused'],
    [6, 'Auto', 'Refused'],
    [4, 'Auto', 'Unconfirmed'],
    [5, 'Auto', 'Unconfirmed'],
    [0x0b, 'Auto', 'Unconfirmed'],
  ])('exception %i in mode %s is %s, with no second request', async (code, writeMode, result) => {
    fixture.device.exceptions.set(6, code);
    const driver = await fixture.connectDriver({ writeMode });
    await expect(driver.write(register, 1)).resolves.toMatchObject({ result });
    expect(fixture.takePdus()).toHaveLength(1);
  });

  test('a timeout is Unconfirmed, with no second request', async () => {
    replyWith();
    const outcome = (await fixture.connectDriver()).write(register, 1);
    await fixture.clock.advance(60_000);
    await expect(outcome).resolves.toMatchObject({ result: 'Unconfirmed' });
    expect(fixture.takePdus()).toHaveLength(1);
  });

  test('a wrong echo is Unconfirmed', async () => {
    replyWith('01 01 00 00 00 06 01 06 00 00 01 F5');
    const driver = await fixture.connectDriver();
    await expect(driver.write(register, 500)).resolves.toMatchObject({ result: 'Unconfirmed' });
  });

  test.each([
    [createDriverTag('ir:0'), 1, 'modbus.readOnlyTable'],
    [register, 40_000, 'faults.valueDoesNotFit'],
    [register, true, 'faults.valueDoesNotFit'],
    [createDriverTag('hr:0', 'String', { stringLength: 3 }), 'four', 'modbus.textTooLong'],
    [createDriverTag('hr:0', 'String', { stringLength: 3 }), '€', 'modbus.textCharacters'],
  ])('an impossible write to $address is refused unsent', async (tag, value, key) => {
    const outcome = await (await fixture.connectDriver()).write(tag, value);
    await flushPromises();
    expect(outcome).toMatchObject({ result: 'Refused', reason: { key } });
    expect(fixture.takePdus()).toEqual([]);
  });
});
