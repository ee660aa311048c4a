import {
  compareSamples,
  groupLabResults,
  type LabReading,
  type LabSeries,
} from '@/domain/labs/labSeries';
import { listPheTyrRatios, type PheTyrRatio } from '@/domain/labs/pheTyrRatio';
import {
  getSampleIntake,
  getSampleIntakeSpan,
  type SampleIntake,
} from '@/domain/labs/sampleIntake';
import type { LocalDate } from '@/types/dates';
import type { PendingSample } from '@/types/records';
import { isInSpan, listDates } from '@/utils/dates';
import { groupBy } from '@/utils/groupBy';
import { compareText } from '@/utils/text';

import type { ReportOptions, ReportRecords } from './reportTypes';

export interface BloodSample {
  date: LocalDate;
  /** The result of that date that matters most for the disorder. */
  reading: LabReading;
  intake: SampleIntake;
  /** Those of the days of `intake`. They have no amount, so they are in no total. */
  breastfeeds: ReportRecords['breastfeed'];
}

export interface LabReport {
  /** Undefined when every sample of the span awaits its result. */
  principal: LabSeries | undefined;
  /** `principal` is first. */
  series: LabSeries[];
  /** Oldest first. Empty unless the diet section is chosen too, because they disclose meals. */
  samples: BloodSample[];
  ratios: PheTyrRatio[];
  pendingSamples: PendingSample[];
}

function listSamples(
  series: readonly LabSeries[],
  { food_log: logs, breastfeed, targetSchedule }: ReportRecords,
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
      return {
        date,
        reading,
        breastfeeds: breastfeed.filter((feed) => isInSpan(feed.localDate, { from, to })),
        intake: getSampleIntake(reading.result, records, profile.disorder),
      };
    })
    .sort((left, right) => compareText(left.date, right.date));
}

/** Null when no sample was collected in the span. */
export function createLabReport(records: ReportRecords, options: ReportOptions): LabReport | null {
  const { profile, span, sections, labUnit } = options;
  const results = records.lab_result.filter((result) => isInSpan(result.collectedAt, span));
  const series = groupLabResults(results, profile.disorder, labUnit);
  const [principal] = series;
  const pendingSamples = records.pending_sample
    .filter((sample) => isInSpan(sample.collectedAt, span))
    .sort(compareSamples);
  if (!principal && pendingSamples.length === 0) return null;
  const samples = sections.includes('diet') ? listSamples(series, records, options) : [];
  return { principal, series, samples, pendingSamples, ratios: listPheTyrRatios(results) };
}
