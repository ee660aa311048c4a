import { z } from 'zod';

import { API_LIMITS } from '@/types/apiLimits';
import type { AminoAcid, Composition, Serving } from '@/types/records';
import { createNumberSchema, type DecimalSeparator } from '@/utils/parseNumber';
import { MILLIGRAMS_PER_GRAM } from '@/utils/units';

import { createGramsSchema } from './portionForm';

export const nameSchema = z
  .string()
  .trim()
  .min(1, 'food:name.required')
  .max(API_LIMITS.maxNameLength, 'food:name.tooLong');

export const savedMealSchema = z.object({ name: nameSchema });

export function createServingSchema(
  decimalSeparator: DecimalSeparator,
  unit?: 'g' | 'mL',
): z.ZodType<Serving, Record<keyof Serving, string>> {
  return z.object({ label: nameSchema, grams: createGramsSchema(decimalSeparator, unit) });
}

/**
 * For a value that `food` lacks, typed per `basisGrams` and parsed to per 100 g. Aspartame adds
 * phenylalanine without any protein.
 */
export function createMissingValueSchema(
  decimalSeparator: DecimalSeparator,
  food: Composition,
  aminoAcid: AminoAcid,
  basisGrams = 100,
): z.ZodType<{ milligrams: number }, { milligrams: string }> {
  const isExempt = food.containsAspartame && aminoAcid === 'phe';
  const maxGrams = isExempt
    ? 100
    : Math.max(food.per100g.protein, API_LIMITS.labelRoundedProteinGrams);
  const scale = basisGrams / 100;
  const max = Math.floor(maxGrams * MILLIGRAMS_PER_GRAM * scale);
  return z.object({
    milligrams: createNumberSchema({ decimalSeparator, unit: 'mg', max }).transform(
      (value) => value / scale,
    ),
  });
}
