import { z } from 'zod';

import { createRequiredTextSchema, noteSchema } from '@/domain/textSchemas';
import { API_LIMITS } from '@/types/apiLimits';
import type { LocalDate } from '@/types/dates';
import type { EntityData } from '@/types/records';
import {
  createNumberSchema,
  createOptionalNumberSchema,
  type DecimalSeparator,
  formatNumberInput,
  parseNumber,
} from '@/utils/parseNumber';

import { findAnalyteCode } from './analyteNames';
import { getLabStatus, type LabStatus } from './labStatus';
import { getUnitSymbol, type LabRange } from './units';

export type LabResultData = EntityData['lab_result'];

export interface LabFormValues {
  analyte: string;
  comparator: 'exact' | '<' | '>';
  value: string;
  unit: string;
  collectedAt: LocalDate;
  rangeLow: string;
  rangeHigh: string;
  note: string;
}

interface LabFormContext {
  today: LocalDate;
  decimalSeparator: DecimalSeparator;
}

/** A pasted result may begin with its comparator, as in "<5". */
export function splitComparator(text: string): { comparator: '<' | '>' | null; rest: string } {
  const trimmedText = text.trimStart();
  const comparator = (['<', '>'] as const).find((sign) => trimmedText.startsWith(sign)) ?? null;
  return { comparator, rest: comparator ? trimmedText.slice(1).trimStart() : text };
}

export function formatRangeInputs(
  { rangeLow, rangeHigh }: LabRange,
  decimalSeparator: DecimalSeparator,
): Pick<LabFormValues, 'rangeLow' | 'rangeHigh'> {
  return {
    rangeLow: formatNumberInput(rangeLow, decimalSeparator),
    rangeHigh: formatNumberInput(rangeHigh, decimalSeparator),
  };
}

/** The status that the form's current numbers would get; null until there is one to show. */
export function getPreviewStatus(
  values: LabFormValues,
  decimalSeparator: DecimalSeparator,
): LabStatus | null {
  const parseText = (text: string): number | null => parseNumber(text, { decimalSeparator });
  const value = parseText(values.value);
  const range = { rangeLow: parseText(values.rangeLow), rangeHigh: parseText(values.rangeHigh) };
  if (value === null || !isRangeOrdered(range)) return null;

  const comparator = values.comparator === 'exact' ? null : values.comparator;
  const status = getLabStatus({ value, comparator, ...range });
  return status === 'no_range' ? null : status;
}

function isRangeOrdered({ rangeLow, rangeHigh }: LabRange): boolean {
  return rangeLow === null || rangeHigh === null || rangeLow <= rangeHigh;
}

/** Stores a known analyte as its code and a known unit as its symbol; numbers stay as typed. */
export function createLabFormSchema({
  today,
  decimalSeparator,
}: LabFormContext): z.ZodType<LabResultData, LabFormValues> {
  const numberRules = { decimalSeparator, max: API_LIMITS.maxQuantity };
  return z
    .object({
      analyte: createRequiredTextSchema('labs:errors.analyteRequired').transform(
        (name) => findAnalyteCode(name) ?? name,
      ),
      comparator: z.enum(['exact', '<', '>']).transform((sign) => (sign === 'exact' ? null : sign)),
      value: createNumberSchema(numberRules),
      unit: createRequiredTextSchema('labs:errors.unitRequired').transform(getUnitSymbol),
      collectedAt: z.string().refine((date) => date <= today, 'labs:errors.futureDate'),
      rangeLow: createOptionalNumberSchema(numberRules),
      rangeHigh: createOptionalNumberSchema(numberRules),
      note: noteSchema,
      collectedTime: z.string().nullable().default(null),
      enteredAt: z.string().nullable().default(null),
    })
    .refine(isRangeOrdered, {
      path: ['rangeHigh'],
      message: 'labs:errors.invertedRange',
      // By default an error in any other field would postpone this one.
      when: ({ issues }) => issues.every(({ path }) => !String(path?.[0]).startsWith('range')),
    });
}
