import type { TFunction } from 'i18next';

import type { Formatter } from '@/utils/format';
import { compareText } from '@/utils/text';

import type { GrowthFormatter } from './growthFormatter';
import type { PerKg } from './intakePerKg';

/** "≈12.2+". Always in the nutrient's own unit: no clinic prescribes exchanges per kilogram. */
export function formatPerKg({ amount }: PerKg, format: Formatter): string {
  const { value, isEstimated, hasUnknown } = amount;
  if (hasUnknown && value === 0) return '?';
  return `${isEstimated ? '≈' : ''}${format.formatNumber(value)}${hasUnknown ? '+' : ''}`;
}

/** Names the weight behind `figures` and its date; blank without a figure. */
export function formatWeightBasis(
  figures: readonly PerKg[],
  format: Formatter,
  growth: GrowthFormatter,
  t: TFunction<'growth'>,
): string {
  const weights = [...new Set(figures.flatMap((figure) => figure.weights))].sort((left, right) =>
    compareText(left.measuredOn, right.measuredOn),
  );
  const latest = weights.at(-1);
  if (!latest) return '';
  return t(weights.length === 1 ? 'perKg.weight' : 'perKg.weights', {
    date: format.formatDate(latest.measuredOn),
    weight: growth.formatMeasurement(latest),
  });
}
