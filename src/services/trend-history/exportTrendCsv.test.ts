import { buildTag } from '../../../test/documentBuilders';
import { openTestDatabase } from '../../../test/openTestDatabase';
import { HISTORY_MIGRATIONS } from '../../storage/history/historyMigrations';
import { TrendRepository } from '../../storage/history/TrendRepository';
import { formatTrendCsv, readExportColumns } from './exportTrendCsv';

const tag = buildTag({ id: 'level', name: 'Level', unit: 'm' });
const buildSamples = (...pairs) => pairs.map(([t, v]) => ({ t, v }));

/** The stored samples are at 1, 2 and 3 ms. */
async function readValues(source, range, maxSampleCount?) {
  const repository = new TrendRepository(await openTestDatabase(HISTORY_MIGRATIONS));
  await repository.appendSamples(
    'a',
    [1, 2, 3].map((t) => ({ tagId: 'level', t, v: t * 10, isAfterGap: false })),
  );
  const sources = [{ tag, hasHistory: true, bufferedSamples: [], ...source }];
  const [column] = await readExportColumns(repository, 'a', sources, range, maxSampleCount);
  return column!.samples.map(({ v }) => v);
}

function formatLines(columns) {
  return formatTrendCsv(columns, { localTime: 'Local', utcTime: 'UTC' }).trim().split('\r\n');
}

test('buffered samples are added to the stored ones, each once and only within the range', async () => {
  const bufferedSamples = buildSamples([3, 30], [4, null], [5, 50], [9, 90]);
  expect(await readValues({ bufferedSamples }, [2, 5])).toEqual([20, 30, 50]);
});

test('a simulating tag exports no stored sample', async () => {
  const source = { hasHistory: false, bufferedSamples: buildSamples([2, 7]) };
  expect(await readValues(source, [0, 5])).toEqual([7]);
});

test('a range at the limit exports, and one beyond it is refused', async () => {
  expect(await readValues({}, [0, 5], 3)).toHaveLength(3);
  await expect(readValues({}, [0, 5], 2)).rejects.toMatchObject({
    reason: { key: 'trends.export.tooLarge' },
  });
});

test('an empty range is refused', async () => {
  await expect(readValues({}, [7, 9])).rejects.toMatchObject({
    reason: { key: 'trends.export.empty' },
  });
});

test('tags share the row of a time, and a repeated time gets its own row', () => {
  const lines = formatLines([
    { tag, samples: buildSamples([1000, -1.5], [0, 2], [1000, 3]) },
    { tag: buildTag({ name: 'Flow' }), samples: buildSamples([1000, 4]) },
  ]);
  expect(lines.map((line) => line.slice(line.indexOf(',') + 1))).toEqual([
    'UTC,Level (m),Flow',
    '1970-01-01T00:00:00.000Z,2,',
    '1970-01-01T00:00:01.000Z,-1.5,4',
    '1970-01-01T00:00:01.000Z,3,',
  ]);
});

test('the first column is local time', () => {
  const t = new Date(2026, 6, 15, 14, 30, 5, 250).getTime();
  expect(formatLines([{ tag, samples: [{ t, v: 1 }] }])[1]).toMatch(/^2026-07-15 14:30:05\.250,/);
});

test.each(['=1+1', '+A1', '-A1', '@SUM(A1)'])('the tag name %s stays text', (name) => {
  expect(formatLines([{ tag: buildTag({ name }), samples: [] }])).toEqual([`Local,UTC,'${name}`]);
});
