import { SAMPLE_PRODUCTS } from '@/dev/seed/sampleProducts';
import { createLabelComposition } from '@/domain/customFoods/labelComposition';
import {
  createProductFood,
  createProductLabel,
  isMisleadingMatch,
} from '@/domain/products/productFood';
import { formatProductName, formatServingLabel } from '@/domain/products/productText';

const [SAMPLE] = SAMPLE_PRODUCTS;

function createFood(values, fields = {}, basisGrams = 50) {
  const label = { ...SAMPLE.label, basisGrams, values: { ...SAMPLE.label.values, ...values } };
  const serving = { label: '1 BAR', grams: basisGrams };
  return createProductFood({ ...SAMPLE, label, serving, ...fields }, '1 serving');
}

test('a label’s 0 g of protein is a trace of 0.25 g a serving', () => {
  expect(createFood({ protein: 0 })).toMatchObject({
    per100g: { protein: 0.5, phe: 25 },
    provenance: { protein: 'estimated', phe: 'estimated' },
  });
});

test.each([
  ['aspartame', { containsAspartame: true }],
  ['no ingredient list', { containsAspartame: null }],
  ['added phenylalanine', { addedAminoAcids: ['phe'] }],
])('with %s, only phenylalanine is unknown', (_, fields) => {
  const { per100g, provenance } = createFood({ protein: 1 }, fields);

  expect([per100g.phe, provenance.phe, provenance.leu]).toEqual([null, 'unknown', 'estimated']);
});

test('an added amino acid stays unknown when the kept food is edited', () => {
  const food = createFood({ protein: 1 }, { addedAminoAcids: ['leu'] });

  expect(createLabelComposition({ ...food, ...food.label }, food).per100g.leu).toBeNull();
});

test.each([
  ['a plausible value is reported', 45, 90, 'reported'],
  ['a value far too low for the protein is estimated', 0.045, 100, 'estimated'],
  ['a 0 beside protein is estimated', 0, 100, 'estimated'],
])('%s', (_, phe, expectedValue, expectedProvenance) => {
  const { per100g, provenance } = createFood({ protein: 1, phe });

  expect([per100g.phe, provenance.phe]).toEqual([expectedValue, expectedProvenance]);
});

test('a formula keeps its 0 and estimates nothing', () => {
  expect(createFood({ protein: 10, phe: 0 }, { isFormula: true })).toMatchObject({
    per100g: { phe: 0, leu: null },
    formulaProtein: 20,
  });
});

test.each([
  ['a tiny serving', {}, 3],
  ['a prepared product', { isPrepared: true }, 50],
])('the protein of %s is marked as an estimate', (_, fields, basisGrams) => {
  expect(createFood({ protein: 1, kcal: 5 }, fields, basisGrams).provenance.protein).toBe(
    'estimated',
  );
});

test('an offer holds the label and none of the family’s own servings', () => {
  const food = createFood({ protein: 1 });
  const servings = [{ label: 'Mia’s bowl', grams: 80 }];

  const offer = createProductLabel({ ...food, servings, profileId: 'profile', id: 'food' });

  expect(offer).toEqual({
    name: food.name,
    brand: food.brand,
    label: food.label,
    serving: null,
    isFormula: false,
    containsAspartame: false,
  });
});

test.each([
  ['PEACH TEA, PEACH', null, 'Peach tea'],
  ['ACME, RYE BREAD, SEEDED', 'ACME', 'Rye bread, seeded'],
  ['Acme Rye Bread', 'Acme', 'Acme Rye Bread'],
])('the name "%s" of %s reads "%s"', (name, brand, expected) => {
  expect(formatProductName(name, brand)).toBe(expected);
});

test.each([
  ['8 OZA', '8 fl oz'],
  ['2 Cookies | about', '2 cookies'],
  ['Amount per serving', null],
  ['20', null],
])('the serving "%s" reads %j', (label, expected) => {
  expect(formatServingLabel(label)).toBe(expected);
});

test.each([
  ['low protein bread', 'usda', true],
  ['promin', 'usda', true],
  ['protein bread', 'usda', false],
  ['low protein bread', 'operator', false],
])('for "%s", a high-protein product from %s is misleading: %s', (query, origin, expected) => {
  expect(isMisleadingMatch(query, { ...SAMPLE, origin }, createFood({ protein: 10 }))).toBe(
    expected,
  );
});
