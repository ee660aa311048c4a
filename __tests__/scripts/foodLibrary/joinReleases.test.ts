import { createSourceFood } from '@/__tests__/support/sourceFoods';
import { removeDuplicates } from '@/scripts/foodLibrary/duplicates';
import { joinReleases } from '@/scripts/foodLibrary/joinReleases';
import { parseSr24Food } from '@/scripts/foodLibrary/sr24';
import { readSr28Foods } from '@/scripts/foodLibrary/sr28';

function joinAminoAcids(sr28Values, sr24Values) {
  const sr24Food = createSourceFood({ release: 'SR24', ...sr24Values });
  return joinReleases([createSourceFood(sr28Values)], [sr24Food])[0].aminoAcids;
}

test('SR28 is read with its names, values and servings', () => {
  expect(readSr28Foods().find(({ id }) => id === '09040')).toMatchObject({
    usdaName: 'Bananas, raw',
    group: '0900',
    kcal: 89,
    protein: 1.09,
    servings: [{ label: '1 cup, mashed', grams: 225 }, { grams: 150 }],
  });
});

test('an SR24 food is read in milligrams, and an absent element is missing', () => {
  const xml = `<food name="Kelp &amp; rice" uid="01234"><measure name="cup" amount="0.5" grams="80"/>
    <nutrient name="Energy" amount="40"/><nutrient name="Protein" amount="2"/>
    <nutrient name="PHE" amount="0.125"/></food>`;

  const food = parseSr24Food(xml, new Set());

  expect(food).toMatchObject({ id: '01234', usdaName: 'Kelp & rice', release: 'pre-SR24' });
  expect(food.aminoAcids).toEqual({ phe: 125 });
});

test('amino acids scale with a changed protein value', () => {
  expect(joinAminoAcids({ protein: 3 }, { protein: 2, aminoAcids: { phe: 80 } })).toEqual({
    phe: 120,
  });
});

test('an amino acid of 0 in a food with protein is missing', () => {
  expect(joinAminoAcids({}, { aminoAcids: { phe: 40, met: 0 } })).toEqual({ phe: 40 });
});

test('too little phenylalanine for the protein discards every amino acid', () => {
  expect(
    joinAminoAcids({ protein: 7.17 }, { protein: 7.17, aminoAcids: { phe: 77, leu: 400 } }),
  ).toEqual({});
});

test.each([
  ['bread', '1800', 10, {}],
  ['fruit', '0900', 10, { phe: 220 }],
  ['refined starch', '2000', 0.5, { phe: 11 }],
])(
  '22 mg of phenylalanine per g of protein is evaluated by kind: %s',
  (_, group, protein, expected) => {
    const aminoAcids = { phe: 22 * protein };

    expect(joinAminoAcids({ group, protein }, { protein, aminoAcids })).toEqual(expected);
  },
);

test('a leucine value with a misplaced decimal point is missing', () => {
  expect(joinAminoAcids({}, { aminoAcids: { phe: 44, leu: 5 } })).toEqual({ phe: 44 });
});

test('a methionine value too low for a baked food is missing', () => {
  const aminoAcids = { phe: 44, met: 4 };

  expect(joinAminoAcids({ group: '1800' }, { aminoAcids })).toEqual({ phe: 44 });
});

test('a 0 beside 0 g of protein is not a measurement', () => {
  expect(joinAminoAcids({ protein: 0 }, { protein: 0, aminoAcids: { phe: 0 } })).toEqual({});
});

test.each([
  ['Cinnamon Swirl Bread', 0.01, 290, 0],
  ['Babyfood, baked whole grain corn snack', 0, 503, 0],
  ['Carbonated beverage, chocolate-flavored soda', 0, 42, 1],
  ['Candies, jellybeans', 0, 375, 1],
])('"%s" with %d g of protein and %d kcal gives %d foods', (usdaName, protein, kcal, foodCount) => {
  expect(joinReleases([createSourceFood({ usdaName, protein, kcal })], [])).toHaveLength(foodCount);
});

test('a reassigned NDB number is not joined', () => {
  expect(joinAminoAcids({ id: '05111' }, { id: '05111', aminoAcids: { phe: 40 } })).toEqual({});
});

test.each(['03810', '03811', '14309', '14315'])('%s is left out', (id) => {
  expect(joinReleases([createSourceFood({ id })], [])).toEqual([]);
});

test('a retired food takes the group of its NDB prefix', () => {
  const retiredFood = createSourceFood({ id: '09999', release: 'SR24', group: '' });

  expect(joinReleases([createSourceFood()], [retiredFood])[1].group).toBe('0900');
});

test('a retired food that was only renamed is dropped', () => {
  const currentFood = createSourceFood({ id: '14002', usdaName: 'Beverages, tea, green' });
  const retiredFood = createSourceFood({
    id: '14001',
    usdaName: 'Green tea',
    release: 'SR24',
    kcal: 1,
  });

  expect(removeDuplicates([retiredFood, currentFood])).toEqual([currentFood]);
});

test('current foods whose words differ in order are both kept', () => {
  const foods = [
    createSourceFood({ id: '19001', usdaName: 'Milk, chocolate' }),
    createSourceFood({ id: '19002', usdaName: 'Chocolate, milk' }),
  ];

  expect(removeDuplicates(foods)).toEqual(foods);
});
