import { stemWord } from './terms';
import { EXACT_QUALITY, hasWord, matchWord, type TermMatches, type Vocabulary } from './vocabulary';

const MAX_INTERPRETATION_COUNT = 8;

/** Fewer letters begin too many synonyms. */
const MIN_SYNONYM_PREFIX_LENGTH = 4;
/** A word starts a synonym only through one of its best matches. */
const MIN_RELATIVE_QUALITY = 0.8;
const MIN_COMPOUND_PART_LENGTH = 3;
/** A shorter word is completed only at the end of the query: "Hi-Chew" is not "high chewy". */
const MIN_INNER_PREFIX_LENGTH = 3;
/** "pineapple" is a word of its own, so "pine apple" is the weaker reading. */
const SPLIT_WORD_QUALITY = 0.8;
/** Words that USDA often leaves out: its apples are not "green", nor its pasta "white". */
const OPTIONAL_MODIFIER =
  /^(plain|regular|normal|natural|homemade|ripe|sea|white|red|green|yellow|whole|medium|sliced|chopped|diced|grated|mashed|\d+)$/;
/** USDA lists few methods for each food, and any cooked form is closer than the raw or dry one. */
const COOKING_METHOD =
  /^(baked|boiled|roast|roasted|grilled|fried|sauteed|poached|stewed|microwaved)$/;
/** Low enough that the typed method outranks the most common other one. */
const OTHER_METHOD_QUALITY = 0.2;
/** A reading that leaves out a word ranks below good matches of every word. */
const OMISSION_QUALITY = 0.5;
/** A food that lacks one of these words may be unsafe in place of the one that was asked for. */
const DIETARY_WORD = /^(pku|phe|free|gluten|diet|zero|formula|vegan|dairy)$/;

export interface Synonym {
  /** The terms that people type. */
  phrase: string[];
  /** The terms that USDA uses. */
  replacement: string[];
  /** Between 0 and 1. */
  quality: number;
  /** The replacement is another food: the nearest one, or the kind that a brand sells. */
  isApproximate: boolean;
}

export interface Lexicon {
  vocabularies: Vocabulary[];
  /** Keyed by the first term of the phrase. */
  synonyms: ReadonlyMap<string, readonly Synonym[]>;
}

/** A food matches when it has a term from every element. */
export type Interpretation = TermMatches[];

export interface Reading {
  interpretation: Interpretation;
  /** Its foods only resemble what was typed. */
  isApproximate?: boolean;
  /** It replaces all of its words with one synonym. */
  isSynonym?: boolean;
}

/** A reading of `wordCount` consecutive query words. */
interface PartialReading extends Reading {
  wordCount: number;
}

interface QueryWord {
  text: string;
  matches: TermMatches;
}

function createInterpretation(terms: readonly string[], quality: number): Interpretation {
  return terms.map((term) => new Map([[term, quality]]));
}

function scaleQuality(interpretation: Interpretation, factor: number): Interpretation {
  return interpretation.map(
    (matches) => new Map([...matches].map(([term, quality]) => [term, quality * factor])),
  );
}

/** Splits "icecream" into "ice" and "cream". */
function splitCompound(word: string, { vocabularies }: Lexicon): string[] | undefined {
  const lastIndex = word.length - MIN_COMPOUND_PART_LENGTH;
  for (let index = MIN_COMPOUND_PART_LENGTH; index <= lastIndex; index += 1) {
    const parts = [word.slice(0, index), word.slice(index)];
    if (parts.every((part) => hasWord(vocabularies, part))) return parts.map(stemWord);
  }
  return undefined;
}

function readSynonyms(words: QueryWord[], lexicon: Lexicon): PartialReading[] {
  const [firstWord] = words;
  if (!firstWord) return [];
  const minimumQuality =
    firstWord.text.length < MIN_SYNONYM_PREFIX_LENGTH
      ? EXACT_QUALITY
      : Math.max(...firstWord.matches.values()) * MIN_RELATIVE_QUALITY;

  const readings: PartialReading[] = [];
  firstWord.matches.forEach((firstQuality, firstTerm) => {
    if (firstQuality < minimumQuality) return;
    for (const { phrase, replacement, quality, isApproximate } of lexicon.synonyms.get(firstTerm) ??
      []) {
      const qualities = phrase.map((term, index) => words[index]?.matches.get(term) ?? 0);
      if (qualities.includes(0)) continue;
      const interpretation = createInterpretation(replacement, quality * Math.min(...qualities));
      readings.push({ wordCount: phrase.length, interpretation, isApproximate, isSynonym: true });
    }
  });
  return readings.sort((left, right) => right.wordCount - left.wordCount);
}

/** Lists the ways to read the start of `words`: as typed, as a compound, as a synonym, or shortened. */
function listReadings(words: QueryWord[], lexicon: Lexicon): PartialReading[] {
  const [word, nextWord] = words;
  if (!word) return [];
  const readings: PartialReading[] = [{ wordCount: 1, interpretation: [word.matches] }];

  const joinedWord = word.text + (nextWord?.text ?? '');
  if (nextWord && hasWord(lexicon.vocabularies, joinedWord)) {
    const interpretation = createInterpretation([stemWord(joinedWord)], EXACT_QUALITY);
    readings.push({ wordCount: 2, interpretation });
  }
  const parts = splitCompound(word.text, lexicon);
  if (parts) {
    const quality = hasWord(lexicon.vocabularies, word.text) ? SPLIT_WORD_QUALITY : EXACT_QUALITY;
    readings.push({ wordCount: 1, interpretation: createInterpretation(parts, quality) });
  }
  readings.push(...readSynonyms(words, lexicon));
  if (COOKING_METHOD.test(word.text)) {
    const interpretation = createInterpretation(['cooked'], OTHER_METHOD_QUALITY);
    readings.push({ wordCount: 1, interpretation });
  }
  if (nextWord && OPTIONAL_MODIFIER.test(word.text)) {
    readings.push({
      wordCount: 2,
      interpretation: scaleQuality([nextWord.matches], OMISSION_QUALITY),
    });
  }
  return readings;
}

/** Lists the readings of a query, each word whole or by its beginning. */
export function interpretQuery(texts: readonly string[], lexicon: Lexicon): Reading[] {
  const words = texts.map((text, index) => {
    const isComplete = index < texts.length - 1 && text.length < MIN_INNER_PREFIX_LENGTH;
    return { text, matches: matchWord(lexicon.vocabularies, text, isComplete) };
  });
  // readingsFrom[index] covers the words from `index` to the end.
  const readingsFrom: Reading[][] = [];
  readingsFrom[words.length] = [{ interpretation: [] }];
  for (let index = words.length - 1; index >= 0; index -= 1) {
    readingsFrom[index] = listReadings(words.slice(index), lexicon)
      .filter(({ interpretation }) => interpretation.every((matches) => matches.size > 0))
      .flatMap(({ wordCount, interpretation, isApproximate, isSynonym }) =>
        (readingsFrom[index + wordCount] ?? []).map((rest) => ({
          interpretation: [...interpretation, ...rest.interpretation],
          isApproximate: isApproximate || rest.isApproximate,
          isSynonym: isSynonym && rest.interpretation.length === 0,
        })),
      )
      .slice(0, MAX_INTERPRETATION_COUNT);
  }
  return readingsFrom[0] ?? [];
}

/** True when some term begins with `word`. */
export function isKnownWord(
  word: string,
  { vocabularies }: Pick<Lexicon, 'vocabularies'>,
): boolean {
  return (
    hasWord(vocabularies, word) ||
    vocabularies.some((vocabulary) => vocabulary.listCompletions(word).length > 0)
  );
}

/**
 * Lists the readings with one word left out, for a query that no food matches in full. The last
 * word usually names the food, so "strawberry jam" is closer to jam than to strawberries.
 */
export function interpretLoosely(words: readonly string[], lexicon: Lexicon): Reading[] {
  if (words.length < 2 || words.some((word) => DIETARY_WORD.test(word))) return [];
  return words.flatMap((_, omittedIndex) => {
    const otherWords = words.filter((_word, index) => index !== omittedIndex);
    const factor = omittedIndex === words.length - 1 ? OMISSION_QUALITY : 1;
    return interpretQuery(otherWords, lexicon).map(({ interpretation }) => ({
      interpretation: scaleQuality(interpretation, factor),
      isApproximate: true,
    }));
  });
}
