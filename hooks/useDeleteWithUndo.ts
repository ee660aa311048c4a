import type { EntityName, RecordEdit, SyncedRecord } from '@/types/records';

import { useRecordWriter } from './useRecordWriter';
import { useToast } from './useToast';

/**
 * Returns a function that deletes a record, shows `message` with Undo, and resolves to whether
 * the delete was stored.
 */
export function useDeleteWithUndo<E extends Exclude<EntityName, 'profile'>>(
  entity: E,
  message: string | ((record: SyncedRecord<E>) => string),
): (record: SyncedRecord<E>) => Promise<boolean> {
  const { saveRecords } = useRecordWriter();
  const toast = useToast();

  return async (record) => {
    const saved = await saveRecords([
      { entity, id: record.id, data: null, base: record } as RecordEdit,
    ]);
    if (!saved) return false;
    const text = typeof message === 'string' ? message : message(record);
    toast.showInfo(text, { onUndo: saved.undo });
    return true;
  };
}
