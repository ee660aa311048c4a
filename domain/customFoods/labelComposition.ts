import { AMINO_ACIDS, mapAminoAcids } from '@/constants/nutrients';
import { getAminoAcidRatios } from '@/domain/foodLibrary/aminoAcidRatios';
import type { FoodMeasure } from '@/domain/nutrition/portionUnits';
import type { AminoAcid, Composition, CustomFood, Provenance } from '@/types/records';

import { TRACE_PROTEIN_GRAMS } from './traceProtein';

export type FoodLabel = NonNullable<CustomFood['label']>;

/** The settings that decide how a blank amino acid is filled. */
type FoodTraits = Pick<CustomFood, 'group' | 'isFormula' | 'containsAspartame'>;

/** What was typed for `basisGrams` of a food. Blank calories and amino acids are null. */
export type LabelEntry = FoodLabel & FoodTraits;

/** The food being copied or edited, whose estimates and unknown values carry over. */
export type SourceFood = Composition &
  FoodTraits &
  Partial<Pick<CustomFood, 'label' | 'servingRenames'>>;

export interface LabelValue {
  /** For `basisGrams` of the food. Null when unknown. */
  value: number | null;
  provenance: Provenance;
}

/** The clinics' rule, in mg per g of protein. */
const PHENYLALANINE_RATIO = 50;
/** Release 1.0 stored none of these. */
const LATER_AMINO_ACIDS: readonly AminoAcid[] = ['thr', 'trp', 'tyr'];
const UNKNOWN_VALUE: LabelValue = { value: null, provenance: 'unknown' };

export function canEstimate(traits: FoodTraits, aminoAcid: AminoAcid): boolean {
  return !traits.isFormula && !(traits.containsAspartame && aminoAcid === 'phe');
}

function hasSameTraits(left: FoodTraits, right: FoodTraits): boolean {
  return (
    left.group === right.group &&
    left.isFormula === right.isFormula &&
    left.containsAspartame === right.containsAspartame
  );
}

/** True when a blank amino acid depends on whether 0 g of protein is none or a trace. */
export function needsZeroProteinAnswer(entry: LabelEntry): boolean {
  return (
    entry.values.protein === 0 &&
    AMINO_ACIDS.some((key) => entry.values[key] === null && canEstimate(entry, key))
  );
}

function hasTraceProtein(entry: LabelEntry): boolean {
  return needsZeroProteinAnswer(entry) && entry.zeroProtein === 'trace';
}

function getProteinGrams(entry: LabelEntry): number {
  return hasTraceProtein(entry)
    ? Math.min(TRACE_PROTEIN_GRAMS, entry.basisGrams)
    : entry.values.protein;
}

export function isFromRelease1({ per100g }: Composition): boolean {
  return LATER_AMINO_ACIDS.every((key) => per100g[key] === null);
}

/** A label from release 1.0 lacks these only because its form did not have them. */
function listUnaskedAminoAcids(food: SourceFood): readonly AminoAcid[] {
  return food.label && isFromRelease1(food) ? LATER_AMINO_ACIDS : [];
}

/** The milligrams per gram of protein at which a blank amino acid is estimated. */
export function getEstimationRatio(aminoAcid: AminoAcid, group: string | null): number {
  return aminoAcid === 'phe' ? PHENYLALANINE_RATIO : getAminoAcidRatios(group)[aminoAcid];
}

/** Milligrams per gram of protein, or null for a value that stays unknown. */
function getRatio(entry: LabelEntry, aminoAcid: AminoAcid, source?: SourceFood): number | null {
  if (!canEstimate(entry, aminoAcid)) return null;
  if (source && hasSameTraits(source, entry)) {
    const { [aminoAcid]: milligrams, protein } = source.per100g;
    if (milligrams === null && !listUnaskedAminoAcids(source).includes(aminoAcid)) return null;
    const isEstimated = source.provenance[aminoAcid] === 'estimated';
    if (milligrams !== null && isEstimated && protein > 0) return milligrams / protein;
  }
  return getEstimationRatio(aminoAcid, entry.group);
}

/** The typed value of `aminoAcid`, or what a blank field stands for. */
export function resolveAminoAcid(
  entry: LabelEntry,
  aminoAcid: AminoAcid,
  source?: SourceFood,
): LabelValue {
  const typedValue = entry.values[aminoAcid];
  if (typedValue !== null) {
    const isBounded = entry.boundedNutrients.includes(aminoAcid);
    return { value: typedValue, provenance: isBounded ? 'estimated' : 'reported' };
  }

  const ratio = getRatio(entry, aminoAcid, source);
  if (ratio === null) return UNKNOWN_VALUE;
  const proteinGrams = getProteinGrams(entry);
  if (proteinGrams > 0) return { value: ratio * proteinGrams, provenance: 'estimated' };
  return entry.zeroProtein === 'none' ? { value: 0, provenance: 'reported' } : UNKNOWN_VALUE;
}

/** A label by volume gives no weight, so unless `source` has a density, 1 mL counts as 1 g. */
export function getLabelMeasure(
  basisUnit: FoodLabel['basisUnit'],
  source?: SourceFood,
): FoodMeasure {
  const density = source && !source.isWeightNominal ? source.density : null;
  return density === null && basisUnit === 'mL'
    ? { density: 1, isWeightNominal: true }
    : { density, isWeightNominal: false };
}

/** Values are not rounded, so that a portion of `basisGrams` gives back the typed numbers. */
export function createLabelComposition(entry: LabelEntry, source?: SourceFood): Composition {
  const scale = 100 / entry.basisGrams;
  const protein = getProteinGrams(entry) * scale;
  const aminoAcids = mapAminoAcids((key) => resolveAminoAcid(entry, key, source));
  const scaleValue = (value: number | null): number | null => value && value * scale;
  const isProteinEstimated =
    hasTraceProtein(entry) ||
    entry.boundedNutrients.includes('protein') ||
    (source?.provenance.protein === 'estimated' && source.per100g.protein === protein);

  return {
    ...getLabelMeasure(entry.basisUnit, source),
    per100g: {
      kcal: scaleValue(entry.values.kcal),
      protein,
      ...mapAminoAcids((key) => scaleValue(aminoAcids[key].value)),
    },
    provenance: {
      protein: isProteinEstimated ? 'estimated' : 'reported',
      ...mapAminoAcids((key) => aminoAcids[key].provenance),
    },
    formulaProtein: entry.isFormula ? protein : 0,
    isFormula: entry.isFormula,
    containsAspartame: entry.containsAspartame,
  };
}

/** Estimates the amino acids that the form did not have when `food` was saved. */
export function completeLabelFood(food: CustomFood): CustomFood {
  const aminoAcids = listUnaskedAminoAcids(food);
  if (!food.label || aminoAcids.length === 0) return food;
  const estimates = createLabelComposition({ ...food, ...food.label }, food);
  const completedFood = {
    ...food,
    per100g: { ...food.per100g },
    provenance: { ...food.provenance },
  };
  for (const aminoAcid of aminoAcids) {
    completedFood.per100g[aminoAcid] = estimates.per100g[aminoAcid];
    completedFood.provenance[aminoAcid] = estimates.provenance[aminoAcid];
  }
  return completedFood;
}
