import type { i18n } from 'i18next';

import type { Formatter } from '@/utils/format';

import type { Anomaly } from './anomaly';

/** A questioned value can be far below 0.001, and is repeated as it was typed. */
const MAX_DECIMAL_COUNT = 6;

export function formatAnomaly(anomaly: Anomaly, format: Formatter, { t }: Pick<i18n, 't'>): string {
  function formatValue(value: Anomaly['values'][string]): string {
    if (typeof value === 'string') return value;
    return typeof value === 'number'
      ? format.formatNumber(value, MAX_DECIMAL_COUNT)
      : format.formatDate(value.date);
  }

  const entries = Object.entries(anomaly.values).map(([name, value]) => [name, formatValue(value)]);
  return t(anomaly.messageKey, {
    defaultValue: anomaly.messageKey,
    replace: Object.fromEntries(entries) as Record<string, string>,
  });
}
