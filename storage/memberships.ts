import { z } from 'zod';

import { getBundledPermissions } from '@/domain/careTeam/permissions';
import type { Schemas } from '@/types/records';
import type { Membership, Role, User } from '@/types/sync';

/** A newer server may send roles, actions and access levels that this release does not know. */
function createOpenEnumSchema<Value extends string>(): z.ZodType<Value> {
  return z.custom<Value>((value) => typeof value === 'string');
}

const memberSchema = z.object({
  userId: z.string(),
  displayName: z.string().nullable(),
  email: z.string(),
  role: createOpenEnumSchema<Role>(),
  accessEndsAt: z.string().nullable().default(null),
  isConfirmed: z.boolean().default(true),
  isOfferedOwnership: z.boolean().default(false),
});

const permissionsSchema = z.object({
  actions: z.array(createOpenEnumSchema<Schemas['Action']>()),
  entities: z.record(z.string(), createOpenEnumSchema<Schemas['EntityAccess']>()),
});

/** A membership that was stored without permissions has its role's until the next pull. */
export const membershipSchema: z.ZodType<Membership> = z
  .object({
    id: z.string(),
    role: createOpenEnumSchema<Role>(),
    permissions: permissionsSchema.optional(),
    members: z.array(memberSchema),
    formerMembers: z.array(z.object({ userId: z.string(), name: z.string() })).default([]),
  })
  .transform(({ permissions, ...membership }) => ({
    ...membership,
    permissions: permissions ?? getBundledPermissions(membership.role),
  }));

/** The membership of a profile that `user` created on this phone and the server has yet to list. */
export function createOwnerMembership(profileId: string, user: User): Membership {
  return membershipSchema.parse({
    id: profileId,
    role: 'owner',
    members: [{ ...user, userId: user.id, role: 'owner' }],
  });
}
