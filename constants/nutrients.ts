import type { AminoAcid, Meal, Nutrient, TargetNutrient } from '@/types/records';

/** In display order. */
export const AMINO_ACIDS = [
  'phe',
  'tyr',
  'leu',
  'met',
  'ile',
  'lys',
  'val',
  'thr',
  'trp',
] as const satisfies readonly AminoAcid[];

export const NUTRIENTS = ['protein', 'kcal', ...AMINO_ACIDS] as const satisfies readonly Nutrient[];

/** In the order of the rings on Today. */
export const TARGET_NUTRIENTS = [
  'phe_tyr',
  ...AMINO_ACIDS,
  'protein',
  'kcal',
  'formula_protein',
  'fluid',
] as const satisfies readonly TargetNutrient[];

export type NutrientUnit = 'kcal' | 'g' | 'mg' | 'mL';

export const NUTRIENT_UNITS = {
  kcal: 'kcal',
  protein: 'g',
  formula_protein: 'g',
  fluid: 'mL',
  phe_tyr: 'mg',
  ile: 'mg',
  leu: 'mg',
  lys: 'mg',
  met: 'mg',
  phe: 'mg',
  thr: 'mg',
  trp: 'mg',
  tyr: 'mg',
  val: 'mg',
} as const satisfies Record<TargetNutrient, NutrientUnit>;

/** A contribution is rounded to 1 kcal, 0.1 g, 1 mg or 1 mL. */
export const UNIT_DECIMAL_COUNTS: Record<NutrientUnit, number> = { kcal: 0, g: 1, mg: 0, mL: 0 };

export const MEALS = ['breakfast', 'lunch', 'dinner', 'snack'] as const satisfies readonly Meal[];

export function isAminoAcid(nutrient: TargetNutrient): nutrient is AminoAcid {
  return NUTRIENT_UNITS[nutrient] === 'mg' && nutrient !== 'phe_tyr';
}

/** The amino acids that count toward `nutrient`. Protein, energy and fluid have none. */
export function listAminoAcids(nutrient: TargetNutrient): AminoAcid[] {
  if (nutrient === 'phe_tyr') return ['phe', 'tyr'];
  return isAminoAcid(nutrient) ? [nutrient] : [];
}

export function isMeal(value: unknown): value is Meal {
  return MEALS.some((meal) => meal === value);
}

export function mapAminoAcids<Value>(
  getValue: (aminoAcid: AminoAcid) => Value,
): Record<AminoAcid, Value> {
  return {
    ile: getValue('ile'),
    leu: getValue('leu'),
    lys: getValue('lys'),
    met: getValue('met'),
    phe: getValue('phe'),
    val: getValue('val'),
    thr: getValue('thr'),
    trp: getValue('trp'),
    tyr: getValue('tyr'),
  };
}
