import { isStopWord, splitWords, stemWord } from '@/domain/foodSearch/terms';
import type { Recipe } from '@/types/recipes';
import { memoizeByIdentity } from '@/utils/memoizeByIdentity';

/** Recipes share a small vocabulary, and `splitWords` is slow on Hermes. */
const searchTextsByToken = new Map<string, string>();

/** A space precedes each word, so that `includes` can test for a word's prefix. */
function getTokenText(token: string): string {
  let searchText = searchTextsByToken.get(token);
  if (searchText === undefined) {
    const words = splitWords(token).filter((word) => !isStopWord(word));
    searchText = words.map((word) => ` ${word}`).join('');
    searchTextsByToken.set(token, searchText);
  }
  return searchText;
}

function toSearchText(text: string): string {
  return text.split(' ').map(getTokenText).join('');
}

const getTitleText = memoizeByIdentity((recipe: Recipe) => toSearchText(recipe.title));
const getFullText = memoizeByIdentity(({ title, ingredients }: Recipe) =>
  toSearchText([title, ...ingredients.map(({ text }) => text)].join(' ')),
);

/** "berries" and "berry" both give " berr", a prefix of either. */
function toPrefix(word: string): string {
  const stem = stemWord(word);
  return ` ${stem === word || stem.length <= 3 ? stem : stem.replace(/i$/, '')}`;
}

/** Recipes with every word of `query` in the title, then those that need their ingredients. */
export function searchRecipes(recipes: readonly Recipe[], query: string): readonly Recipe[] {
  const words = splitWords(query);
  if (words.length === 0) return recipes;
  const alternatives = words.map((word) => [` ${word}`, toPrefix(word)]);
  const matchesQuery = (text: string): boolean =>
    alternatives.every((prefixes) => prefixes.some((prefix) => text.includes(prefix)));

  const matches = recipes.filter((recipe) => matchesQuery(getFullText(recipe)));
  return [
    ...matches.filter((recipe) => matchesQuery(getTitleText(recipe))),
    ...matches.filter((recipe) => !matchesQuery(getTitleText(recipe))),
  ];
}
