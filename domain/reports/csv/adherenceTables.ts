import type { CsvRow } from '@/domain/documents/csv';

import type { FormulaReport } from '../formulaReport';
import type { MedicationReport } from '../medicationReport';
import type { ReportText } from '../reportText';

export function createAdherenceTable(
  { courses }: MedicationReport,
  { t, medications }: ReportText,
): CsvRow[] {
  const { medication, prescription, due } = t('columns', { returnObjects: true });
  const { taken, skipped, missed, extra } = t('medications:adherence', { returnObjects: true });
  return [
    [medication, prescription, due, taken, skipped, missed, extra],
    ...courses.map((course) => [
      course.history.medication.name,
      course.prescription
        ? medications.formatPrescription(course.prescription)
        : t('events.stopped'),
      course.adherence.expectedCount,
      course.adherence.takenCount,
      course.adherence.skippedCount,
      course.adherence.missedCount,
      course.adherence.extraCount,
    ]),
  ];
}

export function createDoseRemarkTable({ doses }: MedicationReport, { t }: ReportText): CsvRow[] {
  const { date, time, medication, status } = t('columns', { returnObjects: true });
  const remarks = t('doseRemarks', { returnObjects: true });
  return [
    [date, time, medication, status],
    ...doses.flatMap(({ dose, remark }) =>
      remark ? [[dose.localDate, dose.localTime, dose.medicationName, remarks[remark]]] : [],
    ),
  ];
}

export function createFeedAdherenceTable(
  { courses }: FormulaReport,
  { t, nutrients }: ReportText,
): CsvRow[] {
  const { formula, due } = t('columns', { returnObjects: true });
  const { taken, skipped, missed } = t('medications:adherence', { returnObjects: true });
  return [
    [formula, t('formula.eachFeed'), due, taken, skipped, missed],
    ...courses.map(({ plan: { portion }, adherence }) => [
      portion.snapshot.name,
      nutrients.formatPortion(portion),
      adherence.expectedCount,
      adherence.takenCount,
      adherence.skippedCount,
      adherence.missedCount,
    ]),
  ];
}
