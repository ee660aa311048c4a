import type { EntityData } from '@/types/records';

import { useRecords } from './useRecords';
import { type SavedEdits, useRecordWriter } from './useRecordWriter';

type DietSettings = EntityData['diet_settings'];

const DEFAULT_SETTINGS: DietSettings = { dayLayout: null, freeFoodRule: null };

export function useDietSettings(): DietSettings {
  return useRecords('diet_settings')[0] ?? DEFAULT_SETTINGS;
}

/** `base` is the settings that the caller shows: for a form, those that it opened with. */
export function useSaveDietSettings(
  base: DietSettings,
): (fields: Partial<DietSettings>) => Promise<SavedEdits | null> {
  const { saveRecord } = useRecordWriter();
  return (fields) => saveRecord('diet_settings', { ...base, ...fields }, { base });
}
