import type { LocalDate } from '@/types/dates';
import type { EntityData, TargetNutrient } from '@/types/records';
import { listDates } from '@/utils/dates';

import { type Amount, ZERO_AMOUNT } from './amounts';
import { getCountedTotal, getUncountedTotal, isRestrictedNutrient } from './contribution';
import type { ActiveTarget } from './targets';
import {
  getDayTargets,
  listDayPeriods,
  listEarlierParts,
  type TargetSchedule,
} from './targetSchedule';
import {
  type Band,
  getBand,
  getShortfall,
  getTargetStatus,
  type TargetStatus,
} from './targetStatus';

type FoodLogData = EntityData['food_log'];

export interface IntakeDay<Log extends FoodLogData = FoodLogData> {
  date: LocalDate;
  logs: Log[];
  targets: ActiveTarget[];
  /** Those that a stage's start or end replaced during the day. */
  earlierTargets: ActiveTarget[];
  /** A sick-day stage applied for some of the day. */
  isSick: boolean;
  /** Something was logged, and all of it is medical formula. */
  hasOnlyFormula: boolean;
  hasUncountedFood: boolean;
}

export interface IntakePoint {
  date: LocalDate;
  /** By the day's own target. Null on a day with no entries: a gap, not a zero. */
  amount: Amount | null;
  /** `amount`, except that protein includes formula on every day of the series or on none. */
  comparableAmount: Amount | null;
  /** From foods that the clinic does not count. */
  uncountedAmount: Amount;
  target: ActiveTarget | null;
  /** On a day that a stage splits: the part that is over its limit, or else the running stage. */
  partStatus: TargetStatus | null;
  /** Null without entries or without a target. */
  band: Band | null;
  isSick: boolean;
  /** A well day with only formula, for a limited nutrient: its food was probably not logged. */
  isFoodMissing: boolean;
  /** `isFoodMissing`, or the day has an unknown value of this nutrient. */
  isIncomplete: boolean;
  /** A complete well day's total is under the target's minimum. */
  isBelowRange: boolean;
}

/** One item for every date from `from` to `to`, with its entries and the targets in force. */
export function getIntakeDays<Log extends FoodLogData>(
  logs: readonly Log[],
  schedule: TargetSchedule,
  from: LocalDate,
  to: LocalDate,
): IntakeDay<Log>[] {
  const logsByDate = new Map(listDates(from, to).map((date) => [date, [] as Log[]]));
  for (const log of logs) logsByDate.get(log.localDate)?.push(log);

  // Targets change on few days, and resolving them takes a pass over the whole schedule.
  const changeDates = new Set(schedule.changes.map((target) => target.effectiveFrom));
  let targets: ActiveTarget[] | undefined;
  return [...logsByDate].map(([date, dayLogs]) => {
    const isSick = listDayPeriods(schedule, date).length > 0;
    if (!targets || isSick || changeDates.has(date)) targets = getDayTargets(schedule, date);
    return {
      date,
      targets,
      earlierTargets: isSick
        ? listEarlierParts(schedule, date).flatMap((part) => part.targets)
        : [],
      isSick,
      logs: dayLogs,
      hasOnlyFormula: dayLogs.length > 0 && dayLogs.every((log) => log.snapshot.isFormula),
      hasUncountedFood: dayLogs.some((log) => !log.snapshot.isCounted),
    };
  });
}

export function hasFormulaIntake(days: readonly IntakeDay[]): boolean {
  return days.some(({ logs }) => logs.some((log) => log.snapshot.formulaProtein > 0));
}

function findTarget(day: IntakeDay, nutrient: TargetNutrient): ActiveTarget | null {
  return day.targets.find((candidate) => candidate.nutrient === nutrient) ?? null;
}

/** The last prescription of `nutrient` on any of `days`; a sick-day stage's only without one. */
export function findLatestTarget(
  days: readonly IntakeDay[],
  nutrient: TargetNutrient,
): ActiveTarget | null {
  let latest: ActiveTarget | null = null;
  for (const day of days) {
    const target = findTarget(day, nutrient);
    if (target && (!target.isTemporary || !latest || latest.isTemporary)) latest = target;
  }
  return latest;
}

function getPartStatus(day: IntakeDay, nutrient: TargetNutrient): TargetStatus | null {
  if (!day.isSick || day.logs.length === 0) return null;
  const evaluateTargets = (targets: readonly ActiveTarget[]): TargetStatus[] =>
    targets
      .filter((target) => target.nutrient === nutrient && target.spans)
      .map((target) => getTargetStatus(day.logs, target));
  const lastStatuses = evaluateTargets(day.targets);
  const statuses = [...lastStatuses, ...evaluateTargets(day.earlierTargets)];
  return statuses.find(({ band }) => band === 'over') ?? lastStatuses[0] ?? null;
}

function getIntakePoint(
  day: IntakeDay,
  nutrient: TargetNutrient,
  includesFormula: boolean,
): IntakePoint {
  const { date, logs, isSick } = day;
  const target = findTarget(day, nutrient);
  const amount = logs.length === 0 ? null : getCountedTotal(logs, nutrient, target);
  const partStatus = getPartStatus(day, nutrient);
  const isComparable =
    nutrient !== 'protein' || Boolean(target?.includesFormula) === includesFormula;
  const isLimited = isRestrictedNutrient(nutrient) || target?.kind === 'limit';
  const isFoodMissing = day.hasOnlyFormula && isLimited && !isSick;
  const isIncomplete = isFoodMissing || Boolean(amount?.hasUnknown);
  return {
    date,
    amount,
    target,
    isSick,
    isFoodMissing,
    isIncomplete,
    comparableAmount:
      !amount || isComparable
        ? amount
        : getCountedTotal(logs, nutrient, { kind: 'limit', includesFormula }),
    uncountedAmount: day.hasUncountedFood ? getUncountedTotal(logs, nutrient, target) : ZERO_AMOUNT,
    partStatus,
    band: partStatus?.band ?? (amount && target && getBand(amount.value, target)),
    isBelowRange:
      !!amount && !!target && !isIncomplete && !isSick && getShortfall(amount, target) > 0,
  };
}

/** `includesFormula` chooses the measure of protein's `comparableAmount`. */
export function getIntakeSeries(
  days: readonly IntakeDay[],
  nutrient: TargetNutrient,
  includesFormula = findLatestTarget(days, nutrient)?.includesFormula ?? false,
): IntakePoint[] {
  return days.map((day) => getIntakePoint(day, nutrient, includesFormula));
}
