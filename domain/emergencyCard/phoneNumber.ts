/** Emergency numbers have 3 digits. E.164 allows 15, after an exit code of up to 4. */
const DIALABLE_NUMBER = /^(\+?\d{3,19})(?:(?:ext|x|,)(\d{1,6}))?$/i;
/** Includes the Unicode dashes and direction marks that a number copied from Contacts has. */
const SEPARATORS = /[\s()./\-\u2010-\u2015\u200e\u200f\u202a-\u202e]/g;
/** "+44 (0)20": the trunk prefix is not dialed after a country code. */
const OPTIONAL_TRUNK_PREFIX = /(\+\d{1,3})\s*\(0\)/;

/** The `tel:` URL of `phone` as typed, or null if it is not one phone number. */
export function getDialUrl(phone: string): string | null {
  const compactPhone = phone.replace(OPTIONAL_TRUNK_PREFIX, '$1').replace(SEPARATORS, '');
  const [, number, extension] = DIALABLE_NUMBER.exec(compactPhone) ?? [];
  if (!number) return null;
  // A comma makes the dialer pause before it sends the extension.
  return extension ? `tel:${number},${extension}` : `tel:${number}`;
}
