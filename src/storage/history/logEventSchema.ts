// Validates an event that is read back from the log.
import { z } from 'zod';
import { alarmEventSchema } from '../../runtime/alarms/alarmMonitor';
import { NOT_WATCHED_CAUSES, type LogEvent } from '../../runtime/eventLog';
import { messageSchema } from '../../runtime/messageSchema';

const baseSchema = z.object({ timeMs: z.number(), isSimulated: z.boolean() });
const tagEventSchema = baseSchema.extend({ tagId: z.string(), tagName: z.string() });
const valueSchema = z.union([z.boolean(), z.number(), z.string()]);

export const logEventSchema: z.ZodType<LogEvent> = z.discriminatedUnion('kind', [
  alarmEventSchema,
  tagEventSchema.extend({
    kind: z.literal('write'),
    action: z.enum(['write', 'press', 'release']),
    oldValue: valueSchema.nullable(),
    newValue: valueSchema.nullable(),
    outcome: z.union([
      z.object({ result: z.literal('Confirmed') }),
      z.object({ result: z.enum(['Refused', 'Unconfirmed']), reason: messageSchema }),
    ]),
  }),
  tagEventSchema.extend({
    kind: z.literal('lateWrite'),
    value: valueSchema,
    message: messageSchema,
  }),
  baseSchema.extend({
    kind: z.enum(['connectionLost', 'connectionRestored']),
    connectionId: z.string(),
    connectionName: z.string(),
    reason: messageSchema.nullable(),
  }),
  baseSchema.extend({
    kind: z.literal('notWatched'),
    sinceMs: z.number(),
    cause: z.enum(NOT_WATCHED_CAUSES),
    isSimulated: z.literal(false),
  }),
]);
