import type { CsvRow } from '@/domain/documents/csv';

import { createTable, type ExportContext } from './columns';
import { createPortionColumns } from './nutrientColumns';

/** What was eaten of a plan is in the food log. */
export function createPlannedEntryTable(context: ExportContext): Iterable<CsvRow> {
  const { t, records, labels } = context;
  const entries = records.planned_entry.map((entry) => ({ ...entry, ...entry.portion }));
  return createTable(context, entries, [
    [t('csv.date'), (entry) => entry.localDate],
    [t('csv.meal'), (entry) => labels.meals[entry.meal]],
    ...createPortionColumns(context),
  ]);
}

export function createSkippedPlanTable(context: ExportContext): Iterable<CsvRow> {
  const { t, records } = context;
  const names = new Map(
    records.planned_entry.map(({ id, portion }) => [id, portion.snapshot.name]),
  );
  return createTable(context, records.skipped_plan, [
    [t('csv.date'), (skip) => skip.localDate],
    [t('csv.food'), (skip) => names.get(skip.plannedEntryId) ?? null],
  ]);
}
