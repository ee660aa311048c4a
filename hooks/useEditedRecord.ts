import { useState } from 'react';

import type { EntityName, SyncedRecord } from '@/types/records';

import { useRecord } from './useRecords';

/**
 * The record as it was when it first appeared. A form takes its initial values from it and saves
 * with it as `base`, so that it writes only what the user changed.
 */
export function useEditedRecord<E extends EntityName>(
  entity: E,
  id: string | undefined,
): SyncedRecord<E> | undefined {
  const currentRecord = useRecord(entity, id);
  const [firstRecord, setFirstRecord] = useState(currentRecord);
  if (currentRecord && !firstRecord) setFirstRecord(currentRecord);
  return firstRecord;
}
