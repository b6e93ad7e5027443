import { scaleRawValue } from './scaling';
import { calculateTwoPointScale, twoPointsSchema } from './twoPointScale';

test.each([
  { rawLow: 0, rawHigh: 27_648, displayedLow: 0, displayedHigh: 10 },
  { rawLow: 4000, rawHigh: 20_000, displayedLow: -50, displayedHigh: 150 },
  { rawLow: 0, rawHigh: 1000, displayedLow: 100, displayedHigh: 0 },
])('the scale maps both points of %j', (points) => {
  const scale = calculateTwoPointScale(points);
  expect(scaleRawValue(points.rawLow, scale)).toBe(points.displayedLow);
  expect(scaleRawValue(points.rawHigh, scale)).toBe(points.displayedHigh);
});

test('two equal raw values are refused', () => {
  const points = { rawLow: 5, rawHigh: 5, displayedLow: 0, displayedHigh: 1 };
  expect(twoPointsSchema.safeParse(points).success).toBe(false);
});
