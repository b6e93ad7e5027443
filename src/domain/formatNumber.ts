// Rounding and display of numbers: half away from zero, after removing binary noise.
export const MAX_DECIMALS = 6;

const SIGNIFICANT_DIGIT_COUNT = 15;
const MIN_EXPONENTIAL_MAGNITUDE = 1e21;

/** Turns 434.99999999999994 into 435. Integers are exact and stay as they are. */
export function removeBinaryNoise(value: number): number {
  return Number.isInteger(value) ? value : Number(value.toPrecision(SIGNIFICANT_DIGIT_COUNT));
}

/** Never returns negative zero. */
export function roundHalfAwayFromZero(value: number, decimals = 0): number {
  if (Number.isInteger(value)) return value + 0;
  const factor = 10 ** decimals;
  const magnitude = Math.round(removeBinaryNoise(Math.abs(value) * factor)) / factor;
  return Math.sign(value) * magnitude + 0;
}

/** Without decimals, shows as many as value needs. Digits are never grouped. */
export function formatNumber(value: number, decimals?: number, decimalSeparator = '.'): string {
  let text: string;
  if (Math.abs(value) >= MIN_EXPONENTIAL_MAGNITUDE) text = value.toExponential(3);
  else if (decimals === undefined) text = String(removeBinaryNoise(value));
  else text = roundHalfAwayFromZero(value, decimals).toFixed(decimals);
  return text.replace('.', decimalSeparator);
}
