import { NUTRIENTS } from '@/constants/nutrients';
import { createCopyInput, createLabelInput } from '@/domain/customFoods/labelFormDefaults';
import { getLibraryFood, loadLibraryRows } from '@/domain/foodLibrary/foodLibrary';
import { decodeFood } from '@/domain/foodLibrary/libraryRow';

import { createInput, createSchema, parseFood } from './fixtures';

/** Its amino acids are estimates. */
const POTATO_WEDGES = getLibraryFood('11410');

function copyFood(source, overrides = {}) {
  return createSchema({ source }).parse({ ...createCopyInput(source, '.'), ...overrides });
}

test.each([
  { servingLabel: '16 crackers', brand: 'Meadow Mill', group: '2500', phe: '41.5' },
  { servingLabel: '1 bag', servingGrams: '100', otherServings: [{ label: 'Cup', grams: '30' }] },
  { servingLabel: '1 can', protein: '0', zeroProtein: 'trace', containsAspartame: true },
  { basis: 'per100g', servingGrams: '', otherServings: [{ label: 'Cup', grams: '30' }] },
  { basis: 'per100mL', servingGrams: '', servingUnit: 'mL', protein: '<0.5', kcal: '' },
  { servingLabel: '1 carton', servingGrams: '250', servingUnit: 'mL' },
  { basis: 'per100g', servingGrams: '', isFormula: true, phe: '<10', scoopGrams: '5' },
])('a food reopens as it was typed: case %#', (overrides) => {
  const { hasSavedServing: _hasSavedServing, ...typedInput } = createInput(overrides);

  expect(createLabelInput(parseFood(overrides), '.')).toMatchObject(typedInput);
});

test('a value with three decimals survives reopening on a phone with a decimal comma', () => {
  const input = createLabelInput(parseFood({ protein: '1.125' }), ',');

  expect(createSchema({ decimalSeparator: ',' }).parse(input).label.values.protein).toBe(1.125);
});

test('an untouched copy of any library food keeps its values and their provenance', () => {
  const changedFoods = loadLibraryRows()
    .map(decodeFood)
    .filter((food) => {
      const copy = copyFood(food);
      const hasChangedValue = NUTRIENTS.some(
        (key) => Math.abs((copy.per100g[key] ?? -1) - (food.per100g[key] ?? -1)) > 1e-9,
      );
      return hasChangedValue || JSON.stringify(copy.provenance) !== JSON.stringify(food.provenance);
    });

  expect(changedFoods.map(({ id }) => id)).toEqual([]);
}, 60_000);

test('a corrected value is reported, and the others stay estimates', () => {
  expect(copyFood(POTATO_WEDGES, { phe: '110' })).toMatchObject({
    per100g: { phe: 110 },
    provenance: { phe: 'reported', leu: 'estimated' },
  });
});

test('copied estimates scale with a corrected protein', () => {
  const { protein, phe } = POTATO_WEDGES.per100g;

  expect(copyFood(POTATO_WEDGES, { protein: String(protein * 2) }).per100g.phe).toBeCloseTo(
    phe * 2,
  );
});

test('copied estimates survive a later edit', () => {
  const copy = copyFood(POTATO_WEDGES);

  const edited = createSchema({ source: copy }).parse(createLabelInput(copy, '.'));

  expect(edited.per100g.phe).toBeCloseTo(POTATO_WEDGES.per100g.phe);
  expect(edited.provenance.phe).toBe('estimated');
});

test('marking a copy as formula drops its estimates', () => {
  expect(copyFood(POTATO_WEDGES, { isFormula: true, phe: '0' }).provenance.leu).toBe('unknown');
});
