import { DISORDER_ANALYTES } from '@/constants/analytes';
import type { ChartData } from '@/domain/charts/chartTypes';
import type { ProfileRecords } from '@/domain/dataExport/profileData';
import { getAveragePerKg, type PerKg } from '@/domain/growth/intakePerKg';
import { listMeasurements } from '@/domain/growth/measurements';
import { createLabChart, getReadingsInSpan } from '@/domain/labs/labChart';
import { groupLabResults, type LabReading } from '@/domain/labs/labSeries';
import { getIntakeDays } from '@/domain/nutrition/intakeSeries';
import type { DateSpan, LocalDate } from '@/types/dates';
import type { LabUnitPreference } from '@/types/preferences';
import type { Disorder, LabResult, TargetNutrient } from '@/types/records';
import { addDays, isInSpan } from '@/utils/dates';

import { DEVICE_KINDS, type DeviceTrend, getDeviceTrend } from './deviceTrend';
import { getIntakeTrend, type IntakeTrend, listTrendNutrients } from './intakeTrend';
import { getMoodTrend, type MoodTrend } from './moodTrend';
import {
  listPrescriptionChanges,
  type PrescriptionChange,
  type PrescriptionRecords,
} from './prescriptionChanges';
import { listSickSpans } from './sickSpans';

export const TREND_DAY_COUNTS = [7, 30, 90, 365] as const;
export type TrendDayCount = (typeof TREND_DAY_COUNTS)[number];

const MIN_POINT_COUNT = 2;

/** Records outside the span are ignored. */
export type TrendRecords = PrescriptionRecords &
  Pick<
    ProfileRecords,
    | 'food_log'
    | 'breastfeed'
    | 'exchange_unit'
    | 'mood_entry'
    | 'lab_result'
    | 'growth_measurement'
    | 'device_sample'
  >;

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

export interface TrendOverview {
  /** Of the primary nutrient. */
  intake: IntakeTrend;
  /** The first of the disorder's analytes with a result in the span. */
  level: LabTrend | null;
  perKg: PerKg | null;
  changes: PrescriptionChange[];
  /** Their nutrients are unknown, so every total is short of them. */
  hasBreastfeeds: boolean;
}

/** Every chart has the same span, and so the same time axis. */
export interface Trends {
  span: DateSpan;
  overview: TrendOverview;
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
  const sickSpans = listSickSpans(records.targetSchedule, span);
  const changes = listPrescriptionChanges(records, span);
  const changeDates = [...new Set(changes.map((change) => change.date))];
  /** Every chart marks the sick days. Only the overview's two mark the changes. */
  const markChart = <Trend extends { chart: ChartData }>(
    trend: Trend,
    marksChanges = false,
  ): Trend => ({
    ...trend,
    chart: { ...trend.chart, sickSpans, changeDates: marksChanges ? changeDates : [] },
  });

  const getIntake = (nutrient: TargetNutrient): IntakeTrend =>
    getIntakeTrend(days, nutrient, { span, today, exchangeUnits: records.exchange_unit });
  const [primaryNutrient, ...otherNutrients] = listTrendNutrients(days, disorder);
  const primaryIntake = markChart(getIntake(primaryNutrient), true);
  const isLevel = ({ analyte, readings }: LabTrend, index: number): boolean =>
    index === 0 &&
    readings.length > 0 &&
    DISORDER_ANALYTES[disorder].some((code) => code === analyte);
  const labs = getLabTrends(records.lab_result, options).map((trend, index) =>
    markChart(trend, isLevel(trend, index)),
  );
  const weights = listMeasurements(records.growth_measurement, 'weight');

  return {
    span,
    labs,
    overview: {
      changes,
      intake: primaryIntake,
      level: labs.find(isLevel) ?? null,
      perKg: getAveragePerKg(primaryIntake.points, weights, today),
      hasBreastfeeds: records.breastfeed.some((feed) => isInSpan(feed.localDate, span)),
    },
    intake: [primaryIntake, ...otherNutrients.map((nutrient) => markChart(getIntake(nutrient)))],
    mood: markChart(getMoodTrend(records.mood_entry, span)),
    devices: DEVICE_KINDS.map((kind) =>
      markChart(getDeviceTrend(records.device_sample, kind, span, today)),
    ),
  };
}
