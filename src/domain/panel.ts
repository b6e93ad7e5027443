// A panel with its widgets, which are listed from back to front.
import { z } from 'zod';
import { widgetSchema } from '../widgets/definitions';
import { colorSchema, createIntegerSchema, idSchema, nameSchema } from './fieldSchemas';

export const MAX_WIDGETS_PER_PANEL = 300;
export const MIN_PANEL_SIZE = 320;
export const MAX_PANEL_SIZE = 4096;
export const LIGHT_PANEL_BACKGROUND = '#e9edf2';
export const DARK_PANEL_BACKGROUND = '#0b1220';

const panelSizeSchema = createIntegerSchema(MIN_PANEL_SIZE, MAX_PANEL_SIZE, 'validation.panelSize');

export const panelSchema = z.object({
  id: idSchema,
  name: nameSchema,
  width: panelSizeSchema,
  height: panelSizeSchema,
  background: colorSchema,
  widgets: z.array(widgetSchema).max(MAX_WIDGETS_PER_PANEL),
});

export type Panel = z.infer<typeof panelSchema>;
