import fc from 'fast-check';
import { createDriverTag, scanValues } from '../../../test/servers/driverTags';
import { createModbusFixture } from '../../../test/servers/modbusFixture';

const NO_ADDRESS = 'modbus.exception.illegalAddress';
const createRegisters = (...addresses) => addresses.map((start) => createDriverTag(`hr:${start}`));
const createCoils = (...addresses) =>
  addresses.map((start) => createDriverTag(`coil:${start}`, 'Bool'));

let fixture;
beforeEach(() => {
  fixture = createModbusFixture();
});

describe('gaps', () => {
  const tags = createRegisters(10, 12, 13);

  test('a verified block costs one request', async () => {
    fixture.device.setValues('hr', { 10: 1, 12: 2, 13: 3 });
    expect(await fixture.scanRepeatedly(tags, 2)).toMatchObject({
      values: [1, 2, 3],
      ranges: [[10, 4]],
    });
  });

  test('with gap merging off, no request covers a gap', async () => {
    fixture.device.setValues('hr', { 10: 1, 12: 2, 13: 3 });
    const { ranges } = await fixture.scanRepeatedly(tags, 1, { isGapMergingEnabled: false });
    expect(ranges).toEqual([
      [10, 1],
      [12, 2],
    ]);
  });

  test.each([1, 5])('an unmapped tag alone is Bad in scan %i', async (scanCount) => {
    fixture.device.unmappedBehavior = 'exception';
    fixture.device.setValues('hr', { 10: 1, 11: 0, 12: 2 });
    expect((await fixture.scanRepeatedly(tags, scanCount)).values).toEqual([1, 2, NO_ADDRESS]);
  });

  test('one unmapped tag in a long block ends up costing two more requests', async () => {
    fixture.device.unmappedBehavior = 'exception';
    fixture.device.setValues('hr', { ...new Array(100).fill(7) });
    fixture.device.tables.hr.delete(37);
    expect(
      (await fixture.scanRepeatedly(createRegisters(...Array(100).keys()), 2)).requestCount,
    ).toBe(3);
  });

  test.each([1, 2, 20])('a repeated value does not hide a shift in scan %i', async (scanCount) => {
    fixture.device.unmappedBehavior = 'shift';
    fixture.device.setValues('hr', { 10: 1, 12: 50, 13: 100, 14: 100 });
    expect((await fixture.scanRepeatedly(tags, scanCount)).values).toEqual([1, 50, 100]);
  });

  test.each([
    ['zero', 0],
    ['equal', 7],
  ])('values that stay %s cost no verification after the first scan', async (_, value) => {
    fixture.device.setValues('hr', { 10: value, 12: value, 13: value });
    const { driver } = await fixture.scanRepeatedly(tags, 1);
    for (let index = 0; index < 50; index += 1) await driver.readBatch(tags);
    expect(fixture.takeRanges()).toHaveLength(100);
  });

  test("a witness that has just taken its neighbor's value does not hide a shift", async () => {
    const { device, transport } = fixture;
    device.unmappedBehavior = 'shift';
    device.setValues('hr', { 10: 1, 12: 50, 13: 100 });
    transport.onFrame = (frame, socket) => {
      socket.reply(device.createResponse(frame));
      device.setValues('hr', { 12: 100 });
    };
    const { driver } = await fixture.scanRepeatedly(createRegisters(10, 12), 1);
    device.setValues('hr', { 13: 7 });
    expect((await scanValues(driver, createRegisters(10, 12))).values).toEqual([1, 100]);
  });

  test('a block is verified once a value stops being zero', async () => {
    const { driver } = await fixture.scanRepeatedly(tags, 5);
    fixture.device.setValues('hr', { 13: 9 });
    for (let index = 0; index < 2; index += 1) await driver.readBatch(tags);
    expect((await driver.readBatch(tags)).requestCount).toBe(1);
  });

  test('verification survives a change of the tag list', async () => {
    fixture.device.setValues('hr', { 10: 1, 12: 2, 13: 3 });
    const { driver } = await fixture.scanRepeatedly(tags, 1);
    expect((await driver.readBatch(createRegisters(10, 13))).requestCount).toBe(1);
  });

  test('a bit block costs one request once it has agreed with its tags', async () => {
    fixture.device.setValues('coil', { 900: 1 });
    expect(await fixture.scanRepeatedly(createCoils(0, 50, 900), 2)).toMatchObject({
      values: [false, false, true],
      ranges: [[0, 901]],
    });
  });

  test('a bit block that disagrees with its tags is not trusted', async () => {
    fixture.device.unmappedBehavior = 'shift';
    fixture.device.setValues('coil', { 0: 0, 2: 1 });
    const { values, requestCount } = await fixture.scanRepeatedly(createCoils(0, 2), 5);
    expect([values, requestCount]).toEqual([[false, true], 2]);
  });

  test('a bit block that agreed only because all was off is checked again on a change', async () => {
    fixture.device.unmappedBehavior = 'shiftAndPad';
    fixture.device.setValues('coil', { 0: 0, 2: 0, 4: 0 });
    const coils = createCoils(0, 2, 4);
    const { driver, requestCount } = await fixture.scanRepeatedly(coils, 2);
    fixture.device.setValues('coil', { 4: 1 });
    expect([requestCount, (await scanValues(driver, coils)).values]).toEqual([
      1,
      [false, false, true],
    ]);
  });

  test('unused bits that keep changing stop costing requests', async () => {
    const coils = createCoils(0, 9);
    const { driver } = await fixture.scanRepeatedly(coils, 1);
    const requestCounts = [];
    for (let index = 1; index < 20; index += 1) {
      fixture.device.setValues('coil', { 5: index % 2 });
      requestCounts.push((await driver.readBatch(coils)).requestCount);
    }
    expect(new Set(requestCounts.slice(8))).toEqual(new Set([1]));
  });

  test('no wrong bit is published when coils that start off turn on one by one', async () => {
    const addresses = fc.uniqueArray(fc.nat(30), { minLength: 2 });
    await fc.assert(
      fc.asyncProperty(
        fc.constantFrom('shift', 'shiftAndPad', 'shorten', 'exception'),
        addresses,
        async (unmappedBehavior, starts) => {
          const { device, connectDriver } = createModbusFixture();
          device.unmappedBehavior = unmappedBehavior;
          for (const start of starts) device.tables.coil.set(start, 0);
          const [driver, coils] = [await connectDriver(), createCoils(...starts)];
          for (const start of starts) {
            const expected = starts.map((address) => device.tables.coil.get(address) === 1);
            expect((await scanValues(driver, coils)).values).toEqual(expected);
            device.tables.coil.set(start, 1);
          }
        },
      ),
      { numRuns: 300 },
    );
  });

  test('a device that has shifted registers is never asked for bits across a gap', async () => {
    fixture.device.unmappedBehavior = 'shiftAndPad';
    fixture.device.setValues('hr', { 10: 1, 12: 2 });
    fixture.device.setValues('coil', { 0: 0, 2: 0 });
    const { driver } = await fixture.scanRepeatedly(
      [...createRegisters(10, 12), ...createCoils(0, 2)],
      3,
    );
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
