import { createMix, renewPortion } from '@/__tests__/support/foodResolution';
import { createLabelFood } from '@/dev/seed/foods';
import { createSamplePortion } from '@/dev/seed/sampleRecords';
import { createLabelFormSchema } from '@/domain/customFoods/labelForm';
import { createLabelInput } from '@/domain/customFoods/labelFormDefaults';
import { getLibraryFood } from '@/domain/foodLibrary/foodLibrary';
import { getContribution } from '@/domain/nutrition/contribution';
import {
  getMilliliters,
  OUNCE,
  scalePortion,
  toPortionAmount,
} from '@/domain/nutrition/portionUnits';
import { applyTypedValues } from '@/domain/nutrition/typedValues';
import { createRecipePortion } from '@/domain/recipes/recipePortion';

function createPasta(input = {}) {
  return createLabelFood('pasta', {
    name: 'Pasta',
    basis: 'per100g',
    protein: '2',
    phe: '30',
    ...input,
  });
}

/** Saves the label form of `food` after `changeInput`. */
function editLabel(food, changeInput) {
  const input = createLabelInput(food, '.');
  const schema = createLabelFormSchema({
    decimalSeparator: '.',
    restrictedAminoAcids: [],
    defaultServingLabel: '1 serving',
    source: food,
  });
  return { ...food, ...schema.parse({ ...input, ...changeInput(input) }) };
}

function createServingPortion(food, quantity, serving = food.servings[0]) {
  return { ...createSamplePortion(food, 1), ...toPortionAmount(quantity, serving) };
}

function getRenewedValue(portion, customFoods, nutrient = 'phe') {
  const { snapshot, grams } = renewPortion(portion, { customFoods });
  return getContribution(snapshot, grams, nutrient).value;
}

describe('a corrected ingredient', () => {
  const bake = createMix('bake', [createSamplePortion(createPasta(), 200)], { servingCount: '4' });

  test('reaches a serving of the mix', () => {
    expect(getRenewedValue(createServingPortion(bake, 1), [bake, createPasta({ phe: '90' })])).toBe(
      45,
    );
  });

  test('reaches a mix inside a mix', () => {
    const lunch = createMix('lunch', [createServingPortion(bake, 2)]);
    const foods = [lunch, bake, createPasta({ phe: '90' })];

    expect(getRenewedValue(createServingPortion(lunch, 1), foods)).toBe(90);
  });

  test('keeps its saved values once it is deleted', () => {
    expect(getRenewedValue(createServingPortion(bake, 1), [bake])).toBe(15);
  });
});

test('two slices in a mix follow the slice from 25 to 50 g', () => {
  const createBread = (grams) =>
    createPasta({ phe: '80', otherServings: [{ label: '1 slice', grams }] });
  const toast = createMix('toast', [createServingPortion(createBread('25'), 2)]);

  expect(getRenewedValue(createServingPortion(toast, 1), [toast, createBread('50')])).toBe(80);
});

describe('two slices of 25 g, logged again,', () => {
  const bread = createPasta({
    phe: '80',
    otherServings: [
      { label: '1 slice', grams: '25' },
      { label: '1 loaf', grams: '500' },
    ],
  });
  const portion = createServingPortion(bread, 2);
  const editSlice = (food, changes) =>
    editLabel(food, ({ otherServings: [slice, loaf] }) => ({
      otherServings: [{ ...slice, ...changes }, loaf],
    }));

  test('follow a slice that was renamed and reweighed', () => {
    const food = editSlice(bread, { label: '1 thick slice', grams: '50' });

    expect(getRenewedValue(portion, [food])).toBe(80);
  });

  test('follow it through a second rename and an unrelated edit', () => {
    const renamed = editSlice(editSlice(bread, { label: 'Thick' }), {
      label: 'Toast',
      grams: '50',
    });

    expect(getRenewedValue(portion, [editLabel(renamed, () => ({ brand: 'Acme' }))])).toBe(80);
  });

  test('keep their weight when the slice is deleted', () => {
    const food = editLabel(bread, ({ otherServings }) => ({
      otherServings: otherServings.slice(1),
    }));

    expect(getRenewedValue(portion, [food])).toBe(40);
  });
});

test('a label’s serving that was named and reweighed keeps the label’s value', () => {
  const bread = createPasta({ basis: 'serving', servingGrams: '25', phe: '40' });
  const food = editLabel(bread, () => ({ servingLabel: '1 slice', servingGrams: '50' }));

  expect(getRenewedValue(createServingPortion(bread, 2), [food])).toBe(80);
});

describe('a value that was deleted from a label', () => {
  const soda = createPasta({
    protein: '0',
    phe: '0',
    zeroProtein: 'none',
    containsAspartame: true,
  });
  const correctedSoda = editLabel(soda, () => ({ phe: '' }));
  const punch = createMix('punch', [createSamplePortion(soda, 200)]);

  test.each([
    ['the food', soda],
    ['a mix', punch],
  ])('is unknown when %s is logged again', (_, food) => {
    const { snapshot } = renewPortion(createSamplePortion(food, 100), {
      customFoods: [correctedSoda, punch],
    });

    expect(snapshot.per100g.phe).toBeNull();
  });

  test('differs from one that release 1.0 kept in an entry', () => {
    const per100g = { ...correctedSoda.per100g, thr: null, trp: null, tyr: null };
    const savedSoda = { ...correctedSoda, per100g };
    const portion = createSamplePortion(applyTypedValues(savedSoda, { phe: 30 }), 100);

    expect(getRenewedValue(portion, [savedSoda])).toBe(30);
  });
});

test('mixes that contain each other still resolve', () => {
  const first = createMix('first', [createSamplePortion(createPasta(), 100)]);
  const second = createMix('second', [createSamplePortion(first, 100)]);
  const cyclicFirst = createMix('first', [createSamplePortion(second, 100)]);

  expect(getRenewedValue(createSamplePortion(first, 100), [cyclicFirst, second])).toBe(30);
});

describe('one of three servings of a mix', () => {
  const formula = createLabelFood('formula', {
    name: 'Formula',
    basis: 'per100g',
    protein: '40',
    phe: '0',
    isFormula: true,
  });
  const createBottle = (input) => createMix('bottle', [createSamplePortion(formula, 75)], input);
  const portion = createServingPortion(
    createBottle({ finishedGrams: '300', servingCount: '3' }),
    1,
  );

  test.each([
    [{ finishedGrams: '500', servingCount: '2' }, 15],
    [{ finishedMilliliters: '600', servingCount: '3' }, 10],
    [{ finishedGrams: '300' }, 30],
  ])('has, once the mix is %j, %d g of formula protein', (input, expected) => {
    expect(getRenewedValue(portion, [createBottle(input)], 'formula_protein')).toBe(expected);
  });
});

describe('half of a 600 g serving, logged again,', () => {
  const pot = { label: 'Pot', grams: 600 };
  const portion = createServingPortion(createPasta(), 0.5, pot);

  test.each([
    ['follows the serving’s new weight', [{ ...pot, grams: 700 }], 350, 'Pot'],
    ['follows its new name', [{ ...pot, label: 'Pan' }], 300, 'Pan'],
    ['keeps its weight when the serving is gone', [{ label: '1 cup', grams: 240 }], 300, undefined],
    ['keeps its weight beside another of that name', [{ ...pot, grams: 700 }, pot], 300, 'Pot'],
    ['keeps its weight when the new one is out of range', [{ ...pot, grams: 0.1 }], 300, undefined],
  ])('%s', (_, servings, expectedGrams, expectedLabel) => {
    const { grams, serving } = renewPortion(portion, {
      customFoods: [{ ...createPasta(), servings }],
    });

    expect([grams, serving?.label]).toEqual([expectedGrams, expectedLabel]);
  });
});

test('ounces of a liquid, logged by weight before, become fluid ounces', () => {
  const portion = createServingPortion(getLibraryFood('01107'), 4, OUNCE);

  expect(getMilliliters(renewPortion(portion))).toBe(118.3);
});

test('two servings of a recipe follow the collection from four servings to two', () => {
  const recipe = {
    id: 'mash',
    title: 'Mash',
    servings: 4,
    ingredients: [{ foodId: '11363', grams: 400 }],
  };
  const options = {
    servingLabel: '1 serving',
    description: '',
    getIngredient: getLibraryFood,
    isCounted: () => true,
  };
  const portion = scalePortion(createRecipePortion(recipe, options), 2);

  const { snapshot, grams } = renewPortion(portion, { recipes: [{ ...recipe, servings: 2 }] });

  expect(getContribution(snapshot, grams, 'phe').value).toBe(348);
});

test.each([
  ['estimated on a label from release 1.0', { thr: null, trp: null, tyr: null }, 'estimated'],
  ['left unknown where only it is unknown', { tyr: null }, 'unknown'],
])('tyrosine is %s', (_, values, expected) => {
  const pasta = createPasta();
  const savedPasta = {
    ...pasta,
    per100g: { ...pasta.per100g, ...values },
    provenance: { ...pasta.provenance, tyr: 'unknown' },
  };

  const { snapshot } = renewPortion(createSamplePortion(savedPasta, 100), {
    customFoods: [savedPasta],
  });

  expect(snapshot.provenance.tyr).toBe(expected);
});
