import { z } from 'zod';

import { createRequiredTextSchema, noteSchema } from '@/domain/textSchemas';
import { API_LIMITS } from '@/types/apiLimits';
import type { LocalDate, LocalTime } from '@/types/dates';
import type { Medication, Prescription, Schedule } from '@/types/records';
import type { Formatter } from '@/utils/format';
import { createNumberSchema, type DecimalSeparator } from '@/utils/parseNumber';

import { WEEKDAYS } from './medicationFormatter';
import { START_OF_DAY } from './occurrences';

export const FREQUENCIES = ['daily', 'weekly', 'interval', 'as_needed'] as const;

/** Holds the fields of every frequency, so that switching between them loses nothing typed. */
export interface ScheduleValues {
  frequency: (typeof FREQUENCIES)[number];
  weekdays: number[];
  intervalDays: string;
  startDate: LocalDate;
  times: LocalTime[];
}

export interface MedicationFormValues {
  name: string;
  labelSetId: string | null;
  note: string;
  dose: string;
  unit: string;
  schedule: ScheduleValues;
  effectiveFrom: LocalDate;
  /** For a new medication that starts today: schedules the times that have already passed. */
  includesEarlierDoses: boolean;
}

export interface MedicationInput extends Omit<MedicationFormValues, 'dose' | 'schedule'> {
  dose: number;
  schedule: Schedule;
}

const timesSchema = z
  .array(z.string())
  .min(1, 'medications:errors.noTime')
  .refine((times) => new Set(times).size === times.length, 'medications:errors.duplicateTime')
  .transform((times) => [...times].sort());

export const unitSchema = createRequiredTextSchema('medications:errors.noUnit');

export function createAmountSchema(decimalSeparator: DecimalSeparator): z.ZodType<number, string> {
  return createNumberSchema({ decimalSeparator, isPositive: true, max: API_LIMITS.maxQuantity });
}

/** Validates only the fields of the chosen frequency. */
export function createScheduleSchema(
  decimalSeparator: DecimalSeparator,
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
        decimalSeparator,
        isInteger: true,
        min: 1,
        max: API_LIMITS.maxIntervalDays,
        rangeMessage: 'medications:errors.intervalRange',
      }),
      startDate: z.string(),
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
        return { kind: 'interval', intervalDays, startDate, times };
      }
      const weekdays = fields.frequency === 'daily' ? WEEKDAYS : fields.weekdays;
      return { kind: 'weekly', weekdays: [...weekdays].sort(), times };
    });
}

export function createMedicationSchema(
  decimalSeparator: DecimalSeparator,
): z.ZodType<MedicationInput, MedicationFormValues> {
  return z.object({
    name: createRequiredTextSchema('medications:errors.noName'),
    labelSetId: z.string().nullable(),
    note: noteSchema,
    dose: createAmountSchema(decimalSeparator),
    unit: unitSchema,
    schedule: createScheduleSchema(decimalSeparator),
    effectiveFrom: z.string(),
    includesEarlierDoses: z.boolean(),
  });
}

function toScheduleValues(schedule: Schedule | undefined, today: LocalDate): ScheduleValues {
  const defaults = { weekdays: [], intervalDays: '2', startDate: today, times: ['08:00'] };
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

/** A new medication has no dose and no unit: mg for mL is a dangerous default. */
export function getMedicationFormValues(
  medication: Medication | undefined,
  prescription: Prescription | undefined,
  today: LocalDate,
  format: Formatter,
): MedicationFormValues {
  const effectiveFrom = prescription?.effectiveFrom ?? today;
  return {
    name: medication?.name ?? '',
    labelSetId: medication?.labelSetId ?? null,
    note: medication?.note ?? '',
    dose: format.formatInput(prescription?.dose ?? null),
    unit: prescription?.unit ?? '',
    schedule: toScheduleValues(prescription?.schedule, today),
    effectiveFrom: effectiveFrom > today ? effectiveFrom : today,
    includesEarlierDoses: false,
  };
}

/** The initial value of an added time field: the first free full hour from 20:00 on. */
export function getUnusedTime(times: readonly LocalTime[]): LocalTime {
  const hours = Array.from({ length: 24 }, (_, index) =>
    `${(20 + index) % 24}:00`.padStart(5, '0'),
  );
  return hours.find((time) => !times.includes(time)) ?? START_OF_DAY;
}
