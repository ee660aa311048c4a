import fc from 'fast-check';

import customFoodCases from '@/__tests__/fixtures/customFoodCases.json';
import { createTarget } from '@/__tests__/support/nutritionFixtures';
import { AMINO_ACIDS, mapAminoAcids, NUTRIENTS } from '@/constants/nutrients';
import { listOutdatedAminoAcids } from '@/domain/customFoods/labelChecks';
import { readLabelEntry } from '@/domain/customFoods/labelInput';
import { listLabelAnomalies } from '@/domain/customFoods/labelAnomalies';
import { getAminoAcidRatios } from '@/domain/foodLibrary/aminoAcidRatios';
import { getContribution } from '@/domain/nutrition/contribution';
import { needsAspartameWarning } from '@/domain/nutrition/dayStatus';
import { listProfileAminoAcids } from '@/domain/nutrition/targets';

import { createInput, createSchema, getErrors, parseFood } from './fixtures';

const DIET_COLA = {
  basis: 'per100g',
  protein: '0',
  kcal: '0',
  zeroProtein: 'none',
  containsAspartame: true,
};

function validateInput(overrides, options = {}) {
  return getErrors(createSchema(options).safeParse(createInput(overrides)));
}

function readEntry(overrides = {}) {
  return readLabelEntry(createInput(overrides), '.');
}

describe('estimates', () => {
  test('half of a serving with 1 g of protein has 0.5 g and an estimated 25 mg', () => {
    const food = parseFood();

    expect(getContribution(food, 14, 'protein')).toMatchObject({ value: 0.5, isEstimated: false });
    expect(getContribution(food, 14, 'phe')).toMatchObject({ value: 25, isEstimated: true });
  });

  test('a blank phenylalanine is estimated, never 0', () => {
    const food = parseFood({ basis: 'per100g', protein: '8' });

    expect(getContribution(food, 50, 'phe')).toMatchObject({ value: 200, isEstimated: true });
  });

  test.each([null, '0900'])('group %s sets every ratio except phenylalanine’s', (group) => {
    const { per100g } = parseFood({ basis: 'per100g', group });

    expect(per100g).toMatchObject({ ...getAminoAcidRatios(group), phe: 50 });
  });

  test('a typed 0 is kept as reported', () => {
    expect(parseFood({ phe: '0' })).toMatchObject({
      per100g: { phe: 0 },
      provenance: { phe: 'reported' },
    });
  });

  test.each(['0.046', '0,046'])('protein %s is saved exactly', (protein) => {
    expect(parseFood({ basis: 'per100g', protein }).per100g.protein).toBe(0.046);
  });
});

describe('0 g of protein', () => {
  test('needs an answer while an amino acid is blank', () => {
    expect(validateInput({ protein: '0' })).toEqual({ zeroProtein: 'chooseOne' });
  });

  test('needs no answer when all six are typed', () => {
    expect(validateInput({ protein: '0', ...mapAminoAcids(() => '0') })).toEqual({});
  });

  test('truly none gives exact zeros', () => {
    const food = parseFood({ protein: '0', zeroProtein: 'none' });

    expect(getContribution(food, 500, 'phe')).toMatchObject({ value: 0, isEstimated: false });
  });

  test('a trace is an estimated 0.25 g a serving', () => {
    const food = parseFood({ protein: '0', zeroProtein: 'trace' });

    expect(getContribution(food, 112, 'protein')).toMatchObject({ value: 1, isEstimated: true });
    expect(getContribution(food, 112, 'phe')).toMatchObject({ value: 50, isEstimated: true });
  });

  test('an earlier answer is dropped once protein is above 0', () => {
    const food = parseFood({ zeroProtein: 'trace' });

    expect(food).toMatchObject({
      label: { zeroProtein: null },
      provenance: { protein: 'reported' },
    });
  });
});

describe('aspartame', () => {
  test('355 g of diet cola with 30 mg per 100 g adds 107 mg', () => {
    const food = parseFood({ ...DIET_COLA, phe: '30' });

    expect(getContribution(food, 355, 'phe').value).toBe(107);
  });

  test('a blank phenylalanine stays unknown and warns', () => {
    const food = parseFood(DIET_COLA);

    expect(food).toMatchObject({ per100g: { phe: null }, provenance: { phe: 'unknown' } });
    expect(needsAspartameWarning(food, [createTarget('phe', 300)])).toBe(true);
  });
});

describe('medical formula', () => {
  test('each restricted amino acid must be typed', () => {
    const options = { restrictedAminoAcids: ['leu', 'val'] };

    expect(validateInput({ isFormula: true, leu: '0' }, options)).toEqual({
      val: 'requiredForFormula',
    });
  });

  test('its protein is formula protein and its blank amino acids are unknown', () => {
    expect(parseFood({ basis: 'per100g', isFormula: true, protein: '40', phe: '0' })).toMatchObject(
      {
        formulaProtein: 40,
        per100g: { phe: 0, leu: null },
        provenance: { phe: 'reported', leu: 'unknown' },
      },
    );
  });

  test('the restricted amino acids are the disorder’s and those with a target', () => {
    const targets = [createTarget('val', 500), createTarget('protein', 20)];

    expect(listProfileAminoAcids('MSUD', targets)).toEqual(['leu', 'val']);
  });
});

describe('validation', () => {
  test.each(customFoodCases)('agrees with the server on $name', (testCase) => {
    const { basisGrams, values, containsAspartame, isValid } = testCase;
    const input = createInput({
      ...Object.fromEntries(NUTRIENTS.map((key) => [key, String(values[key] ?? '')])),
      servingGrams: String(basisGrams),
      zeroProtein: 'trace',
      containsAspartame,
    });

    expect(createSchema().safeParse(input).success).toBe(isValid);
  });

  test.each([
    [
      { name: ' ', servingGrams: '' },
      { name: 'required', servingGrams: 'required' },
    ],
    [{ brand: 'x'.repeat(201) }, { brand: 'tooLong' }],
    [
      { protein: '1,5,2', phe: '12abc' },
      { protein: 'invalid', phe: 'invalid' },
    ],
    [{ protein: '29' }, { protein: 'heavierThanFood' }],
    [{ kcal: '502' }, { kcal: 'tooManyCalories' }],
    [{ phe: '401', leu: '600' }, { leu: 'exceedsProtein' }],
    [{ containsAspartame: true, phe: '28001' }, { phe: 'heavierThanFood' }],
    [{ otherServings: [{ label: 'Cup', grams: '0' }] }, { 'otherServings.0.grams': 'gramsRange' }],
    [{ basis: 'per100g', servingGrams: 'hidden' }, {}],
  ])('case %# puts its errors beside their fields', (overrides, expectedErrors) => {
    expect(validateInput(overrides)).toEqual(expectedErrors);
  });

  test('every accepted form satisfies the server’s record rules', () => {
    const createTextArbitrary = (max, scale) =>
      fc.integer({ min: 0, max }).map((value) => String(value / scale));
    const inputArbitrary = fc.record({
      servingGrams: fc.constantFrom('0.1', '3', '28', '100', '355', '5000'),
      protein: fc.oneof(fc.constant('0'), createTextArbitrary(300, 100)),
      kcal: fc.constant('1'),
      ...mapAminoAcids(() => fc.oneof(fc.constant(''), createTextArbitrary(3000, 10))),
      zeroProtein: fc.constantFrom('none', 'trace'),
      isFormula: fc.boolean(),
      containsAspartame: fc.boolean(),
    });
    const property = fc.property(inputArbitrary, (overrides) => {
      const { data: food } = createSchema().safeParse(createInput(overrides));
      fc.pre(food !== undefined);
      const { per100g, provenance, label } = food;
      const reportedSum = AMINO_ACIDS.filter((key) => provenance[key] === 'reported')
        .filter((key) => !(food.containsAspartame && key === 'phe'))
        .reduce((sum, key) => sum + per100g[key], 0);
      const maxSum = ((label.values.protein || 0.5) * 100_000) / label.basisGrams;

      expect(reportedSum).toBeLessThanOrEqual(maxSum * (1 + 1e-6));
      expect(per100g.protein).toBeLessThanOrEqual(100);
      for (const key of AMINO_ACIDS) {
        const forbidsEstimate = food.isFormula || (food.containsAspartame && key === 'phe');
        expect(per100g[key] === null).toBe(provenance[key] === 'unknown');
        expect(forbidsEstimate && provenance[key] === 'estimated').toBe(false);
      }
    });

    fc.assert(property, { seed: 1, numRuns: 300 });
  });
});

describe('confirmation', () => {
  function listValuesToConfirm(entry, initialEntry) {
    const translate = (key) => key.split('.').at(-1);
    return listLabelAnomalies(entry, initialEntry, translate).map(({ values }) => values.nutrient);
  }

  test.each([
    [{ phe: '0.05' }, ['phe']],
    [{ phe: '14.9' }, ['phe']],
    [{ phe: '15' }, []],
    [{ leu: '0.08' }, ['leu']],
    [{ phe: '0', isFormula: true }, []],
    [{ phe: '0', protein: '0' }, []],
    [{ phe: '500' }, ['phe']],
    [{ phe: '0', protein: '0', containsAspartame: true }, ['phe']],
    [{ phe: '0.027', protein: '15', isFormula: true }, ['phe']],
    [{ phe: '27', leu: '1.9', protein: '15', isFormula: true }, ['leu']],
    [{ phe: '<0.5', protein: '15', isFormula: true }, []],
    [{ phe: 'trace', protein: '5' }, ['phe']],
    [{ phe: '<10', protein: '0.5' }, []],
  ])('%j asks about %j', (overrides, expectedAminoAcids) => {
    expect(listValuesToConfirm(readEntry(overrides), readEntry())).toEqual(expectedAminoAcids);
  });

  test('a low value that was saved before does not ask again', () => {
    expect(listValuesToConfirm(readEntry({ phe: '5' }), readEntry({ phe: '5' }))).toEqual([]);
  });

  test('unmarking a formula asks about its values', () => {
    const initialEntry = readEntry({ phe: '0', isFormula: true });

    expect(listValuesToConfirm(readEntry({ phe: '0' }), initialEntry)).toEqual(['phe']);
  });

  test('changing the protein flags the amino acids that were left unchanged', () => {
    const entry = readEntry({ protein: '2', phe: '40', leu: '160' });

    expect(listOutdatedAminoAcids(entry, readEntry({ phe: '40', leu: '80' }))).toEqual(['phe']);
  });
});
