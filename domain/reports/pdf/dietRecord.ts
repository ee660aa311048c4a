import { MEALS } from '@/constants/nutrients';
import type { TableRow } from '@/domain/documents/table';
import { sumContributions } from '@/domain/nutrition/contribution';
import type { IntakeDay } from '@/domain/nutrition/intakeSeries';
import type { TargetNutrient } from '@/types/records';
import type { LocalTime } from '@/types/dates';
import { compareText, joinDetails } from '@/utils/text';

import type { DietReport } from '../dietReport';
import { getFoodName, type ReportText } from '../reportText';
import { listFoodCells, listFoodColumns, listFoodNutrients } from './foodColumns';
import { NO_VALUE, type ReportPart } from './reportPart';

/** Sorts after every time of day. */
const UNTIMED_PREFIX = '~';

interface RecordLine {
  time: LocalTime | null;
  sortKey: string;
  cells: string[];
}

/** In the order eaten. Entries without a time follow, by meal. */
function listLines(
  day: IntakeDay,
  diet: DietReport,
  nutrients: readonly TargetNutrient[],
  text: ReportText,
): RecordLine[] {
  const { t, labels } = text;
  const foods = day.logs.map((log) => ({
    time: log.localTime,
    sortKey: log.localTime ?? UNTIMED_PREFIX + MEALS.indexOf(log.meal),
    cells: [
      labels.meals[log.meal],
      joinDetails([getFoodName(log), !log.snapshot.isCounted && labels.uncounted]),
      text.nutrients.formatPortion(log),
      ...listFoodCells(log, nutrients, text),
    ],
  }));
  const breastfeeds = (diet.breastfeedsByDate.get(day.date) ?? []).map(
    ({ localTime, minutes }) => ({
      time: localTime,
      sortKey: localTime,
      cells: [
        '',
        t('diet.breastfeed'),
        t('common:duration.minutes', { minutes }),
        ...nutrients.map(() => NO_VALUE),
      ],
    }),
  );
  return [...foods, ...breastfeeds].sort((left, right) => compareText(left.sortKey, right.sortKey));
}

/** One table for each logged day, with one food a row. */
export function listDietRecordParts(diet: DietReport, text: ReportText): ReportPart[] {
  const { t, format } = text;
  const nutrients = listFoodNutrients(diet);
  const columns = [
    { label: t('columns.time'), width: 11 },
    { label: t('columns.meal'), width: 12 },
    { label: t('columns.food'), width: 40 },
    { label: t('columns.amount'), width: 18, isNumeric: true },
    ...listFoodColumns(nutrients, text),
  ];
  const totalLabel = t('diet.recordTotal');

  return diet.days.map((day) => {
    const rows: TableRow[] = listLines(day, diet, nutrients, text).map(({ time, cells }) => [
      time ? format.formatTime(time) : NO_VALUE,
      ...cells,
    ]);
    const totals = nutrients.map((nutrient) =>
      text.nutrients.formatValue(nutrient, sumContributions(day.logs, nutrient)),
    );
    const totalRow: TableRow = ['', '', totalLabel, '', ...totals].map((cell) => ({
      text: cell,
      emphasis: 'strong',
    }));
    return {
      title: joinDetails([
        format.formatDate(day.date, 'weekdayMedium'),
        day.isSick && t('dayNotes.sick'),
      ]),
      table: { columns, rows: day.logs.length > 0 ? [...rows, totalRow] : rows },
    };
  });
}
