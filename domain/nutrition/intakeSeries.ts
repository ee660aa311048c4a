import type { LocalDate } from '@/types/dates';
import type { EntityData, TargetNutrient } from '@/types/records';
import { listDates } from '@/utils/dates';
import { getSum } from '@/utils/math';
import { roundDecimal } from '@/utils/rounding';

import { type Amount, getDecimalCount, sumAmounts } from './amounts';
import { getCountedTotal, getUncountedTotal } from './contribution';
import type { ActiveTarget } from './targets';
import { getDayTargets, type TargetSchedule } from './targetSchedule';
import { type Band, getBand, getTargetStatus } from './targetStatus';

type FoodLogData = EntityData['food_log'];

export interface IntakeDay<Log extends FoodLogData = FoodLogData> {
  date: LocalDate;
  logs: Log[];
  targets: ActiveTarget[];
}

export interface IntakePoint {
  date: LocalDate;
  /** Null on a day with no entries: a gap, not a zero. */
  amount: Amount | null;
  /** From foods that the clinic does not count. */
  uncountedAmount: Amount;
  target: ActiveTarget | null;
  /** Null without entries or without a target. */
  band: Band | null;
  /** The day has only formula, or an unknown value of this nutrient. */
  isIncomplete: boolean;
}

export interface IntakeSummary {
  dayCount: number;
  loggedDayCount: number;
  incompleteDayCount: number;
  overDayCount: number;
  /** The logged days that ended below a goal. */
  underGoalDayCount: number;
  /** Over the logged days, incomplete ones included. Null when none is logged. */
  average: Amount | null;
  /** The mean target of the logged days that have one. */
  averageTarget: number | null;
  /** The part of the intake that comes from estimates, from 0 to 1. */
  estimatedShare: number;
}

/** One item for every date from `from` to `to`, with its entries and the targets in force. */
export function getIntakeDays<Log extends FoodLogData>(
  logs: readonly Log[],
  schedule: TargetSchedule,
  from: LocalDate,
  to: LocalDate,
): IntakeDay<Log>[] {
  const days = new Map<LocalDate, IntakeDay<Log>>();
  for (const date of listDates(from, to)) {
    days.set(date, { date, logs: [], targets: getDayTargets(schedule, date) });
  }
  for (const log of logs) days.get(log.localDate)?.logs.push(log);
  return [...days.values()];
}

function getIntakePoint(day: IntakeDay, nutrient: TargetNutrient): IntakePoint {
  const { date, logs } = day;
  const target = day.targets.find((candidate) => candidate.nutrient === nutrient) ?? null;
  const amount = logs.length === 0 ? null : getCountedTotal(logs, nutrient, target);
  return {
    date,
    amount,
    uncountedAmount: getUncountedTotal(logs, nutrient, target),
    target,
    band:
      amount &&
      target &&
      (target.span ? getTargetStatus(logs, target).band : getBand(amount.value, target)),
    isIncomplete:
      amount !== null && (amount.hasUnknown || logs.every((log) => log.snapshot.isFormula)),
  };
}

export function getIntakeSeries(
  days: readonly IntakeDay[],
  nutrient: TargetNutrient,
): IntakePoint[] {
  return days.map((day) => getIntakePoint(day, nutrient));
}

/** `unfinishedDate` is today: its partial total stays out of every figure. */
export function summarizeIntake(
  series: readonly IntakePoint[],
  nutrient: TargetNutrient,
  unfinishedDate: LocalDate | null,
): IntakeSummary {
  const points = series.filter((point) => point.date !== unfinishedDate);
  const amounts = points.flatMap((point) => point.amount ?? []);
  const limits = points.flatMap(({ amount, target }) => (amount && target?.dailyLimit) ?? []);
  const total = sumAmounts(amounts);
  const getRoundedMean = (sum: number, count: number): number =>
    roundDecimal(sum / count, getDecimalCount(nutrient));

  return {
    dayCount: points.length,
    loggedDayCount: amounts.length,
    incompleteDayCount: points.filter((point) => point.isIncomplete).length,
    overDayCount: points.filter((point) => point.band === 'over').length,
    underGoalDayCount: points.filter((point) => point.band === 'toGo').length,
    average:
      amounts.length === 0
        ? null
        : {
            ...total,
            value: getRoundedMean(total.value, amounts.length),
            estimatedValue: getRoundedMean(total.estimatedValue, amounts.length),
          },
    averageTarget: limits.length === 0 ? null : getRoundedMean(getSum(limits), limits.length),
    estimatedShare: total.value === 0 ? 0 : total.estimatedValue / total.value,
  };
}
