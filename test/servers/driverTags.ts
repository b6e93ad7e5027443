// Short forms of tags and results for the tests of the network drivers.
import type { DataType } from '../../src/domain/dataType';
import type { Driver, DriverTag, RawValue } from '../../src/drivers/driver';

export function createDriverTag(
  address: string,
  dataType: DataType = 'Int16',
  overrides: Partial<DriverTag> = {},
): DriverTag {
  return { id: address, address, dataType, byteOrder: 'ABCD', ...overrides };
}

/** Scans once. A Bad tag gives the catalog key of its reason in place of a value. */
export async function scanValues(
  driver: Driver,
  tags: readonly DriverTag[],
): Promise<{ values: RawValue[]; requestCount: number }> {
  const { results, requestCount } = await driver.readBatch(tags);
  const values = tags.map(({ id }) => {
    const result = results.get(id)!;
    return result.quality === 'Good' ? result.value : result.reason.key;
  });
  return { values, requestCount };
}

/** A small seeded generator of integers in 0..limit-1, for workloads that must not vary. */
export function createRandom(seed: number): (limit: number) => number {
  let state = seed;
  return (limit) => {
    state = (Math.imul(state, 1_664_525) + 1_013_904_223) >>> 0;
    return Math.floor((state / 2 ** 32) * limit);
  };
}

/** 500 tags: 150 Bool, 125 Int16, 75 Int32 and 150 Float32. */
export const WORKLOAD_TYPES: readonly DataType[] = (
  [
    ['Bool', 150],
    ['Int16', 125],
    ['Int32', 75],
    ['Float32', 150],
  ] as const
).flatMap(([dataType, count]) => new Array<DataType>(count).fill(dataType));
