import { FakeClock } from '../../../test/FakeClock';
import { createObservable } from '../../domain/observable';
import { Annunciator, SIGNAL_INTERVAL_MS } from './Annunciator';

function startAnnunciator() {
  const clock = new FakeClock();
  const entries = createObservable([{ id: 'a', state: 'Unacknowledged' }]);
  const emitSignal = jest.fn();
  const annunciator = new Annunciator(entries, clock, emitSignal);
  const stop = annunciator.start();
  const setStates = (states) =>
    entries.set(Object.entries(states).map(([id, state]) => ({ id, state })));
  return { annunciator, clock, emitSignal, setStates, stop };
}

test('the signal starts at once and repeats, however many alarms follow', async () => {
  const { clock, emitSignal, setStates } = startAnnunciator();
  setStates({ a: 'Unacknowledged', b: 'Unacknowledged' });
  await clock.advance(2 * SIGNAL_INTERVAL_MS);
  expect(emitSignal).toHaveBeenCalledTimes(3);
});

test.each(['Acknowledged', 'ReturnedUnacknowledged', 'Shelved'])('%s ends it', (state) => {
  const { clock, setStates } = startAnnunciator();
  setStates({ a: state });
  expect(clock.timerCount).toBe(0);
});

test('silence lasts until another alarm is raised', () => {
  const { annunciator, setStates } = startAnnunciator();
  annunciator.silence();
  setStates({ a: 'Unacknowledged', b: 'Shelved' });
  expect(annunciator.isSounding.get()).toBe(false);
  setStates({ a: 'Unacknowledged', b: 'Unacknowledged' });
  expect(annunciator.isSounding.get()).toBe(true);
});

test('a silenced alarm that returns sounds again', () => {
  const { annunciator, setStates } = startAnnunciator();
  annunciator.silence();
  setStates({ a: 'ReturnedUnacknowledged' });
  setStates({ a: 'Unacknowledged' });
  expect(annunciator.isSounding.get()).toBe(true);
});

test('stopping leaves no timer', () => {
  const { clock, stop } = startAnnunciator();
  stop();
  expect(clock.timerCount).toBe(0);
});
