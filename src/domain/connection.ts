// A connection to one device, with its tags.
import { z } from 'zod';
import { createIntegerSchema, idSchema, nameSchema, pollIntervalSchema } from './fieldSchemas';
import { createRuleError } from './message';
import { logixParamsSchema, pcccParamsSchema } from './params/ethernetIpParams';
import { modbusParamsSchema } from './params/modbusParams';
import { opcUaParamsSchema } from './params/opcUaParams';
import { s7ParamsSchema } from './params/s7Params';
import { tagSchema } from './tag';

export const MAX_TAGS_PER_CONNECTION = 500;
export const DEFAULT_POLL_MS = 500;

const HOST_NAME_OR_IPV6 = /^([\w-]+(\.[\w-]+)*\.?|[0-9a-f]*(:[0-9a-f.]*){2,7})$/i;

export const hostSchema = z
  .string(createRuleError('validation.host'))
  .trim()
  .max(253)
  .regex(HOST_NAME_OR_IPV6);

export const portSchema = createIntegerSchema(1, 65_535, 'validation.port');

const baseSchema = z.object({
  id: idSchema,
  name: nameSchema,
  host: hostSchema,
  port: portSchema,
  pollMs: pollIntervalSchema.default(DEFAULT_POLL_MS),
  tags: z.array(tagSchema).max(MAX_TAGS_PER_CONNECTION).default([]),
});

export const connectionSchema = z.discriminatedUnion('protocol', [
  baseSchema.extend({
    protocol: z.literal('Simulated'),
    host: z.string().default(''),
    port: z.number().default(0),
    params: z.object({}),
  }),
  baseSchema.extend({ protocol: z.literal('ModbusTcp'), params: modbusParamsSchema }),
  baseSchema.extend({ protocol: z.literal('S7'), params: s7ParamsSchema }),
  baseSchema.extend({ protocol: z.literal('Logix'), params: logixParamsSchema }),
  baseSchema.extend({ protocol: z.literal('Pccc'), params: pcccParamsSchema }),
  baseSchema.extend({ protocol: z.literal('OpcUa'), params: opcUaParamsSchema }),
]);

export type Connection = z.infer<typeof connectionSchema>;
export type ConnectionInput = z.input<typeof connectionSchema>;
export type Protocol = Connection['protocol'];
export type ConnectionOf<P extends Protocol> = Extract<Connection, { protocol: P }>;
