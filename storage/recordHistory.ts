import { API_LIMITS } from '@/types/apiLimits';
import type { LocalDate } from '@/types/dates';
import type { Change, Conflict, RecordHistory, Revision } from '@/types/sync';

import { listFiledDates } from './changes';
import { isItemPath } from './mergeValue';

/** Oldest first. A record without a history has only its creation. */
export function listRevisions({ history, writeId, enteredBy, updatedAt }: Change): Revision[] {
  return (
    history?.revisions ?? [{ editId: writeId, userId: enteredBy, madeAt: updatedAt, fields: null }]
  );
}

export function hasRevision(change: Change, editId: string | undefined): boolean {
  return listRevisions(change).some((revision) => revision.editId === editId);
}

/** The revision that last set one of `fields`. Without fields, the last creation or deletion. */
export function findRevision(change: Change, fields: readonly string[] = []): Revision {
  const { writeId: editId, enteredBy: userId, updatedAt: madeAt } = change;
  return (
    listRevisions(change).findLast(
      (revision) => revision.fields?.some((name) => fields.includes(name)) ?? true,
    ) ?? { editId, userId, madeAt, fields: null }
  );
}

/** The last revision that had an effect; undefined if the record is as it was created. */
export function findLastChange(change: Change): Revision | undefined {
  return change.history?.revisions.findLast(
    ({ fields }, index) => index > 0 && fields?.length !== 0,
  );
}

/** Keeps the recent revisions, and each older one that last set a field. */
function pruneRevisions(revisions: Revision[]): Revision[] {
  const laterFields = new Set<string | null>();
  const keptRevisions = [...revisions].reverse().filter(({ fields }, age) => {
    const isLatest =
      !laterFields.has(null) &&
      (fields?.some((name) => !isItemPath(name) && !laterFields.has(name)) ?? true);
    for (const name of fields ?? [null]) laterFields.add(name);
    return isLatest || age < API_LIMITS.maxRecentRevisions;
  });
  return keptRevisions.reverse();
}

/** Age is no reason to drop a conflict, since a phone can be offline for any length of time. */
function pruneConflicts(conflicts: Conflict[]): Conflict[] {
  let length = 0;
  return [...new Map(conflicts.map((conflict) => [conflict.id, conflict])).values()]
    .slice(-API_LIMITS.maxConflictsPerRecord)
    .reverse()
    .filter(({ keptValues, lostValues }) => {
      length += (keptValues?.length ?? 0) + (lostValues?.length ?? 0);
      return length <= API_LIMITS.maxConflictLength;
    })
    .reverse();
}

/** The history of `change` with `additions` appended, within the server's limits. */
export function extendHistory(change: Change | undefined, additions: RecordHistory): RecordHistory {
  const dates: LocalDate[] = [...(change ? listFiledDates(change) : []), ...additions.dates];
  return {
    revisions: pruneRevisions([...(change ? listRevisions(change) : []), ...additions.revisions]),
    conflicts: pruneConflicts([...(change?.history?.conflicts ?? []), ...additions.conflicts]),
    dates: [...new Set(dates.reverse())].slice(0, API_LIMITS.maxRecentRevisions).reverse(),
  };
}
