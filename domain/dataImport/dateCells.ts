import type { LocalDate, LocalTime } from '@/types/dates';
import { isLocalDate } from '@/utils/dates';

export const DATE_ORDERS = ['dayFirst', 'monthFirst'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

const MONTH_NAMES = 'jan feb mar apr may jun jul aug sep oct nov dec'.split(' ');
const MONTH_COUNT = 12;

const LEADING_WEEKDAY = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*\.?,?\s*/i;
/** A zone is ignored: an entry belongs to the date and time on the wall clock where it was made. */
const TRAILING_TIME =
  /(?:T|,?\s+(?:at\s+)?)(\d{1,2}:\d{2}(?::[\d.]+)?(?:\s*[ap]\.?m\.?)?)\s*(?:Z|UTC|[+-]\d{2}:?\d{2})?$/i;
const YEAR_FIRST = /^(\d{4})(?:[-/.](\d{1,2})[-/.](\d{1,2})|(\d{2})(\d{2}))$/;
const YEAR_LAST = /^(\d{1,2})[-/.] ?(\d{1,2})[-/.] ?(\d{4}|\d{2})$/;
const DAY_THEN_MONTH_NAME = /^(\d{1,2})(?:st|nd|rd|th)?[-/. ]*([a-z]{3,})[-/., ]+(\d{4}|\d{2})$/i;
const MONTH_NAME_THEN_DAY = /^([a-z]{3,})[-/. ]+(\d{1,2})(?:st|nd|rd|th)?[-/., ]+(\d{4}|\d{2})$/i;
const TIME = /^(\d{1,2})(?:[:.h](\d{2})(?::[\d.]+)?)?\s*(?:([ap])\.?m\.?|uhr)?$/i;

/** A date cell may start with a weekday and end with a time. */
export function splitDateCell(cell: string): { dateText: string; timeText: string } {
  const [suffix = '', timeText = ''] = TRAILING_TIME.exec(cell) ?? [];
  return {
    dateText: cell.slice(0, cell.length - suffix.length).replace(LEADING_WEEKDAY, ''),
    timeText,
  };
}

function padNumber(value: string | number): string {
  return String(value).padStart(2, '0');
}

function getMonthNumber(name: string): number {
  return MONTH_NAMES.indexOf(name.slice(0, 3).toLowerCase()) + 1;
}

function matchDateParts(text: string, order: DateOrder): (string | number | undefined)[] {
  let match = YEAR_FIRST.exec(text);
  if (match) return [match[1], match[2] ?? match[4], match[3] ?? match[5]];
  match = YEAR_LAST.exec(text);
  if (match) {
    return order === 'dayFirst' ? [match[3], match[2], match[1]] : [match[3], match[1], match[2]];
  }
  match = DAY_THEN_MONTH_NAME.exec(text);
  if (match) return [match[3], getMonthNumber(match[2] ?? ''), match[1]];
  match = MONTH_NAME_THEN_DAY.exec(text);
  return match ? [match[3], getMonthNumber(match[1] ?? ''), match[2]] : [];
}

/** A two-digit year is in this century, unless that is more than a year after `today`. */
export function parseDate(text: string, order: DateOrder, today: LocalDate): LocalDate | null {
  const [year = '', month = 0, day = 0] = matchDateParts(text, order);
  const isLastCentury = Number(year) > Number(today.slice(2, 4)) + 1;
  const century = String(year).length === 2 ? (isLastCentury ? '19' : '20') : '';
  const date = `${century}${year}-${padNumber(month)}-${padNumber(day)}`;
  return isLocalDate(date) ? date : null;
}

/** Needs minutes or "am" or "pm": a bare "7" could be either. */
export function parseTime(text: string): LocalTime | null {
  const [, hourText, minuteText, period] = TIME.exec(text) ?? [];
  const [hour, minute] = [Number(hourText), Number(minuteText ?? 0)];
  if (!(minuteText ?? period) || hour > (period ? 12 : 23) || minute > 59) return null;
  const hourOfDay = period ? (hour % 12) + (period.toLowerCase() === 'p' ? 12 : 0) : hour;
  return `${padNumber(hourOfDay)}:${padNumber(minute)}`;
}

/** The order that the cells prove. Where they prove none or both, `example` reads both ways. */
export function inferDateOrder(cells: readonly string[]): {
  order: DateOrder | null;
  example: string | null;
} {
  const provenOrders = new Set<DateOrder>();
  let example: string | null = null;
  for (const cell of new Set(cells)) {
    const { dateText } = splitDateCell(cell);
    const [, first = 0, second = 0] = (YEAR_LAST.exec(dateText) ?? []).map(Number);
    if (first > MONTH_COUNT && second <= MONTH_COUNT) provenOrders.add('dayFirst');
    else if (second > MONTH_COUNT && first <= MONTH_COUNT) provenOrders.add('monthFirst');
    else if (first !== second && first <= MONTH_COUNT) example ??= dateText;
  }
  const [order] = provenOrders;
  return order && (provenOrders.size === 1 || example === null)
    ? { order, example: null }
    : { order: null, example };
}
