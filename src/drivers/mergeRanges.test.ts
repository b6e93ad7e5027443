import fc from 'fast-check';
import { bisectRange, mergeRanges } from './mergeRanges';

const createItems = (...starts) => starts.map((start) => ({ start, count: 2 }));
const getExtents = (ranges) => ranges.map(({ start, count }) => [start, count]);

test('a gap is bridged up to maxGap', () => {
  expect(getExtents(mergeRanges(createItems(11, 0, 5), { maxCount: 99, maxGap: 3 }))).toEqual([
    [0, 7],
    [11, 2],
  ]);
});

test('bisecting trims each half to its items', () => {
  const [range] = mergeRanges(createItems(0, 10, 20), { maxCount: 99, maxGap: 99 });
  expect(getExtents(bisectRange(range))).toEqual([
    [0, 2],
    [10, 12],
  ]);
});

test('every item lies whole in one range, which only a lone item takes past maxCount', () => {
  const items = fc.array(fc.record({ start: fc.nat(100), count: fc.integer({ min: 1, max: 12 }) }));
  const limits = fc.record({ maxCount: fc.integer({ min: 4, max: 40 }), maxGap: fc.nat(10) });
  fc.assert(
    fc.property(items, limits, (allItems, { maxCount, maxGap }) => {
      const ranges = mergeRanges(allItems, { maxCount, maxGap });
      expect(new Set(ranges.flatMap((range) => range.items))).toEqual(new Set(allItems));
      for (const range of ranges) {
        expect(range.start).toBe(Math.min(...range.items.map(({ start }) => start)));
        expect(range.start + range.count).toBe(
          Math.max(...range.items.map(({ start, count }) => start + count)),
        );
        expect(range.count <= maxCount || range.items.length === 1).toBe(true);
      }
    }),
  );
});
