import type { LibrarySearchFile } from '@/domain/foodSearch/librarySearchData';
import type { SearchDocument } from '@/domain/foodSearch/searchIndex';
import { splitWords, stemWord } from '@/domain/foodSearch/terms';
import type { Food } from '@/types/food';

import { readTableLines } from './tableFile';

/** An unbranded food with at least these points is an everyday one. */
const MIN_COMMON_PRIOR = 0;
/** A food in commonFoods.txt has these points, and its description is everyday language too. */
const MIN_COMMON_DESCRIPTION_PRIOR = 15;

/** The words that a typo can be corrected to. `foods` and `documents` are parallel arrays. */
export function createSpellings(
  foods: Food[],
  documents: SearchDocument[],
): LibrarySearchFile['spellings'] {
  const rankedDocuments = documents
    .map((document, index) => ({ ...document, brand: foods[index]?.brand }))
    .sort((left, right) => right.prior - left.prior);
  const commonDocuments = rankedDocuments.filter(
    ({ brand, prior }) => !brand && prior >= MIN_COMMON_PRIOR,
  );
  const synonymLines = readTableLines('synonyms.txt');
  const seenTerms = new Set<string>();

  function formatNewWords(texts: string[]): string {
    const entries: string[] = [];
    for (const word of splitWords(texts.join(' '))) {
      const term = stemWord(word);
      if (seenTerms.has(term) || /\d/.test(term)) continue;
      seenTerms.add(term);
      entries.push(term === word ? term : `${term}:${word}`);
    }
    return entries.join(' ');
  }

  return {
    common: formatNewWords([
      ...commonDocuments.map(({ name, category }) => `${name} ${category}`),
      ...commonDocuments
        .filter(({ prior }) => prior >= MIN_COMMON_DESCRIPTION_PRIOR)
        .map(({ keywords }) => keywords),
      ...synonymLines.filter((line) => line.includes('=')),
    ]),
    rare: formatNewWords([
      ...rankedDocuments.map(({ name, keywords }) => `${name} ${keywords}`),
      ...synonymLines,
    ]),
  };
}
