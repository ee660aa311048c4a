import SearchableMap from 'minisearch/SearchableMap';

import {
  DISORDER_CODES,
  FORMULA_NAMES,
  FORMULA_WORD,
  LOW_PROTEIN_BRANDS,
  MANUFACTURERS,
} from './specialtyNames';
import { splitWords } from './terms';

export type SpecialtyKind = 'formula' | 'lowProtein';

export interface SpecialtyName {
  kind: SpecialtyKind;
  /** The rest of the query, which may name an ordinary food: "pasta" in "Promin pasta". */
  otherWords: string[];
}

const MAX_NAME_WORD_COUNT = 3;
/** From this length, a name is recognized by its beginning or with one wrong letter. */
const MIN_INEXACT_LENGTH = 5;

/** Names are compared without spaces, so "Prophree" is "Pro-Phree". */
function indexNames(names: string): SearchableMap<true> {
  return SearchableMap.from(
    names.split(',').map((name): [string, true] => [splitWords(name).join(''), true]),
  );
}

function hasFormulaWord(words: string[]): boolean {
  return words.some((word) => FORMULA_WORD.test(word));
}

/** In order of precedence. A formula's protein is not limited, so a doubtful product is none. */
const NAME_LISTS: [SearchableMap<true>, (otherWords: string[], namesFood: boolean) => boolean][] = [
  [indexNames(FORMULA_NAMES), () => true],
  [indexNames(LOW_PROTEIN_BRANDS), (words) => words.includes('formula')],
  [indexNames(DISORDER_CODES), (words, namesFood) => hasFormulaWord(words) || !namesFood],
  [indexNames(MANUFACTURERS), hasFormulaWord],
];

/** `isFoodWord` is true for a word that begins some food's word, and so is no misspelled name. */
export function findSpecialtyName(
  words: readonly string[],
  isFoodWord: (word: string) => boolean,
): SpecialtyName | null {
  const unknownWords = words.filter((word) => !isFoodWord(word));

  function isListed(names: SearchableMap<true>, span: string[], isAtEnd: boolean): boolean {
    const text = span.join('');
    if (names.has(text)) return true;
    const canBeInexact =
      text.length >= MIN_INEXACT_LENGTH && span.some((word) => unknownWords.includes(word));
    if (!canBeInexact) return false;
    const similarNames = [
      ...names.fuzzyGet(text, 1).keys(),
      ...(isAtEnd ? names.atPrefix(text).keys() : []),
    ];
    return similarNames.some((name) => name.length > MIN_INEXACT_LENGTH && name[0] === text[0]);
  }

  for (const [names, isFormula] of NAME_LISTS) {
    for (let start = 0; start < words.length; start += 1) {
      for (let end = Math.min(start + MAX_NAME_WORD_COUNT, words.length); end > start; end -= 1) {
        if (!isListed(names, words.slice(start, end), end === words.length)) continue;
        const otherWords = [...words.slice(0, start), ...words.slice(end)];
        const namesFood = otherWords.some((word) => /^\D{3}/.test(word) && isFoodWord(word));
        return { kind: isFormula(otherWords, namesFood) ? 'formula' : 'lowProtein', otherWords };
      }
    }
  }
  return null;
}

const FORMULA_KEYS = new Set(indexNames(FORMULA_NAMES).keys());

/** Only for a name that is spelled as listed, since no user confirms the answer. */
export function isFormulaName(name: string): boolean {
  const words = splitWords(name);
  return words.some((_, start) => {
    let text = '';
    return words
      .slice(start, start + MAX_NAME_WORD_COUNT)
      .some((word) => FORMULA_KEYS.has((text += word)));
  });
}
