import { z } from 'zod';

import { API_LIMITS } from '@/types/apiLimits';
import type { LocalDate, LocalTime } from '@/types/dates';
import type { Schedule } from '@/types/records';
import { MINUTES_PER_DAY, MINUTES_PER_HOUR } from '@/utils/dates';
import { createNumberSchema, DAYS_SYNTAX, type DecimalSeparator } from '@/utils/parseNumber';

import { WEEKDAYS } from './medicationFormatter';
import { START_OF_DAY, toMinuteOfDay } from './occurrences';

export const FREQUENCIES = ['daily', 'weekly', 'interval', 'as_needed'] as const;

/** Holds the fields of every frequency, so that switching between them loses nothing typed. */
export interface ScheduleValues {
  frequency: (typeof FREQUENCIES)[number];
  weekdays: number[];
  intervalDays: string;
  /** The day that an interval counts from. Null counts from the day that the schedule starts. */
  startDate: LocalDate | null;
  times: LocalTime[];
}

export const timesSchema = z
  .array(z.string())
  .min(1, 'medications:errors.noTime')
  .refine((times) => new Set(times).size === times.length, 'medications:errors.duplicateTime')
  .transform((times) => [...times].sort());

/** Validates only the fields of the chosen frequency. */
export function createScheduleSchema(
  decimalSeparator: DecimalSeparator,
  firstDate: LocalDate,
): z.ZodType<Schedule, ScheduleValues> {
  const fieldsSchema = z.discriminatedUnion('frequency', [
    z.object({ frequency: z.literal('daily'), times: timesSchema }),
    z.object({
      frequency: z.literal('weekly'),
      weekdays: z.array(z.number()).min(1, 'medications:errors.noWeekday'),
      times: timesSchema,
    }),
    z.object({
      frequency: z.literal('interval'),
      intervalDays: createNumberSchema({
        ...DAYS_SYNTAX,
        decimalSeparator,
        isInteger: true,
        min: 1,
        max: API_LIMITS.maxIntervalDays,
        rangeMessage: 'medications:errors.intervalRange',
      }),
      startDate: z.string().nullable(),
      times: timesSchema,
    }),
    z.object({ frequency: z.literal('as_needed') }),
  ]);
  return z
    .transform<ScheduleValues, z.input<typeof fieldsSchema>>((values) => values)
    .pipe(fieldsSchema)
    .transform((fields): Schedule => {
      if (fields.frequency === 'as_needed') return { kind: 'as_needed' };
      const { times } = fields;
      if (fields.frequency === 'interval') {
        const { intervalDays, startDate } = fields;
        return { kind: 'interval', intervalDays, startDate: startDate ?? firstDate, times };
      }
      const weekdays = fields.frequency === 'daily' ? WEEKDAYS : fields.weekdays;
      return { kind: 'weekly', weekdays: [...weekdays].sort(), times };
    });
}

export function toScheduleValues(schedule: Schedule | undefined): ScheduleValues {
  const defaults = { weekdays: [], intervalDays: '2', startDate: null, times: ['08:00'] };
  if (schedule === undefined) return { ...defaults, frequency: 'daily' };
  if (schedule.kind === 'as_needed') return { ...defaults, frequency: 'as_needed' };
  const { times } = schedule;
  if (schedule.kind === 'interval') {
    const [intervalDays, startDate] = [String(schedule.intervalDays), schedule.startDate];
    return { ...defaults, frequency: 'interval', intervalDays, startDate, times };
  }
  return schedule.weekdays.length === WEEKDAYS.length
    ? { ...defaults, frequency: 'daily', times }
    : { ...defaults, frequency: 'weekly', weekdays: schedule.weekdays, times };
}

/** The initial value of an added time field: the first free full hour from 20:00 on. */
export function getUnusedTime(times: readonly LocalTime[]): LocalTime {
  const hours = Array.from({ length: 24 }, (_, index) =>
    `${(20 + index) % 24}:00`.padStart(5, '0'),
  );
  return hours.find((time) => !times.includes(time)) ?? START_OF_DAY;
}

/** Times `hourCount` hours apart around the clock, one of which is `firstTime`. */
export function listTimesAroundClock(firstTime: LocalTime, hourCount: number): LocalTime[] {
  const stepMinutes = hourCount * MINUTES_PER_HOUR;
  return Array.from({ length: MINUTES_PER_DAY / stepMinutes }, (_, index) => {
    const minute = (toMinuteOfDay(firstTime) + index * stepMinutes) % MINUTES_PER_DAY;
    return [Math.floor(minute / MINUTES_PER_HOUR), minute % MINUTES_PER_HOUR]
      .map((part) => String(part).padStart(2, '0'))
      .join(':');
  }).sort();
}
