// The house: solar power, a battery and heating, on dark panels.
import type { TFunction } from 'i18next';
import { DARK_PANEL_BACKGROUND } from '../domain/panel';
import { HEATING_MODES, house } from '../drivers/simulated/processes/house';
import { AMBER, COLUMNS, ExampleBuilder, type Example } from './ExampleBuilder';

type Tags = Record<keyof typeof house.nodes, string>;

const { full, left, right, first, second, third } = COLUMNS;
const TEAL = '#14b8a6';

function addEnergy(builder: ExampleBuilder, tags: Tags, t: TFunction): void {
  const add = builder.addPanel('energy', t('examples.house.energy'), t('examples.house.title'));
  add(
    'dialGauge',
    [...left, 48, 160],
    { caption: t('examples.house.solar'), max: 8, fillColor: TEAL },
    tags.Solar,
  );
  add(
    'dialGauge',
    [...right, 48, 160],
    {
      caption: t('examples.house.load'),
      max: 12,
      thresholds: [{ value: 9, direction: 'above', color: AMBER }],
    },
    tags.Load,
  );
  add(
    'barGauge',
    [...full, 216, 88],
    {
      caption: t('examples.house.battery'),
      fillColor: TEAL,
      thresholds: [{ value: 15, direction: 'below', color: AMBER }],
    },
    tags.Battery,
  );
  add(
    'trend',
    [...full, 312, 180],
    { windowSeconds: 60, series1Color: TEAL, series2Color: '#5b8cc9' },
    { series1: tags.Solar, series2: tags.Load, series3: tags.Grid },
  );
  add(
    'numericDisplay',
    [...left, 500, 72],
    { caption: t('examples.house.grid'), decimals: 2 },
    tags.Grid,
  );
  add(
    'lamp',
    [...right, 500, 72],
    {
      caption: t('examples.house.heatPump'),
      onText: t('examples.house.heating'),
      offText: t('examples.house.idle'),
    },
    tags.Heating,
  );
  add('switch', [...left, 580, 72], { caption: t('examples.house.car') }, tags.Car_Charging);
  add('switch', [...right, 580, 72], { caption: t('examples.house.lights') }, tags.Lights);
  add('navigationButton', [...full, 660, 48], { targetPanelId: builder.getPanelId('heating') });
}

function addHeating(builder: ExampleBuilder, tags: Tags, t: TFunction): void {
  const add = builder.addPanel('heating', t('examples.house.heating'));
  add('rectangle', [...full, 48, 164]);
  add('pipe', [28, 250, 92, 92], { shape: 'bypass', rotation: 270 }, tags.Heating);
  add('fan', [52, 112, 68, 80], { caption: t('examples.house.heatPump') }, tags.Heating);
  add('pump', [164, 104, 68, 80], { caption: t('examples.house.pump') }, tags.Heating);
  add(
    'tank',
    [276, 82, 64, 132],
    { caption: t('examples.house.supply'), isCaptionVisible: false, max: 60 },
    tags.Supply_Temp,
  );

  add('numericDisplay', [...first, 220, 72], { caption: t('examples.house.room') }, tags.Room);
  add(
    'numericDisplay',
    [...second, 220, 72],
    { caption: t('examples.house.outside') },
    tags.Outside,
  );
  add(
    'button',
    [...third, 220, 72],
    { text: t('examples.house.window'), buttonMode: 'toggle', fontSize: 14 },
    tags.Window_Open,
  );
  add(
    'trend',
    [...full, 300, 176],
    { min: 16, max: 24, windowSeconds: 60 },
    { series1: tags.Room, series2: tags.Setpoint },
  );
  add(
    'slider',
    [...full, 484, 80],
    { caption: t('examples.house.setpoint'), min: 16, max: 25, step: 0.5 },
    tags.Setpoint,
  );
  add(
    'selector',
    [...full, 572, 80],
    {
      caption: t('examples.house.mode'),
      states: [
        { value: HEATING_MODES.off, text: t('widgets.states.off') },
        { value: HEATING_MODES.eco, text: t('examples.house.eco') },
        { value: HEATING_MODES.comfort, text: t('examples.house.comfort') },
      ],
    },
    tags.Heating_Mode,
  );
  add('navigationButton', [...full, 660, 48], { targetPanelId: builder.getPanelId('energy') });
}

export function createHouseExample(t: TFunction): Example {
  const builder = new ExampleBuilder('example-house', t('connections.protocols.Simulated.name'));
  const tags = builder.addTags(house);
  addEnergy(builder, tags, t);
  addHeating(builder, tags, t);
  builder.addAlarm({
    tagId: tags.Room,
    condition: 'below',
    limit: 15.5,
    deadband: 0.5,
    priority: 'low',
    message: t('examples.house.coldAlarm'),
  });
  return builder.build(
    t('examples.house.name'),
    t('examples.house.description'),
    DARK_PANEL_BACKGROUND,
  );
}
