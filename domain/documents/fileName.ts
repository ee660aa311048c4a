/** Path separators, characters that Windows or a URI reserves, and control characters. */
const UNSAFE_CHARACTERS = /[\\/:*?"<>|#%.[\]{}^`\s\u0000-\u001f\u007f]+/g;
/** In code points. A file system allows 255 bytes, and a code point takes up to four. */
const MAX_PART_LENGTH = 30;

function sanitizePart(part: string): string {
  const words = part.replace(UNSAFE_CHARACTERS, ' ').trim();
  return [...words].slice(0, MAX_PART_LENGTH).join('').trim().replace(/ /g, '-');
}

/** A `DocumentKey` name such as "Mia-Emergency-card". Any of `parts` may be user text. */
export function createFileName(...parts: string[]): string {
  return parts.map(sanitizePart).filter(Boolean).join('-');
}
