import { getFoodKind } from '@/domain/foodLibrary/foodKind';

test.each([
  ['09016', 'Apple juice', 'drink'],
  ['09003', 'Apple', 'fruit'],
  ['09176', 'Quince', 'fruit'],
  ['19095', 'Vanilla ice cream', 'frozenDessert'],
  ['13001', 'Beef roll', 'meat'],
  ['custom', 'Low protein pasta with cheese', 'grain'],
  ['custom', 'Grandma’s 12 specials', 'other'],
])('%s "%s" is of the kind %s', (foodId, name, expected) => {
  expect(getFoodKind(foodId, name, false)).toBe(expected);
});

test('a medical formula is a formula whatever its name', () => {
  expect(getFoodKind('custom', 'Orange cooler', true)).toBe('formula');
});
