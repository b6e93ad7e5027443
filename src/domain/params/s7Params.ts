// S7 connection settings.
import { z } from 'zod';
import { createIntegerSchema } from '../fieldSchemas';

const tsapSchema = createIntegerSchema(0, 0xffff, 'validation.tsap');

export const s7ParamsSchema = z.object({
  rack: createIntegerSchema(0, 7, 'validation.rack').default(0),
  slot: createIntegerSchema(0, 31, 'validation.s7Slot').default(1),
  /** LOGO! and S7-200 need explicit TSAPs, which replace rack and slot. */
  localTsap: tsapSchema.optional(),
  remoteTsap: tsapSchema.optional(),
});
