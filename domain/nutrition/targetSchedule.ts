import { TARGET_NUTRIENTS } from '@/constants/nutrients';
import type { Instant, LocalDate } from '@/types/dates';
import type { TargetNutrient } from '@/types/records';
import { compareText } from '@/utils/text';

import { type DayPart, isInSpans, splitDay, type TargetPeriod } from './dayParts';
import { listInitialTargets } from './initialTargets';
import type { ActiveTarget, TargetData } from './targets';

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
 * The targets at `instant` of `date`, by default at its end: the standing ones, overridden by the
 * running period's, which count only the entries inside it. Once a period has ended, the standing
 * targets count the whole day, so that ending one adds no allowance.
 */
export function getDayTargets(
  schedule: TargetSchedule,
  date: LocalDate,
  instant?: Instant | null,
): ActiveTarget[] {
  const parts = splitDay(listDayPeriods(schedule, date), date);
  const part = parts.findLast(({ spans }) => !instant || isInSpans(instant, spans));
  const targets = listLatestTargets([
    ...getStandingTargets(schedule, date),
    ...(part ? listPartTargets(schedule, date, part, parts) : []),
  ]);
  if (!schedule.isDayIncomplete?.(date)) return targets;
  return targets.map((target) => ({ ...target, isDayIncomplete: true }));
}

/** The targets that hold during `part` alone. `parts` are all those of `date`. */
function listPartTargets(
  schedule: TargetSchedule,
  date: LocalDate,
  { period, spans }: DayPart,
  parts: readonly DayPart[],
): ActiveTarget[] {
  if (period) {
    const partSpans = parts.length > 1 ? spans : undefined;
    return period.targets.map((target) => ({ ...target, isTemporary: true, spans: partSpans }));
  }
  const overridingTargets = parts.at(-1)?.period?.targets ?? [];
  return getStandingTargets(schedule, date)
    .filter(({ nutrient }) => overridingTargets.some((target) => target.nutrient === nutrient))
    .map((target) => ({ ...target, spans }));
}

/** The parts of `date` before its last, each with the targets that `getDayTargets` leaves out. */
export function listEarlierParts<Period extends TargetPeriod>(
  schedule: Omit<TargetSchedule, 'periods'> & { periods: readonly Period[] },
  date: LocalDate,
): { period: Period | null; targets: ActiveTarget[] }[] {
  const parts = splitDay(listDayPeriods(schedule, date), date);
  return parts.slice(0, -1).map((part) => ({
    period: part.period,
    targets: listLatestTargets(listPartTargets(schedule, date, part, parts)),
  }));
}

/** The standing limits of `date` whose replacements count only a part of that day. */
export function listSplitDayLimits(schedule: TargetSchedule, date: LocalDate): ActiveTarget[] {
  const partialTargets = getDayTargets(schedule, date).filter(({ spans }) => spans);
  return getStandingTargets(schedule, date).filter(
    ({ kind, nutrient }) =>
      kind === 'limit' && partialTargets.some((target) => target.nutrient === nutrient),
  );
}
