import type { TFunction } from 'i18next';

import type { ChartData, ChartLabels } from '@/domain/charts/chartTypes';

import { CURVE_PERCENTILES } from './growthChart';
import type { GrowthFormatter } from './growthFormatter';
import { findGrowthReference } from './growthReference';
import type { GrowthKind, GrowthSubject } from './growthTypes';

export function getGrowthChartLabels(
  chart: ChartData,
  { birthDate }: GrowthSubject,
  growth: GrowthFormatter,
): ChartLabels {
  return {
    formatDate: chart.tickDates && ((date) => growth.formatAge(birthDate, date)),
    formatCurve: (name) => growth.formatOrdinal(CURVE_PERCENTILES[name]),
  };
}

/** "WHO standard for boys", naming both publishers where the curves change; blank without curves. */
export function formatChartSource(
  chart: ChartData,
  kind: GrowthKind,
  subject: GrowthSubject,
  t: TFunction<'growth'>,
): string {
  // The last sample can be the second birthday, which draws nothing of CDC's curves.
  const samples = chart.percentiles?.slice(0, -1) ?? [];
  const sources = new Set(
    samples.flatMap(({ date }) => findGrowthReference(kind, date, subject)?.source ?? []),
  );
  const [source] = sources;
  if (!source || !subject.sex) return '';
  return t(`sources.${sources.size > 1 ? 'both' : source}`, { group: t(`groups.${subject.sex}`) });
}
