import { z } from 'zod';

import { emailFormSchema } from '@/domain/profiles/signInForm';
import { createRequiredTextSchema } from '@/domain/textSchemas';
import { API_LIMITS } from '@/types/apiLimits';

import { normalizeInviteCode } from './inviteCode';

/** The name that the care team sees. */
const displayNameSchema = createRequiredTextSchema('careTeam:name.required');

export const displayNameFormSchema = z.object({ displayName: displayNameSchema });

export const inviteFormSchema = emailFormSchema.extend({ displayName: displayNameSchema });

export const joinFormSchema = z.object({
  code: z
    .string()
    .overwrite(normalizeInviteCode)
    .length(API_LIMITS.inviteCodeLength, 'careTeam:join.codeInvalid')
    .regex(/^[A-Z\d]+$/, 'careTeam:join.codeInvalid'),
  displayName: displayNameSchema,
});
