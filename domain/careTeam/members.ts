import type { Member, Role } from '@/types/sync';

import { isKnownRole } from './permissions';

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
