import { TARGET_NUTRIENTS } from '@/constants/nutrients';
import type { LocalDate } from '@/types/dates';
import type { TargetNutrient } from '@/types/records';
import { compareText } from '@/utils/text';

import type { ActiveTarget, InstantSpan, TargetData } from './targets';

/** A span of time with targets of its own, such as a sick-day stage. */
export interface TargetPeriod extends InstantSpan {
  startDate: LocalDate;
  /** Null exactly when `endedAt` is. */
  endDate: LocalDate | null;
  /** A nutrient that is absent keeps its standing target. */
  targets: readonly ActiveTarget[];
}

export interface TargetSchedule {
  /** The changes to the standing prescription, oldest first. An initial target leads its date. */
  changes: readonly TargetData[];
  /** The targets that also cover the days before their nutrient's first change. */
  initialTargets: readonly TargetData[];
  /** Oldest first. */
  periods: readonly TargetPeriod[];
  /** Whether a target or an entry of that day is unreadable or yet to arrive, so that no total is certain. */
  isDayIncomplete?(date: LocalDate): boolean;
}

/** Release 1.0 set no flag: there, the targets with the earliest date are the initial ones. */
function listInitialTargets(changes: readonly TargetData[]): TargetData[] {
  const flaggedTargets = changes.filter((target) => target.isInitial === true);
  const unflaggedTargets = changes.filter((target) => target.isInitial === null);
  const inferredTargets = unflaggedTargets.filter(
    ({ nutrient, effectiveFrom }) =>
      effectiveFrom === unflaggedTargets[0]?.effectiveFrom &&
      flaggedTargets.every((target) => target.nutrient !== nutrient),
  );
  return [...flaggedTargets, ...inferredTargets];
}

export function createTargetSchedule(
  targets: readonly TargetData[],
  periods: readonly TargetPeriod[] = [],
): TargetSchedule {
  const changes = [...targets].sort(
    (left, right) =>
      compareText(left.effectiveFrom, right.effectiveFrom) ||
      Number(right.isInitial) - Number(left.isInitial),
  );
  return {
    changes,
    initialTargets: listInitialTargets(changes),
    periods: [...periods].sort((left, right) => compareText(left.startedAt, right.startedAt)),
  };
}

/** The last of `targets` for each nutrient, unless it ends the target, in display order. */
function listLatestTargets(targets: readonly TargetData[]): ActiveTarget[] {
  const latestTargets = new Map<TargetNutrient, TargetData>();
  for (const target of targets) latestTargets.set(target.nutrient, target);
  return TARGET_NUTRIENTS.map((nutrient) => latestTargets.get(nutrient)).filter(
    (target): target is ActiveTarget => target !== undefined && target.dailyLimit !== null,
  );
}

/** The clinic's prescription on `date`. No period alters it. */
export function getStandingTargets(schedule: TargetSchedule, date: LocalDate): ActiveTarget[] {
  const pastChanges = schedule.changes.filter((target) => target.effectiveFrom <= date);
  return listLatestTargets([...schedule.initialTargets, ...pastChanges]);
}

/** The periods that cover any part of `date`, oldest first. */
export function listDayPeriods<Period extends TargetPeriod>(
  schedule: { periods: readonly Period[] },
  date: LocalDate,
): Period[] {
  return schedule.periods.filter(
    ({ startDate, endDate }) => startDate <= date && (endDate === null || date <= endDate),
  );
}

/**
 * The targets that `date` is evaluated against: the standing ones, overridden by the period that
 * is running at the end of that day. A period's targets count only the entries inside it.
 */
export function getDayTargets(schedule: TargetSchedule, date: LocalDate): ActiveTarget[] {
  const targets = listDayTargets(schedule, date);
  if (!schedule.isDayIncomplete?.(date)) return targets;
  return targets.map((target) => ({ ...target, isDayIncomplete: true }));
}

function listDayTargets(schedule: TargetSchedule, date: LocalDate): ActiveTarget[] {
  const standingTargets = getStandingTargets(schedule, date);
  const period = listDayPeriods(schedule, date).at(-1);
  if (!period || period.endDate === date) return standingTargets;
  // Only the first day has a bound: an entry added later, without a time, is dated by its logging.
  const span =
    period.startDate === date ? { startedAt: period.startedAt, endedAt: null } : undefined;
  return listLatestTargets([
    ...standingTargets,
    ...period.targets.map((target) => ({ ...target, span })),
  ]);
}
