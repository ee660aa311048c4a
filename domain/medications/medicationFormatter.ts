import type { TFunction } from 'i18next';

import type { LocalDate } from '@/types/dates';
import type { Prescription, Schedule } from '@/types/records';
import { addDays, getDaysBetween, isSameYear } from '@/utils/dates';
import type { Formatter } from '@/utils/format';

export const MEASURE_UNITS = ['mg', 'g', 'mcg', 'mL', 'IU'] as const;
/** These take a plural. Any other unit is shown as it was typed. */
export const COUNT_UNITS = ['tablet', 'capsule', 'packet', 'scoop', 'drop'] as const;
/** Only supplies are counted in these. */
const PACKAGE_UNITS = ['bottle', 'can', 'pouch'] as const;
/** Monday first. 0 is Sunday. */
export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 0];

const REFERENCE_SUNDAY: LocalDate = '2023-01-01';
const MAX_DOSE_DECIMAL_COUNT = 6;

type PrescriptionTerms = Pick<Prescription, 'dose' | 'unit' | 'schedule'>;

export interface MedicationFormatter {
  /** "400 mg", "2 tablets". */
  formatDose(amount: number, unit: string): string;
  /** "every day at 8:00 AM and 8:00 PM". */
  formatSchedule(schedule: Schedule): string;
  /** "400 mg · every day at 8:00 AM". */
  formatPrescription(prescription: PrescriptionTerms): string;
  /** The same, for an amount that is already text. */
  formatTerms(amount: string, schedule: Schedule): string;
  formatWeekday(weekday: number): string;
  /** "today", "yesterday", "tomorrow", "Mon, Mar 1" or, in another year, "Mar 1, 2027". */
  formatDay(date: LocalDate, today: LocalDate): string;
  /** "A, B and C". */
  formatList(items: readonly string[]): string;
}

export function createMedicationFormatter(
  format: Formatter,
  t: TFunction<'medications'>,
): MedicationFormatter {
  function formatList(items: readonly string[]): string {
    if (items.length < 2) return items.join('');
    return t('format.list', { head: items.slice(0, -1).join(', '), last: items.at(-1) });
  }

  function formatWeekday(weekday: number): string {
    return format.formatDate(addDays(REFERENCE_SUNDAY, weekday), 'weekday');
  }

  function formatDose(amount: number, unit: string): string {
    const countUnit = [...COUNT_UNITS, ...PACKAGE_UNITS].find((item) => item === unit);
    return t('format.dose', {
      amount: format.formatNumber(amount, MAX_DOSE_DECIMAL_COUNT),
      unit: countUnit ? t(`units.${countUnit}`, { count: Math.ceil(amount) }) : unit,
    });
  }

  function formatSchedule(schedule: Schedule): string {
    if ('isUnknown' in schedule) return t('schedule.unknown');
    if (schedule.kind === 'as_needed') return t('schedule.asNeeded');
    const times = formatList([...schedule.times].sort().map(format.formatTime));
    if (schedule.kind === 'interval') {
      return t('schedule.interval', { count: schedule.intervalDays, times });
    }
    const weekdays = WEEKDAYS.filter((weekday) => schedule.weekdays.includes(weekday));
    if (weekdays.length === WEEKDAYS.length) return t('schedule.daily', { times });
    return t('schedule.weekly', { weekdays: formatList(weekdays.map(formatWeekday)), times });
  }

  function formatTerms(amount: string, schedule: Schedule): string {
    return t('format.prescription', { dose: amount, schedule: formatSchedule(schedule) });
  }

  function formatDay(date: LocalDate, today: LocalDate): string {
    const dayCount = getDaysBetween(today, date);
    if (dayCount === 0) return t('format.today');
    if (Math.abs(dayCount) === 1) return t(dayCount === 1 ? 'format.tomorrow' : 'format.yesterday');
    return format.formatDate(date, isSameYear(date, today) ? 'weekdayShort' : 'medium');
  }

  return {
    formatDose,
    formatSchedule,
    formatTerms,
    formatPrescription: ({ dose, unit, schedule }) => formatTerms(formatDose(dose, unit), schedule),
    formatWeekday,
    formatDay,
    formatList,
  };
}
