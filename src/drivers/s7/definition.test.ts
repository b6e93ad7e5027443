import fc from 'fast-check';
import { findS7CpuPreset, S7_CPU_PRESETS } from './cpuPresets';
import { s7Definition } from './definition';
import { formatTsap, parseTsap } from './tsap';

const { resolveAddress, offsetAddress } = s7Definition;

test.each([
  ['DB1.DBX2.3', 'DB1.DBX2.3', 'Bool'],
  ['%db1.dbw4', 'DB1.DBW4', 'Int16'],
  ['DB10.DBD 8', 'DB10.DBD8', 'Float32'],
  ['E0.1', 'I0.1', 'Bool'],
  ['%I0.1', 'I0.1', 'Bool'],
  ['%MX2.3', 'M2.3', 'Bool'],
  ['AW4', 'QW4', 'Int16'],
  ['MB2', 'MB2', 'UInt8'],
  ['VW10', 'DB1.DBW10', 'Int16'],
  ['V0.7', 'DB1.DBX0.7', 'Bool'],
])('%s resolves to %s, most likely %s', (address, canonicalAddress, dataType) => {
  const resolution = resolveAddress(address);
  expect([resolution.canonicalAddress, resolution.dataTypes[0]]).toEqual([
    canonicalAddress,
    dataType,
  ]);
});

test.each([
  ['M0.8', 'Bool', 'bitRange'],
  ['DB1.DBW4', 'Float32', 'width'],
  ['DB1.DBD4', 'Float64', 'width'],
  ['DB0.DBW4', 'Int16', 'dbNumber'],
  ['DB65536.DBW4', 'Int16', 'dbNumber'],
  ['DB1.DB2.3', 'Bool', 'notation'],
  ['MW4.1', 'Bool', 'notation'],
  ['M4', 'Bool', 'notation'],
  ['MW2097151', 'Int16', 'pastEnd'],
])('%s as %s is rejected', (address, dataType, rule) => {
  expect(resolveAddress(address, { dataType })).toMatchObject({
    reason: { key: `s7.address.${rule}` },
  });
});

test.each([
  ['DB1.DBX2.3', 10, 'DB1.DBX12.3'],
  ['DB12.DBW4', 20, 'DB12.DBW24'],
  ['%EW4', -4, '%EW0'],
  ['MB0', -1, null],
])('%s moved by %i is %s', (address, offset, expected) => {
  expect(offsetAddress(address, offset)).toBe(expected);
});

test('a canonical address resolves to itself, and no text throws', () => {
  const pattern = /^%?(DB\d{1,5}\.DB|[MEAV])[XBWD]?\d{1,7}(\.\d)?$/;
  fc.assert(
    fc.property(fc.oneof(fc.string(), fc.stringMatching(pattern)), (address) => {
      const resolution = resolveAddress(address);
      if (resolution.isValid)
        expect(resolveAddress(resolution.canonicalAddress)).toEqual(resolution);
      else expect(resolution.reason.key).toMatch(/^s7\.address\./);
    }),
  );
});

test.each([
  ['03.00', 0x0300],
  ['4d57', 0x4d57],
  ['2.00', 0x0200],
  ['3', null],
  ['10.000', null],
])('TSAP text %s is %s', (text, tsap) => {
  expect(parseTsap(text)).toBe(tsap);
});

test('every TSAP survives formatting and parsing', () => {
  fc.assert(fc.property(fc.nat(0xffff), (tsap) => parseTsap(formatTsap(tsap)) === tsap));
});

test('each preset is recognized from its params', () => {
  expect(S7_CPU_PRESETS.map(({ params }) => findS7CpuPreset(params))).toEqual(S7_CPU_PRESETS);
});
