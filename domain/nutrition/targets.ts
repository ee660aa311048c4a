import { DISORDER_RULES } from '@/constants/disorders';
import { isAminoAcid, TARGET_NUTRIENTS } from '@/constants/nutrients';
import type { LocalDate } from '@/types/dates';
import type { Disorder, EntityData, TargetNutrient } from '@/types/records';

export type TargetData = EntityData['target'];

/** A target that has not been ended. */
export type ActiveTarget = TargetData & { dailyLimit: number };

function isActiveTarget(target: TargetData | undefined): target is ActiveTarget {
  return target !== undefined && target.dailyLimit !== null;
}

/**
 * The targets that judge `date`, in `TARGET_NUTRIENTS` order. Days before the profile's first
 * prescription use that prescription; a target added later never applies to earlier days.
 */
export function getTargetsInForce(targets: readonly TargetData[], date: LocalDate): ActiveTarget[] {
  const [firstDate = date] = targets.map((target) => target.effectiveFrom).sort();
  const lookupDate = date < firstDate ? firstDate : date;
  const latestTargets = new Map<TargetNutrient, TargetData>();
  for (const target of targets) {
    const latestDate = latestTargets.get(target.nutrient)?.effectiveFrom ?? '';
    if (target.effectiveFrom <= lookupDate && target.effectiveFrom > latestDate) {
      latestTargets.set(target.nutrient, target);
    }
  }
  return TARGET_NUTRIENTS.map((nutrient) => latestTargets.get(nutrient)).filter(isActiveTarget);
}

/** The nutrient of the large ring and of food rows: a limited amino acid, otherwise protein. */
export function getPrimaryNutrient(
  targets: readonly ActiveTarget[],
  disorder: Disorder,
): TargetNutrient {
  const limitedAminoAcids = targets
    .filter((target) => target.kind === 'limit' && isAminoAcid(target.nutrient))
    .map((target) => target.nutrient);
  const disorderAminoAcid = DISORDER_RULES[disorder].requiredAminoAcids.find((aminoAcid) =>
    limitedAminoAcids.includes(aminoAcid),
  );
  return disorderAminoAcid ?? limitedAminoAcids[0] ?? 'protein';
}
