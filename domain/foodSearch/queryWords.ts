import { splitWords } from './terms';

const MAX_WORD_COUNT = 8;
const MAX_WORD_LENGTH = 30;
/** An amount or a quality before the food, which USDA's names do not have. */
const LEADING_FILLER =
  /^(?:(?:\d+ )*(?:half|one|two|g|oz|ml|tbsp|tsp|cups?|bowl|glass|slices?|pieces?|large|small|organic|some) )+/;
const LEADING_FRACTION = /^[\d ]*\d\/\d+ (?=\S)/;
const LOW_PROTEIN_PHRASE =
  /\b(?:low ?|(?:lo|no|zero|reduced) )(?:pro(?:t|te|tei|tein|tien)?|phe|phenylalanine)\b|^lp (?!drink)/;

export interface QueryWords {
  words: string[];
  /** The query said "low protein". As words, that would match "low fat, 12 grams protein". */
  isLowProtein: boolean;
}

export function splitQuery(query: string): QueryWords {
  const text = splitWords(query.replace(LEADING_FRACTION, ''))
    .join(' ')
    .replace(LEADING_FILLER, '');
  const words = splitWords(text.replace(LOW_PROTEIN_PHRASE, ''))
    .slice(0, MAX_WORD_COUNT)
    .map((word) => word.slice(0, MAX_WORD_LENGTH));
  return { words, isLowProtein: LOW_PROTEIN_PHRASE.test(text) };
}
