import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { LocalStateDefinition } from '@/storage/localState';
import { RecordIndex } from '@/storage/recordIndex';
import type { Replica } from '@/storage/replica';
import type { UserDatabase } from '@/storage/userDatabase';
import type { SyncActivity } from '@/sync/engine';
import type { AccessibleProfile, Refusal } from '@/types/sync';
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
  isHistoryLoaded: boolean;
  /** The first pull is part-way, or has not started and no profile was created on this phone. */
  isDownloading: boolean;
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
    isHistoryLoaded: false,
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

function listProfiles(
  replica: Replica,
  previous: readonly AccessibleProfile[],
): readonly AccessibleProfile[] {
  const profiles = replica
    .listMemberships()
    .flatMap(({ id, ...membership }) => {
      const profile = replica.index.getEntityIndex(id, 'profile')?.getRecord(id);
      if (!profile) return [];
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

export function publishDatabase(
  store: DataStore,
  { replica, localState, isHistoryLoaded }: UserDatabase,
): void {
  const previous = store.getState();
  const { cursor, lastPulledAt, refusals } = replica.checkpoint;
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
    isHistoryLoaded,
    isDownloading: lastPulledAt === null && (cursor !== null || profiles.length === 0),
    pendingCount: replica.outbox.pendingCount,
    lastPulledAt,
    refusals,
  });
}
