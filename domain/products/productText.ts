/** Makes the catalog's text readable: USDA's is in capitals, with unit codes and repeats. */
import { splitWords } from '@/domain/foodSearch/terms';

const UNIT_CODES: Record<string, string> = { onz: 'oz', oza: 'fl oz', grm: 'g', mlt: 'mL' };

function isInCapitals(text: string): boolean {
  return text === text.toUpperCase();
}

export function formatBrand(brand: string): string {
  if (!isInCapitals(brand)) return brand;
  return brand.toLowerCase().replace(/(^|[\s.&-])[a-z]/g, (start) => start.toUpperCase());
}

/** "ACME, PEACH TEA, PEACH" of the brand "ACME" is "Peach tea". */
export function formatProductName(name: string, brand: string | null): string {
  if (!isInCapitals(name)) return name;
  const seenWords = new Set(splitWords(brand ?? ''));
  const segments = name.split(', ').filter((segment) => {
    const newWords = splitWords(segment).filter((word) => !seenWords.has(word));
    newWords.forEach((word) => seenWords.add(word));
    return newWords.length > 0;
  });
  const text = segments.join(', ') || name;
  return text.charAt(0) + text.slice(1).toLowerCase();
}

/** Returns null for text that is no quantity of something, such as "Amount per serving". */
export function formatServingLabel(label: string): string | null {
  const text = label
    .replace(/\s*[|(].*$/, '')
    .replace(/\b[A-Z][A-Za-z]+\b/g, (word) => UNIT_CODES[word.toLowerCase()] ?? word.toLowerCase());
  return /^[\d½¼¾].*[a-z]/i.test(text) ? text : null;
}
