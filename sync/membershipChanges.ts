import type { ApiClient } from '@/api/client';
import { hasErrorCode } from '@/api/errors';
import { hasPermission } from '@/domain/careTeam/permissions';
import type { Replica } from '@/storage/replica';
import type { UserDatabase } from '@/storage/userDatabase';
import type { Membership, PullResponse } from '@/types/sync';

/** The restored server lacks the profile, or has another owner for it. */
const NOT_OWNER_CODES = ['not_a_member', 'owner_required'];

/** Tells a restored server who was on the care team when the owner's phone last heard from it. */
export async function confirmMembers(
  api: ApiClient,
  replica: Replica,
  profileId: string,
): Promise<void> {
  const membership = replica.checkpoint.memberships.find(({ id }) => id === profileId);
  if (!membership || !hasPermission(membership, 'manage_team')) return;
  const members = membership.members
    .filter(({ isConfirmed }) => isConfirmed)
    .map(({ userId, role }) => ({ userId, role }));
  try {
    await api.POST('/profiles/{profileId}/members/confirm', {
      params: { path: { profileId } },
      body: { members },
    });
  } catch (error) {
    if (!NOT_OWNER_CODES.some((code) => hasErrorCode(error, code))) throw error;
  }
}

/** Erases the profiles, and makes the next pull send again whatever the user may still see. */
async function eraseProfiles(database: UserDatabase, erased: readonly Membership[]): Promise<void> {
  if (erased.length === 0) return;
  await database.updateReplica((replica) =>
    replica.updateCheckpoint({
      memberships: replica.checkpoint.memberships.filter((other) => !erased.includes(other)),
      isRefetchNeeded: true,
    }),
  );
  for (const { id } of erased) await database.purgeProfile(id);
}

/** A sitter's end date needs no connection to take effect. */
export function eraseEndedProfiles(database: UserDatabase): Promise<void> {
  const { replica } = database;
  const ended = replica.checkpoint.memberships.filter(({ members }) => {
    const endsAt = members.find(({ userId }) => userId === replica.user.id)?.accessEndsAt;
    return endsAt && Date.parse(endsAt) <= replica.getServerTime();
  });
  return eraseProfiles(database, ended);
}

/**
 * A caregiver who returned as a sitter between two pulls holds records that are now withheld, and
 * in the opposite case lacks some. Resolves to whether `page` shows such a change.
 */
export async function eraseRescopedProfiles(
  database: UserDatabase,
  page: PullResponse,
): Promise<boolean> {
  const rescoped = database.replica.checkpoint.memberships.filter((stored) => {
    const listed = page.profiles.find(({ id }) => id === stored.id);
    return (
      listed && hasPermission(listed, 'view_history') !== hasPermission(stored, 'view_history')
    );
  });
  await eraseProfiles(database, rescoped);
  return rescoped.length > 0;
}
