import { DEVICE_KINDS, type DeviceTrend, getDeviceTrend } from '@/domain/trends/deviceTrend';
import { getMoodTrend, type MoodTrend } from '@/domain/trends/moodTrend';
import {
  listPrescriptionChanges,
  type PrescriptionChange,
} from '@/domain/trends/prescriptionChanges';
import { listSickSpans } from '@/domain/trends/sickSpans';
import type { DateSpan } from '@/types/dates';
import { isInSpan } from '@/utils/dates';

import { createDietReport, type DietReport } from './dietReport';
import { createGrowthReport, type GrowthReport } from './growthReport';
import { createLabReport, type LabReport } from './labReport';
import { createMedicationReport, type MedicationReport } from './medicationReport';
import {
  REPORT_SECTIONS,
  type ReportOptions,
  type ReportRecords,
  type ReportSection,
} from './reportTypes';
import { createSickDayReport, type SickDayReport } from './sickDayReport';

export interface WellbeingReport {
  moods: ReportRecords['mood_entry'];
  symptoms: ReportRecords['symptom_entry'];
  moodTrend: MoodTrend;
}

/** What the PDF and the CSV print. A section is null when it is not chosen or has no entries. */
export interface Report extends ReportOptions {
  diet: DietReport | null;
  labs: LabReport | null;
  growth: GrowthReport | null;
  sickDays: SickDayReport | null;
  medications: MedicationReport | null;
  wellbeing: WellbeingReport | null;
  /** The kinds that have a sample. */
  activity: DeviceTrend[] | null;
  /** Empty unless the diet or the sick days are chosen. */
  sickSpans: DateSpan[];
  /** Those of the chosen sections. */
  changes: PrescriptionChange[];
}

function createWellbeingReport(
  records: ReportRecords,
  { span }: ReportOptions,
): WellbeingReport | null {
  const moods = records.mood_entry.filter((entry) => isInSpan(entry.localDate, span));
  const symptoms = records.symptom_entry.filter((entry) => isInSpan(entry.localDate, span));
  if (moods.length === 0 && symptoms.length === 0) return null;
  return { moods, symptoms, moodTrend: getMoodTrend(moods, span) };
}

function createActivityReport(
  { device_sample: deviceSamples }: ReportRecords,
  { span, today }: ReportOptions,
): DeviceTrend[] | null {
  const trends = DEVICE_KINDS.map((kind) =>
    getDeviceTrend(deviceSamples, kind, span, today),
  ).filter((trend) => trend.chart.points.length > 0);
  return trends.length === 0 ? null : trends;
}

export function createReport(records: ReportRecords, options: ReportOptions): Report {
  const isChosen = (section: ReportSection): boolean => options.sections.includes(section);
  const diet = isChosen('diet') ? createDietReport(records, options) : null;
  const marksSickDays = isChosen('diet') || isChosen('sickDays');
  return {
    ...options,
    sections: REPORT_SECTIONS.filter(isChosen),
    diet,
    sickSpans: marksSickDays ? listSickSpans(records.targetSchedule, options.span) : [],
    changes: listPrescriptionChanges(records, options.span).filter(({ kind }) =>
      isChosen(kind === 'medication' ? 'medications' : 'diet'),
    ),
    growth: isChosen('growth') ? createGrowthReport(records, options, diet) : null,
    sickDays: isChosen('sickDays') ? createSickDayReport(records, options) : null,
    labs: isChosen('labs') ? createLabReport(records, options) : null,
    medications: isChosen('medications') ? createMedicationReport(records, options) : null,
    wellbeing: isChosen('wellbeing') ? createWellbeingReport(records, options) : null,
    activity: isChosen('activity') ? createActivityReport(records, options) : null,
  };
}
