import {
  getContribution,
  getCountedNutrient,
  isCountedToward,
} from '@/domain/nutrition/contribution';
import type { TargetStatus } from '@/domain/nutrition/targetStatus';
import type { Portion } from '@/types/records';

/** `unknown`: the serving, or an entry of that day, lacks a value that a limit needs. */
export type RecipeFit = 'fits' | 'over' | 'unknown';

export function listLimits(statuses: readonly TargetStatus[]): TargetStatus[] {
  return statuses.filter(({ target }) => target.kind === 'limit');
}

/** Whether logging `portion` stays within what is left of every one of `limits`. */
export function getRecipeFit(portion: Portion | null, limits: readonly TargetStatus[]): RecipeFit {
  if (portion === null) return 'unknown';
  const fits = limits.map(({ target, consumed, remaining }): RecipeFit => {
    if (!isCountedToward(portion, target.nutrient, target)) return 'fits';
    const nutrient = getCountedNutrient(target.nutrient, target);
    const amount = getContribution(portion.snapshot, portion.grams, nutrient);
    if (amount.value > Math.max(0, remaining)) return 'over';
    return amount.hasUnknown || consumed.hasUnknown ? 'unknown' : 'fits';
  });
  if (fits.includes('over')) return 'over';
  return fits.includes('unknown') ? 'unknown' : 'fits';
}
