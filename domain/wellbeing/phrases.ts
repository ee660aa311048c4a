import SearchableMap from 'minisearch/SearchableMap';

/** A shorter word is one edit away from too many others: "fewer" and "fever". */
const MIN_CORRECTED_LENGTH = 6;
const TWO_EDIT_MIN_LENGTH = 9;

export interface PhraseLanguage {
  /** Named alternatives that a phrase can use, such as `@unable`. */
  wordGroups: Record<string, string>;
  /** Each of these is a space-separated list of words. */
  negations: string;
  /** These negate only `deniableWords`: "not vomiting" is good news and "not breathing" is not. */
  verbNegations: string;
  deniableWords: string;
  /** A clause with one of these denies nothing: "has not had a seizure like this". */
  qualifiers: string;
  /** A negation reaches across these, as in "no more signs of fever". */
  fillers: string;
  conjunctions: string;
  spellings: string;
}

/** Whether the words of one sentence match. */
export type PhraseMatcher = (words: readonly string[]) => boolean;

/** Lowercase and without apostrophes, so that "Won’t" and "wont" are one word. */
function normalizeText(text: string): string {
  return text.toLowerCase().replace(/['’]/g, '');
}

/**
 * Returns a function that splits text into sentences of words. It adds the right spelling after a
 * near one, and prefixes a negated word: "no fever or rash" gives "no-fever" and "no-rash".
 */
export function createSentenceParser(language: PhraseLanguage): (text: string) => string[][] {
  const negations = language.negations.split(' ');
  const verbNegations = normalizeText(language.verbNegations).split(' ');
  const deniableWords = language.deniableWords.split(' ');
  const qualifiers = language.qualifiers.split(' ');
  const fillers = language.fillers.split(' ');
  const conjunctions = language.conjunctions.split(' ');
  const spellings = SearchableMap.from<boolean>(
    language.spellings.split(' ').map((word) => [word, true] as const),
  );

  function listSpellings(word: string): string[] {
    if (word.length < MIN_CORRECTED_LENGTH) return [word];
    const nearWords = spellings.fuzzyGet(word, word.length >= TWO_EDIT_MIN_LENGTH ? 2 : 1).keys();
    return [word, ...[...nearWords].filter((nearWord) => nearWord[0] === word[0])];
  }

  function isNegated(words: readonly string[], index: number, isDeniable: boolean): boolean {
    const previousWord = words[index - 1] ?? '';
    if (conjunctions.includes(previousWord)) return isNegated(words, index - 2, isDeniable);
    if (fillers.includes(previousWord)) return isNegated(words, index - 1, isDeniable);
    return negations.includes(previousWord) || (isDeniable && verbNegations.includes(previousWord));
  }

  function parseClause(clause: string): string[] {
    const words = clause.match(/[a-z]+/g) ?? [];
    const canDeny = !words.some((word) => qualifiers.includes(word));
    return words.flatMap((word, index) =>
      isNegated(words, index, canDeny && deniableWords.includes(word))
        ? [`no-${word}`]
        : listSpellings(word),
    );
  }

  return (text) =>
    normalizeText(text)
      .split(/[.;!?\n]+/)
      .map((sentence) => sentence.split(/[,:]|\s-/).flatMap(parseClause));
}

/**
 * The matcher accepts a sentence with every word of one of the comma-separated `phrases`, in any
 * order. In a phrase, `a|b` matches either word and a trailing `*` matches any ending.
 */
export function createPhraseMatcher(
  phrases: string,
  { wordGroups }: PhraseLanguage,
): PhraseMatcher {
  const expandedPhrases = phrases.replace(/@\w+/g, (name) => wordGroups[name] ?? name);
  const patternLists = normalizeText(expandedPhrases)
    .split(', ')
    .map((phrase) => phrase.split(' ').map((word) => RegExp(`^(${word.replace(/\*/g, '.*')})$`)));
  return (words) =>
    patternLists.some((patterns) =>
      patterns.every((pattern) => words.some((word) => pattern.test(word))),
    );
}
