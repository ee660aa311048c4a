import { DISORDER_RULES } from '@/constants/disorders';
import { AMINO_ACIDS, listAminoAcids } from '@/constants/nutrients';
import type { AminoAcid, Disorder, EntityData, TargetNutrient } from '@/types/records';

import { isRestrictedNutrient } from './contribution';

export type TargetData = EntityData['target'];

/** Both ends are instants. `endedAt` is exclusive, and null while the span is running. */
export interface InstantSpan {
  startedAt: string;
  endedAt: string | null;
}

/** A target that has not been ended. With `spans`, only the entries inside them count. */
export type ActiveTarget = TargetData & {
  dailyLimit: number;
  spans?: readonly InstantSpan[];
  /** It is a period's, and not the standing prescription. */
  isTemporary?: boolean;
  isDayIncomplete?: boolean;
};

/** A limit on protein or on an amino acid. */
export function isDietLimit({ kind, nutrient }: Pick<TargetData, 'kind' | 'nutrient'>): boolean {
  return kind === 'limit' && isRestrictedNutrient(nutrient);
}

/** What the disorder usually limits, if none of it has a limit: its amino acids, or else protein. */
export function listMissingLimits(
  disorder: Disorder,
  targets: readonly ActiveTarget[],
): readonly TargetNutrient[] {
  const { requiredAminoAcids } = DISORDER_RULES[disorder];
  const limits = targets.filter(isDietLimit);
  if (requiredAminoAcids.length === 0) {
    return limits.some((limit) => limit.nutrient === 'protein') ? [] : ['protein'];
  }
  const limitedAminoAcids = listTargetAminoAcids(limits);
  const hasLimit = requiredAminoAcids.some((aminoAcid) => limitedAminoAcids.includes(aminoAcid));
  return hasLimit ? [] : requiredAminoAcids;
}

/** The amino acids that count toward any of `targets`, in display order. */
export function listTargetAminoAcids(targets: readonly ActiveTarget[]): AminoAcid[] {
  const aminoAcids = targets.flatMap((target) => listAminoAcids(target.nutrient));
  return AMINO_ACIDS.filter((aminoAcid) => aminoAcids.includes(aminoAcid));
}

/** The disorder's amino acids and those with a target, in display order. */
export function listProfileAminoAcids(
  disorder: Disorder,
  targets: readonly ActiveTarget[],
): AminoAcid[] {
  const aminoAcids = [
    ...DISORDER_RULES[disorder].requiredAminoAcids,
    ...listTargetAminoAcids(targets),
  ];
  return AMINO_ACIDS.filter((aminoAcid) => aminoAcids.includes(aminoAcid));
}

/** The nutrient of the large ring and of food rows: a limited amino acid, otherwise protein. */
export function getPrimaryNutrient(
  targets: readonly ActiveTarget[],
  disorder: Disorder,
): TargetNutrient {
  const limitedNutrients = targets
    .filter((target) => target.kind === 'limit' && listAminoAcids(target.nutrient).length > 0)
    .map((target) => target.nutrient);
  const { requiredAminoAcids } = DISORDER_RULES[disorder];
  const disorderNutrient = limitedNutrients.find((nutrient) =>
    listAminoAcids(nutrient).some((aminoAcid) => requiredAminoAcids.includes(aminoAcid)),
  );
  return disorderNutrient ?? limitedNutrients[0] ?? 'protein';
}
