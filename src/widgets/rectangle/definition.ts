// A rectangle, which looks like a card by default.
import { z } from 'zod';
import { createIntegerSchema } from '../../domain/fieldSchemas';
import { createColorField, createField } from '../propertyFields';
import { optionalColorSchema } from '../propSchemas';
import { defineWidget } from '../widgetDefinition';

const propsSchema = z.object({
  isFilled: z.boolean().default(true),
  fillColor: optionalColorSchema,
  borderColor: optionalColorSchema,
  borderWidth: createIntegerSchema(0, 32, 'widgets.rules.borderWidth').default(1),
  cornerRadius: createIntegerSchema(0, 2048, 'widgets.rules.cornerRadius').default(12),
});

export const rectangleDefinition = defineWidget(propsSchema, {
  nameKey: 'widgets.names.rectangle',
  shortNameKey: 'widgets.names.rectangle',
  icon: 'crop-square',
  group: 'widgets',
  defaultSize: { w: 176, h: 128 },
  minSize: { w: 2, h: 2 },
  bindings: [],
  fields: [
    createField('style', 'isFilled', { kind: 'switch' }),
    { ...createColorField('fillColor'), isVisible: (props) => props.isFilled },
    createColorField('borderColor'),
    createField('style', 'borderWidth', { kind: 'number', isCompact: true }),
    createField('style', 'cornerRadius', { kind: 'number', isCompact: true }),
  ],
});
