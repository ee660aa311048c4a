import type { Change, Edit, Fields, Revision } from '@/types/sync';
import { isJsonEqual } from '@/utils/isJsonEqual';

import { parseValues } from './conflictNotices';
import { listFieldGroups, mergeFields, pickFields } from './mergeFields';
import { findRevision, listRevisions } from './recordHistory';

/** The other people's values that `revision` replaced without seeing them, oldest first. */
function listReplacedValues(change: Change, revision: Revision): Fields[] {
  const revisions = listRevisions(change);
  const earlierRevisions = revisions.slice(0, revisions.indexOf(revision));
  return (change.history?.conflicts ?? [])
    .filter(({ id }) =>
      earlierRevisions.some(({ editId }) => id.startsWith(`${revision.editId}/${editId}/`)),
    )
    .map(({ lostValues }) => parseValues(lostValues) ?? {});
}

/**
 * An Undo holds the values that its phone showed before the undone edit. If that edit was made
 * offline and replaced newer values, the Undo must bring those back.
 */
export function rebaseUndo(current: Change | undefined, edit: Edit): Edit {
  const { entity, base, data, userId } = edit;
  if (!edit.isUndo || !current || !data) return edit;
  const revertedGroups = listFieldGroups(entity, data).filter(
    (fields) => !base || !isJsonEqual(pickFields(base, fields), pickFields(data, fields)),
  );
  const replacedValues = revertedGroups.flatMap((fields) => {
    const revision = findRevision(current, fields);
    if (revision.userId !== userId) return [];
    return listReplacedValues(current, revision).map((values) => {
      const theirs = pickFields(values, fields);
      const mine = pickFields(data, Object.keys(theirs));
      // The merge keeps the reversal of the list items that did not conflict.
      return base ? mergeFields(entity, { base, mine, theirs }, () => false).data : theirs;
    });
  });
  return { ...edit, data: Object.assign({}, data, ...replacedValues) };
}
