import { compareText } from '@/utils/text';

import { splitWords, stemWord } from './terms';

/** Alphabetical without case or accents. */
export function sortByName<Item extends { name: string }>(items: readonly Item[]): Item[] {
  return items
    .map((item) => ({ item, key: splitWords(item.name).join(' ') }))
    .sort((left, right) => compareText(left.key, right.key))
    .map(({ item }) => item);
}

/** For short lists: true when every word of `query` begins a word of `text`. */
export function matchesQuery(text: string, query: string): boolean {
  const words = splitWords(text);
  return splitWords(query).every((queryWord) =>
    words.some((word) => word.startsWith(queryWord) || stemWord(word) === stemWord(queryWord)),
  );
}
