import { z } from 'zod';

import { DISORDER_RULES } from '@/constants/disorders';
import type { ActiveTarget, TargetData } from '@/domain/nutrition/targets';
import type { LocalDate } from '@/types/dates';
import type { TargetKind, TargetNutrient } from '@/types/records';
import {
  createNumberSchema,
  createOptionalNumberSchema,
  type DecimalSeparator,
  formatNumberInput,
} from '@/utils/parseNumber';

import { getAmountRules, getDefaultKind, type Patient, TARGET_KINDS } from './targetRules';

const MAX_EXCHANGE_MILLIGRAMS = 1000;

export interface TargetFormValues {
  amount: string;
  kind: TargetKind;
  includesFormula: boolean | null;
  effectiveFrom: LocalDate;
}

interface TargetFormContext {
  nutrient: TargetNutrient;
  /** The target in force today, if any. */
  currentTarget: ActiveTarget | undefined;
  patient: Patient;
  today: LocalDate;
  decimalSeparator: DecimalSeparator;
}

export function createTargetFormValues({
  nutrient,
  currentTarget,
  patient,
  today,
  decimalSeparator,
}: TargetFormContext): TargetFormValues {
  const mustAsk = nutrient === 'protein' && DISORDER_RULES[patient.disorder].asksIncludesFormula;
  return {
    amount: formatNumberInput(currentTarget?.dailyLimit ?? null, decimalSeparator),
    kind: currentTarget?.kind ?? getDefaultKind(nutrient, patient, today),
    includesFormula: currentTarget?.includesFormula ?? (mustAsk ? null : false),
    effectiveFrom: today,
  };
}

export function createTargetSchema(
  nutrient: TargetNutrient,
  decimalSeparator: DecimalSeparator,
): z.ZodType<TargetData, TargetFormValues> {
  return z
    .object({
      amount: createNumberSchema(getAmountRules(nutrient, decimalSeparator)),
      kind: z.enum(TARGET_KINDS),
      includesFormula: z.boolean('errors:chooseOne'),
      effectiveFrom: z.string(),
    })
    .transform(({ amount, ...fields }) => ({
      ...fields,
      nutrient,
      dailyLimit: amount,
      dailyMinimum: null,
      isInitial: false,
    }));
}

/** Blank text outputs null, which returns the amino acid to milligrams. */
export function createExchangeSchema(
  decimalSeparator: DecimalSeparator,
): z.ZodType<{ milligrams: number | null }, { milligrams: string }> {
  return z.object({
    milligrams: createOptionalNumberSchema({
      decimalSeparator,
      min: 1,
      max: MAX_EXCHANGE_MILLIGRAMS,
      rangeMessage: 'account:exchanges.range',
    }),
  });
}
