import { act, fireEvent, screen } from '@testing-library/react-native';
import { buildRunDocument, startTestSession } from '../../../test/createTestRuntime';
import { createTestServices } from '../../../test/createTestServices';
import { renderScreen } from '../../../test/renderScreen';
import { alarmSchema } from '../../domain/alarm';
import { DOUBLE_TAP_GUARD_MS } from '../../domain/doubleTapGuard';
import { Annunciator } from '../../services/alarms/Annunciator';
import { ActiveAlarmList } from './ActiveAlarmList';

jest.mock('@shopify/flash-list', () => ({
  FlashList: ({ data, renderItem }) =>
    data.map((item) => ({ ...renderItem({ item }), key: item.id })),
}));

async function renderTwoAlarms() {
  const testServices = await createTestServices();
  const { clock } = testServices;
  const alarms = ['First', 'Second'].map((id) =>
    alarmSchema.parse({ id, tagId: 'level', condition: 'off', message: id }),
  );
  const document = buildRunDocument({ level: {} }, {}, alarms);
  const { session } = await startTestSession(document, testServices);
  await renderScreen(
    <ActiveAlarmList
      hasDefinitions
      alarms={session.alarms}
      annunciator={new Annunciator(session.alarms.entries, clock, jest.fn())}
      findWidgetAction={() => null}
      onClose={jest.fn()}
    />,
    testServices,
  );
  return {
    getState: (id) => session.alarms.entries.get().find(({ text }) => text === id).state,
    async press(name, elapsedMs) {
      await act(() => clock.advance(elapsedMs));
      fireEvent.press(screen.getByRole('button', { name }));
    },
  };
}

test.each([
  [100, 'Unacknowledged'],
  [DOUBLE_TAP_GUARD_MS, 'Acknowledged'],
])('a tap %i ms after Acknowledge leaves the next alarm %s', async (elapsedMs, expectedState) => {
  const { getState, press } = await renderTwoAlarms();
  await press('Acknowledge First', 0);
  await press('Acknowledge Second', elapsedMs);
  expect([getState('First'), getState('Second')]).toEqual(['Acknowledged', expectedState]);
});

test('a double tap on Shelve does not choose a time', async () => {
  const { getState, press } = await renderTwoAlarms();
  await press(/^First/, 0);
  await press(/^Shelve/, 1000);
  await press('24 hours', 100);
  expect(getState('First')).toBe('Unacknowledged');
});

test('a double tap on a time does not reach Acknowledge all behind it', async () => {
  const { getState, press } = await renderTwoAlarms();
  await press(/^First/, 0);
  await press(/^Shelve/, 1000);
  await press('24 hours', 1000);
  await press('Acknowledge all', 100);
  expect([getState('First'), getState('Second')]).toEqual(['Shelved', 'Unacknowledged']);
});
