import type { Food } from '@/types/food';
import type { AminoAcid, Composition, Schemas } from '@/types/records';

export type FreeFoodRule = Schemas['FreeFoodRule'];

/** USDA's groups for fruits and for vegetables. */
const PRODUCE_GROUPS = ['0900', '1100'];

/** `aminoAcids` are the profile's. An unknown one, or aspartame, could hide any amount. */
export function canBeFree(food: Composition, aminoAcids: readonly AminoAcid[]): boolean {
  return (
    !food.containsAspartame && aminoAcids.every((aminoAcid) => food.per100g[aminoAcid] !== null)
  );
}

/** A plural also matches its singular. A wider match is the safe error: the food then counts. */
function isException(food: Food, exceptions: readonly string[]): boolean {
  const names = [food.name, food.description, food.usdaName].join(' ').toLowerCase();
  return exceptions.some((word) => names.includes(word.toLowerCase().replace(/(ie|e)?s$|y$/, '')));
}

/** Formula always counts, and so does a food whose values are not truly per 100 g. */
export function isFreeByRule(food: Food, rule: FreeFoodRule): boolean {
  if (food.isFormula || food.isWeightNominal || isException(food, rule.exceptions)) return false;
  const { maxProtein, maxProduce } = rule;
  if (maxProtein !== null && food.per100g.protein <= maxProtein) return true;
  if (maxProduce === null || !PRODUCE_GROUPS.includes(food.group ?? '')) return false;
  return (food.per100g[maxProduce.aminoAcid] ?? Infinity) <= maxProduce.milligrams;
}
