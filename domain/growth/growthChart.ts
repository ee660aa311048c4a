import dayjs from 'dayjs';

import type { ChartData, PercentileSample } from '@/domain/charts/chartTypes';
import type { DateSpan, LocalDate } from '@/types/dates';
import { addDays, getDaysBetween, MONTHS_PER_YEAR, toLocalDate } from '@/utils/dates';

import { findGrowthReference } from './growthReference';
import type { GrowthData, GrowthKind, GrowthSubject } from './growthTypes';
import { getValueAtZScore } from './lms';

export const CURVE_PERCENTILES = { low: 3, median: 50, high: 97 };
/** The z-score of the 97th percentile. */
const OUTER_Z_SCORE = 1.8808;
const CURVE_SEGMENT_COUNT = 48;
/** The charts end at 20 years. */
const MAX_CHILD_MONTHS = 240;
/** An infant's axis starts at birth, and ends at the first of these after the last measurement. */
const INFANT_AXES = [
  { endMonths: 6, stepMonths: 2 },
  { endMonths: 12, stepMonths: 3 },
  { endMonths: 24, stepMonths: 6 },
];
const MAX_YEAR_STEP_COUNT = 5;

function getAgeInMonths(birthDate: LocalDate, date: LocalDate): number {
  return dayjs(date).diff(birthDate, 'month');
}

export function isChildOn(birthDate: LocalDate, date: LocalDate): boolean {
  return getAgeInMonths(birthDate, date) < MAX_CHILD_MONTHS;
}

function listTickMonths(firstMonths: number, lastMonths: number): number[] {
  const listSteps = (start: number, step: number, stepCount: number): number[] =>
    Array.from({ length: stepCount + 1 }, (_, index) => start + index * step);
  const infantAxis = INFANT_AXES.find(({ endMonths }) => lastMonths < endMonths);
  if (infantAxis) {
    return listSteps(0, infantAxis.stepMonths, infantAxis.endMonths / infantAxis.stepMonths);
  }
  const startYears = Math.max(0, Math.floor(firstMonths / MONTHS_PER_YEAR));
  const yearCount = Math.floor(lastMonths / MONTHS_PER_YEAR) + 1 - startYears;
  const stepYears = Math.ceil(yearCount / MAX_YEAR_STEP_COUNT);
  const years = listSteps(startYears, stepYears, Math.ceil(yearCount / stepYears));
  return years.map((year) => year * MONTHS_PER_YEAR);
}

function listPercentiles(
  kind: GrowthKind,
  { from, to }: DateSpan,
  subject: GrowthSubject,
  unitSize: number,
): PercentileSample[] {
  const stepDays = getDaysBetween(from, to) / CURVE_SEGMENT_COUNT;
  return Array.from({ length: CURVE_SEGMENT_COUNT + 1 }, (_, index) =>
    addDays(from, Math.round(index * stepDays)),
  ).flatMap((date) => {
    const reference = findGrowthReference(kind, date, subject);
    if (!reference) return [];
    const getValue = (zScore: number): number => getValueAtZScore(reference.lms, zScore) / unitSize;
    return {
      date,
      low: getValue(-OUTER_Z_SCORE),
      median: getValue(0),
      high: getValue(OUTER_Z_SCORE),
    };
  });
}

/**
 * `measurements` are of one kind, oldest first. A child's chart has an age axis, with percentile
 * curves once the sex is known; an adult's has dates. Values are divided by `unitSize`.
 */
export function createGrowthChart(
  measurements: readonly GrowthData[],
  subject: GrowthSubject,
  unitSize = 1,
): ChartData | null {
  const [first, last] = [measurements[0], measurements.at(-1)];
  if (!first || !last) return null;
  const { birthDate } = subject;
  const chart: ChartData = {
    kind: 'samples',
    from: first.measuredOn,
    to: last.measuredOn,
    valueAxis: 'fitted',
    points: measurements.map(({ measuredOn, value }) => ({
      date: measuredOn,
      value: value / unitSize,
      tone: 'plain',
      isPartial: false,
    })),
  };
  if (!isChildOn(birthDate, last.measuredOn)) return chart;

  const tickDates = listTickMonths(
    getAgeInMonths(birthDate, first.measuredOn),
    getAgeInMonths(birthDate, last.measuredOn),
  ).map((months) => toLocalDate(dayjs(birthDate).add(months, 'month').toDate()));
  const [axisStart = chart.from] = tickDates;
  const span = {
    from: axisStart < chart.from ? axisStart : chart.from,
    to: tickDates.at(-1) ?? chart.to,
  };
  const percentiles = listPercentiles(last.kind, span, subject, unitSize);
  return { ...chart, ...span, tickDates, percentiles };
}
