import fc from 'fast-check';
import { planReads } from './planReads';

const createSpan = (dbNumber, start, count) => ({ area: 'DB', dbNumber, start, count });
const createSeparateSpans = (length, count) =>
  Array.from({ length }, (_, index) => [createSpan(index + 1, 0, count)]);
const countItems = (groups, pduSize) => planReads(groups, pduSize).map((items) => items.length);

test.each([
  [240, [19, 6]],
  [960, [20, 5]],
])('at PDU %i, 25 separate words take items %j', (pduSize, itemCounts) => {
  expect(countItems(createSeparateSpans(25, 2), pduSize)).toEqual(itemCounts);
});

test('pad bytes count toward the response size', () => {
  expect(countItems(createSeparateSpans(19, 7), 240)).toEqual([18, 1]);
});

test('a group stays in one request', () => {
  const pair = [createSpan(19, 0, 2), createSpan(99, 0, 2)];
  expect(countItems([...createSeparateSpans(18, 2), pair], 240)).toEqual([18, 2]);
});

test('a group that exceeds a request is divided', () => {
  expect(countItems([createSeparateSpans(25, 2).flat()], 240)).toEqual([19, 6]);
});

test('every span lies whole in one item, and every request fits the PDU', () => {
  const span = fc.record({
    area: fc.constant('DB'),
    dbNumber: fc.nat(3),
    start: fc.nat(600),
    count: fc.constantFrom(1, 2, 4, 8, 31, 222),
    isIsolated: fc.constantFrom(false, false, false, true),
  });
  const groups = fc.array(fc.array(span, { minLength: 1, maxLength: 3 }), { size: 'medium' });
  fc.assert(
    fc.property(groups, fc.constantFrom(240, 480, 960), (spanGroups, pduSize) => {
      const requests = planReads(spanGroups, pduSize);
      for (const items of requests) {
        const paddedSize = items.reduce((size, { count }) => size + 4 + count + (count % 2), 14);
        expect(paddedSize - (items.at(-1).count % 2)).toBeLessThanOrEqual(pduSize);
        expect(items.length).toBeLessThanOrEqual(pduSize === 240 ? 19 : 20);
      }
      const coveredSpans = requests
        .flat()
        .flatMap((item) =>
          item.spans.filter(
            ({ dbNumber, start, count, isIsolated }) =>
              dbNumber === item.dbNumber &&
              start >= item.start &&
              start + count <= item.start + item.count &&
              (!isIsolated || item.spans.length === 1),
          ),
        );
      expect(new Set(coveredSpans).size).toBe(spanGroups.flat().length);
    }),
  );
});
