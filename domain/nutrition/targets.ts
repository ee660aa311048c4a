import { DISORDER_RULES } from '@/constants/disorders';
import { isAminoAcid } from '@/constants/nutrients';
import type { Disorder, EntityData, TargetNutrient } from '@/types/records';

export type TargetData = EntityData['target'];

/** Both ends are instants. `endedAt` is exclusive, and null while the span is running. */
export interface InstantSpan {
  startedAt: string;
  endedAt: string | null;
}

/** A target that has not been ended. With a `span`, only the entries inside it count. */
export type ActiveTarget = TargetData & { dailyLimit: number; span?: InstantSpan };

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
