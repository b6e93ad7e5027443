import { buildWriteEvents } from '../../../test/buildWriteEvents';
import { flushPromises } from '../../../test/FakeClock';
import { openTestDatabase } from '../../../test/openTestDatabase';
import { createEventLog } from '../../storage/history/createEventLog';
import { HISTORY_MIGRATIONS } from '../../storage/history/historyMigrations';
import { EVENT_PAGE_SIZE, EventPager } from './EventPager';

async function startPager(eventCount) {
  const log = createEventLog(await openTestDatabase(HISTORY_MIGRATIONS));
  await log.appendEvents('a', buildWriteEvents(eventCount));
  const pager = new EventPager(log, 'a', {});
  pager.start();
  async function listSequences() {
    await flushPromises();
    return pager.pages.get().rows.map(({ sequence }) => sequence);
  }
  await listSequences();
  return { listSequences, log, pager };
}

test('pages follow each other to the oldest event, with none twice', async () => {
  const eventCount = 2 * EVENT_PAGE_SIZE + 1;
  const { listSequences, pager } = await startPager(eventCount);
  for (const expectedCount of [2 * EVENT_PAGE_SIZE, eventCount, eventCount]) {
    pager.loadNextPage();
    pager.loadNextPage();
    expect(await listSequences()).toEqual(
      Array.from({ length: expectedCount }, (_, index) => eventCount - index),
    );
  }
});

test('a new event shows at once at the top', async () => {
  const { listSequences, log } = await startPager(1);
  await log.appendEvents('a', buildWriteEvents(1));
  expect(await listSequences()).toEqual([2, 1]);
});

test('a new event waits until the list is back at its top', async () => {
  const { listSequences, log, pager } = await startPager(1);
  pager.setAtTop(false);
  await log.appendEvents('a', buildWriteEvents(1));
  expect(await listSequences()).toEqual([1]);
  pager.setAtTop(true);
  expect(await listSequences()).toEqual([2, 1]);
});

test('a failed query can be retried', async () => {
  const { listSequences, log, pager } = await startPager(1);
  jest.spyOn(log, 'listEvents').mockRejectedValueOnce(new Error('disk I/O error'));
  pager.reload();
  await flushPromises();
  expect(pager.pages.get().status).toBe('failed');
  pager.reload();
  expect(await listSequences()).toEqual([1]);
});
