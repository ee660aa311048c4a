import { useCallback } from 'react';
import { useStore } from 'zustand';

import { useStores } from '@/context/StoresContext';
import type { Preferences } from '@/stores/preferencesStore';

import { useStorageAction } from './useStorageAction';

export function usePreferences(): Preferences {
  return useStore(useStores().preferences);
}

/** The function shows the error and resolves to false if the change cannot be stored. */
export function useUpdatePreferences(): (fields: Partial<Preferences>) => Promise<boolean> {
  const { preferences } = useStores();
  const runStorageAction = useStorageAction();
  return useCallback(
    async (fields) => (await runStorageAction(preferences.updatePreferences(fields))) !== null,
    [preferences, runStorageAction],
  );
}
