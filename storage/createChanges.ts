import type { RecordEdit } from '@/types/records';
import type { DataServices } from '@/types/services';
import type { Change } from '@/types/sync';

import { getRecordKey } from './changes';
import { deriveRecordId } from './entities';
import type { Replica } from './replica';

const METADATA_FIELDS: readonly string[] = [
  'id',
  'profileId',
  'updatedAt',
  'enteredBy',
  'role',
  'members',
];

/** TypeScript accepts a whole record where its data is expected; the server does not. */
function removeMetadata(data: object): object {
  return Object.fromEntries(
    Object.entries(data).filter(([field]) => !METADATA_FIELDS.includes(field)),
  );
}

export interface ChangeContext extends Pick<DataServices, 'createUuid' | 'getTime'> {
  replica: Replica;
  userId: string;
}

/** Gives each edit an ID and a version that is newer than the one that the user saw. */
export function createChanges(
  { replica, userId, createUuid, getTime }: ChangeContext,
  profileId: string,
  edits: readonly RecordEdit[],
): Change[] {
  const serverTime = Math.round(getTime() + replica.checkpoint.clockOffset);
  const earlierChanges = new Map<string, Change>();

  return edits.map(({ entity, data, id: editedId }) => {
    const id = (data && deriveRecordId(profileId, entity, data)) ?? editedId ?? createUuid();
    const address = { profileId, entity, id };
    const previous = earlierChanges.get(getRecordKey(address)) ?? replica.getVisibleChange(address);
    const change = {
      ...address,
      writeId: createUuid(),
      updatedAt: Math.max(serverTime, (previous?.updatedAt ?? 0) + 1),
      enteredBy: previous ? previous.enteredBy : userId,
      data: data && removeMetadata(data),
    } as Change;
    earlierChanges.set(getRecordKey(address), change);
    return change;
  });
}
