import type { ZodObject } from 'zod';

import { RECORD_SCHEMAS } from '@/types/apiRecords';
import type { EntityData, EntityName } from '@/types/records';
import type { Fields } from '@/types/sync';
import { createParser } from '@/utils/createParser';
import { memoizeByValue } from '@/utils/memoizeByValue';

import { getRules, isEntityName } from './entities';
import { pickFields } from './mergeFields';

const getParser = memoizeByValue((entity: EntityName) =>
  createParser<unknown>(RECORD_SCHEMAS[entity]),
);

/**
 * Fills in the fields that an older release did not write, and keeps those of a newer one.
 * Returns undefined if a field has a type or a value that this release does not know.
 */
export function readRecordData<E extends EntityName>(
  entity: E,
  data: unknown,
): EntityData[E] | undefined {
  if (!isEntityName(entity)) return undefined;
  return getParser(entity)(data).data as EntityData[E] | undefined;
}

/** Like `readRecordData`, but returns data that this release cannot read as it is. */
export function fillDefaults(entity: EntityName, data: object): Fields {
  return (readRecordData(entity, data) ?? data) as Fields;
}

/** For data that `readRecordData` rejects: replaces each unknown value that has a fallback. */
export function readWithFallbacks<E extends EntityName>(
  entity: E,
  data: object,
): EntityData[E] | undefined {
  const { fallbacks } = getRules(entity);
  if (!fallbacks) return undefined;
  const issues = RECORD_SCHEMAS[entity].safeParse(data).error?.issues ?? [];
  const replacements = pickFields(
    fallbacks,
    issues.map(({ path }) => String(path[0])),
  );
  // A fallback need not be a value of the API, so the schema checks the other fields only.
  const mask = Object.fromEntries(Object.keys(replacements).map((field) => [field, true] as const));
  const otherFields = (RECORD_SCHEMAS[entity] as ZodObject)
    .omit(mask as Record<never, true>)
    .safeParse(data).data;
  return otherFields && ({ ...otherFields, ...replacements } as EntityData[E]);
}
