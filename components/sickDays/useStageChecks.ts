import { useTargetFormat } from '@/components/targets/useTargetFormat';
import { checkJump } from '@/domain/plausibility/rules';
import type { SlipCheck } from '@/domain/plausibility/slip';
import type { StageTerms } from '@/domain/sickDays/stageForm';
import { useStandingTargets } from '@/hooks/useTargetSchedule';

/** Returns a function that lists the likely slips among the targets that differ from `base`. */
export function useStageChecks(base: StageTerms | undefined): (terms: StageTerms) => SlipCheck[] {
  const { getName, getUnit } = useTargetFormat();
  const standingTargets = useStandingTargets();

  function checkTarget({
    nutrient,
    dailyLimit: value,
    kind,
  }: StageTerms['targets'][number]): SlipCheck {
    const isSameNutrient = (target: { nutrient: string }): boolean => target.nutrient === nutrient;
    if (base?.targets.find(isSameNutrient)?.dailyLimit === value) return null;
    const usual = standingTargets.find(isSameNutrient)?.dailyLimit;
    const quantity = { subject: getName(nutrient), value, unit: getUnit(nutrient) };
    if (kind === 'goal') return checkJump({ ...quantity, previous: usual });
    // A sick-day limit can be any amount lower than the usual one, but is seldom higher.
    return usual !== undefined && value > usual
      ? { messageKey: 'sickDays:form.aboveUsual', values: { ...quantity, usual } }
      : null;
  }

  return ({ targets }) => targets.map(checkTarget);
}
