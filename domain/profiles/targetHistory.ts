import { TARGET_NUTRIENTS } from '@/constants/nutrients';
import type { TargetData } from '@/domain/nutrition/targets';
import type { LocalDate } from '@/types/dates';
import type { TargetNutrient } from '@/types/records';
import { compareText } from '@/utils/text';
import { getStandingTargets, type TargetSchedule } from '@/domain/nutrition/targetSchedule';

/** Newest first, and in `TARGET_NUTRIENTS` order within a date. */
export function sortTargetHistory<Target extends TargetData>(targets: readonly Target[]): Target[] {
  return [...targets].sort(
    (left, right) =>
      compareText(right.effectiveFrom, left.effectiveFrom) ||
      TARGET_NUTRIENTS.indexOf(left.nutrient) - TARGET_NUTRIENTS.indexOf(right.nutrient) ||
      Number(left.isInitial) - Number(right.isInitial),
  );
}

/** The earliest change to `nutrient` after `date`, which supersedes a target set from `date`. */
export function findNextChange(
  targets: readonly TargetData[],
  nutrient: TargetNutrient,
  date: LocalDate,
): TargetData | undefined {
  const laterTargets = targets.filter(
    (target) => target.nutrient === nutrient && target.effectiveFrom > date,
  );
  return sortTargetHistory(laterTargets).pop();
}

/** The latest amount of `nutrient` that started before `date`, whether or not it has ended. */
export function findPreviousTarget(
  targets: readonly TargetData[],
  nutrient: TargetNutrient,
  date: LocalDate,
): TargetData | undefined {
  return sortTargetHistory(targets).find(
    (target) =>
      target.nutrient === nutrient && target.effectiveFrom < date && target.dailyLimit !== null,
  );
}

interface TargetOverview {
  /** The target in force today or, without one, the next to start. */
  target: TargetData;
  /** Soonest first. */
  laterChanges: TargetData[];
}

/** One item for each nutrient that has a target today or will have one. */
export function listTargetOverviews(schedule: TargetSchedule, today: LocalDate): TargetOverview[] {
  const upcomingChanges = schedule.changes.filter((change) => change.effectiveFrom > today);
  const candidates = new Set([...getStandingTargets(schedule, today), ...upcomingChanges]);
  return TARGET_NUTRIENTS.flatMap((nutrient) => {
    const changes = [...candidates].filter((change) => change.nutrient === nutrient);
    const target = changes.find((change) => change.dailyLimit !== null);
    return target ? { target, laterChanges: changes.slice(changes.indexOf(target) + 1) } : [];
  });
}

/**
 * The records that add `change`. It replaces the record of its nutrient and date. If that record
 * covers earlier days without an `isInitial` flag, a flagged copy goes on covering them.
 */
export function createTargetChanges(schedule: TargetSchedule, change: TargetData): TargetData[] {
  const replacedTarget = findReplacedTarget(schedule, change);
  if (replacedTarget?.isInitial !== null) return [change];
  const unflaggedChange = { ...change, isInitial: null };
  return schedule.initialTargets.includes(replacedTarget)
    ? [unflaggedChange, { ...replacedTarget, isInitial: true }]
    : [unflaggedChange];
}

export function findReplacedTarget(
  { changes }: TargetSchedule,
  { nutrient, effectiveFrom }: TargetData,
): TargetData | undefined {
  return changes.find(
    (other) =>
      !other.isInitial && other.nutrient === nutrient && other.effectiveFrom === effectiveFrom,
  );
}
