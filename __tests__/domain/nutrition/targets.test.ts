import { createFood, createPortion, createTarget } from '@/__tests__/support/nutritionFixtures';
import { getDayStatus } from '@/domain/nutrition/dayStatus';
import { getPrimaryNutrient } from '@/domain/nutrition/targets';
import { getBand, getTargetStatus } from '@/domain/nutrition/targetStatus';

test.each([
  [269, 300, 'limit', 'within'],
  [270, 300, 'limit', 'near'],
  [300, 300, 'limit', 'near'],
  [301, 300, 'limit', 'over'],
  [11.7, 13, 'limit', 'near'],
  [0, 0, 'limit', 'within'],
  [1, 0, 'limit', 'over'],
  [1499, 1500, 'goal', 'toGo'],
  [1500, 1500, 'goal', 'reached'],
  [3000, 1500, 'goal', 'reached'],
])('%d of a %d %s is %s', (consumed, dailyLimit, kind, expected) => {
  expect(getBand(consumed, { dailyLimit, kind })).toBe(expected);
});

test.each([
  [0, 0],
  [5, 1],
])('with a limit of 0, %d mg fills %d of the ring', (phe, expected) => {
  const portions = [createPortion(createFood({ phe }), 100)];
  expect(getTargetStatus(portions, createTarget('phe', 0)).fraction).toBe(expected);
});

test('the remaining amount has no floating-point error', () => {
  const portions = [createPortion(createFood({ protein: 6.9 }), 100)];
  expect(getTargetStatus(portions, createTarget('protein', 7)).remaining).toBe(0.1);
});

test.each([
  ['MSUD', ['phe', 'leu', 'val'], 'leu'],
  ['OA', ['lys', 'protein'], 'lys'],
  ['UCD', ['protein', 'kcal'], 'protein'],
  ['PKU', [], 'protein'],
])('for %s with limits on %j the primary nutrient is %s', (disorder, nutrients, expected) => {
  const targets = nutrients.map((nutrient) => createTarget(nutrient, 100));
  expect(getPrimaryNutrient(targets, disorder)).toBe(expected);
});

test('the primary status comes first', () => {
  const targets = [createTarget('val', 400, { kind: 'goal' }), createTarget('protein', 9)];
  const { statuses } = getDayStatus([], targets, 'OA');
  expect(statuses.map(({ target }) => target.nutrient)).toEqual(['protein', 'val']);
});
