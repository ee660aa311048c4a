import { isJsonEqual } from '@/utils/isJsonEqual';

type Side = 'mine' | 'theirs';
type GetKey = (item: never) => string;

/** Items with equal keys are told apart by their order. */
function indexItems(items: unknown, getKey: GetKey): Map<string, unknown> {
  const itemsByKey = new Map<string, unknown>();
  for (const item of Array.isArray(items) ? items : []) {
    let key = getKey(item as never);
    while (itemsByKey.has(key)) key += '\n';
    itemsByKey.set(key, item);
  }
  return itemsByKey;
}

/** Merges three versions of a list, item by item. `preferredSide` wins an item that both changed. */
export function mergeLists(
  lists: Record<'base' | Side, unknown>,
  getKey: GetKey,
  preferredSide: Side,
): unknown[] {
  const base = indexItems(lists.base, getKey);
  const mine = indexItems(lists.mine, getKey);
  const theirs = indexItems(lists.theirs, getKey);

  return [...new Set([...mine.keys(), ...theirs.keys()])].flatMap((key) => {
    const isMineChanged = !isJsonEqual(mine.get(key), base.get(key));
    const isTheirsChanged = !isJsonEqual(theirs.get(key), base.get(key));
    const side = isMineChanged && (!isTheirsChanged || preferredSide === 'mine') ? mine : theirs;
    return side.has(key) ? [side.get(key)] : [];
  });
}
