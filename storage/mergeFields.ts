import type { EntityName } from '@/types/records';
import type { Fields } from '@/types/sync';
import { isJsonEqual } from '@/utils/isJsonEqual';

import { getMergeRules } from './entities';
import { mergeLists } from './mergeLists';

export interface MergeInput {
  /** What the user saw when the edit began; null if there was no record. */
  base: Fields | null;
  mine: Fields;
  theirs: Fields;
}

export interface FieldConflict {
  fields: string[];
  isMineKept: boolean;
  lostValues: Fields;
}

export interface MergeResult {
  data: Fields;
  /** The fields of each group in which `data` differs from `theirs`. */
  changedFields: string[];
  conflicts: FieldConflict[];
}

function isObject(value: unknown): value is Fields {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

export function pickFields(data: Fields, fields: readonly string[]): Fields {
  return Object.fromEntries(fields.flatMap((name) => (name in data ? [[name, data[name]]] : [])));
}

/** Partitions the fields of `versions`. A field outside the entity's groups is its own group. */
export function listFieldGroups(entity: EntityName, ...versions: Fields[]): string[][] {
  const groups = getMergeRules(entity).fieldGroups ?? [];
  const otherFields = new Set(versions.flatMap(Object.keys));
  for (const name of groups.flat()) otherFields.delete(name);
  return [...groups, ...[...otherFields].map((name) => [name])];
}

/** A form rebuilds the objects that it edits, without the fields that this release lacks. */
export function keepNestedFields(base: Fields, mine: Fields): Fields {
  const entries = Object.entries(mine).map(([name, value]) => {
    const baseValue = base[name];
    // Objects of different kinds are variants of a union, which share no fields.
    const isRebuilt = isObject(baseValue) && isObject(value) && baseValue.kind === value.kind;
    return [name, isRebuilt ? { ...baseValue, ...keepNestedFields(baseValue, value) } : value];
  });
  return Object.fromEntries(entries);
}

/**
 * The three-way merge of every edit: it applies what `mine` changed in `base` to `theirs`. Where
 * both changed a group, a stop wins, and otherwise the side that `isMineLater` names.
 */
export function mergeFields(
  entity: EntityName,
  { base, mine: editedData, theirs }: MergeInput,
  isMineLater: (fields: string[]) => boolean,
): MergeResult {
  const { isStopped, getItemKeys } = getMergeRules(entity);
  const mine = keepNestedFields(base ?? {}, editedData);
  const result: MergeResult = { data: { ...theirs }, changedFields: [], conflicts: [] };

  for (const group of listFieldGroups(entity, editedData)) {
    const fields = group.filter((name) => mine[name] !== undefined);
    const baseValues = base && pickFields(base, fields);
    const theirValues = pickFields(theirs, fields);
    let myValues = pickFields(mine, fields);
    if (isJsonEqual(myValues, baseValues) || isJsonEqual(myValues, theirValues)) continue;

    let values = myValues;
    if (!isJsonEqual(theirValues, baseValues)) {
      let otherValues = theirValues;
      const [name = ''] = fields;
      const getKey = fields.length === 1 ? getItemKeys?.[name] : undefined;
      if (getKey) {
        const lists = { base: base?.[name] ?? [], mine: mine[name], theirs: theirs[name] };
        myValues = { [name]: mergeLists(lists, getKey, 'mine') };
        otherValues = { [name]: mergeLists(lists, getKey, 'theirs') };
      }
      const isMineStop = isStopped?.(myValues) ?? false;
      const isTheirsStop = isStopped?.(otherValues) ?? false;
      const isMineKept = isMineStop === isTheirsStop ? isMineLater(fields) : isMineStop;
      values = isMineKept ? myValues : otherValues;
      if (!isJsonEqual(myValues, otherValues)) {
        result.conflicts.push({
          fields,
          isMineKept,
          lostValues: isMineKept ? otherValues : myValues,
        });
      }
    }
    if (!isJsonEqual(values, theirValues)) result.changedFields.push(...fields);
    Object.assign(result.data, values);
  }
  return result;
}
