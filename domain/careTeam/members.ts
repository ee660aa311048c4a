import type { LocalDate } from '@/types/dates';
import type { Member, Membership, Role } from '@/types/sync';
import { toLocalDate } from '@/utils/dates';

import { getBundledPermissions, isKnownRole } from './permissions';

export function getMemberName({
  displayName,
  email,
}: Pick<Member, 'displayName' | 'email'>): string {
  return displayName ?? email;
}

/** By user ID, the names of everyone who is or was on a care team. */
export function getAuthorNames({
  members,
  formerMembers = [],
}: {
  members: readonly Member[];
  formerMembers?: Membership['formerMembers'];
}): Map<string | null, string> {
  return new Map([
    ...formerMembers.map(({ userId, name }) => [userId, name] as const),
    ...members.map((member) => [member.userId, getMemberName(member)] as const),
  ]);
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
