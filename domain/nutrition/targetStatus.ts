import type { FoodLog, Portion } from '@/types/records';
import { roundDecimal } from '@/utils/rounding';

import { type Amount, EXACT_DECIMAL_COUNT, subtractExactly } from './amounts';
import { getCountedTotal } from './contribution';
import { isInSpans } from './dayParts';
import type { ActiveTarget } from './targets';

/** A limit is `within` (green), `near` (amber) or `over` (red); a goal is `toGo` or `reached`. */
export type Band = 'within' | 'near' | 'over' | 'toGo' | 'reached';

export interface TargetStatus {
  target: ActiveTarget;
  consumed: Amount;
  band: Band;
  /** Negative past the target. An upper bound when `consumed.hasUnknown` is true. */
  remaining: number;
  /** What is missing to reach a limit's minimum; 0 at or above it, or when a value is unknown. */
  shortfall: number;
  /** The filled part of the ring, from 0 to 1. */
  fraction: number;
}

const NEAR_LIMIT_FRACTION = 0.9;

export function getBand(consumed: number, target: Pick<ActiveTarget, 'dailyLimit' | 'kind'>): Band {
  const { dailyLimit, kind } = target;
  if (kind === 'goal') return consumed >= dailyLimit ? 'reached' : 'toGo';
  if (consumed > dailyLimit) return 'over';
  const nearThreshold = roundDecimal(dailyLimit * NEAR_LIMIT_FRACTION, EXACT_DECIMAL_COUNT);
  return consumed > 0 && consumed >= nearThreshold ? 'near' : 'within';
}

/** A portion that is not logged yet has no time, and counts toward every target. */
export function isInTargetSpan(
  { eatenAt, loggedAt }: Portion & Partial<Pick<FoodLog, 'eatenAt' | 'loggedAt'>>,
  { spans }: ActiveTarget,
): boolean {
  const instant = eatenAt ?? loggedAt;
  return !spans || instant === undefined || isInSpans(instant, spans);
}

export function getShortfall(consumed: Amount, { dailyMinimum }: ActiveTarget): number {
  if (dailyMinimum === null || consumed.hasUnknown) return 0;
  return Math.max(0, subtractExactly(dailyMinimum, consumed.value));
}

export function getTargetStatus(portions: readonly Portion[], target: ActiveTarget): TargetStatus {
  const portionsInSpan = portions.filter((portion) => isInTargetSpan(portion, target));
  const total = getCountedTotal(portionsInSpan, target.nutrient, target);
  const consumed = target.isDayIncomplete ? { ...total, hasUnknown: true } : total;
  return {
    target,
    consumed,
    band: getBand(consumed.value, target),
    remaining: subtractExactly(target.dailyLimit, consumed.value),
    shortfall: getShortfall(consumed, target),
    // With a target of 0, any intake divides to Infinity and fills the ring.
    fraction: consumed.value === 0 ? 0 : Math.min(1, consumed.value / target.dailyLimit),
  };
}

/** True when an unknown value hides whether the target is passed, so nothing "left" is shown. */
export function isUndetermined(status: TargetStatus): boolean {
  return status.consumed.hasUnknown && status.band !== 'over' && status.band !== 'reached';
}
