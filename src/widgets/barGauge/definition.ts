// A bar gauge, which runs along the longer side of the widget.
import { z } from 'zod';
import { createValueBinding } from '../bindingDefinitions';
import { cardFields, gaugeFields } from '../propertyFields';
import { cardProps, gaugeProps, isRangeOrdered, RANGE_RULE } from '../propSchemas';
import { defineWidget } from '../widgetDefinition';

const propsSchema = z.object({ ...cardProps, ...gaugeProps }).refine(isRangeOrdered, RANGE_RULE);

export const barGaugeDefinition = defineWidget(propsSchema, {
  nameKey: 'widgets.names.barGauge',
  shortNameKey: 'widgets.shortNames.barGauge',
  icon: 'bar-chart',
  group: 'widgets',
  defaultSize: { w: 176, h: 88 },
  minSize: { w: 32, h: 32 },
  bindings: [createValueBinding(['number'])],
  fields: [...gaugeFields, ...cardFields],
});
