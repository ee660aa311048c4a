import { getLibraryFood } from '@/domain/foodLibrary/foodLibrary';
import { getUsualServing } from '@/domain/foodLibrary/usualServing';

test.each([
  ['an apple', '09003', /^1 medium/],
  ['grapes, which nobody eats singly', '09132', /^1 cup|^1 serving/],
  ['butter, whose cup is no serving', '01001', /^1 (pat|tbsp)/],
  ['white bread', '18069', /^1 slice/],
  ['milk', '01077', /^1 cup/],
])('the usual serving of %s', (_, foodId, expectedLabel) => {
  expect(getUsualServing(getLibraryFood(foodId)).label).toMatch(expectedLabel);
});
