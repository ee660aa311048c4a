const STOP_WORDS = new Set(['a', 'an', 'and', 'in', 'n', 'of', 'on', 'or', 'the', 'to', 'with']);
/** Their singular is an adjective that is in hundreds of names. */
const PLURAL_ONLY_NOUNS = new Set(['sweets', 'greens']);

export function isStopWord(word: string): boolean {
  return STOP_WORDS.has(word);
}

/** Lowercase words without accents or punctuation. Stop words are dropped unless nothing else is left. */
export function splitWords(text: string): string[] {
  const words = text
    .normalize('NFD')
    .toLowerCase()
    .replace(/[\u0300-\u036f'’]/g, '')
    .match(/\d+(?:\.\d+)?|[a-z\u00df-\u1fff\u3040-\ud7ff]+/g);
  const contentWords = words?.filter((word) => !isStopWord(word)) ?? [];
  return contentWords.length > 0 ? contentWords : (words ?? []);
}

/** Maps a singular and its plural to one term: "berry" and "berries" both give "berri". */
export function stemWord(word: string): string {
  if (word.length <= 2 || PLURAL_ONLY_NOUNS.has(word)) return word;
  return word
    .replace(/(lea|loa|hal)ves$/, '$1f')
    .replace(/(..[^s])s$/, '$1')
    .replace(/(..(?:i|o|ch|sh|ss|x))e$/, '$1')
    .replace(/(.[^aeiou])y$/, '$1i');
}

export function extractTerms(text: string): string[] {
  return splitWords(text).map(stemWord);
}
