import { useMemo } from 'react';

import type { EditBase, EntityData, EntityName, RecordEdit } from '@/types/records';

import { useActiveProfile } from './useProfiles';
import { useUserSession } from './useSession';
import { useStorageAction } from './useStorageAction';

export interface SavedEdits {
  /** The ID of the first record. */
  id: string;
  /** The IDs of all records, in the order of the edits. */
  ids: string[];
  /** Reverts only what this save changed, and nothing that someone has changed since. */
  undo(): Promise<unknown>;
}

/** Each function resolves once the phone has stored the write, or shows the error and gives null. */
export interface RecordWriter {
  /**
   * A form passes the record that it opened with as `base`, and `id` for a new record. An entity
   * with a natural key derives its ID.
   */
  saveRecord<E extends EntityName>(
    entity: E,
    data: EntityData[E],
    origin?: { base?: EditBase<E>; id?: string },
  ): Promise<SavedEdits | null>;
  /** Saves and deletes across entities, all or nothing. */
  saveRecords(edits: readonly RecordEdit[]): Promise<SavedEdits | null>;
  deleteRecord(entity: Exclude<EntityName, 'profile'>, id: string): Promise<SavedEdits | null>;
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
    async function saveRecords(edits: readonly RecordEdit[]): Promise<SavedEdits | null> {
      const result = await runStorageAction(session.saveReversibleEdits(boundProfileId, edits));
      if (!result) return null;
      const { ids, undoEdits } = result;
      const undo = (): Promise<unknown> =>
        runStorageAction(session.saveEdits(boundProfileId, undoEdits));
      return { id: ids[0] ?? '', ids, undo };
    }
    return {
      saveRecords,
      saveRecord: (entity, data, { base, id = base?.id } = {}) =>
        saveRecords([{ entity, data, id, base } as RecordEdit]),
      deleteRecord: (entity, id) => saveRecords([{ entity, data: null, id } as RecordEdit]),
    };
  }, [session, boundProfileId, runStorageAction]);
}
