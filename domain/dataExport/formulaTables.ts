import type { CsvRow } from '@/domain/documents/csv';
import { buildFeedCourses } from '@/domain/formula/feedCourses';
import { getMilliliters } from '@/domain/nutrition/portionUnits';

import { createTable, type ExportContext, findFoodName, sortByText } from './columns';
import { createTimingColumns, sortByStart } from './medicationTables';

/** Each row has the terms in force from its date, not only those that it changed. */
export function createFormulaPlanTable(context: ExportContext): Iterable<CsvRow> {
  const { t, records } = context;
  const courses = buildFeedCourses({
    plans: records.formula_plan,
    logs: [],
    skips: [],
    overrides: [],
  });
  return createTable(context, sortByStart(courses), [
    [t('csv.from'), (plan) => plan.effectiveFrom],
    [t('csv.time'), (plan) => plan.effectiveTime],
    [t('formula:csv.food'), ({ portion }) => portion.snapshot.name],
    [t('formula:csv.grams'), ({ portion }) => portion.grams],
    [t('formula:csv.milliliters'), ({ portion }) => getMilliliters(portion)],
    ...createTimingColumns(context),
  ]);
}

export function createSkippedFeedTable(context: ExportContext): Iterable<CsvRow> {
  const { t, records } = context;
  const names = new Map(
    records.formula_plan.map(({ planId, portion }) => [planId, portion.snapshot.name]),
  );
  return createTable(context, records.skipped_feed, [
    [t('csv.scheduledDate'), (skip) => skip.localDate],
    [t('csv.scheduledTime'), (skip) => skip.localTime],
    [t('formula:csv.food'), ({ planId }) => names.get(planId) ?? planId],
  ]);
}

export function createSupplyTable(context: ExportContext): Iterable<CsvRow> {
  const { t, records } = context;
  const getName = (itemId: string): string =>
    records.medication.find(({ id }) => id === itemId)?.name ?? findFoodName(context, itemId);
  return createTable(
    context,
    sortByText(records.supply, ({ itemId }) => getName(itemId)),
    [
      [t('formula:csv.item'), ({ itemId }) => getName(itemId)],
      [t('csv.date'), (supply) => supply.countedOn],
      [t('csv.time'), (supply) => supply.countedTime],
      [t('formula:csv.packageCount'), (supply) => supply.packageCount],
      [t('formula:csv.packageName'), (supply) => supply.packageName],
      [t('formula:csv.packageAmount'), (supply) => supply.packageAmount],
      [t('csv.unit'), (supply) => supply.unit],
      [t('formula:csv.reorderDays'), (supply) => supply.reorderDays],
    ],
  );
}
