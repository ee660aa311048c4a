import { useTranslation } from 'react-i18next';

import { NUTRIENT_UNITS } from '@/constants/nutrients';
import type { ActiveTarget, TargetData } from '@/domain/nutrition/targets';
import { useFormat } from '@/hooks/useFormat';
import type { TargetNutrient } from '@/types/records';
import { joinDetails, toNonBreaking } from '@/utils/text';

const MAX_DECIMAL_COUNT = 3;

interface TargetFormat {
  getName(nutrient: TargetNutrient): string;
  getUnit(nutrient: TargetNutrient): string;
  /** "300", or "200–300" with a minimum. */
  formatRange(target: TargetData): string;
  formatValue(value: number): string;
  formatAmount(nutrient: TargetNutrient, value: number): string;
  /** "Phe 300 mg · Protein 7 g". */
  formatTargets(targets: readonly ActiveTarget[]): string;
}

/** Formats a target as it was prescribed: in its own unit, never in exchanges, and unrounded. */
export function useTargetFormat(): TargetFormat {
  const { t } = useTranslation('nutrition');
  const { formatNumber } = useFormat();
  const getUnit = (nutrient: TargetNutrient): string => t(`units.${NUTRIENT_UNITS[nutrient]}`);
  const formatValue = (value: number): string => formatNumber(value, MAX_DECIMAL_COUNT);
  const formatAmount = (nutrient: TargetNutrient, value: number): string =>
    `${formatValue(value)} ${getUnit(nutrient)}`;

  function formatRange({ dailyMinimum, dailyLimit }: TargetData): string {
    return [dailyMinimum, dailyLimit]
      .filter((value) => value !== null)
      .map(formatValue)
      .join('–');
  }

  function formatTarget(target: ActiveTarget): string {
    const { nutrient } = target;
    const amount = `${formatRange(target)} ${getUnit(nutrient)}`;
    return nutrient === 'kcal' ? amount : `${t(`nutrientsShort.${nutrient}`)} ${amount}`;
  }

  return {
    getName: (nutrient) => t(`nutrients.${nutrient}`),
    getUnit,
    formatRange,
    formatValue,
    formatAmount,
    formatTargets: (targets) => joinDetails(targets.map(formatTarget).map(toNonBreaking)),
  };
}
