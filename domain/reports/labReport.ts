import { groupLabResults, type LabReading, type LabSeries } from '@/domain/labs/labSeries';
import {
  getSampleIntake,
  getSampleIntakeSpan,
  type SampleIntake,
} from '@/domain/labs/sampleIntake';
import type { LocalDate } from '@/types/dates';
import { isInSpan, listDates } from '@/utils/dates';
import { groupBy } from '@/utils/groupBy';
import { compareText } from '@/utils/text';

import type { ReportOptions, ReportRecords } from './reportTypes';

export interface BloodSample {
  date: LocalDate;
  /** The result of that date that matters most for the disorder. */
  reading: LabReading;
  intake: SampleIntake;
}

export interface LabReport {
  principal: LabSeries;
  /** `principal` is first. */
  series: LabSeries[];
  /** Oldest first. Empty unless the diet section is chosen too, because they disclose meals. */
  samples: BloodSample[];
}

function listSamples(
  series: readonly LabSeries[],
  { food_log: logs, targetSchedule }: ReportRecords,
  { profile }: ReportOptions,
): BloodSample[] {
  const logsByDate = groupBy(logs, (log) => log.localDate);
  const readings = series.flatMap((item) => item.readings);
  return [...groupBy(readings, (reading) => reading.date)]
    .flatMap(([date, [reading]]) => {
      if (!reading) return [];
      const { from, to } = getSampleIntakeSpan(date);
      const sampleLogs = listDates(from, to).flatMap((day) => logsByDate.get(day) ?? []);
      const records = { logs: sampleLogs, targetSchedule };
      return { date, reading, intake: getSampleIntake(reading.result, records, profile.disorder) };
    })
    .sort((left, right) => compareText(left.date, right.date));
}

/** Null when no sample was collected in the span. */
export function createLabReport(records: ReportRecords, options: ReportOptions): LabReport | null {
  const { profile, span, sections, labUnit } = options;
  const results = records.lab_result.filter((result) => isInSpan(result.collectedAt, span));
  const series = groupLabResults(results, profile.disorder, labUnit);
  const [principal] = series;
  if (!principal) return null;
  const samples = sections.includes('diet') ? listSamples(series, records, options) : [];
  return { principal, series, samples };
}
