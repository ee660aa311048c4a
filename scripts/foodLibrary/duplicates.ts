import { getNameTokens, RELEASES, type SourceFood } from './sourceFood';

/** Words that USDA added or dropped when it renamed foods between releases. */
const IGNORED_TOKENS = new Set(
  'and the of a usda inc company brand beverage cereal ready to eat entree kraft nestle bone in boneless'.split(
    ' ',
  ),
);
const MIN_NAME_SIMILARITY = 0.6;

function getJaccardSimilarity(left: Set<string>, right: Set<string>): number {
  const sharedCount = [...left].filter((token) => right.has(token)).length;
  return sharedCount / (left.size + right.size - sharedCount);
}

function comparePriority(left: SourceFood, right: SourceFood): number {
  return (
    RELEASES.indexOf(left.release) - RELEASES.indexOf(right.release) ||
    Number('phe' in right.aminoAcids) - Number('phe' in left.aminoAcids) ||
    left.id.localeCompare(right.id)
  );
}

/**
 * Keeps the newest of the foods that share a name. A retired food is also dropped when a kept food
 * has the same energy, protein and fat under a similar name. The result is sorted by ID.
 */
export function removeDuplicates(foods: SourceFood[]): SourceFood[] {
  const seenNames = new Set<string>();
  const tokenSetsByNutrients = new Map<string, Set<string>[]>();

  const uniqueFoods = [...foods].sort(comparePriority).filter((food) => {
    const tokens = getNameTokens(food.usdaName);
    const tokenSet = new Set(tokens.filter((token) => !IGNORED_TOKENS.has(token)));
    // Order tells current foods apart, such as "lean meat 85%, fat 15%" from its permutations.
    const orderedName = tokens.join(' ');
    const unorderedName = [...tokenSet].sort().join('|');
    const nutrientKey = [food.kcal, food.protein, food.fat].join();
    const tokenSets = tokenSetsByNutrients.get(nutrientKey) ?? [];

    const isDuplicate =
      food.release === 'SR28'
        ? seenNames.has(orderedName)
        : seenNames.has(unorderedName) ||
          tokenSets.some((other) => getJaccardSimilarity(tokenSet, other) >= MIN_NAME_SIMILARITY);
    if (isDuplicate) return false;

    seenNames.add(orderedName).add(unorderedName);
    tokenSetsByNutrients.set(nutrientKey, [...tokenSets, tokenSet]);
    return true;
  });
  return uniqueFoods.sort((left, right) => left.id.localeCompare(right.id));
}
