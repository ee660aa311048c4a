const NUMBER_WITH_EXTENSION = /^(.+?)(?:(?:ext\.?|x|,)\s*(\d{1,6}))?$/i;
/** A number copied from Contacts has direction marks and Unicode dashes. */
const DIRECTION_MARKS = /[\u200e\u200f\u202a-\u202e]/g;
const SEPARATORS = /[\s()./\-\u2010-\u2015]/g;
/** "+44 (0)20": the trunk prefix is not dialed after a country code. */
const OPTIONAL_TRUNK_PREFIX = /(\+\d{1,3})\s*\(0\)/;
/** Emergency numbers have 3 digits, and E.164 allows 15 after an exit code. */
const DIALABLE_NUMBER = /^(0\d{2,12}|[1-9]\d{2,10}|(\+|00|011)(1\d{10}|[2-9]\d{6,14}))$/;
/** A slash or a bracket belongs to an area code, so a subscriber number follows it. */
const MIN_SUBSCRIBER_DIGIT_COUNT = 5;
/** A country code and an area code. After more digits, a slash starts a second number. */
const MAX_PREFIX_DIGIT_COUNT = 6;

function countDigits(text: string): number {
  return text.replace(/\D/g, '').length;
}

/** Whether `number` ends in an alternative line or an extension, as "555-0142/0143" does. */
function hasSecondNumber(number: string): boolean {
  const markIndex = Math.max(number.lastIndexOf('/'), number.lastIndexOf('('));
  if (markIndex <= 0) return false;
  const prefix = number.slice(0, markIndex).replace(/^(\+|00)\d\d/, '');
  return (
    countDigits(prefix) > MAX_PREFIX_DIGIT_COUNT ||
    countDigits(number.slice(markIndex)) < MIN_SUBSCRIBER_DIGIT_COUNT
  );
}

/** The `tel:` URL of `phone` as typed, or null if it is not one phone number. */
export function getDialUrl(phone: string): string | null {
  const text = phone.replace(DIRECTION_MARKS, '').replace(OPTIONAL_TRUNK_PREFIX, '$1 ').trim();
  const [, typedNumber = '', extension] = NUMBER_WITH_EXTENSION.exec(text) ?? [];
  const number = typedNumber.replace(SEPARATORS, '');
  if (!DIALABLE_NUMBER.test(number) || hasSecondNumber(typedNumber)) return null;
  // A comma makes the dialer pause before it sends the extension.
  return extension ? `tel:${number},${extension}` : `tel:${number}`;
}
