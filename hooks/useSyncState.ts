import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { useStores } from '@/context/StoresContext';
import type { DataState } from '@/stores/dataStore';
import type { Refusal } from '@/types/sync';

import { useUserSession } from './useSession';
import { useStorageAction } from './useStorageAction';

export type SyncStatus = 'synced' | 'syncing' | 'pending' | 'offline' | 'failed';

export interface SyncState extends Pick<
  DataState,
  'isSyncing' | 'isStalled' | 'failure' | 'pendingCount' | 'lastPulledAt' | 'refusals'
> {
  status: SyncStatus;
  /** Resolves to whether a sync that started after this call succeeded. It never rejects. */
  syncNow(): Promise<boolean>;
  retryRefusals(refusals: readonly Refusal[]): Promise<unknown>;
  discardRefusals(refusals: readonly Refusal[]): Promise<unknown>;
}

function getSyncStatus({ failure, pendingCount, isUpToDate, isStalled }: DataState): SyncStatus {
  if (failure) return failure === 'offline' ? 'offline' : 'failed';
  if (pendingCount > 0) return 'pending';
  return isUpToDate && !isStalled ? 'synced' : 'syncing';
}

export function useSyncState(): SyncState {
  const session = useUserSession();
  const runStorageAction = useStorageAction();
  const state = useStore(
    useStores().data,
    useShallow((data) => {
      const { isSyncing, isStalled, failure, pendingCount, lastPulledAt, refusals } = data;
      return {
        status: getSyncStatus(data),
        isSyncing,
        isStalled,
        failure,
        pendingCount,
        lastPulledAt,
        refusals,
      };
    }),
  );
  const actions = useMemo(
    () => ({
      syncNow: () => session.syncNow(),
      retryRefusals: (refusals: readonly Refusal[]) =>
        runStorageAction(session.retryRefusals(refusals)),
      discardRefusals: (refusals: readonly Refusal[]) =>
        runStorageAction(session.discardRefusals(refusals)),
    }),
    [session, runStorageAction],
  );
  return { ...state, ...actions };
}
