import fc from 'fast-check';
import { pcccDefinition } from './pcccDefinition';

const { resolveAddress, offsetAddress } = pcccDefinition;

test.each([
  ['n7:0', 'N7:0', 'Int16', true],
  ['N7:0/3', 'N7:0/3', 'Bool', true],
  ['B3/17', 'B3:1/1', 'Bool', true],
  ['F8:2', 'F8:2', 'Float32', true],
  ['L9:1', 'L9:1', 'Int32', true],
  ['L9:0/31', 'L9:0/31', 'Bool', false],
  ['ST9:0', 'ST9:0', 'String', true],
  ['S:1/5', 'S2:1/5', 'Bool', true],
  ['T4:0.ACC', 'T4:0.ACC', 'Int16', true],
  ['T4:0.DN', 'T4:0/13', 'Bool', true],
  ['T4:0/DN', 'T4:0/13', 'Bool', true],
  ['C5:1.OV', 'C5:1/12', 'Bool', true],
  ['R6:0.POS', 'R6:0.POS', 'Int16', true],
  ['I:0/17', 'I1:0.1/1', 'Bool', false],
  ['O:2.1', 'O0:2.1', 'Int16', false],
])('%s resolves to %s of type %s', (address, canonicalAddress, dataType, isWritable) => {
  const resolution = resolveAddress(address);
  expect(resolution).toMatchObject({ isValid: true, canonicalAddress, isWritable });
  expect(resolution.dataTypes[0]).toBe(dataType);
});

test.each([
  ['Motor_Speed', 'pccc.invalidAddress'],
  ['N:0', 'pccc.invalidAddress'],
  ['N7', 'pccc.invalidAddress'],
  ['N7/17', 'pccc.invalidAddress'],
  ['N7:0.1', 'pccc.invalidAddress'],
  ['F8:0/1', 'pccc.invalidAddress'],
  ['S3:0', 'pccc.invalidAddress'],
  ['B3:0/16', 'pccc.bitTooHigh'],
  ['L9:0/32', 'pccc.bitTooHigh'],
  ['I:1.0/16', 'pccc.bitTooHigh'],
  ['T4:0', 'pccc.memberNeeded'],
  ['T4:0.CU', 'pccc.memberNeeded'],
  ['T4:0.PRE/15', 'pccc.memberNeeded'],
  ['N7:65536', 'pccc.numberTooHigh'],
])('%s is rejected with %s', (address, key) => {
  expect(resolveAddress(address)).toMatchObject({ isValid: false, reason: { key } });
});

test('a data type that the file does not hold is rejected', () => {
  expect(resolveAddress('F8:0', { dataType: 'Int32' }).reason).toEqual({
    key: 'pccc.wrongDataType',
    params: { dataType: 'Float32' },
  });
});

test.each([
  ['N7:10/3', 5, 'N7:15/3'],
  ['T4:0.ACC', 2, 'T4:2.ACC'],
  ['B3/17', 1, 'B3/33'],
  ['N7:0', -1, null],
  ['N7:65535', 1, null],
])('%s moved by %d elements is %s', (address, offset, expected) => {
  expect(offsetAddress(address, offset)).toBe(expected);
});

test('the canonical form of any valid address resolves to itself', () => {
  const addresses = fc.stringMatching(
    /^(ST|[NBFLSTCRIO])\d?(:\d{1,3}(\.(\d|ACC|DN))?)?(\/\d\d?)?$/,
  );
  fc.assert(
    fc.property(addresses, (address) => {
      const { isValid, canonicalAddress } = resolveAddress(address);
      return !isValid || resolveAddress(canonicalAddress).canonicalAddress === canonicalAddress;
    }),
    { numRuns: 500 },
  );
});
