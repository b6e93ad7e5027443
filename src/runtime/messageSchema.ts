// Validates a Message that was stored.
import { z } from 'zod';
import type { Message, MessageKey } from '../domain/message';

export const messageSchema: z.ZodType<Message> = z.object({
  key: z.custom<MessageKey>((key) => typeof key === 'string'),
  params: z.record(z.string(), z.union([z.string(), z.number()])).optional(),
});
