import fc from 'fast-check';
import { formatHex, parseHex } from '../../../../test/hex';
import { ConnectionError } from '../../ConnectionError';
import { opcUaDefinition } from '../opcUaDefinition';
import { formatNodeId, parseNodeId } from './nodeId';
import { describeStatus, getStatusQuality } from './statusCode';
import { UaReader } from './UaReader';
import { UaWriter } from './UaWriter';
import { readDataValue, writeDataValue } from './variant';

const createReader = (hex) => new UaReader(parseHex(hex));

describe.each([
  ['i=85', '00 55'],
  ['ns=5;i=1025', '01 05 01 04'],
  ['ns=300;i=70000', '02 2C 01 70 11 01 00'],
  ['ns=1;s=Hot水', '03 01 00 06 00 00 00 48 6F 74 E6 B0 B4'],
  [
    'ns=4;g=72962b91-fa75-4ae6-8d28-b404dc7daf63',
    '04 04 00 91 2B 96 72 75 FA E6 4A 8D 28 B4 04 DC 7D AF 63',
  ],
  ['ns=2;b=AQID', '05 02 00 03 00 00 00 01 02 03'],
])('NodeId %s', (text, hex) => {
  test('encodes', () => {
    expect(formatHex(new UaWriter().writeNodeId(parseNodeId(text)).toBytes())).toBe(hex);
  });

  test('decodes', () => {
    expect(formatNodeId(createReader(hex).readNodeId())).toBe(text);
  });
});

test.each(['', 'Speed', 'ns=2;', 'ns=2;s=', 'ns=70000;i=1', 'i=4294967296', 'i=-1', 'g=12', 'b=A'])(
  '"%s" is not an address',
  (address) => expect(opcUaDefinition.resolveAddress(address).isValid).toBe(false),
);

test('spellings of one NodeId have one canonical address', () => {
  expect(opcUaDefinition.resolveAddress(' ns=0;i=0085 ')).toMatchObject({
    canonicalAddress: 'i=85',
  });
});

test('any namespace URI survives the text form', () => {
  const characters = fc.constantFrom('%', ';', '3', 'B', '2', '5', 'a', '=');
  fc.assert(
    fc.property(fc.string({ unit: characters, minLength: 1 }), (namespaceUri) => {
      const nodeId = { namespaceIndex: 0, namespaceUri, kind: 's', identifier: 'a;b' };
      expect(parseNodeId(formatNodeId(nodeId))).toEqual(nodeId);
    }),
  );
});

describe.each([
  ['Boolean', 1, true, '01 01 01'],
  ['Int16', 4, -2, '01 04 FE FF'],
  ['UInt64', 9, 2 ** 40, '01 09 00 00 00 00 00 01 00 00'],
  ['Float', 10, 50, '01 0A 00 00 48 42'],
  ['String', 12, 'ä', '01 0C 02 00 00 00 C3 A4'],
  ['LocalizedText', 21, 'a', '01 15 02 01 00 00 00 61'],
])('a %s DataValue', (_name, typeId, value, hex) => {
  test('encodes', () => {
    expect(formatHex(writeDataValue(new UaWriter(), typeId, value).toBytes())).toBe(hex);
  });

  test('decodes', () => {
    expect(readDataValue(createReader(hex))).toEqual({
      statusCode: 0,
      typeId,
      isArray: false,
      value,
    });
  });
});

test.each([
  ['timestamps and picoseconds', `3F 01 01 00 00 00 40 ${'AA'.repeat(20)}`],
  ['a matrix', '01 C3 02 00 00 00 01 02 02 00 00 00 01 00 00 00 02 00 00 00'],
  ['a structure', '01 16 00 10 01 02 00 00 00 AA BB'],
  ['an array of Variants', '01 98 02 00 00 00 01 01 00'],
])('a DataValue with %s is consumed exactly', (_name, hex) => {
  const reader = createReader(hex);
  readDataValue(reader);
  expect(reader.remainingCount).toBe(0);
});

test.each([
  ['a string of 2 GB', '01 0C FF FF FF 7F', 'length must be'],
  ['an array of 2 billion elements', '01 8C FF FF FF 7F', 'length must be'],
  ['Variants nested 1,000 deep', `01 ${'18'.repeat(1000)} 00`, 'nesting depth'],
  ['diagnostics nested 1,000 deep', `01 19 ${'40'.repeat(1000)} 00`, 'nesting depth'],
])('%s is a protocol error', (_name, hex, message) => {
  expect(() => readDataValue(createReader(hex))).toThrow(message);
});

test('arbitrary bytes decode or give a protocol error', () => {
  const isHandled = (bytes) => {
    try {
      return 'typeId' in readDataValue(new UaReader(Uint8Array.of(1, ...bytes)));
    } catch (error) {
      return error instanceof ConnectionError;
    }
  };
  fc.assert(fc.property(fc.uint8Array({ maxLength: 40 }), isHandled), { numRuns: 1000 });
});

test('a DateTime counts 100 ns since 1601', () => {
  expect(formatHex(new UaWriter().writeDateTime(0).toBytes())).toBe('00 80 3E D5 DE B1 9D 01');
});

test('the top two bits of a status give its quality', () => {
  const qualities = [0x0030_0000, 0x4090_0000, 0x8034_0000].map(getStatusQuality);
  expect(qualities).toEqual(['Good', 'Uncertain', 'Bad']);
});

test('an unknown status is shown with its code', () => {
  expect(describeStatus(0x80ee_0400)).toEqual({
    key: 'opcUa.status.other',
    params: { code: '0x80EE0400' },
  });
});
