import { createMixFood, SAMPLE_FOODS } from '@/dev/seed/foods';
import { createSamplePortion } from '@/dev/seed/sampleRecords';
import { checkFinishedAmounts } from '@/domain/customFoods/mixAnomalies';
import { getContribution } from '@/domain/nutrition/contribution';
import { getMilliliters } from '@/domain/nutrition/portionUnits';

const POWDER = createSamplePortion(SAMPLE_FOODS.formulaPowder, 75);
const CARROTS = createSamplePortion('11124', 350);
const MILK = createSamplePortion('01077', 103.13);
const WATER = createSamplePortion('14411', 100.09);

function createMix(ingredients, input = {}) {
  return createMixFood('mix', { name: 'Mix', ingredients, ...input });
}

test.each([{}, { finishedGrams: '630' }])(
  '30 g of formula protein with water to 600 mL and %j has 6 g in 120 mL',
  (input) => {
    const mix = createMix([POWDER], { finishedMilliliters: '600 ml', ...input });

    expect(getContribution(mix, 120 * mix.density, 'formula_protein').value).toBe(6);
  },
);

test('liquids add up to a volume', () => {
  const mix = createMix([MILK, WATER]);

  expect(getMilliliters({ grams: mix.servings[0].grams, snapshot: mix })).toBe(200);
});

test('powder and water have no volume until it is measured', () => {
  expect(createMix([POWDER, WATER]).density).toBeNull();
});

test.each([
  [[CARROTS], { finishedGrams: '5000' }, ['customFoods:anomalies.finishedHigh']],
  [[CARROTS], { finishedGrams: '90' }, ['customFoods:anomalies.finishedLow']],
  [[CARROTS], { finishedGrams: '900' }, []],
  [[POWDER], { finishedGrams: '600' }, []],
  [[POWDER], { finishedMilliliters: '600' }, []],
  [[POWDER], { finishedMilliliters: '6000' }, ['customFoods:anomalies.finishedHigh']],
])(
  'the finished amount of case %# is questioned only when unlikely',
  (ingredients, input, expectedKeys) => {
    const anomalies = checkFinishedAmounts(createMix(ingredients, input)).filter(Boolean);

    expect(anomalies.map(({ messageKey }) => messageKey)).toEqual(expectedKeys);
  },
);
