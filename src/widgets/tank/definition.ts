// A tank with its level. Rotated by 90 or 270 degrees it is a horizontal vessel.
import { z } from 'zod';
import { createValueBinding, faultBinding } from '../bindingDefinitions';
import {
  captionField,
  captionVisibilityField,
  gaugeFields,
  rotationField,
  textStyleFields,
} from '../propertyFields';
import {
  captionProps,
  gaugeProps,
  isRangeOrdered,
  RANGE_RULE,
  rotationProps,
  textStyleProps,
} from '../propSchemas';
import { defineWidget } from '../widgetDefinition';

const propsSchema = z
  .object({ ...captionProps, ...textStyleProps, ...gaugeProps, ...rotationProps })
  .refine(isRangeOrdered, RANGE_RULE);

export const tankDefinition = defineWidget(propsSchema, {
  nameKey: 'widgets.names.tank',
  shortNameKey: 'widgets.names.tank',
  icon: 'propane-tank',
  group: 'symbols',
  defaultSize: { w: 88, h: 136 },
  minSize: { w: 32, h: 32 },
  bindings: [createValueBinding(['number']), faultBinding],
  fields: [...gaugeFields, captionField, rotationField, ...textStyleFields, captionVisibilityField],
});
