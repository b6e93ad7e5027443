import fc from 'fast-check';
import { formatHex, parseHex } from '../../../test/hex';
import { decodeLatin1, decodeNumber, encodeLatin1, encodeNumber, getBit } from './valueCodec';

test.each([
  ['Int8', -2, 'FE'],
  ['UInt8', 254, 'FE'],
  ['Int16', -500, 'FE 0C'],
  ['UInt16', 65_535, 'FF FF'],
  ['Int32', -5000, 'FF FF EC 78'],
  ['UInt32', 4_000_000_000, 'EE 6B 28 00'],
  ['Int64', -2, 'FF FF FF FF FF FF FF FE'],
  ['UInt64', 2 ** 53 - 1, '00 1F FF FF FF FF FF FF'],
  ['Float32', -1.5, 'BF C0 00 00'],
  ['Float64', 123.456, '40 5E DD 2F 1A 9F BE 77'],
])('%s %d is %s', (dataType, value, hex) => {
  const bytesByEndianness = { big: parseHex(hex), little: parseHex(hex).reverse() };
  for (const [endianness, bytes] of Object.entries(bytesByEndianness)) {
    expect(formatHex(encodeNumber(value, dataType, endianness))).toBe(formatHex(bytes));
    expect(decodeNumber(bytes, 0, dataType, endianness)).toBe(value);
  }
});

test('a 64-bit integer that a number cannot hold stays exact', () => {
  expect(decodeNumber(parseHex('00 20 00 00 00 00 00 01'), 0, 'Int64', 'big')).toBe(2n ** 53n + 1n);
});

test('a value outside its type is never wrapped', () => {
  expect(() => encodeNumber(65_536, 'UInt16', 'big')).toThrow(RangeError);
});

test('decoding stops at the end of a view, not of its buffer', () => {
  const view = new Uint8Array(8).subarray(2, 5);
  expect(() => decodeNumber(view, 0, 'Int32', 'big')).toThrow('exceeds length 3');
  expect(() => getBit(view, 24)).toThrow('exceeds length 3');
});

test('any bytes survive a round trip as text', () => {
  fc.assert(
    fc.property(fc.uint8Array(), (bytes) => {
      expect(encodeLatin1(decodeLatin1(bytes))).toEqual(bytes);
    }),
  );
});

test('a character beyond one byte is not encoded', () => {
  expect(encodeLatin1('5 €')).toBeNull();
});
