import { createMemoryDeviceState } from '../../../dev/createMemoryDeviceState';
import {
  buildRunDocument,
  createTestRuntime,
  startTestSession,
} from '../../../test/createTestRuntime';
import { alarmSchema } from '../../domain/alarm';
import { createClosedError } from '../../drivers/ConnectionError';
import { logEventSchema } from '../../storage/history/logEventSchema';

const HOUR_MS = 3_600_000;

async function startRun(alarms = [{}], deviceState = createMemoryDeviceState()) {
  const batches = [];
  const appendEvents = jest.fn(async (_projectId, events) => {
    batches.push(events.map((event) => logEventSchema.parse(JSON.parse(JSON.stringify(event)))));
  });
  const defaults = { tagId: 'level', condition: 'above', limit: 80, message: 'Tank high' };
  const definitions = alarms.map((alarm, index) =>
    alarmSchema.parse({ id: `a${index}`, ...defaults, ...alarm }),
  );
  const run = await startTestSession(
    buildRunDocument({ level: {}, pressure: {} }, {}, definitions),
    createTestRuntime(deviceState, { appendEvents }),
  );
  const { entries } = run.session.alarms;
  return {
    ...run,
    batches,
    appendEvents,
    getIds: () => entries.get().map(({ id }) => id),
    getStates: () => entries.get().map(({ source, state }) => `${source} ${state}`),
    getLog: (kind) => batches.flat().filter((event) => event.kind === kind),
    async setLevel(value) {
      run.device.values.set('level', value);
      await run.clock.advance(500);
    },
  };
}

describe('evaluation', () => {
  test('an alarm is raised, acknowledged and cleared while another panel is open', async () => {
    const { session, setLevel, getIds, getLog } = await startRun([{ deadband: 5 }]);
    session.openPanel('empty');
    await setLevel(90);
    session.alarms.acknowledge(getIds());
    await setLevel(78);
    await setLevel(75);
    expect(getLog('alarm')).toMatchObject([
      { transition: 'raise', state: 'Unacknowledged', value: 90, text: 'Tank high' },
      { transition: 'acknowledge', state: 'Acknowledged' },
      { transition: 'clear', state: 'Normal', value: 75 },
    ]);
    expect(getIds()).toEqual([]);
  });

  test('the on-delay restarts when the condition lapses, and ignores the wall clock', async () => {
    const { clock, setLevel, getStates } = await startRun([{ onDelaySeconds: 2 }]);
    for (const level of [90, 10, 90, 91]) await setLevel(level);
    clock.wallOffsetMs += HOUR_MS;
    await clock.advance(1499);
    expect(getStates()).toEqual([]);
    await clock.advance(1);
    expect(getStates()).toEqual(['process Unacknowledged']);
  });

  test('an on-delay does not run out on a Bad value', async () => {
    const { clock, setLevel, getStates } = await startRun([{ onDelaySeconds: 2 }]);
    await setLevel(90);
    await setLevel(NaN);
    await clock.advance(5000);
    expect(getStates()).toEqual([]);
  });

  test('a Bad value holds the state, and after 10 s the alarm is not monitored', async () => {
    const { clock, setLevel, getStates } = await startRun();
    await setLevel(90);
    await setLevel(NaN);
    await clock.advance(9999);
    expect(getStates()).toEqual(['process Unacknowledged']);
    await clock.advance(1);
    expect(getStates()).toEqual(['notMonitored Unacknowledged', 'process Unacknowledged']);
  });

  test('a lost connection raises one alarm, not one per definition', async () => {
    const { device, clock, getStates } = await startRun([{}, {}, {}]);
    device.connectError = createClosedError();
    device.dropConnections();
    await clock.advance(10_000);
    expect(getStates()).toEqual(['connection Unacknowledged']);
    device.connectError = null;
    await clock.advance(30_000);
    expect(getStates()).toEqual(['connection ReturnedUnacknowledged']);
  });

  test('a chattering tag logs every transition', async () => {
    const { setLevel, getLog } = await startRun();
    for (let index = 0; index < 40; index += 1) await setLevel(index % 2 === 0 ? 90 : 10);
    expect(getLog('alarm')).toHaveLength(40);
  });

  test.each([0, 1])(
    '500 alarms with an on-delay of %d s are one list change and one append',
    async (onDelaySeconds) => {
      const { session, clock, setLevel, batches } = await startRun(
        Array(500).fill({ onDelaySeconds }),
      );
      const listener = jest.fn();
      session.alarms.entries.subscribe(listener);
      await setLevel(90);
      await clock.advance(3000);
      expect(listener).toHaveBeenCalledTimes(1);
      expect(batches.map(({ length }) => length)).toEqual([500]);
    },
  );

  test('the marker of a tag is its most urgent alarm that is not shelved', async () => {
    const { session, setLevel, getIds } = await startRun([
      { priority: 'low' },
      { priority: 'high' },
    ]);
    await setLevel(90);
    expect(session.alarms.findEntryForTags(['level']).priority).toBe('high');
    session.alarms.shelve(getIds()[0], HOUR_MS);
    expect(session.alarms.findEntryForTags(['level']).priority).toBe('low');
  });

  test('an acknowledged alarm keeps the marker from one of lower priority', async () => {
    const { session, setLevel, getIds } = await startRun([
      { priority: 'low' },
      { priority: 'high' },
    ]);
    await setLevel(90);
    session.alarms.acknowledge([getIds()[0]]);
    expect(session.alarms.findEntryForTags(['level']).priority).toBe('high');
  });

  test('stopping leaves no timer', async () => {
    const { session, clock, setLevel, getIds } = await startRun([{}, { onDelaySeconds: 60 }]);
    await setLevel(90);
    session.alarms.shelve(getIds()[0], HOUR_MS);
    await session.stop();
    expect(clock.timerCount).toBe(0);
  });
});

describe('shelving', () => {
  test.each([
    [90, ['process Unacknowledged']],
    [10, []],
  ])('a shelved alarm is silent, and at level %d returns as %j', async (level, expectedStates) => {
    const { session, clock, setLevel, getIds, getStates, getLog } = await startRun();
    await setLevel(90);
    session.alarms.shelve(getIds()[0], 5000);
    clock.wallOffsetMs -= HOUR_MS;
    for (const value of [10, 90, level]) await setLevel(value);
    expect(getStates()).toEqual(['process Shelved']);
    await clock.advance(3500);
    expect(getStates()).toEqual(expectedStates);
    expect(getLog('alarm').map(({ transition }) => transition)).toEqual([
      'raise',
      'shelve',
      'unshelve',
    ]);
  });

  test('a shelf counts the time that the phone slept', async () => {
    const { session, clock, isActive, setLevel, getIds, getStates } = await startRun();
    await setLevel(90);
    session.alarms.shelve(getIds()[0], HOUR_MS);
    isActive.set(false);
    clock.wallOffsetMs += HOUR_MS;
    isActive.set(true);
    await clock.advance(0);
    expect(getStates()).toEqual(['process Unacknowledged']);
  });

  test('a shelf survives a restart, and still ends', async () => {
    const first = await startRun();
    await first.setLevel(90);
    first.session.alarms.shelve(first.getIds()[0], 5000);
    const { clock, setLevel, getStates } = await startRun([{}], first.deviceState);
    await setLevel(90);
    expect(getStates()).toEqual(['process Shelved']);
    await clock.advance(4500);
    expect(getStates()).toEqual(['process Unacknowledged']);
  });
});

describe('device state', () => {
  test('an unacknowledged alarm survives a restart, though its cause has gone', async () => {
    const { setLevel, deviceState } = await startRun();
    await setLevel(90);
    const { getStates } = await startRun([{}], deviceState);
    expect(getStates()).toEqual(['process ReturnedUnacknowledged']);
  });

  test('the state of a deleted alarm is dropped', async () => {
    const { setLevel, deviceState } = await startRun();
    await setLevel(90);
    expect((await startRun([], deviceState)).getStates()).toEqual([]);
  });

  test('an alarm that moves to another tag leaves its shelf', async () => {
    const first = await startRun();
    await first.setLevel(90);
    first.session.alarms.shelve(first.getIds()[0], HOUR_MS);
    const { session } = await startRun([{ tagId: 'pressure', limit: -1 }], first.deviceState);
    expect(session.alarms.entries.get()).toMatchObject([
      { state: 'Unacknowledged', tag: { id: 'pressure' } },
    ]);
  });

  test.each([{ message: 'Overflow' }, { priority: 'high' }])(
    'an acknowledged alarm is raised again after the edit %j',
    async (edit) => {
      const first = await startRun([{ limit: -1 }]);
      first.session.alarms.acknowledge(first.getIds());
      const { getStates } = await startRun([{ limit: -1, ...edit }], first.deviceState);
      expect(getStates()).toEqual(['process Unacknowledged']);
    },
  );

  test('an unedited alarm stays acknowledged', async () => {
    const first = await startRun([{ limit: -1 }]);
    first.session.alarms.acknowledge(first.getIds());
    const { getStates } = await startRun([{ limit: -1 }], first.deviceState);
    expect(getStates()).toEqual(['process Acknowledged']);
  });

  test('an unacknowledged alarm takes its edited message and priority', async () => {
    const { setLevel, deviceState } = await startRun();
    await setLevel(90);
    const { session } = await startRun([{ message: 'Overflow', priority: 'high' }], deviceState);
    expect(session.alarms.entries.get()).toMatchObject([
      { text: 'Overflow', priority: 'high', value: 90 },
    ]);
  });

  test('a simulation does not clear a real alarm', async () => {
    const { runtime, clock, setLevel, getStates } = await startRun();
    await setLevel(90);
    await runtime.simulation.setSimulating('project', 'plc', true);
    await clock.advance(1000);
    expect(getStates()).toEqual(['process Unacknowledged']);
  });

  test('a simulated alarm is marked, and ends with its simulation', async () => {
    const { runtime, clock, document, getStates, getLog } = await startRun();
    const [connection] = document.connections;
    await runtime.simulation.setSimulating('project', 'plc', true);
    runtime.simulation.setSignal(
      'project',
      { connection, tag: connection.tags[0] },
      { kind: 'value', value: 90 },
    );
    await clock.advance(500);
    await runtime.simulation.setSimulating('project', 'plc', false);
    await clock.advance(500);
    expect(getLog('alarm')).toMatchObject([{ transition: 'raise', isSimulated: true }]);
    expect(getStates()).toEqual([]);
  });
});

describe('the event log', () => {
  test('writes and connection losses are logged', async () => {
    const { session, device, clock, batches } = await startRun();
    await session.writeTag({ tagId: 'level', value: 5 });
    device.dropConnections();
    await clock.advance(0);
    expect(batches.flat()).toMatchObject([
      { kind: 'write', oldValue: 0, newValue: 5, outcome: { result: 'Confirmed' } },
      { kind: 'connectionLost', connectionName: 'Main PLC' },
    ]);
  });

  test('the background is a period not watched, and raises no alarm', async () => {
    const { clock, isActive, getStates, getLog } = await startRun();
    const sinceMs = clock.getWallMs();
    isActive.set(false);
    await clock.advance(HOUR_MS);
    isActive.set(true);
    await clock.advance(0);
    expect(getLog('notWatched')).toMatchObject([
      { cause: 'background', sinceMs, timeMs: sinceMs + HOUR_MS },
    ]);
    expect(getStates()).toEqual([]);
  });

  test.each([
    ['stopped', (session) => session.stop()],
    ['interrupted', () => undefined],
  ])('the next run logs the period since the last was %s', async (cause, endRun) => {
    const { session, deviceState } = await startRun();
    await endRun(session);
    expect((await startRun([{}], deviceState)).getLog('notWatched')).toMatchObject([{ cause }]);
  });

  test('a failed append is shown, and its events go with the next one', async () => {
    const { session, appendEvents, setLevel, getLog } = await startRun();
    appendEvents.mockRejectedValueOnce(new Error('disk full'));
    await setLevel(90);
    expect(session.hasStorageFault.get()).toBe(true);
    await setLevel(10);
    expect(getLog('alarm').map(({ transition }) => transition)).toEqual(['raise', 'clear']);
    expect(session.hasStorageFault.get()).toBe(false);
  });
});
