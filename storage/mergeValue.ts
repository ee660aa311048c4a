import { v5 as deriveUuid } from 'uuid';

import type { Fields } from '@/types/sync';
import { isJsonEqual } from '@/utils/isJsonEqual';

type Side = 'mine' | 'theirs';
type Versions = Record<'base' | Side, unknown>;

/** How two edits of one field combine. Without either rule, one of them replaces the other. */
export interface ValueRules {
  /** The field is a list that merges item by item. */
  getKey?: (item: never) => string;
  /** The field's object, or each item of its list, merges field by field. */
  isNested?: boolean;
}

const ITEM_PATH_SEPARATOR = '/';

export function isObject(value: unknown): value is Fields {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

/** Items with equal keys are told apart by their order. */
function indexItems(items: unknown, getKey: (item: never) => string): Map<string, unknown> {
  const itemsByKey = new Map<string, unknown>();
  for (const item of Array.isArray(items) ? items : []) {
    let key = getKey(item as never);
    while (itemsByKey.has(key)) key += '\n';
    itemsByKey.set(key, item);
  }
  return itemsByKey;
}

/** Merges three versions of a field's value. `preferredSide` wins a part that both changed. */
export function mergeValue(
  versions: Versions,
  { getKey, isNested }: ValueRules,
  preferredSide: Side,
): unknown {
  const { base, mine, theirs } = versions;
  if (isJsonEqual(mine, base)) return theirs;
  if (isJsonEqual(theirs, base)) return mine;
  if (getKey) {
    const baseItems = indexItems(base, getKey);
    const myItems = indexItems(mine, getKey);
    const theirItems = indexItems(theirs, getKey);
    return [...new Set([...myItems.keys(), ...theirItems.keys()])].flatMap((key) => {
      const item = {
        base: baseItems.get(key),
        mine: myItems.get(key),
        theirs: theirItems.get(key),
      };
      return mergeValue(item, { isNested }, preferredSide) ?? [];
    });
  }
  if (isNested && isObject(base) && isObject(mine) && isObject(theirs)) {
    const entries = Object.keys({ ...mine, ...theirs }).map((name) => [
      name,
      mergeValue({ base: base[name], mine: mine[name], theirs: theirs[name] }, {}, preferredSide),
    ]);
    return Object.fromEntries(entries);
  }
  return versions[preferredSide];
}

/**
 * The items of the list `field` by their paths, under which a revision records who set each. A key
 * is user text of any length, so the path holds its hash.
 */
export function indexItemsByPath(
  field: string,
  items: unknown,
  getKey: (item: never) => string,
): Map<string, unknown> {
  return new Map(
    [...indexItems(items, getKey)].map(([key, item]) => [
      field + ITEM_PATH_SEPARATOR + deriveUuid(key, deriveUuid.URL).slice(0, 8),
      item,
    ]),
  );
}

/** The paths of the items in which two versions of the list `field` differ. */
export function listItemPaths(
  field: string,
  lists: [unknown, unknown],
  { getKey }: ValueRules,
): string[] {
  if (!getKey) return [];
  const left = indexItemsByPath(field, lists[0], getKey);
  const right = indexItemsByPath(field, lists[1], getKey);
  return [...new Set([...left.keys(), ...right.keys()])].filter(
    (path) => !isJsonEqual(left.get(path), right.get(path)),
  );
}

export function isItemPath(name: string): boolean {
  return name.includes(ITEM_PATH_SEPARATOR);
}
