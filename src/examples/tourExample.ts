// The widget tour for learners: displays, controls and process symbols.
import type { TFunction } from 'i18next';
import { LIGHT_PANEL_BACKGROUND } from '../domain/panel';
import { mixer, MIXER_STATES, PUMP_MODES } from '../drivers/simulated/processes/mixer';
import { memory, signals } from '../drivers/simulated/processes/signals';
import { AMBER, COLUMNS, ExampleBuilder, RED, type Example } from './ExampleBuilder';

const { full, left, right, first, second, third } = COLUMNS;
const PANEL_KEYS = ['displays', 'controls', 'symbols'] as const;

/** Adds a panel with a hint under its title, and buttons to the other two panels. */
function addTourPanel(
  builder: ExampleBuilder,
  key: (typeof PANEL_KEYS)[number],
  t: TFunction,
): ReturnType<ExampleBuilder['addPanel']> {
  const add = builder.addPanel(key, t(`examples.tour.${key}`));
  add('label', [...full, 42, 38], {
    text: t(`examples.tour.${key}Hint`),
    fontWeight: 'regular',
    fontSize: 13,
  });
  PANEL_KEYS.filter((otherKey) => otherKey !== key).forEach((otherKey, index) =>
    add('navigationButton', [...(index === 0 ? left : right), 660, 48], {
      targetPanelId: builder.getPanelId(otherKey),
    }),
  );
  return add;
}

function addDisplays(builder: ExampleBuilder, t: TFunction): void {
  const tags = builder.addTags(signals);
  const add = addTourPanel(builder, 'displays', t);
  const thresholds = [
    { value: 75, direction: 'above' as const, color: AMBER },
    { value: 90, direction: 'above' as const, color: RED },
  ];
  add(
    'dialGauge',
    [...left, 88, 152],
    { caption: t('widgets.names.dialGauge'), thresholds },
    tags.Sine,
  );
  add(
    'numericDisplay',
    [...right, 88, 72],
    { caption: t('widgets.names.numericDisplay'), thresholds },
    tags.Sine,
  );
  add('lamp', [...right, 168, 72], { caption: t('widgets.names.lamp') }, tags.Pulse);
  add(
    'barGauge',
    [...first, 248, 176],
    { caption: t('widgets.names.barGauge'), decimals: 0, thresholds },
    tags.Sine,
  );
  add(
    'barGauge',
    [138, 236, 248, 96],
    { caption: t('examples.tour.ramp'), decimals: 0 },
    tags.Ramp,
  );
  add(
    'numericDisplay',
    [...second, 352, 72],
    { caption: t('examples.tour.random'), decimals: 0 },
    tags.Random,
  );
  add(
    'numericDisplay',
    [...third, 352, 72],
    { caption: t('examples.tour.counter'), decimals: 0 },
    tags.Counter,
  );
  add(
    'trend',
    [...full, 432, 220],
    { windowSeconds: 60, min: 0, max: 100 },
    { series1: tags.Sine, series2: tags.Ramp },
  );
}

function addControls(builder: ExampleBuilder, t: TFunction): void {
  const tags = builder.addTags(memory);
  const add = addTourPanel(builder, 'controls', t);
  add(
    'numericInput',
    [...left, 88, 72],
    { caption: t('widgets.names.numericInput'), min: 0, max: 100 },
    tags.Setpoint,
  );
  add('numericDisplay', [...right, 88, 72], { caption: t('examples.tour.actual') }, tags.Actual);
  add(
    'slider',
    [...full, 168, 80],
    { caption: t('widgets.names.slider'), decimals: 0 },
    tags.Setpoint,
  );
  add('button', [...first, 256, 56], { text: t('examples.tour.set'), setValue: 75 }, tags.Setpoint);
  add(
    'button',
    [...second, 256, 56],
    {
      text: t('examples.tour.confirm'),
      setValue: 0,
      requiresConfirmation: true,
      variant: 'outlined',
    },
    tags.Setpoint,
  );
  add(
    'button',
    [...third, 256, 56],
    { text: t('widgets.options.toggle'), buttonMode: 'toggle' },
    tags.Switch,
  );
  add('switch', [...left, 320, 72], { caption: t('widgets.names.switch') }, tags.Switch);
  add(
    'numericInput',
    [...right, 320, 72],
    { caption: t('examples.tour.interlocked'), decimals: 0, min: 0, max: 1000 },
    { value: tags.Integer, enable: tags.Switch },
  );
  add(
    'button',
    [...left, 400, 72],
    { text: t('examples.tour.momentary'), buttonMode: 'momentary', fontSize: 15 },
    tags.Button,
  );
  add(
    'lamp',
    [...right, 400, 72],
    {
      caption: t('examples.tour.held'),
      onText: t('examples.tour.pressed'),
      offText: t('examples.tour.released'),
    },
    tags.Button,
  );
  add('textInput', [...full, 480, 76], { caption: t('widgets.names.textInput') }, tags.Text);
  add('textDisplay', [...full, 564, 76], { caption: t('widgets.names.textDisplay') }, tags.Text);
}

function addSymbols(builder: ExampleBuilder, t: TFunction): void {
  const tags = builder.addTags(mixer);
  const add = addTourPanel(builder, 'symbols', t);
  add('rectangle', [...full, 88, 308]);
  add('pipe', [32, 122, 216, 80], { shape: 'elbow', rotation: 270 }, tags.Pump_Running);
  add('pipe', [240, 118, 336, 16], {}, tags.Drain_Open);
  add('pipe', [188, 16, 160, 28], { thickness: 3 });
  add(
    'tank',
    [148, 96, 184, 184],
    {
      caption: t('widgets.names.tank'),
      isCaptionVisible: false,
      decimals: 0,
      thresholds: [{ value: 90, direction: 'above', color: AMBER }],
    },
    tags.Level,
  );
  add(
    'pump',
    [52, 88, 192, 80],
    { caption: t('widgets.names.pump') },
    { value: tags.Pump_Running, fault: tags.Pump_Fault },
  );
  add(
    'motor',
    [164, 64, 104, 64],
    { caption: t('widgets.names.motor'), isCaptionVisible: false, rotation: 90 },
    tags.Agitator_Running,
  );
  add('fan', [264, 88, 104, 80], { caption: t('widgets.names.fan') }, tags.Fan_Running);
  add('valve', [260, 88, 312, 80], { caption: t('widgets.names.valve') }, tags.Drain_Open);

  add(
    'selector',
    [...full, 404, 80],
    {
      caption: t('examples.tour.selector'),
      states: (['hand', 'off', 'auto'] as const).map((mode) => ({
        value: PUMP_MODES[mode],
        text: t(`widgets.states.${mode}`),
      })),
    },
    tags.Pump_Mode,
  );
  add(
    'stateText',
    [...left, 492, 76],
    {
      caption: t('widgets.names.stateText'),
      states: [
        { value: MIXER_STATES.idle, text: t('examples.tour.idle') },
        { value: MIXER_STATES.filling, text: t('examples.tour.filling'), color: '#3a6ba3' },
        { value: MIXER_STATES.draining, text: t('examples.tour.draining'), color: '#0f9f9a' },
        { value: MIXER_STATES.fault, text: t('widgets.states.fault'), color: RED },
      ],
    },
    tags.State,
  );
  add('switch', [...right, 492, 76], { caption: t('examples.tour.pumpFault') }, tags.Pump_Fault);
  add(
    'switch',
    [...left, 576, 76],
    {
      caption: t('widgets.names.valve'),
      onText: t('widgets.states.open'),
      offText: t('widgets.states.closed'),
    },
    tags.Drain_Open,
  );
  add('switch', [...right, 576, 76], { caption: t('widgets.names.fan') }, tags.Fan_Running);
}

export function createTourExample(t: TFunction): Example {
  const builder = new ExampleBuilder('example-tour', t('connections.protocols.Simulated.name'));
  for (const addPanel of [addDisplays, addControls, addSymbols]) addPanel(builder, t);
  return builder.build(
    t('examples.tour.name'),
    t('examples.tour.description'),
    LIGHT_PANEL_BACKGROUND,
  );
}
