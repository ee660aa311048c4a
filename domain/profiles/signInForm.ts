import { z } from 'zod';

import { API_LIMITS } from '@/types/apiLimits';

export const emailFormSchema = z.object({
  email: z
    .string()
    .trim()
    .min(1, 'account:signIn.emailRequired')
    .max(API_LIMITS.maxEmailLength, 'account:signIn.emailInvalid')
    .pipe(z.email({ pattern: z.regexes.unicodeEmail, error: 'account:signIn.emailInvalid' })),
});

/** A pasted code may hold the spaces or the hyphen that group its digits. */
export const codeFormSchema = z.object({
  code: z
    .string()
    .overwrite((text) => text.replace(/[\s-]/g, ''))
    .length(API_LIMITS.signInCodeLength, 'account:signIn.codeInvalid')
    .regex(/^\d+$/, 'account:signIn.codeInvalid'),
});
