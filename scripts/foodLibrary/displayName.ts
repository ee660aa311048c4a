import { convertCapitals, extractBrand } from './brands';
import {
  CATEGORIES,
  COUNTED_NOUN,
  FILLER_SEGMENT,
  INVERTED_HEAD,
  MEAT_CUT,
  MEAT_HEAD,
  MEAT_PRIMAL,
  QUALIFIER,
  REWRITES,
  STANDALONE_KIND,
  STATE_SEGMENT,
  UNCOUNTED_HEAD,
} from './namingRules';

const MAX_KIND_WORD_COUNT = 4;

export interface DisplayName {
  name: string;
  /** Begins with the brand, unless the name already includes it. */
  description: string;
  brand: string | null;
  /** What the food is before any kind or cut is added: "Cheese" for "Cheddar cheese". */
  subject: string;
}

/** Splits at the commas outside parentheses. */
function splitSegments(text: string): string[] {
  return text
    .split(/,(?![^(]*\))/)
    .map((segment) => segment.replace(/\s+/g, ' ').replace(/^[ .-]+|[ -]+$/g, ''))
    .filter((segment) => segment !== '' && !FILLER_SEGMENT.test(segment));
}

/** Joins a leading product line with its product: "CHEEZ-IT, Original Crackers" is one name. */
function joinProductLine(text: string): string {
  return text.replace(/^[, ]*([A-Z][A-Z .'-]+), (?=[A-Z\d])/, (match, line: string) =>
    QUALIFIER.test(line) ? match : `${line} `,
  );
}

function removeParentheses(segment: string): string {
  return segment.replace(/\s*\([^)]*\)?/g, '').trim();
}

function findMeatCut(details: string[]): string | undefined {
  const candidates = details.filter(
    (detail) => !/^(lean|separable|composite|with|trimmed)/.test(detail),
  );
  return (
    candidates.find((detail) => /^ground$/i.test(detail)) ??
    candidates.find((detail) => MEAT_CUT.test(removeParentheses(detail))) ??
    candidates.find((detail) => MEAT_PRIMAL.test(detail))
  );
}

function findKind([firstDetail = '']: string[]): string | undefined {
  const kind = removeParentheses(firstDetail);
  const isKind =
    kind !== '' && !STATE_SEGMENT.test(kind) && kind.split(' ').length <= MAX_KIND_WORD_COUNT;
  return isKind ? firstDetail : undefined;
}

/** Joins `head` with the detail that people say with it, and returns that detail as `modifier`. */
function composeName(head: string, details: string[]): { name: string; modifier?: string } {
  const isMeat = MEAT_HEAD.test(head);
  if (!isMeat && !INVERTED_HEAD.test(head)) return { name: head };

  const noun = UNCOUNTED_HEAD.test(head) ? head.slice(0, -1) : head;
  const modifier = isMeat ? findMeatCut(details) : findKind(details);
  if (!modifier) return { name: noun };

  const words = removeParentheses(modifier);
  const includesNoun = words.toLowerCase().includes(noun.toLowerCase().replace(/s$/, ''));
  if (includesNoun || STANDALONE_KIND.test(words)) {
    return { name: words, modifier };
  }
  const isCut = isMeat && !/^ground$/i.test(words);
  return { name: isCut ? `${noun} ${words}` : `${words} ${noun.toLowerCase()}`, modifier };
}

/** Turns "Cheese, cheddar, sharp, sliced" into "Cheddar cheese" and "sharp, sliced". */
export function createDisplayName(usdaName: string): DisplayName {
  const rewrittenName = REWRITES.reduce((text, rewrite) => text.replace(...rewrite), usdaName);
  const { brand, text } = extractBrand(rewrittenName);
  const allSegments = splitSegments(convertCapitals(brand ? joinProductLine(text) : text));

  const category = CATEGORIES.find(([pattern]) => pattern.test(allSegments[0] ?? ''));
  const segments = category ? allSegments.slice(1) : allSegments;
  const canBeHead = (segment: string): boolean =>
    !(category || brand) || !(QUALIFIER.test(segment) || /^(with|dry|prepared)\b/.test(segment));
  const headSegment = segments.find(canBeHead) ?? (brand ? undefined : segments[0]);
  const subject = removeParentheses(headSegment ?? '') || (brand ?? allSegments[0] ?? usdaName);

  const details = segments.filter((segment) => segment !== headSegment);
  const { name, modifier } = composeName(subject, details);
  const parentheticals = [headSegment, modifier].flatMap(
    (segment) => segment?.match(/\([^)]*\)/g) ?? [],
  );
  const notes = [brand ?? '', category?.[1] ?? ''].filter(
    (note) => !name.toLowerCase().includes(note.toLowerCase()),
  );
  const descriptionParts = [
    ...notes,
    ...parentheticals,
    ...details.filter((detail) => detail !== modifier),
  ]
    .map((part) => part.replace(/^\(([^()]*)\)$/, '$1').trim())
    .filter((part) => part !== '');

  const singularName = brand ? name : name.replace(COUNTED_NOUN, '$1');

  return {
    name: singularName.charAt(0).toUpperCase() + singularName.slice(1),
    description: [...new Set(descriptionParts)].join(', '),
    brand,
    subject,
  };
}
