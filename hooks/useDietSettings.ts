import type { EntityData } from '@/types/records';

import { useRecords } from './useRecords';
import { type SavedEdits, useRecordWriter } from './useRecordWriter';

type DietSettings = EntityData['diet_settings'];

const DEFAULT_SETTINGS: DietSettings = { dayLayout: null, freeFoodRule: null };

export function useDietSettings(): DietSettings {
  return useRecords('diet_settings')[0] ?? DEFAULT_SETTINGS;
}

export function useSaveDietSettings(): (
  fields: Partial<DietSettings>,
) => Promise<SavedEdits | null> {
  const settings = useDietSettings();
  const { saveRecord } = useRecordWriter();
  return (fields) => saveRecord('diet_settings', { ...settings, ...fields }, { base: settings });
}
