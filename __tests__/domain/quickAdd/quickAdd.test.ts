import { getContribution } from '@/domain/nutrition/contribution';
import { scalePortion } from '@/domain/nutrition/portionUnits';
import {
  checkQuickTotal,
  createQuickAddInput,
  createQuickAddSchema,
} from '@/domain/quickAdd/quickAddForm';
import { createQuickPortion, readQuickTotal } from '@/domain/quickAdd/quickAddPortion';

const OPTIONS = { decimalSeparator: '.', primaryNutrient: 'phe', exchangeSize: 50 };

function parseForm(values, options = OPTIONS) {
  return createQuickAddSchema(options).safeParse({
    ...createQuickAddInput('Pie', null, options),
    ...values,
  });
}

function createPortion(values, options) {
  return createQuickPortion('Pie', parseForm(values, options).data, '1 portion');
}

function getAmount({ snapshot, grams }, nutrient) {
  return getContribution(snapshot, grams, nutrient);
}

test.each([
  [{ aminoAcid: '85' }, 'phe', 85, false],
  [{ aminoAcid: '85' }, 'protein', 1.7, true],
  [{ protein: '2g' }, 'protein', 2, false],
  [{ protein: '2' }, 'phe', 100, true],
  [{ exchanges: '1½' }, 'phe', 75, false],
  [{ aminoAcid: '0' }, 'phe', 0, false],
  [{ protein: '2', kcal: '420 kJ' }, 'kcal', 100, false],
])('%j has %s of %d', (values, nutrient, value, isEstimated) => {
  expect(getAmount(createPortion(values), nutrient)).toMatchObject({
    value,
    isEstimated,
    hasUnknown: false,
  });
});

test('calories stay unknown', () => {
  expect(getAmount(createPortion({ aminoAcid: '85' }), 'kcal').hasUnknown).toBe(true);
});

test.each([1, 85, 333])('%d mg of phenylalanine plus tyrosine add up again', (total) => {
  const portion = createPortion(
    { aminoAcid: String(total) },
    { ...OPTIONS, primaryNutrient: 'phe_tyr' },
  );

  expect(getAmount(portion, 'phe_tyr').value).toBe(total);
});

test('an exchange of protein is in grams', () => {
  const options = { ...OPTIONS, primaryNutrient: 'protein', exchangeSize: 1 };

  expect(getAmount(createPortion({ exchanges: '3' }, options), 'protein').value).toBe(3);
});

test.each([
  [{ aminoAcid: '80' }, { nutrient: 'phe', value: 40, kcal: null }],
  [
    { protein: '3', kcal: '200' },
    { nutrient: 'protein', value: 1.5, kcal: 100 },
  ],
])('half of %j reopens as %j', (values, expected) => {
  expect(readQuickTotal(scalePortion(createPortion(values), 0.5), 'phe')).toEqual(expected);
});

test('a missing total is reported beside the first field', () => {
  expect(parseForm({}).error.issues).toMatchObject([{ path: ['exchanges'] }]);
});

test.each([
  [{ aminoAcid: '0.085' }, 'g'],
  [{ protein: '85' }, 'mg'],
  [{ aminoAcid: '85' }, undefined],
])('%j was likely meant in %p', (values, expectedUnit) => {
  expect(checkQuickTotal(parseForm(values).data, 'Total')?.values.likelyUnit).toBe(expectedUnit);
});
