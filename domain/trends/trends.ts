import { DISORDER_ANALYTES } from '@/constants/analytes';
import type { ChartData } from '@/domain/charts/chartTypes';
import type { ProfileRecords } from '@/domain/dataExport/profileData';
import { createLabChart, getReadingsInSpan } from '@/domain/labs/labChart';
import { groupLabResults, type LabReading } from '@/domain/labs/labSeries';
import { getIntakeDays } from '@/domain/nutrition/intakeSeries';
import type { DateSpan, LocalDate } from '@/types/dates';
import type { LabUnitPreference } from '@/types/preferences';
import type { Disorder, LabResult } from '@/types/records';
import { addDays } from '@/utils/dates';
import type { TargetSchedule } from '@/domain/nutrition/targetSchedule';

import { DEVICE_KINDS, type DeviceTrend, getDeviceTrend } from './deviceTrend';
import { getIntakeTrend, type IntakeTrend, listTrendNutrients } from './intakeTrend';
import { getMoodTrend, type MoodTrend } from './moodTrend';

export const TREND_DAY_COUNTS = [7, 30, 90] as const;
export type TrendDayCount = (typeof TREND_DAY_COUNTS)[number];

const MIN_POINT_COUNT = 2;

/** Records outside the span are ignored. */
export type TrendRecords = Pick<
  ProfileRecords,
  'food_log' | 'exchange_unit' | 'mood_entry' | 'lab_result' | 'device_sample'
> & { targetSchedule: TargetSchedule };

export interface TrendOptions {
  span: DateSpan;
  today: LocalDate;
  disorder: Disorder;
  labUnit: LabUnitPreference;
}

export interface LabTrend {
  key: string;
  analyte: string;
  /** One for each point of `chart`. */
  readings: LabReading[];
  chart: ChartData;
}

/** Every chart has the same span, and so the same time axis. */
export interface Trends {
  span: DateSpan;
  /** The primary nutrient is first. */
  intake: IntakeTrend[];
  /** The analytes with a result in the span; with none, the disorder's principal analyte. */
  labs: LabTrend[];
  mood: MoodTrend;
  devices: DeviceTrend[];
}

export function getTrendSpan(today: LocalDate, dayCount: TrendDayCount): DateSpan {
  return { from: addDays(today, 1 - dayCount), to: today };
}

export function hasEnoughPoints(chart: ChartData): boolean {
  return chart.points.length >= MIN_POINT_COUNT;
}

function getLabTrends(results: readonly LabResult[], options: TrendOptions): LabTrend[] {
  const { span, disorder, labUnit } = options;
  const createTrend = (key: string, analyte: string, readings: LabReading[]): LabTrend => ({
    key,
    analyte,
    readings,
    chart: createLabChart(readings, span),
  });

  const trends = groupLabResults(results, disorder, labUnit)
    .map(({ key, analyte, readings }) =>
      createTrend(key, analyte, getReadingsInSpan(readings, span)),
    )
    .filter((trend) => trend.readings.length > 0);
  if (trends.length > 0) return trends;
  const [principalCode] = DISORDER_ANALYTES[disorder];
  return [createTrend(principalCode, principalCode, [])];
}

export function getTrends(records: TrendRecords, options: TrendOptions): Trends {
  const { span, today, disorder } = options;
  const days = getIntakeDays(records.food_log, records.targetSchedule, span.from, span.to);
  return {
    span,
    intake: listTrendNutrients(days, disorder).map((nutrient) =>
      getIntakeTrend(days, nutrient, { span, today, exchangeUnits: records.exchange_unit }),
    ),
    labs: getLabTrends(records.lab_result, options),
    mood: getMoodTrend(records.mood_entry, span),
    devices: DEVICE_KINDS.map((kind) => getDeviceTrend(records.device_sample, kind, span, today)),
  };
}
