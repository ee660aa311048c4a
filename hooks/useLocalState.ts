import { useCallback } from 'react';
import { useStore } from 'zustand';

import { useStores } from '@/context/StoresContext';
import type { LocalStateDefinition } from '@/storage/localState';

import { useUserSession } from './useSession';
import { useStorageAction } from './useStorageAction';

/**
 * Device-only state of the user, or of a profile (the active one unless `profileId` is given).
 * The updater shows the error and resolves to false if the value cannot be stored.
 */
export function useLocalState<T>(
  definition: LocalStateDefinition<T>,
  profileId?: string,
): [T, (update: (value: T) => T) => Promise<boolean>] {
  const { data } = useStores();
  const { database } = useUserSession();
  const runStorageAction = useStorageAction();
  const ownerId = useStore(data, ({ activeProfile }) => profileId ?? activeProfile?.id ?? null);
  const value = useStore(data, () => database.localState.getValue(definition, ownerId));
  const updateValue = useCallback(
    async (update: (value: T) => T) =>
      (await runStorageAction(database.updateLocalState(definition, ownerId, update))) !== null,
    [database, definition, ownerId, runStorageAction],
  );
  return [value, updateValue];
}
