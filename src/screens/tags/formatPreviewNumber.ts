// A value in a tag list, where no widget says how many decimals to show.
import { formatNumber, MAX_DECIMALS, roundHalfAwayFromZero } from '../../domain/formatNumber';
import { clamp } from '../../domain/geometry';

const SIGNIFICANT_DIGIT_COUNT = 5;
const MIN_FIXED_MAGNITUDE = 1e-4;
const MAX_FIXED_MAGNITUDE = 1e11;

/** A tiny or huge value, as a wrong byte order gives, must not look like 0 or fill the row. */
export function formatPreviewNumber(value: number, decimalSeparator: string): string {
  const magnitude = Math.abs(value);
  if (value !== 0 && (magnitude < MIN_FIXED_MAGNITUDE || magnitude > MAX_FIXED_MAGNITUDE)) {
    return value.toExponential(2).replace('.', decimalSeparator);
  }
  const integerDigitCount = Math.floor(Math.log10(magnitude)) + 1;
  const decimals = clamp(SIGNIFICANT_DIGIT_COUNT - integerDigitCount, 2, MAX_DECIMALS);
  return formatNumber(roundHalfAwayFromZero(value, decimals), undefined, decimalSeparator);
}
