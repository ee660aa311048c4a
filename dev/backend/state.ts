import { randomUUID } from 'node:crypto';

import { type Action, getBundledPermissions } from '@/domain/careTeam/permissions';
import type { Schemas } from '@/types/records';
import type { Change, Member, Role, User } from '@/types/sync';

import { BackendError } from './errors';

export interface StoredProfile {
  id: string;
  sequenceNumber: number;
  /** By user ID. */
  roles: Record<string, Role>;
  /** By record key. */
  records: Record<string, { sequenceNumber: number; change: Change }>;
  invites: Schemas['Invite'][];
}

/** Plain JSON, so that a backup is a serialized copy. */
export interface Tables {
  users: Record<string, User>;
  /** Maps a token to its user's ID. */
  sessions: Record<string, string>;
  challenges: Record<string, { email: string; code: string; expiresAt: number }>;
  profiles: Record<string, StoredProfile>;
  deletedProfileIds: string[];
}

export class BackendState {
  epoch: string = randomUUID();
  tables: Tables = { users: {}, sessions: {}, challenges: {}, profiles: {}, deletedProfileIds: [] };

  constructor(
    readonly getTime: () => number,
    private readonly notifyUser: (userId: string, profileId: string) => void,
  ) {}

  findSessionUser(token: string | null): User | undefined {
    return this.tables.users[this.tables.sessions[token ?? ''] ?? ''];
  }

  listProfiles(userId: string): StoredProfile[] {
    return Object.values(this.tables.profiles).filter(({ roles }) => userId in roles);
  }

  /** A non-member cannot tell an unknown profile from one that exists. */
  requireProfile(profileId: string, user: User, action?: Action): StoredProfile {
    const profile = this.tables.profiles[profileId];
    const role = profile?.roles[user.id];
    if (!profile || !role) throw new BackendError(403, 'not_a_member');
    if (!action || getBundledPermissions(role).actions.includes(action)) return profile;
    const isOwnerAction = !getBundledPermissions('caregiver').actions.includes(action);
    throw new BackendError(403, isOwnerAction ? 'owner_required' : 'permission_denied');
  }

  getProfileData({ id, records }: StoredProfile): Schemas['ProfileData'] {
    const change = records[`${id}/profile/${id}`]?.change;
    if (change?.entity !== 'profile' || !change.data)
      throw new Error(`Profile ${id} has no record.`);
    return change.data;
  }

  listMembers({ roles }: StoredProfile): Member[] {
    return Object.entries(roles).flatMap(([userId, role]) => {
      const user = this.tables.users[userId];
      if (!user) return [];
      const { displayName, email } = user;
      return [
        {
          userId,
          displayName,
          email,
          role,
          accessEndsAt: null,
          isConfirmed: true,
          isOfferedOwnership: false,
        },
      ];
    });
  }

  /** Messages are delivered asynchronously, so call it before removing a member. */
  notifyMembers({ id, roles }: StoredProfile): void {
    for (const userId of Object.keys(roles)) this.notifyUser(userId, id);
  }

  removeMember(profile: StoredProfile, userId: string): void {
    this.notifyMembers(profile);
    delete profile.roles[userId];
  }

  deleteProfile(profile: StoredProfile): void {
    this.notifyMembers(profile);
    delete this.tables.profiles[profile.id];
    this.tables.deletedProfileIds.push(profile.id);
  }
}
