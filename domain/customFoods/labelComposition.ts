import { AMINO_ACIDS, mapAminoAcids } from '@/constants/nutrients';
import { getAminoAcidRatios } from '@/domain/foodLibrary/aminoAcidRatios';
import type { AminoAcid, Composition, CustomFood, Provenance } from '@/types/records';

export type FoodLabel = NonNullable<CustomFood['label']>;

/** The settings that decide how a blank amino acid is filled. */
type FoodTraits = Pick<CustomFood, 'group' | 'isFormula' | 'containsAspartame'>;

/** What was typed for `basisGrams` of a food. A blank amino acid is null. */
export type LabelEntry = FoodLabel & FoodTraits;

/** The food being copied or edited, whose estimates and unknown values carry over. */
export type SourceFood = Composition & FoodTraits;

export interface LabelValue {
  /** For `basisGrams` of the food. Null when unknown. */
  value: number | null;
  provenance: Provenance;
}

/** Half of the 0.5 g that a label may round to 0. */
export const TRACE_PROTEIN_GRAMS = 0.25;
/** The clinics' rule, in mg per g of protein. */
const PHENYLALANINE_RATIO = 50;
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

/** Milligrams per gram of protein, or null for a value that stays unknown. */
function getRatio(entry: LabelEntry, aminoAcid: AminoAcid, source?: SourceFood): number | null {
  if (!canEstimate(entry, aminoAcid)) return null;
  if (source && hasSameTraits(source, entry)) {
    const { [aminoAcid]: milligrams, protein } = source.per100g;
    if (milligrams === null) return null;
    if (source.provenance[aminoAcid] === 'estimated' && protein > 0) return milligrams / protein;
  }
  return aminoAcid === 'phe' ? PHENYLALANINE_RATIO : getAminoAcidRatios(entry.group)[aminoAcid];
}

/** The typed value of `aminoAcid`, or what a blank field stands for. */
export function resolveAminoAcid(
  entry: LabelEntry,
  aminoAcid: AminoAcid,
  source?: SourceFood,
): LabelValue {
  const typedValue = entry.values[aminoAcid];
  if (typedValue !== null) return { value: typedValue, provenance: 'reported' };

  const ratio = getRatio(entry, aminoAcid, source);
  if (ratio === null) return UNKNOWN_VALUE;
  const proteinGrams = getProteinGrams(entry);
  if (proteinGrams > 0) return { value: ratio * proteinGrams, provenance: 'estimated' };
  return entry.zeroProtein === 'none' ? { value: 0, provenance: 'reported' } : UNKNOWN_VALUE;
}

/** Values are not rounded, so that a portion of `basisGrams` gives back the typed numbers. */
export function createLabelComposition(entry: LabelEntry, source?: SourceFood): Composition {
  const scale = 100 / entry.basisGrams;
  const protein = getProteinGrams(entry) * scale;
  const aminoAcids = mapAminoAcids((key) => resolveAminoAcid(entry, key, source));
  const keepsEstimatedProtein =
    source?.provenance.protein === 'estimated' && source.per100g.protein === protein;

  return {
    per100g: {
      kcal: entry.values.kcal * scale,
      protein,
      ...mapAminoAcids((key) => {
        const { value } = aminoAcids[key];
        return value === null ? null : value * scale;
      }),
    },
    provenance: {
      protein: hasTraceProtein(entry) || keepsEstimatedProtein ? 'estimated' : 'reported',
      ...mapAminoAcids((key) => aminoAcids[key].provenance),
    },
    formulaProtein: entry.isFormula ? protein : 0,
    isFormula: entry.isFormula,
    containsAspartame: entry.containsAspartame,
  };
}
