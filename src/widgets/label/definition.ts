// A static text.
import { z } from 'zod';
import { createColorField, createField, createOptions, textStyleFields } from '../propertyFields';
import { createTextSchema, optionalColorSchema, textStyleProps } from '../propSchemas';
import { defineWidget } from '../widgetDefinition';

const MAX_TEXT_LENGTH = 500;

const propsSchema = z.object({
  text: createTextSchema(MAX_TEXT_LENGTH),
  ...textStyleProps,
  fontWeight: z.enum(['regular', 'medium', 'bold']).default('bold'),
  textAlign: z.enum(['left', 'center', 'right']).default('left'),
  backgroundColor: optionalColorSchema,
});

export const labelDefinition = defineWidget(propsSchema, {
  nameKey: 'widgets.names.label',
  shortNameKey: 'widgets.names.label',
  icon: 'title',
  group: 'widgets',
  defaultSize: { w: 176, h: 32 },
  minSize: { w: 16, h: 12 },
  bindings: [],
  fields: [
    createField('data', 'text', { kind: 'text', maxLength: MAX_TEXT_LENGTH, isMultiline: true }),
    createField('style', 'fontWeight', {
      kind: 'choice',
      options: createOptions('regular', 'medium', 'bold'),
    }),
    createField('style', 'textAlign', {
      kind: 'choice',
      options: createOptions('left', 'center', 'right'),
    }),
    ...textStyleFields,
    createColorField('backgroundColor'),
  ],
  createInitialProps: (translate) => ({ text: translate('widgets.names.label') }),
});
