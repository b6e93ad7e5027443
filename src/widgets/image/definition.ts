// A picture, stored once under its SHA-256.
import { z } from 'zod';
import { createIntegerSchema } from '../../domain/fieldSchemas';
import { createField, createOptions } from '../propertyFields';
import { createTextSchema, MAX_CAPTION_LENGTH } from '../propSchemas';
import { defineWidget } from '../widgetDefinition';

const propsSchema = z.object({
  imageHash: z
    .string()
    .regex(/^[0-9a-f]{64}$/)
    .nullable()
    .default(null),
  fit: z.enum(['contain', 'cover', 'stretch']).default('contain'),
  cornerRadius: createIntegerSchema(0, 2048, 'widgets.rules.cornerRadius').default(0),
  description: createTextSchema(MAX_CAPTION_LENGTH),
});

export const imageDefinition = defineWidget(propsSchema, {
  nameKey: 'widgets.names.image',
  shortNameKey: 'widgets.names.image',
  icon: 'image',
  group: 'widgets',
  defaultSize: { w: 176, h: 128 },
  minSize: { w: 16, h: 16 },
  bindings: [],
  fields: [
    createField('data', 'imageHash', { kind: 'image' }),
    createField('data', 'description', { kind: 'text', maxLength: MAX_CAPTION_LENGTH }),
    createField('style', 'fit', {
      kind: 'choice',
      options: createOptions('contain', 'cover', 'stretch'),
    }),
    createField('style', 'cornerRadius', { kind: 'number' }),
  ],
});
