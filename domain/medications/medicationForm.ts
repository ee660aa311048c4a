import { z } from 'zod';

import { createRequiredTextSchema, noteSchema } from '@/domain/textSchemas';
import { API_LIMITS } from '@/types/apiLimits';
import type { EntityData, Medication, Prescription } from '@/types/records';
import type { Formatter } from '@/utils/format';
import { createNumberSchema, type DecimalSeparator } from '@/utils/parseNumber';

import { createTimingSchema, type TimingOutput, type TimingValues } from './timingForm';

type MedicationData = EntityData['medication'];

export interface MedicationFormValues extends MedicationData {
  amount: string;
  unit: string;
  timing: TimingValues;
}

export interface MedicationInput extends MedicationData {
  amount: number;
  unit: string;
  timing: TimingOutput;
}

export const unitSchema = createRequiredTextSchema('medications:errors.noUnit');

/** Takes "½", and "0.4 g" where `unit` is mg. */
export function createAmountSchema(
  decimalSeparator: DecimalSeparator,
  unit: string,
): z.ZodType<number, string> {
  return createNumberSchema({
    decimalSeparator,
    unit: unit.trim() || undefined,
    allowsFraction: true,
    isPositive: true,
    max: API_LIMITS.maxQuantity,
  });
}

export function createMedicationSchema(
  values: MedicationFormValues,
  isNew: boolean,
  decimalSeparator: DecimalSeparator,
): z.ZodType<MedicationInput, MedicationFormValues> {
  return z.object({
    name: createRequiredTextSchema('medications:errors.noName'),
    genericName: z.string().nullable(),
    labelSetId: z.string().nullable(),
    note: noteSchema,
    amount: createAmountSchema(decimalSeparator, values.unit),
    unit: unitSchema,
    timing: createTimingSchema(values.timing, isNew, decimalSeparator),
  });
}

/** A new medication has no dose and no unit: mg for mL is a dangerous default. */
export function getMedicationFormValues(
  medication: Medication | undefined,
  prescription: Prescription | undefined,
  timing: TimingValues,
  format: Formatter,
): MedicationFormValues {
  return {
    name: medication?.name ?? '',
    genericName: medication?.genericName ?? null,
    labelSetId: medication?.labelSetId ?? null,
    note: medication?.note ?? '',
    amount: format.formatInput(prescription?.dose ?? null),
    unit: prescription?.unit ?? '',
    timing,
  };
}
