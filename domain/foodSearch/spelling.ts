import SearchableMap from 'minisearch/SearchableMap';

import { stemWord } from './terms';
import { getTypoCost, listTranspositions } from './typos';

const MIN_WORD_LENGTH = 4;
const TWO_EDIT_MIN_LENGTH = 6;
const MAX_SUGGESTION_COUNT = 3;

export interface SpellingEntry {
  term: string;
  /** The term as a word that can be shown: "berries" for "berri". */
  word: string;
  /** It names an everyday food. Other terms are suggested for fewer kinds of typo. */
  isCommon: boolean;
}

/** Lists the words that a misspelled word may stand for, most likely first. */
export type SpellChecker = (word: string) => string[];

/** `loadEntries` returns the most used words first, and is called at the first misspelling. */
export function createSpellChecker(loadEntries: () => SpellingEntry[]): SpellChecker {
  let entries: SpellingEntry[] = [];
  // Building the tree would double the time to open search.
  let entryIndexes: SearchableMap<number> | undefined;

  return (word) => {
    if (word.length < MIN_WORD_LENGTH || /\d/.test(word)) return [];
    if (!entryIndexes) {
      entries = loadEntries();
      entryIndexes = SearchableMap.from(
        entries.map(({ term }, index): [string, number] => [term, index]),
      );
    }
    const candidates: { index: number; cost: number }[] = [];
    const addCandidate = (spelling: string, index: number, distance: number): void => {
      const entry = entries[index];
      const cost = entry ? getTypoCost(spelling, entry, distance) : null;
      if (cost !== null) candidates.push({ index, cost });
    };
    const maximumDistance = word.length >= TWO_EDIT_MIN_LENGTH ? 2 : 1;
    for (const spelling of new Set([word, stemWord(word)])) {
      for (const [, [index, distance]] of entryIndexes.fuzzyGet(spelling, maximumDistance)) {
        addCandidate(spelling, index, distance);
      }
    }
    // Swapped neighbors are two edits, but one typo.
    for (const spelling of listTranspositions(word)) {
      const index = entryIndexes.get(stemWord(spelling));
      if (index !== undefined) addCandidate(stemWord(spelling), index, 0);
    }
    const words = candidates
      .sort((left, right) => left.cost - right.cost || left.index - right.index)
      .flatMap(({ index }) => entries[index]?.word ?? []);
    return [...new Set(words)].slice(0, MAX_SUGGESTION_COUNT);
  };
}
