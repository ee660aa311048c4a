import { API_LIMITS } from '@/types/apiLimits';
import type { CustomFood, Serving } from '@/types/records';

export type ServingRename = CustomFood['servingRenames'][number];

/** A serving in the label form, with the label that it had when the form opened. */
export type EditedServing = Serving & { savedLabel?: string };

/** `savedRenames` and the new ones, each leading to a label that `servings` has. */
export function listServingRenames(
  servings: readonly EditedServing[],
  savedRenames: readonly ServingRename[],
): ServingRename[] {
  const labels = new Set(servings.map(({ label }) => label));
  return servings
    .flatMap(({ label, savedLabel }) => {
      if (savedLabel === undefined) return [];
      const earlierLabels = savedRenames
        .filter((rename) => rename.label === savedLabel)
        .map(({ formerLabel }) => formerLabel);
      return [savedLabel, ...earlierLabels].map((formerLabel) => ({ formerLabel, label }));
    })
    .filter(({ formerLabel }) => !labels.has(formerLabel))
    .slice(0, API_LIMITS.maxServingsPerFood);
}
