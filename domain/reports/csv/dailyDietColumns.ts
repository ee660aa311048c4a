import { formatAmountCell } from '@/domain/dataExport/nutrientColumns';
import type { CsvRow } from '@/domain/documents/csv';
import { roundPerKg } from '@/domain/growth/intakePerKg';
import { findMeasurementOn } from '@/domain/growth/measurements';
import type { IntakeTrend } from '@/domain/trends/intakeTrend';
import type { LocalDate } from '@/types/dates';
import { sumBy } from '@/utils/math';

import type { DietReport } from '../dietReport';
import { type GrowthReport, listWeights } from '../growthReport';
import { getPerKgHeading } from '../pdf/growthSection';
import type { ReportText } from '../reportText';

/** `index` is the date's position in the report's span. An empty cell means nothing was logged. */
export type DayColumn = [
  header: string,
  getCell: (date: LocalDate, index: number) => CsvRow[number],
];

function listIntakeColumns(trend: IntakeTrend, text: ReportText, unknownText: string): DayColumn[] {
  const { t } = text;
  const { points, nutrient } = trend;
  const names = { name: text.getIntakeName(trend), unit: text.nutrients.getUnit(nutrient) };
  const columns: (DayColumn | false)[] = [
    [
      t('daily.intake', names),
      (_date, index) => formatAmountCell(points[index]?.amount, unknownText),
    ],
    trend.latestTarget !== null && [
      t(`daily.${trend.latestTarget.kind}`, names),
      (_date, index) => points[index]?.target?.dailyLimit ?? null,
    ],
    points.some(({ target }) => target?.dailyMinimum) && [
      t('daily.minimum', names),
      (_date, index) => points[index]?.target?.dailyMinimum ?? null,
    ],
    points.some(({ amount }) => amount?.isEstimated) && [
      t('daily.estimated', names),
      (_date, index) => points[index]?.amount?.estimatedValue ?? null,
    ],
    points.some(({ uncountedAmount }) => uncountedAmount.value > 0) && [
      t('daily.uncounted', names),
      (_date, index) => {
        const point = points[index];
        return formatAmountCell(point?.amount && point.uncountedAmount, unknownText);
      },
    ],
  ];
  return columns.filter((column) => column !== false);
}

export function listDietColumns(
  diet: DietReport,
  text: ReportText,
  unknownText: string,
): DayColumn[] {
  const { trends, breastfeedsByDate } = diet;
  const breastfeedColumns: DayColumn[] = [
    [text.t('diet.breastfeeds'), (date) => breastfeedsByDate.get(date)?.length ?? null],
    [
      text.t('daily.breastfeedMinutes'),
      (date) => sumBy(breastfeedsByDate.get(date) ?? [], (feed) => feed.minutes) || null,
    ],
  ];
  return [
    ...trends.flatMap((trend) => listIntakeColumns(trend, text, unknownText)),
    ...(breastfeedsByDate.size > 0 ? breastfeedColumns : []),
  ];
}

/** Each day by the weight on or nearest before it, which the first two columns name. */
export function listPerKgColumns(
  growth: GrowthReport,
  text: ReportText,
  unknownText: string,
): DayColumn[] {
  const weights = listWeights(growth);
  if (growth.perKg.length === 0) return [];
  return [
    [text.t('daily.weightUsed'), (date) => findMeasurementOn(weights, date)?.value ?? null],
    [text.t('daily.weightDate'), (date) => findMeasurementOn(weights, date)?.measuredOn ?? null],
    ...growth.perKg.map((figure): DayColumn => [
      getPerKgHeading(figure, text),
      (date, index) => {
        const amount = figure.points[index]?.comparableAmount;
        const weight = findMeasurementOn(weights, date);
        if (!amount || !weight) return null;
        return formatAmountCell(
          { ...amount, value: roundPerKg(amount.value / weight.value) },
          unknownText,
        );
      },
    ]),
  ];
}
