import type { Portion } from '@/types/records';

import type { Amount } from './amounts';
import { getContribution, getCountedNutrient, isCountedToward } from './contribution';
import type { ActiveTarget } from './targets';
import { isInTargetSpan } from './targetStatus';

export interface Contributor<Entry extends Portion> {
  entry: Entry;
  amount: Amount;
  isCounted: boolean;
}

/** The entries that contain the target's nutrient: unknown values first, then the largest. */
export function listContributors<Entry extends Portion>(
  entries: readonly Entry[],
  target: ActiveTarget,
): Contributor<Entry>[] {
  const nutrient = getCountedNutrient(target.nutrient, target);
  return entries
    .filter((entry) => isInTargetSpan(entry, target))
    .map((entry) => ({
      entry,
      amount: getContribution(entry.snapshot, entry.grams, nutrient),
      isCounted: isCountedToward(entry, target.nutrient, target),
    }))
    .filter(({ amount }) => amount.value > 0 || amount.hasUnknown)
    .sort(
      (left, right) =>
        Number(right.amount.hasUnknown) - Number(left.amount.hasUnknown) ||
        right.amount.value - left.amount.value,
    );
}
