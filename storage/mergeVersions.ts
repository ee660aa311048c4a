import type { Change, Edit, Fields, Revision } from '@/types/sync';

import { listFiledDates } from './changes';
import { getMergeRules } from './entities';
import { mergeEdit } from './mergeEdit';
import { listFieldGroups, pickFields } from './mergeFields';
import { indexItemsByPath, isItemPath } from './mergeValue';
import { fillDefaults } from './recordData';
import { extendHistory, findRevision, hasRevision, listRevisions } from './recordHistory';

function listMissingRevisions(source: Change, target: Change): Revision[] {
  return listRevisions(source).filter(({ editId }) => !hasRevision(target, editId));
}

/** The list that `revision` of `local` changed: without the items whose server version it missed. */
function recreateListBase(
  local: Change,
  server: Change,
  revision: Revision,
  [field, getKey]: [string, (item: never) => string],
): unknown[] {
  const myItems = indexItemsByPath(field, (local.data as Fields | null)?.[field], getKey);
  const theirItems = indexItemsByPath(field, (server.data as Fields | null)?.[field], getKey);
  return [...new Set([...myItems.keys(), ...theirItems.keys()])].flatMap((path) => {
    const hasSeenTheirs = hasRevision(local, findRevision(server, [path]).editId);
    let { editId } = findRevision(local, [path]);
    // If both sides hold each other's revision of the item, the one that changed it was pruned.
    if (hasSeenTheirs && hasRevision(server, editId)) editId = findRevision(local, [field]).editId;
    if (editId !== revision.editId) return myItems.get(path) ?? [];
    return hasSeenTheirs ? (theirItems.get(path) ?? []) : [];
  });
}

/** Recreates the edit behind a revision of `local`, or nothing if later ones replaced its values. */
function recreateEdit(local: Change, server: Change, revision: Revision): Edit | undefined {
  const { entity, profileId, id } = local;
  const mine = local.data && fillDefaults(entity, local.data);
  const theirs = server.data ? fillDefaults(entity, server.data) : {};
  const isLatest = (fields: string[]): boolean =>
    findRevision(local, fields).editId === revision.editId;
  const groups = listFieldGroups(entity, mine ?? theirs);
  const setsItem = revision.fields?.some((name) => isItemPath(name) && isLatest([name]));
  if (!(mine ? setsItem || groups.some(isLatest) : isLatest([]))) return undefined;

  // A group that is missing from the base conflicts with any other value.
  const base: Fields = {};
  for (const fields of groups) {
    const hasSeenTheirs = hasRevision(local, findRevision(server, fields).editId);
    if (mine && !isLatest(fields)) Object.assign(base, pickFields(mine, fields));
    else if (hasSeenTheirs) Object.assign(base, pickFields(theirs, fields));
  }
  for (const [field, getKey] of Object.entries(getMergeRules(entity).getItemKeys ?? {})) {
    if (getKey && Array.isArray(mine?.[field])) {
      base[field] = recreateListBase(local, server, revision, [field, getKey]);
    }
  }
  const { editId: lastCreationOrDeletionId } = findRevision(server);
  const hasSeenDeletion = hasRevision(local, lastCreationOrDeletionId);
  return {
    ...{ entity, profileId, id, base, data: mine },
    ...{ editId: revision.editId, userId: revision.userId, madeAt: revision.madeAt },
    isUpdate: !hasSeenDeletion,
    seenEditId: hasSeenDeletion ? lastCreationOrDeletionId : undefined,
  };
}

/**
 * Combines two versions that the server confirmed before and after it was restored from a backup,
 * by replaying on `server` the edits that only `local` has.
 */
export function mergeVersions(
  server: Change,
  local: Change,
  { writeId, time }: { writeId: string; time: number },
): Change {
  const missingRevisions = listMissingRevisions(local, server);
  if (missingRevisions.length === 0) return server;
  if (listMissingRevisions(server, local).length === 0) return local;

  let merged = server;
  for (const revision of missingRevisions) {
    const edit = recreateEdit(local, server, revision);
    if (edit) merged = mergeEdit(merged, edit, time);
  }
  const additions = {
    revisions: listMissingRevisions(local, merged).map((revision) => ({ ...revision, fields: [] })),
    conflicts: local.history?.conflicts ?? [],
    dates: [...listFiledDates(local), ...listFiledDates(merged)],
  };
  const updatedAt = Math.max(merged.updatedAt, local.updatedAt) + 1;
  return {
    ...merged,
    writeId,
    updatedAt: Math.min(updatedAt, Number.MAX_SAFE_INTEGER),
    history: extendHistory(merged, additions),
  };
}
