import { createApiClient } from '@/api/client';
import { openStorage } from '@/storage/migrations';
import type { Credentials } from '@/storage/sessionStorage';
import { UserDatabase } from '@/storage/userDatabase';
import { Synchronizer } from '@/sync/synchronizer';
import type { EntityName, SyncedRecord } from '@/types/records';
import type { DataServices } from '@/types/services';
import type { ConflictNotice, Refusal } from '@/types/sync';

import { MemoryKeyValueStore } from '../backend/memoryKeyValueStore';
import type { TestServer } from '../backend/testServer';
import { FaultyNetwork } from './faultyNetwork';

/** The app's real storage and sync code, over a store that can crash and a faulty network. */
export class SimulatedPhone {
  readonly network: FaultyNetwork;
  clockSkew = 0;
  /** At 0 the phone has crashed: no further write reaches its storage until `launch`. */
  remainingWriteCount = Infinity;
  private readonly keyValueStore = new MemoryKeyValueStore();
  private runningApp: { database: UserDatabase; synchronizer: Synchronizer } | undefined;

  constructor(
    private readonly server: TestServer,
    private readonly credentials: Credentials,
    private readonly services: Pick<DataServices, 'createUuid' | 'getTime'>,
  ) {
    this.network = new FaultyNetwork(server.fetch);
    this.keyValueStore.beforeMutation = () => {
      if (this.remainingWriteCount === 0) throw new Error('The phone crashed.');
      this.remainingWriteCount -= 1;
    };
  }

  get app(): { database: UserDatabase; synchronizer: Synchronizer } {
    if (!this.runningApp) throw new Error('SimulatedPhone.app requires a launch.');
    return this.runningApp;
  }

  /** Discards everything in memory. As in the app, the history is not loaded. */
  async launch(): Promise<void> {
    const { user, token } = this.credentials;
    const getTime = (): number => this.services.getTime() + this.clockSkew;
    const ignoreEvent = (): void => undefined;
    this.remainingWriteCount = Infinity;
    const database = new UserDatabase({
      storage: await openStorage(this.keyValueStore),
      user,
      services: { createUuid: this.services.createUuid, getTime },
      onChange: ignoreEvent,
      onProfilePurged: ignoreEvent,
    });
    const api = createApiClient(
      { apiUrl: this.server.apiUrl, fetch: this.network.fetch },
      { token, onUnauthorized: ignoreEvent },
    );
    await database.loadRecentData();
    this.runningApp = {
      database,
      synchronizer: new Synchronizer(database, api, this.services.createUuid),
    };
  }

  listRefusals(): readonly Refusal[] {
    return this.app.database.replica.outbox.listRefusals();
  }

  listNotices(): readonly ConflictNotice[] {
    return this.app.database.replica.checkpoint.conflictNotices;
  }

  listRecords<E extends EntityName>(profileId: string, entity: E): readonly SyncedRecord<E>[] {
    return this.app.database.replica.index.getEntityIndex(profileId, entity)?.listRecords() ?? [];
  }
}
