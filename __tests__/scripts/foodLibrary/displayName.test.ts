import { createDisplayName } from '@/scripts/foodLibrary/displayName';

test.each([
  ['Bananas, raw', 'Banana', 'raw', null],
  ['Cheese, cheddar, sharp, sliced', 'Cheddar cheese', 'sharp, sliced', null],
  ['Fish, salmon, pink, raw', 'Salmon', 'pink, raw', null],
  ['Sauce, salsa, ready-to-serve', 'Salsa', 'ready-to-serve', null],
  ['Mushrooms, canned, drained solids', 'Mushrooms', 'canned, drained solids', null],
  [
    'Chicken, broilers or fryers, breast, meat only, cooked, roasted',
    'Chicken breast',
    'meat only, roasted',
    null,
  ],
  ['Babyfood, fruit, pears, strained', 'Pear', 'baby food, fruit, strained', null],
  ["McDONALD'S, french fries", 'French fries', "McDonald's", "McDonald's"],
  [
    "Cereals ready-to-eat, KELLOGG, KELLOGG'S RICE KRISPIES",
    'Rice Krispies',
    "Kellogg's, cereal",
    "Kellogg's",
  ],
  ['SUNSHINE, CHEEZ-IT, Original Crackers', 'Cheez-It Original Crackers', 'Sunshine', 'Sunshine'],
  ['Candies, KIT KAT Wafer Bar', 'Kit Kat Wafer Bar', 'candy', 'Kit Kat'],
  ['Beans, black, mature seeds, raw', 'Black beans', 'dry, uncooked', null],
  ['Mung beans, mature seeds, sprouted, raw', 'Mung bean sprouts', 'raw', null],
  ['Fast foods, biscuit, with egg', 'Biscuit sandwich', 'fast food, with egg', null],
  ['SILK Coffee, soymilk', 'Coffee soymilk', 'Silk', 'Silk'],
  ['Alcoholic beverage, rice (sake)', 'Sake', 'alcoholic, rice', null],
  ['Infant formula, with DHA and ARA', 'Infant formula', 'with DHA and ARA', null],
])('"%s" reads "%s"', (usdaName, name, description, brand) => {
  expect(createDisplayName(usdaName)).toMatchObject({ name, description, brand });
});
