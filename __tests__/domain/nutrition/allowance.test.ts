import fc from 'fast-check';

import {
  createFood,
  createFormula,
  createPortion,
  createTarget,
} from '@/__tests__/support/nutritionFixtures';
import { getAllowance } from '@/domain/nutrition/allowance';
import { getTargetStatus } from '@/domain/nutrition/targetStatus';

const potato = createFood({ phe: 87, protein: 2, kcal: 93 });

function getStatuses(targets, eatenValues = {}) {
  const portions = [createPortion(createFood(eatenValues), 100)];
  return targets.map((target) => getTargetStatus(portions, target));
}

test.each([
  ['the amino acid limit', [createTarget('phe', 300)], { phe: 184 }, 133],
  ['the tighter limit', [createTarget('phe', 300), createTarget('protein', 7)], { protein: 6 }, 50],
  ['no calorie limit', [createTarget('phe', 87), createTarget('kcal', 10)], {}, 100],
  ['no goal', [createTarget('phe', 87), createTarget('protein', 1, { kind: 'goal' })], {}, 100],
  ['a limit already passed', [createTarget('phe', 300)], { phe: 310 }, 0],
  ['a limit of 0', [createTarget('phe', 0)], {}, 0],
])('the allowance follows %s', (_, targets, eatenValues, grams) => {
  expect(getAllowance(potato, getStatuses(targets, eatenValues), true)).toEqual({
    kind: 'grams',
    grams,
    isEstimated: false,
  });
});

test.each([
  ['formula', createFormula({ protein: 20, phe: 5 }), true, { kind: 'none' }],
  ['an uncounted food', potato, false, { kind: 'none' }],
  ['an unknown value', createFood({ phe: null }), true, { kind: 'unknown', source: 'food' }],
  ['sugar', createFood({ kcal: 387 }), true, { kind: 'unlimited' }],
  [
    'an estimate',
    createFood({ phe: 100 }, { provenance: { phe: 'estimated' } }),
    true,
    { kind: 'grams', grams: 300, isEstimated: true },
  ],
])('the allowance for %s', (_, food, isCounted, expected) => {
  expect(getAllowance(food, getStatuses([createTarget('phe', 300)]), isCounted)).toEqual(expected);
});

test('an unknown value earlier in the day hides the allowance', () => {
  const statuses = getStatuses([createTarget('phe', 300)], { phe: null });
  expect(getAllowance(potato, statuses, true)).toEqual({ kind: 'unknown', source: 'day' });
});

test('logging the allowance never passes a limit', () => {
  const createDecimalArbitrary = (max) =>
    fc.integer({ min: 1, max: max * 100 }).map((value) => value / 100);
  const cases = fc.record({
    phe: createDecimalArbitrary(2000),
    naturalProtein: createDecimalArbitrary(30),
    formulaProtein: fc.oneof(fc.constant(0), createDecimalArbitrary(30)),
    pheLimit: createDecimalArbitrary(1500),
    proteinLimit: createDecimalArbitrary(40),
    includesFormula: fc.boolean(),
  });
  fc.assert(
    fc.property(cases, ({ phe, naturalProtein, formulaProtein, includesFormula, ...limits }) => {
      const food = createFood(
        { phe, protein: naturalProtein + formulaProtein },
        { formulaProtein },
      );
      const targets = [
        createTarget('phe', limits.pheLimit),
        createTarget('protein', limits.proteinLimit, { includesFormula }),
      ];
      const { grams = 5000 } = getAllowance(food, getStatuses(targets), true);
      const bands = targets.map(
        (target) => getTargetStatus([createPortion(food, grams)], target).band,
      );
      expect(bands).not.toContain('over');
    }),
    { seed: 5, numRuns: 3000 },
  );
});

test('one gram more than the allowance contains more than the limit', () => {
  const values = fc.integer({ min: 50, max: 2000 });
  fc.assert(
    fc.property(values, values, (phe, limit) => {
      const statuses = getStatuses([createTarget('phe', limit)]);
      const { grams } = getAllowance(createFood({ phe }), statuses, true);
      expect((grams + 1) * phe).toBeGreaterThan(limit * 100);
    }),
    { seed: 6, numRuns: 1000 },
  );
});
