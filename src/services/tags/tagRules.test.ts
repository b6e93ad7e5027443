import { buildLinkedDocument } from '../../../test/buildLinkedDocument';
import { buildTag } from '../../../test/documentBuilders';
import { findTagProblems, getUsualNoDataValue, normalizeTag } from './tagRules';

const [connection] = buildLinkedDocument().connections;

test.each([
  ['a taken name', { name: 'd1_speed' }, 'name'],
  ['an address that does not parse', { address: '4001' }, 'address'],
  ['a no-data value outside the type', { noDataValue: 65_535 }, 'noDataValue'],
  ['itself as its factor', { id: 'setpoint', scaleFactorTagId: 'setpoint' }, 'scaleFactorTagId'],
  ['a factor of another connection', { scaleFactorTagId: 'foreign' }, 'scaleFactorTagId'],
  ['a factor that has a factor', { scaleFactorTagId: 'speed' }, 'scaleFactorTagId'],
  ['a factor on a factor', { id: 'factor', scaleFactorTagId: 'setpoint' }, 'scaleFactorTagId'],
  ['a float type on a factor', { id: 'factor', dataType: 'Float32' }, 'dataType'],
])('a tag with %s is refused', (_name, fields, field) => {
  expect(Object.keys(findTagProblems(buildTag(fields), connection))).toEqual([field]);
});

test('a Bool tag is never scaled', () => {
  const tag = buildTag({ address: '00001', dataType: 'Bool', scaleMul: 0.1, scaleOff: 4 });
  expect(normalizeTag(tag, connection)).toMatchObject({ scaleMul: 1, scaleOff: 0 });
});

test.each([{ address: '30001' }, { isReadOnlyOnDevice: true }])(
  'a tag with %j cannot be writable',
  (fields) => {
    expect(normalizeTag(buildTag({ ...fields, access: 'ReadWrite' }), connection).access).toBe(
      'Read',
    );
  },
);

test('the usual no-data values are the ends of the range', () => {
  expect(['UInt16', 'Int16', 'Float32'].map(getUsualNoDataValue)).toEqual([65_535, -32_768, null]);
});
