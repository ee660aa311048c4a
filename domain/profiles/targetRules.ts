import { DISORDER_RULES } from '@/constants/disorders';
import { NUTRIENT_UNITS, type NutrientUnit } from '@/constants/nutrients';
import type { LocalDate } from '@/types/dates';
import type { EntityData, TargetKind, TargetNutrient } from '@/types/records';
import { getAgeInYears } from '@/utils/dates';
import type { DecimalSeparator, NumberRules } from '@/utils/parseNumber';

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

export function getAmountRules(
  nutrient: TargetNutrient,
  decimalSeparator: DecimalSeparator,
): NumberRules {
  return { decimalSeparator, max: MAX_DAILY_AMOUNTS[NUTRIENT_UNITS[nutrient]] };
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
