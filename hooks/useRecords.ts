import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { useStores } from '@/context/StoresContext';
import { isDownloaded } from '@/storage/checkpoint';
import { DATED_ENTITY_NAMES } from '@/storage/entities';
import { type EntityIndex, NO_RECORDS } from '@/storage/entityIndex';
import type { UnreadableRecord } from '@/storage/recordIndex';
import type { DataState } from '@/stores/dataStore';
import type { DateSpan, LocalDate } from '@/types/dates';
import type { DatedEntityName, EntityName, SyncedRecord } from '@/types/records';

import { useHistoryRequest, useProfilesHistoryRequest } from './useHistoryRequest';

/** A list keeps its identity until a record in it changes, so it is a safe memo dependency. */
type RecordList<E extends EntityName> = readonly SyncedRecord<E>[];

function selectIndex<E extends EntityName>(
  { index, activeProfile }: DataState,
  entity: E,
): EntityIndex<E> | undefined {
  return activeProfile ? index.getEntityIndex(activeProfile.id, entity) : undefined;
}

/** All of the active profile's records. For a dated entity, prefer a date or a range. */
export function useRecords<E extends EntityName>(entity: E): RecordList<E> {
  useHistoryRequest([entity]);
  return useStore(
    useStores().data,
    (state) => selectIndex(state, entity)?.listRecords() ?? NO_RECORDS,
  );
}

export function useRecord<E extends EntityName>(
  entity: E,
  id: string | null | undefined,
): SyncedRecord<E> | undefined {
  const record = useStore(useStores().data, (state) =>
    id ? selectIndex(state, entity)?.getRecord(id) : undefined,
  );
  // An ID names no date, so a record that no list has loaded can be anywhere in the history.
  useHistoryRequest(id && !record ? [entity] : []);
  return record;
}

/** Whether any of `ids` was deleted. For an entity without dates, since it loads no history. */
export function useHasTombstone(entity: EntityName, ids: readonly (string | undefined)[]): boolean {
  return useStore(useStores().data, (state) =>
    ids.some((id) => id !== undefined && selectIndex(state, entity)?.tombstoneIds.has(id)),
  );
}

/** Oldest first. */
export function useRecordsOnDate<E extends DatedEntityName>(
  entity: E,
  date: LocalDate,
): RecordList<E> {
  useHistoryRequest([entity], { from: date, to: date });
  return useStore(
    useStores().data,
    (state) => selectIndex(state, entity)?.listRecordsOnDate(date) ?? NO_RECORDS,
  );
}

/** Oldest first. Both ends are inclusive. */
export function useRecordsInRange<E extends DatedEntityName>(
  entity: E,
  from: LocalDate,
  to: LocalDate,
): RecordList<E> {
  useHistoryRequest([entity], { from, to });
  return useStore(
    useStores().data,
    (state) => selectIndex(state, entity)?.listRecordsInRange(from, to) ?? NO_RECORDS,
  );
}

/** The records of every profile that the user can access. `range` applies to dated entities. */
export function useRecordsOfAllProfiles<E extends EntityName>(
  entity: E,
  range?: DateSpan,
): RecordList<E> {
  const profileIds = useStore(
    useStores().data,
    useShallow(({ profiles }) => profiles.map(({ id }) => id)),
  );
  useProfilesHistoryRequest(profileIds, [entity], range);
  const lists = useStore(
    useStores().data,
    useShallow(({ index, profiles }) =>
      profiles.map(({ id }): RecordList<E> => {
        const entityIndex = index.getEntityIndex(id, entity);
        if (!entityIndex) return NO_RECORDS;
        return range
          ? entityIndex.listRecordsInRange(range.from, range.to)
          : entityIndex.listRecords();
      }),
    ),
  );
  return useMemo(() => lists.flat(), [lists]);
}

/**
 * Loads the dated records of `entities` in `span`, and tells whether all of them are there. Both
 * default to everything, which is slow with a long history.
 */
export function useIsHistoryLoaded(
  entities: readonly DatedEntityName[] = DATED_ENTITY_NAMES,
  span?: DateSpan,
): boolean {
  const profileId = useHistoryRequest(entities, span);
  return useStore(useStores().data, ({ isHistoryLoaded, downloads }) => {
    if (profileId === undefined || entities.length === 0) return profileId !== undefined;
    if (!isDownloaded(downloads, profileId, span)) return false;
    return entities.every((entity) => isHistoryLoaded({ profileId, entity }, span));
  });
}

/** Whether everything that Today shows for `date` is there. */
export function useIsDateLoaded(date: LocalDate): boolean {
  return useIsHistoryLoaded(DATED_ENTITY_NAMES, { from: date, to: date });
}

/** The active profile's loaded records that only a newer release can read in full. */
export function useUnreadableRecords(): readonly UnreadableRecord[] {
  return useStore(
    useStores().data,
    useShallow(({ index, activeProfile }) =>
      index.listUnreadableRecords().filter(({ profileId }) => profileId === activeProfile?.id),
    ),
  );
}

/** While the active profile's first download runs, the date from which it is complete. */
export function useDownloadedFrom(): LocalDate | null {
  return useStore(
    useStores().data,
    ({ downloads, activeProfile }) => (activeProfile && downloads[activeProfile.id]) ?? null,
  );
}
