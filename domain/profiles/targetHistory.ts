import { TARGET_NUTRIENTS } from '@/constants/nutrients';
import type { TargetData } from '@/domain/nutrition/targets';
import type { LocalDate } from '@/types/dates';
import type { TargetNutrient } from '@/types/records';
import { compareText } from '@/utils/text';

/** Newest first, and in `TARGET_NUTRIENTS` order within a date. */
export function sortTargetHistory<Target extends TargetData>(targets: readonly Target[]): Target[] {
  return [...targets].sort(
    (left, right) =>
      compareText(right.effectiveFrom, left.effectiveFrom) ||
      TARGET_NUTRIENTS.indexOf(left.nutrient) - TARGET_NUTRIENTS.indexOf(right.nutrient),
  );
}

/** The earliest change to `nutrient` after `date`, which supersedes a target set from `date`. */
export function findNextChange(
  targets: readonly TargetData[],
  nutrient: TargetNutrient,
  date: LocalDate,
): TargetData | undefined {
  const laterTargets = targets.filter(
    (target) => target.nutrient === nutrient && target.effectiveFrom > date,
  );
  return sortTargetHistory(laterTargets).pop();
}
