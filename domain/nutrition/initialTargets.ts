import type { LocalDate } from '@/types/dates';
import type { RecordMetadata } from '@/types/records';

import { isDietLimit, type TargetData } from './targets';

type StoredTarget = TargetData & Partial<Pick<RecordMetadata, 'updatedAt' | 'firstSavedAt'>>;

function getCreationTime({ firstSavedAt, updatedAt }: StoredTarget): number {
  return firstSavedAt ?? updatedAt ?? 0;
}

/** Whether `target` was created after a limit with a later date. */
function isBackdated(target: StoredTarget, limits: readonly StoredTarget[]): boolean {
  return limits.some(
    (other) =>
      other.effectiveFrom > target.effectiveFrom &&
      getCreationTime(other) < getCreationTime(target),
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
