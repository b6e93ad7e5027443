// A number that opens the keypad.
import { z } from 'zod';
import { createControlBindings } from '../bindingDefinitions';
import {
  cardFields,
  confirmationField,
  createOptionalRangeFields,
  numberFormatFields,
} from '../propertyFields';
import {
  cardProps,
  controlProps,
  isRangeOrdered,
  numberFormatProps,
  optionalRangeProps,
  RANGE_RULE,
} from '../propSchemas';
import { defineWidget } from '../widgetDefinition';

const propsSchema = z
  .object({ ...cardProps, ...numberFormatProps, ...optionalRangeProps, ...controlProps })
  .refine(isRangeOrdered, RANGE_RULE);

export const numericInputDefinition = defineWidget(propsSchema, {
  nameKey: 'widgets.names.numericInput',
  shortNameKey: 'widgets.shortNames.numericInput',
  icon: 'edit',
  group: 'widgets',
  defaultSize: { w: 176, h: 72 },
  minSize: { w: 48, h: 24 },
  bindings: createControlBindings(['number']),
  fields: [
    ...createOptionalRangeFields('widgets.placeholders.noLimit'),
    ...numberFormatFields,
    ...cardFields,
    confirmationField,
  ],
  resolveAction: ({ props: { min, max, decimals } }) => ({
    kind: 'openKeypad',
    min,
    max,
    decimals,
  }),
});
