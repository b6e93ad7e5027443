import glyphs from '@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/MaterialIcons.json';
import { buildWidget } from '../../test/documentBuilders';
import { getWidgetDefinition, WIDGET_TYPES, widgetSchema } from './definitions';
import { createWidget, isControl, mapWidgetTexts } from './widgetOperations';

describe.each(WIDGET_TYPES)('%s', (type) => {
  const definition = getWidgetDefinition(type);
  const widget = createWidget(type, 'id', { x: 0, y: 0 }, (key) => key);

  test('is unchanged after storage as JSON', () => {
    expect(widgetSchema.parse(JSON.parse(JSON.stringify(widget)))).toEqual(widget);
  });

  test('has one property field for each prop', () => {
    const propNames = Object.keys(definition.propsSchema.shape);
    expect(definition.fields.map((field) => field.prop).sort()).toEqual(propNames.sort());
  });

  test('has an icon that exists', () => {
    expect(glyphs).toHaveProperty(definition.icon);
  });

  test('offers both guards exactly if it writes', () => {
    const hasEnableRole = definition.bindings.some(({ role }) => role === 'enable');
    expect([hasEnableRole, 'requiresConfirmation' in widget.props]).toEqual([
      isControl(widget),
      isControl(widget),
    ]);
  });
});

test.each([
  ['dialGauge', { min: 5, max: 5 }, 'widgets.rules.range'],
  ['numericInput', { min: 10, max: 0 }, 'widgets.rules.range'],
  ['numericDisplay', { decimals: 7 }, 'widgets.rules.decimals'],
  ['switch', { onValue: 3, offValue: 3 }, 'widgets.rules.onOffValues'],
  ['slider', { step: 0 }, 'widgets.rules.step'],
  ['selector', { states: [{ value: 1 }] }, 'widgets.rules.stateCount'],
  ['selector', { states: [{ value: 1 }, { value: 1 }] }, 'widgets.rules.stateValues'],
  ['label', { text: 'x'.repeat(501) }, 'widgets.rules.textLength'],
])('%s refuses props that break a rule (%#)', (type, props, rule) => {
  const result = getWidgetDefinition(type).propsSchema.safeParse(props);
  expect(result.error.issues.map((issue) => issue.message)).toEqual([rule]);
});

test('the momentary option warns that the app is no emergency stop', () => {
  const field = getWidgetDefinition('button').fields.find(({ prop }) => prop === 'buttonMode');
  expect(field.options).toContainEqual(
    expect.objectContaining({ value: 'momentary', warningKey: 'widgets.help.momentary' }),
  );
});

test('mapWidgetTexts replaces in the caption and the states', () => {
  const props = { caption: 'P101 mode', states: [{ value: 0, text: 'P101 off' }] };
  const widget = mapWidgetTexts(buildWidget({ type: 'stateText', props }), (text) =>
    text.replace('P101', 'P102'),
  );
  expect(widget.props).toMatchObject({ caption: 'P102 mode', states: [{ text: 'P102 off' }] });
});

test.each(WIDGET_TYPES)('mapWidgetTexts keeps a %s valid when its texts grow', (type) => {
  const widget = mapWidgetTexts(buildWidget({ type }), () => 'x'.repeat(1000));
  expect(widgetSchema.safeParse(widget).success).toBe(true);
});
