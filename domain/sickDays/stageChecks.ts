import { NUTRIENT_UNITS } from '@/constants/nutrients';
import type { ActiveTarget } from '@/domain/nutrition/targets';
import type { AnomalyCheck } from '@/domain/plausibility/anomaly';
import { checkDailyAmount } from '@/domain/profiles/targetPlausibility';
import type { TargetNutrient } from '@/types/records';

import type { StageData } from './periods';

type StageTargets = StageData['targets'];

interface StageCheckContext {
  /** The targets that the form opened with. They have been asked about already. */
  savedTargets: StageTargets;
  standingTargets: readonly ActiveTarget[];
  getName(nutrient: TargetNutrient): string;
}

function findAmount(
  targets: StageTargets | readonly ActiveTarget[],
  nutrient: TargetNutrient,
): number | undefined {
  return targets.find((target) => target.nutrient === nutrient)?.dailyLimit;
}

export function checkStageTargets(
  targets: StageTargets,
  { savedTargets, standingTargets, getName }: StageCheckContext,
): AnomalyCheck[] {
  const describeNutrient = (nutrient: TargetNutrient): { subject: string; unit: string } => ({
    subject: getName(nutrient),
    unit: NUTRIENT_UNITS[nutrient],
  });

  function checkAmount({ nutrient, dailyLimit: value, kind }: StageTargets[number]): AnomalyCheck {
    const usual = findAmount(standingTargets, nutrient);
    const amount = { ...describeNutrient(nutrient), nutrient, value };
    if (kind === 'goal') return checkDailyAmount(amount, usual);
    // A sick-day limit can be any share of the usual one, but is seldom higher.
    return usual !== undefined && value > usual
      ? { messageKey: 'sickDays:form.aboveUsual', values: { ...amount, usual } }
      : checkDailyAmount(amount);
  }

  const changedTargets = targets.filter(
    ({ nutrient, dailyLimit }) => findAmount(savedTargets, nutrient) !== dailyLimit,
  );
  // "No protein" with a blank amino acid would still show the usual allowance as left to eat.
  const blankLimits = standingTargets.filter(
    ({ nutrient, kind }) =>
      findAmount(changedTargets, 'protein') !== undefined &&
      kind === 'limit' &&
      NUTRIENT_UNITS[nutrient] === 'mg' &&
      findAmount(targets, nutrient) === undefined,
  );
  return [
    ...changedTargets.map(checkAmount),
    ...blankLimits.map(({ nutrient, dailyLimit: usual }) => ({
      messageKey: 'sickDays:form.blankLimit',
      values: { ...describeNutrient(nutrient), usual },
    })),
  ];
}
