// An on/off switch.
import { z } from 'zod';
import { createControlBindings, ON_OFF_KINDS } from '../bindingDefinitions';
import { resolveToggleAction } from '../onOffState';
import { cardFields, confirmationField, onOffFields } from '../propertyFields';
import {
  areOnOffValuesDistinct,
  cardProps,
  controlProps,
  ON_OFF_RULE,
  onOffProps,
} from '../propSchemas';
import { defineWidget } from '../widgetDefinition';

const propsSchema = z
  .object({ ...cardProps, ...onOffProps, ...controlProps })
  .refine(areOnOffValuesDistinct, ON_OFF_RULE);

export const switchDefinition = defineWidget(propsSchema, {
  nameKey: 'widgets.names.switch',
  shortNameKey: 'widgets.names.switch',
  icon: 'toggle-on',
  group: 'widgets',
  defaultSize: { w: 176, h: 72 },
  minSize: { w: 48, h: 24 },
  bindings: createControlBindings(ON_OFF_KINDS),
  fields: [...onOffFields, ...cardFields, confirmationField],
  resolveAction: ({ props }, input) => resolveToggleAction(props, input),
});
