import fc from 'fast-check';

import { createFood, createPortion } from '@/__tests__/support/nutritionFixtures';
import { createMixFood, SAMPLE_FOODS } from '@/dev/seed/foods';
import { createSamplePortion } from '@/dev/seed/sampleRecords';
import { createMixFormSchema, createMixInput } from '@/domain/customFoods/mixForm';
import { getContribution } from '@/domain/nutrition/contribution';

import { getErrors } from './fixtures';

const WHOLE_MILK = '01077';
const VEGETABLES = createFood({ phe: 60, protein: 1.5, kcal: 40 });

function createInput(overrides = {}) {
  const ingredients = [createPortion(VEGETABLES, 1000)];
  return {
    name: 'Stew',
    ingredients,
    finishedGrams: '',
    finishedMilliliters: '',
    servingCount: '',
    ...overrides,
  };
}

function parseMix(overrides = {}) {
  return createMixFood('id', createInput(overrides));
}

test('100 g of a dish that cooked down from 1000 g to 600 g has 100 mg, not 60', () => {
  expect(getContribution(parseMix({ finishedGrams: '600' }), 100, 'phe').value).toBe(100);
});

test('without a finished weight, the ingredients’ weight is used', () => {
  expect(getContribution(parseMix(), 100, 'phe').value).toBe(60);
});

test('the servings are equal shares of the finished weight', () => {
  expect(parseMix({ finishedGrams: '600', servingCount: '4' }).servings).toEqual([
    { label: '1 of 4 servings', grams: 150 },
    { label: 'Whole batch', grams: 600 },
  ]);
});

test('a batch too heavy for one entry is not offered as a serving', () => {
  expect(parseMix({ finishedGrams: '6000' }).servings).toEqual([]);
});

test('a bottle of formula and milk keeps the two kinds of protein apart', () => {
  const bottle = parseMix({
    ingredients: [
      createSamplePortion(SAMPLE_FOODS.formulaPowder, 25),
      createSamplePortion(WHOLE_MILK, 100),
    ],
  });

  expect(getContribution(bottle, 125, 'formula_protein').value).toBe(10);
  expect(getContribution(bottle, 125, 'natural_protein').value).toBe(3.2);
});

test('a mix reopens with its finished weight and serving count', () => {
  const property = fc.property(
    fc.integer({ min: 1000, max: 50_000 }),
    fc.integer({ min: 2, max: 100 }),
    (decigrams, servingCount) => {
      const input = createInput({
        finishedGrams: String(decigrams / 10),
        servingCount: String(servingCount),
      });
      expect(createMixInput(parseMix(input), '.')).toEqual(input);
    },
  );

  fc.assert(property, { seed: 1 });
});

test.each([
  [{ ingredients: [] }, { ingredients: 'noIngredients' }],
  [
    { ingredients: Array(101).fill(createPortion(VEGETABLES, 1)) },
    { ingredients: 'tooManyIngredients' },
  ],
  [{ finishedGrams: '0' }, { finishedGrams: 'tooSmall' }],
  [{ finishedGrams: '0.6' }, { finishedGrams: 'finishedGrams' }],
  [{ servingCount: '0' }, { servingCount: 'servingCountRange' }],
  [{ servingCount: '2.5' }, { servingCount: 'notInteger' }],
  [{ finishedGrams: '20000', servingCount: '2' }, { servingCount: 'servingWeightRange' }],
])('invalid mix %# gets an error beside its field', (overrides, expectedErrors) => {
  const schema = createMixFormSchema('.', (key) => key);

  expect(getErrors(schema.safeParse(createInput(overrides)))).toEqual(expectedErrors);
});
