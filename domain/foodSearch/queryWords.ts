import { splitWords } from './terms';

const MAXIMUM_WORD_COUNT = 8;
const MAXIMUM_WORD_LENGTH = 30;
/** An amount or a quality before the food, which USDA's names do not have. */
const LEADING_FILLER =
  /^(?:(?:\d+ )*(?:half|one|two|g|oz|ml|tbsp|tsp|cups?|bowl|glass|slices?|pieces?|large|small|organic|some) )+/;
const LOW_PROTEIN_PHRASE = /\blow ?pro(?:t|te|tei|tein|tien)?\b/;
/** A food that lacks one of these words may be unsafe in place of the one that was asked for. */
const DIETARY_WORD = /^(pku|phe|free|gluten|diet|zero|formula|vegan|dairy)$/;

export interface QueryWords {
  words: string[];
  /** The query said "low protein". As words, that would match "low fat, 12 grams protein". */
  isLowProtein: boolean;
}

export function splitQuery(query: string): QueryWords {
  const text = splitWords(query).join(' ').replace(LEADING_FILLER, '');
  const words = splitWords(text.replace(LOW_PROTEIN_PHRASE, ''))
    .slice(0, MAXIMUM_WORD_COUNT)
    .map((word) => word.slice(0, MAXIMUM_WORD_LENGTH));
  return { words, isLowProtein: LOW_PROTEIN_PHRASE.test(text) };
}

/** The queries with one word left out, to try when no food has every word. */
export function listShorterQueries(words: readonly string[]): string[][] {
  if (words.length < 2 || words.some((word) => DIETARY_WORD.test(word))) return [];
  return words.map((_, droppedIndex) => words.filter((_word, index) => index !== droppedIndex));
}
