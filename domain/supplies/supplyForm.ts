import { z } from 'zod';

import { createAmountSchema } from '@/domain/medications/medicationForm';
import { createRequiredTextSchema } from '@/domain/textSchemas';
import { API_LIMITS } from '@/types/apiLimits';
import { createNumberSchema, DAYS_SYNTAX, type DecimalSeparator } from '@/utils/parseNumber';
import { convertUnit } from '@/utils/units';

import type { SupplyData } from './supplyStatus';

export const DEFAULT_REORDER_DAYS = 10;

type SupplyField = 'packageCount' | 'packageName' | 'packageAmount' | 'reorderDays';
export type SupplyFormValues = Record<SupplyField, string>;
export type SupplyInput = Pick<SupplyData, SupplyField>;

/** False when the stock is counted in the unit of the dose, as tablets can be, or in a multiple. */
export function needsPackageAmount(packageName: string, unit: string): boolean {
  return convertUnit(1, packageName, unit) === null;
}

/** `unit` is the one that the item is used in. */
export function createSupplySchema(
  { packageName }: SupplyFormValues,
  unit: string,
  decimalSeparator: DecimalSeparator,
): z.ZodType<SupplyInput, SupplyFormValues> {
  const knownAmount = convertUnit(1, packageName, unit);
  return z.object({
    packageCount: createNumberSchema({
      decimalSeparator,
      unit: packageName.trim() || undefined,
      allowsFraction: true,
      max: API_LIMITS.maxQuantity,
    }),
    packageName: createRequiredTextSchema('supplies:errors.noPackageName'),
    packageAmount:
      knownAmount === null
        ? createAmountSchema(decimalSeparator, unit)
        : z.string().transform(() => knownAmount),
    reorderDays: createNumberSchema({
      ...DAYS_SYNTAX,
      decimalSeparator,
      isInteger: true,
      max: API_LIMITS.maxReorderDays,
      rangeMessage: 'supplies:errors.reorderRange',
    }),
  });
}
