import { buildRunDocument, startTestSession } from '../../../test/createTestRuntime';

const TAGS = {
  speed: { scaleMul: 0.1 },
  level: {},
  pump: { dataType: 'Bool' },
  permit: { dataType: 'Bool' },
};
const startRun = (tags = TAGS) => startTestSession(buildRunDocument(tags));

/** Leaves a scan unanswered, so that a write has to wait behind it. */
async function blockSocket({ device, clock }) {
  device.isPaused = true;
  await clock.advance(500);
}

describe('checks', () => {
  test('a value in range is written unscaled, and reported with the old value', async () => {
    const { session, device, events } = await startRun();
    const outcome = await session.writeTag({ tagId: 'speed', value: 50, min: 0, max: 100 });
    expect(device.writes).toEqual([['speed', 500]]);
    expect(events).toMatchObject([{ tagName: 'speed', oldValue: 0, newValue: 50, outcome }]);
    expect(outcome).toEqual({ result: 'Confirmed' });
  });

  test.each([
    [{}, { value: 150, min: 0, max: 100 }, 'runtime.write.outOfRange'],
    [{}, { value: -1, min: 0 }, 'runtime.write.belowMin'],
    [{}, { value: 10.5, max: 10.5 }, 'runtime.write.roundedOutOfRange'],
    [{}, { value: 40_000 }, 'runtime.write.clamped'],
    [{}, { value: NaN }, 'faults.valueDoesNotFit'],
    [{}, { value: '5' }, 'faults.valueDoesNotFit'],
    [{}, { tagId: 'deleted' }, 'runtime.write.noTag'],
    [{}, { enableTagId: null }, 'runtime.write.enableMissing'],
    [{ dataType: 'Bool' }, { value: 2 }, 'faults.valueDoesNotFit'],
    [{ dataType: 'Int64' }, { value: 2 ** 60, isClampAccepted: true }, 'runtime.write.tooLarge'],
    [{ access: 'Read' }, {}, 'runtime.write.readOnly'],
    [{ address: 'input1' }, {}, 'runtime.write.readOnlyOnDevice'],
    [{ isMissingFromSource: true }, {}, 'runtime.value.missingFromSource'],
    [{ scaleFactorTagId: null }, {}, 'runtime.value.factorMissing'],
  ])('tag %j refuses request %j', async (fields, request, key) => {
    const { session, device, events } = await startRun({ tag: fields });
    const outcome = await session.writeTag({ tagId: 'tag', value: 1, ...request });
    expect(outcome).toMatchObject({ result: 'Refused', reason: { key } });
    expect(events).toMatchObject([{ kind: 'write', outcome }]);
    expect(device.writes).toEqual([]);
  });

  test('checkWrite tells the rounded or clamped value and writes nothing', async () => {
    const { session, device } = await startRun();
    expect([0.15, 9999].map((value) => session.checkWrite({ tagId: 'speed', value }))).toEqual([
      { isAllowed: true, value: 0.2, adjustment: 'rounded' },
      { isAllowed: true, value: 3276.7, adjustment: 'clamped' },
    ]);
    expect(device.writes).toEqual([]);
  });

  test('a clamped value is written once the user accepts it', async () => {
    const { session, device } = await startRun();
    await session.writeTag({ tagId: 'speed', value: 9999, isClampAccepted: true });
    expect(device.writes).toEqual([['speed', 32_767]]);
  });

  test('the write block refuses with its reason', async () => {
    const { session } = await startRun();
    const reason = { key: 'runtime.cancelled' };
    session.setWriteBlock(reason);
    expect(await session.writeTag({ tagId: 'speed', value: 1 })).toEqual({
      result: 'Refused',
      reason,
    });
  });

  test('a write uses the present scale factor and the inversion', async () => {
    const tags = {
      limit: { scaleFactorTagId: 'f' },
      f: {},
      stop: { dataType: 'Bool', isInverted: true },
    };
    const { session, device, clock } = await startRun(tags);
    device.values.set('f', -2);
    await clock.advance(500);
    await session.writeTag({ tagId: 'limit', value: 4.35 });
    await session.writeTag({ tagId: 'stop', value: true });
    expect(device.writes).toEqual([
      ['limit', 435],
      ['stop', false],
    ]);
  });

  test('a tag whose read is Bad can still be set', async () => {
    const { session, device, clock } = await startRun();
    device.values.set('pump', NaN);
    await clock.advance(500);
    expect((await session.writeTag({ tagId: 'pump', value: 0 })).result).toBe('Confirmed');
  });
});

describe('sending', () => {
  test('a tag shows what was read back, not what was sent', async () => {
    const { session, device, clock } = await startRun();
    await session.writeTag({ tagId: 'level', value: 90 });
    expect(session.getValue('level').value).toBe(0);
    device.values.set('level', 80);
    await clock.advance(50);
    expect(session.getValue('level').value).toBe(80);
  });

  test('a write is pending until it has an outcome', async () => {
    const { session, device } = await startRun();
    device.isPaused = true;
    const outcome = session.writeTag({ tagId: 'level', value: 1 });
    expect(session.observePendingWrite('level').get()).toBe(true);
    device.resume();
    await outcome;
    expect(session.observePendingWrite('level').get()).toBe(false);
  });

  test('a write without a connection is refused and never replayed', async () => {
    const { session, device, clock } = await startRun();
    device.dropConnections();
    expect((await session.writeTag({ tagId: 'level', value: 1 })).result).toBe('Refused');
    await clock.advance(5000);
    expect(device.writes).toEqual([]);
  });

  test('writes to one target go in order, and a lost connection replays none', async () => {
    const { session, device, clock } = await startRun();
    device.isPaused = true;
    const outcomes = [1, 2, 3].map((value) => session.writeTag({ tagId: 'level', value }));
    device.respond();
    await clock.advance(0);
    device.dropConnections();
    device.resume();
    await clock.advance(5000);
    const results = (await Promise.all(outcomes)).map(({ result }) => result);
    expect(results).toEqual(['Confirmed', 'Unconfirmed', 'Refused']);
    expect(device.writes).toEqual([
      ['level', 1],
      ['level', 2],
    ]);
  });

  test('a write that is unsent after 2 s is refused then, and never sent', async () => {
    const run = await startRun();
    await blockSocket(run);
    void run.session.writeTag({ tagId: 'level', value: 1 });
    await run.clock.advance(2000);
    expect(run.events).toMatchObject([{ outcome: { reason: { key: 'runtime.write.expired' } } }]);
    run.device.resume();
    await run.clock.advance(1000);
    expect(run.device.writes).toEqual([]);
  });

  test('a write that was sent is not called refused after 2 s', async () => {
    const { session, device, clock } = await startRun();
    device.isPaused = true;
    const outcome = session.writeTag({ tagId: 'level', value: 1 });
    await clock.advance(3000);
    device.resume();
    expect((await outcome).result).toBe('Confirmed');
  });

  test.each([
    [
      'a change of scale',
      ({ session }) => session.setDocument(buildRunDocument({ ...TAGS, level: { scaleMul: 2 } })),
    ],
    [
      'a change of endpoint',
      ({ session }) => session.setDocument(buildRunDocument(TAGS, { port: 503 })),
    ],
    ['the write block', ({ session }) => session.setWriteBlock({ key: 'runtime.cancelled' })],
    ['the background', ({ isActive }) => isActive.set(false)],
    ['the end of the run', ({ session }) => session.stop()],
  ])('%s discards a queued write', async (_name, interrupt) => {
    const run = await startRun();
    await blockSocket(run);
    const outcome = run.session.writeTag({ tagId: 'level', value: 1 });
    interrupt(run);
    run.device.resume();
    expect((await outcome).result).toBe('Refused');
    expect([...run.device.writes, ...run.otherDevice.writes]).toEqual([]);
  });

  test('the enable tag is checked again when the write is sent', async () => {
    const { session, device, clock } = await startRun();
    device.values.set('permit', true);
    await clock.advance(500);
    device.values.set('permit', false);
    await blockSocket({ device, clock });
    void session.writeTag({ tagId: 'level', value: 1 });
    const outcome = session.writeTag({ tagId: 'level', value: 2, enableTagId: 'permit' });
    device.respond();
    await clock.advance(0);
    device.resume();
    expect((await outcome).reason.key).toBe('runtime.write.enableOff');
  });

  test('an enable tag that has become a number does not permit', async () => {
    const { session, device, clock } = await startRun({ ...TAGS, permit: { dataType: 'Int16' } });
    device.values.set('permit', 2);
    await clock.advance(500);
    expect(session.getWriteBlockReason('level', { enableTagId: 'permit' })?.key).toBe(
      'runtime.write.enableNotGood',
    );
  });

  test('an enable tag that is true but Uncertain does not permit', async () => {
    const { session, device, clock } = await startRun();
    device.results.set('permit', { quality: 'Uncertain', value: true, reason: { key: 'x' } });
    await clock.advance(500);
    expect(session.getWriteBlockReason('level', { enableTagId: 'permit' }).key).toBe(
      'runtime.write.enableNotGood',
    );
  });
});

describe('toggles', () => {
  test.each([
    ['pump', false, 'Confirmed'],
    ['pump', NaN, 'Refused'],
    [null, false, 'Refused'],
  ])('with the state tag %p reading %p, a toggle is %s', async (stateTagId, value, result) => {
    const { session, device, clock } = await startRun();
    device.values.set('pump', value);
    await clock.advance(500);
    expect((await session.writeTag({ tagId: 'pump', value: true, stateTagId })).result).toBe(
      result,
    );
  });
});

describe('late arrival', () => {
  async function startWithUnconfirmedWrite() {
    const run = await startRun();
    run.device.isPaused = true;
    const outcome = run.session.writeTag({ tagId: 'level', value: 42 });
    run.device.dropConnections();
    run.device.resume();
    expect(await outcome).toEqual({
      result: 'Unconfirmed',
      reason: { key: 'faults.notConfirmed' },
    });
    return { ...run, getWarnings: () => run.events.filter(({ kind }) => kind === 'lateWrite') };
  }

  test('a value that arrives late gives one warning, also on another panel', async () => {
    const { session, device, clock, getWarnings } = await startWithUnconfirmedWrite();
    session.openPanel('empty');
    await clock.advance(13_000);
    device.values.set('level', 42);
    await clock.advance(5000);
    expect(getWarnings()).toMatchObject([{ tagName: 'level', value: 42 }]);
    expect(device.writes).toHaveLength(1);
  });

  test('the target is read for 60 s of Connected time', async () => {
    const { session, device, clock, isOnline } = await startWithUnconfirmedWrite();
    session.openPanel('empty');
    isOnline.set(false);
    await clock.advance(600_000);
    isOnline.set(true);
    await clock.advance(59_500);
    expect(device.scans.at(-1)).toEqual(['level']);
    await clock.advance(1000);
    expect(device.scans.at(-1)).toEqual([]);
  });

  test('writing the same value again is no late arrival', async () => {
    const { session, clock, getWarnings } = await startWithUnconfirmedWrite();
    await clock.advance(2000);
    await session.writeTag({ tagId: 'level', value: 42 });
    await clock.advance(2000);
    expect(getWarnings()).toEqual([]);
  });
});
