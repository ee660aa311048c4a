import { SAMPLE_FOODS } from '@/dev/seed/foods';
import { BOTTLE_MIX, createSupplyEdit } from '@/dev/seed/formula';
import { createMedicationItem, listFormulaItems } from '@/domain/supplies/supplyItems';
import { getSupplyStatus } from '@/domain/supplies/supplyStatus';

import { createCourses, createPlan, EIGHT_TIMES } from '../formula/fixtures';
import {
  createDose,
  createHistory,
  createPrescription,
  getTime,
  MONDAY,
} from '../medications/fixtures';

const daily = createPrescription(['08:00'], { dose: 400 });

function getStatus(
  prescriptions,
  { doses = [], now = getTime(MONDAY, '07:00'), ...overrides } = {},
) {
  const { data } = createSupplyEdit('', { countedOn: MONDAY, countedTime: '07:00', ...overrides });
  return getSupplyStatus(data, createMedicationItem(createHistory(prescriptions, doses), now), now);
}

test.each([
  [[daily], '07:00'],
  [[daily], '12:00'],
  [[createPrescription(['08:00', '20:00'])], '12:00'],
  [[createPrescription(['08:00'], { dose: 0.4, unit: 'g' })], '07:00'],
  [[createPrescription(['08:00'], { dose: 4, unit: 'tablet' })], '07:00'],
])('96 tablets of 100 mg at 400 mg a day last 24 days (%#)', (prescriptions, countedTime) => {
  const status = getStatus(prescriptions, { countedTime, now: getTime(MONDAY, countedTime) });
  expect(status).toMatchObject({ dayCount: 24, remainingPackageCount: 96, isReorderDue: false });
});

test('the stock counts down with the schedule until it is time to reorder', () => {
  expect(getStatus([daily], { now: getTime('2027-03-15', '12:00') })).toMatchObject({
    remainingPackageCount: 36,
    dayCount: 9,
    isReorderDue: true,
  });
});

test('a planned reduction makes the stock last longer', () => {
  const halved = createPrescription(['08:00'], { dose: 200, effectiveFrom: '2027-03-11' });
  expect(getStatus([daily, halved]).dayCount).toBe(10 + 28);
});

test('a course that ends first needs no reorder', () => {
  expect(getStatus([{ ...daily, endDate: '2027-03-24' }]).kind).toBe('lasts');
});

test('an as-needed stock goes down by the recorded doses', () => {
  const asNeeded = createPrescription([], { schedule: { kind: 'as_needed' } });
  const doses = [createDose(MONDAY, null, getTime(MONDAY, '09:00'))];
  const status = getStatus([asNeeded], { doses, now: getTime(MONDAY, '10:00') });
  expect(status).toEqual({ kind: 'lasts', remainingPackageCount: 94 });
});

test('a dose of unknown status counts as scheduled, whatever its amount', () => {
  const doses = [{ ...createDose(MONDAY, '08:00'), amount: 600, needsUpdate: true }];
  const options = { countedTime: '07:00', now: getTime(MONDAY, '10:00') };
  expect(getStatus([daily], { ...options, doses })).toEqual(getStatus([daily], options));
});

test.each([
  ['a larger amount', [createDose(MONDAY, '08:00', undefined, { amount: 600 })], '07:00', 90],
  ['two records', [createDose(MONDAY, '08:00'), createDose(MONDAY, '08:00')], '07:00', 92],
  [
    'a late dose after the count',
    [createDose(MONDAY, '08:00', getTime(MONDAY, '09:30'))],
    '09:00',
    94,
  ],
  [
    'an early dose before the count',
    [createDose(MONDAY, '08:00', getTime(MONDAY, '07:40'))],
    '07:50',
    96,
  ],
])('a scheduled dose counts as it was recorded: %s', (_, doses, countedTime, expected) => {
  const status = getStatus([daily], { doses, countedTime, now: getTime(MONDAY, '10:00') });
  expect(status.remainingPackageCount).toBe(expected);
});

test('a dose in a unit that the count cannot convert to asks for a recount', () => {
  expect(getStatus([{ ...daily, dose: 4, unit: 'mL' }]).kind).toBe('otherUnit');
});

test('a mix uses its share of the powder: two 400 g cans at 60 g a day last 13 days', () => {
  const now = getTime(MONDAY, '00:00');
  const foods = { customFoods: [BOTTLE_MIX], renewPortion: (portion) => portion };
  const [powder] = listFormulaItems(createCourses([createPlan(EIGHT_TIMES)]), foods, now);
  const cans = {
    packageCount: 2,
    packageName: 'can',
    packageAmount: 400,
    unit: 'g',
    countedOn: MONDAY,
  };
  expect(powder.id).toBe(SAMPLE_FOODS.formulaPowder.id);
  expect(getSupplyStatus(createSupplyEdit(powder.id, cans).data, powder, now).dayCount).toBe(13);
});
