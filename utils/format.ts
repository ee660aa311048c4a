import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc';

import type { Instant, LocalDate, LocalTime } from '@/types/dates';

import { toLocalDate, toLocalTime } from './dates';
import { type DecimalSeparator, formatNumberInput } from './parseNumber';
import { roundDecimal } from './rounding';

dayjs.extend(utc);

/** The phone's regional conventions. Month and weekday names stay in the app's language. */
export interface FormatSettings {
  decimalSeparator: DecimalSeparator;
  groupingSeparator: string;
  isMonthFirst: boolean;
  uses24HourClock: boolean;
}

export const US_FORMAT_SETTINGS: FormatSettings = {
  decimalSeparator: '.',
  groupingSeparator: ',',
  isMonthFirst: true,
  uses24HourClock: false,
};

const DATE_PATTERNS = {
  short: { monthFirst: 'MMM D', dayFirst: 'D MMM' },
  medium: { monthFirst: 'MMM D, YYYY', dayFirst: 'D MMM YYYY' },
  long: { monthFirst: 'dddd, MMMM D', dayFirst: 'dddd D MMMM' },
  longWithYear: { monthFirst: 'dddd, MMMM D, YYYY', dayFirst: 'dddd D MMMM YYYY' },
  weekdayShort: { monthFirst: 'ddd, MMM D', dayFirst: 'ddd D MMM' },
  weekdayMedium: { monthFirst: 'ddd, MMM D, YYYY', dayFirst: 'ddd D MMM YYYY' },
  weekday: { monthFirst: 'ddd', dayFirst: 'ddd' },
  month: { monthFirst: 'MMM YYYY', dayFirst: 'MMM YYYY' },
} as const;

const GROUP_DIGIT_COUNT = 3;

export type DateStyle = keyof typeof DATE_PATTERNS;

export interface Formatter {
  decimalSeparator: DecimalSeparator;
  /** Grouped, with at most `maxDecimalCount` decimals (default 3) and no trailing zeros. */
  formatNumber(value: number, maxDecimalCount?: number): string;
  /** Grouped, with exactly `decimalCount` decimals. */
  formatFixed(value: number, decimalCount: number): string;
  formatInput(value: number | null): string;
  /** The default style is 'medium'. */
  formatDate(date: LocalDate, style?: DateStyle): string;
  formatTime(time: LocalTime): string;
  /** The date and time on this phone's wall clock. */
  formatInstant(instant: Instant | number): string;
}

/** Avoids `Intl`, which on Hermes makes a native call for each value. */
export function createFormatter(settings: FormatSettings): Formatter {
  const { decimalSeparator, groupingSeparator, isMonthFirst, uses24HourClock } = settings;

  function localizeDigits(digits: string): string {
    // Most numbers are too short for a group, and the pattern is slow on Hermes.
    if (digits.length <= GROUP_DIGIT_COUNT) return digits.replace('.', decimalSeparator);
    const [whole = '', decimals] = digits.split('.');
    const groupedWhole = whole.replace(/\B(?=(\d{3})+$)/g, groupingSeparator);
    return decimals === undefined ? groupedWhole : groupedWhole + decimalSeparator + decimals;
  }

  function formatDate(date: LocalDate, style: DateStyle = 'medium'): string {
    return dayjs.utc(date).format(DATE_PATTERNS[style][isMonthFirst ? 'monthFirst' : 'dayFirst']);
  }

  function formatTime(time: LocalTime): string {
    return uses24HourClock ? time : dayjs.utc(`1970-01-01T${time}`).format('h:mm A');
  }

  return {
    decimalSeparator,
    formatNumber: (value, maxDecimalCount = 3) =>
      localizeDigits(String(roundDecimal(value, maxDecimalCount))),
    formatFixed: (value, decimalCount) =>
      localizeDigits(roundDecimal(value, decimalCount).toFixed(decimalCount)),
    formatInput: (value) => formatNumberInput(value, decimalSeparator),
    formatDate,
    formatTime,
    formatInstant: (instant) =>
      `${formatDate(toLocalDate(instant), 'short')}, ${formatTime(toLocalTime(instant))}`,
  };
}
