import { createFood, createFormula } from '@/__tests__/support/nutritionFixtures';
import { getLibraryFood } from '@/domain/foodLibrary/foodLibrary';
import { canBeFree, isFreeByRule } from '@/domain/nutrition/freeFoods';

const RULE = {
  maxProtein: 0.5,
  maxProduce: { aminoAcid: 'phe', milligrams: 75 },
  exceptions: ['potatoes', 'Cherry'],
};

function createGroupFood(values, group, name = 'Test food') {
  return { ...createFood(values, { name }), group, usdaName: null };
}

test.each([
  ['a banana', getLibraryFood('09040'), true],
  ['sugar', getLibraryFood('19335'), true],
  ['an avocado, above the threshold', getLibraryFood('09037'), false],
  ['food at the protein threshold', createGroupFood({ protein: 0.5, phe: 25 }, null), true],
  ['a vegetable at the threshold', createGroupFood({ protein: 2, phe: 75 }, '1100'), true],
  ['a grain below the produce threshold', createGroupFood({ protein: 1, phe: 50 }, '2000'), false],
  [
    'an exception typed as a plural',
    createGroupFood({ protein: 1, phe: 50 }, '1100', 'Potato'),
    false,
  ],
  [
    'an exception typed as a singular',
    createGroupFood({ protein: 1, phe: 20 }, '0900', 'Cherries'),
    false,
  ],
  ['a dilute formula', { ...createFormula({ protein: 0.4 }), group: null }, false],
])('the rule is applied to %s', (_, food, expected) => {
  expect(isFreeByRule(food, RULE)).toBe(expected);
});

test.each([
  ['aspartame', createFood({ phe: 30 }, { containsAspartame: true }), false],
  ['an unknown value that the profile counts', createFood({ phe: null }), false],
  ['an unknown value that it does not count', createFood({ lys: null }), true],
])('canBeFree evaluates a food with %s', (_, food, expected) => {
  expect(canBeFree(food, ['phe'])).toBe(expected);
});
