import type { DeviceTrend } from '@/domain/trends/deviceTrend';
import { roundDecimal } from '@/utils/rounding';

import type { LabReport } from '../labReport';
import type { MedicationReport } from '../medicationReport';
import type { WellbeingReport } from '../report';
import type { ReportText } from '../reportText';
import type { CsvTable } from './csvTable';

/** Values are as the lab reported them, without conversion. */
export function listLabTables({ series }: LabReport, { t, labs }: ReportText): CsvTable[] {
  const columns = t('columns', { returnObjects: true });
  const statuses = t('labs:status', { returnObjects: true });
  const { collected, test, comparator, result, unit, rangeLow, rangeHigh, status, note } = columns;
  return [
    {
      title: t('labs.results'),
      header: [collected, test, comparator, result, unit, rangeLow, rangeHigh, status, note],
      rows: series
        .flatMap((item) => item.readings)
        .map((reading) => [
          reading.date,
          labs.formatAnalyte(reading.result.analyte),
          reading.comparator,
          reading.result.value,
          reading.result.unit,
          reading.result.rangeLow,
          reading.result.rangeHigh,
          statuses[reading.status],
          reading.result.note,
        ]),
    },
  ];
}

export function listMedicationTables(
  { courses, changes, doses }: MedicationReport,
  { t, medications }: ReportText,
): CsvTable[] {
  const columns = t('columns', { returnObjects: true });
  const counts = t('medications:adherence', { returnObjects: true });
  const remarks = t('doseRemarks', { returnObjects: true });
  const { date, time, medication, prescription, unit } = columns;
  return [
    {
      title: t('medications.overview'),
      header: [
        medication,
        prescription,
        columns.due,
        counts.taken,
        counts.skipped,
        counts.missed,
        counts.extra,
      ],
      rows: courses.map((course) => [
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
    },
    {
      title: t('medications.changes'),
      header: [date, time, medication, columns.change, prescription],
      rows: changes.map((change) => [
        change.prescription.effectiveFrom,
        change.prescription.effectiveTime,
        change.name,
        t(`events.${change.event}`),
        change.prescription.isActive ? medications.formatPrescription(change.prescription) : null,
      ]),
    },
    {
      title: t('medications.doses'),
      header: [date, time, medication, columns.dose, unit, columns.scheduledFor, columns.status],
      rows: doses.map(({ dose, remark }) => [
        dose.localDate,
        dose.localTime,
        dose.medicationName,
        dose.amount,
        dose.unit,
        dose.scheduledOccurrence &&
          `${dose.scheduledOccurrence.date} ${dose.scheduledOccurrence.time}`,
        remark ? remarks[remark] : counts.taken,
      ]),
    },
  ];
}

export function listWellbeingTables(
  { moods, symptoms }: WellbeingReport,
  { t, wellbeing }: ReportText,
): CsvTable[] {
  const columns = t('columns', { returnObjects: true });
  return [
    {
      title: columns.symptoms,
      header: [columns.date, columns.time, columns.symptoms, columns.severity, columns.note],
      rows: symptoms.map((entry) => [
        entry.localDate,
        entry.localTime,
        wellbeing.formatSymptoms(entry),
        entry.severity,
        entry.note,
      ]),
    },
    {
      title: t('trends:mood.title'),
      header: [columns.date, columns.time, columns.mood, columns.note],
      rows: moods.map((entry) => [entry.localDate, entry.localTime, entry.score, entry.note]),
    },
  ];
}

export function listActivityTables(trends: readonly DeviceTrend[], { t }: ReportText): CsvTable[] {
  return trends.map(({ kind, chart }) => ({
    title: t(`trends:devices.${kind}.title`),
    header: [t('columns.date'), t(`devices.${kind}`)],
    rows: chart.points.map(({ date, value }) => [date, roundDecimal(value, 2)]),
  }));
}
