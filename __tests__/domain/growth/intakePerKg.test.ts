import { listIntakePerKg } from '@/domain/growth/intakePerKg';
import { getIntakeDays } from '@/domain/nutrition/intakeSeries';
import { createTargetSchedule } from '@/domain/nutrition/targetSchedule';

import {
  createFood,
  createFormula,
  createLog,
  createPortion,
} from '../../support/nutritionFixtures';

const DATES = ['2027-03-07', '2027-03-08', '2027-03-09', '2027-03-10'];
const LOGS = DATES.flatMap((date) => [
  createLog(date, createPortion(createFood({ phe: 200, protein: 4, kcal: 600 }), 100)),
  createLog(date, createPortion(createFormula({ protein: 20, kcal: 400 }), 100)),
]);

function getFigures(weightsByDate, primaryNutrient = 'phe') {
  const days = getIntakeDays(LOGS, createTargetSchedule([]), DATES[0], DATES[3]);
  const weights = Object.entries(weightsByDate).map(([measuredOn, value]) => ({
    kind: 'weight',
    measuredOn,
    value,
  }));
  const figures = listIntakePerKg(days, primaryNutrient, weights, DATES[3]);
  return Object.fromEntries(figures.map(({ nutrient, amount }) => [nutrient, amount.value]));
}

test('the limited amino acid, three measures of protein and energy are divided by the weight', () => {
  expect(getFigures({ '2027-01-01': 10 })).toEqual({
    phe: 20,
    natural_protein: 0.4,
    formula_protein: 2,
    protein: 2.4,
    kcal: 100,
  });
});

test('each day uses the weight on or nearest before it, and a day before any weight is left out', () => {
  expect(getFigures({ '2027-03-08': 8, '2027-03-09': 10, '2027-03-10': 20 }).phe).toBe(22.5);
});

test('a later weight gives no figure', () => {
  expect(getFigures({ '2027-03-11': 10 })).toEqual({});
});

test('a protein-limited profile has no amino acid figure', () => {
  expect(Object.keys(getFigures({ '2027-01-01': 10 }, 'protein'))[0]).toBe('natural_protein');
});
