import type { EntityName, SyncedRecord } from '@/types/records';
import type { Member, Membership } from '@/types/sync';

export type ProfileRecords = { [E in EntityName]: readonly SyncedRecord<E>[] };

/** Everything that the phone holds of one profile. */
export interface ProfileData {
  members: readonly Member[];
  formerMembers?: Membership['formerMembers'];
  records: ProfileRecords;
}
