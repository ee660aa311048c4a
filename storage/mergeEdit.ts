import { v5 as deriveUuid } from 'uuid';

import type { Change, Conflict, Edit, Fields, RecordHistory, Revision } from '@/types/sync';
import { isJsonEqual } from '@/utils/isJsonEqual';

import { findRecordDate } from './changes';
import { getMergeRules } from './entities';
import { listFieldGroups, mergeFields, pickFields } from './mergeFields';
import { listItemPaths } from './mergeValue';
import { rebaseUndo } from './rebaseUndo';
import { fillDefaults } from './recordData';
import { extendHistory, findRevision, hasRevision, listRevisions } from './recordHistory';

interface Side {
  revision: Pick<Revision, 'editId' | 'userId'>;
  values: Fields | null;
}

interface Outcome {
  data: Fields | null;
  /** As in `Revision`. */
  fields: string[] | null;
  conflicts: { kept: Side; lost: Side }[];
}

function isLater(edit: Edit, revision: Revision): boolean {
  if (edit.isUndo) return false;
  return edit.madeAt === revision.madeAt
    ? edit.editId > revision.editId
    : edit.madeAt > revision.madeAt;
}

/** The revisions that last set `fields` or, since each can have another author, their list items. */
function findLastRevisions(change: Change, fields: string[], itemPaths: string[]): Revision[] {
  if (itemPaths.length === 0) return [findRevision(change, fields)];
  return itemPaths.map((path) => findRevision(change, [path]));
}

function mergeIntoTombstone(tombstone: Change, edit: Edit): Outcome {
  if (edit.data === null) return { data: null, fields: [], conflicts: [] };
  const deletion = findRevision(tombstone);
  const editIds = listRevisions(tombstone).map(({ editId }) => editId);
  const hasSeenDeletion =
    editIds.indexOf(edit.seenEditId ?? '') >= editIds.indexOf(deletion.editId);
  if (!edit.isUpdate && (hasSeenDeletion || isLater(edit, deletion))) {
    return { data: edit.data, fields: null, conflicts: [] };
  }
  const lost = { revision: edit, values: edit.data };
  return {
    data: null,
    fields: [],
    conflicts: [{ kept: { revision: deletion, values: null }, lost }],
  };
}

/** A deletion beats the edits that it did not see, unless it is an Undo. */
function mergeDeletion(current: Change, theirs: Fields, base: Fields, edit: Edit): Outcome {
  const unseenRevisions = listFieldGroups(edit.entity, theirs)
    .filter((fields) => !isJsonEqual(pickFields(theirs, fields), pickFields(base, fields)))
    .flatMap((fields) => {
      const [name = ''] = fields;
      const getKey = getMergeRules(edit.entity).getItemKeys?.[name];
      return findLastRevisions(
        current,
        fields,
        listItemPaths(name, [theirs[name], base[name]], { getKey }),
      );
    });
  const others = [...new Map(unseenRevisions.map((other) => [other.userId, other])).values()].map(
    (revision) => ({ revision, values: theirs }),
  );
  const deletion = { revision: edit, values: null };
  return edit.isUndo && others[0]
    ? { data: theirs, fields: [], conflicts: [{ kept: others[0], lost: deletion }] }
    : { data: null, fields: null, conflicts: others.map((lost) => ({ kept: deletion, lost })) };
}

/** Whether `edit` creates the record that `current` already is, as when two people confirm a plan. */
export function isDuplicateCreation(current: Change | null | undefined, edit: Edit): boolean {
  if (!current?.data || !edit.data || edit.base) return false;
  const { identityFields, getNaturalKey } = getMergeRules(edit.entity);
  return (
    identityFields !== undefined &&
    getNaturalKey?.(edit.data) !== undefined &&
    isJsonEqual(pickFields(current.data, identityFields), pickFields(edit.data, identityFields))
  );
}

function getOutcome(current: Change | undefined, edit: Edit): Outcome {
  const { entity } = edit;
  if (!current) return { data: edit.data, fields: null, conflicts: [] };
  if (!current.data) return mergeIntoTombstone(current, edit);
  // The usual deletion, of which an undone import has thousands.
  if (!edit.data && isJsonEqual(edit.base, current.data)) {
    return { data: null, fields: null, conflicts: [] };
  }
  const theirs = fillDefaults(entity, current.data);
  if (isDuplicateCreation(current, edit)) return { data: theirs, fields: [], conflicts: [] };
  const base = edit.base && fillDefaults(entity, edit.base);
  if (!edit.data) return mergeDeletion(current, theirs, base ?? {}, edit);

  const { data, changedFields, conflicts } = mergeFields(
    entity,
    { base, mine: fillDefaults(entity, edit.data), theirs },
    (fields) => isLater(edit, findRevision(current, fields)),
  );
  return {
    data,
    fields: changedFields,
    conflicts: conflicts.flatMap(({ fields, itemPaths, isMineKept, lostValues }) => {
      return findLastRevisions(current, fields, itemPaths).map((other) => ({
        kept: { revision: isMineKept ? edit : other, values: pickFields(data, fields) },
        lost: { revision: isMineKept ? other : edit, values: lostValues },
      }));
    }),
  };
}

function toConflict({ kept, lost }: Outcome['conflicts'][number], resolvedAt: number): Conflict {
  const [field = ''] = Object.keys(kept.values ?? {});
  return {
    id: [kept.revision.editId, lost.revision.editId, field].join('/'),
    resolvedAt,
    keptBy: kept.revision.userId,
    keptValues: kept.values && JSON.stringify(kept.values),
    lostBy: lost.revision.userId,
    lostValues: lost.values && JSON.stringify(lost.values),
  };
}

/**
 * Returns the version that `edit` makes of `current`. Screens show it, and a push sends it; if
 * the server holds another version by then, the same edit is merged into that one.
 */
export function mergeEdit(current: Change | undefined, edit: Edit, time: number): Change {
  const { editId, entity, profileId, id, userId, madeAt } = edit;
  if (current && hasRevision(current, editId)) return current;
  const { data, fields, conflicts } = getOutcome(current, rebaseUndo(current, edit));
  const isSilent = getMergeRules(entity).conflictAudience === 'nobody';
  const getAdditions = (): RecordHistory => ({
    revisions: [{ editId, userId, madeAt, fields }],
    conflicts: isSilent ? [] : conflicts.map((conflict) => toConflict(conflict, time)),
    dates: [current ? null : edit.base, data].flatMap((side) => findRecordDate(entity, side) ?? []),
  });
  const isCreation = !current && !edit.base;
  return {
    // An edit yields a different version from each version that it is merged into.
    writeId: current ? deriveUuid(`${current.writeId}/${editId}`, deriveUuid.URL) : editId,
    entity,
    profileId,
    id,
    updatedAt: Math.min(Math.max(madeAt, (current?.updatedAt ?? 0) + 1), Number.MAX_SAFE_INTEGER),
    enteredBy: current ? current.enteredBy : userId,
    data,
    history: isCreation ? null : extendHistory(current, getAdditions()),
  } as Change;
}
