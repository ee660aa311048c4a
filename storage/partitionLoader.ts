import type { DateSpan, LocalDate } from '@/types/dates';

import { isDatedEntity } from './entities';
import { CHECKPOINT_KEY, DATED_RECORDS_PREFIX } from './keys';
import {
  type Collection,
  getCollectionKey,
  getDatedKey,
  getPeriod,
  getPeriodPrefix,
} from './partitionKeys';
import type { Replica } from './replica';
import type { ScopedStore } from './scopedStore';

/** For a longer span, listing the stored keys is cheaper than trying each period's. */
const MAX_PROBED_PERIOD_COUNT = 200;

/** Both ends are inclusive. */
type PeriodRange = readonly [first: number, last: number];

export interface FiledDates extends Collection {
  dates: readonly LocalDate[];
}

/**
 * Reads partitions into the replica, each once. Launch reads those from `firstRecentPeriod` on;
 * the earlier ones are the history, which loads when a screen, a save or a pull needs it.
 */
export class PartitionLoader {
  readonly firstRecentKey: string;
  isEverythingLoaded = false;
  private readonly firstRecentPeriod: number;
  private readonly loadedKeys = new Set<string>();
  /** By collection key. */
  private readonly loadedRanges = new Map<string, PeriodRange[]>();

  constructor(
    private readonly store: ScopedStore,
    private readonly replica: Replica,
    firstRecentDate: LocalDate,
  ) {
    this.firstRecentPeriod = getPeriod(firstRecentDate);
    this.firstRecentKey = getPeriodPrefix(this.firstRecentPeriod);
  }

  /** Without `span`, asks about every date. */
  isLoaded(collection: Collection, span?: DateSpan): boolean {
    const [first, last] = this.getHistoryRange(span);
    if (this.isEverythingLoaded || first > last || !isDatedEntity(collection.entity)) return true;
    const ranges = this.loadedRanges.get(getCollectionKey(collection)) ?? [];
    return ranges.some((range) => range[0] <= first && range[1] >= last);
  }

  markLoaded(collection: Collection, span?: DateSpan): void {
    const key = getCollectionKey(collection);
    this.loadedRanges.set(key, [...(this.loadedRanges.get(key) ?? []), this.getHistoryRange(span)]);
  }

  listHistoryKeys(): Promise<string[]> {
    return this.store.listKeys(DATED_RECORDS_PREFIX, this.firstRecentKey);
  }

  async listSpanKeys(collection: Collection, span?: DateSpan): Promise<string[]> {
    const [first, last] = this.getHistoryRange(span);
    if (last - first < MAX_PROBED_PERIOD_COUNT) {
      return Array.from({ length: last - first + 1 }, (_, i) => getDatedKey(collection, first + i));
    }
    const suffix = `/${getCollectionKey(collection)}`;
    const lowerBound = first === 0 ? DATED_RECORDS_PREFIX : getPeriodPrefix(first);
    const keys = await this.store.listKeys(lowerBound, getPeriodPrefix(last + 1));
    return keys.filter((key) => key.endsWith(suffix));
  }

  loadDates(records: Iterable<FiledDates>): Promise<void> {
    const keys = new Set<string>();
    for (const record of records) {
      for (const period of isDatedEntity(record.entity) ? record.dates.map(getPeriod) : []) {
        if (period < this.firstRecentPeriod) keys.add(getDatedKey(record, period));
      }
    }
    return this.loadKeys([...keys]);
  }

  async loadKeys(keys: readonly string[]): Promise<void> {
    const unloadedKeys = keys.filter((key) => !this.loadedKeys.has(key));
    for (const entry of await this.store.readEntries(unloadedKeys)) {
      const changes = this.replica.confirmedRecords.loadPartition(entry);
      if (changes) this.replica.refreshIndex(changes);
      else await this.discardPartition(entry[0]);
    }
    for (const key of unloadedKeys) this.loadedKeys.add(key);
  }

  /** The server holds every confirmed record, so a pull from the start replaces the partition. */
  private async discardPartition(key: string): Promise<void> {
    this.replica.updateCheckpoint({ isRefetchNeeded: true });
    await this.store.writeJson(CHECKPOINT_KEY, this.replica.checkpoint);
    await this.store.removeKeys([key]);
  }

  private getHistoryRange(span: DateSpan | undefined): PeriodRange {
    const last = this.firstRecentPeriod - 1;
    return span ? [getPeriod(span.from), Math.min(getPeriod(span.to), last)] : [0, last];
  }
}
