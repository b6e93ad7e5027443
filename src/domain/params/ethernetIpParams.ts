// Logix and PCCC connection settings.
import { z } from 'zod';
import { createIntegerSchema } from '../fieldSchemas';
import { createRuleError } from '../message';
import { parseCipPath } from './cipPath';

const cipPathSchema = z
  .string(createRuleError('validation.cipPath'))
  .trim()
  .max(200)
  .refine((text) => parseCipPath(text) !== null, createRuleError('validation.cipPath'))
  .default('');

export const logixParamsSchema = z.object({
  slot: createIntegerSchema(0, 255, 'validation.slot').default(0),
  /** Replaces slot when it is not empty. */
  cipPath: cipPathSchema,
});

export const pcccParamsSchema = z.object({ cipPath: cipPathSchema });
