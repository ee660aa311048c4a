import type { RecordEdit } from '@/types/records';
import type { DataServices } from '@/types/services';
import type { Change } from '@/types/sync';

import { getRecordKey } from './changes';
import { deriveRecordId } from './entities';
import { type Fields, mergeFields } from './mergeFields';
import { readRecordData } from './recordData';
import type { Replica } from './replica';

const METADATA_FIELDS: readonly string[] = [
  'id',
  'profileId',
  'updatedAt',
  'enteredBy',
  'role',
  'permissions',
  'members',
];

/** TypeScript accepts a whole record where its data is expected. */
function removeMetadata(data: object): object {
  return Object.fromEntries(
    Object.entries(data).filter(([field]) => !METADATA_FIELDS.includes(field)),
  );
}

/** Matches a surrogate pair first, so that only a lone surrogate reaches the second branch. */
const PAIR_OR_INVALID_CHARACTER = /[\ud800-\udbff][\udc00-\udfff]|[\0\x85\ud800-\udfff]/g;

/**
 * Pasted text can hold characters for which the server would refuse the whole record: NUL, half
 * of an emoji, or U+0085, which it trims and JavaScript does not. Each becomes U+FFFD.
 */
function replaceInvalidCharacters(data: object): object {
  const replaceInText = (_key: string, value: unknown): unknown =>
    typeof value === 'string'
      ? value.replace(PAIR_OR_INVALID_CHARACTER, (match) => (match.length > 1 ? match : '\ufffd'))
      : value;
  return JSON.parse(JSON.stringify(data, replaceInText)) as object;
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

  return edits.map(({ entity, data, id: editedId, base, isUndo }) => {
    const id = (data && deriveRecordId(profileId, entity, data)) ?? editedId ?? createUuid();
    const address = { profileId, entity, id };
    const previous = earlierChanges.get(getRecordKey(address)) ?? replica.getVisibleChange(address);
    const theirs = previous?.data && readRecordData(entity, previous.data);
    let merged = data && replaceInvalidCharacters(removeMetadata(data));
    if (merged && theirs) {
      const input = { base: base === undefined ? theirs : base, mine: merged as Fields, theirs };
      merged = mergeFields(entity, input, () => !isUndo).data;
    }
    const change = {
      ...address,
      writeId: createUuid(),
      updatedAt: Math.max(serverTime, (previous?.updatedAt ?? 0) + 1),
      enteredBy: previous ? previous.enteredBy : userId,
      data: previous && !theirs && base?.id === id ? null : merged,
    } as Change;
    earlierChanges.set(getRecordKey(address), change);
    return change;
  });
}
