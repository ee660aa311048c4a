import type { LocalDate } from '@/types/dates';
import type { Member, Role } from '@/types/sync';
import { toLocalDate } from '@/utils/dates';

import { getBundledPermissions, isKnownRole } from './permissions';

export function getMemberName({
  displayName,
  email,
}: Pick<Member, 'displayName' | 'email'>): string {
  return displayName ?? email;
}

/** Identifies the owner for display and for counting. What a role may do is in `Permissions`. */
export function isOwner({ role }: { role: Role }): boolean {
  return role === 'owner';
}

export function getRoleLabelKey(role: Role): `careTeam:roles.${Role | 'unknown'}` {
  return `careTeam:roles.${isKnownRole(role) ? role : 'unknown'}`;
}

/** The last day, in this phone's time zone, on which a membership or an invite gives access. */
export function getLastAccessDate(accessEndsAt: string): LocalDate {
  return toLocalDate(Date.parse(accessEndsAt) - 1);
}

/** The members to whom the owner can hand the profile. */
export function listTransferCandidates(members: readonly Member[]): Member[] {
  return members.filter(
    ({ role, isConfirmed }) =>
      isConfirmed && getBundledPermissions(role).actions.includes('accept_transfer'),
  );
}

export function findTransferRecipient(members: readonly Member[]): Member | undefined {
  return members.find(({ isOfferedOwnership }) => isOfferedOwnership);
}
