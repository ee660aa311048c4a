import { getRecordKey } from '@/storage/changes';
import { API_LIMITS } from '@/types/apiLimits';
import type { Change, User, Write, WriteResult } from '@/types/sync';
import { getAgeInYears, toLocalDate } from '@/utils/dates';

import { BackendError, defineRoute } from './routing';
import type { BackendState, StoredProfile } from './state';
import { assertEpoch, isVisible, parseCursor, readPage, UNDATED } from './syncPages';

/** Checks the rules that tests use to provoke a refusal. The server checks every field. */
function assertValidWrite(state: BackendState, write: Write): void {
  if (write.entity === 'profile') {
    if (!write.data) throw new BackendError(422, 'invalid_input');
    const age = getAgeInYears(write.data.birthDate, toLocalDate(state.getTime()));
    if (write.data.relationship === 'self' && age < API_LIMITS.minSelfManagedAge) {
      throw new BackendError(422, 'guardian_required');
    }
  }
  if (
    write.entity === 'food_log' &&
    write.data &&
    !(
      write.data.grams >= API_LIMITS.minPortionGrams &&
      write.data.grams <= API_LIMITS.maxPortionGrams
    )
  ) {
    throw new BackendError(422, 'invalid_input');
  }
}

function createProfileIfNew(state: BackendState, user: User, id: string): void {
  if (id in state.tables.profiles || state.tables.deletedProfileIds.includes(id)) return;
  const ownedProfiles = state
    .listProfiles(user.id)
    .filter(({ roles }) => roles[user.id] === 'owner');
  if (ownedProfiles.length >= API_LIMITS.maxOwnedProfiles)
    throw new BackendError(409, 'profile_limit_reached');
  state.tables.profiles[id] = {
    id,
    sequenceNumber: 0,
    roles: { [user.id]: 'owner' },
    records: {},
    invites: [],
  };
}

function storeChange(
  state: BackendState,
  profile: StoredProfile,
  change: Change,
  filedOn: string,
): void {
  profile.sequenceNumber += 1;
  profile.records[getRecordKey(change)] = {
    sequenceNumber: profile.sequenceNumber,
    filedOn,
    change,
  };
  state.notifyMembers(profile);
}

function storeWrite(
  state: BackendState,
  user: User,
  { baseWriteId, filedOn, ...version }: Write,
  authoredWriteIds?: readonly string[] | null,
): WriteResult {
  const { writeId } = version;
  const profile = state.requireProfile(version.profileId, user);
  const stored = profile.records[getRecordKey(version)];
  const current = stored?.change;
  const isAuthor = authoredWriteIds ? authoredWriteIds.includes(writeId) : !current;
  let enteredBy = current?.enteredBy ?? (isAuthor ? user.id : null);
  const permissions = state.getPermissions(profile, user.id);
  if (!permissions?.canEdit(version.entity, current ?? { enteredBy })) {
    const isRecreation = current?.data === null && version.data !== null;
    if (!isRecreation || !permissions?.canWrite(version.entity)) {
      throw new BackendError(403, 'permission_denied');
    }
    enteredBy = user.id;
  }
  if (!current || (current.writeId === baseWriteId && current.writeId !== writeId)) {
    const change = { ...version, history: version.history ?? null, enteredBy } as Change;
    storeChange(state, profile, change, filedOn ?? UNDATED);
    return { outcome: 'applied', writeId };
  }
  const record = { ...current, enteredBy };
  if (enteredBy !== current.enteredBy) storeChange(state, profile, record, stored.filedOn);
  return record.writeId === writeId
    ? { outcome: 'applied', writeId }
    : { outcome: 'stale', writeId, record };
}

export function applyWrite(
  state: BackendState,
  user: User,
  write: Write,
  authoredWriteIds?: readonly string[] | null,
): WriteResult {
  try {
    assertValidWrite(state, write);
    if (write.entity === 'profile') createProfileIfNew(state, user, write.profileId);
    return storeWrite(state, user, write, authoredWriteIds);
  } catch (error) {
    if (!(error instanceof BackendError)) throw error;
    const stored = state.tables.profiles[write.profileId]?.records[getRecordKey(write)];
    const record = stored && isVisible(state, user.id, stored) ? stored.change : null;
    return {
      outcome: 'refused',
      writeId: write.writeId,
      status: error.status,
      code: error.code,
      fields: {},
      record,
    };
  }
}

export const syncRoutes = [
  defineRoute('post', '/sync', ({ state, user, body }) => {
    assertEpoch(state, body.epoch);
    const cursor = parseCursor(state, body.since);
    const results = body.writes.map((write) =>
      applyWrite(state, user, write, body.authoredWriteIds),
    );
    const page = cursor ? readPage(state, user, cursor) : null;
    const appliedIds = new Set(
      results.flatMap(({ outcome, writeId }) => (outcome === 'applied' ? writeId : [])),
    );
    if (page) page.changes = page.changes.filter(({ writeId }) => !appliedIds.has(writeId));
    return { epoch: state.epoch, results, page };
  }),

  defineRoute('get', '/sync', ({ state, user, query }) =>
    readPage(state, user, parseCursor(state, query.since)),
  ),
];
