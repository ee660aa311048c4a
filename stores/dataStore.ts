import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { isDownloaded } from '@/storage/checkpoint';
import type { LocalStateDefinition } from '@/storage/localState';
import type { Collection } from '@/storage/partitionKeys';
import { RecordIndex } from '@/storage/recordIndex';
import type { Replica } from '@/storage/replica';
import { LAUNCH_DAY_COUNT, type UserDatabase } from '@/storage/userDatabase';
import type { SyncActivity } from '@/sync/engine';
import type { DateSpan, LocalDate } from '@/types/dates';
import type { Profile } from '@/types/records';
import type { AccessibleProfile, ConflictNotice, Refusal } from '@/types/sync';
import { addDays, toLocalDate } from '@/utils/dates';
import { isJsonEqual } from '@/utils/isJsonEqual';

export const ACTIVE_PROFILE_ID: LocalStateDefinition<string | null> = {
  name: 'activeProfileId',
  scope: 'user',
  schema: z.string().nullable(),
  defaultValue: null,
};

/** What screens read of the signed-in user's data. It is republished after every mutation. */
export interface DataState extends SyncActivity {
  /** Mutable, but each list that it returns is immutable: select lists, not the index. */
  index: RecordIndex;
  profiles: readonly AccessibleProfile[];
  activeProfile: AccessibleProfile | null;
  /** After a restore, the shared profiles that stay hidden until their owner confirms the user. */
  pausedProfiles: readonly Profile[];
  /** Whether a collection's stored records are in `index`. Without `span`, asks about all dates. */
  isHistoryLoaded(collection: Collection, span?: DateSpan): boolean;
  /** No profile can open yet, because the first pull has not brought its recent records. */
  isDownloading: boolean;
  /** By ID, the profiles whose first download is unfinished, and the date they are complete from. */
  downloads: Readonly<Record<string, LocalDate | null>>;
  conflictNotices: readonly ConflictNotice[];
  pendingCount: number;
  lastPulledAt: number | null;
  refusals: readonly Refusal[];
}

export type DataStore = StoreApi<DataState>;

export function createDataStore(): DataStore {
  return createStore<DataState>(() => ({
    index: new RecordIndex(),
    profiles: [],
    activeProfile: null,
    pausedProfiles: [],
    isHistoryLoaded: () => false,
    downloads: {},
    conflictNotices: [],
    isUpToDate: false,
    isStalled: false,
    isDownloading: true,
    pendingCount: 0,
    lastPulledAt: null,
    refusals: [],
    isSyncing: false,
    failure: null,
  }));
}

/** Every pull rebuilds the memberships; an equal value keeps its identity, to spare renders. */
function reuseIfEqual<T>(value: T, previous: T | undefined): T {
  return previous !== undefined && isJsonEqual(value, previous) ? previous : value;
}

/** A profile opens once its plan, targets, medications and last week have arrived. */
function hasRecentRecords(replica: Replica, profileId: string): boolean {
  if (isDownloaded(replica.checkpoint.downloads, profileId)) return true;
  const today = toLocalDate(replica.getServerTime());
  const span = { from: addDays(today, -LAUNCH_DAY_COUNT), to: today };
  return isDownloaded(replica.checkpoint.downloads, profileId, span);
}

function listProfiles(
  replica: Replica,
  previous: readonly AccessibleProfile[],
): readonly AccessibleProfile[] {
  const profiles = replica
    .listMemberships()
    .flatMap(({ id, ...membership }) => {
      const profile = replica.index.getEntityIndex(id, 'profile')?.getRecord(id);
      if (!profile || !hasRecentRecords(replica, id)) return [];
      return [
        reuseIfEqual(
          { ...profile, ...membership },
          previous.find((other) => other.id === id),
        ),
      ];
    })
    .sort(
      (left, right) =>
        left.displayName.localeCompare(right.displayName) || left.id.localeCompare(right.id),
    );
  return reuseIfEqual<readonly AccessibleProfile[]>(profiles, previous);
}

function listPausedProfiles(replica: Replica): readonly Profile[] {
  return replica.checkpoint.pendingRestores
    .filter(({ profileId }) => !replica.hasAccess(profileId))
    .flatMap(
      ({ profileId }) =>
        replica.index.getEntityIndex(profileId, 'profile')?.getRecord(profileId) ?? [],
    );
}

export function publishDatabase(store: DataStore, database: UserDatabase): void {
  const { replica, localState } = database;
  const previous = store.getState();
  const { downloads, lastPulledAt, conflictNotices } = replica.checkpoint;
  const profiles = listProfiles(replica, previous.profiles);
  const findProfile = (profileId: string | null | undefined): AccessibleProfile | undefined =>
    profiles.find(({ id }) => id === profileId);

  store.setState({
    index: replica.index,
    profiles,
    // Without a stored choice, a profile that arrives by sync must not displace the one on screen.
    activeProfile:
      findProfile(localState.getValue(ACTIVE_PROFILE_ID, null)) ??
      findProfile(previous.activeProfile?.id) ??
      profiles[0] ??
      null,
    pausedProfiles: reuseIfEqual(listPausedProfiles(replica), previous.pausedProfiles),
    isHistoryLoaded: (collection, span) => database.isHistoryLoaded(collection, span),
    isDownloading:
      profiles.length === 0 && (lastPulledAt === null || Object.keys(downloads).length > 0),
    downloads: reuseIfEqual(downloads, previous.downloads),
    conflictNotices,
    pendingCount: replica.outbox.pendingCount,
    lastPulledAt,
    refusals: replica.outbox.listRefusals(),
  });
}
