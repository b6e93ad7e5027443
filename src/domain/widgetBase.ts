// The fields that every widget type has.
import { z } from 'zod';
import { idSchema } from './fieldSchemas';

export const BINDING_ROLES = [
  'value',
  'write',
  'enable',
  'fault',
  'series1',
  'series2',
  'series3',
  'series4',
] as const;

export type BindingRole = (typeof BINDING_ROLES)[number];

/**
 * Every tag id of a widget. An absent role was never bound. Null means that its tag is gone, which
 * is not the same: a null `write` does not fall back to `value`, and a null `enable` disables.
 */
export const bindingsSchema = z.partialRecord(z.enum(BINDING_ROLES), idSchema.nullable());
export type Bindings = z.infer<typeof bindingsSchema>;

export const widgetBaseSchema = z.object({
  id: idSchema,
  x: z.number(),
  y: z.number(),
  w: z.number().positive(),
  h: z.number().positive(),
  isLocked: z.boolean().default(false),
  bindings: bindingsSchema.default({}),
});

/** The tag that a control writes to, or null if it has none. */
export function getWriteTagId(bindings: Bindings): string | null {
  return bindings.write === undefined ? (bindings.value ?? null) : bindings.write;
}
