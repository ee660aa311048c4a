import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import {
  BODY_UNITS,
  DISTANCE_UNITS,
  LAB_UNIT_PREFERENCES,
  WEIGHT_UNITS,
} from '@/constants/preferences';
import { ACCENT_NAMES, type AccentName, type Appearance, APPEARANCES } from '@/constants/theme';
import { PREFERENCES_KEY } from '@/storage/keys';
import { parseStoredJson, type ScopedStore } from '@/storage/scopedStore';
import { SerialQueue } from '@/storage/serialQueue';
import type { LocalTime } from '@/types/dates';
import type { BodyUnits, DistanceUnit, LabUnitPreference, WeightUnit } from '@/types/preferences';

/** Settings of this phone. They are not synced, and they outlive a sign-out. */
export interface Preferences {
  appearance: Appearance;
  accentName: AccentName;
  weightUnit: WeightUnit;
  labUnit: LabUnitPreference;
  bodyUnits: BodyUnits;
  distanceUnit: DistanceUnit;
  medicationRemindersEnabled: boolean;
  loggingReminderEnabled: boolean;
  loggingReminderTime: LocalTime;
  /** What Android last reported. The app cannot read this permission without opening its screen. */
  hasExactAlarms: boolean;
}

/** Each field falls back on its own, so one bad value does not reset the others. */
const preferencesSchema: z.ZodType<Preferences> = z.object({
  appearance: z.enum(APPEARANCES).catch('system'),
  accentName: z.enum(ACCENT_NAMES).catch('green'),
  weightUnit: z.enum(WEIGHT_UNITS).catch('g'),
  labUnit: z.enum(LAB_UNIT_PREFERENCES).catch('as_entered'),
  bodyUnits: z.enum(BODY_UNITS).catch('metric'),
  distanceUnit: z.enum(DISTANCE_UNITS).catch('km'),
  medicationRemindersEnabled: z.boolean().catch(true),
  loggingReminderEnabled: z.boolean().catch(false),
  loggingReminderTime: z.iso.time({ precision: -1 }).catch('20:00'),
  hasExactAlarms: z.boolean().catch(false),
});

export interface PreferencesStore extends StoreApi<Preferences> {
  loadPreferences(): Promise<void>;
  /** Rejects, and changes nothing, if storage fails. */
  updatePreferences(fields: Partial<Preferences>): Promise<void>;
}

export function createPreferencesStore(getStorage: () => Promise<ScopedStore>): PreferencesStore {
  const store = createStore<Preferences>(() => preferencesSchema.parse({}));
  const queue = new SerialQueue();

  return {
    ...store,
    async loadPreferences() {
      const storage = await getStorage();
      const preferences = parseStoredJson(
        await storage.readValue(PREFERENCES_KEY),
        preferencesSchema,
      );
      if (preferences) store.setState(preferences);
    },
    updatePreferences: (fields) =>
      queue.runTask(async () => {
        const preferences = preferencesSchema.parse({ ...store.getState(), ...fields });
        await (await getStorage()).writeJson(PREFERENCES_KEY, preferences);
        store.setState(preferences);
      }),
  };
}
