/** Distinguishes a keyboard or phonetic typo from a different word, such as an unlisted brand. */

/** Below this, any letter that is replaced gives some other word. */
const LONG_WORD_LENGTH = 6;
const TWO_EDIT_MIN_LENGTH = 8;
/** Pairs of neighbors on a QWERTY keyboard, and of consonants that sound alike. */
const CONFUSABLE_RUNS = 'qwertyuiop asdfghjkl zxcvbnm ck cs sz bp dt fv gj';
const VOWEL = /[aeiouy]/;

/** A word's consonants as they sound, and whether it ends in a vowel that is spoken. */
function getSoundKey(word: string): string {
  return word
    .replace(/ph/g, 'f')
    .replace(/c(?=[eiy])|z/g, 's')
    .replace(/ck|c(?!h)|qu?/g, 'k')
    .replace(/e$/, '')
    .replace(/[aeiouyw]+$/, '*')
    .replace(/\B[aeiouy]/g, '')
    .replace(/(.)\1+/g, '$1');
}

function collapseDoubleLetters(word: string): string {
  return word.replace(/(.)\1/g, '$1');
}

/** `typed` and `term` are one edit apart. */
function isLikelyEdit(typed: string, term: string): boolean {
  if (typed.length !== term.length) return true;
  const index = [...typed].findIndex((letter, letterIndex) => letter !== term[letterIndex]);
  const [left, right] = [typed.charAt(index), term.charAt(index)];
  return (
    (VOWEL.test(left) && VOWEL.test(right)) ||
    CONFUSABLE_RUNS.includes(left + right) ||
    CONFUSABLE_RUNS.includes(right + left)
  );
}

export function listTranspositions(word: string): string[] {
  return Array.from(
    { length: word.length - 1 },
    (_, index) =>
      word.slice(0, index) + word.charAt(index + 1) + word.charAt(index) + word.slice(index + 2),
  );
}

/**
 * Lower for a likelier typo, and null when `typed` is probably not meant as `term`. `distance` is
 * their Levenshtein distance, at most 2.
 */
export function getTypoCost(
  typed: string,
  { term, isCommon }: { term: string; isCommon: boolean },
  distance: number,
): number | null {
  const isLong = typed.length >= LONG_WORD_LENGTH;
  if (!isCommon && !isLong) return null;
  const rarityCost = isCommon ? 0 : 1;
  if (collapseDoubleLetters(typed) === collapseDoubleLetters(term)) return rarityCost;

  const soundsAlike = getSoundKey(typed) === getSoundKey(term);
  const hasSameStart = typed[0] === term[0];
  if (distance === 1) {
    if (soundsAlike) return 1 + rarityCost;
    const isLikely = isLikelyEdit(typed, term);
    if (hasSameStart) return isLikely || (isCommon && isLong) ? 1.5 + rarityCost : null;
    // Typists rarely miss the first letter.
    return isCommon && term.length >= LONG_WORD_LENGTH && isLikely ? 2 : null;
  }
  if (!isCommon) return soundsAlike && typed.length >= TWO_EDIT_MIN_LENGTH ? 3 : null;
  if (soundsAlike) return 2;
  return hasSameStart && term.length >= TWO_EDIT_MIN_LENGTH - 1 ? 3 : null;
}
