import { loadLibraryRows } from '@/domain/foodLibrary/foodLibrary';
import { decodeFood } from '@/domain/foodLibrary/libraryRow';

const foods = loadLibraryRows().map(decodeFood);

function getDensity(usdaName) {
  return foods.find((food) => food.usdaName.startsWith(usdaName)).density;
}

test.each([
  ['Milk, human', 1.04],
  ['Milk, whole, 3.25%', 1.03],
  ['Beverages, water, tap, drinking', 1],
  ['Orange juice, raw', 1.05],
  ['Soup, chicken broth, ready-to-serve', 1.05],
  ['Infant formula, PBM PRODUCTS, store brand, ready-to-feed', 1.03],
  ['Infant formula, NESTLE, GOOD START SOY, with DHA and ARA, ready-to-feed', 1.03],
  ['Babyfood, juice, apple, with calcium', 1.03],
  ['Babyfood, water, bottled', 1],
  ['Fluid replacement, electrolyte solution', 1.055],
  ['Shake, fast food, vanilla', 0.7],
])('%s weighs %d g per mL', (usdaName, expected) => {
  expect(getDensity(usdaName)).toBeCloseTo(expected, 2);
});

test.each([
  'Milk, dry, whole',
  'Infant formula, ABBOTT NUTRITION, SIMILAC, NEOSURE, powder',
  'Ice creams, french vanilla, soft-serve',
  'Yogurt, vanilla, non-fat',
  'Peaches, canned, juice pack',
  'Soup, chicken rice, dry, mix',
  'Pork, cured, ham with natural juices, rump',
  'Beverages, coffee, instant, with chicory',
  'Jams, preserves, marmalades, sweetened with fruit juice',
])('%s is not measured as a liquid', (usdaName) => {
  expect(getDensity(usdaName)).toBeNull();
});
