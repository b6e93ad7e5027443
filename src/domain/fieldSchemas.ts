// Field rules that several parts of a project document share.
import { z } from 'zod';
import { createRuleError, type MessageKey } from './message';

export const MAX_NAME_LENGTH = 60;

export type CreateId = () => string;

export function createIntegerSchema(min: number, max: number, rule: MessageKey): z.ZodNumber {
  return z.number(createRuleError(rule)).int().min(min).max(max);
}

export const idSchema = z.string().min(1).max(64);

export const nameSchema = z
  .string(createRuleError('validation.name'))
  .trim()
  .min(1)
  .max(MAX_NAME_LENGTH);

export const numberSchema = z.number(createRuleError('validation.number'));

export const colorSchema = z.string(createRuleError('validation.color')).regex(/^#[0-9a-f]{6}$/i);

export const pollIntervalSchema = createIntegerSchema(100, 10_000, 'validation.pollInterval');
