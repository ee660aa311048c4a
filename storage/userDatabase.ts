import type { DateSpan } from '@/types/dates';
import type { RecordEdit } from '@/types/records';
import type { DataServices } from '@/types/services';
import type { Change, Edit, User } from '@/types/sync';
import { addDays, toLocalDate } from '@/utils/dates';

import { findRecordDate, listFiledDates } from './changes';
import { checkpointSchema, EMPTY_CHECKPOINT } from './checkpoint';
import { type CreatedEdit, createEdits } from './createEdits';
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
import type { Collection } from './partitionKeys';
import { type FiledDates, PartitionLoader } from './partitionLoader';
import { Replica } from './replica';
import { parseStoredJson, type ScopedStore } from './scopedStore';
import { SerialQueue } from './serialQueue';

/** The days before today whose records load before the first paint. The rest is the history. */
export const LAUNCH_DAY_COUNT = 7;
/** Small enough that parsing one batch does not stall an animation or delay a save. */
const HISTORY_BATCH_KEY_COUNT = 16;

export interface DatabaseOptions {
  storage: ScopedStore;
  user: User;
  services: Pick<DataServices, 'createUuid' | 'getTime'>;
  onChange(): void;
  onProfilePurged(profileId: string): void;
}

function locateEdit(profileId: string, { entity, base, data }: Edit | RecordEdit): FiledDates {
  const dates = [base ?? null, data].flatMap((side) => findRecordDate(entity, side) ?? []);
  return { profileId, entity, dates };
}

/** Keeps one user's replica in the key-value store. Its mutations run one at a time. */
export class UserDatabase {
  readonly replica: Replica;
  readonly localState: LocalState;

  private readonly store: ScopedStore;
  private readonly loader: PartitionLoader;
  private readonly queue = new SerialQueue();
  private isClosed = false;

  constructor(private readonly options: DatabaseOptions) {
    const { storage, user, services } = options;
    this.store = storage.createScope(getUserPrefix(user.id));
    this.replica = new Replica(user, new Outbox(this.store), services.getTime);
    this.localState = new LocalState(this.store);
    const firstRecentDate = addDays(toLocalDate(services.getTime()), -LAUNCH_DAY_COUNT);
    this.loader = new PartitionLoader(this.store, this.replica, firstRecentDate);
  }

  /** Loads what the first screen needs: all but the dated records of earlier weeks. */
  async loadRecentData(): Promise<void> {
    const { replica, store, loader } = this;
    const keys = await store.listKeys(loader.firstRecentKey);
    const filterKeys = (prefix: string): string[] => keys.filter((key) => key.startsWith(prefix));

    replica.checkpoint =
      parseStoredJson(await store.readValue(CHECKPOINT_KEY), checkpointSchema) ?? EMPTY_CHECKPOINT;
    await replica.outbox.loadEntries(filterKeys(OUTBOX_PREFIX));
    await this.localState.loadEntries(filterKeys(LOCAL_STATE_PREFIX));
    await loader.loadKeys([DATED_RECORDS_PREFIX, UNDATED_RECORDS_PREFIX].flatMap(filterKeys));
    await this.showEdits([...replica.outbox.getPendingEdits()]);
  }

  /** Without `span`, asks about every date. */
  isHistoryLoaded(collection: Collection, span?: DateSpan): boolean {
    return this.loader.isLoaded(collection, span);
  }

  /** Loads one profile's records of one entity. Without `span`, loads every date. */
  async loadHistory(collection: Collection, span?: DateSpan): Promise<void> {
    if (this.loader.isLoaded(collection, span)) return;
    await this.loadInBatches(await this.loader.listSpanKeys(collection, span));
    await this.runMutation(() => this.loader.markLoaded(collection, span));
  }

  async loadAllHistory(): Promise<void> {
    if (this.loader.isEverythingLoaded) return;
    await this.loadInBatches(await this.loader.listHistoryKeys());
    await this.runMutation(() => void (this.loader.isEverythingLoaded = true));
  }

  /** Queues all of `recordEdits` or, if it rejects, none of them. */
  async saveEdits(
    profileId: string,
    recordEdits: readonly RecordEdit[],
    { createsProfile = false } = {},
  ): Promise<CreatedEdit[]> {
    const { replica, loader } = this;
    for (const { entity, id = '', data, base } of recordEdits) {
      // A deletion by ID alone names no date.
      if (data || base || replica.getVisibleChange({ profileId, entity, id })) continue;
      await this.loadHistory({ profileId, entity });
    }
    return this.runMutation(async () => {
      if (!createsProfile) this.assertAccess(profileId);
      await loader.loadDates(recordEdits.map((edit) => locateEdit(profileId, edit)));
      const created = createEdits(
        this.options.services.createUuid,
        replica,
        profileId,
        recordEdits,
      );
      const edits = created.map(({ edit }) =>
        createsProfile && edit.entity === 'profile' ? { ...edit, createsProfile } : edit,
      );
      await replica.outbox.appendEdits(edits);
      replica.refreshIndex(edits);
      return created;
    });
  }

  /** Stores edits that already have their `refusalCode`. */
  keepRefusedEdits(edits: readonly Edit[]): Promise<void> {
    return this.runMutation(() => this.replica.outbox.appendEdits(edits));
  }

  retryRefusedEdits(edits: readonly Edit[]): Promise<void> {
    return this.runMutation(async () => {
      for (const edit of edits) this.replica.outbox.setRefusalCode(edit, undefined);
      await this.showEdits(edits);
      await this.writeReplica();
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

  /**
   * Changes the replica in memory; `flushReplica` stores the result. `incomingChanges` are the
   * versions that `update` may confirm, whose partitions are loaded first.
   */
  updateReplica(
    update: (replica: Replica) => void,
    incomingChanges: readonly Change[] = [],
  ): Promise<void> {
    return this.runMutation(async () => {
      await this.loader.loadDates(
        incomingChanges.map((change) => ({ ...change, dates: listFiledDates(change) })),
      );
      update(this.replica);
    });
  }

  flushReplica(): Promise<void> {
    return this.runTask(() => this.writeReplica());
  }

  /** Call after a pull, whose cursor no longer covers the profile. */
  purgeProfile(profileId: string): Promise<void> {
    return this.runMutation(async () => {
      // If a crash left the old cursor, rejoining the profile would skip its purged records.
      await this.store.writeJson(CHECKPOINT_KEY, this.replica.checkpoint);
      await this.localState.removeProfile(profileId);
      const historyKeys = await this.loader.listHistoryKeys();
      await this.store.removeKeys(historyKeys.filter((key) => key.includes(profileId)));
      this.options.onProfilePurged(profileId);
      this.replica.removeProfile(profileId);
      await this.writeReplica();
    });
  }

  /** Resolves when the earlier mutations have ended. Later ones reject. */
  close(): Promise<void> {
    return this.queue.runTask(() => {
      this.isClosed = true;
    });
  }

  /** After a crash between these steps, the phone pulls or pushes the same changes again. */
  private async writeReplica(): Promise<void> {
    await this.replica.confirmedRecords.flushPartitions(this.store);
    await this.store.writeJson(CHECKPOINT_KEY, this.replica.checkpoint);
    await this.replica.outbox.flushEntries();
  }

  private async showEdits(edits: readonly Edit[]): Promise<void> {
    await this.loader.loadDates(edits.map((edit) => locateEdit(edit.profileId, edit)));
    this.replica.refreshIndex(edits);
  }

  private async loadInBatches(keys: readonly string[]): Promise<void> {
    for (let start = 0; start < keys.length; start += HISTORY_BATCH_KEY_COUNT) {
      const batch = keys.slice(start, start + HISTORY_BATCH_KEY_COUNT);
      await this.runTask(() => this.loader.loadKeys(batch));
    }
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
