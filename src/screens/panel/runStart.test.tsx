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

const SET_BUTTON = {
  type: 'button',
  props: { buttonMode: 'set', setValue: 1 },
  bindings: { write: 'start' },
};

const TAGS = buildTags({
  level: {},
  start: {},
  speed: { unit: 'rpm' },
  setpoint: { unit: '%' },
  batch: { dataType: 'String', stringLength: 4 },
});
const NUMERIC_INPUT = { type: 'numericInput', bindings: { value: 'speed', write: 'setpoint' } };

/** A display of "level" below a control, by default a button that sets "start". */
async function openPanel(
  mode: 'design' | 'run',
  { isDevicePaused = false, control = SET_BUTTON as object } = {},
) {
  const testServices = await createTestServices();
  testServices.device.values.set('level', 7);
  testServices.device.isPaused = isDevicePaused;
  const widgets = [
    buildWidget({ ...control, x: 0, y: 0, w: 200, h: 100 }),
    buildWidget({ type: 'numericDisplay', x: 0, y: 200, bindings: { value: 'level' } }),
  ];
  const document = buildDocument({
    panels: [buildPanel({ width: 420, height: 740, widgets }), buildPanel({ name: 'Other' })],
    connections: [buildConnection({ tags: TAGS })],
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

test('a control stays usable while an edited document reaches the run', async () => {
  const { clock, device, services } = await openPanel('run');
  await advanceUntilDrawn(clock);
  const { project } = services.projects.listDocuments()[0];
  act(() => services.projects.editProject(project.id, (document) => ({ ...document })));
  await tapButton();
  await act(() => clock.advance(0));
  expect(device.writes).toEqual([['start', 1]]);
});

test('a double tap on a panel in the menu does not operate the control behind it', async () => {
  const { clock, device } = await openPanel('run');
  await advanceUntilDrawn(clock);
  fireEvent.press(screen.getByLabelText('Menu'));
  fireEvent.press(screen.getByText('Overview'));
  await tapButton();
  await act(() => clock.advance(0));
  expect(device.writes).toEqual([]);
});

test('a double tap on a text input does not reach Write', async () => {
  const control = { type: 'textInput', bindings: { value: 'batch' } };
  const { clock, device } = await openPanel('run', { control });
  await advanceUntilDrawn(clock);
  await tapButton();
  fireEvent.press(screen.getByLabelText('Write'));
  await act(() => clock.advance(0));
  expect(device.writes).toEqual([]);
});

test('the keypad shows the current value in the unit of the tag that is read', async () => {
  const { clock } = await openPanel('run', { control: NUMERIC_INPUT });
  await advanceUntilDrawn(clock);
  await tapButton();
  expect(screen.getByText(/^Now/)).toHaveTextContent('Now 0.0 rpm');
});
