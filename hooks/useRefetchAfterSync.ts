import { useEffect } from 'react';

import { useSyncState } from './useSyncState';

/** Keeps a query as fresh as the synced data: the server prompts a pull when its subject changes. */
export function useRefetchAfterSync(refetch: () => unknown): void {
  const { lastPulledAt } = useSyncState();
  useEffect(() => void refetch(), [refetch, lastPulledAt]);
}
