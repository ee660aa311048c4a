import { useTranslation } from 'react-i18next';

import type { LegendItem } from '@/components/charts/ChartLegend';
import type { LabReading } from '@/domain/labs/labSeries';

import { useLabFormat } from './useLabFormat';

/** Names the range of `selected`, and each special mark that `readings` contain. */
export function useLabLegend(
  readings: readonly LabReading[],
  selected: LabReading | undefined,
): LegendItem[] {
  const { t } = useTranslation('labs');
  const { formatRange } = useLabFormat();
  const range = selected && formatRange(selected);
  const items: LegendItem[] = range
    ? [{ symbol: 'band', label: t('range.target', { range }) }]
    : [];

  for (const status of ['above', 'below'] as const) {
    if (readings.some((reading) => reading.status === status)) {
      items.push({ symbol: status, label: t(`legend.${status}`) });
    }
  }
  if (readings.some((reading) => reading.comparator !== null)) {
    items.push({ symbol: 'partialMark', label: t('legend.inexact') });
  }
  return items;
}
