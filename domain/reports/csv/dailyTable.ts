import type { Column, ExportContext } from '@/domain/dataExport/columns';
import { formatAmountCell } from '@/domain/dataExport/nutrientColumns';
import type { CsvRow } from '@/domain/documents/csv';
import type { IntakeTrend } from '@/domain/trends/intakeTrend';
import { listDates } from '@/utils/dates';

import { getDayNotes } from '../dayNotes';
import type { Report } from '../report';
import type { ReportText } from '../reportText';

/** A column's row is the index of a date in the report's span. */
type DayColumn = Column<number>;

function listIntakeColumns(
  trend: IntakeTrend,
  text: ReportText,
  context: ExportContext,
): DayColumn[] {
  const { t } = text;
  const { points, nutrient } = trend;
  const names = { name: text.getIntakeName(trend), unit: text.nutrients.getUnit(nutrient) };
  const unknownText = context.t('csv.unknown');
  const columns: (DayColumn | false)[] = [
    [t('daily.intake', names), (index) => formatAmountCell(points[index]?.amount, unknownText)],
    trend.latestTarget !== null && [
      t(`daily.${trend.latestTarget.kind}`, names),
      (index) => points[index]?.target?.dailyLimit ?? null,
    ],
    points.some(({ amount }) => amount?.isEstimated) && [
      t('daily.estimated', names),
      (index) => points[index]?.amount?.estimatedValue ?? null,
    ],
    points.some(({ uncountedAmount }) => uncountedAmount.value > 0) && [
      t('daily.uncounted', names),
      (index) => {
        const point = points[index];
        return formatAmountCell(point?.amount && point.uncountedAmount, unknownText);
      },
    ],
  ];
  return columns.filter((column) => column !== false);
}

/** One row for each date of the span. An unlogged day's totals are empty cells. */
export function createDailyTable(
  { diet, span, today }: Report,
  text: ReportText,
  context: ExportContext,
): CsvRow[] {
  if (!diet) return [];
  const dates = listDates(span.from, span.to);
  const notes = getDayNotes(diet.days, diet.trends, today, text);
  const columns: DayColumn[] = [
    [text.t('columns.date'), (index) => dates[index] ?? null],
    ...diet.trends.flatMap((trend) => listIntakeColumns(trend, text, context)),
    [text.t('columns.note'), (index) => notes[index] ?? null],
  ];
  return [
    columns.map(([header]) => header),
    ...dates.map((_date, index) => columns.map(([, getCell]) => getCell(index))),
  ];
}
