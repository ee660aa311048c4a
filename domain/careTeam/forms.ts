import { z } from 'zod';

import { emailFormSchema } from '@/domain/profiles/signInForm';
import { API_LIMITS } from '@/types/apiLimits';

import { normalizeInviteCode } from './inviteCode';

/** The name that the care team sees. */
export const displayNameSchema = z
  .string()
  .trim()
  .min(1, 'careTeam:name.required')
  .max(API_LIMITS.maxNameLength, 'errors:tooLong');

export const inviteFormSchema = emailFormSchema.extend({ displayName: displayNameSchema });

export const joinFormSchema = z.object({
  code: z
    .string()
    .overwrite(normalizeInviteCode)
    .length(API_LIMITS.inviteCodeLength, 'careTeam:join.codeInvalid')
    .regex(/^[A-Z\d]+$/, 'careTeam:join.codeInvalid'),
  displayName: displayNameSchema,
});
