import type { ApiClient } from '@/api/client';
import { ApiError, OFFLINE_CODE } from '@/api/errors';
import { recordError } from '@/storage/errorLog';
import { StorageError } from '@/storage/errors';
import type { UserDatabase } from '@/storage/userDatabase';
import type { DataServices } from '@/types/services';

import { LiveUpdates } from './liveUpdates';
import { SyncScheduler } from './scheduler';
import { Synchronizer } from './synchronizer';

/** A round that takes longer may be stalled, over totals that are out of date. */
const STALL_TIMEOUT_MS = 2000;

/** `outdated`: the server needs a newer app. `unexpected`: a defect of the app itself. */
export type SyncFailure =
  'offline' | 'server' | 'throttled' | 'storage' | 'outdated' | 'unexpected';

export interface SyncActivity {
  isSyncing: boolean;
  /** A sync has succeeded since the app came to the foreground. */
  isUpToDate: boolean;
  isStalled: boolean;
  /** Why the last sync failed; null after a success. */
  failure: SyncFailure | null;
}

export interface SyncEngine {
  start(): void;
  /** Resolves to whether a sync that started after this call succeeded. It never rejects. */
  syncNow(): Promise<boolean>;
  stop(): void;
}

interface EngineOptions {
  services: DataServices;
  database: UserDatabase;
  api: ApiClient;
  token: string;
  onActivity(activity: Partial<SyncActivity>): void;
}

function classifyFailure(error: unknown): SyncFailure {
  if (error instanceof StorageError) return 'storage';
  if (!(error instanceof ApiError)) return 'unexpected';
  if (error.code === 'update_required') return 'outdated';
  if (error.code === 'rate_limited') return 'throttled';
  return error.code === OFFLINE_CODE ? 'offline' : 'server';
}

/** Syncs on start, on a live update, on foreground, on reconnect and on a timer. */
export function createSyncEngine({
  services,
  database,
  api,
  token,
  onActivity,
}: EngineOptions): SyncEngine {
  const synchronizer = new Synchronizer(database, api, services.createUuid);
  let stallTimer: ReturnType<typeof setTimeout> | undefined;
  const scheduler = new SyncScheduler({
    synchronize: () => synchronizer.synchronize(),
    isTransient: (error) => !['outdated', 'unexpected'].includes(classifyFailure(error)),
    onStart() {
      stallTimer = setTimeout(() => onActivity({ isStalled: true }), STALL_TIMEOUT_MS);
      onActivity({ isSyncing: true });
    },
    onFinish(error) {
      clearTimeout(stallTimer);
      const failure = error === null ? null : classifyFailure(error);
      if (failure === 'unexpected') void recordError(services, 'sync', error);
      onActivity({ isSyncing: false, isStalled: false, isUpToDate: failure === null, failure });
    },
  });
  const liveUpdates = new LiveUpdates(services, token, () => void scheduler.requestSync());
  let unsubscribers: (() => void)[] = [];

  function reconnectAndSync(): void {
    onActivity({ isUpToDate: false });
    liveUpdates.connect();
    void scheduler.requestSync();
  }

  return {
    start() {
      if (unsubscribers.length > 0) return;
      reconnectAndSync();
      unsubscribers = [
        services.deviceEvents.subscribeToForeground(reconnectAndSync),
        services.deviceEvents.subscribeToConnectivity((isConnected) =>
          isConnected ? reconnectAndSync() : onActivity({ failure: 'offline' }),
        ),
      ];
    },
    syncNow: () => scheduler.requestSync(),
    stop() {
      for (const unsubscribe of unsubscribers) unsubscribe();
      clearTimeout(stallTimer);
      scheduler.stop();
      liveUpdates.disconnect();
    },
  };
}
