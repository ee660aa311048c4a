import { z } from 'zod';

import type { LocalDate } from '@/types/dates';
import type { EntityName } from '@/types/records';
import type { Change } from '@/types/sync';
import { MILLISECONDS_PER_DAY, toDayNumber } from '@/utils/dates';

import { changeSchema, getRecordKey, isNewerVersion, type RecordAddress } from './changes';
import { getRecordDate, isDatedEntity } from './entities';
import { DATED_RECORDS_PREFIX, UNDATED_RECORDS_PREFIX } from './keys';
import { parseStoredJson, type StoredEntry } from './scopedStore';

/** At ten logs a day, a partition stays under 64 KB even with the longest names. */
export const PARTITION_DAY_COUNT = 4;
const PERIOD_DIGIT_COUNT = 6;
const partitionSchema = z.array(changeSchema);

/** The period's number is padded, so that the keys sort by date. */
function getPeriodPrefix(dayNumber: number): string {
  const period = String(Math.floor(dayNumber / PARTITION_DAY_COUNT));
  return `${DATED_RECORDS_PREFIX}${period.padStart(PERIOD_DIGIT_COUNT, '0')}/`;
}

/** Dated records are partitioned by period; the others by the first hex digit of their ID. */
function getPartitionKey({ profileId, entity, id, updatedAt, data }: Change): string {
  const suffix = `${profileId}/${entity}`;
  if (!isDatedEntity(entity)) return `${UNDATED_RECORDS_PREFIX}${id.charAt(0)}/${suffix}`;
  // A tombstone has no contents, so the time of the deletion stands in for its date.
  const date = data && getRecordDate<EntityName>(entity, data);
  return getPeriodPrefix(date ? toDayNumber(date) : updatedAt / MILLISECONDS_PER_DAY) + suffix;
}

/** A dated partition whose key sorts before the result holds only dates before `date`. */
export function getKeyLowerBound(date: LocalDate): string {
  return getPeriodPrefix(toDayNumber(date));
}

/** The latest version of each record that the server is known to hold, tombstones included. */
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

  /** Returns the partition's changes, or undefined if its stored value is corrupt. */
  loadPartition([key, text]: StoredEntry): Change[] | undefined {
    const changes = parseStoredJson(text, partitionSchema);
    for (const change of changes ?? []) {
      // A crash while a record moves between partitions leaves a stale copy in one of them.
      if (!this.insertChange(change, key)) this.dirtyKeys.add(key);
    }
    return changes;
  }

  applyChange(change: Change): void {
    const key = getPartitionKey(change);
    if (this.insertChange(change, key)) this.dirtyKeys.add(key);
  }

  removeProfile(profileId: string): void {
    for (const [key, partition] of this.partitions) {
      if (!key.includes(profileId)) continue;
      for (const change of partition) this.changes.delete(getRecordKey(change));
      partition.clear();
      this.dirtyKeys.add(key);
    }
  }

  /** Passes the dirty partitions to `write`. They stay dirty if it rejects. */
  async flushPartitions(
    write: (entries: StoredEntry[], emptyKeys: string[]) => Promise<void>,
  ): Promise<void> {
    const entries: StoredEntry[] = [];
    const emptyKeys: string[] = [];
    for (const key of this.dirtyKeys) {
      const partition = this.partitions.get(key);
      if (partition?.size) entries.push([key, JSON.stringify([...partition])]);
      else emptyKeys.push(key);
    }
    await write(entries, emptyKeys);
    this.dirtyKeys.clear();
  }

  /** An equal version replaces the current one, since the server's copy is authoritative. */
  private insertChange(change: Change, partitionKey: string): boolean {
    const current = this.getChange(change);
    if (current) {
      if (isNewerVersion(current, change)) return false;
      const currentKey = getPartitionKey(current);
      this.partitions.get(currentKey)?.delete(current);
      this.dirtyKeys.add(currentKey);
    }
    this.changes.set(getRecordKey(change), change);
    this.partitions.set(
      partitionKey,
      (this.partitions.get(partitionKey) ?? new Set<Change>()).add(change),
    );
    return true;
  }
}
