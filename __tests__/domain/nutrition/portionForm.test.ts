import { createFood } from '@/__tests__/support/nutritionFixtures';
import { getLibraryFood } from '@/domain/foodLibrary/foodLibrary';
import { getContribution } from '@/domain/nutrition/contribution';
import { createExchangeServing } from '@/domain/nutrition/exchangeWeight';
import { convertQuantity, createAmountFormSchema } from '@/domain/nutrition/portionForm';
import { getMilliliters, listMeasureUnits, OUNCE } from '@/domain/nutrition/portionUnits';

const CUP = { label: '1 cup', grams: 122 };
const SOLID_UNITS = [null, OUNCE, CUP];
const BREAST_MILK = getLibraryFood('01107');
const LIQUID_UNITS = listMeasureUnits(BREAST_MILK);

function parseForm(values, units = SOLID_UNITS, decimalSeparator = '.') {
  const input = { unit: units[0], leftovers: '', ...values };
  return createAmountFormSchema(decimalSeparator, units).safeParse(input);
}

test.each(['.', ','])('"1,5" is 1.5 g with the decimal separator %p', (decimalSeparator) => {
  expect(parseForm({ quantity: '1,5' }, SOLID_UNITS, decimalSeparator).data.grams).toBe(1.5);
});

test.each([
  [{ quantity: '0.1' }, 0.1, null],
  [{ quantity: '5000' }, 5000, null],
  [{ quantity: '50g' }, 50, null],
  [{ quantity: '50 g', unit: CUP }, 50, null],
  [{ quantity: '0.2 kg', unit: OUNCE }, 200, null],
  [{ quantity: '2 cups' }, 244, { ...CUP, quantity: 2 }],
  [{ quantity: '1½', unit: CUP }, 183, { ...CUP, quantity: 1.5 }],
  [{ quantity: '2', unit: OUNCE }, 56.7, { ...OUNCE, quantity: 2 }],
  [{ quantity: '1', unit: CUP, leftovers: '21.9' }, 100.1, null],
  [{ quantity: '0.3', leftovers: '0.2' }, 0.1, null],
  [{ quantity: '4', unit: OUNCE, leftovers: '2' }, 56.7, { ...OUNCE, quantity: 2 }],
  [{ quantity: '100', leftovers: '1 oz' }, 71.65, null],
])('%j is %d g', (values, grams, serving) => {
  expect(parseForm(values).data).toEqual({ grams, serving });
});

test.each([
  [{ quantity: '0.09' }, 'quantity', 'nutrition:number.gramsRange'],
  [{ quantity: '5001' }, 'quantity', 'nutrition:number.gramsRange'],
  [{ quantity: '50', unit: CUP }, 'quantity', 'nutrition:number.gramsRange'],
  [{ quantity: '1,5,2' }, 'quantity', 'nutrition:number.invalidQuantity'],
  [{ quantity: '45 ml' }, 'quantity', 'nutrition:number.wrongUnit'],
  [{ quantity: '80', leftovers: '80' }, 'leftovers', 'food:leftovers.tooLarge'],
  [{ quantity: '80', leftovers: '12abc' }, 'leftovers', 'nutrition:number.invalidQuantity'],
])('%j is refused beside %s', (values, field, message) => {
  expect(parseForm(values).error.issues).toMatchObject([{ path: [field], message }]);
});

test('a chosen serving that was corrected since takes its new weight', () => {
  const units = [null, { ...CUP, grams: 200 }];

  expect(parseForm({ quantity: '2', unit: CUP }, units).data.grams).toBe(400);
});

describe('a liquid', () => {
  test('takes "4 oz" of breast milk as fluid ounces: 123 g and 57 mg', () => {
    const { grams } = parseForm({ quantity: '4 oz' }, LIQUID_UNITS).data;

    expect([Math.round(grams), getContribution(BREAST_MILK, grams, 'phe').value]).toEqual([
      123, 57,
    ]);
  });

  test.each([
    [{ quantity: '45 ml' }, 45],
    [{ quantity: '45' }, 45],
    [{ quantity: '0.1 L' }, 100],
    [{ quantity: '110', leftovers: '20' }, 90],
  ])('%j is %d mL', (values, expected) => {
    const { grams } = parseForm(values, LIQUID_UNITS).data;

    expect(getMilliliters({ grams, snapshot: BREAST_MILK })).toBe(expected);
  });

  test('known only by volume refuses a weight', () => {
    const units = listMeasureUnits({ density: 1, isWeightNominal: true });

    expect(parseForm({ quantity: '50g' }, units).error.issues).toMatchObject([
      { message: 'nutrition:number.wrongUnit' },
    ]);
  });
});

describe('an exchange of 50 mg', () => {
  test('is logged as the weight that holds it', () => {
    const exchange = createExchangeServing(createFood({ phe: 238 }), 'phe', 50);

    expect(parseForm({ quantity: '2', unit: exchange }, [null, exchange]).data).toEqual({
      grams: 42.02,
      serving: null,
    });
  });

  test.each([null, 0, 0.5])('has no weight in a food with %p mg per 100 g', (phe) => {
    expect(createExchangeServing(createFood({ phe }), 'phe', 50)).toBeNull();
  });
});

test.each([
  [122, null, 122],
  [100, OUNCE, 3.52],
  [56.7, OUNCE, 2],
  [183, CUP, 1.5],
  [55, { label: 'Whole batch', grams: 1000 }, 0.055],
])('%d g in the unit %j is %d', (grams, unit, expected) => {
  expect(convertQuantity(grams, unit)).toBe(expected);
});
