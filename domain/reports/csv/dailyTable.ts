import type { ExportContext } from '@/domain/dataExport/columns';
import type { CsvRow } from '@/domain/documents/csv';
import { listDates } from '@/utils/dates';

import { getDayNotes } from '../dayNotes';
import type { Report } from '../report';
import type { ReportText } from '../reportText';
import { type DayColumn, listDietColumns, listPerKgColumns } from './dailyDietColumns';
import {
  listActivityColumns,
  listDoseColumns,
  listGrowthColumns,
  listLabColumns,
  listSickDayColumns,
  listWellbeingColumns,
} from './dailyHealthColumns';

/** One row for each date of the span, with columns for every section that has entries. */
export function createDailyTable(
  report: Report,
  text: ReportText,
  context: ExportContext,
): CsvRow[] {
  const { diet, labs, growth, sickDays, medications, wellbeing, activity, span, today } = report;
  const notes = diet && getDayNotes(diet, diet.trends, today, text);
  const columns: DayColumn[] = [
    [text.t('columns.date'), (date) => date],
    ...(diet ? listDietColumns(diet, text, context.t('csv.unknown')) : []),
    ...(growth ? listPerKgColumns(growth, text, context.t('csv.unknown')) : []),
    ...(growth ? listGrowthColumns(growth, text) : []),
    ...(labs ? listLabColumns(labs, text) : []),
    ...(sickDays ? listSickDayColumns(sickDays, text) : []),
    ...(medications ? listDoseColumns(medications, text) : []),
    ...(wellbeing ? listWellbeingColumns(wellbeing, text) : []),
    ...(activity ? listActivityColumns(activity, text) : []),
    ...(notes
      ? [[text.t('columns.note'), (_date, index) => notes[index] ?? null] satisfies DayColumn]
      : []),
  ];
  return [
    columns.map(([header]) => header),
    ...listDates(span.from, span.to).map((date, index) =>
      columns.map(([, getCell]) => getCell(date, index)),
    ),
  ];
}
