// A horizontal slider that writes when the finger lifts.
import { z } from 'zod';
import { clamp } from '../../domain/geometry';
import { createRuleError } from '../../domain/message';
import { createControlBindings } from '../bindingDefinitions';
import { UNKNOWN_STATE_REFUSAL } from '../onOffState';
import {
  cardFields,
  confirmationField,
  createColorField,
  createField,
  numberFormatFields,
  rangeFields,
} from '../propertyFields';
import {
  cardProps,
  controlProps,
  isRangeOrdered,
  numberFormatProps,
  optionalColorSchema,
  RANGE_RULE,
  rangeProps,
} from '../propSchemas';
import { defineWidget } from '../widgetDefinition';

/** From each side of the widget to the end of the track, in panel pixels. */
export const TRACK_INSET = 24;

const propsSchema = z
  .object({
    ...cardProps,
    ...numberFormatProps,
    ...rangeProps,
    step: z.number(createRuleError('widgets.rules.step')).positive().default(1),
    fillColor: optionalColorSchema,
    ...controlProps,
  })
  .refine(isRangeOrdered, RANGE_RULE);

export const sliderDefinition = defineWidget(propsSchema, {
  nameKey: 'widgets.names.slider',
  shortNameKey: 'widgets.names.slider',
  icon: 'tune',
  group: 'widgets',
  defaultSize: { w: 360, h: 80 },
  minSize: { w: 96, h: 32 },
  bindings: createControlBindings(['number']),
  fields: [
    ...rangeFields,
    createField('data', 'step', { kind: 'number', isCompact: true }),
    ...numberFormatFields,
    createColorField('fillColor'),
    ...cardFields,
    confirmationField,
  ],
  resolveAction({ w, props: { min, max, step } }, { point, value }) {
    // Hatched, the slider shows no track to aim at.
    if (!value || value.quality === 'Bad') return UNKNOWN_STATE_REFUSAL;
    const fraction = (point.x - TRACK_INSET) / (w - 2 * TRACK_INSET);
    if (fraction >= 1) return { kind: 'slide', value: max };
    const steppedValue = min + Math.round((fraction * (max - min)) / step) * step;
    // Rounding removes binary noise, so that three steps of 0.1 give 0.3.
    return { kind: 'slide', value: clamp(Number(steppedValue.toFixed(9)), min, max) };
  },
});
