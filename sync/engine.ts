import type { ApiClient } from '@/api/client';
import { hasErrorCode, OFFLINE_CODE } from '@/api/errors';
import { StorageError } from '@/storage/errors';
import type { UserDatabase } from '@/storage/userDatabase';
import type { DataServices } from '@/types/services';

import { LiveUpdates } from './liveUpdates';
import { SyncScheduler } from './scheduler';
import { Synchronizer } from './synchronizer';

export type SyncFailure = 'offline' | 'server' | 'storage';

export interface SyncActivity {
  isSyncing: boolean;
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
  return hasErrorCode(error, OFFLINE_CODE) ? 'offline' : 'server';
}

/** Syncs on start, on a live update, on foreground, on reconnect and on a timer. */
export function createSyncEngine({
  services,
  database,
  api,
  token,
  onActivity,
}: EngineOptions): SyncEngine {
  const synchronizer = new Synchronizer(database, api, services.getTime);
  const scheduler = new SyncScheduler({
    synchronize: () => synchronizer.synchronize(),
    onStart: () => onActivity({ isSyncing: true }),
    onFinish: (error) =>
      onActivity({ isSyncing: false, failure: error === null ? null : classifyFailure(error) }),
  });
  const liveUpdates = new LiveUpdates(services, token, () => void scheduler.requestSync());
  let unsubscribers: (() => void)[] = [];

  function catchUp(): void {
    liveUpdates.connect();
    void scheduler.requestSync();
  }

  return {
    start() {
      if (unsubscribers.length > 0) return;
      catchUp();
      unsubscribers = [
        services.deviceEvents.subscribeToForeground(catchUp),
        services.deviceEvents.subscribeToConnectivity((isConnected) =>
          isConnected ? catchUp() : onActivity({ failure: 'offline' }),
        ),
      ];
    },
    syncNow: () => scheduler.requestSync(),
    stop() {
      for (const unsubscribe of unsubscribers) unsubscribe();
      scheduler.stop();
      liveUpdates.disconnect();
    },
  };
}
