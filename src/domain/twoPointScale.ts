// The multiplier and offset of the line through two pairs of raw and displayed values.
import { z } from 'zod';
import { numberSchema } from './fieldSchemas';
import { removeBinaryNoise } from './formatNumber';
import { createRuleError } from './message';
import type { Scale } from './scaling';

const equalValuesError = createRuleError('tags.twoPoint.mustDiffer');

export const twoPointsSchema = z
  .object({
    rawLow: numberSchema,
    rawHigh: numberSchema,
    displayedLow: numberSchema,
    displayedHigh: numberSchema,
  })
  .refine((points) => points.rawLow !== points.rawHigh, { ...equalValuesError, path: ['rawHigh'] })
  .refine((points) => points.displayedLow !== points.displayedHigh, {
    ...equalValuesError,
    path: ['displayedHigh'],
  });

export function calculateTwoPointScale(points: z.infer<typeof twoPointsSchema>): Scale {
  const scaleMul = (points.displayedHigh - points.displayedLow) / (points.rawHigh - points.rawLow);
  const scaleOff = points.displayedLow - removeBinaryNoise(points.rawLow * scaleMul);
  return { scaleMul, scaleOff: removeBinaryNoise(scaleOff) };
}
