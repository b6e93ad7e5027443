import { flushPromises } from '../../../test/FakeClock';
import { createDriverTag, scanValues } from '../../../test/servers/driverTags';
import { createModbusFixture } from '../../../test/servers/modbusFixture';

const register = createDriverTag('hr:0');
const threeTables = [register, createDriverTag('ir:0'), createDriverTag('coil:0', 'Bool')];
let fixture;
beforeEach(() => {
  fixture = createModbusFixture();
});

function answerIf(isAnswered) {
  const { device, transport } = fixture;
  transport.onFrame = (frame, socket) => {
    if (isAnswered(frame)) socket.reply(device.createResponse(frame));
  };
}

describe('pacing', () => {
  test('one request is outstanding at a time, and a write is the next one sent', async () => {
    const { clock, device, transport } = fixture;
    const sentTimesMs = [];
    transport.onFrame = (frame, socket) => {
      sentTimesMs.push(clock.getMonotonicMs());
      clock.setTimer(300, () => socket.reply(device.createResponse(frame)));
    };
    const [driver, preview] = [await fixture.connectDriver(), await fixture.connectDriver()];
    void driver.readBatch(threeTables);
    void preview.readBatch([register]);
    await clock.advance(100);
    void driver.write(register, 1);
    await clock.advance(2000);
    expect(transport.sentFrames.map((frame) => frame[7])).toEqual([3, 6, 3, 4, 1]);
    expect(sentTimesMs).toEqual([0, 300, 600, 900, 1200]);
  });

  test('requestDelayMs separates a response from the next request', async () => {
    void (await fixture.connectDriver({ requestDelayMs: 50 })).readBatch(threeTables);
    await fixture.clock.advance(99);
    expect(fixture.takePdus()).toHaveLength(2);
    await fixture.clock.advance(1);
    expect(fixture.takePdus()).toHaveLength(1);
  });

  test('an urgent write waits for no timer', async () => {
    const driver = await fixture.connectDriver({ requestDelayMs: 10_000 });
    void driver.readBatch(threeTables);
    await flushPromises();
    const outcome = await driver.write(register, 0, { isUrgent: true });
    expect(outcome).toEqual({ result: 'Confirmed' });
  });

  test('a write that is blocked when its delay ends is never sent', async () => {
    const driver = await fixture.connectDriver({ requestDelayMs: 3000 });
    await driver.readBatch([register]);
    const reason = { key: 'faults.notConnected' };
    const getBlockReason = () => (fixture.clock.getMonotonicMs() > 2000 ? reason : null);
    const outcome = driver.write(register, 1, { getBlockReason });
    await fixture.clock.advance(3000);
    await expect(outcome).resolves.toEqual({ result: 'Refused', reason });
    expect(fixture.takePdus()).toHaveLength(1);
  });

  test('connectDelayMs reaches a device that ignores its first second', async () => {
    answerIf(() => fixture.clock.getMonotonicMs() >= 1000);
    const scan = fixture
      .connectDriver({ connectDelayMs: 2000 })
      .then((driver) => scanValues(driver, [register]));
    await fixture.clock.advance(2000);
    expect((await scan).values).toEqual([0]);
  });

  test.each([
    [0, 'modbus.firstRequestTimeout'],
    [1, 'faults.timeout'],
  ])('a timeout after %i responses gives %s and closes the socket', async (responseCount, key) => {
    answerIf(() => fixture.transport.sentFrames.length <= responseCount);
    const driver = await fixture.connectDriver({ responseTimeoutMs: 700 });
    const error = driver.readBatch(threeTables).catch((cause) => cause);
    await fixture.clock.advance(700);
    expect(await error).toMatchObject({ kind: 'timeout', reason: { key } });
    expect([fixture.transport.openSocketCount, fixture.clock.timerCount]).toEqual([0, 0]);
  });
});

describe('sharing a socket', () => {
  async function connectWithSilentUnit() {
    answerIf((frame) => frame[6] !== 2);
    const [healthy, silent] = await Promise.all([
      fixture.connectDriver({ unitId: 1 }),
      fixture.connectDriver({ unitId: 2 }),
    ]);
    const silentError = silent.readBatch([register]).catch((error) => error);
    return { healthy, silent, silentError };
  }

  test('all units use one socket, which the last to leave closes', async () => {
    const drivers = await Promise.all([1, 2, 1].map((unitId) => fixture.connectDriver({ unitId })));
    await drivers[0].close();
    await drivers[1].close();
    await drivers[2].readBatch([register]);
    expect(fixture.transport.sockets).toHaveLength(1);
    await drivers[2].close();
    expect(fixture.transport.openSocketCount).toBe(0);
  });

  test('a timeout fails only its unit, and the others continue on a new socket', async () => {
    const { healthy, silent, silentError } = await connectWithSilentUnit();
    const scan = scanValues(healthy, [register]);
    await fixture.clock.advance(5000);
    expect((await silentError).kind).toBe('timeout');
    expect((await scan).values).toEqual([0]);
    expect(silent.onFailure).toHaveBeenCalledTimes(1);
    expect(healthy.onFailure).not.toHaveBeenCalled();
    expect(fixture.transport.sockets.map(({ isOpen }) => isOpen)).toEqual([false, true]);
  });

  test("a write cancels another unit's retry if that unit is known to be silent", async () => {
    const { healthy } = await connectWithSilentUnit();
    await fixture.clock.advance(6000);
    const retry = await fixture.connectDriver({ unitId: 2 });
    const retryError = retry.readBatch([register]).catch((error) => error);
    await expect(healthy.write(register, 5)).resolves.toEqual({ result: 'Confirmed' });
    expect((await retryError).kind).toBe('timeout');
  });

  test('a write also overtakes the first unanswered read of another unit after a second', async () => {
    const { healthy, silentError } = await connectWithSilentUnit();
    const outcome = healthy.write(register, 5);
    await fixture.clock.advance(1000);
    expect(fixture.device.tables.hr.get(0)).toBe(5);
    await expect(outcome).resolves.toEqual({ result: 'Confirmed' });
    await fixture.clock.advance(5000);
    expect((await silentError).kind).toBe('timeout');
  });

  test('a socket that the device closes fails every unit once', async () => {
    const drivers = await Promise.all([1, 2].map((unitId) => fixture.connectDriver({ unitId })));
    fixture.transport.sockets[0].disconnect();
    await flushPromises();
    expect(drivers.map(({ onFailure }) => onFailure.mock.calls.length)).toEqual([1, 1]);
    await expect(drivers[0].write(register, 1)).resolves.toMatchObject({ result: 'Refused' });
    expect(fixture.transport.sockets).toHaveLength(1);
  });

  test('closing a driver drops its queued write', async () => {
    const { healthy } = await connectWithSilentUnit();
    const outcome = healthy.write(register, 5);
    await healthy.close();
    await fixture.clock.advance(5000);
    await expect(outcome).resolves.toMatchObject({ result: 'Refused' });
    expect(fixture.device.tables.hr.size).toBe(0);
  });

  test('close() during connect() leaves no socket and no timer', async () => {
    fixture.transport.isAccepting = false;
    const driver = fixture.createDriver();
    const error = driver.connect().catch((cause) => cause);
    await driver.close();
    expect((await error).kind).toBe('transport');
    expect([fixture.transport.openSocketCount, fixture.clock.timerCount]).toEqual([0, 0]);
    expect(driver.onFailure).not.toHaveBeenCalled();
  });
});
