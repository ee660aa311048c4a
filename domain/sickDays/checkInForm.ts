import { z } from 'zod';

import {
  createInstantTransform,
  detailsSchema,
  type EntryDetails,
} from '@/domain/wellbeing/entryForms';
import type { EntryTime } from '@/domain/wellbeing/entryTime';
import { parseNested } from '@/utils/parseNested';
import {
  createOptionalNumberSchema,
  type DecimalSeparator,
  formatNumberInput,
} from '@/utils/parseNumber';

import {
  type CheckInData,
  type CheckInValues,
  EMPTY_CHECK_IN,
  type Glucose,
  type Temperature,
} from './checkIns';
import { GLUCOSE_UNITS, KETONE_UNIT, POSSIBLE_RANGES, TEMPERATURE_UNITS } from './readings';

export const URINE_KETONES = ['negative', 'trace', 'small', 'moderate', 'large'] as const;
export const ALERTNESS_LEVELS = ['alert', 'drowsy', 'confused', 'hard_to_wake'] as const;

interface ReadingFields<Unit> {
  text: string;
  unit: Unit;
}

export interface CheckInFormValues
  extends EntryDetails, Pick<CheckInValues, 'vomitCount' | 'urineKetones' | 'alertness'> {
  temperature: ReadingFields<Temperature['unit']>;
  glucose: ReadingFields<Glucose['unit']>;
  bloodKetones: string;
}

export interface ReadingUnits {
  temperature: Temperature['unit'];
  glucose: Glucose['unit'];
}

export function createCheckInFormValues(
  data: CheckInData,
  defaultUnits: ReadingUnits,
  separator: DecimalSeparator,
): CheckInFormValues {
  const { temperature, glucose } = data;
  return {
    ...data,
    temperature: {
      text: formatNumberInput(temperature?.value ?? null, separator),
      unit: temperature?.unit ?? defaultUnits.temperature,
    },
    glucose: {
      text: formatNumberInput(glucose?.value ?? null, separator),
      unit: glucose?.unit ?? defaultUnits.glucose,
    },
    bloodKetones: formatNumberInput(data.bloodKetones, separator),
  };
}

/** Outputs null for blank text. The possible values depend on the chosen unit. */
function createReadingSchema<Unit extends keyof typeof POSSIBLE_RANGES>(
  units: readonly [Unit, Unit],
  rangeMessage: string,
  decimalSeparator: DecimalSeparator,
): z.ZodType<{ value: number; unit: Unit } | null, ReadingFields<Unit>> {
  return z
    .object({ text: z.string(), unit: z.enum(units) })
    .transform(({ text, unit }, context) => {
      const rules = { ...POSSIBLE_RANGES[unit], unit, rangeMessage, decimalSeparator };
      const value = parseNested(createOptionalNumberSchema(rules), ['text', text], context);
      return typeof value === 'number' ? { value, unit } : null;
    });
}

export function createTemperatureSchema(
  separator: DecimalSeparator,
): z.ZodType<Temperature | null, CheckInFormValues['temperature']> {
  return createReadingSchema(TEMPERATURE_UNITS, 'sickDays:errors.temperature', separator);
}

const MAX_BLOOD_KETONES = 30;

function hasObservation(values: CheckInValues): boolean {
  const fields = Object.keys(EMPTY_CHECK_IN) as (keyof CheckInValues)[];
  return fields.some((field) => values[field] !== EMPTY_CHECK_IN[field]);
}

export function createCheckInSchema(
  initialTime: EntryTime,
  getTime: () => number,
  decimalSeparator: DecimalSeparator,
): z.ZodType<CheckInData, CheckInFormValues> {
  return detailsSchema
    .extend({
      temperature: createTemperatureSchema(decimalSeparator),
      glucose: createReadingSchema(GLUCOSE_UNITS, 'sickDays:errors.glucose', decimalSeparator),
      bloodKetones: createOptionalNumberSchema({
        decimalSeparator,
        unit: KETONE_UNIT,
        max: MAX_BLOOD_KETONES,
        rangeMessage: 'sickDays:errors.bloodKetones',
      }),
      vomitCount: z.number().nullable(),
      urineKetones: z.enum(URINE_KETONES).nullable(),
      alertness: z.enum(ALERTNESS_LEVELS).nullable(),
    })
    .refine(hasObservation, { path: ['alertness'], message: 'sickDays:errors.emptyCheckIn' })
    .transform(createInstantTransform(initialTime, getTime));
}
