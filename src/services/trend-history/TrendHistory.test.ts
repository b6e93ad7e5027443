import { buildRunDocument, createTestRuntime } from '../../../test/createTestRuntime';
import { buildPanel, buildWidget } from '../../../test/documentBuilders';
import { openTestDatabase } from '../../../test/openTestDatabase';
import { createObservable } from '../../domain/observable';
import type { Tier } from '../../domain/tierLimits';
import { HISTORY_MIGRATIONS } from '../../storage/history/historyMigrations';
import { TrendRepository } from '../../storage/history/TrendRepository';
import { createSettingsStore } from '../../stores/createSettingsStore';
import { BATCH_INTERVAL_MS, MAX_UNSTORED_SAMPLE_COUNT } from './SessionRecorder';
import { TrendHistory } from './TrendHistory';

const DAY_MS = 86_400_000;

async function startRecording({ initialTier = 'Pro' as Tier, isExample = false } = {}) {
  const testRuntime = createTestRuntime();
  const { clock, device, isActive, runtime } = testRuntime;
  const database = await openTestDatabase(HISTORY_MIGRATIONS);
  const repository = new TrendRepository(database);
  const storage = { getItem: async () => null, setItem: async () => undefined };
  const settings = await createSettingsStore(storage, jest.fn());
  const tier = createObservable(initialTier);
  const onError = jest.fn();
  const history = new TrendHistory({
    clock,
    isActive,
    repository,
    settings,
    getTier: tier.get,
    onError,
  });
  const widgets = [buildWidget({ type: 'trend', bindings: { series1: 'level' } })];
  const document = {
    ...buildRunDocument({ level: {} }, { pollMs: 1000 }),
    panels: [buildPanel({ widgets })],
  };
  const startMs = clock.getWallMs();
  device.values.set('level', 1);
  const session = runtime.startSession(document);
  const detachSession = history.attachSession(session, { isExample });
  await clock.advance(0);

  return {
    ...testRuntime,
    database,
    detachSession,
    history,
    onError,
    repository,
    session,
    settings,
    tier,
    /** One scan per value. */
    async scanValues(...values) {
      for (const value of values) {
        device.values.set('level', value);
        await clock.advance(1000);
      }
    },
    /** Without a flush. */
    async listStoredValues() {
      await clock.advance(0);
      return (await repository.readSamples('project', 'level', [0, 2 * startMs], 1000)).map(
        ({ v }) => v,
      );
    },
    async readLine() {
      await history.runs.get()[0]?.recorder.flush();
      const reader = await history.openReader();
      const range = [startMs - 100_000, startMs + 100_000] as const;
      return (await reader.readExtremes('project', 'level', range, 1000)).map(({ v }) => v);
    },
  };
}

test('samples are stored in batches', async () => {
  const run = await startRecording();
  await run.scanValues(2, 3);
  expect(await run.listStoredValues()).toEqual([]);
  await run.clock.advance(BATCH_INTERVAL_MS - 2000);
  expect(await run.listStoredValues()).toEqual([1, 2, 3, 3, 3]);
});

test('going to the background stores the batch at once', async () => {
  const run = await startRecording();
  run.isActive.set(false);
  expect(await run.listStoredValues()).toEqual([1]);
});

test('the end of a run stores the batch and records no more', async () => {
  const run = await startRecording();
  run.detachSession();
  await run.clock.advance(2 * BATCH_INTERVAL_MS);
  expect(await run.listStoredValues()).toEqual([1]);
});

test.each([{ initialTier: 'Free' as const }, { isExample: true }])(
  '%j records nothing',
  async (options) => {
    const run = await startRecording(options);
    await run.scanValues(2);
    expect(await run.readLine()).toEqual([]);
  },
);

test('a lapse keeps the history, and leaves a gap until Pro is back', async () => {
  const run = await startRecording();
  run.tier.set('Free');
  await run.scanValues(2);
  run.tier.set('Pro');
  await run.scanValues(3);
  expect(await run.readLine()).toEqual([1, null, 3]);
});

test('a Bad value leaves a gap', async () => {
  const run = await startRecording();
  await run.scanValues(2, NaN, 3, 4);
  expect(await run.readLine()).toEqual([1, 2, null, 3, 4]);
});

test('time in the background leaves a gap', async () => {
  const run = await startRecording();
  run.isActive.set(false);
  await run.scanValues(2, 3);
  run.isActive.set(true);
  await run.clock.advance(0);
  expect(await run.readLine()).toEqual([1, null, 3]);
});

test.each([60_000, -2000])(
  'a clock change of %d ms leaves a gap and loses no sample',
  async (changeMs) => {
    const run = await startRecording();
    await run.scanValues(2);
    run.clock.wallOffsetMs += changeMs;
    await run.scanValues(3, 4);
    expect(await run.readLine()).toEqual([1, 2, null, 3, 4]);
  },
);

describe('with a full disk', () => {
  async function fillDisk() {
    const run = await startRecording();
    await run.readLine();
    // SQLite never lowers the limit below the present size of the file.
    await run.database.query('PRAGMA max_page_count = 1');
    for (
      let batchCount = 0;
      batchCount < 100 && run.onError.mock.calls.length === 0;
      batchCount += 1
    ) {
      await run.clock.advance(BATCH_INTERVAL_MS);
    }
    await run.clock.advance(2 * BATCH_INTERVAL_MS);
    return run;
  }

  test('recording stops with one message', async () => {
    const { onError } = await fillDisk();
    expect(onError.mock.calls).toMatchObject([[{ reason: { key: 'trends.fault' } }]]);
    expect(onError.mock.calls[0][0].cause.message).toMatch(/disk is full/);
  });

  test('the panel keeps reading and writing', async () => {
    const run = await fillDisk();
    await run.scanValues(7);
    expect(run.session.getValue('level').value).toBe(7);
    expect(await run.session.writeTag({ tagId: 'level', value: 8 })).toEqual({
      result: 'Confirmed',
    });
  });

  test('recording resumes on request, after a gap', async () => {
    const run = await fillDisk();
    await run.database.query('PRAGMA max_page_count = 100000');
    run.history.runs.get()[0]!.recorder.resume();
    await run.scanValues(7);
    await run.history.runs.get()[0]!.recorder.flush();
    const reader = await run.history.openReader();
    const extent = await reader.readExtent('project', ['level']);
    const line = await reader.readExtremes('project', 'level', extent!, 1000);
    expect(line.slice(-3).map(({ v }) => v)).toEqual([1, null, 7]);
  });
});

test('storage that never answers stops recording before memory grows without bound', async () => {
  const run = await startRecording();
  jest.spyOn(run.repository, 'appendSamples').mockReturnValue(new Promise(() => undefined));
  const { recorder } = run.history.runs.get()[0]!;
  const samples = Array.from({ length: MAX_UNSTORED_SAMPLE_COUNT / 2 }, (_, t) => ({
    tagId: 'level',
    t,
    v: 1,
  }));
  recorder.addSamples(samples);
  void recorder.flush();
  recorder.addSamples(samples);
  expect(recorder.hasFault.get()).toBe(true);
});

test('deleting a running project leaves no samples behind', async () => {
  const run = await startRecording();
  await run.history.deleteProject('project');
  await run.clock.advance(2 * BATCH_INTERVAL_MS);
  expect(await run.readLine()).toEqual([]);
});

test('deleting all history includes the open batch, and recording goes on', async () => {
  const run = await startRecording();
  await run.history.deleteAll();
  await run.scanValues(2);
  expect(await run.readLine()).toEqual([2]);
});

describe('retention', () => {
  async function recordDays(run, ...values) {
    for (const value of values) {
      run.clock.wallOffsetMs += DAY_MS;
      await run.scanValues(value);
    }
    await run.history.runs.get()[0].recorder.flush();
  }

  test('a lower setting applies at once', async () => {
    const run = await startRecording();
    await recordDays(run, 2, 3);
    run.settings.update({ trendRetentionDays: 1 });
    expect(await run.listStoredValues()).toEqual([2, 3]);
  });

  test('it applies during a run', async () => {
    const run = await startRecording();
    run.settings.update({ trendRetentionDays: 1 });
    await recordDays(run, 2, 3);
    await run.clock.advance(70_000);
    expect((await run.listStoredValues())[0]).toBe(2);
  });
});
