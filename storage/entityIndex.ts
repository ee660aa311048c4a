import type { DateSpan, LocalDate } from '@/types/dates';
import type { EntityName, SyncedRecord } from '@/types/records';
import { isInSpan } from '@/utils/dates';
import { compareText } from '@/utils/text';

import { getRecordDate, getRecordInstant, isDatedEntity } from './entities';

export const NO_RECORDS: readonly never[] = [];

const MAX_CACHED_RANGE_COUNT = 100;

/** The index of the first of `sortedItems` for which `isBefore` is false. */
function findLowerBound<Item>(
  sortedItems: readonly Item[],
  isBefore: (item: Item) => boolean,
): number {
  let low = 0;
  let high = sortedItems.length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (isBefore(sortedItems[middle] as Item)) low = middle + 1;
    else high = middle;
  }
  return low;
}

/**
 * One profile's records of one entity. Every list that it returns is immutable, and keeps its
 * identity until a record in it changes. A write copies only the records of its date.
 */
export class EntityIndex<E extends EntityName> {
  /** The IDs whose latest version is a tombstone. */
  readonly tombstoneIds = new Set<string>();
  private readonly recordsById = new Map<string, SyncedRecord<E>>();
  private readonly recordsByDate = new Map<LocalDate, readonly SyncedRecord<E>[]>();
  private readonly sortedDates: LocalDate[] = [];
  private readonly cachedRanges = new Map<
    string,
    DateSpan & { records: readonly SyncedRecord<E>[] }
  >();
  private cachedRecords: readonly SyncedRecord<E>[] | undefined;

  constructor(private readonly entity: E) {}

  getRecord(id: string): SyncedRecord<E> | undefined {
    return this.recordsById.get(id);
  }

  /** Dated records come oldest first. The others are ordered by ID, the same on every phone. */
  listRecords(): readonly SyncedRecord<E>[] {
    this.cachedRecords ??= isDatedEntity(this.entity)
      ? this.sortedDates.flatMap((date) => this.listRecordsOnDate(date))
      : [...this.recordsById.values()].sort((left, right) => compareText(left.id, right.id));
    return this.cachedRecords;
  }

  listRecordsOnDate(date: LocalDate): readonly SyncedRecord<E>[] {
    return this.recordsByDate.get(date) ?? NO_RECORDS;
  }

  /** Both ends are inclusive. */
  listRecordsInRange(from: LocalDate, to: LocalDate): readonly SyncedRecord<E>[] {
    const rangeKey = `${from}/${to}`;
    const cachedRange = this.cachedRanges.get(rangeKey);
    if (cachedRange) return cachedRange.records;

    const records = this.sortedDates
      .slice(this.findDateIndex(from), this.findDateIndex(to) + 1)
      .flatMap((date) => (date <= to ? this.listRecordsOnDate(date) : NO_RECORDS));
    if (this.cachedRanges.size >= MAX_CACHED_RANGE_COUNT) this.cachedRanges.clear();
    this.cachedRanges.set(rangeKey, { from, to, records });
    return records;
  }

  setRecord(record: SyncedRecord<E>): void {
    this.deleteRecord(record.id);
    this.recordsById.set(record.id, record);
    const instant = getRecordInstant(this.entity, record);
    const isBefore = (other: SyncedRecord<E>): boolean =>
      (compareText(getRecordInstant(this.entity, other), instant) ||
        compareText(other.id, record.id)) < 0;
    this.updateDate(record, (records) => {
      const updatedRecords = records.slice();
      updatedRecords.splice(findLowerBound(records, isBefore), 0, record);
      return updatedRecords;
    });
  }

  deleteRecord(id: string): void {
    const record = this.recordsById.get(id);
    if (!record) return;
    this.recordsById.delete(id);
    this.updateDate(record, (records) => records.filter((other) => other !== record));
  }

  private findDateIndex(date: LocalDate): number {
    return findLowerBound(this.sortedDates, (other) => other < date);
  }

  private updateDate(
    record: SyncedRecord<E>,
    update: (records: readonly SyncedRecord<E>[]) => SyncedRecord<E>[],
  ): void {
    this.cachedRecords = undefined;
    const date = getRecordDate(this.entity, record);
    if (date === undefined) return;

    if (!this.recordsByDate.has(date)) {
      this.sortedDates.splice(this.findDateIndex(date), 0, date);
    }
    this.recordsByDate.set(date, update(this.listRecordsOnDate(date)));
    for (const [rangeKey, range] of this.cachedRanges) {
      if (isInSpan(date, range)) this.cachedRanges.delete(rangeKey);
    }
  }
}
