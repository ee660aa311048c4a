import fc from 'fast-check';

import { createFood } from '@/__tests__/support/nutritionFixtures';
import { listMissedQueries, readLabelledQueries } from '@/benchmarks/searchQueries';
import { NO_FILTERS } from '@/domain/foodSearch/foodFilters';
import { MAX_RESULT_COUNT } from '@/domain/foodSearch/foodRanker';
import { createFoodSearch } from '@/domain/foodSearch/foodSearch';

const searchFoods = createFoodSearch({ customFoods: [], useCounts: new Map() });

function listNames(query, search = searchFoods, options = {}) {
  return search(query, options).foods.map(({ name }) => name);
}

function createSearchWithFood(name, values = {}) {
  const customFood = { ...createFood(values), id: 'custom', name, group: null, source: 'custom' };
  return createFoodSearch({ customFoods: [customFood], useCounts: new Map() });
}

test('at least 77 of the 80 reference queries have a right result in the top three', () => {
  const findUsdaNames = (query) => searchFoods(query).foods.map(({ usdaName }) => usdaName);

  const missedQueries = listMissedQueries(readLabelledQueries('searchQueries.tsv'), findUsdaNames);

  expect(missedQueries.length).toBeLessThanOrEqual(3);
});

test.each([
  ['the plain food before dishes that contain it', 'milk', 'Whole milk'],
  ['the raw fruit before its products', 'apple', 'Apple'],
  ['an accented query', 'JALAPEÑO', 'Jalapeno pepper'],
  ['words in any order', 'juice apple', 'Apple juice'],
  ['the typed order when two names share their words', 'chocolate milk', 'Chocolate milk'],
  ['several partial words', 'app jui', 'Apple juice'],
  ['swapped letters', 'mlik', 'Whole milk'],
  ['two wrong letters', 'colliflower', 'Cauliflower'],
  ['a misspelled synonym', 'corgette', 'Zucchini'],
  ['a partly typed synonym', 'auberg', 'Eggplant'],
  ['two synonyms in one query', 'tinned sweetcorn', 'Sweet corn'],
  ['a compound typed as two words', 'water melon', 'Watermelon'],
  ['two words typed as one', 'peanutbutter', 'Peanut butter'],
  ['a leading amount', '1 cup rice', 'White rice'],
  ['a leading fraction', '1/2 banana', 'Banana'],
  ['a leading count', '2 bananas', 'Banana'],
  ['a size', 'whole banana', 'Banana'],
  ['a modifier that USDA leaves out', 'green apple', 'Apple'],
])('handles %s', (_, query, expectedName) => {
  expect(listNames(query)[0]).toBe(expectedName);
});

test.each([
  ['boiled pasta', /^Pasta, cooked/],
  ['roasted cauliflower', /^Cauliflower, cooked/],
  ['fried onions', /^Onions, .*(cooked|sauteed)/],
  ['poached egg', /poached/],
])('"%s" leads with the typed method, or else another cooked form', (query, namePattern) => {
  expect(searchFoods(query).foods[0].usdaName).toMatch(namePattern);
});

test('a diet drink does not lead a query that does not ask for one', () => {
  expect(searchFoods('iced tea').foods[0].containsAspartame).toBe(false);
});

test('an unaccented query finds an accented custom food', () => {
  expect(listNames('jalapeno', createSearchWithFood('Jalapeño'))[0]).toBe('Jalapeño');
});

test('a custom food is found in a non-Latin script', () => {
  expect(listNames('хле', createSearchWithFood('Хлеб'))).toEqual(['Хлеб']);
});

test('a custom food ranks before the library', () => {
  expect(listNames('potato', createSearchWithFood('Potato wedges'))[0]).toBe('Potato wedges');
});

test('an often-logged food ranks first', () => {
  const search = createFoodSearch({ customFoods: [], useCounts: new Map([['11672', 3]]) });

  expect(listNames('potato', search)[0]).toBe('Potato pancake');
});

test('an often-logged food does not lead a query that only its description matches', () => {
  const mashedPotatoesWithMilk = '11371';
  const search = createFoodSearch({
    customFoods: [],
    useCounts: new Map([[mashedPotatoesWithMilk, 9]]),
  });

  expect(listNames('milk', search)[0]).toBe('Whole milk');
});

test('retired foods follow every current food', () => {
  const retiredFlags = searchFoods('pop tarts frosted').foods.map(({ isRetired }) => isRetired);

  expect(new Set(retiredFlags).size).toBe(2);
  expect(retiredFlags).toEqual([...retiredFlags].sort());
});

test('filters apply before the results are cut off', () => {
  const { foods } = searchFoods('c', { filters: { group: '1900', isLowProtein: true } });

  expect(foods).toHaveLength(MAX_RESULT_COUNT);
  expect(foods.filter(({ group, per100g }) => group !== '1900' || per100g.protein > 2)).toEqual([]);
});

test('an empty query lists the foods of a group', () => {
  const { foods } = searchFoods('', { filters: { ...NO_FILTERS, group: '0900' } });

  expect(new Set(foods.map(({ group }) => group))).toEqual(new Set(['0900']));
});

test('"low protein" never returns an ordinary high-protein food', () => {
  const { foods } = searchFoods('low protein yogurt');

  expect(foods.filter(({ per100g }) => per100g.protein > 2)).toEqual([]);
});

test('"low protein" finds a specialty food of the profile above the threshold', () => {
  const search = createSearchWithFood('Low-protein bread', { protein: 2.6 });

  expect(listNames('low protein bread', search)[0]).toBe('Low-protein bread');
});

test('a query that no food matches in full gives the closest foods and says so', () => {
  const { foods, match } = searchFoods('strawberry jam');

  expect(match).toBe('closest');
  expect(foods[0].usdaName).toBe('Jams and preserves');
});

test('a dietary word is never left out to find closer foods', () => {
  expect(listNames('pku cheddar')).toEqual([]);
});

test.each(['???', 'qqqqqq', '\u0000', '🍌'])('%j finds nothing', (query) => {
  expect(listNames(query)).toEqual([]);
});

test('any text gives a bounded list without repeats', () => {
  fc.assert(
    fc.property(fc.oneof(fc.string({ maxLength: 200 }), fc.string({ unit: 'binary' })), (query) => {
      const foodIds = searchFoods(query).foods.map(({ id }) => id);
      expect(new Set(foodIds).size).toBe(foodIds.length);
      expect(foodIds.length).toBeLessThanOrEqual(MAX_RESULT_COUNT);
    }),
    { seed: 7, numRuns: 150 },
  );
});
