import fc from 'fast-check';
import { openTestDatabase } from '../../../test/openTestDatabase';
import { HISTORY_MIGRATIONS } from './historyMigrations';
import { TrendRepository } from './TrendRepository';

const START_MS = Date.UTC(2026, 0, 15, 12);
const DAY_MS = 86_400_000;
const ALL_TIME = [0, 2 * START_MS] as const;
const NO_LIMITS = { retentionDays: 365, maxByteCount: 1e12 };

function buildSample(offsetMs, v, isAfterGap = false, tagId = 'level') {
  return { tagId, t: START_MS + offsetMs, v, isAfterGap };
}

async function openRepository() {
  const database = await openTestDatabase(HISTORY_MIGRATIONS);
  const repository = new TrendRepository(database);
  const listValues = async (projectId = 'a') =>
    (await repository.readSamples(projectId, 'level', ALL_TIME, 1e6)).map(({ v }) => v);
  const readLine = async (fromMs, toMs, pixelCount = 400) => {
    const range = [START_MS + fromMs, START_MS + toMs] as const;
    return (await repository.readExtremes('a', 'level', range, pixelCount)).map(({ v }) => v);
  };
  return { database, repository, listValues, readLine };
}

/** Steps from milliseconds to minutes, some backwards, so that every level and block edge occurs. */
const recordingArbitrary = fc
  .array(
    fc.record({
      stepMs: fc.oneof(
        { arbitrary: fc.integer({ min: 1, max: 2000 }), weight: 20 },
        { arbitrary: fc.integer({ min: 1, max: 900_000 }), weight: 10 },
        { arbitrary: fc.integer({ min: -900_000, max: 0 }), weight: 1 },
      ),
      v: fc.double({ noNaN: true, noDefaultInfinity: true }).map((v) => v + 0),
      isAfterGap: fc.nat(9).map((index) => index === 5),
    }),
    { minLength: 2, maxLength: 200, size: 'max' },
  )
  .map((steps) => {
    let offsetMs = 0;
    return steps.map(({ stepMs, v, isAfterGap }) =>
      buildSample((offsetMs += stepMs), v, isAfterGap),
    );
  });

async function checkDownsampling(check) {
  const { repository } = await openRepository();
  const batchSizeArbitrary = fc.integer({ min: 7, max: 200 });
  const pixelCountArbitrary = fc.oneof(
    fc.integer({ min: 1, max: 30 }),
    fc.integer({ min: 1, max: 20_000 }),
  );
  const property = fc.asyncProperty(
    recordingArbitrary,
    batchSizeArbitrary,
    pixelCountArbitrary,
    async (samples, batchSize, pixelCount) => {
      await repository.deleteProject('a');
      for (let index = 0; index < samples.length; index += batchSize) {
        await repository.appendSamples('a', samples.slice(index, index + batchSize));
      }
      const times = samples.map(({ t }) => t);
      const range = [Math.min(...times), Math.max(...times) + 1] as const;
      const points = await repository.readExtremes('a', 'level', range, pixelCount);
      check(samples, points, (range[1] - range[0]) / pixelCount);
    },
  );
  await fc.assert(property, { numRuns: 60 });
}

test('downsampling keeps every peak and trough within two pixels of its time', () =>
  checkDownsampling((samples, points, pixelMs) => {
    const lostSamples = samples.filter(({ t, v }) => {
      const nearValues = points.flatMap((point) =>
        point.v !== null && Math.abs(point.t - t) <= 2 * pixelMs ? point.v : [],
      );
      return Math.max(...nearValues) < v || Math.min(...nearValues) > v;
    });
    expect(lostSamples).toEqual([]);
  }));

test('a line joins only recorded samples with no gap or clock change between them', () =>
  checkDownsampling((samples, points) => {
    const runs: (typeof samples)[] = [];
    samples.forEach((sample, index) => {
      if (index === 0 || sample.isAfterGap || sample.t <= samples[index - 1].t) runs.push([]);
      runs.at(-1)!.push(sample);
    });
    const falsePoints = points.filter((point, index) => {
      const ends = [point, points[index + 1]].filter((end) => end && end.v !== null);
      return !runs.some((run) =>
        ends.every((end) => run.some(({ t, v }) => t === end.t && v === end.v)),
      );
    });
    expect(falsePoints).toEqual([]);
  }));

test('a range loads about two points per pixel, also if every sample follows a gap', async () => {
  const { repository, readLine } = await openRepository();
  const samples = Array.from({ length: 10_000 }, (_, index) =>
    buildSample(index * 500, index % 7, true),
  );
  await repository.appendSamples('a', samples);
  const values = (await readLine(0, 5_000_000, 100)).filter((v) => v !== null);
  expect(values.length).toBeLessThanOrEqual(2 * 102);
});

test('a line continues across batches and blocks', async () => {
  const { repository, readLine } = await openRepository();
  await repository.appendSamples('a', [buildSample(0, 1, true)]);
  await repository.appendSamples('a', [buildSample(5_000_000, 2)]);
  expect(await readLine(0, 5_000_000)).toEqual([1, 2]);
});

test('a range between two samples gets both, so that their line crosses it', async () => {
  const { repository, readLine } = await openRepository();
  await repository.appendSamples(
    'a',
    [0, 1, 2, 3].map((index) => buildSample(index * 10_000, index)),
  );
  expect(await readLine(12_000, 17_000)).toEqual([1, 2]);
});

test('samples with the same time, after the clock was set back, are all kept', async () => {
  const { repository, readLine } = await openRepository();
  await repository.appendSamples('a', [buildSample(0, 1), buildSample(1000, 2)]);
  await repository.appendSamples('a', [buildSample(0, 3), buildSample(1000, 4)]);
  expect(await readLine(0, 1000)).toEqual([1, 2, null, 3, 4]);
});

test('the extent covers the named tags only', async () => {
  const { repository } = await openRepository();
  await repository.appendSamples('a', [
    buildSample(5, 1),
    buildSample(9, 1),
    buildSample(99, 1, true, 'flow'),
  ]);
  expect(await repository.readExtent('a', ['level', "'; --"])).toEqual([
    START_MS + 5,
    START_MS + 9,
  ]);
  expect(await repository.readExtent('a', [])).toBeNull();
});

test('retention keeps the latest day and retentionDays before it, per project', async () => {
  const { repository, listValues } = await openRepository();
  await repository.appendSamples('b', [buildSample(0, 9)]);
  await repository.appendSamples(
    'a',
    [0, 1, 2, 3].map((day) => buildSample(day * DAY_MS, day)),
  );
  await repository.applyLimits({ ...NO_LIMITS, retentionDays: 1 });
  expect([await listValues(), await listValues('b')]).toEqual([[2, 3], [9]]);
});

test.each([3650, -3650])('a clock that is wrong by %d days expires nothing', async (dayCount) => {
  const { repository, listValues } = await openRepository();
  await repository.appendSamples('a', [buildSample(0, 1), buildSample(dayCount * DAY_MS, 2)]);
  await repository.applyLimits({ ...NO_LIMITS, retentionDays: 1 });
  expect(await listValues()).toEqual([1, 2]);
});

test('the storage limit deletes what was recorded first', async () => {
  const { repository, listValues } = await openRepository();
  await repository.appendSamples(
    'a',
    [2, 0, 1].map((day) => buildSample(day * DAY_MS, day)),
  );
  const maxByteCount = (await repository.readByteCount()) - 1;
  await repository.applyLimits({ ...NO_LIMITS, maxByteCount });
  expect(await listValues()).toEqual([0, 1]);
});

test('deleting a project leaves no point of any level, and keeps other projects', async () => {
  const { database, repository, listValues } = await openRepository();
  await repository.appendSamples('a', [buildSample(0, 1)]);
  await repository.appendSamples('b', [buildSample(0, 2)]);
  await repository.deleteProject('a');
  expect(await database.query('SELECT DISTINCT value FROM trend_points')).toEqual([{ value: 2 }]);
  expect(await listValues('b')).toEqual([2]);
});

test.each([
  [[5, 5], 100],
  [[0, NaN], 100],
  [[0, 5], 0],
])('the range %j with %d pixels is refused', async (range, pixelCount) => {
  const { repository } = await openRepository();
  await expect(repository.readExtremes('a', 'level', range as never, pixelCount)).rejects.toThrow(
    RangeError,
  );
});

test('the migration keeps the event log', async () => {
  const database = await openTestDatabase(HISTORY_MIGRATIONS.slice(0, 1));
  await database.run("INSERT INTO events VALUES ('a', 1, 'write', 0, '', '{}')");
  await database.migrate(HISTORY_MIGRATIONS);
  expect(await database.query('SELECT sequence FROM events')).toEqual([{ sequence: 1 }]);
});
