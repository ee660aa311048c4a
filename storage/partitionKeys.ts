import type { LocalDate } from '@/types/dates';
import type { Change, RecordAddress } from '@/types/sync';
import { toDayNumber } from '@/utils/dates';

import { getFiledDate } from './changes';
import { DATED_RECORDS_PREFIX, UNDATED_RECORDS_PREFIX } from './keys';

/** At ten logs a day, a partition stays under 64 KB even with the longest names. */
export const PARTITION_DAY_COUNT = 4;
const PERIOD_DIGIT_COUNT = 6;

export type Collection = Pick<RecordAddress, 'profileId' | 'entity'>;

/** Dates before 1970 share period 0. */
export function getPeriod(date: LocalDate): number {
  return Math.max(0, Math.floor(toDayNumber(date) / PARTITION_DAY_COUNT));
}

/** The period's number is padded, so that the keys sort by date. */
export function getPeriodPrefix(period: number): string {
  return `${DATED_RECORDS_PREFIX}${String(period).padStart(PERIOD_DIGIT_COUNT, '0')}/`;
}

export function getCollectionKey({ profileId, entity }: Collection): string {
  return `${profileId}/${entity}`;
}

export function getDatedKey(collection: Collection, period: number): string {
  return getPeriodPrefix(period) + getCollectionKey(collection);
}

/** Dated records are partitioned by period; the others by the first hex digit of their ID. */
export function getPartitionKey(change: Change): string {
  const date = getFiledDate(change);
  return date
    ? getDatedKey(change, getPeriod(date))
    : `${UNDATED_RECORDS_PREFIX}${change.id.charAt(0)}/${getCollectionKey(change)}`;
}
