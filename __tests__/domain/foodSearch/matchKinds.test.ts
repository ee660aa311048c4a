import { createFood } from '@/__tests__/support/nutritionFixtures';
import { listMissedQueries, readLabelledQueries, readNames } from '@/benchmarks/searchQueries';
import { createFoodSearch } from '@/domain/foodSearch/foodSearch';

const searchFoods = createFoodSearch({ customFoods: [], useCounts: new Map() });

function createSearchWithFood(name) {
  const customFood = { ...createFood(), id: 'custom', name, group: null, source: 'custom' };
  return createFoodSearch({ customFoods: [customFood], useCounts: new Map() });
}

test.each([
  ['a food', 'banana', 'exact'],
  ['a food being typed', 'sweet pot', 'exact'],
  ['another name for the same food', 'courgette', 'exact'],
  ['a brand that the library has', 'similac', 'exact'],
  ['a brand that a generic food stands in for', 'wotsits', 'closest'],
  ['a food that a similar one stands in for', 'crumpet', 'closest'],
  ['a brand with one food word', 'Skinny pop', 'closest'],
  ['words scattered through another food', 'real foods', 'closest'],
  ['a substitute, beside a food that contains the staple', 'oat milk', 'closest'],
  ['a kind of a staple', 'skim milk', 'exact'],
  ['a brand two letters from a rare food', 'Quavers', 'none'],
  ['a short brand one letter from a food', 'Skips', 'none'],
])('%s, "%s", is matched as %s', (_, query, expected) => {
  expect(searchFoods(query).match).toBe(expected);
});

test.each([
  ['brocolli', 'broccoli'],
  ['ornage juice', 'orange juice'],
  ['stawberries', 'strawberries'],
])('"%s" says that it searched for "%s"', (query, correctedQuery) => {
  expect(searchFoods(query)).toMatchObject({ match: 'corrected', correctedQuery });
});

test('at most 1 in 20 absent products is an exact match', () => {
  const names = readNames('absentProducts.txt');

  const exactNames = names.filter((name) => searchFoods(name).match === 'exact');

  expect(exactNames.length).toBeLessThanOrEqual(names.length / 20);
});

test('typos still find their food', () => {
  const findUsdaNames = (query) => searchFoods(query).foods.map(({ usdaName }) => usdaName);

  expect(listMissedQueries(readLabelledQueries('typos.tsv'), findUsdaNames)).toEqual(['hunny']);
});

test.each([
  ['Pro-Phree', 'formula'],
  ['prophree', 'formula'],
  ['Phenex-2', 'formula'],
  ['PKU cooler 15 orange', 'formula'],
  ['lophl', 'formula'],
  ['Aproten', 'lowProtein'],
  ['loprofn', 'lowProtein'],
  ['Nutricia Loprofin pasta', 'lowProtein'],
  ['Cambrooke', 'lowProtein'],
  ['pku bread', 'lowProtein'],
  ['low protein bread', 'lowProtein'],
  ['lowpro pasta', 'lowProtein'],
  ['lo pro pasta', 'lowProtein'],
  ['low phe bread', 'lowProtein'],
  ['no protein milk', 'lowProtein'],
  ['LP bread', 'lowProtein'],
  ['protein-free formula', 'formula'],
])('"%s" is recognized as %s, and matches no ordinary food', (query, kind) => {
  expect(searchFoods(query)).toMatchObject({ match: 'none', foods: [], specialty: { kind } });
});

test('the ordinary form of a low-protein product is kept apart', () => {
  const { ordinaryFoods } = searchFoods('Promin pasta').specialty;

  expect(ordinaryFoods[0].usdaName).toMatch(/^Pasta/);
});

test.each(['low protein apple', 'low protein snacks'])('"%s" filters the library', (query) => {
  const { foods } = searchFoods(query);

  expect(Math.max(...foods.map(({ per100g }) => per100g.protein))).toBeLessThanOrEqual(2);
  expect(foods).not.toEqual([]);
});

test.each([
  ['promin pasta', 'exact'],
  ['promin psata', 'corrected'],
  ['promin bread', 'none'],
])('with the profile’s own Promin pasta, "%s" is matched as %s', (query, expected) => {
  expect(createSearchWithFood('Promin pasta')(query).match).toBe(expected);
});
