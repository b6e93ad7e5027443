import { act, render, screen, waitFor } from '@testing-library/react-native';
import { Profiler } from 'react';
import { I18nextProvider } from 'react-i18next';
import { Image } from 'react-native';
import Svg from 'react-native-svg';
import { buildWidget } from '../../test/documentBuilders';
import { createObservable } from '../domain/observable';
import { createI18n } from '../locales/createI18n';
import { getWidgetDefinition, WIDGET_TYPES } from './definitions';
import { WidgetView } from './WidgetView';

jest.mock('@expo/vector-icons/MaterialIcons', () => 'MaterialIcons');

const i18n = createI18n();
const reason = { key: 'faults.notConnected' };
const BAD = { quality: 'Bad', value: null, reason };
const BOUND_TYPES = WIDGET_TYPES.filter((type) => getWidgetDefinition(type).bindings.length > 0);
const createGood = (value) => ({ quality: 'Good', value });
const subscribeToNothing = () => () => undefined;

/** Without values, the widget shows samples. The first binding role gets the tag "main". */
function renderWidget(
  fields,
  values,
  {
    status = {},
    isBound = true,
    imageUri = null,
    onSubscribe = () => undefined,
    ...viewProps
  } = {},
) {
  const role = getWidgetDefinition(fields.type).bindings[0]?.role;
  const widget = buildWidget({
    ...fields,
    bindings: { ...(isBound && { [role]: 'main' }), ...fields.bindings },
  });
  const observable = createObservable(values);
  const live = values && {
    getValue: (tagId) => observable.get()[tagId],
    subscribe: (_tagId, listener) => (onSubscribe(), observable.subscribe(listener)),
    getTrendSamples: () => [],
    getWallMs: () => 0,
    subscribeToTime: subscribeToNothing,
    getStatus: () => ({ ...status }),
    subscribeToStatus: subscribeToNothing,
  };
  const source = {
    getTag: () => ({ name: 'Flow', unit: 'l/s' }),
    getPanelName: () => undefined,
    loadImageUri: async () => imageUri,
    translate: i18n.t,
    decimalSeparator: '.',
    live,
  };
  const onRender = jest.fn();
  render(
    <I18nextProvider i18n={i18n}>
      <Profiler id="widget" onRender={onRender}>
        <WidgetView
          widget={widget}
          source={source}
          panelBackground="#e9edf2"
          scale={1}
          {...viewProps}
        />
      </Profiler>
    </I18nextProvider>,
  );
  onRender.mockClear();
  return { onRender, setValues: (...updates) => act(() => updates.forEach(observable.set)) };
}

function listIconNames() {
  return screen.UNSAFE_queryAllByType('MaterialIcons').map((icon) => icon.props.name);
}

test("a display shows the tag's name, rounded value and unit", () => {
  renderWidget({ type: 'numericDisplay' }, { main: createGood(126.45) });
  expect(screen.getByRole('img', { name: 'Flow: 126.5 l/s' })).toHaveTextContent('Flow126.5 l/s');
});

test('a display follows its tag', () => {
  const { setValues } = renderWidget({ type: 'numericDisplay' }, { main: createGood(1) });
  setValues({ main: createGood(2) });
  expect(screen.getByText('2.0 l/s')).toBeTruthy();
});

test('a change below the displayed decimals renders nothing', () => {
  const { onRender, setValues } = renderWidget({ type: 'dialGauge' }, { main: createGood(4.21) });
  setValues({ main: createGood(4.24) });
  expect(onRender).not.toHaveBeenCalled();
});

test('of values that arrive before the next render, only the last is rendered', () => {
  const { onRender, setValues } = renderWidget({ type: 'numericDisplay' }, { main: createGood(0) });
  setValues(...Array.from({ length: 100 }, (_, index) => ({ main: createGood(index + 1) })));
  expect(onRender).toHaveBeenCalledTimes(1);
  expect(screen.getByText('100.0 l/s')).toBeTruthy();
});

test('a value that turns Bad between the render and the subscription shows as Bad', () => {
  const values = { main: createGood(1) };
  renderWidget({ type: 'numericDisplay' }, values, { onSubscribe: () => (values.main = BAD) });
  expect(screen.getByLabelText('Flow: no value')).toBeTruthy();
});

test('a trend marks one Bad series at once', () => {
  const { setValues } = renderWidget(
    { type: 'trend', w: 360, h: 144, bindings: { series2: 'other' } },
    { main: createGood(1), other: createGood(2) },
  );
  setValues({ main: createGood(1), other: BAD });
  expect(screen.getByText('? Flow')).toBeTruthy();
});

test('a decorative widget has no role or label', () => {
  renderWidget({ type: 'button' }, undefined, { isDecorative: true });
  expect(screen.getByText('Flow')).toBeTruthy();
  expect(screen.queryByRole('button')).toBeNull();
  expect(screen.queryByLabelText(/Flow/)).toBeNull();
});

test.each(BOUND_TYPES)('a %s with a Bad value shows "?" and never "Off"', (type) => {
  renderWidget({ type }, { main: BAD });
  expect(screen.getByLabelText(/: no value$/)).not.toHaveTextContent(/Off|Closed/);
  expect(screen.getByText('?')).toBeTruthy();
});

test.each(BOUND_TYPES)('a %s shows a sample in design mode', (type) => {
  renderWidget({ type });
  expect(screen.queryByText('?')).toBeNull();
});

test('a widget whose tag was deleted shows "?" also in design mode', () => {
  renderWidget({ type: 'numericDisplay', bindings: { value: null } });
  expect(screen.getByText('?')).toBeTruthy();
});

test('a widget that was never bound shows "?" in run mode', () => {
  renderWidget({ type: 'lamp' }, {}, { isBound: false });
  expect(screen.getByText('?')).toBeTruthy();
});

test('a value of the wrong kind is Bad', () => {
  renderWidget({ type: 'numericDisplay' }, { main: createGood('text') });
  expect(screen.getByLabelText('Flow: no value')).toBeTruthy();
});

test('an Uncertain value stays, with a clock', () => {
  renderWidget({ type: 'numericDisplay' }, { main: { quality: 'Uncertain', value: 5, reason } });
  expect(screen.getByLabelText('Flow: 5.0 l/s, uncertain')).toBeTruthy();
  expect(listIconNames()).toEqual(['schedule']);
});

test('an Uncertain switch does not look off', () => {
  renderWidget({ type: 'switch' }, { main: { quality: 'Uncertain', value: false, reason } });
  expect(screen.getByRole('switch').props['aria-checked']).toBe('mixed');
});

test.each([
  [3, 'On'],
  [4, 'Off'],
  [0, '0'],
])('a lamp with on value 3 and off value 4 shows %d as %s', (value, text) => {
  renderWidget({ type: 'lamp', props: { onValue: 3, offValue: 4 } }, { main: createGood(value) });
  expect(screen.getByText(text)).toBeTruthy();
});

test.each([createGood(false), BAD, { quality: 'Uncertain', value: true, reason }])(
  'an enable tag that is $quality $value disables a control',
  (enable) => {
    renderWidget(
      { type: 'button', bindings: { enable: 'enable' } },
      { main: createGood(true), enable },
    );
    expect(screen.getByLabelText('Flow: disabled')).toBeTruthy();
    expect(listIconNames()).toEqual(['lock']);
  },
);

test('a deleted enable tag leaves a control disabled', () => {
  renderWidget({ type: 'button', bindings: { enable: null } }, { main: createGood(true) });
  expect(screen.getByLabelText('Flow: disabled')).toBeTruthy();
});

test('a pump names its fault', () => {
  renderWidget(
    { type: 'pump', bindings: { fault: 'fault' } },
    { main: createGood(false), fault: createGood(true) },
  );
  expect(screen.getByText('Flow Fault')).toBeTruthy();
});

test('a pump whose fault tag is Bad does not look healthy', () => {
  renderWidget(
    { type: 'pump', bindings: { fault: 'fault' } },
    { main: createGood(true), fault: BAD },
  );
  expect(listIconNames()).toEqual(['help']);
});

test.each([
  ['high', 'dangerous'],
  ['medium', 'warning'],
  ['low', 'info'],
])('a %s alarm has its own shape', (alarmPriority, iconName) => {
  renderWidget({ type: 'numericDisplay' }, { main: createGood(1) }, { status: { alarmPriority } });
  expect(listIconNames()).toEqual([iconName]);
});

test('an image is loaded by its hash', async () => {
  renderWidget({ type: 'image', props: { imageHash: 'a'.repeat(64) } }, undefined, {
    isBound: false,
    imageUri: 'file:///plant.png',
  });
  await waitFor(() =>
    expect(screen.UNSAFE_getByType(Image).props.source).toEqual({ uri: 'file:///plant.png' }),
  );
});

test('an image that this device lacks shows a placeholder', async () => {
  renderWidget({ type: 'image', props: { imageHash: 'a'.repeat(64) } }, undefined, {
    isBound: false,
  });
  await waitFor(() => expect(listIconNames()).toEqual(['broken-image']));
});

test('a dragged slider keeps showing the value that was read back', () => {
  renderWidget({ type: 'slider' }, { main: createGood(10) }, { status: { dragValue: 80 } });
  expect(screen.getByRole('slider')).toHaveTextContent(/10\.0 l\/s/);
});

test.each([
  ['dialGauge', createGood(1)],
  ['trend', createGood(1)],
  ['pump', BAD],
  ['pipe', BAD],
  ['numericDisplay', BAD],
])('no Svg of a huge %s exceeds the visible area', (type, main) => {
  const visibleRect = { x: 2000, y: 2000, w: 50, h: 100 };
  renderWidget({ type, w: 4000, h: 4000 }, { main }, { scale: 8, visibleRect });
  const sizes = screen
    .UNSAFE_getAllByType(Svg)
    .map(({ props }) => `${props.width}x${props.height}`);
  expect(new Set(sizes)).toEqual(new Set(['400x800']));
});
