import { z } from 'zod';

import type { Change, RecordAddress, RecordHistory } from '@/types/sync';
import { isJsonEqual } from '@/utils/isJsonEqual';

import { getRecordKey } from './changes';
import { getPartitionKey } from './partitionKeys';
import { parseStoredJson, type ScopedStore, type StoredEntry } from './scopedStore';

/** Checks the envelope. `readRecordData` checks the data, when it is shown. */
const partitionSchema = z.array(
  z.object({
    id: z.string(),
    writeId: z.string(),
    updatedAt: z.number(),
    enteredBy: z.string().nullable(),
    data: z.custom<object | null>((value) => typeof value === 'object'),
    history: z.custom<RecordHistory | null>((value) => typeof value === 'object').default(null),
  }),
);

/** The key names the profile and the entity, so the value does not repeat them. */
function serializePartition(changes: Iterable<Change>): string {
  return JSON.stringify(
    Array.from(changes, ({ id, writeId, updatedAt, enteredBy, data, history }) => ({
      id,
      writeId,
      updatedAt,
      enteredBy,
      data,
      history: history ?? undefined,
    })),
  );
}

function parsePartition([key, text]: StoredEntry): Change[] | undefined {
  const [profileId, entity] = key.split('/').slice(-2);
  return parseStoredJson(text, partitionSchema)?.map(
    (version) => Object.assign(version, { profileId, entity }) as Change,
  );
}

/** The latest version that the server confirmed of each loaded record, tombstones included. */
export class ConfirmedRecords {
  private readonly changes = new Map<string, Change>();
  private readonly partitions = new Map<string, Set<Change>>();
  /** The partitions that differ from their stored value. */
  private readonly dirtyKeys = new Set<string>();

  getChange(address: RecordAddress): Change | undefined {
    return this.changes.get(getRecordKey(address));
  }

  listChanges(): Change[] {
    return [...this.changes.values()];
  }

  /**
   * Returns the partition's changes. Returns undefined if its value is corrupt, or was filed by a
   * release that did not know its entity to be dated.
   */
  loadPartition([key, text]: StoredEntry): Change[] | undefined {
    const changes = parsePartition([key, text]);
    if (!changes || (changes[0] && getPartitionKey(changes[0]) !== key)) return undefined;
    for (const change of changes) {
      // A crash while a record moves between partitions leaves an earlier version in one of them.
      const isOutdated = (this.getChange(change)?.updatedAt ?? -1) >= change.updatedAt;
      if (isOutdated) this.dirtyKeys.add(key);
      else this.insertChange(change, key);
    }
    return changes;
  }

  /** The partitions of all of `listFiledDates(change)` must be loaded. */
  setChange(change: Change): void {
    // The pull after a long upload returns every uploaded version.
    if (isJsonEqual(change, this.getChange(change))) return;
    const key = getPartitionKey(change);
    this.insertChange(change, key);
    this.dirtyKeys.add(key);
  }

  removeProfile(profileId: string): void {
    for (const [key, partition] of this.partitions) {
      if (!key.includes(profileId)) continue;
      for (const change of partition) this.changes.delete(getRecordKey(change));
      partition.clear();
      this.dirtyKeys.add(key);
    }
  }

  /** The partitions stay dirty if it rejects. */
  async flushPartitions(store: ScopedStore): Promise<void> {
    const entries: StoredEntry[] = [];
    const emptyKeys: string[] = [];
    for (const key of this.dirtyKeys) {
      const partition = this.partitions.get(key);
      if (partition?.size) entries.push([key, serializePartition(partition)]);
      else emptyKeys.push(key);
    }
    await store.writeEntries(entries);
    await store.removeKeys(emptyKeys);
    this.dirtyKeys.clear();
  }

  private insertChange(change: Change, key: string): void {
    const recordKey = getRecordKey(change);
    const current = this.changes.get(recordKey);
    if (current) {
      const currentKey = getPartitionKey(current);
      this.partitions.get(currentKey)?.delete(current);
      this.dirtyKeys.add(currentKey);
    }
    this.changes.set(recordKey, change);
    this.partitions.set(key, (this.partitions.get(key) ?? new Set<Change>()).add(change));
  }
}
