import { AMINO_ACIDS } from '@/constants/nutrients';

import type { ReportedAminoAcids, SourceFood } from './sourceFood';
import { isSweetenerIncluded } from './sweeteners';

/** No real protein has less; lower values are unit or transcription errors. */
const MINIMUM_PHE_MG_PER_GRAM = 15;
/** The six amino acids make up about a third of a protein. */
const MAXIMUM_TOTAL_MG_PER_GRAM = 600;

function isPlausible({ id, protein, aminoAcids }: SourceFood): boolean {
  if (isSweetenerIncluded(id)) return true;
  const total = Object.values(aminoAcids).reduce((sum, milligrams) => sum + milligrams, 0);
  const isPheTooLow = (aminoAcids.phe ?? Infinity) < MINIMUM_PHE_MG_PER_GRAM * protein;
  return !isPheTooLow && total <= MAXIMUM_TOTAL_MG_PER_GRAM * protein;
}

/** Returns the usable amino acids of `sr24Food`, scaled to `protein` grams per 100 g. */
export function selectReportedAminoAcids(
  sr24Food: SourceFood,
  protein: number,
): ReportedAminoAcids {
  if (sr24Food.protein === 0 && protein === 0) return sr24Food.aminoAcids;
  if (sr24Food.protein === 0 || protein === 0 || !isPlausible(sr24Food)) return {};

  const scaledValues: ReportedAminoAcids = {};
  for (const aminoAcid of AMINO_ACIDS) {
    const milligrams = sr24Food.aminoAcids[aminoAcid];
    // In a food with protein, 0 stands for a missing value.
    if (milligrams) scaledValues[aminoAcid] = (milligrams * protein) / sr24Food.protein;
  }
  return scaledValues;
}
