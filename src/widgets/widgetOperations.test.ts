import fc from 'fast-check';
import { buildWidget } from '../../test/documentBuilders';
import { resolveControlAction } from './widgetOperations';

const reason = { key: 'faults.notConnected' };
const BAD = { quality: 'Bad', value: null, reason };
const createGood = (value) => ({ quality: 'Good', value });

function resolveAction(type, props, { x = 0, value = createGood(0), writeKind = 'number' } = {}) {
  const widget = buildWidget({ type, props, w: 248 });
  return resolveControlAction(widget, { point: { x, y: 0 }, value, writeKind });
}

describe.each([
  ['switch', {}],
  ['button', { buttonMode: 'toggle' }],
])('%s as a toggle', (type, props) => {
  const deviceProps = { ...props, onValue: 3, offValue: 4 };

  test.each([true, false])('inverts %s', (value) => {
    expect(resolveAction(type, props, { value: createGood(value), writeKind: 'boolean' })).toEqual({
      kind: 'toggle',
      value: !value,
    });
  });

  test.each([
    [3, 4],
    [4, 3],
  ])('turns the device value %d into %d', (value, expected) => {
    expect(resolveAction(type, deviceProps, { value: createGood(value) })).toEqual({
      kind: 'toggle',
      value: expected,
    });
  });

  test('writes a Bool command from numeric feedback', () => {
    expect(
      resolveAction(type, deviceProps, { value: createGood(4), writeKind: 'boolean' }),
    ).toEqual({ kind: 'toggle', value: true });
  });

  test.each([BAD, { quality: 'Uncertain', value: 3, reason }, createGood(0)])(
    'refuses $quality $value',
    (value) => {
      expect(resolveAction(type, deviceProps, { value }).kind).toBe('refuse');
    },
  );
});

test('a set button writes although its read tag is Bad', () => {
  expect(resolveAction('button', { setValue: 0 }, { value: BAD, writeKind: 'boolean' })).toEqual({
    kind: 'write',
    value: false,
  });
});

test('a momentary button works although its read tag is Bad', () => {
  expect(resolveAction('button', { buttonMode: 'momentary' }, { value: BAD })).toEqual({
    kind: 'momentary',
  });
});

test.each([
  [-5, 1],
  [84, 1],
  [86, 0],
  [162, 0],
  [164, 2],
  [300, 2],
])('a selector touched at x %d writes %d', (x, value) => {
  const states = [{ value: 1 }, { value: 0 }, { value: 2 }];
  expect(resolveAction('selector', { states }, { x })).toEqual({ kind: 'write', value });
});

test.each(['selector', 'slider'])('a hatched %s refuses a touch', (type) => {
  expect(resolveAction(type, {}, { value: BAD }).kind).toBe('refuse');
});

test('a slider steps without binary noise', () => {
  expect(resolveAction('slider', { max: 1, step: 0.1 }, { x: 84 }).value).toBe(0.3);
});

test('a slider reaches a max that is no multiple of its step', () => {
  expect(resolveAction('slider', { max: 10, step: 3 }, { x: 248 }).value).toBe(10);
});

test('a slider never leaves its range', () => {
  const integers = fc.integer({ min: -1000, max: 1000 });
  const lengths = fc.double({ min: 0.01, max: 1000, noNaN: true });
  fc.assert(
    fc.property(integers, integers, lengths, lengths, (x, min, span, step) => {
      const { value } = resolveAction('slider', { min, max: min + span, step }, { x });
      return value >= min && value <= min + span;
    }),
  );
});

test('a navigation button without a target refuses', () => {
  expect(resolveAction('navigationButton', {}).kind).toBe('refuse');
});

test('a display has no action', () => {
  expect(resolveAction('numericDisplay', {})).toBeNull();
});
