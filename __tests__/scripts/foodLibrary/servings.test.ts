import { cleanServings } from '@/scripts/foodLibrary/servings';

test.each([
  ['.5 cup, shredded', '1/2 cup, shredded'],
  ['1 serving, 2 waffles', '2 waffles'],
  ['0.75 cup, (1 NLEA serving)', '3/4 cup'],
  ['1 fruit, without refuse', '1 fruit'],
  ['1 can, can 12 fl oz', '1 can 12 fl oz'],
  ['1 tablespoon', '1 tbsp'],
  ['1 medium (7" to 7-7/8" long)', '1 medium'],
])('"%s" reads "%s"', (label, expectedLabel) => {
  expect(cleanServings([{ label, grams: 20 }])).toEqual([{ label: expectedLabel, grams: 20 }]);
});

test.each([
  ['3 oz', 85],
  ['1 piece, cooked (yield from 1 lb raw meat)', 300],
  ['1 turkey', 4000],
  ['1 cup', 0],
  ['5 fl oz', 30],
  ['1 oz, crumbles', 113],
])('"%s" of %d g is not offered', (label, grams) => {
  expect(cleanServings([{ label, grams }])).toEqual([]);
});

test('the first of two servings with one label wins', () => {
  const servings = [
    { label: '1 cup', grams: 150 },
    { label: '1 cup', grams: 140 },
  ];

  expect(cleanServings(servings)).toEqual([servings[0]]);
});
