import SearchableMap from 'minisearch/SearchableMap';

import { stemWord } from './terms';

export interface Vocabulary {
  hasTerm(term: string): boolean;
  listCompletions(prefix: string): string[];
  /** The terms within `maximumDistance` edits of `word`, each with its Levenshtein distance. */
  listSimilarTerms(word: string, maximumDistance: number): [term: string, distance: number][];
}

/** The terms that one query word may stand for, each with a quality between 0 and 1. */
export type TermMatches = Map<string, number>;

export const EXACT_QUALITY = 1;
const PREFIX_QUALITY = 0.85;
/** "pea" is a word, so it hardly means "peach". */
const WORD_PREFIX_QUALITY = 0.45;
const ONE_EDIT_QUALITY = 0.8;
const TWO_EDIT_QUALITY = 0.5;
/** Typists rarely miss the first letter. */
const FIRST_LETTER_PENALTY = 0.3;
const ONE_EDIT_MIN_LENGTH = 4;
const TWO_EDIT_MIN_LENGTH = 6;
/** Shorter terms are mostly abbreviations, which should not hide completions. */
const MIN_WORD_LENGTH = 3;

export function createVocabulary(terms: Iterable<string>): Vocabulary {
  const termSet = new Set(terms);
  const termList = [...termSet];
  // Building the tree would double the time to open search, so it waits for the first misspelling.
  let radixTree: SearchableMap<true> | undefined;
  return {
    hasTerm: (term) => termSet.has(term),
    listCompletions: (prefix) => termList.filter((term) => term.startsWith(prefix)),
    listSimilarTerms(word, maximumDistance) {
      radixTree ??= SearchableMap.from(termList.map((term): [string, true] => [term, true]));
      return [...radixTree.fuzzyGet(word, maximumDistance)].map(([term, [, distance]]) => [
        term,
        distance,
      ]);
    },
  };
}

export function hasWord(vocabularies: readonly Vocabulary[], word: string): boolean {
  const term = stemWord(word);
  return vocabularies.some((vocabulary) => vocabulary.hasTerm(term));
}

/** Matches `word` as a whole term and as the beginning of longer terms. */
export function matchPrefix(vocabularies: readonly Vocabulary[], word: string): TermMatches {
  const isWholeWord = hasWord(vocabularies, word);
  const isNumber = /^\d/.test(word);
  const quality =
    isWholeWord && word.length >= MIN_WORD_LENGTH ? WORD_PREFIX_QUALITY : PREFIX_QUALITY;
  const matches: TermMatches = new Map();
  for (const vocabulary of isWholeWord && isNumber ? [] : vocabularies) {
    for (const term of vocabulary.listCompletions(word)) matches.set(term, quality);
  }
  if (isWholeWord) matches.set(stemWord(word), EXACT_QUALITY);
  return matches;
}

function listTranspositions(word: string): string[] {
  return Array.from(
    { length: word.length - 1 },
    (_, index) =>
      word.slice(0, index) + word.charAt(index + 1) + word.charAt(index) + word.slice(index + 2),
  );
}

function collapseDoubleLetters(term: string): string {
  return term.replace(/(.)\1/g, '$1');
}

/** Matches the terms within one or two edits of `word`. Swapping neighbors counts as one edit. */
export function matchMisspelling(vocabularies: readonly Vocabulary[], word: string): TermMatches {
  const matches: TermMatches = new Map();
  if (word.length < ONE_EDIT_MIN_LENGTH) return matches;

  const typedTerm = stemWord(word);
  const maximumDistance = word.length >= TWO_EDIT_MIN_LENGTH ? 2 : 1;
  const addMatch = (term: string, distance: number): void => {
    const isDoublingError = collapseDoubleLetters(term) === collapseDoubleLetters(typedTerm);
    const quality = distance <= 1 ? ONE_EDIT_QUALITY : TWO_EDIT_QUALITY;
    const penalty = term[0] === word[0] ? 0 : FIRST_LETTER_PENALTY;
    const adjustedQuality = isDoublingError ? EXACT_QUALITY : quality - penalty;
    matches.set(term, Math.max(adjustedQuality, matches.get(term) ?? 0));
  };

  for (const vocabulary of vocabularies) {
    for (const spelling of new Set([word, typedTerm])) {
      vocabulary
        .listSimilarTerms(spelling, maximumDistance)
        .forEach(([term, distance]) => addMatch(term, distance));
    }
  }
  for (const spelling of listTranspositions(word)) {
    if (hasWord(vocabularies, spelling)) addMatch(stemWord(spelling), 1);
  }
  return matches;
}
