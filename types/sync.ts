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
  'id' | 'role' | 'permissions' | 'members' | 'formerMembers'
>;
export type Member = Membership['members'][number];
export type Role = Membership['role'];

/** A profile, with the signed-in user's role in it and its care team. */
export type AccessibleProfile = Profile & Omit<Membership, 'id'>;

export type RecordHistory = Schemas['RecordHistory'];
export type Revision = Schemas['Revision'];
export type Conflict = Schemas['Conflict'];

/** A record's data, including the fields that only a newer release knows. */
export type Fields = Record<string, unknown>;

export interface RecordAddress {
  profileId: string;
  entity: EntityName;
  id: string;
}

/** What a user did to one record, as the outbox keeps it. */
export interface Edit extends RecordAddress {
  editId: string;
  userId: string | null;
  /** By the server's clock, in epoch milliseconds. */
  madeAt: number;
  /** The values that the user saw. */
  base: Fields | null;
  /** Null deletes the record. */
  data: Fields | null;
  /** Whether `base` is of this record, so that the edit cannot bring it back after a deletion. */
  isUpdate: boolean;
  /** An Undo gives way to any change that it did not see. */
  isUndo?: boolean;
  /** The last revision of the record that this phone had. */
  seenEditId?: string;
  createsProfile?: boolean;
  /** The server's error code, while the edit is refused. */
  refusalCode?: string;
}

/** An edit that the server refused, kept until the user retries or discards it. */
export interface Refusal {
  id: string;
  /** The server's error code, or `unreadable_write` for a corrupt outbox entry. */
  code: string;
  /** Null if it is unreadable. */
  edit: Edit | null;
}

/** Tells the user of a conflict between their edit and another, until they dismiss it. */
export interface ConflictNotice {
  address: RecordAddress;
  conflict: Conflict;
  /** The record's data after the conflict, or before its deletion. */
  record: Fields;
}
