// The definition of an alarm. Its state belongs to the device, not to the project document.
import { z } from 'zod';
import { idSchema, numberSchema } from './fieldSchemas';
import { createRuleError } from './message';

export const MAX_ALARMS_PER_PROJECT = 2000;
export const MAX_ALARM_MESSAGE_LENGTH = 120;

export const alarmSchema = z.object({
  id: idSchema,
  tagId: idSchema,
  condition: z.enum(['above', 'below', 'equal', 'on', 'off']),
  /** In displayed units. Unused by the conditions on and off. */
  limit: numberSchema.default(0),
  /** Above and below then also hold at the limit itself, as a widget's threshold does. */
  isLimitIncluded: z.boolean().optional(),
  message: z
    .string(createRuleError('validation.alarmMessage'))
    .trim()
    .min(1)
    .max(MAX_ALARM_MESSAGE_LENGTH),
  priority: z.enum(['low', 'medium', 'high']).default('medium'),
  deadband: z.number(createRuleError('validation.deadband')).min(0).default(0),
  onDelaySeconds: z.number(createRuleError('validation.onDelay')).min(0).max(3600).default(0),
});

export type Alarm = z.infer<typeof alarmSchema>;
