// Conversion between raw and displayed numbers: displayed = raw x 10^factor x scaleMul + scaleOff.
import { NUMERIC_TYPES, type NumericDataType } from './dataType';
import { removeBinaryNoise, roundHalfAwayFromZero } from './formatNumber';
import { clamp } from './geometry';
import type { Tag } from './tag';

export const MAX_SCALE_FACTOR = 10;

export type Scale = Pick<Tag, 'scaleMul' | 'scaleOff'>;

export interface RawConversion {
  rawValue: number;
  /** 'clamped': outside the range of the data type. 'rounded': an integer type dropped a fraction. */
  adjustment: 'none' | 'rounded' | 'clamped';
}

/** A sum that nearly cancels keeps the noise of its larger operand, so round at that magnitude. */
function addWithoutNoise(left: number, right: number): number {
  const sum = left + right;
  if (left === 0 || right === 0 || Number.isInteger(sum)) return sum + 0;
  const decimals = 14 - Math.floor(Math.log10(Math.max(Math.abs(left), Math.abs(right))));
  return decimals >= 0 && decimals <= 100 ? Number(sum.toFixed(decimals)) + 0 : sum;
}

export function scaleRawValue(rawValue: number, { scaleMul, scaleOff }: Scale, factor = 0): number {
  if (scaleMul === 1 && scaleOff === 0 && factor === 0) return rawValue;
  return addWithoutNoise(removeBinaryNoise(rawValue * 10 ** factor * scaleMul), scaleOff);
}

export function convertToRawValue(
  displayedValue: number,
  { scaleMul, scaleOff, dataType }: Scale & { dataType: NumericDataType },
  factor = 0,
): RawConversion {
  const { isInteger, min, max } = NUMERIC_TYPES[dataType];
  const isUnscaled = scaleMul === 1 && scaleOff === 0 && factor === 0;
  const exactValue = isUnscaled
    ? displayedValue
    : removeBinaryNoise(addWithoutNoise(displayedValue, -scaleOff) / scaleMul / 10 ** factor);
  const roundedValue = isInteger ? roundHalfAwayFromZero(exactValue) : exactValue;
  const rawValue = clamp(roundedValue, min, max) + 0;
  if (rawValue !== roundedValue) return { rawValue, adjustment: 'clamped' };
  return { rawValue, adjustment: rawValue === exactValue ? 'none' : 'rounded' };
}

/** The shortest decimal that names the same Float32: 0.1, not 0.10000000149011612. */
export function shortenFloat32(value: number): number {
  for (let digitCount = 6; digitCount <= 9; digitCount += 1) {
    const candidate = Number(value.toPrecision(digitCount));
    if (Math.fround(candidate) === value) return candidate;
  }
  return value;
}
