import { createFood, createPortion } from '@/__tests__/support/nutritionFixtures';
import { createCopyInput, createLabelInput } from '@/domain/customFoods/labelFormDefaults';
import { convertSavedValues } from '@/domain/customFoods/savedLabelValues';
import { getLibraryFood } from '@/domain/foodLibrary/foodLibrary';
import { combinePortions } from '@/domain/nutrition/combinePortions';
import { getContribution, getCountedTotal } from '@/domain/nutrition/contribution';

import { createInput, createSchema, getErrors, parseFood } from './fixtures';

/** Reopens `food`, changes its settings, and returns the form as it then reads. */
function changeSettings(food, settings) {
  const savedInput = createLabelInput(food, '.');
  const input = { ...savedInput, ...settings };
  return { ...input, ...convertSavedValues(savedInput, input, '.', food) };
}

test('"420 kJ" and "<0.5" are 100 kcal and an estimated trace', () => {
  expect(parseFood({ basis: 'per100g', kcal: '420 kJ', protein: '<0.5' })).toMatchObject({
    per100g: { kcal: 100, protein: 0.25, phe: 12.5 },
    provenance: { protein: 'estimated', phe: 'estimated' },
  });
});

test('a formula’s "<10 mg" is an estimated 5 mg, and its "1.29 g" is 1290 mg', () => {
  const input = { basis: 'per100g', isFormula: true, protein: '10', phe: '<10 mg', leu: '1.29 g' };

  expect(parseFood(input)).toMatchObject({
    per100g: { phe: 5, leu: 1290 },
    provenance: { phe: 'estimated', leu: 'reported' },
  });
});

test('amino acids are checked against the bound of the protein, not its half', () => {
  expect(getErrors(createSchema().safeParse(createInput({ protein: '<0.5', leu: '400' })))).toEqual(
    {},
  );
});

describe('blank calories', () => {
  const food = { ...parseFood({ kcal: '' }), description: '' };
  const portions = [createPortion(food, 28), createPortion(createFood({ kcal: 90 }), 100)];

  test('make a day’s total a lower bound', () => {
    expect(getCountedTotal(portions, 'kcal')).toMatchObject({ value: 90, hasUnknown: true });
  });

  test('are unknown in a mix', () => {
    expect(combinePortions(portions).per100g.kcal).toBeNull();
  });
});

test.each([
  { basis: 'per100mL', protein: '2' },
  { servingGrams: '250 ml', protein: '5' },
  { servingGrams: '250', servingUnit: 'mL', protein: '5' },
])('the label %j is a liquid with 2 g in 100 mL', (input) => {
  expect(parseFood(input)).toMatchObject({
    density: 1,
    isWeightNominal: true,
    per100g: { protein: 2 },
  });
});

describe('a changed basis', () => {
  const crackers = parseFood();

  test('converts 1 g a 28 g serving to 3.57 g and ≈179 mg per 100 g', () => {
    const input = changeSettings(crackers, { basis: 'per100g' });
    const food = createSchema({ source: crackers }).parse(input);

    expect([input.protein, getContribution(food, 100, 'phe').value]).toEqual(['3.57', 179]);
  });

  test('keeps the serving', () => {
    const input = changeSettings(crackers, { basis: 'per100g' });

    expect(createSchema().parse(input).servings).toEqual(crackers.servings);
  });

  test.each([
    [{ basis: 'per100g', protein: '8' }, { basis: 'serving', servingGrams: '25' }, '2'],
    [{ basis: 'per100g', protein: '8' }, { basis: 'serving', servingGrams: '' }, '8'],
    [{}, { servingGrams: '30' }, '1'],
    [{}, { servingGrams: '50', basis: 'per100g' }, '2'],
    [{ protein: '<0.5' }, { basis: 'per100g' }, '<1.79'],
    [{ protein: '0', zeroProtein: 'trace' }, { basis: 'per100g' }, '<1.79'],
    [{ protein: '0', zeroProtein: 'none' }, { basis: 'per100g' }, '0'],
  ])('of %j to %j gives the protein %p', (saved, settings, expected) => {
    expect(changeSettings(parseFood(saved), settings).protein).toBe(expected);
  });

  test('converts a copied liquid to 100 mL through its density', () => {
    const milk = getLibraryFood('01077');
    const savedInput = createCopyInput(milk, '.');

    expect(
      convertSavedValues(savedInput, { ...savedInput, basis: 'per100mL' }, '.', milk).phe,
    ).toBe('168.1');
  });
});

test('marking aspartame clears the phenylalanine from before', () => {
  const gingerAle = parseFood({ protein: '0', phe: '0', zeroProtein: 'none' });

  expect(changeSettings(gingerAle, { containsAspartame: true }).phe).toBe('');
});
