import fc from 'fast-check';
import { parseHex } from '../../../../test/hex';
import { createTags, getValues } from '../../../../test/servers/ethernetIpClient';
import { connectLogix, WORKLOAD } from '../../../../test/servers/ethernetIpFixture';
import { defineStringType, STRING } from '../../../../test/servers/logixMemory';

const FLAGS = '91 05 46 6C 61 67 73 00';
const CONTROLLER_TYPES = { Bool: 'BOOL', Int16: 'INT', Int32: 'DINT', Float32: 'REAL' };

async function readOne(declaration, dataType, address = 'Tag') {
  const { readValues } = await connectLogix({ tags: { Tag: declaration } });
  return (await readValues({ [address]: dataType }))[address];
}

function createNames(count, getName, value) {
  return Object.fromEntries(Array.from({ length: count }, (_, index) => [getName(index), value]));
}

describe('types', () => {
  test.each([
    ['BOOL', 'Bool', true],
    ['SINT', 'Int8', -128],
    ['USINT', 'UInt8', 255],
    ['INT', 'Int16', -32_768],
    ['UINT', 'UInt16', 65_535],
    ['DINT', 'Int32', -70_000],
    ['UDINT', 'UInt32', 4_000_000_000],
    ['LINT', 'Int64', -(2 ** 40)],
    ['REAL', 'Float32', 1.5],
    ['LREAL', 'Float64', 0.1],
    ['INT', 'Int32', -5],
    ['DINT', 'Int16', 500],
    ['REAL', 'Float64', 1.5],
  ])('a %s reads as %s', async (type, dataType, value) => {
    expect(await readOne({ type, value }, dataType)).toBe(value);
  });

  test('a ULINT beyond 2^53 is exact', async () => {
    const value = await readOne({ type: 'ULINT', value: 2n ** 64n - 1n }, 'UInt64');
    expect(String(value)).toBe('18446744073709551615');
  });

  test.each([
    ['REAL', 1, 'Int32'],
    ['DINT', 1, 'Float32'],
    ['DINT', 1, 'Bool'],
    ['BOOL', true, 'Int16'],
    ['DINT', 1, 'String'],
    ['DINT', 70_000, 'Int16'],
    ['INT', -1, 'UInt16'],
    ['ULINT', 2 ** 63, 'Int64'],
    ['LINT', -(2 ** 60), 'UInt64'],
  ])('a %s of %j is Bad as %s', async (type, value, dataType) => {
    expect(await readOne({ type, value }, dataType)).toEqual({ bad: 'logix.wrongDataType' });
  });

  test.each([
    ['DINT', 8, 'Tag.3', true],
    ['LINT', 8, 'Tag.35', false],
    ['LINT', 2 ** 35, 'Tag.35', true],
    ['DINT', 8, 'Tag.35', { bad: 'logix.bitPastEnd' }],
    ['REAL', 1, 'Tag.0', { bad: 'logix.notAnInteger' }],
  ])('in a %s of %d, %s is %j', async (type, value, address, expected) => {
    expect(await readOne({ type, value }, 'Bool', address)).toEqual(expected);
  });
});

describe('BOOL arrays', () => {
  const flags = { type: 'BOOL', dimensions: [64] };

  test('index 0 is read first, then the word that holds the bit', async () => {
    const { server, readValues, takeRequests } = await connectLogix({ tags: { Flags: flags } });
    server.memory.setValue('Flags[37]', true);
    expect(await readValues({ 'Flags[37]': 'Bool' })).toEqual({ 'Flags[37]': true });
    expect(takeRequests()).toEqual([`4C 05 ${FLAGS} 28 00 01 00`, `4C 05 ${FLAGS} 28 01 01 00`]);
  });

  test('only the last index changes', async () => {
    const type = { name: 'Unit', handle: 0x101, members: { Flags: flags } };
    const { readValues, takeRequests } = await connectLogix({
      tags: { Udt: { type, dimensions: [9] } },
    });
    await readValues({ 'Udt[8].Flags[37]': 'Bool' });
    expect(takeRequests()[1]).toBe(`4C 09 91 03 55 64 74 00 28 08 ${FLAGS} 28 01 01 00`);
  });

  test('an element with an integer data type is Bad, not the word with that index', async () => {
    expect(await readOne(flags, 'Int32', 'Tag[1]')).toEqual({ bad: 'logix.packedBools' });
  });

  test('an array that is added later is found', async () => {
    const { server, driver } = await connectLogix({ tags: {} });
    const tags = createTags({ 'Flags[37]': 'Bool' });
    expect(getValues(await driver.readBatch(tags))['Flags[37]']).toEqual({
      bad: 'ethernetIp.tagNotFound',
    });
    server.memory.defineTag('Flags', flags);
    server.memory.setValue('Flags[37]', true);
    expect(getValues(await driver.readBatch(tags))).toEqual({ 'Flags[37]': true });
  });

  test('an array whose type changes never yields a bit of another element', async () => {
    const { server, driver } = await connectLogix({ tags: { Flags: flags } });
    const tags = createTags({ 'Flags[37]': 'Bool' });
    await driver.readBatch(tags);
    server.memory.defineTag('Flags', { type: 'DINT', dimensions: [64] });
    expect(getValues(await driver.readBatch(tags))['Flags[37]']).toEqual({
      bad: 'logix.typeChanged',
    });
  });
});

describe('strings', () => {
  test('only LEN characters are decoded', async () => {
    const { server, readValues } = await connectLogix({
      tags: { Name: { type: STRING, value: 'Hi there' } },
    });
    server.memory.setValue('Name.LEN', 2);
    expect(await readValues({ Name: 'String' })).toEqual({ Name: 'Hi' });
  });

  test.each([83, -1])('a LEN of %d is Bad', async (length) => {
    const { server, readValues } = await connectLogix({ tags: { Name: { type: STRING } } });
    server.memory.setValue('Name.LEN', length);
    expect(await readValues({ Name: 'String' })).toEqual({
      Name: { bad: 'logix.stringLengthInvalid' },
    });
  });

  test.each([1, 20, 5000])('a custom string type of %d characters is read', async (capacity) => {
    const value = 'x'.repeat(capacity);
    expect(
      await readOne({ type: defineStringType('Text', 0x123, capacity), value }, 'String'),
    ).toBe(value);
  });

  test.each([
    [{ PRE: { type: 'DINT' }, ACC: { type: 'DINT' } }],
    [{ Id: { type: 'DINT' }, ...STRING.members }],
  ])('another structure is Bad', async (members) => {
    const type = { name: 'Other', handle: 0x124, members };
    expect(await readOne({ type }, 'String')).toEqual({ bad: 'logix.structure' });
  });

  test('six strings on a 504-byte connection go in batches of 5 and 1', async () => {
    const getName = (index) => `Text${index}`;
    const tags = createNames(6, getName, { type: STRING, value: 'Hi' });
    const { readValues, takeRequests } = await connectLogix({ tags, hasLargeForwardOpen: false });
    expect(await readValues(createNames(6, getName, 'String'))).toEqual(
      createNames(6, getName, 'Hi'),
    );
    expect(takeRequests().map((request) => request.slice(0, 23))).toEqual([
      '0A 02 20 02 24 01 05 00',
      '4C 04 91 05 54 65 78 74',
    ]);
  });
});

describe('batches', () => {
  test('each embedded reply is parsed when the outer status is 1E', async () => {
    const { server, readValues } = await connectLogix({ tags: {} });
    server.interceptReply = () =>
      parseHex('8A 00 1E 00 02 00 06 00 10 00 CC 00 00 00 C4 00 F4 01 00 00 CC 00 04 00');
    expect(await readValues({ Speed: 'Int32', Missing: 'Int32' })).toEqual({
      Speed: 500,
      Missing: { bad: 'ethernetIp.tagNotFound' },
    });
  });

  test('a device that refuses batches gets single requests from then on', async () => {
    const tags = { A: { type: 'DINT', value: 1 }, B: { type: 'DINT', value: 2 } };
    const { server, readValues, takeRequests } = await connectLogix({ tags });
    server.interceptReply = (reply, request) =>
      request[0] === 0x0a ? parseHex('8A 00 08 00') : reply;
    expect(await readValues({ A: 'Int32', B: 'Int32' })).toEqual({ A: 1, B: 2 });
    takeRequests();
    await readValues({ A: 'Int32', B: 'Int32' });
    expect(takeRequests().map((request) => request.slice(0, 2))).toEqual(['4C', '4C']);
  });

  test('an index past the end is the only Bad element, and the split is cached', async () => {
    const { driver } = await connectLogix({ tags: { A: { type: 'DINT', dimensions: [10] } } });
    const tags = createTags({ 'A[8]': 'Int32', 'A[9]': 'Int32', 'A[10]': 'Int32' });
    const expected = { 'A[8]': 0, 'A[9]': 0, 'A[10]': { bad: 'ethernetIp.tagNotFound' } };
    expect(getValues(await driver.readBatch(tags))).toEqual(expected);
    const batch = await driver.readBatch(tags);
    expect([getValues(batch), batch.requestCount]).toEqual([expected, 1]);
  });

  test('an index past the end of a row never reads the next row', async () => {
    const { readValues } = await connectLogix({
      tags: { M: { type: 'DINT', dimensions: [2, 3] } },
    });
    expect(await readValues({ 'M[0,2]': 'Int32', 'M[0,3]': 'Int32' })).toEqual({
      'M[0,2]': 0,
      'M[0,3]': { bad: 'ethernetIp.tagNotFound' },
    });
  });

  test('a structure larger than a reply does not spoil its batch', async () => {
    const type = {
      name: 'Log',
      handle: 0x125,
      members: { Rows: { type: 'DINT', dimensions: [2000] } },
    };
    const { driver } = await connectLogix({
      tags: { Log: { type }, A: { type: 'DINT', value: 1 } },
    });
    const tags = createTags({ Log: 'Int32', A: 'Int32' });
    await driver.readBatch(tags);
    const batch = await driver.readBatch(tags);
    expect([getValues(batch), batch.requestCount]).toEqual([
      { Log: { bad: 'logix.structure' }, A: 1 },
      2,
    ]);
  });

  test('a tag and its scale factor are read in one request', async () => {
    const getName = (index) => `Value_${index}`;
    const declarations = createNames(100, getName, { type: 'INT' });
    const { server, driver } = await connectLogix({
      tags: declarations,
      hasLargeForwardOpen: false,
    });
    const tags = createTags(createNames(100, getName, 'Int16'));
    tags[0].scaleFactorTagId = 'Value_99';
    await driver.readBatch(tags);
    expect(
      server.requests.find((request) => request.includes('Value_0')).includes('Value_99'),
    ).toBe(true);
  });

  test('any selection of elements reads correctly, also when the types are wider than expected', async () => {
    const types = ['INT', 'DINT', 'LINT', 'BOOL'];
    const tags = Object.fromEntries(types.map((type) => [type, { type, dimensions: [320] }]));
    const elements = fc.array(fc.tuple(fc.constantFrom(...types), fc.nat(330)), {
      maxLength: 200,
      size: 'max',
    });
    const getValue = (type, index) => (type === 'BOOL' ? index % 3 === 0 : index - 100);
    const property = fc.asyncProperty(elements, async (selection) => {
      const { server, readValues } = await connectLogix({ tags, hasLargeForwardOpen: false });
      const dataTypes = {};
      const expected = {};
      for (const [type, index] of selection) {
        const address = `${type}[${index}]`;
        dataTypes[address] = type === 'BOOL' ? 'Bool' : 'Int16';
        expected[address] = index < 320 ? getValue(type, index) : { bad: 'ethernetIp.tagNotFound' };
        if (index < 320) server.memory.setValue(address, expected[address]);
      }
      expect(await readValues(dataTypes)).toEqual(expected);
    });
    await fc.assert(property, { numRuns: 25 });
  });
});

describe('a scan of 500 tags', () => {
  /** Returns the request counts of the first and the second scan. */
  async function countRequests(declarations, getAddress) {
    const { server, driver } = await connectLogix({ tags: declarations });
    const dataTypes = {};
    const expected = {};
    for (const [dataType, count] of WORKLOAD) {
      for (let index = 0; index < count; index += 1) {
        const address = getAddress(dataType, index);
        dataTypes[address] = dataType;
        expected[address] = dataType === 'Bool' ? index % 3 === 0 : index;
        server.memory.setValue(address, expected[address]);
      }
    }
    const tags = createTags(dataTypes);
    const batches = [await driver.readBatch(tags), await driver.readBatch(tags)];
    expect(batches.map(getValues)).toEqual([expected, expected]);
    return batches.map(({ requestCount }) => requestCount);
  }

  test('takes 1 request when dense, after a first scan that reads the BOOL array type', async () => {
    const declarations = Object.fromEntries(
      WORKLOAD.map(([dataType, count]) => [
        dataType,
        { type: CONTROLLER_TYPES[dataType], dimensions: [count] },
      ]),
    );
    expect(await countRequests(declarations, (dataType, index) => `${dataType}[${index}]`)).toEqual(
      [2, 1],
    );
  });

  test('takes 4 requests for separate names of 20 characters', async () => {
    const getAddress = (dataType, index) => `${dataType}_${index}_`.padEnd(20, 'x');
    const declarations = Object.assign(
      {},
      ...WORKLOAD.map(([dataType, count]) =>
        createNames(count, (index) => getAddress(dataType, index), {
          type: CONTROLLER_TYPES[dataType],
        }),
      ),
    );
    expect(await countRequests(declarations, getAddress)).toEqual([4, 4]);
  });
});
