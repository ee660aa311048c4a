import { execFileSync } from 'node:child_process';

import fc from 'fast-check';

import {
  addDays,
  fromDayNumber,
  getAgeInYears,
  getDaysBetween,
  getWeekday,
  getWeekStart,
  isLocalDate,
  listDates,
} from '@/utils/dates';

test.each([
  ['2027-01-31', 1, '2027-02-01'],
  ['2028-02-28', 1, '2028-02-29'],
  ['2027-01-01', -1, '2026-12-31'],
  ['2027-03-27', 2, '2027-03-29'],
])('%s plus %i days is %s', (date, dayCount, expected) => {
  expect(addDays(date, dayCount)).toBe(expected);
});

test('getDaysBetween inverts addDays', () => {
  const dates = fc.integer({ min: -20_000, max: 40_000 }).map(fromDayNumber);
  fc.assert(
    fc.property(dates, fc.integer({ min: -4000, max: 4000 }), (date, dayCount) => {
      expect(getDaysBetween(date, addDays(date, dayCount))).toBe(dayCount);
    }),
    { seed: 1 },
  );
});

test('listDates includes both ends', () => {
  expect(listDates('2027-02-27', '2027-03-01')).toEqual(['2027-02-27', '2027-02-28', '2027-03-01']);
});

test('listDates is empty for a reversed range', () => {
  expect(listDates('2027-03-05', '2027-03-01')).toEqual([]);
});

test.each([
  ['2027-01-10', 0, '2027-01-04'],
  ['2027-01-11', 1, '2027-01-11'],
  ['1969-12-24', 3, '1969-12-22'],
])('%s is weekday %i of the week starting %s', (date, weekday, weekStart) => {
  expect([getWeekday(date), getWeekStart(date)]).toEqual([weekday, weekStart]);
});

test.each([
  ['2014-01-12', '2027-01-11', 12],
  ['2014-01-11', '2027-01-11', 13],
  ['2012-02-29', '2025-02-28', 12],
  ['2012-02-29', '2025-03-01', 13],
])('someone born on %s is, on %s, %i years old', (birthDate, onDate, expected) => {
  expect(getAgeInYears(birthDate, onDate)).toBe(expected);
});

test.each(['2027-02-30', '2027-13-01', '2027-1-1', 'today', '', undefined])(
  '%p is not a local date',
  (value) => {
    expect(isLocalDate(value)).toBe(false);
  },
);

/** Jest cannot change its own time zone, so `expression` runs in a child process. */
function evaluateInTimeZone(timeZone, expression) {
  const script = `
    const dates = require('./utils/dates.ts');
    const { createFormatter, US_FORMAT_SETTINGS } = require('./utils/format.ts');
    const format = createFormatter(US_FORMAT_SETTINGS);
    process.stdout.write(${expression});`;
  return execFileSync(process.execPath, ['--require', 'tsx/cjs', '--eval', script], {
    env: { ...process.env, TZ: timeZone },
    encoding: 'utf8',
  });
}

test.each(['America/Los_Angeles', 'Pacific/Auckland'])(
  'a date-only value keeps its day in %s',
  (timeZone) => {
    expect(evaluateInTimeZone(timeZone, `format.formatDate('2027-03-01')`)).toBe('Mar 1, 2027');
  },
);

test('an evening in Los Angeles has the local date, not the UTC date', () => {
  const expression = `dates.toLocalDate('2027-03-02T03:30:00Z')`;
  expect(evaluateInTimeZone('America/Los_Angeles', expression)).toBe('2027-03-01');
});

test('a wall-clock time takes the UTC offset of its own date', () => {
  const expression = `['2027-03-27', '2027-03-29'].map((date) => dates.toWallClockInstant(date, '21:15')).join()`;
  expect(evaluateInTimeZone('Europe/Berlin', expression)).toBe(
    '2027-03-27T20:15:00.000Z,2027-03-29T19:15:00.000Z',
  );
});
