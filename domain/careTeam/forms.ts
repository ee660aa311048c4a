import { z } from 'zod';

import { RELATIONSHIPS } from '@/domain/profiles/profileForm';
import { emailFormSchema } from '@/domain/profiles/signInForm';
import { createRequiredTextSchema } from '@/domain/textSchemas';
import { API_LIMITS } from '@/types/apiLimits';
import type { LocalDate } from '@/types/dates';
import type { Relationship, Schemas } from '@/types/records';
import { addDays, toWallClockInstant } from '@/utils/dates';

import { normalizeInviteCode } from './inviteCode';

/** The name that the care team sees. */
const displayNameSchema = createRequiredTextSchema('careTeam:name.required');

export const displayNameFormSchema = z.object({ displayName: displayNameSchema });

export const INVITED_ROLES = ['caregiver', 'sitter'] as const;

export type InvitedRole = (typeof INVITED_ROLES)[number];

export function canHaveEndDate(role: InvitedRole): boolean {
  return role === 'sitter';
}

interface InviteInput {
  email: string;
  displayName: string;
  role: InvitedRole;
  lastDate: LocalDate | null;
}

interface InviteOutput {
  displayName: string;
  request: Schemas['InviteRequest'];
}

/** Access lasts through `lastDate`, in the inviter's time zone. */
export function createInviteFormSchema(today: LocalDate): z.ZodType<InviteOutput, InviteInput> {
  return emailFormSchema
    .extend({
      displayName: displayNameSchema,
      role: z.enum(INVITED_ROLES),
      lastDate: z.string().nullable(),
    })
    .refine(({ role, lastDate }) => !canHaveEndDate(role) || (lastDate ?? today) >= today, {
      path: ['lastDate'],
      message: 'careTeam:invite.lastDatePast',
    })
    .transform(({ email, displayName, role, lastDate }) => {
      const hasEnd = canHaveEndDate(role) && lastDate !== null;
      const accessEndsAt = hasEnd ? toWallClockInstant(addDays(lastDate, 1), '00:00') : null;
      return { displayName, request: { email, role, accessEndsAt } };
    });
}

export const joinFormSchema = z.object({
  code: z
    .string()
    .overwrite(normalizeInviteCode)
    .length(API_LIMITS.inviteCodeLength, 'careTeam:join.codeInvalid')
    .regex(/^[A-Z\d]+$/, 'careTeam:join.codeInvalid'),
  displayName: displayNameSchema,
});

export const transferFormSchema = z.object({ userId: z.string().min(1, 'errors:chooseOne') });

interface Acceptance {
  relationship: Relationship;
}

/** A child under the minimum age cannot own their own profile. */
export function createAcceptanceFormSchema(
  ageInYears: number,
): z.ZodType<Acceptance, { relationship: Relationship | null }> {
  return z.object({
    relationship: z
      .enum(RELATIONSHIPS, 'errors:chooseOne')
      .refine(
        (relationship) => relationship !== 'self' || ageInYears >= API_LIMITS.minSelfManagedAge,
        'careTeam:transfer.tooYoung',
      ),
  });
}
