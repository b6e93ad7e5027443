// A dial gauge.
import { z } from 'zod';
import { createValueBinding } from '../bindingDefinitions';
import { cardFields, gaugeFields } from '../propertyFields';
import { cardProps, gaugeProps, isRangeOrdered, RANGE_RULE } from '../propSchemas';
import { defineWidget } from '../widgetDefinition';

const propsSchema = z.object({ ...cardProps, ...gaugeProps }).refine(isRangeOrdered, RANGE_RULE);

export const dialGaugeDefinition = defineWidget(propsSchema, {
  nameKey: 'widgets.names.dialGauge',
  shortNameKey: 'widgets.shortNames.dialGauge',
  icon: 'speed',
  group: 'widgets',
  defaultSize: { w: 176, h: 152 },
  minSize: { w: 56, h: 56 },
  bindings: [createValueBinding(['number'])],
  fields: [...gaugeFields, ...cardFields],
});
