// The registry of widget definitions, and the widget schema that follows from it.
import { z } from 'zod';
import { widgetBaseSchema } from '../domain/widgetBase';
import { labelPropsSchema } from './label/definition';

export const widgetSchema = z.discriminatedUnion('type', [
  widgetBaseSchema.extend({ type: z.literal('label'), props: labelPropsSchema }),
]);

export type Widget = z.infer<typeof widgetSchema>;
export type WidgetType = Widget['type'];
