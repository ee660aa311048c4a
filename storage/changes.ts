import { z } from 'zod';

import type { LocalDate } from '@/types/dates';
import type { EntityName } from '@/types/records';
import type { Change, RecordAddress } from '@/types/sync';
import { fromDayNumber, isLocalDate, MILLISECONDS_PER_DAY } from '@/utils/dates';

import { getRecordDate, isDatedEntity } from './entities';

const LATEST_TIME = Date.UTC(2999, 0);

export const addressSchema = z.object({
  // A record of an entity that this release does not know is stored like any other.
  entity: z.custom<EntityName>((value) => typeof value === 'string'),
  profileId: z.string(),
  id: z.string(),
});

export function getRecordKey({ profileId, entity, id }: RecordAddress): string {
  return `${profileId}/${entity}/${id}`;
}

/** Undefined for an undated entity, and for data without a valid date. */
export function findRecordDate(entity: EntityName, data: object | null): LocalDate | undefined {
  const date = data && getRecordDate<EntityName>(entity, data as never);
  return isLocalDate(date) ? date : undefined;
}

/** A tombstone is filed under its record's last date or, from format 1, the day of its deletion. */
export function getFiledDate({ entity, data, history, updatedAt }: Change): LocalDate | undefined {
  if (!isDatedEntity(entity)) return undefined;
  return (
    findRecordDate(entity, data) ??
    history?.dates.at(-1) ??
    fromDayNumber(Math.floor(Math.min(updatedAt, LATEST_TIME) / MILLISECONDS_PER_DAY))
  );
}

/** Every date under which a phone may hold this version of the record or an earlier one. */
export function listFiledDates(change: Change): LocalDate[] {
  const date = getFiledDate(change);
  return [...(change.history?.dates ?? []), ...(date ? [date] : [])];
}
