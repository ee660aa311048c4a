import type { TFunction } from 'i18next';

import { NUTRIENT_UNITS } from '@/constants/nutrients';
import type { EntityData, TargetNutrient } from '@/types/records';
import type { Formatter } from '@/utils/format';
import { floorDecimal } from '@/utils/rounding';

import { type Amount, ZERO_AMOUNT } from './amounts';
import { EXCHANGE_DECIMAL_COUNT, getExchangeSize } from './exchanges';
import { createPortionFormatter, type PortionFormatter } from './portionFormatter';
import { isUndetermined, type TargetStatus } from './targetStatus';

export interface NutrientFormatter extends PortionFormatter {
  /** "mg", or "exch." when the profile counts `nutrient` in exchanges. */
  getUnit(nutrient: TargetNutrient): string;
  /** "≈184+", without the unit. A plain number is taken as exact. */
  formatValue(nutrient: TargetNutrient, amount: Amount | number): string;
  /** "≈184+ mg", or "Unknown" when no part of the amount is known. */
  formatAmount(nutrient: TargetNutrient, amount: Amount | number): string;
  /** The distance to the target in either direction, such as "116 mg". */
  formatDifference(status: TargetStatus, showsUnit?: boolean): string;
  /** "116 mg left", "10 mg over", "20 g to go", "Reached" or "Enter a value". */
  formatRemaining(status: TargetStatus, options?: { showsUnit: boolean }): string;
}

export function isWhollyUnknown(amount: Amount): boolean {
  return amount.hasUnknown && amount.value === 0;
}

/** Pass no `exchangeUnits` to print milligrams whatever the profile counts in. */
export function createNutrientFormatter(
  format: Formatter,
  t: TFunction<'nutrition'>,
  exchangeUnits: readonly EntityData['exchange_unit'][] = [],
): NutrientFormatter {
  const exchangeSizes = new Map<TargetNutrient, number | null>(
    exchangeUnits.map(({ nutrient }) => [nutrient, getExchangeSize(exchangeUnits, nutrient)]),
  );
  // Translated once: a report formats thousands of amounts.
  const units = t('units', { returnObjects: true });
  const portionFormatter = createPortionFormatter(format, t);

  function getUnit(nutrient: TargetNutrient): string {
    return units[exchangeSizes.has(nutrient) ? 'exchange' : NUTRIENT_UNITS[nutrient]];
  }

  function formatQuantity(nutrient: TargetNutrient, value: number, roundsDown = false): string {
    const exchangeSize = exchangeSizes.get(nutrient);
    if (!exchangeSize) return format.formatNumber(value);
    const exchanges = value / exchangeSize;
    return format.formatNumber(
      roundsDown ? floorDecimal(exchanges, EXCHANGE_DECIMAL_COUNT) : exchanges,
      EXCHANGE_DECIMAL_COUNT,
    );
  }

  function formatValue(nutrient: TargetNutrient, amount: Amount | number): string {
    const { value, isEstimated, hasUnknown } =
      typeof amount === 'number' ? { ...ZERO_AMOUNT, value: amount } : amount;
    return `${isEstimated ? '≈' : ''}${formatQuantity(nutrient, value)}${hasUnknown ? '+' : ''}`;
  }

  function formatAmount(nutrient: TargetNutrient, amount: Amount | number): string {
    if (typeof amount !== 'number' && isWhollyUnknown(amount)) return t('labels.unknown');
    return `${formatValue(nutrient, amount)} ${getUnit(nutrient)}`;
  }

  function formatDifference(
    { target, consumed, remaining }: TargetStatus,
    showsUnit = true,
  ): string {
    // What is left is never rounded up.
    const quantity = formatQuantity(target.nutrient, Math.abs(remaining), remaining > 0);
    const markedQuantity = `${consumed.isEstimated ? '≈' : ''}${quantity}${consumed.hasUnknown ? '+' : ''}`;
    return showsUnit ? `${markedQuantity} ${getUnit(target.nutrient)}` : markedQuantity;
  }

  function formatRemaining(status: TargetStatus, { showsUnit } = { showsUnit: true }): string {
    if (isUndetermined(status)) {
      return t(status.target.isDayIncomplete ? 'remaining.incomplete' : 'remaining.unknown');
    }
    return t(`remaining.${status.band}`, { amount: formatDifference(status, showsUnit) });
  }

  return {
    getUnit,
    formatValue,
    formatAmount,
    formatDifference,
    formatRemaining,
    ...portionFormatter,
  };
}
