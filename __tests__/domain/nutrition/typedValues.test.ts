import { createMix, renewPortion } from '@/__tests__/support/foodResolution';
import { createFood } from '@/__tests__/support/nutritionFixtures';
import { createSamplePortion } from '@/dev/seed/sampleRecords';
import { getLibraryFood } from '@/domain/foodLibrary/foodLibrary';
import { getContribution } from '@/domain/nutrition/contribution';
import { applyTypedValues, getTypedValueBasis } from '@/domain/nutrition/typedValues';
import { createRecipePortion } from '@/domain/recipes/recipePortion';

const COLA = getLibraryFood('14416');

describe('a typed value', () => {
  const typedValues = [
    { ...getTypedValueBasis(COLA), foodId: COLA.id, nutrient: 'phe', milligrams: 30 },
  ];
  const earlierPortion = createSamplePortion(applyTypedValues(COLA, { phe: 3 }), 100);

  test('replaces the one in a saved portion', () => {
    expect(renewPortion(earlierPortion, { typedValues }).snapshot.per100g.phe).toBe(30);
  });

  test('reaches a recipe of the collection', () => {
    const recipe = {
      id: 'ice',
      title: 'Ice',
      servings: 2,
      ingredients: [{ foodId: COLA.id, grams: 400 }],
    };
    const portion = createRecipePortion(recipe, {
      servingLabel: '1 serving',
      description: '',
      getIngredient: getLibraryFood,
      isCounted: () => true,
    });

    const { snapshot, grams } = renewPortion(portion, { recipes: [recipe], typedValues });

    expect(getContribution(snapshot, grams, 'phe').value).toBe(60);
  });

  test('reaches a mix', () => {
    const float = createMix('float', [createSamplePortion(COLA, 200)]);
    const { snapshot } = renewPortion(createSamplePortion(float, 100), {
      customFoods: [float],
      typedValues,
    });

    expect(snapshot.per100g.phe).toBe(30);
  });

  test.each([
    ['gives way to the food’s own value', createFood({ phe: 90 }), 90],
    ['stays while the food lacks one', createFood({ phe: null }), 30],
    [
      'is dropped once aspartame is marked',
      createFood({ phe: null }, { containsAspartame: true }),
      null,
    ],
    ['is dropped once the protein changed', createFood({ phe: null, protein: 2 }), null],
  ])('%s', (_, food, expected) => {
    const typedFood = { ...createFood({ phe: 30 }), id: 'food' };
    const records = {
      customFoods: [{ ...food, id: 'food', servings: [], ingredients: [] }],
      typedValues: [
        { ...getTypedValueBasis(typedFood), foodId: 'food', nutrient: 'phe', milligrams: 30 },
      ],
    };

    expect(renewPortion(createSamplePortion(typedFood, 100), records).snapshot.per100g.phe).toBe(
      expected,
    );
  });
});
