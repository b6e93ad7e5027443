import fc from 'fast-check';
import { calculateValueRange, createSeriesPaths, selectWindowSamples } from './trendGeometry';

const PLOT = { x: 0, y: 0, w: 100, h: 100 };
const createSamples = (values) => values.map((v, t) => ({ t, v }));

test('a Bad sample splits the line', () => {
  const { line } = createSeriesPaths(createSamples([10, 20, null, 40]), PLOT, [0, 4], [0, 100], 1);
  expect(line).toBe('M0.00 90.00L25.00 80.00h0M75.00 60.00h0');
});

test('a peak of one sample survives the reduction to screen columns', () => {
  const samples = createSamples(
    Array.from({ length: 1000 }, (_, index) => (index === 503 ? 100 : 50)),
  );
  const { line } = createSeriesPaths(samples, PLOT, [0, 1000], [0, 100], 1);
  expect(line).toContain('L50.30 0.00');
  expect(line.split('L').length).toBeLessThanOrEqual(200);
});

test('the window keeps one earlier sample', () => {
  expect(selectWindowSamples(createSamples([1, 2, 3, 4]), [2, 3]).map(({ v }) => v)).toEqual([
    2, 3, 4,
  ]);
});

test('an automatic range is rounded outward', () => {
  expect(calculateValueRange([createSamples([12, null]), createSamples([87])], {})).toEqual([
    0, 100,
  ]);
});

test('a range is never empty and keeps a fixed limit', () => {
  const numbers = fc.integer({ min: -1e9, max: 1e9 });
  fc.assert(
    fc.property(
      fc.array(numbers),
      numbers,
      fc.constantFrom('min', 'max'),
      (values, limit, name) => {
        const [min, max] = calculateValueRange([createSamples(values)], { [name]: limit });
        return min < max && { min, max }[name] === limit;
      },
    ),
  );
});

test.each([
  [-1.7e308, 1.7e308],
  [0, 5e-324],
])('the extreme values %d and %d give a path of finite numbers', (...values) => {
  const samples = createSamples(values);
  const { line } = createSeriesPaths(samples, PLOT, [0, 1], calculateValueRange([samples], {}), 1);
  expect(line).not.toMatch(/NaN|Infinity/);
});
