import { getSampleIntakeSpan } from '@/domain/labs/sampleIntake';
import { getDoseSpan } from '@/domain/medications/histories';
import type { ReportRecords } from '@/domain/reports/reportTypes';
import { useRecords, useRecordsInRange } from '@/hooks/useRecords';
import type { DateSpan } from '@/types/dates';
import { useTargetSchedule } from '@/hooks/useTargetSchedule';

/** Includes the meals before a sample on `span.from`, and the doses recorded early or late. */
export function useReportRecords(span: DateSpan): ReportRecords {
  const { from, to } = span;
  const doseSpan = getDoseSpan(span);
  return {
    logs: useRecordsInRange('food_log', getSampleIntakeSpan(from).from, to),
    targetSchedule: useTargetSchedule(),
    labResults: useRecords('lab_result'),
    medications: useRecords('medication'),
    prescriptions: useRecords('prescription'),
    doses: useRecordsInRange('med_dose', doseSpan.from, doseSpan.to),
    moods: useRecordsInRange('mood_entry', from, to),
    symptoms: useRecordsInRange('symptom_entry', from, to),
    deviceSamples: useRecordsInRange('device_sample', from, to),
  };
}
