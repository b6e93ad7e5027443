// A tag: one named value in a device.
import { z } from 'zod';
import { BYTE_ORDERS, DATA_TYPES } from './dataType';
import { createIntegerSchema, idSchema, numberSchema } from './fieldSchemas';
import { createRuleError } from './message';

export const MAX_TAG_NAME_LENGTH = 200;
export const MAX_UNIT_LENGTH = 20;
export const MAX_DESCRIPTION_LENGTH = 500;

export const tagSchema = z.object({
  id: idSchema,
  name: z.string(createRuleError('validation.tagName')).trim().min(1).max(MAX_TAG_NAME_LENGTH),
  address: z.string(createRuleError('validation.address')).trim().min(1).max(4096),
  dataType: z.enum(DATA_TYPES),
  access: z.enum(['Read', 'ReadWrite']).default('Read'),
  scaleMul: z
    .number(createRuleError('validation.scaleMul'))
    .refine((value) => value !== 0, createRuleError('validation.scaleMul'))
    .default(1),
  scaleOff: numberSchema.default(0),
  unit: z.string(createRuleError('validation.unit')).max(MAX_UNIT_LENGTH).default(''),
  description: z
    .string(createRuleError('validation.description'))
    .max(MAX_DESCRIPTION_LENGTH)
    .default(''),
  byteOrder: z.enum(BYTE_ORDERS).default('ABCD'),
  /** Capacity in characters, where the protocol does not report it. */
  stringLength: createIntegerSchema(1, 254, 'validation.stringLength').optional(),
  /** OPC UA: resolved to a namespace index in each session. */
  namespaceUri: z.string().max(4096).optional(),
  /** The device marks the value read-only, so access cannot become ReadWrite. */
  isReadOnlyOnDevice: z.boolean().optional(),
  /** The block and member path in the imported file; a later import matches on it. */
  sourceName: z.string().max(4096).optional(),
  /** A later import no longer had this tag: it is Bad and refuses writes until reviewed. */
  isMissingFromSource: z.boolean().optional(),
  /** The raw value with which the device says that it has no value. */
  noDataValue: numberSchema.optional(),
  /** value = raw x 10^factor. Null: the factor tag was deleted, which makes this tag Bad. */
  scaleFactorTagId: idSchema.nullable().optional(),
  isInverted: z.boolean().optional(),
});

export type Tag = z.infer<typeof tagSchema>;
export type TagInput = z.input<typeof tagSchema>;
