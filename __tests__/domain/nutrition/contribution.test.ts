import fc from 'fast-check';

import { createFood, createFormula, createPortion } from '@/__tests__/support/nutritionFixtures';
import {
  getContribution,
  getCountedTotal,
  getUncountedTotal,
} from '@/domain/nutrition/contribution';
import { createSnapshot, getDefaultMeal } from '@/domain/nutrition/portions';
import { applyTypedValues } from '@/domain/nutrition/typedValues';

const LIMIT = { kind: 'limit', includesFormula: false };
const GOAL = { kind: 'goal', includesFormula: false };

test.each([
  ['phe', 80, 50, 40],
  ['phe', 1000, 1.5, 15],
  ['phe', 30, 355, 107],
  ['protein', 0.3, 50, 0.2],
  ['protein', 1.15, 100, 1.2],
  ['protein', 0.046, 5000, 2.3],
  ['kcal', 89, 101, 90],
])('%s at %d per 100 g gives, in %d g, %d', (nutrient, per100g, grams, expected) => {
  expect(getContribution(createFood({ [nutrient]: per100g }), grams, nutrient).value).toBe(
    expected,
  );
});

test('rounding agrees with integer arithmetic', () => {
  // Multiples of 50 and 25 make exact halves frequent.
  const milligramArbitrary = fc.oneof(
    fc.nat(100_000),
    fc.nat(2000).map((count) => count * 50),
  );
  const centigramArbitrary = fc.oneof(
    fc.nat(500_000),
    fc.nat(200).map((count) => count * 2500),
  );
  fc.assert(
    fc.property(milligramArbitrary, centigramArbitrary, (proteinMilligrams, centigrams) => {
      const expectedDecigrams = (BigInt(proteinMilligrams * centigrams) + 500_000n) / 1_000_000n;
      const food = createFood({ protein: proteinMilligrams / 1000 });
      expect(getContribution(food, centigrams / 100, 'protein').value).toBe(
        Number(expectedDecigrams) / 10,
      );
    }),
    { seed: 3, numRuns: 5000 },
  );
});

test('a total is exactly the sum of its rounded rows', () => {
  const rows = fc.array(fc.tuple(fc.nat(9000), fc.integer({ min: 1, max: 5000 })), {
    maxLength: 40,
  });
  fc.assert(
    fc.property(rows, (values) => {
      const portions = values.map(([protein, grams]) =>
        createPortion(createFood({ protein: protein / 100 }), grams / 10),
      );
      const expectedDecigrams = portions
        .map(({ snapshot, grams }) =>
          Math.round(getContribution(snapshot, grams, 'protein').value * 10),
        )
        .reduce((sum, tenths) => sum + tenths, 0);
      expect(getCountedTotal(portions, 'protein').value).toBe(expectedDecigrams / 10);
    }),
    { seed: 4 },
  );
});

test('0.1 g and 0.2 g total 0.3 g', () => {
  const portions = [10, 20].map((grams) => createPortion(createFood({ protein: 1 }), grams));
  expect(getCountedTotal(portions, 'protein').value).toBe(0.3);
});

test('an unknown value flags the total', () => {
  const portions = [184, null].map((phe) => createPortion(createFood({ phe }), 100));
  expect(getCountedTotal(portions, 'phe')).toMatchObject({ value: 184, hasUnknown: true });
});

test('a total keeps its estimated part', () => {
  const estimatedFood = createFood({ phe: 400 }, { provenance: { phe: 'estimated' } });
  const portions = [createPortion(estimatedFood, 50), createPortion(createFood({ phe: 50 }), 100)];
  expect(getCountedTotal(portions, 'phe')).toEqual({
    value: 250,
    estimatedValue: 200,
    isEstimated: true,
    hasUnknown: false,
  });
});

describe('formula', () => {
  const portions = [
    createPortion(createFormula({ protein: 20, phe: 12, kcal: 100 }), 100),
    createPortion(createFood({ protein: 2 }), 100),
  ];

  test.each([
    ['protein', LIMIT, 2],
    ['protein', { ...LIMIT, includesFormula: true }, 22],
    ['formula_protein', GOAL, 20],
    ['phe', LIMIT, 12],
    ['kcal', GOAL, 100],
  ])('the %s total for %j is %d', (nutrient, rule, expected) => {
    expect(getCountedTotal(portions, nutrient, rule).value).toBe(expected);
  });
});

describe('an uncounted food', () => {
  const apple = createFood({ phe: 6, protein: 0.3, kcal: 52 });
  const portions = [createPortion(apple, 100, { isCounted: false })];

  test.each([
    ['phe', LIMIT, 0, 6],
    ['protein', LIMIT, 0, 0.3],
    ['kcal', LIMIT, 0, 52],
    ['kcal', GOAL, 52, 0],
  ])('%s for %j counts %d and leaves %d apart', (nutrient, rule, counted, uncounted) => {
    expect(getCountedTotal(portions, nutrient, rule).value).toBe(counted);
    expect(getUncountedTotal(portions, nutrient, rule).value).toBe(uncounted);
  });

  test('does not flag the total with its unknown value', () => {
    const portion = createPortion(createFood({ phe: null }), 100, { isCounted: false });
    expect(getCountedTotal([portion], 'phe').hasUnknown).toBe(false);
  });
});

test('after a food is edited, an earlier entry rescales from its snapshot', () => {
  const food = createFood({ phe: 60 });
  const snapshot = createSnapshot(food, true);
  food.per100g.phe = 90;
  expect([100, 50].map((grams) => getContribution(snapshot, grams, 'phe').value)).toEqual([60, 30]);
});

test('a typed value replaces an unknown one', () => {
  const snapshot = applyTypedValues(createSnapshot(createFood({ phe: null }), true), { phe: 30 });
  expect([snapshot.per100g.phe, snapshot.provenance.phe]).toEqual([30, 'reported']);
});

test.each([
  ['03:59', 'snack'],
  ['07:30', 'breakfast'],
  ['12:00', 'lunch'],
  ['15:30', 'snack'],
  ['19:30', 'dinner'],
  ['22:00', 'snack'],
])('the default meal at %s is %s', (time, expected) => {
  expect(getDefaultMeal(time)).toBe(expected);
});
