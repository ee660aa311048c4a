import type { EditBase, EntityName, RecordEdit } from '@/types/records';
import type { Change, Edit, Fields } from '@/types/sync';

import { getRecordKey } from './changes';
import { deriveRecordId } from './entities';
import { keepNestedFields } from './mergeFields';
import { listRevisions } from './recordHistory';
import type { Replica } from './replica';

const METADATA_FIELDS = new Set([
  'id',
  'profileId',
  'updatedAt',
  'enteredBy',
  'lastChange',
  'firstSavedAt',
  'needsUpdate',
  'role',
  'permissions',
  'members',
  'formerMembers',
]);

/** Matches a surrogate pair first, so that only a lone surrogate reaches the second branch. */
const PAIR_OR_INVALID_CHARACTER = /[\ud800-\udbff][\udc00-\udfff]|[\0\x85\ud800-\udfff]/g;

/**
 * Pasted text can hold characters for which the server would refuse the whole record: NUL, half
 * of an emoji, or U+0085, which it trims and JavaScript does not. Each becomes U+FFFD.
 */
function replaceInvalidCharacters(_key: string, value: unknown): unknown {
  return typeof value === 'string'
    ? value.replace(PAIR_OR_INVALID_CHARACTER, (match) => (match.length > 1 ? match : '\ufffd'))
    : value;
}

/** TypeScript accepts a whole record where its data is expected. */
function toFields(data: object): Fields {
  const entries = Object.entries(data).filter(([field]) => !METADATA_FIELDS.has(field));
  return JSON.parse(JSON.stringify(Object.fromEntries(entries), replaceInvalidCharacters));
}

export interface CreatedEdit {
  edit: Edit;
  /** Reverts what `edit` changed on this phone. */
  undoEdit: RecordEdit;
}

function createUndoEdit(
  { entity, id }: Edit,
  before: Change | undefined,
  after: Change,
): RecordEdit {
  const base = after.data && { ...after.data, id };
  return { entity, id, base, data: before?.data ?? null, isUndo: true } as RecordEdit;
}

function getBase(
  formBase: EditBase<EntityName> | undefined,
  visible: Change | undefined,
  id: string,
): Pick<Edit, 'base' | 'isUpdate'> {
  if (formBase === undefined) {
    const base = (visible?.data ?? null) as Fields | null;
    return { base, isUpdate: base !== null };
  }
  return { base: formBase && toFields(formBase), isUpdate: formBase?.id === id };
}

/** Gives each edit its IDs, its time and the values that it was based on. */
export function createEdits(
  createUuid: () => string,
  replica: Replica,
  profileId: string,
  recordEdits: readonly RecordEdit[],
): CreatedEdit[] {
  const madeAt = replica.getServerTime();
  const earlierChanges = new Map<string, Change>();

  return recordEdits.map(({ entity, data, id: editedId, base: formBase, isUndo }) => {
    const id = (data && deriveRecordId(profileId, entity, data)) ?? editedId ?? createUuid();
    const address = { profileId, entity, id };
    const key = getRecordKey(address);
    const visible = earlierChanges.get(key) ?? replica.getVisibleChange(address);
    const { base, isUpdate } = getBase(formBase, visible, id);
    const fields = data && toFields(data);
    const edit: Edit = {
      profileId,
      entity,
      id,
      editId: createUuid(),
      userId: replica.user.id,
      madeAt,
      base,
      data: fields && base && isUpdate ? { ...base, ...keepNestedFields(base, fields) } : fields,
      isUpdate,
      isUndo,
      seenEditId: visible && listRevisions(visible).at(-1)?.editId,
    };
    const change = replica.mergeEdit(visible, edit);
    earlierChanges.set(key, change);
    return { edit, undoEdit: createUndoEdit(edit, visible, change) };
  });
}
