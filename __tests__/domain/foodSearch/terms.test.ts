import { extractTerms, stemWord } from '@/domain/foodSearch/terms';

test.each([
  ['berry', 'berries'],
  ['cookie', 'cookies'],
  ['tomato', 'tomatoes'],
  ['peach', 'peaches'],
  ['quiche', 'quiches'],
  ['leaf', 'leaves'],
  ['pie', 'pies'],
  ['turkey', 'turkeys'],
])('%s and %s share a term', (singular, plural) => {
  expect(stemWord(plural)).toBe(stemWord(singular));
});

test('case, accents, apostrophes and stop words are removed', () => {
  expect(extractTerms('The CRÈME of McDonald’s, 2%')).toEqual(['creme', 'mcdonald', '2']);
});
