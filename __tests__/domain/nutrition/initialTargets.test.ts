import { createTarget } from '@/__tests__/support/nutritionFixtures';
import { createTargetSchedule, getStandingTargets } from '@/domain/nutrition/targetSchedule';

const createStoredTarget = (nutrient, amount, effectiveFrom, updatedAt, fields = {}) =>
  createTarget(nutrient, amount, { effectiveFrom, updatedAt, ...fields });

const SETUP_TARGETS = [
  createStoredTarget('phe', 300, '2027-03-10', 1),
  createStoredTarget('formula_protein', 30, '2027-03-10', 1, { kind: 'goal' }),
];

function getAmounts(targets, date) {
  const standingTargets = getStandingTargets(createTargetSchedule(targets), date);
  return Object.fromEntries(standingTargets.map((target) => [target.nutrient, target.dailyLimit]));
}

describe('the setup targets of release 1.0', () => {
  test.each([
    ['kcal', 1500],
    ['protein', 7],
    ['leu', 500],
  ])('cover the days before and after a backdated %s target', (nutrient, amount) => {
    const targets = [...SETUP_TARGETS, createStoredTarget(nutrient, amount, '2027-03-05', 2)];
    expect(['2027-03-01', '2027-03-07'].map((date) => getAmounts(targets, date))).toEqual([
      { phe: 300, formula_protein: 30 },
      { phe: 300, formula_protein: 30, [nutrient]: amount },
    ]);
  });

  test('cover the days before a backdated limit of their own, with that limit', () => {
    const targets = [...SETUP_TARGETS, createStoredTarget('phe', 280, '2027-03-05', 2)];
    expect(getAmounts(targets, '2027-03-01')).toEqual({ phe: 280, formula_protein: 30 });
  });

  test('do not include a later limit after a correction', () => {
    const targets = [
      createStoredTarget('phe', 320, '2027-03-10', 3, { firstSavedAt: 1 }),
      createStoredTarget('protein', 7, '2027-04-01', 2),
    ];
    expect(getAmounts(targets, '2027-03-01')).toEqual({ phe: 320 });
  });
});
