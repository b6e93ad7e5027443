import fc from 'fast-check';
import { formatHex, parseHex } from '../../../test/hex';
import { createDriverTag } from '../../../test/servers/driverTags';
import { BYTE_ORDERS } from '../../domain/dataType';
import { decodeValue, encodeNumberRegisters, encodeTextRegisters } from './registerValues';

const decodeTag = (bytes, dataType, overrides, bitIndex) =>
  decodeValue(bytes, createDriverTag('hr:0', dataType, overrides), bitIndex);

test.each([
  ['Float32', 'ABCD', Math.fround(123.456), '42 F6 E9 79'],
  ['Float32', 'CDAB', Math.fround(123.456), 'E9 79 42 F6'],
  ['Float32', 'BADC', Math.fround(123.456), 'F6 42 79 E9'],
  ['Float32', 'DCBA', Math.fround(123.456), '79 E9 F6 42'],
  ['Float64', 'CDAB', 123.456, 'BE 77 1A 9F DD 2F 40 5E'],
  ['Int16', 'DCBA', 500, '01 F4'],
])('%s as %s: %d is %s', (dataType, byteOrder, value, hex) => {
  expect(formatHex(encodeNumberRegisters(value, dataType, byteOrder))).toBe(hex);
  expect(decodeTag(parseHex(hex), dataType, { byteOrder })).toBe(value);
});

test('the byte order does not affect a bit index', () => {
  expect(decodeTag(parseHex('01 00'), 'Bool', { byteOrder: 'DCBA' }, 8)).toBe(true);
});

test.each([
  ['ABCD', '48 69 21 00 00 00'],
  ['CDAB', '48 69 21 00 00 00'],
  ['BADC', '69 48 00 21 00 00'],
])('text as %s is %s', (byteOrder, hex) => {
  expect(formatHex(encodeTextRegisters('Hi!', 5, byteOrder))).toBe(hex);
  expect(decodeTag(parseHex(hex), 'String', { byteOrder, stringLength: 5 })).toBe('Hi!');
});

test('every 64-bit integer survives a round trip in every byte order', () => {
  fc.assert(
    fc.property(fc.maxSafeInteger(), fc.constantFrom(...BYTE_ORDERS), (value, byteOrder) => {
      const bytes = encodeNumberRegisters(value, 'Int64', byteOrder);
      expect(decodeTag(bytes, 'Int64', { byteOrder })).toBe(value);
    }),
  );
});
