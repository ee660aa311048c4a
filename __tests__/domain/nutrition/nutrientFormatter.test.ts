import { createFood, createPortion, createTarget } from '@/__tests__/support/nutritionFixtures';
import { createNutrientFormatter } from '@/domain/nutrition/nutrientFormatter';
import { OUNCE, toPortionAmount } from '@/domain/nutrition/portionUnits';
import { getTargetStatus } from '@/domain/nutrition/targetStatus';
import { i18n } from '@/locales/i18n';
import { createFormatter, US_FORMAT_SETTINGS } from '@/utils/format';

const format = createFormatter(US_FORMAT_SETTINGS);
const t = i18n.getFixedT(null, 'nutrition');
const milligrams = createNutrientFormatter(format, t);
const exchanges = createNutrientFormatter(format, t, [{ nutrient: 'phe', milligrams: 50 }]);

function getStatus(pheValues, { kind = 'limit', provenance } = {}) {
  const portions = pheValues.map((phe) => createPortion(createFood({ phe }, { provenance }), 100));
  return getTargetStatus(portions, createTarget('phe', 300, { kind }));
}

test.each([
  [[184], {}, '184 mg', '116 mg left'],
  [[310], {}, '310 mg', '10 mg over'],
  [[184], { provenance: { phe: 'estimated' } }, '≈184 mg', '≈116 mg left'],
  [[184, null], {}, '184+ mg', 'Enter a value'],
  [[310, null], {}, '310+ mg', '10+ mg over'],
  [[null], {}, 'Unknown', 'Enter a value'],
  [[184], { kind: 'goal' }, '184 mg', '116 mg to go'],
  [[1310], { kind: 'goal' }, '1,310 mg', 'Reached'],
])('entries of %j with %j read %p and %p', (pheValues, options, total, remaining) => {
  const status = getStatus(pheValues, options);
  expect(milligrams.formatAmount('phe', status.consumed)).toBe(total);
  expect(milligrams.formatRemaining(status)).toBe(remaining);
});

test.each([
  [75, '1.5 exch.', '4.5 exch. left'],
  [201, '4.02 exch.', '1.98 exch. left'],
  [301, '6.02 exch.', '0.02 exch. over'],
])('in exchanges of 50 mg, %d mg reads %p and %p', (phe, total, remaining) => {
  const status = getStatus([phe]);
  expect(exchanges.formatAmount('phe', status.consumed)).toBe(total);
  expect(exchanges.formatRemaining(status)).toBe(remaining);
});

test('an exchange size applies only to its own nutrient', () => {
  expect(exchanges.formatAmount('leu', 75)).toBe('75 mg');
});

test.each([
  [80, null, '80 g'],
  [2, OUNCE, '2 oz · 56.7 g'],
  [1, { label: '1 cup', grams: 122 }, '1 cup · 122 g'],
  [1.5, { label: '1 cup', grams: 122 }, '1.5 × 1 cup · 183 g'],
])('%d of %j reads %p', (quantity, unit, expected) => {
  expect(milligrams.formatPortion(toPortionAmount(quantity, unit))).toBe(expected);
});
