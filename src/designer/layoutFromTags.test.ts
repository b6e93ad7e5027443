import { randomUUID } from 'node:crypto';
import { buildPanel, buildTag, buildWidget } from '../../test/documentBuilders';
import { intersectRects } from '../domain/geometry';
import { panelSchema } from '../domain/panel';
import { addWidgetsFromTags, createPanelsFromTags } from './layoutFromTags';
import { chooseWidgetType, createCaption } from './widgetFromTag';

const buildTags = (count) =>
  Array.from({ length: count }, (_, index) => buildTag({ unit: index % 10 === 0 ? '%' : '' }));

test.each([
  [{ dataType: 'Bool' }, 'lamp'],
  [{ dataType: 'Bool', access: 'ReadWrite' }, 'switch'],
  [{ dataType: 'Float32' }, 'numericDisplay'],
  [{ dataType: 'Float32', unit: '%' }, 'dialGauge'],
  [{ dataType: 'Int16', unit: '%', access: 'ReadWrite' }, 'numericInput'],
  [{ dataType: 'String' }, 'textDisplay'],
  [{ dataType: 'String', access: 'ReadWrite' }, 'textInput'],
])('a tag %j gets a %s', (fields, expected) => {
  expect(chooseWidgetType(buildTag(fields))).toBe(expected);
});

test.each([
  ['Discharge_Pressure', 'Discharge pressure'],
  ['Pump2SpeedSetpoint', 'Pump2 speed setpoint'],
  ['P101.PID_Output', 'P101 PID output'],
  ['Energy_kWh', 'Energy kWh'],
])('the tag name %s gives the caption %s', (name, expected) => {
  expect(createCaption(name)).toBe(expected);
});

test.each([1, 20, 150, 300])('%d tags give a valid panel with no overlap', (count) => {
  const panel = panelSchema.parse(addWidgetsFromTags(buildPanel(), buildTags(count), randomUUID));
  const overlapping = panel.widgets.filter((widget) =>
    panel.widgets.some((other) => other !== widget && intersectRects(widget, other)),
  );
  expect(panel.widgets.filter(({ bindings }) => bindings.value)).toHaveLength(count);
  expect(overlapping).toEqual([]);
});

test('keeps the tags of one piece of equipment together, readings first', () => {
  const tags = [
    ['P101_Start', 'ReadWrite'],
    ['P102_Run', 'Read'],
    ['P101_Run', 'Read'],
    ['Level', 'Read'],
  ].map(([name, access]) => buildTag({ id: name, name, access }));
  const [, ...widgets] = addWidgetsFromTags(buildPanel(), tags, randomUUID).widgets;
  expect(widgets.map(({ bindings }) => bindings.value)).toEqual([
    'P102_Run',
    'Level',
    'P101_Run',
    'P101_Start',
  ]);
});

test('each piece of equipment starts its own row', () => {
  const tags = ['Level', 'P101_Run', 'P101_Speed'].map((name) => buildTag({ name }));
  const [, ...widgets] = addWidgetsFromTags(buildPanel(), tags, randomUUID).widgets;
  expect(widgets.map(({ y }) => y)).toEqual([48, 144, 144]);
});

test('starts below the existing widgets', () => {
  const panel = buildPanel({ widgets: [buildWidget({ y: 120, h: 80 })] });
  expect(addWidgetsFromTags(panel, buildTags(1), randomUUID).widgets[1].y).toBe(208);
});

test('refuses whole past 300 widgets', () => {
  const panel = buildPanel({ widgets: [buildWidget()] });
  expect(() => addWidgetsFromTags(panel, buildTags(300), randomUUID)).toThrow('freeCount 299');
});

test('refuses when a panel of the largest height has no room left', () => {
  const panel = buildPanel({ height: 4096, widgets: [buildWidget({ y: 4000 })] });
  expect(() => addWidgetsFromTags(panel, buildTags(1), randomUUID)).toThrow('do not fit');
});

test('spreads 500 tags over two panels with unique names', () => {
  const panels = createPanelsFromTags(buildTags(500), buildPanel(), ['Overview'], randomUUID);
  expect(panels.map(({ name, widgets }) => [name, widgets.length])).toEqual([
    ['Overview 2', 251],
    ['Overview 3', 251],
  ]);
});
