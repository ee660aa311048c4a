import { NUTRIENT_UNITS } from '@/constants/nutrients';
import type { Composition, Portion, Provenance, Target, TargetNutrient } from '@/types/records';
import { roundDecimal } from '@/utils/rounding';

import { type Amount, getDecimalCount, subtractExactly, sumAmounts, ZERO_AMOUNT } from './amounts';

/** `protein` is the sum of `natural_protein` and `formula_protein`. */
export type IntakeNutrient = TargetNutrient | 'natural_protein';

/** The settings of a target that decide what counts toward it. */
export type CountingRule = Pick<Target, 'kind' | 'includesFormula'>;

const UNKNOWN_AMOUNT: Amount = { ...ZERO_AMOUNT, hasUnknown: true };

function scaleValue(
  per100g: number | null,
  grams: number,
  nutrient: TargetNutrient,
  provenance: Provenance,
): Amount {
  if (per100g === null || provenance === 'unknown') return UNKNOWN_AMOUNT;
  const value = roundDecimal((per100g * grams) / 100, getDecimalCount(nutrient));
  const isEstimated = provenance === 'estimated';
  return { value, estimatedValue: isEstimated ? value : 0, isEstimated, hasUnknown: false };
}

export function getNaturalProteinPer100g(food: Composition): number {
  return Math.max(0, subtractExactly(food.per100g.protein, food.formulaProtein));
}

/** What `grams` of `food` contain, rounded to 1 kcal, 0.1 g, 1 mg or 1 mL. Only a liquid is fluid. */
export function getContribution(
  food: Composition,
  grams: number,
  nutrient: IntakeNutrient,
): Amount {
  switch (nutrient) {
    case 'kcal':
      return scaleValue(food.per100g.kcal, grams, nutrient, 'reported');
    case 'formula_protein':
      return scaleValue(food.formulaProtein, grams, nutrient, 'reported');
    case 'natural_protein':
      return scaleValue(getNaturalProteinPer100g(food), grams, 'protein', food.provenance.protein);
    case 'protein':
      return sumAmounts([
        getContribution(food, grams, 'natural_protein'),
        getContribution(food, grams, 'formula_protein'),
      ]);
    case 'phe_tyr':
      return sumAmounts([getContribution(food, grams, 'phe'), getContribution(food, grams, 'tyr')]);
    case 'fluid':
      return scaleValue(food.density ? 100 / food.density : 0, grams, nutrient, 'reported');
    default:
      return scaleValue(food.per100g[nutrient], grams, nutrient, food.provenance[nutrient]);
  }
}

/** The sum of the rounded contributions of all `portions`, counted or not. */
export function sumContributions(portions: readonly Portion[], nutrient: IntakeNutrient): Amount {
  return sumAmounts(
    portions.map(({ snapshot, grams }) => getContribution(snapshot, grams, nutrient)),
  );
}

/** Formula protein counts as protein only for a target with `includesFormula`. */
export function getCountedNutrient(
  nutrient: TargetNutrient,
  rule?: CountingRule | null,
): IntakeNutrient {
  return nutrient === 'protein' && !rule?.includesFormula ? 'natural_protein' : nutrient;
}

/** Protein and the amino acids: what a low-protein diet restricts. */
export function isRestrictedNutrient(nutrient: TargetNutrient): boolean {
  return nutrient === 'protein' || NUTRIENT_UNITS[nutrient] === 'mg';
}

/** An uncounted food stays out of every limit, but its energy, formula and fluid still reach a goal. */
export function isCountedToward(
  portion: Portion,
  nutrient: TargetNutrient,
  rule?: CountingRule | null,
): boolean {
  if (portion.snapshot.isCounted) return true;
  return !isRestrictedNutrient(nutrient) && rule?.kind !== 'limit';
}

/** The total that is compared with a target for `nutrient`. Every screen and report uses it. */
export function getCountedTotal(
  portions: readonly Portion[],
  nutrient: TargetNutrient,
  rule?: CountingRule | null,
): Amount {
  const countedPortions = portions.filter((portion) => isCountedToward(portion, nutrient, rule));
  return sumContributions(countedPortions, getCountedNutrient(nutrient, rule));
}

/** What `getCountedTotal` leaves out because the clinic does not count those foods. */
export function getUncountedTotal(
  portions: readonly Portion[],
  nutrient: TargetNutrient,
  rule?: CountingRule | null,
): Amount {
  const uncountedPortions = portions.filter((portion) => !isCountedToward(portion, nutrient, rule));
  return sumContributions(uncountedPortions, getCountedNutrient(nutrient, rule));
}
