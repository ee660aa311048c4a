import { useMemo } from 'react';

import type { EntityData, EntityName, RecordEdit, SyncedRecord } from '@/types/records';

import { useActiveProfile } from './useProfiles';
import { useUserSession } from './useSession';
import { useStorageAction } from './useStorageAction';

/** Each function resolves once the phone has stored the write, or shows the error and gives null. */
export interface RecordWriter {
  /** Resolves to the record's ID. An entity with a natural key derives it and ignores `id`. */
  saveRecord<E extends EntityName>(
    entity: E,
    data: EntityData[E],
    id?: string,
  ): Promise<string | null>;
  /** Saves and deletes across entities, all or nothing. Resolves to the IDs, in order. */
  saveRecords(edits: readonly RecordEdit[]): Promise<string[] | null>;
  deleteRecord(entity: Exclude<EntityName, 'profile'>, id: string): Promise<string | null>;
  /** Undoes a delete or an edit: the same ID and author, in the record's own profile. */
  restoreRecord<E extends EntityName>(entity: E, record: SyncedRecord<E>): Promise<string | null>;
}

/**
 * The functions stay bound to the profile and the session of the render that made them, so an
 * Undo that runs after a profile switch still writes to the right profile.
 */
export function useRecordWriter(profileId?: string): RecordWriter {
  const session = useUserSession();
  const activeProfileId = useActiveProfile().id;
  const boundProfileId = profileId ?? activeProfileId;
  const runStorageAction = useStorageAction();

  return useMemo(() => {
    async function saveEdit(editedProfileId: string, edit: RecordEdit): Promise<string | null> {
      const ids = await runStorageAction(session.saveEdits(editedProfileId, [edit]));
      return ids?.[0] ?? null;
    }
    return {
      saveRecord: (entity, data, id) =>
        saveEdit(boundProfileId, { entity, data, id } as RecordEdit),
      saveRecords: (edits) => runStorageAction(session.saveEdits(boundProfileId, edits)),
      deleteRecord: (entity, id) => saveEdit(boundProfileId, { entity, data: null, id }),
      restoreRecord: (entity, record) =>
        saveEdit(record.profileId, { entity, data: record, id: record.id } as RecordEdit),
    };
  }, [session, boundProfileId, runStorageAction]);
}
