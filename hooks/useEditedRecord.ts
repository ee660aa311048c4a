import { useState } from 'react';

import type { EntityName, SyncedRecord } from '@/types/records';

import { useRecord } from './useRecords';

/**
 * The record as it was when it first appeared. A form built on it survives a deletion by another
 * caregiver, and saving restores the record.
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
