import type { CsvRow } from '@/domain/documents/csv';
import type { Amount } from '@/domain/nutrition/amounts';
import { getContribution, getCountedNutrient } from '@/domain/nutrition/contribution';
import type { IntakeDay } from '@/domain/nutrition/intakeSeries';
import { isWhollyUnknown } from '@/domain/nutrition/nutrientFormatter';
import type { IntakeTrend } from '@/domain/trends/intakeTrend';

import { getDayNotes } from '../dayNotes';
import type { DietReport } from '../dietReport';
import type { Report } from '../report';
import { getFoodName, type ReportText } from '../reportText';
import type { CsvTable } from './csvTable';

/** An unknown amount is an empty cell, never 0. */
function toCell(amount: Amount | null): number | null {
  return amount === null || isWhollyUnknown(amount) ? null : amount.value;
}

function getHeading(trend: IntakeTrend, text: ReportText): string {
  return `${text.getIntakeName(trend)} (${text.nutrients.getUnit(trend.nutrient)})`;
}

function createDailyTable(trend: IntakeTrend, notes: string[], text: ReportText): CsvTable {
  const columns = text.t('columns', { returnObjects: true });
  const kinds = text.t('legend', { returnObjects: true });
  return {
    title: getHeading(trend, text),
    header: [
      columns.date,
      columns.intake,
      columns.target,
      columns.targetKind,
      columns.estimatedPart,
      columns.uncounted,
      columns.note,
    ],
    rows: trend.points.map(({ date, amount, uncountedAmount, target }, index) => [
      date,
      toCell(amount),
      target && target.dailyLimit,
      target && kinds[target.kind],
      amount && amount.estimatedValue,
      amount && toCell(uncountedAmount),
      notes[index] ?? null,
    ]),
  };
}

function createFoodTable(
  days: readonly IntakeDay[],
  trends: readonly IntakeTrend[],
  text: ReportText,
): CsvTable {
  const columns = text.t('columns', { returnObjects: true });
  const labels = text.t('nutrition:labels', { returnObjects: true });

  function listRows({ date, logs, targets }: IntakeDay): CsvRow[] {
    const nutrients = trends.map(({ nutrient }) =>
      getCountedNutrient(
        nutrient,
        targets.find((target) => target.nutrient === nutrient),
      ),
    );
    return logs.map((log) => {
      const { snapshot, grams, meal } = log;
      const amounts = nutrients.map((nutrient) => getContribution(snapshot, grams, nutrient));
      const notes = [
        snapshot.isFormula && labels.formula,
        !snapshot.isCounted && labels.uncounted,
        amounts.some((amount) => amount.isEstimated) && labels.estimated,
        amounts.some((amount) => amount.hasUnknown) && labels.unknown,
      ];
      const note = notes.filter(Boolean).join(', ');
      return [date, text.labels.meals[meal], getFoodName(log), grams, ...amounts.map(toCell), note];
    });
  }

  const headings = trends.map((trend) => getHeading(trend, text));
  return {
    title: text.t('diet.foods'),
    header: [columns.date, columns.meal, columns.food, columns.grams, ...headings, columns.note],
    rows: days.flatMap(listRows),
  };
}

/** The foods include those before a blood sample at the very start of the span. */
export function listDietTables(
  { days, trends }: DietReport,
  { labs, span, today }: Report,
  text: ReportText,
): CsvTable[] {
  const sampleDays = (labs?.samples ?? []).flatMap((sample) => sample.intake.days);
  const earlierDays = new Map(
    sampleDays.filter((day) => day.date < span.from).map((day) => [day.date, day]),
  );
  return [
    ...trends.map((trend) =>
      createDailyTable(trend, getDayNotes(days, [trend], today, text), text),
    ),
    createFoodTable([...earlierDays.values(), ...days], trends, text),
  ];
}
