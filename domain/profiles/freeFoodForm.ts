import { z } from 'zod';

import type { FreeFoodRule } from '@/domain/nutrition/freeFoods';
import { API_LIMITS } from '@/types/apiLimits';
import type { AminoAcid } from '@/types/records';
import {
  createOptionalNumberSchema,
  type DecimalSeparator,
  formatNumberInput,
} from '@/utils/parseNumber';

const MAX_PROTEIN_GRAMS = 100;
const MAX_MILLIGRAMS = 10_000;

export interface FreeFoodFormValues {
  maxProtein: string;
  maxProduce: string;
  exceptions: string;
}

/** No threshold is prefilled. `defaultExceptions` only ever makes more food count. */
export function createFreeFoodValues(
  rule: FreeFoodRule | null,
  defaultExceptions: string,
  decimalSeparator: DecimalSeparator,
): FreeFoodFormValues {
  return {
    maxProtein: formatNumberInput(rule?.maxProtein ?? null, decimalSeparator),
    maxProduce: formatNumberInput(rule?.maxProduce?.milligrams ?? null, decimalSeparator),
    exceptions: rule?.exceptions.join(', ') ?? defaultExceptions,
  };
}

const exceptionsSchema = z
  .string()
  .transform((text) =>
    text
      .split(/[,;\n]/)
      .map((name) => name.trim())
      .filter(Boolean),
  )
  .refine(
    (names) =>
      names.length <= API_LIMITS.maxFreeFoodExceptions &&
      names.every((name) => name.length <= API_LIMITS.maxNameLength),
    'targets:freeFoods.tooManyExceptions',
  );

/** Two blank thresholds output a null rule. Without `aminoAcid` there is no produce threshold. */
export function createFreeFoodSchema(
  aminoAcid: AminoAcid | undefined,
  decimalSeparator: DecimalSeparator,
): z.ZodType<{ rule: FreeFoodRule | null }, FreeFoodFormValues> {
  return z
    .object({
      maxProtein: createOptionalNumberSchema({
        decimalSeparator,
        unit: 'g',
        max: MAX_PROTEIN_GRAMS,
      }),
      maxProduce: createOptionalNumberSchema({ decimalSeparator, unit: 'mg', max: MAX_MILLIGRAMS }),
      exceptions: exceptionsSchema,
    })
    .transform(({ maxProtein, maxProduce: milligrams, exceptions }) => {
      const maxProduce = aminoAcid && milligrams !== null ? { aminoAcid, milligrams } : null;
      const isOff = maxProtein === null && maxProduce === null;
      return { rule: isOff ? null : { maxProtein, maxProduce, exceptions } };
    });
}
