// The text of a String tag.
import { z } from 'zod';
import { createValueBinding } from '../bindingDefinitions';
import { cardFields } from '../propertyFields';
import { cardProps } from '../propSchemas';
import { defineWidget } from '../widgetDefinition';

const propsSchema = z.object(cardProps);

export const textDisplayDefinition = defineWidget(propsSchema, {
  nameKey: 'widgets.names.textDisplay',
  shortNameKey: 'widgets.shortNames.textDisplay',
  icon: 'notes',
  group: 'widgets',
  defaultSize: { w: 176, h: 72 },
  minSize: { w: 40, h: 24 },
  bindings: [createValueBinding(['string'])],
  fields: [...cardFields],
});
