import { DISORDER_RULES } from '@/constants/disorders';
import { AMINO_ACIDS } from '@/constants/nutrients';
import { SUBTYPE_AMINO_ACIDS } from '@/constants/subtypes';
import { type Disease, getSubtype } from '@/domain/emergencyCard/subtypes';
import type { AminoAcid, ExchangeNutrient } from '@/types/records';

/** An organic acidemia without a listed subtype could restrict those of any subtype. */
function listOptionalAminoAcids(disease: Disease): readonly AminoAcid[] {
  if (disease.disorder !== 'OA') return DISORDER_RULES[disease.disorder].optionalAminoAcids;
  const subtype = getSubtype(disease);
  const aminoAcids =
    (subtype && SUBTYPE_AMINO_ACIDS[subtype]) ?? Object.values(SUBTYPE_AMINO_ACIDS).flat();
  return AMINO_ACIDS.filter((aminoAcid) => aminoAcids.includes(aminoAcid));
}

/** What clinics usually limit for the disorder, the commonest first. Protein is always last. */
export function listMainLimits({ disorder }: Disease): ExchangeNutrient[] {
  const { requiredAminoAcids } = DISORDER_RULES[disorder];
  return [...(disorder === 'TYR' ? (['phe_tyr'] as const) : []), ...requiredAminoAcids, 'protein'];
}

/** The limits that concern a disease, in the order in which forms offer them. */
export function listOfferedLimits(disease: Disease): ExchangeNutrient[] {
  return [...listMainLimits(disease), ...listOptionalAminoAcids(disease)];
}
