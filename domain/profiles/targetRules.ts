import { DISORDER_RULES } from '@/constants/disorders';
import { NUTRIENT_UNITS, type NutrientUnit } from '@/constants/nutrients';
import type { LocalDate } from '@/types/dates';
import type { EntityData, TargetKind, TargetNutrient } from '@/types/records';
import { getAgeInYears } from '@/utils/dates';
import type { DecimalSeparator, NumberRules } from '@/utils/parseNumber';
import { API_LIMITS } from '@/types/apiLimits';
import { roundDecimal } from '@/utils/rounding';

export type Patient = Pick<EntityData['profile'], 'birthDate' | 'disorder'>;

export const TARGET_KINDS = ['limit', 'goal'] as const satisfies readonly TargetKind[];

const ADULT_AGE = 18;

/** Far above any prescription: these only catch a value typed in the wrong unit. */
const MAX_DAILY_AMOUNTS: Record<NutrientUnit, number> = {
  kcal: 20_000,
  g: 1000,
  mg: 100_000,
  mL: 20_000,
};

const MAX_EXCHANGE_COUNT = 500;
const EXCHANGE_SIZE_BOUNDS = {
  mg: { min: API_LIMITS.minExchangeMilligrams, max: 1000 },
  g: { min: 0.1, max: 20 },
};

export function getAmountRules(
  nutrient: TargetNutrient,
  decimalSeparator: DecimalSeparator,
): NumberRules {
  const unit = NUTRIENT_UNITS[nutrient];
  return { decimalSeparator, unit, max: MAX_DAILY_AMOUNTS[unit] };
}

export function getDefaultKind(
  nutrient: TargetNutrient,
  { birthDate, disorder }: Patient,
  today: LocalDate,
): TargetKind {
  if (nutrient === 'formula_protein' || nutrient === 'fluid') return 'goal';
  if (nutrient !== 'kcal') return 'limit';
  const isMinor = getAgeInYears(birthDate, today) < ADULT_AGE;
  return isMinor || DISORDER_RULES[disorder].hasCalorieGoal ? 'goal' : 'limit';
}

export function getExchangeCountRules(decimalSeparator: DecimalSeparator): NumberRules {
  return { decimalSeparator, allowsFraction: true, max: MAX_EXCHANGE_COUNT };
}

/** The size of one exchange, in the nutrient's own unit. */
export function getExchangeSizeRules(
  nutrient: TargetNutrient,
  decimalSeparator: DecimalSeparator,
): NumberRules {
  const unit = nutrient === 'protein' ? 'g' : 'mg';
  const rangeMessage = `targets:exchanges.range.${unit}`;
  return { decimalSeparator, unit, rangeMessage, ...EXCHANGE_SIZE_BOUNDS[unit] };
}

export function convertExchanges(exchangeCount: number, exchangeSize: number): number {
  return roundDecimal(exchangeCount * exchangeSize, 3);
}
