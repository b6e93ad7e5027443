import { findActiveThreshold, listThresholdBands } from './thresholds';

const thresholds = [
  { value: 90, direction: 'above', color: 'red' },
  { value: 70, direction: 'above', color: 'amber' },
  { value: 20, direction: 'below', color: 'blue' },
];

test.each([
  [50, undefined],
  [70, 'amber'],
  [95, 'red'],
  [20, 'blue'],
])('the value %d has the color %s', (value, color) => {
  expect(findActiveThreshold(value, thresholds)?.color).toBe(color);
});

test('a band ends at the next threshold or at the end of the range', () => {
  expect(listThresholdBands(thresholds, { min: 0, max: 100 })).toEqual([
    { startFraction: 0.9, endFraction: 1, color: 'red' },
    { startFraction: 0.7, endFraction: 0.9, color: 'amber' },
    { startFraction: 0, endFraction: 0.2, color: 'blue' },
  ]);
});

test('a threshold outside the range has no band', () => {
  expect(listThresholdBands(thresholds, { min: 30, max: 60 })).toEqual([]);
});
