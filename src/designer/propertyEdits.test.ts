import { buildConnection, buildPanel, buildTag, buildWidget } from '../../test/documentBuilders';
import { indexTags } from '../domain/documentQueries';
import { bindTag } from './bindingEdits';
import { listSharedFields, setFrameFields, setProps } from './propertyEdits';

const dial = buildWidget({ id: 'a', type: 'dialGauge', props: { max: 8, textColor: '#112233' } });
const input = buildWidget({ id: 'b', type: 'numericInput' });
const panel = buildPanel({ widgets: [dial, input] });
const hasReason = (key) => expect.objectContaining({ reason: expect.objectContaining({ key }) });

test('a selection shares only the fields that every widget has', () => {
  const props = listSharedFields([dial, input], new Map()).map((field) => field.prop);
  expect(props).toContain('decimals');
  expect(props).not.toContain('thresholds');
});

test('a switch with Bool feedback shows the values that it writes to a numeric tag', () => {
  const tags = [buildTag({ id: 'running', dataType: 'Bool' }), buildTag({ id: 'command' })];
  const widget = buildWidget({ type: 'switch', bindings: { value: 'running', write: 'command' } });
  const fields = listSharedFields([widget], indexTags([buildConnection({ tags })]));
  expect(fields.map((field) => field.prop)).toContain('onValue');
});

test('changes a shared property of every selected widget', () => {
  const { widgets } = setProps(panel, new Set('ab'), { decimals: 3 });
  expect(widgets.map(({ props }) => props.decimals)).toEqual([3, 3]);
});

test('an undefined value removes the property', () => {
  const [widget] = setProps(panel, new Set('a'), { textColor: undefined }).widgets;
  expect(widget.props).not.toHaveProperty('textColor');
});

test.each([
  [{ min: 8 }, 'widgets.rules.range'],
  [{ decimals: 7 }, 'widgets.rules.decimals'],
  [{ max: NaN }, 'validation.number'],
])('refuses %j with its rule', (changes, key) => {
  expect(() => setProps(panel, new Set('ab'), changes)).toThrow(hasReason(key));
});

test.each([{ x: 231 }, { w: 10 }, { h: 721 }, { y: NaN }])('refuses the frame %j', (changes) => {
  const key = `designer.frameRules.${Object.keys(changes)[0]}`;
  expect(() => setFrameFields(panel, new Set('a'), changes)).toThrow(hasReason(key));
});

test.each([
  [{ dataType: 'Int16' }, 0],
  [{ dataType: 'Int16', scaleMul: 0.01 }, 2],
  [{ dataType: 'Float32' }, 1],
])('binding a first tag %j sets %d decimals', (fields, expected) => {
  expect(bindTag(input, 'value', buildTag(fields)).props.decimals).toBe(expected);
});
