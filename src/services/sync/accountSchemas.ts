// The rules of the account and invitation forms. The server checks them again.
import { z } from 'zod';
import { createRuleError } from '../../domain/message';

export const accountFieldSchemas = {
  address: z.string(createRuleError('account.server.invalid')).trim().min(1),
  email: z
    .string()
    .trim()
    .pipe(z.email({ pattern: z.regexes.unicodeEmail, ...createRuleError('account.rules.email') })),
  password: z.string(createRuleError('account.rules.password')).min(1).max(128),
  newPassword: z.string(createRuleError('account.rules.newPassword')).min(10).max(128),
  code: z
    .string(createRuleError('account.rules.code'))
    .trim()
    .regex(/^\d{6}$/),
};

export type AccountFieldName = keyof typeof accountFieldSchemas;
