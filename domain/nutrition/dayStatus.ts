import { listAminoAcids } from '@/constants/nutrients';
import type { AminoAcid, Composition, Disorder, Portion, TargetNutrient } from '@/types/records';

import { type ActiveTarget, getPrimaryNutrient, listTargetAminoAcids } from './targets';
import { getTargetStatus, type TargetStatus } from './targetStatus';

export interface DayStatus {
  primaryNutrient: TargetNutrient;
  /** Null when the profile has no target for `primaryNutrient`. */
  primaryStatus: TargetStatus | null;
  /** One for each target, with `primaryStatus` first. */
  statuses: TargetStatus[];
}

export function getDayStatus(
  portions: readonly Portion[],
  targets: readonly ActiveTarget[],
  disorder: Disorder,
): DayStatus {
  const primaryNutrient = getPrimaryNutrient(targets, disorder);
  const statuses = targets.map((target) => getTargetStatus(portions, target));
  const primaryStatus = statuses.find(({ target }) => target.nutrient === primaryNutrient) ?? null;
  const otherStatuses = statuses.filter((status) => status !== primaryStatus);
  return {
    primaryNutrient,
    primaryStatus,
    statuses: primaryStatus ? [primaryStatus, ...otherStatuses] : otherStatuses,
  };
}

/** The large ring's status. Under a limit of 0 nothing is ever left, so a calorie goal leads. */
export function getLeadStatus({ statuses }: DayStatus): TargetStatus | null {
  const [firstStatus = null] = statuses;
  if (firstStatus?.target.dailyLimit !== 0) return firstStatus;
  return (
    statuses.find(({ target }) => target.nutrient === 'kcal' && target.kind === 'goal') ??
    firstStatus
  );
}

/** The amino acids with a target whose value `portion` lacks, so that its day cannot be evaluated. */
export function listMissingValues(
  portion: Pick<Portion, 'snapshot'>,
  targets: readonly ActiveTarget[],
): AminoAcid[] {
  const { isCounted, per100g } = portion.snapshot;
  return listTargetAminoAcids(targets).filter(
    (aminoAcid) => isCounted && per100g[aminoAcid] === null,
  );
}

export function needsAspartameWarning(
  food: Composition,
  targets: readonly ActiveTarget[],
): boolean {
  return (
    food.containsAspartame &&
    targets.some(
      ({ nutrient, kind }) => listAminoAcids(nutrient).includes('phe') && kind === 'limit',
    )
  );
}
