import { buildTag } from '../../test/documentBuilders';
import { interpretReadResult } from './interpretReadResult';

function interpretValue(fields, value, factor?) {
  return interpretReadResult(buildTag(fields), { quality: 'Good', value }, factor);
}

test.each([
  ['Float32', NaN],
  ['Float64', Infinity],
  ['Int16', null],
  ['Int16', [1, 2]],
  ['Int16', '5'],
  ['Int16', 1.5],
  ['Int16', 70_000],
  ['Int16', 5n],
  ['UInt64', -(2n ** 60n)],
  ['Bool', 1],
  ['String', 5],
])('a %s tag that reads %p is Bad', (dataType, value) => {
  expect(interpretValue({ dataType }, value)).toMatchObject({ quality: 'Bad', value: null });
});

test('a 64-bit value beyond 2^53 is Uncertain', () => {
  expect(interpretValue({ dataType: 'Int64' }, 2n ** 60n).quality).toBe('Uncertain');
});

test('Bool and String are never scaled', () => {
  expect(interpretValue({ dataType: 'Bool', scaleMul: 5 }, true).value).toBe(true);
  expect(interpretValue({ dataType: 'String', scaleOff: 5 }, '12').value).toBe('12');
});

test('an inverted Bool shows the opposite of the device', () => {
  expect(interpretValue({ dataType: 'Bool', isInverted: true }, true).value).toBe(false);
});

test.each([
  ['UInt16', 65_535, 65_535],
  ['Float32', -999.9, Math.fround(-999.9)],
])('the no-data value of a %s tag is Bad', (dataType, noDataValue, rawValue) => {
  expect(interpretValue({ dataType, noDataValue, scaleMul: 0.1 }, rawValue).reason.key).toBe(
    'runtime.value.noData',
  );
});

test.each([
  [{ quality: 'Good', value: 11 }, 'factorOutOfRange'],
  [{ quality: 'Good', value: 0.5 }, 'factorOutOfRange'],
  [{ quality: 'Uncertain', value: 1 }, 'factorNotGood'],
])('the factor %j makes its tag Bad', (value, reason) => {
  expect(interpretValue({ scaleFactorTagId: 'f' }, 5, { tag: buildTag(), value }).reason.key).toBe(
    `runtime.value.${reason}`,
  );
});

test('a tag whose factor was deleted is Bad, never unscaled', () => {
  expect(interpretValue({ scaleFactorTagId: null }, 5).reason.key).toBe(
    'runtime.value.factorMissing',
  );
});
