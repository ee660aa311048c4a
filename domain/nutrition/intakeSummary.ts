import type { LocalDate } from '@/types/dates';
import type { TargetNutrient } from '@/types/records';
import { getMean } from '@/utils/math';
import { roundDecimal } from '@/utils/rounding';

import { type Amount, getDecimalCount, sumAmounts } from './amounts';
import type { IntakePoint } from './intakeSeries';

export interface IntakeSummary {
  dayCount: number;
  loggedDayCount: number;
  /** The days behind `average`. */
  averagedDayCount: number;
  /** The logged days that stay out of `average` because they have only formula. */
  formulaOnlyDayCount: number;
  /** The logged days that are averaged apart, in `sickAverage`. */
  sickDayCount: number;
  incompleteDayCount: number;
  overDayCount: number;
  belowRangeDayCount: number;
  /** The logged days that ended below a goal. */
  underGoalDayCount: number;
  /** Over the logged well days, those with an unknown value included. Null when there is none. */
  average: Amount | null;
  sickAverage: Amount | null;
  /** The mean target of the averaged days whose target uses the measure of `average`. */
  averageTarget: number | null;
  /** The part of the intake that comes from estimates, from 0 to 1. */
  estimatedShare: number;
}

/** Whether a finished day belongs in the average of well days. */
export function isAveraged({ amount, isSick, isFoodMissing }: IntakePoint): boolean {
  return amount !== null && !isSick && !isFoodMissing;
}

function sumPoints(points: readonly IntakePoint[]): Amount {
  return sumAmounts(
    points.map((point) => point.comparableAmount).filter((amount) => amount !== null),
  );
}

/** `unfinishedDate` is today: its partial total stays out of every figure. */
export function summarizeIntake(
  series: readonly IntakePoint[],
  nutrient: TargetNutrient,
  unfinishedDate: LocalDate | null,
): IntakeSummary {
  const points = series.filter((point) => point.date !== unfinishedDate);
  const loggedPoints = points.filter((point) => point.amount !== null);
  const wellPoints = loggedPoints.filter(isAveraged);
  const sickPoints = loggedPoints.filter((point) => point.isSick);
  const countDays = (isCounted: (point: IntakePoint) => boolean): number =>
    loggedPoints.filter(isCounted).length;
  const roundAmount = (value: number): number => roundDecimal(value, getDecimalCount(nutrient));

  function getAverage(averagedPoints: readonly IntakePoint[]): Amount | null {
    const count = averagedPoints.length;
    if (count === 0) return null;
    const total = sumPoints(averagedPoints);
    return {
      ...total,
      value: roundAmount(total.value / count),
      estimatedValue: roundAmount(total.estimatedValue / count),
    };
  }

  const meanTarget = getMean(
    wellPoints
      .filter((point) => point.amount === point.comparableAmount)
      .map((point) => point.target?.dailyLimit)
      .filter((limit) => limit !== undefined),
  );
  const total = sumPoints(loggedPoints);
  return {
    dayCount: points.length,
    loggedDayCount: loggedPoints.length,
    averagedDayCount: wellPoints.length,
    formulaOnlyDayCount: countDays((point) => point.isFoodMissing),
    sickDayCount: sickPoints.length,
    incompleteDayCount: countDays((point) => point.isIncomplete),
    overDayCount: countDays((point) => point.band === 'over'),
    belowRangeDayCount: countDays((point) => point.isBelowRange),
    underGoalDayCount: countDays((point) => point.band === 'toGo'),
    average: getAverage(wellPoints),
    sickAverage: getAverage(sickPoints),
    averageTarget: meanTarget === null ? null : roundAmount(meanTarget),
    estimatedShare: total.value === 0 ? 0 : total.estimatedValue / total.value,
  };
}
