import fc from 'fast-check';
import { formatHex } from '../../../../test/hex';
import { encodeTagPath, parseLogixAddress } from './logixAddress';
import { logixDefinition } from './logixDefinition';

const { resolveAddress, offsetAddress } = logixDefinition;

test.each([
  ['Speed', '91 05 53 70 65 65 64 00'],
  ['Speed.3', '91 05 53 70 65 65 64 00'],
  ['Program:P1.A[300]', '91 0A 50 72 6F 67 72 61 6D 3A 50 31 91 01 41 00 29 00 2C 01'],
  ['M[1, 70000]', '91 01 4D 00 28 01 2A 00 70 11 01 00'],
  ['Local:1:I.D', '91 09 4C 6F 63 61 6C 3A 31 3A 49 00 91 01 44 00'],
])('%s has the path %s', (text, expected) => {
  expect(formatHex(encodeTagPath(parseLogixAddress(text).address.segments))).toBe(expected);
});

test.each([
  '',
  '3',
  '1st',
  'A..B',
  'A[',
  'A[-1]',
  'A[1,2,3,4]',
  'A[4294967296]',
  'A.3.B',
  'A.B:C',
  'Program:Main',
  'Tür',
  'N7:0/1',
])('"%s" is not a tag name', (address) => {
  expect(resolveAddress(address).reason).toEqual({ key: 'logix.invalidAddress' });
});

test.each([
  ['Speed.64', undefined, 'logix.bitTooHigh'],
  ['Speed.3', { dataType: 'Int16' }, 'logix.bitNeedsBool'],
  ['A'.repeat(256), undefined, 'logix.addressTooLong'],
])('%s with shape %j is rejected with %s', (address, shape, key) => {
  expect(resolveAddress(address, shape).reason).toEqual({ key });
});

test('a bit suffix implies Bool', () => {
  expect(resolveAddress('Program:Main.Status.3')).toMatchObject({
    dataTypes: ['Bool'],
    meaning: {
      key: 'logix.meaning.programBit',
      params: { program: 'Main', name: 'Status', bitIndex: 3 },
    },
  });
});

test('case, spaces and leading zeros do not change the canonical address', () => {
  expect(resolveAddress(' TANK[ 01, 2 ].Level ').canonicalAddress).toBe('tank[1,2].level');
});

test.each([
  ['Tank[2].Level', 1, 'Tank[3].Level'],
  ['Line[1].Flags[9]', 10, 'Line[1].Flags[19]'],
  ['Matrix[1,2].3', 1, 'Matrix[1,3].3'],
  ['Tank[0]', -1, null],
  ['Pump1', 1, null],
])('%s moved by %d is %s', (address, offset, expected) => {
  expect(offsetAddress(address, offset)).toBe(expected);
});

test('the canonical form of any valid address resolves to itself', () => {
  fc.assert(
    fc.property(
      fc.string({ unit: fc.constantFrom(...'aB_1.:, ', '[2]', '[', 'Program:') }),
      (address) => {
        const { isValid, canonicalAddress } = resolveAddress(address);
        return !isValid || resolveAddress(canonicalAddress).canonicalAddress === canonicalAddress;
      },
    ),
    { numRuns: 500 },
  );
});
