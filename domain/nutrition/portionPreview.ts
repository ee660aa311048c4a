import type { Portion, TargetNutrient } from '@/types/records';

import type { Amount } from './amounts';
import { type CountingRule, getContribution, getCountedNutrient } from './contribution';
import type { DayStatus } from './dayStatus';
import type { ActiveTarget } from './targets';
import { getTargetStatus, type TargetStatus } from './targetStatus';

export interface PortionPreview {
  /** The portion's amount of the day's primary nutrient. */
  amount: Amount;
  /** The primary target's status with the portion; null without that target. */
  statusAfter: TargetStatus | null;
  /** The limits that the portion takes over, or further over. */
  passedLimits: TargetStatus[];
}

/** The amount of `nutrient` in `portion`, as a target with `rule` counts it. */
export function getPortionAmount(
  portion: Portion,
  nutrient: TargetNutrient,
  rule?: CountingRule,
): Amount {
  return getContribution(portion.snapshot, portion.grams, getCountedNutrient(nutrient, rule));
}

/** What a row shows for `portion`: its primary nutrient, as that day's target counts it. */
export function getPrimaryAmount(portion: Portion, day: DayStatus): Amount {
  return getPortionAmount(portion, day.primaryNutrient, day.primaryStatus?.target);
}

/** The limits that a change from `before` to `after` takes over, or further over. */
export function listPassedLimits(
  before: readonly Portion[],
  after: readonly Portion[],
  targets: readonly ActiveTarget[],
): TargetStatus[] {
  return targets
    .map((target) => getTargetStatus(after, target))
    .filter(
      ({ band, consumed, target }) =>
        band === 'over' && consumed.value > getTargetStatus(before, target).consumed.value,
    );
}

export function previewPortion(
  portion: Portion,
  day: DayStatus & { portions: readonly Portion[] },
): PortionPreview {
  const portions = [...day.portions, portion];
  return {
    amount: getPrimaryAmount(portion, day),
    statusAfter: day.primaryStatus && getTargetStatus(portions, day.primaryStatus.target),
    passedLimits: listPassedLimits(
      day.portions,
      portions,
      day.statuses.map(({ target }) => target),
    ),
  };
}
