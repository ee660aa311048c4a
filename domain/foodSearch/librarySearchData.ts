import type { Synonym } from './queryParser';
import { createScorer, type Scorer } from './scoring';
import type { SearchIndex } from './searchIndex';
import { createSpellChecker, type SpellChecker, type SpellingEntry } from './spelling';
import { createVocabulary, type Vocabulary } from './vocabulary';

/** The content of assets/foodLibrary/searchIndex.json. Documents are in the order of the library's rows. */
export interface LibrarySearchFile {
  index: SearchIndex;
  /** Grouped by the first term of the phrase. */
  synonyms: [string, Synonym[]][];
  /** Space-separated, most used first. An entry is `term`, or `term:word` where they differ. */
  spellings: { common: string; rare: string };
}

interface LibrarySearchData {
  scoreLibrary: Scorer;
  vocabulary: Vocabulary;
  synonyms: Map<string, Synonym[]>;
  suggestWords: SpellChecker;
}

function parseSpellings(text: string, isCommon: boolean): SpellingEntry[] {
  return text.split(' ').map((entry) => {
    const [term = '', word = term] = entry.split(':');
    return { term, word, isCommon };
  });
}

let cachedData: LibrarySearchData | undefined;

/** The first call evaluates the prebuilt index, so launch code must not call this. */
export function loadLibrarySearchData(): LibrarySearchData {
  if (!cachedData) {
    const {
      index,
      synonyms,
      spellings,
    }: LibrarySearchFile = require('@/assets/foodLibrary/searchIndex.json');
    const synonymTerms = synonyms.flatMap(([, entries]) => entries.flatMap(({ phrase }) => phrase));
    cachedData = {
      scoreLibrary: createScorer(index),
      vocabulary: createVocabulary(index.terms.concat(synonymTerms)),
      synonyms: new Map(synonyms),
      suggestWords: createSpellChecker(() => [
        ...parseSpellings(spellings.common, true),
        ...parseSpellings(spellings.rare, false),
      ]),
    };
  }
  return cachedData;
}
