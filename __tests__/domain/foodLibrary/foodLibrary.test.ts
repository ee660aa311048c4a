import buildReport from '@/assets/foodLibrary/buildReport.json';
import { FOOD_GROUP_CODES } from '@/constants/foodGroups';
import { AMINO_ACIDS } from '@/constants/nutrients';
import { getAminoAcidRatios } from '@/domain/foodLibrary/aminoAcidRatios';
import { getLibraryFood, loadLibraryRows } from '@/domain/foodLibrary/foodLibrary';
import { decodeFood, encodeFood } from '@/domain/foodLibrary/libraryRow';
import { API_LIMITS } from '@/types/apiLimits';

const foods = loadLibraryRows().map(decodeFood);

function listOffenders(isOffender) {
  return foods.filter(isOffender).map(({ id, usdaName }) => `${id} ${usdaName}`);
}

test('the library has over 10,000 foods, each found by its ID', () => {
  expect(foods.length).toBeGreaterThan(10_000);
  expect(listOffenders(({ id }) => getLibraryFood(id)?.id !== id)).toEqual([]);
});

test.each(['', '00000', '99999', 'recipe:1'])('ID %j finds no food', (foodId) => {
  expect(getLibraryFood(foodId)).toBeUndefined();
});

test('a raw banana has USDA’s values', () => {
  expect(getLibraryFood('09040')).toMatchObject({
    usdaName: 'Bananas, raw',
    per100g: {
      kcal: 89,
      protein: 1.09,
      ile: 28,
      leu: 68,
      lys: 50,
      met: 8,
      phe: 49,
      val: 47,
      thr: 28,
      trp: 9,
      tyr: 9,
    },
    provenance: { phe: 'reported' },
  });
});

test('a row survives decoding and encoding', () => {
  expect(foods.map(encodeFood)).toEqual(loadLibraryRows());
});

test('a value is null exactly when it is unknown', () => {
  const isInconsistent = ({ per100g, provenance }) =>
    AMINO_ACIDS.some((key) => (per100g[key] === null) !== (provenance[key] === 'unknown'));

  expect(listOffenders(isInconsistent)).toEqual([]);
});

test('no food with protein has an amino acid of 0', () => {
  const hasFalseZero = ({ per100g }) =>
    per100g.protein > 0 && AMINO_ACIDS.some((key) => per100g[key] === 0);

  expect(listOffenders(hasFalseZero)).toEqual([]);
});

test('no phenylalanine value is under 15 mg per g of protein, rounding aside', () => {
  const isTooLow = ({ per100g }) =>
    per100g.phe !== null && per100g.phe + 0.5 < 15 * per100g.protein;

  expect(listOffenders(isTooLow)).toEqual([]);
});

test('no bread passes for a low-protein food', () => {
  const isFalselyLow = ({ name, group, per100g }) =>
    group === '1800' && /bread$|buns?$/i.test(name) && per100g.protein < 2;

  expect(listOffenders(isFalselyLow)).toEqual([]);
});

test.each([
  ['whole-wheat bread', '18075'],
  ['coffee with milk', '14179'],
])('%s has at least 40 mg of phenylalanine per g of protein', (_, foodId) => {
  const { phe, protein } = getLibraryFood(foodId).per100g;

  expect(phe / protein).toBeGreaterThanOrEqual(40);
});

test('only Equal has both aspartame and a phenylalanine value', () => {
  const foodIds = foods
    .filter((food) => food.containsAspartame && food.per100g.phe !== null)
    .map(({ id }) => id);

  expect(foodIds).toEqual(['19337']);
});

test('every food has a known group and text that the server accepts', () => {
  const isInvalid = ({ name, group, servings }) =>
    !FOOD_GROUP_CODES.includes(group) ||
    [name, ...servings.map(({ label }) => label)].some(
      (text) => text.trim() === '' || text.length > API_LIMITS.maxNameLength,
    );

  expect(listOffenders(isInvalid)).toEqual([]);
});

test('no name is in USDA’s capitals', () => {
  expect(listOffenders(({ name }) => /[A-Z]{5}/.test(name))).toEqual([]);
});

test('the committed estimates meet their error targets', () => {
  const { medianErrorPercent, underestimatedPercent } = buildReport.holdOut.phe.allFoods;

  expect(medianErrorPercent).toBeLessThanOrEqual(5);
  expect(underestimatedPercent).toBeLessThanOrEqual(2.5);
});

test('a group has its own ratios, and an unknown group has the library’s', () => {
  expect(getAminoAcidRatios('0900').lys).toBeLessThan(getAminoAcidRatios(null).lys);
  expect(getAminoAcidRatios('9999')).toEqual(getAminoAcidRatios(null));
});
