import { selectReportedAminoAcids } from './reportedAminoAcids';
import { getNameTokens, type SourceFood } from './sourceFood';
import { isProteinMissing } from './zeroProtein';

/** Chicken in SR24 and goose in SR28. */
const REASSIGNED_IDS = new Set(['05111']);
const EXCLUDED_IDS = new Set([
  // A phenylalanine-reduced formula without amino acid values, which no estimate would fit.
  '03810',
  '03811',
  // Protein fell to 0 between the releases, so one of them is wrong.
  '14309',
  '14315',
]);
/** One retired food, a drink mix, has an NDB prefix that SR28 does not use. */
const FALLBACK_GROUP = '1400';

function getGroupKeys({ id, usdaName }: SourceFood): string[] {
  const prefix = id.slice(0, 2);
  return [`${prefix} ${getNameTokens(usdaName)[0]}`, prefix];
}

/** Infers a group from the SR28 foods with the same NDB prefix and, if any, the same first word. */
function createGroupInference(sr28Foods: SourceFood[]): (food: SourceFood) => string {
  const countsByKey = new Map<string, Map<string, number>>();
  for (const food of sr28Foods) {
    for (const key of getGroupKeys(food)) {
      const counts = countsByKey.get(key) ?? new Map<string, number>();
      countsByKey.set(key, counts.set(food.group, (counts.get(food.group) ?? 0) + 1));
    }
  }
  return (food) => {
    const counts = getGroupKeys(food)
      .map((key) => countsByKey.get(key))
      .find(Boolean);
    return [...(counts ?? [])].sort((left, right) => right[1] - left[1])[0]?.[0] ?? FALLBACK_GROUP;
  };
}

/** Joins the releases on NDB number. SR28 wins; SR24 adds amino acids, servings and retired foods. */
export function joinReleases(sr28Foods: SourceFood[], sr24Foods: SourceFood[]): SourceFood[] {
  const sr24FoodsById = new Map(
    sr24Foods.filter(({ id }) => !REASSIGNED_IDS.has(id)).map((food) => [food.id, food]),
  );
  const currentFoods = sr28Foods.map((food) => {
    const sr24Food = sr24FoodsById.get(food.id);
    if (!sr24Food) return food;
    return {
      ...food,
      aminoAcids: selectReportedAminoAcids({ ...sr24Food, group: food.group }, food.protein),
      servings: [...food.servings, ...sr24Food.servings],
    };
  });

  const currentIds = new Set(sr28Foods.map(({ id }) => id));
  const inferGroup = createGroupInference(sr28Foods);
  const retiredFoods = sr24Foods
    .filter(({ id }) => !currentIds.has(id))
    .map((food) => ({ ...food, group: inferGroup(food) }))
    .map((food) => ({ ...food, aminoAcids: selectReportedAminoAcids(food, food.protein) }));

  return [...currentFoods, ...retiredFoods]
    .filter((food) => !EXCLUDED_IDS.has(food.id) && !isProteinMissing(food))
    .map((food) => ({ ...food, usdaName: food.usdaName.replace(/\s+/g, ' ').trim() }));
}
