import type { EntityName, Profile, Schemas } from './records';

export type PushRequest = Schemas['PushRequest'];
export type PushResponse = Schemas['PushResponse'];
export type PullResponse = Schemas['PullResponse'];
export type Write = PushRequest['writes'][number];
export type WriteResult = PushResponse['results'][number];
/** One version of a record. `data: null` is a tombstone. */
export type Change = PullResponse['changes'][number];

export type User = Schemas['SignInResponse']['user'];
export type Membership = Pick<
  PullResponse['profiles'][number],
  'id' | 'role' | 'permissions' | 'members'
>;
export type Member = Membership['members'][number];
export type Role = Membership['role'];

/** A profile, with the signed-in user's role in it and its care team. */
export type AccessibleProfile = Profile & Omit<Membership, 'id'>;

/** A write that was dropped, kept until the user dismisses it. */
export interface Refusal {
  writeId: string;
  /** The server's error code, or `unreadable_write` for a corrupt outbox entry. */
  code: string;
  /** Epoch milliseconds. */
  refusedAt: number;
  entity: EntityName | null;
  /** The write itself; null once the user has lost access to its profile. */
  change: Change | null;
}
