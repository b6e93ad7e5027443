import { FakeClock } from '../../test/FakeClock';
import { createClosedError } from './ConnectionError';
import { RequestQueue } from './RequestQueue';

function createQueue() {
  const clock = new FakeClock();
  const onFailure = jest.fn();
  const queue = new RequestQueue(clock, onFailure);
  const sentIds = [];
  const enqueue = (id, options = {}) =>
    queue.enqueue({ send: () => (sentIds.push(id), id), ...options });
  return { clock, onFailure, queue, sentIds, enqueue };
}

test('a release goes first, then writes in order, then reads', () => {
  const { queue, sentIds, enqueue } = createQueue();
  enqueue(1);
  enqueue(2);
  enqueue(3, { write: {} });
  enqueue(4, { write: {} });
  enqueue(5, { write: { isUrgent: true } });
  [1, 5, 3, 4].forEach((id) => queue.resolve(id, null));
  expect(sentIds).toEqual([1, 5, 3, 4, 2]);
});

test('a response with an unknown id is discarded', async () => {
  const { queue, enqueue } = createQueue();
  const response = enqueue(2);
  queue.resolve(1, 111);
  queue.resolve(2, 222);
  await expect(response).resolves.toBe(222);
});

test('the timeout counts from the moment a request is sent', async () => {
  const { clock, onFailure, queue, enqueue } = createQueue();
  enqueue(1);
  const outcome = enqueue(2).catch((error) => error.kind);
  await clock.advance(4000);
  queue.resolve(1, null);
  await clock.advance(4999);
  expect(onFailure).not.toHaveBeenCalled();
  await clock.advance(1);
  await expect(outcome).resolves.toBe('timeout');
});

test('a write that is blocked at its turn is never sent', async () => {
  const { queue, sentIds, enqueue } = createQueue();
  const reason = { key: 'faults.notConnected' };
  enqueue(1);
  const write = enqueue(2, { write: { getBlockReason: () => reason } });
  queue.resolve(1, null);
  await expect(write).rejects.toMatchObject({ reason });
  expect(sentIds).toEqual([1]);
});

test('a closed queue refuses later requests', async () => {
  const { queue, sentIds, enqueue } = createQueue();
  queue.rejectAll(createClosedError());
  await expect(enqueue(1)).rejects.toMatchObject({ kind: 'transport' });
  expect(sentIds).toEqual([]);
});

test('at most maxOutstandingCount requests are outstanding', () => {
  const { queue, sentIds, enqueue } = createQueue();
  queue.maxOutstandingCount = 2;
  [1, 2, 3, 4].forEach((id) => enqueue(id));
  queue.resolve(2, null);
  expect(sentIds).toEqual([1, 2, 3]);
});

test('a timeout rejects every request, fails once and leaves no timer', async () => {
  const { clock, onFailure, queue, sentIds, enqueue } = createQueue();
  queue.maxOutstandingCount = 2;
  const outcomes = Promise.allSettled([enqueue(1), enqueue(2), enqueue(3, { write: {} })]);
  await clock.advance(5000);
  expect((await outcomes).map(({ reason }) => reason.kind)).toEqual(Array(3).fill('timeout'));
  expect([sentIds, onFailure.mock.calls.length, clock.timerCount]).toEqual([[1, 2], 1, 0]);
});

test('a queue that is closed from inside send() rejects that request', async () => {
  const { clock, queue } = createQueue();
  const send = () => (queue.rejectAll(createClosedError()), 1);
  await expect(queue.enqueue({ send })).rejects.toMatchObject({ kind: 'transport' });
  expect(clock.timerCount).toBe(0);
});
