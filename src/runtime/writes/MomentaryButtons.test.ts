import { createMemoryDeviceState } from '../../../dev/createMemoryDeviceState';
import {
  buildRunDocument,
  createTestRuntime,
  startTestSession,
} from '../../../test/createTestRuntime';
import { flushPromises } from '../../../test/FakeClock';
import { createClosedError } from '../../drivers/ConnectionError';

const TAGS = { jog: { dataType: 'Bool' }, permit: { dataType: 'Bool' } };
const JOG = { tagId: 'jog' };
const REFUSED = { result: 'Refused', reason: { key: 'faults.refused' } };

async function startRun(tags = TAGS, testRuntime?) {
  const run = await startTestSession(buildRunDocument(tags), testRuntime);
  return {
    ...run,
    getWrittenValues: () => run.device.writes.map(([, value]) => value),
    /** What the app would ask about if it were killed now. */
    async listStoredReleases() {
      const { runtime } = createTestRuntime(run.deviceState);
      await flushPromises();
      return runtime.orphanedReleases.get();
    },
  };
}

async function startHeld(tags = TAGS) {
  const run = await startRun(tags);
  const press = run.session.pressMomentary(JOG);
  await run.clock.advance(0);
  return { ...run, press };
}

describe('press and release', () => {
  test('the bit is on while held, and off after the lift', async () => {
    const { press, clock, getWrittenValues, listStoredReleases, events } = await startHeld();
    await clock.advance(5000);
    expect(getWrittenValues()).toEqual([true]);
    press.release();
    press.release();
    await clock.advance(5000);
    expect(getWrittenValues()).toEqual([true, false]);
    expect(events.map(({ action }) => action)).toEqual(['press', 'release']);
    expect(await listStoredReleases()).toEqual([]);
  });

  test.each([
    [{ dataType: 'Bool', isInverted: true }, [false, true]],
    [{ dataType: 'Int16', scaleMul: 0.1, scaleOff: 4 }, [1, 0]],
  ])('a pulse on %j writes %j', async (jog, expectedValues) => {
    const { session, clock, getWrittenValues } = await startRun({ jog });
    await session.pulseMomentary(JOG);
    await clock.advance(250);
    expect(getWrittenValues()).toEqual(expectedValues);
  });

  test('a short tap is held for 250 ms from the response', async () => {
    const { session, device, clock, getWrittenValues } = await startRun();
    device.isPaused = true;
    void session.pulseMomentary(JOG);
    await clock.advance(400);
    device.resume();
    await clock.advance(249);
    expect(getWrittenValues()).toEqual([true]);
    await clock.advance(1);
    expect(getWrittenValues()).toEqual([true, false]);
  });

  test('the last finger on an address releases it', async () => {
    const tags = { ...TAGS, alias: { address: 'JOG', dataType: 'Bool' } };
    const { session, press, clock, getWrittenValues } = await startHeld(tags);
    const secondPress = session.pressMomentary({ tagId: 'alias' });
    press.release();
    await clock.advance(1000);
    expect(getWrittenValues()).toEqual([true]);
    secondPress.release();
    expect(getWrittenValues()).toEqual([true, false]);
  });

  test('fast taps queue one more pulse at most', async () => {
    const { session, press, clock, getWrittenValues } = await startHeld();
    press.release();
    for (let tapCount = 0; tapCount < 5; tapCount += 1) void session.pulseMomentary(JOG);
    await clock.advance(5000);
    expect(getWrittenValues()).toEqual([true, false, true, false]);
  });

  test('a press that the device refuses is not released', async () => {
    const { session, device, clock, getWrittenValues, listStoredReleases } = await startRun();
    device.writeOutcomes.push(REFUSED);
    await session.pulseMomentary(JOG);
    await clock.advance(5000);
    expect(getWrittenValues()).toEqual([true]);
    expect(await listStoredReleases()).toEqual([]);
  });

  test('a press that never reached the socket is not released', async () => {
    const { session, device, clock, getWrittenValues } = await startRun();
    device.isPaused = true;
    await clock.advance(500);
    void session.pulseMomentary(JOG);
    await clock.advance(0);
    device.dropConnections();
    device.resume();
    await clock.advance(5000);
    expect(getWrittenValues()).toEqual([]);
  });

  test('a press is not sent if its release cannot be stored', async () => {
    const { openTable } = createMemoryDeviceState();
    const set = () => Promise.reject(new Error('disk full'));
    const deviceState = { openTable: (...parameters) => ({ ...openTable(...parameters), set }) };
    const { session, getWrittenValues } = await startRun(TAGS, createTestRuntime(deviceState));
    expect((await session.pulseMomentary(JOG)).reason.key).toBe('runtime.write.releaseNotStored');
    expect(getWrittenValues()).toEqual([]);
  });
});

describe('interruptions', () => {
  const interruptions = [
    ['navigation', ({ session }) => session.openPanel('empty')],
    ['the end of the run', ({ session }) => session.stop()],
    ['the write block', ({ session }) => session.setWriteBlock({ key: 'runtime.cancelled' })],
    ['the background', ({ isActive }) => isActive.set(false)],
    ['deleting the tag', ({ session }) => session.setDocument(buildRunDocument({}))],
    [
      'a new address',
      ({ session }) => session.setDocument(buildRunDocument({ jog: { address: 'x' } })),
    ],
    ['a new endpoint', ({ session }) => session.setDocument(buildRunDocument(TAGS, { port: 503 }))],
    [
      'the Simulate switch',
      ({ runtime }) => runtime.simulation.setSimulating('project', 'plc', true),
    ],
  ];

  test.each(interruptions)('%s releases the address that was pressed', async (_name, interrupt) => {
    const run = await startHeld();
    interrupt(run);
    await run.clock.advance(250);
    expect(run.device.writes).toEqual([
      ['jog', true],
      ['jog', false],
    ]);
    expect(await run.listStoredReleases()).toEqual([]);
  });

  test.each(interruptions)('%s cancels a press that is not sent yet', async (_name, interrupt) => {
    const run = await startRun();
    run.session.pressMomentary(JOG);
    interrupt(run);
    await run.clock.advance(3000);
    expect([...run.device.writes, ...run.otherDevice.writes]).toEqual([]);
    expect(await run.listStoredReleases()).toEqual([]);
  });

  test('losing the enable tag releases with no hold', async () => {
    const { session, device, clock, getWrittenValues } = await startRun();
    device.values.set('permit', true);
    await clock.advance(900);
    await session.pressMomentary({ ...JOG, enableTagId: 'permit' }).outcome;
    device.values.set('permit', false);
    await clock.advance(100);
    expect(getWrittenValues()).toEqual([true, false]);
  });

  test('the background sends the release from its event, and closes on the response', async () => {
    const { device, isActive, getWrittenValues } = await startHeld();
    device.isPaused = true;
    isActive.set(false);
    expect(getWrittenValues()).toEqual([true, false]);
    await flushPromises();
    expect(device.openSocketCount).toBe(1);
    device.respond();
    await flushPromises();
    expect(device.openSocketCount).toBe(0);
  });

  test('with timers frozen, a press that was under way is released after its response', async () => {
    const { session, device, isActive, getWrittenValues } = await startRun();
    device.isPaused = true;
    session.pressMomentary(JOG);
    await flushPromises();
    isActive.set(false);
    device.resume();
    await flushPromises();
    expect(getWrittenValues()).toEqual([true, false]);
  });

  test('an unanswered release closes the socket after 1 s and is repeated on resume', async () => {
    const { device, clock, isActive, getWrittenValues } = await startHeld();
    device.isPaused = true;
    isActive.set(false);
    await clock.advance(1000);
    expect(device.openSocketCount).toBe(0);
    device.resume();
    isActive.set(true);
    await clock.advance(0);
    expect(getWrittenValues()).toEqual([true, false, false]);
  });

  test('the end of the run keeps the hold, then leaves no socket or timer', async () => {
    const { session, device, clock, getWrittenValues } = await startHeld();
    const stopping = session.stop();
    await clock.advance(249);
    expect(getWrittenValues()).toEqual([true]);
    await clock.advance(1);
    await stopping;
    expect([device.openSocketCount, clock.timerCount]).toEqual([0, 0]);
  });
});

describe('unconfirmed releases', () => {
  test('the release is the first write after a reconnect, even with the finger still down', async () => {
    const { session, device, clock, getStatus } = await startHeld();
    device.dropConnections();
    expect(session.unconfirmedReleases.get()).toMatchObject([{ tagName: 'jog' }]);
    session.connections.subscribe(() => {
      if (getStatus().state === 'Connected')
        void session.writeTag({ tagId: 'permit', value: true });
    });
    await clock.advance(1000);
    expect(device.writes).toEqual([
      ['jog', true],
      ['jog', false],
      ['permit', true],
    ]);
    expect(session.unconfirmedReleases.get()).toEqual([]);
  });

  test('a refused release repeats every 500 ms, and is reported twice only', async () => {
    const { press, device, clock, events, getWrittenValues } = await startHeld();
    device.writeOutcomes.push(REFUSED, REFUSED);
    press.release();
    await clock.advance(250 + 999);
    expect(getWrittenValues()).toEqual([true, false, false]);
    await clock.advance(5000);
    expect(getWrittenValues()).toEqual([true, false, false, false]);
    expect(events.slice(1).map(({ outcome }) => outcome.result)).toEqual(['Refused', 'Confirmed']);
  });

  test('a new press is refused while an earlier release keeps failing', async () => {
    const { session, press, device, clock, getWrittenValues } = await startHeld();
    device.writeOutcomes.push(...Array(20).fill(REFUSED));
    press.release();
    const outcome = session.pulseMomentary(JOG);
    await clock.advance(2000);
    expect((await outcome).result).toBe('Refused');
    expect(getWrittenValues().filter(Boolean)).toHaveLength(1);
  });

  test('a press that arrives late is released once, with a warning', async () => {
    const { session, device, clock, events, getWrittenValues } = await startRun();
    device.isPaused = true;
    void session.pulseMomentary(JOG);
    await clock.advance(0);
    device.dropConnections();
    device.resume();
    await clock.advance(13_000);
    device.results.set('jog', { quality: 'Good', value: true });
    await clock.advance(5000);
    expect(getWrittenValues()).toEqual([true, false, false]);
    expect(events.filter(({ kind }) => kind === 'lateWrite')).toHaveLength(1);
  });

  test('a finger that is down again is not taken for a late press', async () => {
    const { session, device, clock, getWrittenValues } = await startRun();
    device.writeOutcomes.push({ result: 'Unconfirmed', reason: { key: 'faults.notConfirmed' } });
    void session.pulseMomentary(JOG);
    await clock.advance(1000);
    session.pressMomentary(JOG);
    await clock.advance(5000);
    expect(getWrittenValues()).toEqual([true, false, true]);
  });
});

describe('orphaned releases', () => {
  async function startWithOrphan() {
    const run = await startHeld();
    run.device.dropConnections();
    await run.session.stop();
    return { ...run, releaseId: run.runtime.orphanedReleases.get()[0].id };
  }

  test('a killed app names the target at its next start', async () => {
    const { listStoredReleases } = await startHeld();
    expect(await listStoredReleases()).toMatchObject([
      { projectName: 'Test rig', endpoint: '127.0.0.1:502', tagName: 'jog', address: 'jog' },
    ]);
  });

  test('a release that is unanswered 1 s after the run is left to the user', async () => {
    const { runtime, session, device, clock } = await startHeld();
    device.isPaused = true;
    void session.stop();
    await clock.advance(1000);
    expect(runtime.orphanedReleases.get()).toHaveLength(1);
    expect([device.openSocketCount, clock.timerCount]).toEqual([0, 0]);
  });

  test('a later run neither sends nor clears it', async () => {
    const run = await startWithOrphan();
    const { session } = await startRun(TAGS, run);
    expect(run.getWrittenValues()).toEqual([true]);
    void session.pulseMomentary(JOG);
    await run.clock.advance(1000);
    expect(await run.listStoredReleases()).toHaveLength(1);
  });

  test('Release writes to the real device, even while it is simulated', async () => {
    const { runtime, releaseId, device, getWrittenValues, listStoredReleases } =
      await startWithOrphan();
    await runtime.simulation.setSimulating('project', 'plc', true);
    await runtime.sendOrphanedRelease(releaseId);
    expect(getWrittenValues()).toEqual([true, false]);
    expect([await listStoredReleases(), device.openSocketCount]).toEqual([[], 0]);
  });

  test('a Release that fails stays listed and is not retried', async () => {
    const { runtime, releaseId, device, clock } = await startWithOrphan();
    device.connectError = createClosedError();
    expect((await runtime.sendOrphanedRelease(releaseId)).result).toBe('Refused');
    expect([runtime.orphanedReleases.get().length, clock.timerCount]).toEqual([1, 0]);
  });

  test('Dismiss writes nothing', async () => {
    const { runtime, releaseId, getWrittenValues, listStoredReleases } = await startWithOrphan();
    await runtime.dismissOrphanedRelease(releaseId);
    expect([getWrittenValues(), await listStoredReleases()]).toEqual([[true], []]);
  });
});
