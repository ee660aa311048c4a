import { AMINO_ACIDS } from '@/constants/nutrients';
import { getSum } from '@/utils/math';

import type { ReportedAminoAcids, SourceFood } from './sourceFood';
import { isSweetenerIncluded } from './sweeteners';

/** In mg per g of protein. Lower values are unit, transcription or laboratory errors. */
const MIN_RATIOS = { phe: 15, leu: 10, val: 10, thr: 10, met: 0, ile: 0, lys: 0, trp: 0, tyr: 0 };
/** Animal, grain and legume proteins vary less than those of produce and gelatin. */
const MIN_STAPLE_RATIOS = { ...MIN_RATIOS, phe: 30, met: 5, tyr: 10 };
/** Dairy, meats, fish, cereals, legumes, baked goods, grains, meals and snacks. */
const STAPLE_GROUPS = new Set(
  '0100 0500 0700 0800 1000 1300 1500 1600 1700 1800 2000 2200 2500'.split(' '),
);
/** Per 100 g. Refined starches such as tapioca have less. */
const MIN_STAPLE_PROTEIN_GRAMS = 1;
/** The nine amino acids make up under half of a protein. */
const MAX_TOTAL_MG_PER_GRAM = 800;

function getMinimumRatios({ group, protein }: SourceFood): typeof MIN_RATIOS {
  const isStaple = STAPLE_GROUPS.has(group) && protein >= MIN_STAPLE_PROTEIN_GRAMS;
  return isStaple ? MIN_STAPLE_RATIOS : MIN_RATIOS;
}

/** An analysis with too little phenylalanine is usually too low in the others as well. */
function isPlausible(food: SourceFood): boolean {
  const { id, protein, aminoAcids } = food;
  if (isSweetenerIncluded(id)) return true;
  const total = getSum(Object.values(aminoAcids));
  const isPheTooLow = (aminoAcids.phe ?? Infinity) < getMinimumRatios(food).phe * protein;
  return !isPheTooLow && total <= MAX_TOTAL_MG_PER_GRAM * protein;
}

/** Returns the usable amino acids of `sr24Food`, scaled to `protein` grams per 100 g. */
export function selectReportedAminoAcids(
  sr24Food: SourceFood,
  protein: number,
): ReportedAminoAcids {
  if (sr24Food.protein === 0 || protein === 0 || !isPlausible(sr24Food)) return {};

  const minimumRatios = getMinimumRatios(sr24Food);
  const scaledValues: ReportedAminoAcids = {};
  for (const aminoAcid of AMINO_ACIDS) {
    const milligrams = sr24Food.aminoAcids[aminoAcid];
    // In a food with protein, 0 stands for a missing value.
    if (milligrams && milligrams >= minimumRatios[aminoAcid] * sr24Food.protein) {
      scaledValues[aminoAcid] = (milligrams * protein) / sr24Food.protein;
    }
  }
  return scaledValues;
}
