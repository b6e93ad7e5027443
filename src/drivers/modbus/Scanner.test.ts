import fc from 'fast-check';
import {
  createDriverTag,
  createRandom,
  scanValues,
  WORKLOAD_TYPES,
} from '../../../test/servers/driverTags';
import { createModbusFixture } from '../../../test/servers/modbusFixture';
import { BYTE_ORDERS } from '../../domain/dataType';

const NO_ADDRESS = 'modbus.exception.illegalAddress';
const createRegisters = (...addresses) => addresses.map((start) => createDriverTag(`hr:${start}`));
const createCoils = (...addresses) =>
  addresses.map((start) => createDriverTag(`coil:${start}`, 'Bool'));

let fixture;
beforeEach(() => {
  fixture = createModbusFixture();
});

/** Returns the last of scanCount scans, with its requests. */
async function scanRepeatedly(tags, scanCount, params) {
  const driver = await fixture.connectDriver(params);
  for (let index = 1; index < scanCount; index += 1) await driver.readBatch(tags);
  fixture.takeRanges();
  return { driver, ...(await scanValues(driver, tags)), ranges: fixture.takeRanges() };
}

describe('block limits', () => {
  test('no value is divided between requests', async () => {
    const tags = [...Array(63).keys()].map((index) =>
      createDriverTag(`hr:${index * 2}`, 'Float32'),
    );
    expect((await scanRepeatedly(tags, 1)).ranges).toEqual([
      [0, 124],
      [124, 2],
    ]);
  });

  test('maxRegisterCount limits a request', async () => {
    const { ranges } = await scanRepeatedly(createRegisters(0, 1, 2, 3, 4), 1, {
      maxRegisterCount: 4,
    });
    expect(ranges).toEqual([
      [0, 4],
      [4, 1],
    ]);
  });

  test('a lower limit in the device is learned', async () => {
    fixture.device.maxReadRegisterCount = 40;
    const { values, requestCount } = await scanRepeatedly(createRegisters(...Array(120).keys()), 3);
    expect([new Set(values), requestCount]).toEqual([new Set([0]), 4]);
  });

  test('four byte orders at one address cost one request', async () => {
    const tags = BYTE_ORDERS.map((byteOrder) =>
      createDriverTag('hr:8', 'UInt32', { id: byteOrder, byteOrder }),
    );
    fixture.device.setValues('hr', { 8: 0x0102, 9: 0x0304 });
    expect(await scanRepeatedly(tags, 1)).toMatchObject({
      values: [0x01020304, 0x03040102, 0x02010403, 0x04030201],
      requestCount: 1,
    });
  });
});

describe('gaps', () => {
  const tags = createRegisters(10, 12, 13);

  test('a verified block costs one request', async () => {
    fixture.device.setValues('hr', { 10: 1, 12: 2, 13: 3 });
    expect(await scanRepeatedly(tags, 2)).toMatchObject({ values: [1, 2, 3], ranges: [[10, 4]] });
  });

  test('with gap merging off, no request covers a gap', async () => {
    fixture.device.setValues('hr', { 10: 1, 12: 2, 13: 3 });
    const { ranges } = await scanRepeatedly(tags, 1, { isGapMergingEnabled: false });
    expect(ranges).toEqual([
      [10, 1],
      [12, 2],
    ]);
  });

  test.each([1, 5])('an unmapped tag alone is Bad in scan %i', async (scanCount) => {
    fixture.device.unmappedBehavior = 'exception';
    fixture.device.setValues('hr', { 10: 1, 11: 0, 12: 2 });
    expect((await scanRepeatedly(tags, scanCount)).values).toEqual([1, 2, NO_ADDRESS]);
  });

  test('one unmapped tag in a long block ends up costing two more requests', async () => {
    fixture.device.unmappedBehavior = 'exception';
    fixture.device.setValues('hr', { ...new Array(100).fill(7) });
    fixture.device.tables.hr.delete(37);
    expect((await scanRepeatedly(createRegisters(...Array(100).keys()), 2)).requestCount).toBe(3);
  });

  test.each([1, 2, 20])('a repeated value does not hide a shift in scan %i', async (scanCount) => {
    fixture.device.unmappedBehavior = 'shift';
    fixture.device.setValues('hr', { 10: 1, 12: 50, 13: 100, 14: 100 });
    expect((await scanRepeatedly(tags, scanCount)).values).toEqual([1, 50, 100]);
  });

  test.each([
    ['zero', 0],
    ['equal', 7],
  ])('values that stay %s cost no verification after the first scan', async (_, value) => {
    fixture.device.setValues('hr', { 10: value, 12: value, 13: value });
    const { driver } = await scanRepeatedly(tags, 1);
    for (let index = 0; index < 50; index += 1) await driver.readBatch(tags);
    expect(fixture.takeRanges()).toHaveLength(100);
  });

  test('a block is verified once a value stops being zero', async () => {
    const { driver } = await scanRepeatedly(tags, 5);
    fixture.device.setValues('hr', { 13: 9 });
    for (let index = 0; index < 2; index += 1) await driver.readBatch(tags);
    expect((await driver.readBatch(tags)).requestCount).toBe(1);
  });

  test('verification survives a change of the tag list', async () => {
    fixture.device.setValues('hr', { 10: 1, 12: 2, 13: 3 });
    const { driver } = await scanRepeatedly(tags, 1);
    expect((await driver.readBatch(createRegisters(10, 13))).requestCount).toBe(1);
  });

  test('a bit block costs one request once it has agreed with its tags', async () => {
    fixture.device.setValues('coil', { 900: 1 });
    expect(await scanRepeatedly(createCoils(0, 50, 900), 2)).toMatchObject({
      values: [false, false, true],
      ranges: [[0, 901]],
    });
  });

  test('a bit block that disagrees with its tags is not trusted', async () => {
    fixture.device.unmappedBehavior = 'shift';
    fixture.device.setValues('coil', { 0: 0, 2: 1 });
    const { values, requestCount } = await scanRepeatedly(createCoils(0, 2), 5);
    expect([values, requestCount]).toEqual([[false, true], 2]);
  });

  test('a device that has shifted registers is never asked for bits across a gap', async () => {
    fixture.device.unmappedBehavior = 'shiftAndPad';
    fixture.device.setValues('hr', { 10: 1, 12: 2 });
    fixture.device.setValues('coil', { 0: 0, 2: 0 });
    const { driver } = await scanRepeatedly([...createRegisters(10, 12), ...createCoils(0, 2)], 3);
    fixture.device.setValues('coil', { 2: 1 });
    expect((await scanValues(driver, createCoils(0, 2))).values).toEqual([false, true]);
  });

  test('no wrong register value is published, whatever the device does at a gap', async () => {
    // Few distinct values make zeros and repeats, which could hide a shift, common.
    const value = fc.nat(3);
    const slot = fc.record({
      role: fc.constantFrom('unmapped', 'unused', 'unused', 'UInt16', 'UInt16', 'UInt32'),
      words: fc.tuple(value, value),
    });
    /** At one request of a scan, the program rewrites some registers. */
    const change = fc.record({
      requestIndex: fc.nat(5),
      updates: fc.array(fc.tuple(fc.nat(), value), { maxLength: 8 }),
    });
    await fc.assert(
      fc.asyncProperty(
        fc.constantFrom('shift', 'shiftAndPad', 'shorten', 'exception', 'zero'),
        fc.array(slot, { minLength: 3, maxLength: 14 }),
        fc.array(change, { minLength: 8, maxLength: 8 }),
        fc.constantFrom(6, 125),
        async (unmappedBehavior, slots, changes, maxRegisterCount) => {
          const { device, transport, connectDriver } = createModbusFixture();
          device.unmappedBehavior = unmappedBehavior;
          const registers = device.tables.hr;
          const tags = [];
          let address = 0;
          for (const { role, words } of slots) {
            if (role.startsWith('UInt')) {
              const scaleFactorTagId = words[1] === 3 ? tags[0]?.id : undefined;
              tags.push(
                createDriverTag(`hr:${address}`, role, { start: address, scaleFactorTagId }),
              );
            }
            if (role !== 'unmapped') registers.set(address, words[0]);
            if (role === 'UInt32') registers.set((address += 1), words[1]);
            address += 1;
          }
          const getTrueValues = () =>
            tags.map(({ start, dataType }) =>
              dataType === 'UInt16'
                ? registers.get(start)
                : registers.get(start) * 0x10000 + registers.get(start + 1),
            );
          const driver = await connectDriver({ maxRegisterCount });
          for (const { requestIndex, updates } of changes) {
            const valuesBefore = getTrueValues();
            let requestCount = 0;
            transport.onFrame = (frame, socket) => {
              for (const [target, word] of requestCount === requestIndex ? updates : []) {
                if (registers.has(target % address)) registers.set(target % address, word);
              }
              requestCount += 1;
              socket.reply(device.createResponse(frame));
            };
            const { values } = await scanValues(driver, tags);
            const valuesAfter = getTrueValues();
            const wrongValues = values.filter(
              (actual, index) =>
                ![valuesBefore[index], valuesAfter[index], 'modbus.factorChanged'].includes(actual),
            );
            expect(wrongValues).toEqual([]);
          }
        },
      ),
      { numRuns: 500 },
    );
  });
});

describe('scale factors', () => {
  const createPair = (valueAddress, factorAddress) => [
    createDriverTag(valueAddress, 'Int16', { scaleFactorTagId: factorAddress }),
    createDriverTag(factorAddress),
  ];

  test('a request boundary moves so that a value stays with its factor', async () => {
    const tags = [...createRegisters(...Array(124).keys()), ...createPair('hr:124', 'hr:125')];
    expect((await scanRepeatedly(tags, 1)).ranges).toEqual([
      [0, 124],
      [124, 2],
    ]);
  });

  test('a factor across a verified gap adds no request', async () => {
    fixture.device.setValues('hr', { 0: 2305, 6: 0xffff });
    const { values, ranges } = await scanRepeatedly(createPair('hr:0', 'hr:6'), 2);
    expect([values, ranges]).toEqual([[2305, -1], [[0, 7]]]);
  });

  test('a factor of 0, which cannot verify its gap, is still read with its value', async () => {
    fixture.device.setValues('hr', { 0: 230 });
    expect((await scanRepeatedly(createPair('hr:0', 'hr:6'), 2)).ranges).toContainEqual([0, 7]);
  });

  test.each([
    [0, 6],
    [6, 0],
    [0, 500],
    [500, 0],
  ])('a value at %i and its factor at %i always belong together', async (value, factor) => {
    const states = [
      { [value]: 230, [factor]: 0 },
      { [value]: 2300, [factor]: 0xffff },
    ];
    const tags = createPair(`hr:${value}`, `hr:${factor}`);
    const publishedPairs = new Set();
    for (const firstState of [0, 1]) {
      for (let changeIndex = 0; changeIndex < 16; changeIndex += 1) {
        const { device, transport, connectDriver } = createModbusFixture();
        transport.onFrame = (frame, socket) => {
          const hasChanged = transport.sentFrames.length > changeIndex;
          device.setValues('hr', states[firstState ^ Number(hasChanged)]);
          socket.reply(device.createResponse(frame));
        };
        const driver = await connectDriver();
        for (let index = 0; index < 5; index += 1) {
          const { values } = await scanValues(driver, tags);
          if (values[0] !== 'modbus.factorChanged') publishedPairs.add(values.join());
        }
      }
    }
    expect(publishedPairs).toEqual(new Set(['230,0', '2300,-1']));
  });
});

describe('500 tags', () => {
  function createWorkload(chooseAddress, random) {
    return WORKLOAD_TYPES.map((dataType, index) => {
      const count = dataType.endsWith('32') ? 2 : 1;
      const [table, start] = chooseAddress(dataType === 'Bool', count);
      for (let offset = 0; offset < count; offset += 1) {
        fixture.device.tables[table].set(start + offset, random(dataType === 'Bool' ? 2 : 30_000));
      }
      return createDriverTag(`${table}:${start}`, dataType, { id: String(index) });
    });
  }

  test('packed addresses take 6 requests from the first scan', async () => {
    const ends = { coil: 0, hr: 0 };
    const chooseAddress = (isBit, count) => {
      const table = isBit ? 'coil' : 'hr';
      return [table, (ends[table] += count) - count];
    };
    const tags = createWorkload(chooseAddress, createRandom(1));
    expect((await scanRepeatedly(tags, 1)).requestCount).toBe(6);
  });

  test.each([1, 2, 3])('scattered addresses take at most 34 requests, seed %i', async (seed) => {
    const random = createRandom(seed);
    const chooseAddress = (isBit) => [
      (isBit ? ['coil', 'di'] : ['hr', 'ir'])[random(2)],
      random(1999),
    ];
    const tags = createWorkload(chooseAddress, random);
    expect((await scanRepeatedly(tags, 2)).requestCount).toBeLessThanOrEqual(34);
  });
});
