// Logix and PCCC connection settings.
import { z } from 'zod';
import { createIntegerSchema } from '../fieldSchemas';
import { createRuleError } from '../message';

const cipPathSchema = z.string(createRuleError('validation.cipPath')).trim().max(200).default('');

export const logixParamsSchema = z.object({
  slot: createIntegerSchema(0, 255, 'validation.slot').default(0),
  /** Replaces slot when it is not empty. */
  cipPath: cipPathSchema,
});

export const pcccParamsSchema = z.object({ cipPath: cipPathSchema });
