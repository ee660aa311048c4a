import { getMilliliters } from '@/domain/nutrition/portionUnits';
import { checkJump } from '@/domain/plausibility/rules';
import type { AnomalyCheck } from '@/domain/plausibility/anomaly';
import type { Portion } from '@/types/records';

/** Questions a feed of many times the planned amount. A few sips are usual, so less never is. */
export function checkLargerFeed(
  subject: string,
  portion: Portion,
  planned: Portion | undefined,
): AnomalyCheck {
  if (planned?.foodId !== portion.foodId || portion.grams <= planned.grams) return null;
  const [value, previous] = [getMilliliters(portion), getMilliliters(planned)];
  return value !== null && previous !== null
    ? checkJump({ subject, value, previous, unit: 'mL' })
    : checkJump({ subject, value: portion.grams, previous: planned.grams, unit: 'g' });
}
