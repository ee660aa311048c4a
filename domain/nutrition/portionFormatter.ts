import type { TFunction } from 'i18next';

import { isRecipeFoodId } from '@/domain/recipes/recipeFoodId';
import type { Serving } from '@/types/records';
import type { Formatter } from '@/utils/format';
import { floorDecimal } from '@/utils/rounding';

import {
  type FoodMeasure,
  getMeasureSymbol,
  getMilliliters,
  type PortionAmount,
  SCOOP_LABEL,
} from './portionUnits';

type FormattedPortion = PortionAmount & { foodId?: string; snapshot?: FoodMeasure };

export interface PortionFormatter {
  formatGrams(grams: number): string;
  formatMilliliters(milliliters: number): string;
  /** "1 exchange = 21 g", rounded down, for a unit from `createExchangeServing`. */
  formatExchangeWeight(exchange: Serving, food: FoodMeasure): string;
  /** "80 g", "45 mL", "4 fl oz · 118 mL", "3 scoops · 15 g" or "2 × 1 cup · 244 g". */
  formatPortion(portion: FormattedPortion): string;
}

export function createPortionFormatter(
  format: Formatter,
  t: TFunction<'nutrition'>,
): PortionFormatter {
  const symbols = t('portionUnits', { returnObjects: true });
  const formatGrams = (grams: number): string => `${format.formatNumber(grams, 2)} ${symbols.g}`;
  const formatMilliliters = (milliliters: number): string =>
    `${format.formatNumber(milliliters, milliliters < 10 ? 1 : 0)} ${symbols.mL}`;

  /** A liquid's volume, else the weight. Null when the weight is nominal, as a recipe's is. */
  function formatSize({ grams, foodId, snapshot }: FormattedPortion): string | null {
    const milliliters = snapshot ? getMilliliters({ grams, snapshot }) : null;
    if (milliliters !== null) return formatMilliliters(milliliters);
    return snapshot?.isWeightNominal || isRecipeFoodId(foodId) ? null : formatGrams(grams);
  }

  function formatServing(serving: NonNullable<PortionAmount['serving']>): string {
    const quantity = format.formatNumber(serving.quantity, 2);
    const symbol = getMeasureSymbol(serving);
    if (symbol) return `${quantity} ${symbols[symbol]}`;
    if (serving.label === SCOOP_LABEL) return t('scoops', { count: serving.quantity, quantity });
    return serving.quantity === 1 ? serving.label : `${quantity} × ${serving.label}`;
  }

  function formatPortion(portion: FormattedPortion): string {
    const { grams, serving, snapshot } = portion;
    if (serving === null) {
      return (snapshot?.isWeightNominal && formatSize(portion)) || formatGrams(grams);
    }
    const size = getMeasureSymbol(serving) === 'mL' ? null : formatSize(portion);
    return size === null ? formatServing(serving) : `${formatServing(serving)} · ${size}`;
  }

  function formatExchangeWeight({ grams }: Serving, { density }: FoodMeasure): string {
    const size = grams / (density ?? 1);
    const quantity = floorDecimal(size, size < 10 ? 1 : 0);
    return t('exchangeWeight', { amount: (density ? formatMilliliters : formatGrams)(quantity) });
  }

  return { formatGrams, formatMilliliters, formatPortion, formatExchangeWeight };
}
