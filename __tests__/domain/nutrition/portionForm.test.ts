import {
  convertQuantity,
  createPortionFormSchema,
  renewAmount,
  stepQuantity,
} from '@/domain/nutrition/portionForm';
import { OUNCE } from '@/domain/nutrition/portionUnits';

const CUP = { label: '1 cup', grams: 122 };

function parseForm(values, decimalSeparator = '.') {
  const defaults = { unit: null, leftoverGrams: '', meal: 'lunch', localDate: '2027-03-01' };
  return createPortionFormSchema(decimalSeparator).safeParse({ ...defaults, ...values });
}

test.each(['.', ','])('"1,5" is 1.5 g with the decimal separator %p', (decimalSeparator) => {
  expect(parseForm({ quantity: '1,5' }, decimalSeparator).data.grams).toBe(1.5);
});

test.each([
  [{ quantity: '0.1' }, 0.1, null],
  [{ quantity: '5000' }, 5000, null],
  [{ quantity: '1 1/2', unit: CUP }, 183, { ...CUP, quantity: 1.5 }],
  [{ quantity: '2', unit: OUNCE }, 56.7, { ...OUNCE, quantity: 2 }],
  [{ quantity: '1', unit: CUP, leftoverGrams: '21.9' }, 100.1, null],
  [{ quantity: '0.3', leftoverGrams: '0.2' }, 0.1, null],
])('%j is %d g', (values, grams, serving) => {
  expect(parseForm(values).data).toMatchObject({ grams, serving });
});

test.each([
  [{ quantity: '0.09' }, 'quantity', 'nutrition:number.gramsRange'],
  [{ quantity: '5001' }, 'quantity', 'nutrition:number.gramsRange'],
  [{ quantity: '50', unit: CUP }, 'quantity', 'nutrition:number.gramsRange'],
  [{ quantity: '1,5,2' }, 'quantity', 'nutrition:number.invalidQuantity'],
  [{ quantity: '80', leftoverGrams: '80' }, 'leftoverGrams', 'food:leftovers.tooLarge'],
  [{ quantity: '80', leftoverGrams: '12abc' }, 'leftoverGrams', 'nutrition:number.invalid'],
])('%j is refused beside %s', (values, field, message) => {
  expect(parseForm(values).error.issues).toMatchObject([{ path: [field], message }]);
});

test.each([
  [82, null, 1, 85],
  [82, null, -1, 80],
  [5, null, -1, 5],
  [5000, null, 1, 5000],
  [1, CUP, -1, 0.5],
])('%d of %j stepped by %d is %d', (quantity, unit, direction, expected) => {
  expect(stepQuantity(quantity, unit, direction)).toBe(expected);
});

test.each([
  [122, null, 122],
  [100, OUNCE, 3.52],
  [100, CUP, 1],
])('%d g in the unit %j starts at %d', (grams, unit, expected) => {
  expect(convertQuantity(grams, unit)).toBe(expected);
});

describe('half of a 600 g batch, logged again,', () => {
  const batch = { label: 'Whole batch', grams: 600 };
  const amount = { grams: 300, serving: { ...batch, quantity: 0.5 } };

  test.each([
    ['follows the batch’s new weight', [{ ...batch, grams: 700 }], 350],
    ['keeps its weight when the serving is gone', [{ label: '1 cup', grams: 240 }], 300],
    [
      'keeps its weight beside another serving of that name',
      [{ ...batch, grams: 700 }, batch],
      300,
    ],
    ['keeps its weight when the new one is out of range', [{ ...batch, grams: 0.1 }], 300],
  ])('%s', (_, servings, expectedGrams) => {
    expect(renewAmount(amount, servings).grams).toBe(expectedGrams);
  });
});
