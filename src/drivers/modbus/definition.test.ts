import fc from 'fast-check';
import { modbusDefinition } from './definition';

const { resolveAddress, offsetAddress } = modbusDefinition;

test.each([
  ['40001', 'hr:0', true],
  ['400001', 'hr:0', true],
  [' HR:0 ', 'hr:0', true],
  ['465536', 'hr:65535', true],
  ['hr:40217', 'hr:40217', true],
  ['00001', 'coil:0', true],
  ['19999', 'di:9998', false],
  ['30002', 'ir:1', false],
  ['40005.3', 'hr:4.3', true],
])('%s resolves to %s', (address, canonicalAddress, isWritable) => {
  expect(resolveAddress(address)).toMatchObject({ canonicalAddress, isWritable });
});

test.each([
  ['40000', 'Int16', 'numberRange'],
  ['465537', 'Int16', 'numberRange'],
  ['20001', 'Int16', 'table'],
  ['4001', 'Int16', 'notation'],
  ['hr:65536', 'Int16', 'prefixRange'],
  ['hr:65535', 'Float32', 'pastEnd'],
  ['40005.16', 'Bool', 'bitRange'],
  ['00001.1', 'Bool', 'bitOfBit'],
  ['40001', 'Bool', 'needsBit'],
  ['00001', 'Int16', 'needsBool'],
  ['40001', 'UInt8', 'dataType'],
  ['40001', 'String', 'stringLength'],
])('%s as %s is rejected', (address, dataType, rule) => {
  expect(resolveAddress(address, { dataType })).toMatchObject({
    reason: { key: `modbus.address.${rule}` },
  });
});

test('the meaning names the table and the wire address', () => {
  expect(resolveAddress('40217')).toMatchObject({
    meaning: { key: 'modbus.meaning.hr', params: { address: 216 } },
  });
});

test.each([
  ['40001', 100, '40101'],
  ['400001', 100, '400101'],
  ['49999', 1, '410000'],
  ['00010', -9, '00001'],
  ['hr:5.3', 10, 'hr:15.3'],
  ['40001', -1, null],
  ['hr:65535', 1, null],
])('%s moved by %i is %s', (address, offset, expected) => {
  expect(offsetAddress(address, offset)).toBe(expected);
});

test('a canonical address resolves to itself, and no text throws', () => {
  const text = fc.oneof(fc.string(), fc.stringMatching(/^(hr:|di:)?\d{1,7}(\.\d{1,2})?$/));
  fc.assert(
    fc.property(text, (address) => {
      const resolution = resolveAddress(address);
      if (resolution.isValid)
        expect(resolveAddress(resolution.canonicalAddress)).toEqual(resolution);
      else expect(resolution.reason.key).toMatch(/^modbus\.address\./);
    }),
  );
});
