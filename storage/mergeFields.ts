import type { EntityName } from '@/types/records';
import type { Fields } from '@/types/sync';
import { isJsonEqual } from '@/utils/isJsonEqual';

import { getMergeRules } from './entities';
import { isObject, listItemPaths, mergeValue } from './mergeValue';

export interface MergeInput {
  /** What the user saw when the edit began; null if there was no record. */
  base: Fields | null;
  mine: Fields;
  theirs: Fields;
}

export interface FieldConflict {
  fields: string[];
  /** The list items that both sides changed; empty unless the field is a list. */
  itemPaths: string[];
  isMineKept: boolean;
  lostValues: Fields;
}

export interface MergeResult {
  data: Fields;
  /** The fields of each group in which `data` differs from `theirs`, and its item paths. */
  changedFields: string[];
  conflicts: FieldConflict[];
}

export function pickFields(data: Fields, fields: readonly string[]): Fields {
  const picked: Fields = {};
  for (const name of fields) if (name in data) picked[name] = data[name];
  return picked;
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
  const { isStopped, getItemKeys, nestedFields, silentFields } = getMergeRules(entity);
  const mine = keepNestedFields(base ?? {}, editedData);
  const result: MergeResult = { data: { ...theirs }, changedFields: [], conflicts: [] };

  for (const group of listFieldGroups(entity, editedData)) {
    const fields = group.filter((name) => mine[name] !== undefined);
    if (base && fields.every((name) => isJsonEqual(mine[name], base[name]))) continue;
    const baseValues = base && pickFields(base, fields);
    const theirValues = pickFields(theirs, fields);
    let myValues = pickFields(mine, fields);
    if (isJsonEqual(myValues, theirValues)) continue;

    const [name = ''] = fields;
    const rules = { getKey: getItemKeys?.[name], isNested: nestedFields?.includes(name) };
    let values = myValues;
    if (!isJsonEqual(theirValues, baseValues)) {
      let otherValues = theirValues;
      if (fields.length === 1) {
        const versions = { base: base?.[name], mine: mine[name], theirs: theirs[name] };
        myValues = { [name]: mergeValue(versions, rules, 'mine') };
        otherValues = { [name]: mergeValue(versions, rules, 'theirs') };
      }
      const itemPaths = listItemPaths(name, [myValues[name], otherValues[name]], rules);
      const isMineStop = isStopped?.(myValues) ?? false;
      const isTheirsStop = isStopped?.(otherValues) ?? false;
      const isMineKept =
        isMineStop === isTheirsStop
          ? isMineLater(itemPaths.length > 0 ? itemPaths : fields)
          : isMineStop;
      values = isMineKept ? myValues : otherValues;
      if (!isJsonEqual(myValues, otherValues) && !silentFields?.includes(name)) {
        const lostValues = isMineKept ? otherValues : myValues;
        result.conflicts.push({ fields, itemPaths, isMineKept, lostValues });
      }
    }
    if (!isJsonEqual(values, theirValues)) {
      result.changedFields.push(
        ...fields,
        ...listItemPaths(name, [values[name], theirs[name]], rules),
      );
    }
    Object.assign(result.data, values);
  }
  return result;
}
