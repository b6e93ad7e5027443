import { act, fireEvent, screen } from '@testing-library/react-native';
import { buildTags } from '../../../test/createTestRuntime';
import { createTestServices } from '../../../test/createTestServices';
import {
  buildConnection,
  buildDocument,
  buildPanel,
  buildWidget,
} from '../../../test/documentBuilders';
import {
  advanceUntilDrawn,
  layOutCanvas,
  renderPanelScreen,
  sendTouches,
} from '../../../test/renderPanelScreen';
import { FIRST_VALUES_TIMEOUT_MS } from './run/waitForPanelValues';

jest.mock('@expo/vector-icons/MaterialIcons', () => () => null);

const SET_BUTTON = { type: 'button', props: { buttonMode: 'set', setValue: 1 } };

/** A display of "level" below a button that sets "start". */
async function openPanel(mode: 'design' | 'run', { isDevicePaused = false } = {}) {
  const testServices = await createTestServices();
  testServices.device.values.set('level', 7);
  testServices.device.isPaused = isDevicePaused;
  const widgets = [
    buildWidget({ ...SET_BUTTON, x: 0, y: 0, w: 200, h: 100, bindings: { write: 'start' } }),
    buildWidget({ type: 'numericDisplay', x: 0, y: 200, bindings: { value: 'level' } }),
  ];
  const document = buildDocument({
    panels: [buildPanel({ width: 420, height: 740, widgets })],
    connections: [buildConnection({ tags: buildTags({ level: {}, start: {} }) })],
  });
  await renderPanelScreen(testServices, document, mode);
  layOutCanvas(740);
  return testServices;
}

async function tapButton() {
  await sendTouches('Down', [100, 50]);
  await sendTouches('Up', [100, 50]);
}

test('the first frame of run mode shows no sample value', async () => {
  const { clock } = await openPanel('design');
  await advanceUntilDrawn(clock);
  expect(screen.getByLabelText(/^level: \d/)).toBeVisible();
  fireEvent.press(screen.getByLabelText('Run'));
  expect(screen.getByLabelText(/^level: \d/, { includeHiddenElements: true })).not.toBeVisible();
  await advanceUntilDrawn(clock);
});

test('a quick return to run mode shows no value of the earlier run', async () => {
  const { clock, device } = await openPanel('run');
  await advanceUntilDrawn(clock);
  device.isPaused = true;
  await act(async () => fireEvent.press(screen.getByLabelText('Design')));
  fireEvent.press(screen.getByLabelText('Run'));
  await advanceUntilDrawn(clock);
  expect(screen.getByLabelText('level: 7.0', { includeHiddenElements: true })).not.toBeVisible();
});

test('a panel appears as soon as its values are read', async () => {
  const { clock, device } = await openPanel('run', { isDevicePaused: true });
  await advanceUntilDrawn(clock);
  expect(screen.queryByLabelText(/^level/)).toBeNull();
  device.resume();
  await advanceUntilDrawn(clock);
  expect(screen.getByLabelText('level: 7.0')).toBeVisible();
});

test('a panel appears with Bad values if the device is silent', async () => {
  const { clock, i18n } = await openPanel('run', { isDevicePaused: true });
  await act(() => clock.advance(FIRST_VALUES_TIMEOUT_MS));
  await advanceUntilDrawn(clock);
  expect(screen.getByLabelText(`level: ${i18n.t('widgets.status.bad')}`)).toBeVisible();
});

test('a control takes touches only once it is visible', async () => {
  const { clock, device } = await openPanel('run');
  await act(() => clock.advance(0));
  await tapButton();
  await advanceUntilDrawn(clock);
  expect(device.writes).toEqual([]);
  await tapButton();
  await act(() => clock.advance(0));
  expect(device.writes).toEqual([['start', 1]]);
});
