import type { LocalDate } from '@/types/dates';
import type { RecordMetadata } from '@/types/records';

import { isDietLimit, type TargetData } from './targets';

type StoredTarget = TargetData & Partial<Pick<RecordMetadata, 'updatedAt' | 'lastChange'>>;

/** Whether `target` was created after a limit with a later date. An edit hides its creation time. */
function isBackdated(target: StoredTarget, limits: readonly StoredTarget[]): boolean {
  const { effectiveFrom, updatedAt = 0, lastChange } = target;
  return (
    lastChange === undefined &&
    limits.some(
      (other) => other.effectiveFrom > effectiveFrom && (other.updatedAt ?? 0) < updatedAt,
    )
  );
}

/** Release 1.0's setup always saved a diet limit, before any other record of the profile. */
function findSetupDate(targets: readonly StoredTarget[]): LocalDate | undefined {
  const limits = targets.filter(isDietLimit);
  return (limits.find((limit) => !isBackdated(limit, limits)) ?? targets[0])?.effectiveFrom;
}

/**
 * The targets that also cover the days before their nutrient's first change. `changes` are oldest
 * first. Release 1.0 set no `isInitial`: there, the first target of each nutrient in setup does.
 */
export function listInitialTargets(changes: readonly StoredTarget[]): TargetData[] {
  const flaggedTargets = changes.filter((target) => target.isInitial === true);
  const unflaggedTargets = changes.filter((target) => target.isInitial === null);
  const setupDate = findSetupDate(unflaggedTargets);
  const inferredTargets = unflaggedTargets
    .filter(({ effectiveFrom }) => effectiveFrom === setupDate)
    .filter(({ nutrient }) => flaggedTargets.every((target) => target.nutrient !== nutrient))
    .flatMap(
      ({ nutrient }) => unflaggedTargets.find((target) => target.nutrient === nutrient) ?? [],
    );
  return [...flaggedTargets, ...inferredTargets];
}
