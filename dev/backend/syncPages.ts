import { getBundledPermissions } from '@/domain/careTeam/permissions';
import type { PullResponse, User } from '@/types/sync';
import { addDays, toLocalDate } from '@/utils/dates';
import { compareText } from '@/utils/text';

import { BackendError } from './errors';
import type { BackendState, StoredProfile } from './state';

const PAGE_CHANGE_COUNT = 500;
const DAYS_BEFORE_JOINING = 3;
export const UNDATED = '9999-12-31';

type StoredRecord = StoredProfile['records'][string];
type Position = Omit<StoredRecord, 'change'>;

interface Cursor {
  epoch: string;
  sequenceNumbers: Record<string, number>;
  /** A first download covers the versions up to `lastNumber`, latest date first. */
  downloads?: Record<string, Position & { lastNumber: number }>;
}

export function assertEpoch(state: BackendState, epoch: string | null | undefined): void {
  if (epoch && epoch !== state.epoch) throw new BackendError(409, 'epoch_changed');
}

export function parseCursor(state: BackendState, text?: string | null): Cursor | undefined {
  const cursor: Cursor | undefined = text ? JSON.parse(text) : undefined;
  assertEpoch(state, cursor?.epoch);
  return cursor;
}

function compareLatestFirst(left: Position, right: Position): number {
  return compareText(right.filedOn, left.filedOn) || right.sequenceNumber - left.sequenceNumber;
}

/** The server's rule: a role's entities and, without `view_history`, only recent dates. */
export function isVisible(
  state: BackendState,
  userId: string,
  { change, filedOn }: StoredRecord,
): boolean {
  const profile = state.tables.profiles[change.profileId];
  const permissions = profile && state.getPermissions(profile, userId);
  if (!profile || !permissions?.canRead(change.entity)) return false;
  if (permissions.can('view_history')) return true;
  const joinedOn = toLocalDate(state.getTerms(profile, userId).joinedAt);
  const firstDate = addDays(joinedOn, -DAYS_BEFORE_JOINING);
  return [filedOn, ...(change.history?.dates ?? [])].some((date) => date >= firstDate);
}

/** New changes come first, then what first downloads still lack. */
export function readPage(state: BackendState, user: User, since: Cursor | undefined): PullResponse {
  const profiles = state.listProfiles(user.id);
  const sequenceNumbers: Cursor['sequenceNumbers'] = {};
  const downloads: Cursor['downloads'] = {};
  const records: StoredRecord[] = [];
  let hasMore = false;

  /** Returns the last record taken, and whether any are left. */
  function takeRecords(candidates: StoredRecord[]): [StoredRecord | undefined, boolean] {
    const taken = candidates.slice(0, PAGE_CHANGE_COUNT - records.length);
    records.push(...taken);
    hasMore ||= taken.length < candidates.length;
    return [taken.at(-1), taken.length < candidates.length];
  }

  const pendingDownloads = profiles.flatMap((profile) => {
    const { id, sequenceNumber: lastNumber } = profile;
    const lastSeen = since?.sequenceNumbers[id];
    const [last] = takeRecords(
      Object.values(profile.records)
        .filter(({ sequenceNumber }) => sequenceNumber > (lastSeen ?? lastNumber))
        .sort((left, right) => left.sequenceNumber - right.sequenceNumber),
    );
    sequenceNumbers[id] = last?.sequenceNumber ?? lastSeen ?? lastNumber;
    const start = { lastNumber, filedOn: UNDATED, sequenceNumber: lastNumber + 1 };
    const position = lastSeen === undefined ? start : since?.downloads?.[id];
    return position ? [{ profile, position }] : [];
  });

  pendingDownloads.sort((left, right) => compareLatestFirst(left.position, right.position));
  for (const { profile, position } of pendingDownloads) {
    const [last = position, hasRest] = takeRecords(
      Object.values(profile.records)
        .filter((record) => record.sequenceNumber <= position.lastNumber)
        .filter((record) => compareLatestFirst(position, record) < 0)
        .sort(compareLatestFirst),
    );
    const { filedOn, sequenceNumber } = last;
    if (hasRest) downloads[profile.id] = { ...position, filedOn, sequenceNumber };
  }

  return {
    epoch: state.epoch,
    serverTime: state.getTime(),
    cursor: JSON.stringify({ epoch: state.epoch, sequenceNumbers, downloads }),
    hasMore,
    changes: records
      .filter((record) => isVisible(state, user.id, record))
      .map(({ change }) => change),
    downloads: Object.entries(downloads).map(([profileId, { filedOn }]) => ({
      profileId,
      completeFrom: filedOn === UNDATED ? null : addDays(filedOn, 1),
    })),
    profiles: profiles.map((profile) => ({
      id: profile.id,
      role: profile.roles[user.id] ?? 'caregiver',
      permissions: getBundledPermissions(profile.roles[user.id] ?? 'caregiver'),
      data: state.getProfileData(profile),
      members: state.listMembers(profile),
      formerMembers: (profile.formerMembers ?? []).filter(
        ({ userId }) => state.tables.users[userId],
      ),
    })),
  };
}
