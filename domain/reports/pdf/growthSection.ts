import type { TableColumn } from '@/domain/documents/table';
import { createGrowthChart } from '@/domain/growth/growthChart';
import { formatChartSource, getGrowthChartLabels } from '@/domain/growth/growthChartText';
import { getGrowthRank } from '@/domain/growth/growthReference';
import type { GrowthSubject } from '@/domain/growth/growthTypes';
import { getGrowthUnit } from '@/domain/growth/growthUnits';
import type { NutrientPerKg } from '@/domain/growth/intakePerKg';
import { formatPerKg, formatWeightBasis } from '@/domain/growth/perKgText';
import { groupBy } from '@/utils/groupBy';
import { joinDetails } from '@/utils/text';

import type { GrowthReport, GrowthSeries } from '../growthReport';
import type { ReportText } from '../reportText';
import { renderChart } from './chartSvg';
import { NO_VALUE, type ReportPart } from './reportPart';

const CHART_HEIGHT = 170;
/** The charts show the earlier ones. */
const MAX_DATE_COUNT = 24;

export function getPerKgHeading(
  { nutrient }: Pick<NutrientPerKg, 'nutrient'>,
  { t, nutrients }: ReportText,
): string {
  const isNatural = nutrient === 'natural_protein';
  const name =
    isNatural || nutrient === 'protein'
      ? t(isNatural ? 'protein.natural' : 'protein.sum')
      : t(`nutrition:nutrients.${nutrient}`);
  return t('growth.perKgHeading', {
    name,
    unit: nutrients.getUnit(isNatural ? 'protein' : nutrient),
  });
}

function createPerKgPart({ perKg, hasBreastfeeds }: GrowthReport, text: ReportText): ReportPart {
  const { t, format, growth, translateGrowth } = text;
  return {
    title: t('growth.perKg'),
    note: [
      t('growth.perKgNote'),
      formatWeightBasis(perKg, format, growth, translateGrowth),
      ...(hasBreastfeeds ? [translateGrowth('perKg.excludesBreastfeeds')] : []),
    ].join(' '),
    table: {
      columns: perKg.map((figure) => ({ label: getPerKgHeading(figure, text), width: 1 })),
      rows:
        perKg.length > 0
          ? [perKg.map((figure) => ({ text: formatPerKg(figure, format), emphasis: 'strong' }))]
          : [],
    },
  };
}

function getKindName(
  { kind, latest }: GrowthSeries,
  subject: GrowthSubject,
  { growth }: ReportText,
): string {
  return growth.formatKind(kind, subject.birthDate, latest.measuredOn);
}

function createMeasurementPart({ series, subject }: GrowthReport, text: ReportText): ReportPart {
  const { t, format, growth } = text;
  const measurementsByDate = groupBy(
    series.flatMap((item) => item.measurements),
    (item) => item.measuredOn,
  );
  const dates = [...measurementsByDate.keys()].sort();
  const hasRanks = series.some(({ latest }) => getGrowthRank(latest, subject));
  const columns: TableColumn[] = [
    { label: t('columns.date'), width: 17 },
    { label: t('columns.age'), width: 12 },
    ...series.map((item) => ({
      label: text.translateGrowth(`kinds.${item.kind}`),
      width: 22,
      isNumeric: true,
    })),
  ];

  function formatCell(date: string, { kind }: GrowthSeries): string {
    const measurement = measurementsByDate.get(date)?.find((item) => item.kind === kind);
    const rank = measurement && getGrowthRank(measurement, subject);
    if (!measurement) return NO_VALUE;
    return joinDetails([
      growth.formatMeasurement(measurement),
      rank && growth.formatOrdinal(rank.percentile),
      rank && t('growth.zScore', { zScore: format.formatFixed(rank.zScore, 2).replace('-', '−') }),
    ]);
  }

  return {
    title: t(dates.length > MAX_DATE_COUNT ? 'growth.latestMeasurements' : 'growth.measurements'),
    note: hasRanks ? t('growth.rankNote') : undefined,
    table: {
      columns,
      rows: dates
        .slice(-MAX_DATE_COUNT)
        .map((date) => [
          format.formatDate(date, 'weekdayMedium'),
          growth.formatAge(subject.birthDate, date),
          ...series.map((item) => formatCell(date, item)),
        ]),
    },
  };
}

function listChartParts(
  series: GrowthSeries,
  subject: GrowthSubject,
  text: ReportText,
): ReportPart[] {
  const { format, growth, translateGrowth } = text;
  const chart = createGrowthChart(series.measurements, subject);
  const source = chart && formatChartSource(chart, series.kind, subject, translateGrowth);
  if (!chart || (!source && chart.points.length < 2)) return [];
  const labels = getGrowthChartLabels(chart, subject, growth);
  const unit = translateGrowth(`units.${getGrowthUnit(series.kind, 'metric').symbol}`);
  return [
    {
      title: `${getKindName(series, subject, text)} (${unit})`,
      note: source ?? undefined,
      content: renderChart(chart, { height: CHART_HEIGHT, format, labels }),
    },
  ];
}

export function listGrowthParts(report: GrowthReport, text: ReportText): ReportPart[] {
  return [
    createMeasurementPart(report, text),
    createPerKgPart(report, text),
    ...report.series.flatMap((series) => listChartParts(series, report.subject, text)),
  ];
}
