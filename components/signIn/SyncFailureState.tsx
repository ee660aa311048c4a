import type { ReactElement, ReactNode } from 'react';

import { ApiError, OFFLINE_CODE, SERVER_ERROR_CODE } from '@/api/errors';
import { FailureState } from '@/components/ui';
import { useSyncState } from '@/hooks/useSyncState';

const FAILURE_CODES: Record<string, string> = { offline: OFFLINE_CODE, storage: 'storage_failed' };

interface SyncFailureStateProps {
  offlineMessage: string;
  children?: ReactNode;
}

/** Says why the download that a screen waits for has stopped. */
export function SyncFailureState(props: SyncFailureStateProps): ReactElement {
  const { failure, isSyncing, syncNow } = useSyncState();
  const error = new ApiError(FAILURE_CODES[failure ?? ''] ?? SERVER_ERROR_CODE, 0);
  return <FailureState {...props} error={error} isRetrying={isSyncing} onRetry={syncNow} />;
}
