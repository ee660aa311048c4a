import SearchableMap from 'minisearch/SearchableMap';

import { stemWord } from './terms';

/** A radix tree of terms. */
export type Vocabulary = SearchableMap<true>;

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
const ONE_EDIT_MINIMUM_LENGTH = 4;
const TWO_EDIT_MINIMUM_LENGTH = 6;
/** Shorter terms are mostly abbreviations, which should not hide completions. */
const MINIMUM_WORD_LENGTH = 3;

export function createVocabulary(terms: Iterable<string>): Vocabulary {
  const vocabulary: Vocabulary = new SearchableMap();
  for (const term of terms) vocabulary.set(term, true);
  return vocabulary;
}

export function hasWord(vocabularies: readonly Vocabulary[], word: string): boolean {
  const term = stemWord(word);
  return vocabularies.some((vocabulary) => vocabulary.has(term));
}

/** Matches `word` as a whole term and as the beginning of longer terms. */
export function matchPrefix(vocabularies: readonly Vocabulary[], word: string): TermMatches {
  const isWholeWord = hasWord(vocabularies, word);
  const isNumber = /^\d/.test(word);
  const quality =
    isWholeWord && word.length >= MINIMUM_WORD_LENGTH ? WORD_PREFIX_QUALITY : PREFIX_QUALITY;
  const matches: TermMatches = new Map();
  for (const vocabulary of isWholeWord && isNumber ? [] : vocabularies) {
    for (const term of vocabulary.atPrefix(word).keys()) matches.set(term, quality);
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
  if (word.length < ONE_EDIT_MINIMUM_LENGTH) return matches;

  const typedTerm = stemWord(word);
  const maximumDistance = word.length >= TWO_EDIT_MINIMUM_LENGTH ? 2 : 1;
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
        .fuzzyGet(spelling, maximumDistance)
        .forEach(([, distance], term) => addMatch(term, distance));
    }
  }
  for (const spelling of listTranspositions(word)) {
    if (hasWord(vocabularies, spelling)) addMatch(stemWord(spelling), 1);
  }
  return matches;
}
