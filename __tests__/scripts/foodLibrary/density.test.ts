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
])('%s is not measured as a liquid', (usdaName) => {
  expect(getDensity(usdaName)).toBeNull();
});
