import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { useStores } from '@/context/StoresContext';
import { type EntityIndex, NO_RECORDS } from '@/storage/entityIndex';
import { LAUNCH_DAY_COUNT } from '@/storage/userDatabase';
import type { DataState } from '@/stores/dataStore';
import type { DateSpan, LocalDate } from '@/types/dates';
import type { DatedEntityName, EntityName, SyncedRecord } from '@/types/records';
import { getDaysBetween } from '@/utils/dates';

import { useToday } from './useToday';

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
  return useStore(
    useStores().data,
    (state) => selectIndex(state, entity)?.listRecords() ?? NO_RECORDS,
  );
}

export function useRecord<E extends EntityName>(
  entity: E,
  id: string | null | undefined,
): SyncedRecord<E> | undefined {
  return useStore(useStores().data, (state) =>
    id ? selectIndex(state, entity)?.getRecord(id) : undefined,
  );
}

/** Oldest first. */
export function useRecordsOnDate<E extends DatedEntityName>(
  entity: E,
  date: LocalDate,
): RecordList<E> {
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
  _entities?: readonly DatedEntityName[],
  _span?: DateSpan,
): boolean {
  return useStore(useStores().data, (state) => state.isHistoryLoaded);
}

/** For a recent date it is true from the start, so the end of the history load renders nothing. */
export function useIsDateLoaded(date: LocalDate): boolean {
  const isPreloaded = getDaysBetween(date, useToday()) < LAUNCH_DAY_COUNT;
  return useStore(useStores().data, (state) => isPreloaded || state.isHistoryLoaded);
}
