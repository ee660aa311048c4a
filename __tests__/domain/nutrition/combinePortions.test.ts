import { createFood, createFormula, createPortion } from '@/__tests__/support/nutritionFixtures';
import { combinePortions } from '@/domain/nutrition/combinePortions';

const formula = createPortion(createFormula({ protein: 40 }), 50);
const milk = createPortion(createFood({ protein: 3.2, phe: 160 }), 150);
const water = createPortion(createFood(), 150);

test('a dish that loses weight in cooking is denser', () => {
  const ingredients = [createPortion(createFood({ phe: 60 }), 1000)];
  expect(combinePortions(ingredients, 600).per100g.phe).toBe(100);
});

test('formula mixed with milk keeps formula protein as its own number', () => {
  expect(combinePortions([formula, milk])).toMatchObject({
    per100g: { protein: 12.4, phe: 120 },
    formulaProtein: 10,
    isFormula: false,
  });
});

test('formula mixed with water is still formula', () => {
  expect(combinePortions([formula, water]).isFormula).toBe(true);
});

test('each value takes the weakest provenance', () => {
  const snack = createFood({ phe: 50, leu: null }, { provenance: { phe: 'estimated' } });
  expect(combinePortions([milk, createPortion(snack, 10)])).toMatchObject({
    per100g: { leu: null },
    provenance: { phe: 'estimated', leu: 'unknown', met: 'reported' },
  });
});

test('aspartame in one ingredient marks the whole', () => {
  const cola = createPortion(createFood({}, { containsAspartame: true }), 100);
  expect(combinePortions([water, cola]).containsAspartame).toBe(true);
});

test('no ingredients is an error, not NaN', () => {
  expect(() => combinePortions([])).toThrow('finishedGrams must be positive');
});
