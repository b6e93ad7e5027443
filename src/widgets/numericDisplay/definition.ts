// A number with its unit.
import { z } from 'zod';
import { createValueBinding } from '../bindingDefinitions';
import { cardFields, numberFormatFields, thresholdsField } from '../propertyFields';
import { cardProps, numberFormatProps, thresholdProps } from '../propSchemas';
import { defineWidget } from '../widgetDefinition';

const propsSchema = z.object({ ...cardProps, ...numberFormatProps, ...thresholdProps });

export const numericDisplayDefinition = defineWidget(propsSchema, {
  nameKey: 'widgets.names.numericDisplay',
  shortNameKey: 'widgets.shortNames.numericDisplay',
  icon: 'pin',
  group: 'widgets',
  defaultSize: { w: 176, h: 72 },
  minSize: { w: 40, h: 24 },
  bindings: [createValueBinding(['number'])],
  fields: [...numberFormatFields, thresholdsField, ...cardFields],
});
