import { act, render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { buildRunDocument, startTestSession } from '../../../test/createTestRuntime';
import { createTestServices } from '../../../test/createTestServices';
import { alarmSchema } from '../../domain/alarm';
import { AppServicesContext } from '../../hooks/useAppServices';
import { Annunciator } from '../../services/alarms/Annunciator';
import { ActiveAlarmList } from './ActiveAlarmList';

const mockRenderList = jest.fn();

// FlashList commits again for its own layout, which is not a render of the alarm list.
jest.mock('@shopify/flash-list', () => ({
  FlashList: ({ data }) => mockRenderList(data.length) ?? null,
}));

test('500 alarms in one scan cause one notification and one render', async () => {
  const testServices = await createTestServices();
  const { clock, device, i18n, services } = testServices;
  const tagIds = Array.from({ length: 500 }, (_, index) => `tag${index}`);
  const alarms = tagIds.map((tagId) =>
    alarmSchema.parse({ id: tagId, tagId, condition: 'on', message: tagId }),
  );
  const tags = Object.fromEntries(tagIds.map((tagId) => [tagId, {}]));
  const { session } = await startTestSession(buildRunDocument(tags, {}, alarms), testServices);
  const annunciator = new Annunciator(session.alarms.entries, clock, jest.fn());
  annunciator.start();
  render(
    <I18nextProvider i18n={i18n}>
      <AppServicesContext value={services}>
        <ActiveAlarmList hasDefinitions alarms={session.alarms} annunciator={annunciator} />
      </AppServicesContext>
    </I18nextProvider>,
  );
  await act(() => clock.advance(0));
  expect(screen.getByText('No active alarms')).toBeTruthy();
  // act() batches renders, so the notifications are counted too.
  const onNotification = jest.fn();
  session.alarms.entries.subscribe(onNotification);

  for (const tagId of tagIds) device.values.set(tagId, 1);
  await act(() => clock.advance(1000));
  expect(onNotification).toHaveBeenCalledTimes(1);
  expect(mockRenderList.mock.calls).toEqual([[500]]);
});
