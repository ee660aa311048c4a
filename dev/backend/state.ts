import { randomUUID } from 'node:crypto';

import { getMemberName } from '@/domain/careTeam/members';
import {
  type Action,
  getBundledPermissions,
  getPermissions,
  type Permissions,
} from '@/domain/careTeam/permissions';
import type { Schemas } from '@/types/records';
import type { Change, Member, Role, User } from '@/types/sync';

import { BackendError } from './errors';

export type MemberTerms = Pick<Member, 'accessEndsAt' | 'isConfirmed' | 'isOfferedOwnership'> & {
  joinedAt: number;
};

export interface StoredSession {
  id: string;
  userId: string;
  deviceName: string | null;
  lastUsedAt: number;
}

const DEFAULT_TERMS: MemberTerms = {
  accessEndsAt: null,
  isConfirmed: true,
  isOfferedOwnership: false,
  joinedAt: 0,
};

export interface StoredProfile {
  id: string;
  sequenceNumber: number;
  /** By user ID. */
  roles: Record<string, Role>;
  /** By user ID, for the members whose terms are not the default ones. */
  terms?: Record<string, MemberTerms>;
  transferredAt?: number;
  /** By record key. */
  records: Record<string, { sequenceNumber: number; filedOn: string; change: Change }>;
  invites: Schemas['Invite'][];
  formerMembers?: Schemas['FormerMemberName'][];
}

/** Plain JSON, so that a backup is a serialized copy. */
export interface Tables {
  users: Record<string, User>;
  /** By user ID, in epoch milliseconds. */
  userCreationTimes: Record<string, number>;
  /** By token. */
  sessions: Record<string, StoredSession>;
  expiredSessions: Record<string, StoredSession>;
  revokedTokens: string[];
  challenges: Record<string, { email: string; code: string; expiresAt: number }>;
  profiles: Record<string, StoredProfile>;
  deletedProfileIds: string[];
}

export class BackendState {
  epoch: string = randomUUID();
  tables: Tables = {
    users: {},
    userCreationTimes: {},
    sessions: {},
    expiredSessions: {},
    revokedTokens: [],
    challenges: {},
    profiles: {},
    deletedProfileIds: [],
  };

  constructor(
    readonly getTime: () => number,
    private readonly notifyUser: (userId: string, profileId: string) => void,
  ) {}

  findSessionUser(token: string | null): User | undefined {
    return this.tables.users[this.tables.sessions[token ?? '']?.userId ?? ''];
  }

  listProfiles(userId: string): StoredProfile[] {
    return Object.values(this.tables.profiles).filter((profile) => this.getRole(profile, userId));
  }

  getTerms({ terms }: StoredProfile, userId: string): MemberTerms {
    return terms?.[userId] ?? DEFAULT_TERMS;
  }

  updateTerms(profile: StoredProfile, userId: string, fields: Partial<MemberTerms>): void {
    profile.terms = {
      ...profile.terms,
      [userId]: { ...this.getTerms(profile, userId), ...fields },
    };
    this.notifyMembers(profile);
  }

  /** Undefined unless the user has access now. */
  getRole(profile: StoredProfile, userId: string): Role | undefined {
    const terms = this.getTerms(profile, userId);
    return terms.isConfirmed && !this.hasEnded(terms) ? profile.roles[userId] : undefined;
  }

  getPermissions(profile: StoredProfile, userId: string): Permissions | undefined {
    const role = this.getRole(profile, userId);
    return role && getPermissions({ role, permissions: getBundledPermissions(role) }, userId);
  }

  expireSessions(): void {
    Object.assign(this.tables.expiredSessions, this.tables.sessions);
    this.tables.sessions = {};
  }

  revokeSessions(isRevoked: (session: StoredSession) => boolean): void {
    const { sessions, expiredSessions } = this.tables;
    for (const [token, session] of Object.entries({ ...sessions, ...expiredSessions })) {
      if (!isRevoked(session)) continue;
      for (const { id } of this.listProfiles(session.userId)) this.notifyUser(session.userId, id);
      delete sessions[token];
      delete expiredSessions[token];
      this.tables.revokedTokens.push(token);
    }
  }

  deleteUser(userId: string): void {
    this.revokeSessions((session) => session.userId === userId);
    for (const profile of Object.values(this.tables.profiles)) {
      if (userId in profile.roles) this.removeMember(profile, userId);
    }
    delete this.tables.users[userId];
  }

  /** A non-member cannot tell an unknown profile from one that exists. */
  requireProfile(profileId: string, user: User, action?: Action): StoredProfile {
    const profile = this.tables.profiles[profileId];
    const role = profile && this.getRole(profile, user.id);
    if (!profile || !role) throw new BackendError(403, 'not_a_member');
    if (!action || getBundledPermissions(role).actions.includes(action)) return profile;
    const isOwnerAction =
      getBundledPermissions('owner').actions.includes(action) &&
      !getBundledPermissions('caregiver').actions.includes(action);
    throw new BackendError(403, isOwnerAction ? 'owner_required' : 'permission_denied');
  }

  getProfileData({ id, records }: StoredProfile): Schemas['ProfileData'] {
    const change = records[`${id}/profile/${id}`]?.change;
    if (change?.entity !== 'profile' || !change.data)
      throw new Error(`Profile ${id} has no record.`);
    return change.data;
  }

  listMembers(profile: StoredProfile): Member[] {
    return Object.entries(profile.roles).flatMap(([userId, role]) => {
      const user = this.tables.users[userId];
      const terms = this.getTerms(profile, userId);
      if (!user || this.hasEnded(terms)) return [];
      const { accessEndsAt, isConfirmed, isOfferedOwnership } = terms;
      const { displayName, email } = user;
      return [{ userId, displayName, email, role, accessEndsAt, isConfirmed, isOfferedOwnership }];
    });
  }

  /** Messages are delivered asynchronously, so call it before removing a member. */
  notifyMembers({ id, roles }: StoredProfile): void {
    for (const userId of Object.keys(roles)) this.notifyUser(userId, id);
  }

  removeMember(profile: StoredProfile, userId: string): void {
    this.notifyMembers(profile);
    const user = this.tables.users[userId];
    if (user) (profile.formerMembers ??= []).push({ userId, name: getMemberName(user) });
    delete profile.roles[userId];
    delete profile.terms?.[userId];
  }

  deleteProfile(profile: StoredProfile): void {
    this.notifyMembers(profile);
    delete this.tables.profiles[profile.id];
    this.tables.deletedProfileIds.push(profile.id);
  }

  private hasEnded({ accessEndsAt }: MemberTerms): boolean {
    return accessEndsAt !== null && Date.parse(accessEndsAt) <= this.getTime();
  }
}
