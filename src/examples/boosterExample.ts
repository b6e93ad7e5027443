// The booster station: a process picture, an energy page, and a page that provokes its alarms.
import type { TFunction } from 'i18next';
import { LIGHT_PANEL_BACKGROUND } from '../domain/panel';
import { booster } from '../drivers/simulated/processes/booster';
import { AMBER, COLUMNS, ExampleBuilder, RED, type Example } from './ExampleBuilder';

type Tags = Record<keyof typeof booster.nodes, string>;

const { full, left, right, first, second, third } = COLUMNS;

function addOverview(builder: ExampleBuilder, tags: Tags, t: TFunction): void {
  const add = builder.addPanel(
    'overview',
    t('examples.booster.overview'),
    t('examples.booster.title'),
  );
  add('rectangle', [...full, 48, 180]);
  add('pipe', [152, 120, 138, 46], { shape: 'bypass', rotation: 180 }, tags.P102_Running);
  add('pipe', [152, 120, 80, 61], { shape: 'bypass' }, tags.P101_Running);
  add('pipe', [116, 47, 130, 16], {}, tags.V201_Open);
  add('pipe', [261, 97, 130, 16], {}, tags.V201_Open);
  add(
    'tank',
    [30, 88, 72, 132],
    {
      caption: t('examples.booster.level'),
      isCaptionVisible: false,
      unit: t('examples.booster.levelUnit'),
      thresholds: [{ value: 85, direction: 'above', color: AMBER }],
    },
    tags.Level,
  );
  add(
    'pump',
    [172, 80, 56, 80],
    { caption: 'P-101' },
    { value: tags.P101_Running, fault: tags.P101_Tripped },
  );
  add('pump', [172, 80, 144, 80], { caption: 'P-102' }, tags.P102_Running);
  add('valve', [274, 84, 106, 80], { caption: 'V-201' }, tags.V201_Open);

  add(
    'dialGauge',
    [...left, 236, 144],
    {
      caption: t('examples.booster.pressure'),
      max: 8,
      thresholds: [
        { value: 6, direction: 'above', color: AMBER },
        { value: 7.2, direction: 'above', color: RED },
      ],
    },
    tags.Pressure,
  );
  add('numericDisplay', [...right, 236, 68], { caption: t('examples.booster.flow') }, tags.Flow);
  add(
    'numericDisplay',
    [...right, 312, 68],
    { caption: t('examples.booster.bearing') },
    tags.Bearing_Temp,
  );
  add(
    'trend',
    [...full, 388, 136],
    { windowSeconds: 60, min: 0, max: 200 },
    { series1: tags.Level, series2: tags.Flow },
  );
  add(
    'numericInput',
    [...left, 532, 68],
    { caption: t('examples.booster.setpoint'), min: 0, max: 8 },
    tags.Pressure_Setpoint,
  );
  add(
    'switch',
    [...right, 532, 68],
    {
      caption: t('examples.booster.mode'),
      onText: t('examples.booster.auto'),
      offText: t('examples.booster.manual'),
    },
    tags.Auto,
  );
  add('button', [...first, 608, 48], { text: t('examples.booster.start') }, tags.Run);
  add(
    'button',
    [...second, 608, 48],
    { text: t('examples.booster.stop'), setValue: 0, variant: 'outlined' },
    tags.Run,
  );
  add('navigationButton', [...third, 608, 48], { targetPanelId: builder.getPanelId('energy') });
  add('navigationButton', [...full, 664, 44], { targetPanelId: builder.getPanelId('faults') });
}

function addEnergy(builder: ExampleBuilder, tags: Tags, t: TFunction): void {
  const add = builder.addPanel('energy', t('examples.booster.energy'));
  add(
    'dialGauge',
    [...left, 48, 152],
    {
      caption: t('examples.booster.power'),
      max: 60,
      thresholds: [{ value: 48, direction: 'above', color: AMBER }],
    },
    tags.Motor_Power,
  );
  add(
    'numericDisplay',
    [...right, 48, 72],
    { caption: t('examples.booster.energyUsed'), decimals: 2 },
    tags.Energy,
  );
  add('numericDisplay', [...right, 128, 72], { caption: t('examples.booster.flow') }, tags.Flow);
  add(
    'barGauge',
    [...full, 208, 88],
    { caption: t('examples.booster.speed'), decimals: 0 },
    tags.Speed,
  );
  add(
    'trend',
    [...full, 304, 172],
    { min: 0, max: 100, windowSeconds: 60 },
    { series1: tags.Motor_Power, series2: tags.Speed },
  );
  add(
    'slider',
    [...full, 484, 80],
    { caption: t('examples.booster.demand'), decimals: 0, step: 5 },
    tags.Demand,
  );
  add(
    'slider',
    [...full, 572, 80],
    { caption: t('examples.booster.manualSpeed'), decimals: 0, step: 5 },
    tags.Manual_Speed,
  );
  add('navigationButton', [...full, 660, 48], { targetPanelId: builder.getPanelId('overview') });
}

function addFaults(builder: ExampleBuilder, tags: Tags, t: TFunction): void {
  const add = builder.addPanel('faults', t('examples.booster.faults'));
  const addHint = (y: number, text: string): void =>
    add('label', [...full, y, 24], { text, fontWeight: 'regular', fontSize: 13 });

  addHint(48, t('examples.booster.coolingHint'));
  add('switch', [...left, 76, 72], { caption: t('examples.booster.cooling') }, tags.Cooling);
  add(
    'numericDisplay',
    [...right, 76, 72],
    { caption: t('examples.booster.bearing') },
    tags.Bearing_Temp,
  );

  addHint(160, t('examples.booster.inletHint'));
  add(
    'switch',
    [...left, 188, 88],
    {
      caption: t('examples.booster.inlet'),
      onText: t('widgets.states.open'),
      offText: t('widgets.states.closed'),
    },
    tags.Inlet_Open,
  );
  add(
    'barGauge',
    [...right, 188, 88],
    {
      caption: t('examples.booster.level'),
      thresholds: [{ value: 25, direction: 'below', color: AMBER }],
    },
    tags.Level,
  );

  addHint(288, t('examples.booster.tripHint'));
  add('rectangle', [...left, 316, 104]);
  add(
    'pump',
    [22, 80, 326, 80],
    { caption: 'P-101' },
    { value: tags.P101_Running, fault: tags.P101_Tripped },
  );
  add('pump', [105, 80, 326, 80], { caption: 'P-102' }, tags.P102_Running);
  add(
    'button',
    [...right, 316, 48],
    { text: t('examples.booster.trip'), requiresConfirmation: true },
    tags.P101_Tripped,
  );
  add(
    'button',
    [...right, 372, 48],
    { text: t('examples.booster.reset'), buttonMode: 'momentary', variant: 'outlined' },
    tags.Reset,
  );

  addHint(432, t('examples.booster.filterHint'));
  add(
    'button',
    [...left, 460, 72],
    { text: t('examples.booster.filter'), buttonMode: 'toggle', fontSize: 15 },
    tags.Filter_Blocked,
  );
  add('numericDisplay', [...right, 460, 72], { caption: t('examples.booster.flow') }, tags.Flow);

  addHint(544, t('examples.booster.pressureHint'));
  add(
    'numericInput',
    [...left, 572, 72],
    { caption: t('examples.booster.setpoint'), min: 0, max: 8 },
    { value: tags.Pressure_Setpoint, enable: tags.Auto },
  );
  add(
    'numericDisplay',
    [...right, 572, 72],
    { caption: t('examples.booster.pressure') },
    tags.Pressure,
  );
  add('navigationButton', [...full, 660, 48], { targetPanelId: builder.getPanelId('overview') });
}

function addAlarms(builder: ExampleBuilder, tags: Tags, t: TFunction): void {
  builder.addAlarm({
    tagId: tags.P101_Tripped,
    condition: 'on',
    priority: 'high',
    message: t('examples.booster.tripAlarm'),
  });
  builder.addAlarm({
    tagId: tags.Pressure,
    condition: 'above',
    limit: 6,
    deadband: 0.4,
    onDelaySeconds: 1,
    priority: 'high',
    message: t('examples.booster.pressureAlarm'),
  });
  builder.addAlarm({
    tagId: tags.Bearing_Temp,
    condition: 'above',
    limit: 75,
    deadband: 3,
    message: t('examples.booster.bearingAlarm'),
  });
  builder.addAlarm({
    tagId: tags.Level,
    condition: 'below',
    limit: 25,
    deadband: 3,
    message: t('examples.booster.levelAlarm'),
  });
  builder.addAlarm({
    tagId: tags.Filter_Blocked,
    condition: 'on',
    priority: 'low',
    message: t('examples.booster.filterAlarm'),
  });
}

export function createBoosterExample(t: TFunction): Example {
  const builder = new ExampleBuilder('example-booster', t('connections.protocols.Simulated.name'));
  const tags = builder.addTags(booster);
  for (const addPart of [addOverview, addEnergy, addFaults, addAlarms]) addPart(builder, tags, t);
  return builder.build(
    t('examples.booster.name'),
    t('examples.booster.description'),
    LIGHT_PANEL_BACKGROUND,
  );
}
