import dayjs from 'dayjs';

import type { DateSpan, Instant, LocalDate, LocalTime } from '@/types/dates';

export const MILLISECONDS_PER_MINUTE = 60_000;
export const MILLISECONDS_PER_HOUR = 3_600_000;
export const MILLISECONDS_PER_DAY = 86_400_000;
export const MINUTES_PER_HOUR = 60;
export const MINUTES_PER_DAY = 1440;
export const DAYS_PER_WEEK = 7;
export const MONTHS_PER_YEAR = 12;
/** 1970-01-01 was a Thursday. */
const EPOCH_WEEKDAY = 4;

/** An instant in any form: a Date, epoch milliseconds or an ISO 8601 string. */
type TimeInput = Date | number | Instant;

/**
 * Days since 1970-01-01. Calendar arithmetic uses day numbers: no time zone takes part, and
 * loops over a year of dates allocate no dayjs objects.
 */
export function toDayNumber(date: LocalDate): number {
  const [year, month, day] = [date.slice(0, 4), date.slice(5, 7), date.slice(8, 10)];
  return Date.UTC(Number(year), Number(month) - 1, Number(day)) / MILLISECONDS_PER_DAY;
}

export function fromDayNumber(dayNumber: number): LocalDate {
  return new Date(dayNumber * MILLISECONDS_PER_DAY).toISOString().slice(0, 10);
}

/** `Date.UTC` reads a year below 100 as one of the 1900s. */
const DATE_PATTERN = /^(?!00)\d{4}-(0[1-9]|1[0-2])-(0[1-9]|[12]\d|3[01])$/;

export function isLocalDate(value: unknown): value is LocalDate {
  if (typeof value !== 'string' || !DATE_PATTERN.test(value)) return false;
  // Every month has 28 days, and formatting a date is slow.
  return value.slice(8) <= '28' || fromDayNumber(toDayNumber(value)) === value;
}

export function addDays(date: LocalDate, dayCount: number): LocalDate {
  return fromDayNumber(toDayNumber(date) + dayCount);
}

/** Negative when `to` is before `from`. */
export function getDaysBetween(from: LocalDate, to: LocalDate): number {
  return toDayNumber(to) - toDayNumber(from);
}

/** Every date from `from` to `to`, both included. */
export function listDates(from: LocalDate, to: LocalDate): LocalDate[] {
  const firstDayNumber = toDayNumber(from);
  const length = Math.max(0, getDaysBetween(from, to) + 1);
  return Array.from({ length }, (_, index) => fromDayNumber(firstDayNumber + index));
}

export function isInSpan(date: LocalDate, span: DateSpan): boolean {
  return date >= span.from && date <= span.to;
}

export function isSameYear(left: LocalDate, right: LocalDate): boolean {
  return left.slice(0, 4) === right.slice(0, 4);
}

/** 0 is Sunday. */
export function getWeekday(date: LocalDate): number {
  const weekday = (toDayNumber(date) + EPOCH_WEEKDAY) % DAYS_PER_WEEK;
  return (weekday + DAYS_PER_WEEK) % DAYS_PER_WEEK;
}

/** The Monday on or before `date`. */
export function getWeekStart(date: LocalDate): LocalDate {
  return addDays(date, -((getWeekday(date) + DAYS_PER_WEEK - 1) % DAYS_PER_WEEK));
}

/** Completed years. A 29 February birthday falls on 1 March in a common year. */
export function getAgeInYears(birthDate: LocalDate, onDate: LocalDate): number {
  const yearCount = Number(onDate.slice(0, 4)) - Number(birthDate.slice(0, 4));
  return onDate.slice(5) < birthDate.slice(5) ? yearCount - 1 : yearCount;
}

/** The date on the phone's wall clock at `time`. */
export function toLocalDate(time: TimeInput): LocalDate {
  return dayjs(time).format('YYYY-MM-DD');
}

/** The time on the phone's wall clock at `time`. */
export function toLocalTime(time: TimeInput): LocalTime {
  return dayjs(time).format('HH:mm');
}

export function toInstant(time: TimeInput): Instant {
  return new Date(time).toISOString();
}

/**
 * The moment when the phone's wall clock shows `date` and `time`, with the UTC offset of that
 * date. The default is noon, because some daylight-saving changes skip midnight.
 */
export function toWallClockDate(date: LocalDate, time: LocalTime = '12:00'): Date {
  // On Hermes, dayjs takes ten times as long: it looks up the time zone for each of its fields.
  const [year = 0, month = 0, day, hour, minute] = `${date}-${time}`.split(/[-:]/).map(Number);
  return new Date(year, month - 1, day, hour, minute);
}

export function toWallClockInstant(date: LocalDate, time: LocalTime): Instant {
  return toInstant(toWallClockDate(date, time));
}
