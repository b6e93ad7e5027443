// A chart of up to four tags over time.
import { z } from 'zod';
import { createIntegerSchema } from '../../domain/fieldSchemas';
import {
  captionField,
  cardFields,
  createColorField,
  createField,
  createOptionalRangeFields,
} from '../propertyFields';
import {
  cardProps,
  isRangeOrdered,
  MAX_CAPTION_LENGTH,
  optionalColorSchema,
  optionalRangeProps,
  RANGE_RULE,
} from '../propSchemas';
import { defineWidget } from '../widgetDefinition';

export const SERIES_ROLES = ['series1', 'series2', 'series3', 'series4'] as const;

const propsSchema = z
  .object({
    ...cardProps,
    ...optionalRangeProps,
    windowSeconds: createIntegerSchema(10, 86_400, 'widgets.rules.window').default(120),
    isLegendVisible: z.boolean().default(true),
    areAxesVisible: z.boolean().default(true),
    series1Color: optionalColorSchema,
    series2Color: optionalColorSchema,
    series3Color: optionalColorSchema,
    series4Color: optionalColorSchema,
  })
  .refine(isRangeOrdered, RANGE_RULE);

export const trendDefinition = defineWidget(propsSchema, {
  nameKey: 'widgets.names.trend',
  shortNameKey: 'widgets.shortNames.trend',
  icon: 'show-chart',
  group: 'widgets',
  defaultSize: { w: 360, h: 144 },
  minSize: { w: 120, h: 72 },
  bindings: SERIES_ROLES.map((role) => ({
    role,
    labelKey: `widgets.roles.${role}`,
    dataKinds: ['number', 'boolean'],
    isRequired: role === 'series1',
    isWritten: false,
  })),
  fields: [
    createField('data', 'windowSeconds', { kind: 'number', helpKey: 'widgets.help.window' }),
    ...createOptionalRangeFields('widgets.placeholders.automatic'),
    ...SERIES_ROLES.map((role) => createColorField(`${role}Color`)),
    createField('style', 'isLegendVisible', { kind: 'switch' }),
    createField('style', 'areAxesVisible', { kind: 'switch' }),
    createField('data', 'caption', {
      kind: 'text',
      maxLength: MAX_CAPTION_LENGTH,
      placeholderKey: 'widgets.placeholders.automatic',
    }),
    ...cardFields.filter((field) => field !== captionField),
  ],
  resolveAction: () => ({ kind: 'openTrend' }),
});
