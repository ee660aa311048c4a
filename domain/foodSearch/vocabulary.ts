import { groupBy } from '@/utils/groupBy';

import { stemWord } from './terms';

export interface Vocabulary {
  hasTerm(term: string): boolean;
  listCompletions(prefix: string): string[];
}

/** The terms that one query word may stand for, each with a quality between 0 and 1. */
export type TermMatches = Map<string, number>;

export const EXACT_QUALITY = 1;
const PREFIX_QUALITY = 0.85;
/** "pea" is a word, so it hardly means "peach". */
const WORD_PREFIX_QUALITY = 0.45;
/** Shorter terms are mostly abbreviations, which should not hide completions. */
const MIN_WORD_LENGTH = 3;

export function createVocabulary(terms: Iterable<string>): Vocabulary {
  const termSet = new Set(terms);
  const termsByInitial = groupBy([...termSet], (term) => term.charAt(0));
  return {
    hasTerm: (term) => termSet.has(term),
    listCompletions: (prefix) =>
      termsByInitial.get(prefix.charAt(0))?.filter((term) => term.startsWith(prefix)) ?? [],
  };
}

export function hasWord(vocabularies: readonly Vocabulary[], word: string): boolean {
  const term = stemWord(word);
  return vocabularies.some((vocabulary) => vocabulary.hasTerm(term));
}

/** Matches `word` as a whole term and, unless `isComplete`, as the beginning of longer terms. */
export function matchWord(
  vocabularies: readonly Vocabulary[],
  word: string,
  isComplete = false,
): TermMatches {
  const isWholeWord = hasWord(vocabularies, word);
  const isNumber = /^\d/.test(word);
  const quality =
    isWholeWord && word.length >= MIN_WORD_LENGTH ? WORD_PREFIX_QUALITY : PREFIX_QUALITY;
  const matches: TermMatches = new Map();
  for (const vocabulary of isComplete || (isWholeWord && isNumber) ? [] : vocabularies) {
    for (const term of vocabulary.listCompletions(word)) matches.set(term, quality);
  }
  if (isWholeWord) matches.set(stemWord(word), EXACT_QUALITY);
  return matches;
}
