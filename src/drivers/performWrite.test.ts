import { ReasonError } from '../domain/message';
import { createTimeoutError } from './ConnectionError';
import { assertValueFits, performWrite } from './performWrite';

test('a failure before sending is Refused', async () => {
  const outcome = await performWrite(undefined, () => Promise.reject(createTimeoutError(5000)));
  expect(outcome).toEqual({ result: 'Refused', reason: { key: 'faults.notConnected' } });
});

test('a refusal keeps its own reason', async () => {
  const reason = { key: 'faults.valueDoesNotFit' };
  const outcome = await performWrite(undefined, () => Promise.reject(new ReasonError('', reason)));
  expect(outcome).toEqual({ result: 'Refused', reason });
});

test('a failure after sending is Unconfirmed, and the caller has heard of the send', async () => {
  const onSent = jest.fn();
  const outcome = await performWrite({ onSent }, async (options) => {
    options.onSent();
    throw createTimeoutError(5000);
  });
  expect([outcome.result, onSent.mock.calls.length]).toEqual(['Unconfirmed', 1]);
});

test.each([
  [1.5, 'Int16'],
  [32_768, 'Int16'],
  [-1, 'UInt32'],
  [2 ** 53, 'Int64'],
  [NaN, 'Float32'],
  [Infinity, 'Float64'],
  [1, 'Bool'],
  ['1', 'Int16'],
  [true, 'String'],
])('%p does not fit %s', (value, dataType) => {
  expect(() => assertValueFits(value, dataType)).toThrow(ReasonError);
});
