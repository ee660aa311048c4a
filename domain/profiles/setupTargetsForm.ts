import { z } from 'zod';

import { DISORDER_RULES } from '@/constants/disorders';
import { TARGET_NUTRIENTS } from '@/constants/nutrients';
import type { Disease } from '@/domain/emergencyCard/subtypes';
import { createExchangeUnit, type ExchangeUnitData } from '@/domain/nutrition/exchanges';
import type { TargetData } from '@/domain/nutrition/targets';
import type { LocalDate } from '@/types/dates';
import type { ExchangeNutrient, TargetKind, TargetNutrient } from '@/types/records';
import {
  createNumberSchema,
  createOptionalNumberSchema,
  type DecimalSeparator,
} from '@/utils/parseNumber';

import { isInfant } from './dayLayout';
import { listMainLimits, listOfferedLimits } from './setupNutrients';
import {
  convertExchanges,
  getAmountRules,
  getDefaultKind,
  getExchangeCountRules,
  getExchangeSizeRules,
  type Patient,
} from './targetRules';

export type SetupPatient = Patient & Disease;

export interface SetupTargetsValues {
  amounts: Record<TargetNutrient, string>;
  usesExchanges: boolean;
  exchangeNutrient: ExchangeNutrient;
  exchangeSize: string;
  exchangeCount: string;
  calorieKind: TargetKind;
  includesFormula: boolean | null;
}

export interface Prescription {
  targets: TargetData[];
  exchangeUnit: ExchangeUnitData | null;
}

/** Every amount starts blank: the app never suggests a limit. `draft` is from before going back. */
export function createSetupTargetsValues(
  patient: SetupPatient,
  today: LocalDate,
  draft: Partial<SetupTargetsValues> = {},
): SetupTargetsValues {
  const mainLimits = listMainLimits(patient);
  const blankAmounts = Object.fromEntries(TARGET_NUTRIENTS.map((nutrient) => [nutrient, '']));
  return {
    amounts: blankAmounts as SetupTargetsValues['amounts'],
    usesExchanges: false,
    exchangeSize: '',
    exchangeCount: '',
    includesFormula: null,
    ...draft,
    calorieKind: draft.calorieKind ?? getDefaultKind('kcal', patient, today),
    exchangeNutrient:
      mainLimits.find((nutrient) => draft.usesExchanges && nutrient === draft.exchangeNutrient) ??
      mainLimits[0] ??
      'protein',
  };
}

/** Setup offers a fluid goal only for an infant. Any profile can add one later. */
export function listSetupGoals({ birthDate }: Patient, today: LocalDate): TargetNutrient[] {
  return isInfant(birthDate, today) ? ['formula_protein', 'fluid'] : ['formula_protein'];
}

/**
 * Outputs an initial target for each offered amount that is not blank. Only the visible fields are
 * read: text that was typed for another disorder, or before choosing exchanges, stays in the form.
 */
export function createSetupTargetsSchema(
  patient: SetupPatient,
  today: LocalDate,
  decimalSeparator: DecimalSeparator,
): z.ZodType<Prescription, SetupTargetsValues> {
  const limits = listOfferedLimits(patient);
  const nutrients = [...limits, 'kcal' as const, ...listSetupGoals(patient, today)];

  return z.custom<SetupTargetsValues>().transform((values, context) => {
    const { usesExchanges, exchangeNutrient, includesFormula } = values;
    const addIssue = (path: string[], message: string): void =>
      context.addIssue({ code: 'custom', path, message });

    function parseField(
      schema: z.ZodType<number | null>,
      text: string,
      path: string[],
    ): number | null {
      const { data = null, error } = schema.safeParse(text);
      for (const issue of error?.issues ?? []) addIssue(path, issue.message);
      return data;
    }

    const sizeSchema = createNumberSchema(getExchangeSizeRules(exchangeNutrient, decimalSeparator));
    const size = usesExchanges
      ? parseField(sizeSchema, values.exchangeSize, ['exchangeSize'])
      : null;

    function parseAmount(nutrient: TargetNutrient): number | null {
      if (usesExchanges && nutrient === exchangeNutrient) {
        const countSchema = createNumberSchema(getExchangeCountRules(decimalSeparator));
        const count = parseField(countSchema, values.exchangeCount, ['exchangeCount']);
        return count === null || size === null ? null : convertExchanges(count, size);
      }
      const schema = createOptionalNumberSchema(getAmountRules(nutrient, decimalSeparator));
      return parseField(schema, values.amounts[nutrient], ['amounts', nutrient]);
    }

    const asksIncludesFormula = DISORDER_RULES[patient.disorder].asksIncludesFormula;
    const targets = nutrients
      .map((nutrient) => ({
        nutrient,
        dailyLimit: parseAmount(nutrient),
        dailyMinimum: null,
        kind: nutrient === 'kcal' ? values.calorieKind : getDefaultKind(nutrient, patient, today),
        includesFormula: nutrient === 'protein' && asksIncludesFormula && includesFormula === true,
        effectiveFrom: today,
        isInitial: true,
      }))
      .filter((target) => target.dailyLimit !== null);

    const lacksLimit =
      !usesExchanges && limits.every((limit) => values.amounts[limit].trim() === '');
    if (lacksLimit) addIssue(['amounts', limits[0] ?? 'protein'], 'account:setup.amountRequired');
    const needsAnswer = lacksLimit || targets.some((target) => target.nutrient === 'protein');
    if (asksIncludesFormula && needsAnswer && includesFormula === null) {
      addIssue(['includesFormula'], 'errors:chooseOne');
    }
    return {
      targets,
      exchangeUnit: size === null ? null : createExchangeUnit(exchangeNutrient, size),
    };
  });
}
