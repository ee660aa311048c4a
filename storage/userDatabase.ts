import type { RecordEdit } from '@/types/records';
import type { DataServices } from '@/types/services';
import type { Change, User } from '@/types/sync';
import { addDays, toLocalDate } from '@/utils/dates';

import { addRefusal, checkpointSchema, EMPTY_CHECKPOINT } from './checkpoint';
import { getKeyLowerBound } from './confirmedRecords';
import { createChanges } from './createChanges';
import { AccessEndedError } from './errors';
import {
  CHECKPOINT_KEY,
  DATED_RECORDS_PREFIX,
  getUserPrefix,
  LOCAL_STATE_PREFIX,
  OUTBOX_PREFIX,
  UNDATED_RECORDS_PREFIX,
} from './keys';
import { LocalState, type LocalStateDefinition } from './localState';
import { Outbox } from './outbox';
import { Replica } from './replica';
import { parseStoredJson, type ScopedStore } from './scopedStore';
import { SerialQueue } from './serialQueue';

/** The days before today whose records load before the first paint. The rest is the history. */
export const LAUNCH_DAY_COUNT = 7;
/** Small enough that parsing one batch does not stall an animation. */
const HISTORY_BATCH_KEY_COUNT = 7;

export interface DatabaseOptions {
  storage: ScopedStore;
  user: User;
  services: Pick<DataServices, 'createUuid' | 'getTime'>;
  onChange(): void;
  onProfilePurged(profileId: string): void;
}

/** Keeps one user's replica in the key-value store. Its mutations run one at a time. */
export class UserDatabase {
  readonly replica: Replica;
  readonly localState: LocalState;
  isHistoryLoaded = false;

  private readonly store: ScopedStore;
  private readonly queue = new SerialQueue();
  /** The dated partitions that sort before this key are the history. */
  private readonly firstRecentKey: string;
  private historyKeys: string[] | undefined;
  private isClosed = false;

  constructor(private readonly options: DatabaseOptions) {
    this.store = options.storage.createScope(getUserPrefix(options.user.id));
    this.replica = new Replica(options.user, new Outbox(this.store));
    this.localState = new LocalState(this.store);
    const today = toLocalDate(options.services.getTime());
    this.firstRecentKey = getKeyLowerBound(addDays(today, -LAUNCH_DAY_COUNT));
  }

  /** Loads what the first screen needs: all but the dated records of earlier weeks. */
  async loadRecentData(): Promise<void> {
    const { replica, store } = this;
    const time = this.options.services.getTime();
    const keys = await store.listKeys(this.firstRecentKey);
    const filterKeys = (prefix: string): string[] => keys.filter((key) => key.startsWith(prefix));

    replica.checkpoint =
      parseStoredJson(await store.readValue(CHECKPOINT_KEY), checkpointSchema) ?? EMPTY_CHECKPOINT;
    for (const writeId of await replica.outbox.loadEntries(filterKeys(OUTBOX_PREFIX))) {
      const refusal = {
        writeId,
        code: 'unreadable_write',
        refusedAt: time,
        entity: null,
        change: null,
      };
      replica.checkpoint = addRefusal(replica.checkpoint, refusal);
    }
    await this.localState.loadEntries(filterKeys(LOCAL_STATE_PREFIX));
    await this.loadPartitions([
      ...filterKeys(DATED_RECORDS_PREFIX),
      ...filterKeys(UNDATED_RECORDS_PREFIX),
    ]);
    replica.refreshIndex(replica.outbox.listPendingChanges());
  }

  /** Must finish before sync starts, so that a pulled change finds the version it replaces. */
  async loadHistory(): Promise<void> {
    if (this.isHistoryLoaded) return;
    const keys = (this.historyKeys ??= await this.store.listKeys(
      DATED_RECORDS_PREFIX,
      this.firstRecentKey,
    ));
    while (keys.length > 0) {
      await this.runTask(async () => {
        await this.loadPartitions(keys.slice(0, HISTORY_BATCH_KEY_COUNT));
        keys.splice(0, HISTORY_BATCH_KEY_COUNT);
      });
    }
    await this.updateReplica(() => {
      this.isHistoryLoaded = true;
    });
  }

  /** Queues all of `edits` or, if it rejects, none of them. */
  saveEdits(
    profileId: string,
    edits: readonly RecordEdit[],
    { createsProfile = false } = {},
  ): Promise<Change[]> {
    const { replica } = this;
    const { services, user } = this.options;
    return this.runMutation(async () => {
      if (!createsProfile) this.assertAccess(profileId);
      const changes = createChanges({ ...services, replica, userId: user.id }, profileId, edits);
      await replica.outbox.appendEntry({
        changes,
        createdProfileId: createsProfile ? profileId : null,
      });
      replica.refreshIndex(changes);
      return changes;
    });
  }

  updateLocalState<T>(
    definition: LocalStateDefinition<T>,
    profileId: string | null,
    update: (value: T) => T,
  ): Promise<void> {
    return this.runMutation(() => {
      if (definition.scope === 'profile') this.assertAccess(profileId);
      const value = update(this.localState.getValue(definition, profileId));
      return this.localState.setValue(definition, profileId, value);
    });
  }

  /** Changes the replica in memory. `flushReplica` stores the result. */
  updateReplica(update: (replica: Replica) => void): Promise<void> {
    return this.runMutation(() => update(this.replica));
  }

  flushReplica(): Promise<void> {
    return this.runTask(() => this.writeReplica());
  }

  /** Call after a pull, whose cursor no longer covers these profiles. */
  async purgeInaccessibleProfiles(): Promise<void> {
    for (const profileId of this.replica.listInaccessibleProfileIds()) {
      await this.runMutation(async () => {
        // If a crash left the old cursor, rejoining the profile would skip its purged records.
        await this.store.writeJson(CHECKPOINT_KEY, this.replica.checkpoint);
        await this.localState.removeProfile(profileId);
        this.options.onProfilePurged(profileId);
        this.replica.removeProfile(profileId, this.options.services.getTime());
        await this.writeReplica();
      });
    }
  }

  /** Resolves when the earlier mutations have ended. Later ones reject. */
  close(): Promise<void> {
    return this.queue.runTask(() => {
      this.isClosed = true;
    });
  }

  /** After a crash between these steps, the phone pulls or pushes the same changes again. */
  private async writeReplica(): Promise<void> {
    await this.replica.confirmedRecords.flushPartitions(async (entries, emptyKeys) => {
      await this.store.writeEntries(entries);
      await this.store.removeKeys(emptyKeys);
    });
    await this.store.writeJson(CHECKPOINT_KEY, this.replica.checkpoint);
    await this.replica.outbox.removeSettledEntries();
  }

  private async loadPartitions(keys: readonly string[]): Promise<void> {
    for (const entry of await this.store.readEntries(keys)) {
      const changes = this.replica.confirmedRecords.loadPartition(entry);
      if (changes) this.replica.refreshIndex(changes);
      else await this.discardPartition(entry[0]);
    }
  }

  /** The server holds every confirmed record, so a pull from the start replaces the partition. */
  private async discardPartition(key: string): Promise<void> {
    this.replica.updateCheckpoint({ cursor: null });
    await this.store.writeJson(CHECKPOINT_KEY, this.replica.checkpoint);
    await this.store.removeKeys([key]);
  }

  private assertAccess(profileId: string | null): void {
    if (profileId === null || !this.replica.hasAccess(profileId)) {
      throw new AccessEndedError(`The user has no access to profile ${profileId}.`);
    }
  }

  private runTask<T>(task: () => Promise<T> | T): Promise<T> {
    return this.queue.runTask(() => {
      if (this.isClosed) throw new AccessEndedError('The database is closed.');
      return task();
    });
  }

  private runMutation<T>(mutation: () => Promise<T> | T): Promise<T> {
    return this.runTask(async () => {
      try {
        return await mutation();
      } finally {
        this.options.onChange();
      }
    });
  }
}
