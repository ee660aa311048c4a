import { z } from 'zod';

import { DISORDER_RULES } from '@/constants/disorders';
import type { TargetData } from '@/domain/nutrition/targets';
import type { LocalDate } from '@/types/dates';
import type { TargetKind, TargetNutrient } from '@/types/records';
import {
  createNumberSchema,
  createOptionalNumberSchema,
  type DecimalSeparator,
  formatNumberInput,
} from '@/utils/parseNumber';
import { roundDecimal } from '@/utils/rounding';

import {
  convertExchanges,
  getAmountRules,
  getDefaultKind,
  getExchangeCountRules,
  type Patient,
} from './targetRules';

export interface TargetFormValues {
  amount: string;
  minimum: string;
  kind: TargetKind;
  includesFormula: boolean | null;
  effectiveFrom: LocalDate;
}

export interface TargetFormUnit {
  nutrient: TargetNutrient;
  /** Null when the amounts are typed in the nutrient's own unit. */
  exchangeSize: number | null;
  decimalSeparator: DecimalSeparator;
}

export function formatTargetInput(amount: number | null | undefined, unit: TargetFormUnit): string {
  if (amount === null || amount === undefined) return '';
  const value = unit.exchangeSize ? roundDecimal(amount / unit.exchangeSize, 6) : amount;
  return formatNumberInput(value, unit.decimalSeparator);
}

/** `target` prefills the form. */
export function createTargetFormValues(
  target: TargetData | undefined,
  unit: TargetFormUnit,
  patient: Patient,
  date: LocalDate,
): TargetFormValues {
  const { nutrient } = unit;
  const mustAsk = nutrient === 'protein' && DISORDER_RULES[patient.disorder].asksIncludesFormula;
  return {
    amount: formatTargetInput(target?.dailyLimit, unit),
    minimum: formatTargetInput(target?.dailyMinimum, unit),
    kind: target?.kind ?? getDefaultKind(nutrient, patient, date),
    includesFormula: target?.includesFormula ?? (mustAsk ? null : false),
    effectiveFrom: date,
  };
}

/** Only a limit has a minimum: text that was typed before choosing a goal is ignored. */
export function createTargetSchema({
  nutrient,
  exchangeSize,
  decimalSeparator,
}: TargetFormUnit): z.ZodType<TargetData, TargetFormValues> {
  const rules = exchangeSize
    ? getExchangeCountRules(decimalSeparator)
    : getAmountRules(nutrient, decimalSeparator);
  const toAmount = (value: number): number =>
    exchangeSize ? convertExchanges(value, exchangeSize) : value;
  const fields = {
    amount: createNumberSchema(rules),
    includesFormula: z.boolean('errors:chooseOne'),
    effectiveFrom: z.string(),
  };

  return z
    .discriminatedUnion('kind', [
      z.object({ ...fields, kind: z.literal('limit'), minimum: createOptionalNumberSchema(rules) }),
      z.object({ ...fields, kind: z.literal('goal'), minimum: z.string().transform(() => null) }),
    ])
    .refine(({ amount, minimum }) => minimum === null || minimum <= amount, {
      path: ['minimum'],
      error: 'targets:minimum.aboveLimit',
    })
    .transform(({ amount, minimum, ...otherFields }) => ({
      ...otherFields,
      nutrient,
      dailyLimit: toAmount(amount),
      dailyMinimum: minimum === null ? null : toAmount(minimum),
      isInitial: false,
    }));
}
