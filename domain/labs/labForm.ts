import { z } from 'zod';

import { createRequiredTextSchema } from '@/domain/textSchemas';
import { API_LIMITS } from '@/types/apiLimits';
import type { EntityData } from '@/types/records';
import {
  createOptionalNumberSchema,
  type DecimalSeparator,
  parseNumber,
} from '@/utils/parseNumber';

import { findAnalyteCode, getAnalyteKey } from './analyteNames';
import { getLabStatus, type LabStatus } from './labStatus';
import { refuseFutureSample, SAMPLE_FIELDS, type SampleData } from './sampleFields';
import { getUnitSymbol, type LabRange } from './units';

export type LabResultData = EntityData['lab_result'];
export type EnteredResult = Omit<LabResultData, 'enteredAt'>;

export interface ResultValues {
  analyte: string;
  comparator: 'exact' | '<' | '>';
  value: string;
  unit: string;
  rangeLow: string;
  rangeHigh: string;
}

/** One sample, with a row for each analyte. A row without a value is not saved. */
export interface LabFormValues extends SampleData {
  results: ResultValues[];
}

interface LabFormContext {
  getTime(): number;
  decimalSeparator: DecimalSeparator;
}

type ParsedResult = Omit<EnteredResult, keyof SampleData | 'value'> & { value: number | null };

/** A pasted result may begin with its comparator, as in "<5". */
export function splitComparator(text: string): { comparator: '<' | '>' | null; rest: string } {
  const trimmedText = text.trimStart();
  const comparator = (['<', '>'] as const).find((sign) => trimmedText.startsWith(sign)) ?? null;
  return { comparator, rest: comparator ? trimmedText.slice(1).trimStart() : text };
}

function isRangeOrdered({ rangeLow, rangeHigh }: LabRange): boolean {
  return rangeLow === null || rangeHigh === null || rangeLow <= rangeHigh;
}

/** The status that a row's current numbers would get; null until there is one to show. */
export function getPreviewStatus(
  values: ResultValues,
  decimalSeparator: DecimalSeparator,
): LabStatus | null {
  const parseText = (text: string): number | null =>
    parseNumber(text, { decimalSeparator, unit: values.unit });
  const value = parseText(values.value);
  const range = { rangeLow: parseText(values.rangeLow), rangeHigh: parseText(values.rangeHigh) };
  if (value === null || !isRangeOrdered(range)) return null;

  const comparator = values.comparator === 'exact' ? null : values.comparator;
  const status = getLabStatus({ value, comparator, ...range });
  return status === 'no_range' ? null : status;
}

/** Stores a known analyte as its code and a known unit as its symbol; numbers stay as typed. */
function createResultSchema(
  unit: string,
  decimalSeparator: DecimalSeparator,
): z.ZodType<ParsedResult, ResultValues> {
  const numberSchema = createOptionalNumberSchema({
    decimalSeparator,
    unit,
    max: API_LIMITS.maxQuantity,
  });
  return z
    .object({
      analyte: createRequiredTextSchema('labs:errors.analyteRequired').transform(
        (name) => findAnalyteCode(name) ?? name,
      ),
      comparator: z.enum(['exact', '<', '>']).transform((sign) => (sign === 'exact' ? null : sign)),
      value: numberSchema,
      unit: createRequiredTextSchema('labs:errors.unitRequired').transform(getUnitSymbol),
      rangeLow: numberSchema,
      rangeHigh: numberSchema,
    })
    .refine(isRangeOrdered, {
      path: ['rangeHigh'],
      message: 'labs:errors.invertedRange',
      // By default an error in any other field would postpone this one.
      when: ({ issues }) => issues.every(({ path }) => !String(path?.[0]).startsWith('range')),
    });
}

/** Each row is parsed by a schema of its own, because its unit may follow its numbers. */
function parseRows(
  rows: readonly ResultValues[],
  decimalSeparator: DecimalSeparator,
  context: z.RefinementCtx,
): (ParsedResult & { value: number })[] {
  const addIssue = (path: PropertyKey[], message: string): void =>
    context.addIssue({ code: 'custom', path: ['results', ...path], message });
  const isBlank = (row: ResultValues): boolean => row.value.trim() === '';
  const isFormBlank = rows.every(isBlank);
  if (isFormBlank) addIssue([0, 'value'], 'nutrition:number.required');

  const analyteKeys = new Set<string>();
  return rows.flatMap((row, index) => {
    if (isBlank(row) && !(isFormBlank && index === 0)) return [];
    const { data, error } = createResultSchema(row.unit, decimalSeparator).safeParse(row);
    error?.issues.forEach(({ path, message }) => addIssue([index, ...path], message));
    if (!data || data.value === null) return [];
    const key = getAnalyteKey(data.analyte);
    if (analyteKeys.has(key)) addIssue([index, 'value'], 'labs:errors.repeatedAnalyte');
    analyteKeys.add(key);
    return { ...data, value: data.value };
  });
}

export function createLabFormSchema({
  getTime,
  decimalSeparator,
}: LabFormContext): z.ZodType<EnteredResult[], LabFormValues> {
  return z
    .object({ ...SAMPLE_FIELDS, results: z.array(z.custom<ResultValues>()) })
    .transform(({ results, ...sample }, context) => {
      refuseFutureSample(sample, getTime(), context);
      return parseRows(results, decimalSeparator, context).map((row) => ({ ...row, ...sample }));
    });
}
