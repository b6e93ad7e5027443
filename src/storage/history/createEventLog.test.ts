import { openTestDatabase } from '../../../test/openTestDatabase';
import { createEventLog } from './createEventLog';
import { HISTORY_MIGRATIONS } from './historyMigrations';

function buildWrite(timeMs, tagName = 'Speed') {
  const values = { oldValue: 1, newValue: 2, outcome: { result: 'Confirmed' } };
  return {
    kind: 'write',
    action: 'write',
    timeMs,
    isSimulated: false,
    tagId: 't',
    tagName,
    ...values,
  };
}

async function openLog(maxEventCount?) {
  const database = await openTestDatabase(HISTORY_MIGRATIONS);
  const log = createEventLog(database, maxEventCount);
  const listTimes = async (query?, projectId = 'a') =>
    (await log.listEvents(projectId, query)).rows.map(({ event }) => event.timeMs);
  return { database, log, listTimes };
}

test('events keep their order when the clock is set back', async () => {
  const { log, listTimes } = await openLog();
  await log.appendEvents('a', [buildWrite(500), buildWrite(100)]);
  expect(await listTimes()).toEqual([100, 500]);
});

test('paging neither repeats nor skips a row while events arrive', async () => {
  const { log } = await openLog();
  await log.appendEvents(
    'a',
    Array.from({ length: 400 }, (_, index) => buildWrite(index)),
  );
  const first = await log.listEvents('a', { pageSize: 200 });
  await log.appendEvents('a', [buildWrite(999)]);
  const second = await log.listEvents('a', { pageSize: 200, cursor: first.nextCursor });
  const times = [...first.rows, ...second.rows].map(({ event }) => event.timeMs);
  expect(times).toEqual(Array.from({ length: 400 }, (_, index) => 399 - index));
  expect(second.nextCursor).toBeNull();
});

test('the cap deletes the oldest events of that project only', async () => {
  const { log, listTimes } = await openLog(2);
  await log.appendEvents('b', [buildWrite(0)]);
  await log.appendEvents(
    'a',
    [1, 2, 3].map((timeMs) => buildWrite(timeMs)),
  );
  expect([await listTimes(), await listTimes({}, 'b')]).toEqual([[3, 2], [0]]);
});

test.each([
  [{ kinds: ['notWatched'] }, [3]],
  [{ kinds: [] }, []],
  [{ text: 'ölDRUCK' }, [1]],
  [{ text: "%' OR" }, [2]],
  [{ fromMs: 2, toMs: 2 }, [2]],
])('the filter %j finds %j', async (filter, expectedTimes) => {
  const { log, listTimes } = await openLog();
  await log.appendEvents('a', [
    buildWrite(1, 'Öldruck'),
    buildWrite(2, "100%' OR 1=1"),
    { kind: 'notWatched', timeMs: 3, sinceMs: 0, cause: 'stopped', isSimulated: false },
  ]);
  expect(await listTimes(filter)).toEqual(expectedTimes);
});

test('a damaged row does not hide the others', async () => {
  const { database, log, listTimes } = await openLog();
  await log.appendEvents('a', [buildWrite(1), buildWrite(2)]);
  await database.run("UPDATE events SET json = '{' WHERE sequence = 2");
  expect(await listTimes()).toEqual([1]);
});

test('deleting the events of a project keeps those of others', async () => {
  const { log, listTimes } = await openLog();
  await log.appendEvents('a', [buildWrite(1)]);
  await log.appendEvents('b', [buildWrite(2)]);
  await log.deleteProjectEvents('a');
  expect([await listTimes(), await listTimes({}, 'b')]).toEqual([[], [2]]);
});
