import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { useStores } from '@/context/StoresContext';
import type { DataState } from '@/stores/dataStore';

import { useUserSession } from './useSession';
import { useStorageAction } from './useStorageAction';

export type SyncStatus = 'synced' | 'pending' | 'offline' | 'failed';

export interface SyncState extends Pick<
  DataState,
  'isSyncing' | 'failure' | 'pendingCount' | 'lastPulledAt' | 'refusals'
> {
  status: SyncStatus;
  /** Resolves to whether a sync that started after this call succeeded. It never rejects. */
  syncNow(): Promise<boolean>;
  dismissRefusals(): Promise<unknown>;
}

function getSyncStatus({ failure, pendingCount }: DataState): SyncStatus {
  if (failure) return failure === 'offline' ? 'offline' : 'failed';
  return pendingCount > 0 ? 'pending' : 'synced';
}

export function useSyncState(): SyncState {
  const session = useUserSession();
  const runStorageAction = useStorageAction();
  const state = useStore(
    useStores().data,
    useShallow((data) => {
      const { isSyncing, failure, pendingCount, lastPulledAt, refusals } = data;
      return {
        status: getSyncStatus(data),
        isSyncing,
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
      dismissRefusals: () => runStorageAction(session.dismissRefusals()),
    }),
    [session, runStorageAction],
  );
  return { ...state, ...actions };
}
