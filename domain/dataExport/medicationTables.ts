import type { CsvRow } from '@/domain/documents/csv';
import { buildMedicationHistories } from '@/domain/medications/histories';
import type { Course, Revision } from '@/domain/medications/types';

import {
  type Column,
  createBooleanColumn,
  createTable,
  type ExportContext,
  sortByText,
} from './columns';

export function createMedicationTable(context: ExportContext): Iterable<CsvRow> {
  const { t, records } = context;
  const medications = sortByText(records.medication, (medication) => medication.name);
  return createTable(context, medications, [
    [t('csv.medication'), (medication) => medication.name],
    [t('csv.labelSetId'), (medication) => medication.labelSetId],
    [t('csv.note'), (medication) => medication.note],
  ]);
}

/** The stored revisions of `courses`, each with the terms in force from it, oldest first. */
export function sortByStart<R extends Revision>(courses: readonly Course<R>[]): R[] {
  return sortByText(
    courses.flatMap(({ prescriptions }) => prescriptions.filter((item) => item.stored !== null)),
    ({ effectiveFrom, effectiveTime }) => effectiveFrom + effectiveTime,
  );
}

export function createTimingColumns(context: ExportContext): Column<Revision>[] {
  const { t, medications } = context;
  return [
    [t('csv.schedule'), ({ schedule }) => medications.formatSchedule(schedule)],
    [
      t('csv.intervalStart'),
      ({ schedule }) => (schedule.kind === 'interval' ? schedule.startDate : null),
    ],
    createBooleanColumn(context, t('csv.isActive'), (revision) => revision.isActive),
    [t('formula:csv.lastDay'), (revision) => revision.endDate],
  ];
}

export function createPrescriptionTable(context: ExportContext): Iterable<CsvRow> {
  const { t, records } = context;
  const names = new Map(records.medication.map(({ id, name }) => [id, name]));
  const histories = buildMedicationHistories(records.medication, records.prescription, []);
  return createTable(context, sortByStart(histories), [
    [t('csv.from'), (prescription) => prescription.effectiveFrom],
    [t('csv.time'), (prescription) => prescription.effectiveTime],
    [t('csv.medication'), ({ medicationId }) => names.get(medicationId) ?? medicationId],
    [t('csv.dose'), (prescription) => prescription.dose],
    [t('csv.unit'), (prescription) => prescription.unit],
    ...createTimingColumns(context),
  ]);
}

export function createDoseTable(context: ExportContext): Iterable<CsvRow> {
  const { t, records } = context;
  const statusNames = t('csv.doseStatuses', { returnObjects: true });
  return createTable(context, records.med_dose, [
    [t('csv.date'), (dose) => dose.localDate],
    [t('csv.time'), (dose) => dose.localTime],
    [t('csv.medication'), (dose) => dose.medicationName],
    [t('csv.status'), (dose) => statusNames[dose.needsUpdate ? 'unknown' : dose.status]],
    [t('csv.dose'), (dose) => dose.amount],
    [t('csv.unit'), (dose) => dose.unit],
    [t('csv.scheduledDate'), (dose) => dose.scheduledOccurrence?.date ?? null],
    [t('csv.scheduledTime'), (dose) => dose.scheduledOccurrence?.time ?? null],
  ]);
}
