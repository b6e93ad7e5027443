import {
  createDriverTag,
  createRandom,
  scanValues,
  WORKLOAD_TYPES,
} from '../../../test/servers/driverTags';
import { createModbusFixture } from '../../../test/servers/modbusFixture';
import { BYTE_ORDERS } from '../../domain/dataType';

const createRegisters = (...addresses) => addresses.map((start) => createDriverTag(`hr:${start}`));

let fixture;
beforeEach(() => {
  fixture = createModbusFixture();
});

describe('block limits', () => {
  test('no value is divided between requests', async () => {
    const tags = [...Array(63).keys()].map((index) =>
      createDriverTag(`hr:${index * 2}`, 'Float32'),
    );
    expect((await fixture.scanRepeatedly(tags, 1)).ranges).toEqual([
      [0, 124],
      [124, 2],
    ]);
  });

  test('maxRegisterCount limits a request', async () => {
    const { ranges } = await fixture.scanRepeatedly(createRegisters(0, 1, 2, 3, 4), 1, {
      maxRegisterCount: 4,
    });
    expect(ranges).toEqual([
      [0, 4],
      [4, 1],
    ]);
  });

  test('a lower limit in the device is learned', async () => {
    fixture.device.maxReadRegisterCount = 40;
    const { values, requestCount } = await fixture.scanRepeatedly(
      createRegisters(...Array(120).keys()),
      3,
    );
    expect([new Set(values), requestCount]).toEqual([new Set([0]), 4]);
  });

  test('four byte orders at one address cost one request', async () => {
    const tags = BYTE_ORDERS.map((byteOrder) =>
      createDriverTag('hr:8', 'UInt32', { id: byteOrder, byteOrder }),
    );
    fixture.device.setValues('hr', { 8: 0x0102, 9: 0x0304 });
    expect(await fixture.scanRepeatedly(tags, 1)).toMatchObject({
      values: [0x01020304, 0x03040102, 0x02010403, 0x04030201],
      requestCount: 1,
    });
  });
});

describe('scale factors', () => {
  const createPair = (valueAddress, factorAddress) => [
    createDriverTag(valueAddress, 'Int16', { scaleFactorTagId: factorAddress }),
    createDriverTag(factorAddress),
  ];

  test('a request boundary moves so that a value stays with its factor', async () => {
    const tags = [...createRegisters(...Array(124).keys()), ...createPair('hr:124', 'hr:125')];
    expect((await fixture.scanRepeatedly(tags, 1)).ranges).toEqual([
      [0, 124],
      [124, 2],
    ]);
  });

  test('a factor across a verified gap adds no request', async () => {
    fixture.device.setValues('hr', { 0: 2305, 6: 0xffff });
    const { values, ranges } = await fixture.scanRepeatedly(createPair('hr:0', 'hr:6'), 2);
    expect([values, ranges]).toEqual([[2305, -1], [[0, 7]]]);
  });

  test('a factor of 0, which cannot verify its gap, is still read with its value', async () => {
    fixture.device.setValues('hr', { 0: 230 });
    expect((await fixture.scanRepeatedly(createPair('hr:0', 'hr:6'), 2)).ranges).toContainEqual([
      0, 7,
    ]);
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
    expect((await fixture.scanRepeatedly(tags, 1)).requestCount).toBe(6);
  });

  test.each([1, 2, 3])('scattered addresses take at most 34 requests, seed %i', async (seed) => {
    const random = createRandom(seed);
    const chooseAddress = (isBit) => [
      (isBit ? ['coil', 'di'] : ['hr', 'ir'])[random(2)],
      random(1999),
    ];
    const tags = createWorkload(chooseAddress, random);
    const { driver, requestCount: firstRequestCount } = await fixture.scanRepeatedly(tags, 1);
    expect(firstRequestCount).toBeLessThanOrEqual(250);
    expect((await driver.readBatch(tags)).requestCount).toBeLessThanOrEqual(34);
  });
});
