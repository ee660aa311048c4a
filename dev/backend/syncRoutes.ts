import { getBundledPermissions } from '@/domain/careTeam/permissions';
import { getRecordKey, isNewerVersion } from '@/storage/changes';
import { API_LIMITS } from '@/types/apiLimits';
import type { Change, User, Write, WriteResult } from '@/types/sync';
import { getAgeInYears, toLocalDate } from '@/utils/dates';

import { BackendError, defineRoute } from './routing';
import type { BackendState, StoredProfile } from './state';

const PAGE_CHANGE_COUNT = 500;

interface Cursor {
  epoch: string;
  sequenceNumbers: Record<string, number>;
}

function assertEpoch(state: BackendState, epoch: string | null | undefined): void {
  if (epoch && epoch !== state.epoch) throw new BackendError(409, 'epoch_changed');
}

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

function storeChange(state: BackendState, profile: StoredProfile, change: Change): void {
  profile.sequenceNumber += 1;
  profile.records[getRecordKey(change)] = { sequenceNumber: profile.sequenceNumber, change };
  state.notifyMembers(profile);
}

function storeWrite(
  state: BackendState,
  user: User,
  write: Write,
  authoredWriteIds?: readonly string[] | null,
): WriteResult {
  const { writeId } = write;
  const profile = state.requireProfile(write.profileId, user);
  const current = profile.records[getRecordKey(write)]?.change;
  const isAuthor = authoredWriteIds ? authoredWriteIds.includes(writeId) : !current;
  const enteredBy = current?.enteredBy ?? (isAuthor ? user.id : null);
  const winner = current && !isNewerVersion(write, current) ? current : write;
  const record = { ...winner, enteredBy } as Change;
  if (winner !== current || enteredBy !== current.enteredBy) storeChange(state, profile, record);
  return record.writeId === writeId
    ? { outcome: 'applied', writeId }
    : { outcome: 'superseded', writeId, record };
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
    const profile = state.tables.profiles[write.profileId];
    const record =
      (profile?.roles[user.id] && profile.records[getRecordKey(write)]?.change) ?? null;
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
    const results = body.writes.map((write) =>
      applyWrite(state, user, write, body.authoredWriteIds),
    );
    return { epoch: state.epoch, serverTime: state.getTime(), results };
  }),

  defineRoute('get', '/sync', ({ state, user, query }) => {
    const since: Cursor | undefined = query.since ? JSON.parse(query.since) : undefined;
    assertEpoch(state, since?.epoch);
    const profiles = state.listProfiles(user.id);
    const cursor: Cursor = { epoch: state.epoch, sequenceNumbers: {} };
    const changes: Change[] = [];
    let hasMore = false;

    for (const profile of profiles) {
      const lastSeen = since?.sequenceNumbers[profile.id] ?? 0;
      const unseenRecords = Object.values(profile.records)
        .filter(({ sequenceNumber }) => sequenceNumber > lastSeen)
        .sort((left, right) => left.sequenceNumber - right.sequenceNumber);
      const page = unseenRecords.slice(0, PAGE_CHANGE_COUNT - changes.length);
      changes.push(...page.map(({ change }) => change));
      cursor.sequenceNumbers[profile.id] = page.at(-1)?.sequenceNumber ?? lastSeen;
      hasMore ||= page.length < unseenRecords.length;
    }

    return {
      epoch: state.epoch,
      serverTime: state.getTime(),
      cursor: JSON.stringify(cursor),
      hasMore,
      changes,
      profiles: profiles.map((profile) => ({
        id: profile.id,
        role: profile.roles[user.id] ?? 'caregiver',
        permissions: getBundledPermissions(profile.roles[user.id] ?? 'caregiver'),
        data: state.getProfileData(profile),
        members: state.listMembers(profile),
      })),
    };
  }),
];
