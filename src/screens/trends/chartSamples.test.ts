import { cropSamples, findCursorSample, findExtremes } from './chartSamples';

/** A sample every 10 ms, from 0. */
const buildLine = (...values) => values.map((v, index) => ({ t: index * 10, v }));
const cropValues = (lists, range) => cropSamples(lists, range).map(({ v }) => v);

test('cropping keeps the ends of the lines that cross the edges', () => {
  expect(cropValues([buildLine(1, 2, 3, 4, 5)], [15, 25])).toEqual([2, 3, 4]);
});

test('cropping keeps a gap, and drops a neighbor beyond a gap', () => {
  expect(cropValues([buildLine(1, null, 2, null, 3)], [5, 45])).toEqual([2, null, 3]);
});

test('stored and buffered samples are never joined', () => {
  expect(cropValues([buildLine(1), buildLine(2)], [0, 5])).toEqual([1, null, 2]);
});

test.each([
  [4, 1],
  [6, 2],
  [11, 2],
  [20, undefined],
])('the cursor at %d ms reads %s', (timeMs, expectedValue) => {
  expect(findCursorSample(buildLine(1, 2, null, 3), timeMs, 2)?.v).toBe(expectedValue);
});

test('extremes leave out gaps and samples beyond the range', () => {
  expect(findExtremes(buildLine(-9, 2, null, 3, 9), [5, 35])).toEqual({ min: 2, max: 3 });
});
