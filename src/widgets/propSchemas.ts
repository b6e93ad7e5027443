// Props that several widget types share. An empty text and an absent color mean "the default".
import { z } from 'zod';
import { colorSchema, createIntegerSchema, numberSchema } from '../domain/fieldSchemas';
import { createRuleError } from '../domain/message';

export const MAX_CAPTION_LENGTH = 200;
export const MAX_STATE_TEXT_LENGTH = 40;
export const MAX_UNIT_LENGTH = 20;
export const MAX_THRESHOLD_COUNT = 6;

export function createTextSchema(maxLength: number): z.ZodDefault<z.ZodString> {
  return z.string(createRuleError('widgets.rules.textLength')).max(maxLength).default('');
}

export const optionalColorSchema = colorSchema.optional();

export const thresholdSchema = z.object({
  value: numberSchema,
  /** Both directions include the value itself. */
  direction: z.enum(['above', 'below']).default('above'),
  color: colorSchema,
});
export type Threshold = z.infer<typeof thresholdSchema>;

export const stateSchema = z.object({
  /** A Bool tag reads as 0 or 1. */
  value: numberSchema,
  text: createTextSchema(MAX_STATE_TEXT_LENGTH),
  color: optionalColorSchema,
});
export type WidgetState = z.infer<typeof stateSchema>;

export function createStatesSchema(
  minCount: number,
  maxCount: number,
): z.ZodDefault<z.ZodArray<typeof stateSchema>> {
  return z
    .array(stateSchema, createRuleError('widgets.rules.stateCount'))
    .min(minCount)
    .max(maxCount)
    .refine(
      (states) => new Set(states.map((state) => state.value)).size === states.length,
      createRuleError('widgets.rules.stateValues'),
    )
    .default(() => [0, 1].map((value) => ({ value, text: '' })));
}

export const captionProps = {
  /** Empty shows the tag's name. */
  caption: createTextSchema(MAX_CAPTION_LENGTH),
  isCaptionVisible: z.boolean().default(true),
};

export const textStyleProps = {
  textColor: optionalColorSchema,
  /** An upper limit: text still shrinks to fit. */
  fontSize: createIntegerSchema(6, 400, 'widgets.rules.fontSize').optional(),
};

export const cardProps = {
  ...captionProps,
  ...textStyleProps,
  hasCard: z.boolean().default(true),
  backgroundColor: optionalColorSchema,
};

export const numberFormatProps = {
  /** Empty shows the tag's unit. */
  unit: createTextSchema(MAX_UNIT_LENGTH),
  decimals: createIntegerSchema(0, 6, 'widgets.rules.decimals').default(1),
};

export const rangeProps = { min: numberSchema.default(0), max: numberSchema.default(100) };
export const optionalRangeProps = { min: numberSchema.optional(), max: numberSchema.optional() };

export function isRangeOrdered({ min, max }: { min?: number; max?: number }): boolean {
  return min === undefined || max === undefined || min < max;
}
export const RANGE_RULE = { ...createRuleError('widgets.rules.range'), path: ['max'] };

export const thresholdProps = {
  thresholds: z.array(thresholdSchema).max(MAX_THRESHOLD_COUNT).default([]),
};

export const gaugeProps = {
  ...numberFormatProps,
  ...rangeProps,
  ...thresholdProps,
  fillColor: optionalColorSchema,
};

export const onOffValueProps = {
  onValue: numberSchema.default(1),
  offValue: numberSchema.default(0),
};
export type OnOffValues = z.infer<z.ZodObject<typeof onOffValueProps>>;

export function areOnOffValuesDistinct({ onValue, offValue }: OnOffValues): boolean {
  return onValue !== offValue;
}
export const ON_OFF_RULE = { ...createRuleError('widgets.rules.onOffValues'), path: ['offValue'] };

export const onOffProps = {
  ...onOffValueProps,
  onText: createTextSchema(MAX_STATE_TEXT_LENGTH),
  offText: createTextSchema(MAX_STATE_TEXT_LENGTH),
  onColor: optionalColorSchema,
  offColor: optionalColorSchema,
};

export const controlProps = { requiresConfirmation: z.boolean().default(false) };

export const rotationProps = {
  /** Clockwise, in degrees. Text stays upright. */
  rotation: z.literal([0, 90, 180, 270]).default(0),
};
