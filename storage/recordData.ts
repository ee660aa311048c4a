import { RECORD_SCHEMAS } from '@/types/apiRecords';
import type { EntityData, EntityName } from '@/types/records';
import type { Fields } from '@/types/sync';

import { isEntityName } from './entities';

/**
 * Fills in the fields that an older release did not write, and keeps those of a newer one.
 * Returns undefined if a field has a type or a value that this release does not know.
 */
export function readRecordData<E extends EntityName>(
  entity: E,
  data: unknown,
): EntityData[E] | undefined {
  if (!isEntityName(entity)) return undefined;
  return RECORD_SCHEMAS[entity].safeParse(data).data as EntityData[E] | undefined;
}

/** Like `readRecordData`, but returns data that this release cannot read as it is. */
export function fillDefaults(entity: EntityName, data: object): Fields {
  return (readRecordData(entity, data) ?? data) as Fields;
}
