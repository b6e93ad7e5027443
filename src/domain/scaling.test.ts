import fc from 'fast-check';
import { convertToRawValue, scaleRawValue, shortenFloat32 } from './scaling';

test.each([
  [0.1, 50, 500, 'none'],
  [0.1, 0.3, 3, 'none'],
  [0.1, 0.15, 2, 'rounded'],
  [0.1, -0.25, -3, 'rounded'],
  [0.01, 4.35, 435, 'none'],
  [-0.5, 10, -20, 'none'],
  [0.1, 5000, 32767, 'clamped'],
  [0.1, -0.04, 0, 'rounded'],
])('with scaleMul %d, %d is written as %d', (scaleMul, value, rawValue, adjustment) => {
  const scale = { scaleMul, scaleOff: 0, dataType: 'Int16' };
  expect(convertToRawValue(value, scale)).toEqual({ rawValue, adjustment });
});

test('an offset that nearly cancels the value leaves no noise', () => {
  const scale = { scaleMul: 0.1, scaleOff: -273.15, dataType: 'Int16' };
  expect(scaleRawValue(2732, scale)).toBe(0.05);
  expect(convertToRawValue(-273, scale).rawValue).toBe(2);
});

test('the factor applies before scaleMul and scaleOff', () => {
  expect(scaleRawValue(2305, { scaleMul: 2, scaleOff: 1 }, -1)).toBe(462);
});

test('writing a displayed value back gives the raw value that was read', () => {
  fc.assert(
    fc.property(
      fc.integer(),
      fc.constantFrom(1, 0.1, 0.01, 0.001, -0.5, 60, 100 / 27648),
      fc.constantFrom(0, -40, 273.15),
      (rawValue, scaleMul, scaleOff) => {
        const scale = { scaleMul, scaleOff, dataType: 'Int32' };
        expect(convertToRawValue(scaleRawValue(rawValue, scale), scale).rawValue).toBe(rawValue);
      },
    ),
  );
});

test('a Float32 is shortened without becoming another Float32', () => {
  expect(shortenFloat32(Math.fround(0.1))).toBe(0.1);
  fc.assert(
    fc.property(fc.float({ noNaN: true }), (value) => Math.fround(shortenFloat32(value)) === value),
  );
});
