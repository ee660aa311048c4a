import { createSourceFood } from '@/__tests__/support/sourceFoods';
import { mapAminoAcids } from '@/constants/nutrients';
import { completeComposition } from '@/scripts/foodLibrary/composition';

const estimators = mapAminoAcids(() => () => 40);

function getComposition(overrides) {
  return completeComposition(createSourceFood(overrides), estimators);
}

test('only the missing amino acids are estimated', () => {
  expect(getComposition({ protein: 2, aminoAcids: { phe: 95 } })).toMatchObject({
    per100g: { phe: 95, leu: 80 },
    provenance: { phe: 'reported', leu: 'estimated' },
  });
});

test.each([
  'Oil, olive',
  'Sugars, granulated',
  'Salt, table',
  'Beverages, water, tap, drinking',
  'Alcoholic beverage, distilled, rum, 80 proof',
  'Beverages, carbonated, ginger ale',
  'Beverages, tea, herb, brewed, chamomile',
  'Beverages, Gatorade, ready-to-drink',
  'Fluid replacement, electrolyte solution',
])('0 g of protein is a true 0 in "%s"', (usdaName) => {
  expect(getComposition({ usdaName, protein: 0 })).toMatchObject({
    per100g: { protein: 0, phe: 0 },
    provenance: { phe: 'reported' },
  });
});

test.each(['PACE, Salsa Verde', 'Babyfood, juice, pear', 'Lemonade, powder, prepared with water'])(
  '0 g of protein is label rounding in "%s"',
  (usdaName) => {
    expect(getComposition({ usdaName, protein: 0 })).toMatchObject({
      per100g: { protein: 0.25, phe: 10 },
      provenance: { protein: 'estimated', phe: 'estimated' },
    });
  },
);

test.each([
  ['Beverages, carbonated, low calorie, cola, with aspartame', '1400'],
  ['Beverages, tea, instant, lemon, diet', '1400'],
  ['Beverages, POWERADE, Zero, Mixed Berry', '1400'],
  ['Chewing gum, sugarless', '1900'],
  ['Chewing gum', '1900'],
  ['Ice creams, regular, low carbohydrate, vanilla', '1900'],
  ['Ginger root, pickled, with artificial sweetener', '1100'],
  ['Yogurt, fruit, lowfat, with low calorie sweetener', '0100'],
])('phenylalanine is unknown in "%s", whatever USDA reports', (usdaName, group) => {
  expect(getComposition({ usdaName, group, aminoAcids: { phe: 50 } })).toMatchObject({
    per100g: { phe: null, leu: 40 },
    provenance: { phe: 'unknown' },
    containsAspartame: true,
  });
});

test.each([
  ['Beverages, carbonated, low calorie, cola, with sodium saccharin', '1400'],
  ['Alcoholic beverage, beer, light', '1400'],
  ['Bread, reduced-calorie, white', '1800'],
  ['Salad dressing, italian dressing, reduced calorie', '0400'],
])('"%s" carries no aspartame warning', (usdaName, group) => {
  expect(getComposition({ usdaName, group }).containsAspartame).toBe(false);
});

test.each([
  [10, true],
  [47, false],
])('a fruit punch with %d kcal carries the aspartame warning: %s', (kcal, expected) => {
  const punch = { usdaName: 'Beverages, Tropical Punch', group: '1400', kcal };

  expect(getComposition(punch).containsAspartame).toBe(expected);
});
