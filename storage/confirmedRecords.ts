import { z } from 'zod';

import type { LocalDate } from '@/types/dates';
import type { EntityName } from '@/types/records';
import type { Change } from '@/types/sync';
import { toDayNumber } from '@/utils/dates';

import { changeSchema, getRecordKey, isNewerVersion, type RecordAddress } from './changes';
import { getRecordDate, isDatedEntity } from './entities';
import { RECORDS_PREFIX } from './keys';
import { parseStoredJson, type StoredEntry } from './scopedStore';

const MILLISECONDS_PER_DAY = 86_400_000;
const WEEK_MARKER = '/week/';
const partitionSchema = z.array(changeSchema);

function toWeekNumber(dayNumber: number): number {
  return Math.floor(dayNumber / 7);
}

/** Dated records are partitioned by week; the others by the first hex digit of their ID. */
function getPartitionKey({ profileId, entity, id, updatedAt, data }: Change): string {
  const entityPrefix = `${RECORDS_PREFIX}${profileId}/${entity}`;
  if (!isDatedEntity(entity)) return `${entityPrefix}/shard/${id.charAt(0)}`;
  // A tombstone has no contents, so the time of the deletion stands in for its date.
  const date = data && getRecordDate<EntityName>(entity, data);
  const dayNumber = date ? toDayNumber(date) : updatedAt / MILLISECONDS_PER_DAY;
  return `${entityPrefix}${WEEK_MARKER}${toWeekNumber(dayNumber)}`;
}

/** Splits partition keys into those that can only hold dates before `date`, and the rest. */
export function splitPartitionKeys(
  keys: readonly string[],
  date: LocalDate,
): { historyKeys: string[]; recentKeys: string[] } {
  const firstRecentWeek = toWeekNumber(toDayNumber(date));
  const historyKeys: string[] = [];
  const recentKeys: string[] = [];
  for (const key of keys) {
    const markerIndex = key.lastIndexOf(WEEK_MARKER);
    const isHistory =
      markerIndex >= 0 && Number(key.slice(markerIndex + WEEK_MARKER.length)) < firstRecentWeek;
    (isHistory ? historyKeys : recentKeys).push(key);
  }
  return { historyKeys, recentKeys };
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
      if (!key.startsWith(RECORDS_PREFIX + profileId)) continue;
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
