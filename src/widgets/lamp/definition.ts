// An indicator lamp.
import { z } from 'zod';
import { createValueBinding, ON_OFF_KINDS } from '../bindingDefinitions';
import { cardFields, onOffFields } from '../propertyFields';
import { areOnOffValuesDistinct, cardProps, ON_OFF_RULE, onOffProps } from '../propSchemas';
import { defineWidget } from '../widgetDefinition';

const propsSchema = z
  .object({ ...cardProps, ...onOffProps })
  .refine(areOnOffValuesDistinct, ON_OFF_RULE);

export const lampDefinition = defineWidget(propsSchema, {
  nameKey: 'widgets.names.lamp',
  shortNameKey: 'widgets.shortNames.lamp',
  icon: 'lightbulb',
  group: 'widgets',
  defaultSize: { w: 176, h: 72 },
  minSize: { w: 16, h: 16 },
  bindings: [createValueBinding(ON_OFF_KINDS)],
  fields: [...onOffFields, ...cardFields],
});
