// A button that opens another panel.
import { z } from 'zod';
import { idSchema } from '../../domain/fieldSchemas';
import { createColorField, createField, createOptions, textStyleFields } from '../propertyFields';
import {
  createTextSchema,
  MAX_CAPTION_LENGTH,
  optionalColorSchema,
  textStyleProps,
} from '../propSchemas';
import { defineWidget } from '../widgetDefinition';

const propsSchema = z.object({
  text: createTextSchema(MAX_CAPTION_LENGTH),
  targetPanelId: idSchema.nullable().default(null),
  variant: z.enum(['filled', 'outlined']).default('outlined'),
  fillColor: optionalColorSchema,
  ...textStyleProps,
});

export const navigationButtonDefinition = defineWidget(propsSchema, {
  nameKey: 'widgets.names.navigationButton',
  shortNameKey: 'widgets.shortNames.navigationButton',
  icon: 'login',
  group: 'widgets',
  defaultSize: { w: 112, h: 48 },
  minSize: { w: 32, h: 24 },
  bindings: [],
  fields: [
    createField('data', 'targetPanelId', { kind: 'panel' }),
    createField('data', 'text', {
      kind: 'text',
      maxLength: MAX_CAPTION_LENGTH,
      placeholderKey: 'widgets.placeholders.panelName',
    }),
    createField('style', 'variant', {
      kind: 'choice',
      options: createOptions('filled', 'outlined'),
    }),
    createColorField('fillColor'),
    ...textStyleFields,
  ],
  resolveAction: ({ props: { targetPanelId } }) =>
    targetPanelId
      ? { kind: 'navigate', targetPanelId }
      : { kind: 'refuse', reason: { key: 'widgets.refusals.noTargetPanel' } },
});
