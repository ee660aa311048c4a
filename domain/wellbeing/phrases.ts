/** Lowercase and without apostrophes, so that "Won’t" and "wont" are one word. */
function splitWords(text: string): string[] {
  return text
    .toLowerCase()
    .replace(/['’]/g, '')
    .split(/[\s.,;:!?()/"“”-]+/)
    .filter(Boolean);
}

function matchesWord(pattern: string, word: string): boolean {
  return pattern
    .split('|')
    .some((choice) =>
      choice.endsWith('*') ? word.startsWith(choice.slice(0, -1)) : word === choice,
    );
}

/**
 * Whether `text` has every word of one of the comma-separated `phrases`, in any order. In a phrase,
 * `a|b` matches either word and a trailing `*` matches any ending.
 */
export function containsPhrase(text: string, phrases: string): boolean {
  const words = splitWords(text);
  return phrases.split(',').some((phrase) => {
    const patterns = splitWords(phrase);
    return (
      patterns.length > 0 &&
      patterns.every((pattern) => words.some((word) => matchesWord(pattern, word)))
    );
  });
}
