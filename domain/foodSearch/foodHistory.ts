import type { Portion } from '@/types/records';

/** `portions` are oldest first. Returns each food's last portion by food ID, most recent first. */
export function getLastPortions(portions: readonly Portion[]): Map<string, Portion> {
  const lastPortions = new Map<string, Portion>();
  for (const portion of [...portions].reverse()) {
    if (!lastPortions.has(portion.foodId)) lastPortions.set(portion.foodId, portion);
  }
  return lastPortions;
}

export function countUses(portions: readonly Portion[]): Map<string, number> {
  const useCounts = new Map<string, number>();
  for (const { foodId } of portions) useCounts.set(foodId, (useCounts.get(foodId) ?? 0) + 1);
  return useCounts;
}
