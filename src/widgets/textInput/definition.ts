// The text of a String tag, which opens the keyboard.
import { z } from 'zod';
import { createControlBindings } from '../bindingDefinitions';
import { cardFields, confirmationField } from '../propertyFields';
import { cardProps, controlProps } from '../propSchemas';
import { defineWidget } from '../widgetDefinition';

const propsSchema = z.object({ ...cardProps, ...controlProps });

export const textInputDefinition = defineWidget(propsSchema, {
  nameKey: 'widgets.names.textInput',
  shortNameKey: 'widgets.names.textInput',
  icon: 'keyboard',
  group: 'widgets',
  defaultSize: { w: 176, h: 72 },
  minSize: { w: 48, h: 24 },
  bindings: createControlBindings(['string']),
  fields: [...cardFields, confirmationField],
  resolveAction: () => ({ kind: 'openTextInput' }),
});
