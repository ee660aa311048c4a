import { useCallback } from 'react';
import { create } from 'zustand';

import { useServices } from '@/context/ServicesContext';
import { usePreferences, useUpdatePreferences } from '@/hooks/usePreferences';
import type { ReminderPermission } from '@/types/reminders';

/** Shared, so that a grant on any screen makes `ReminderManager` schedule. Null until read. */
const usePermissionStore = create<{ permission: ReminderPermission | null }>(() => ({
  permission: null,
}));

export interface ReminderPermissionControls {
  permission: ReminderPermission | null;
  refreshPermission(): Promise<void>;
  /** Shows the system prompt, unless the user has already answered it for good. */
  requestPermission(): Promise<void>;
  /** True while reminders can be late because Android has not allowed exact alarms. */
  lacksExactAlarms: boolean;
  requestExactAlarms(): Promise<unknown>;
}

export function useReminderPermission(): ReminderPermissionControls {
  const { reminders } = useServices();
  const { hasExactAlarms } = usePreferences();
  const updatePreferences = useUpdatePreferences();
  return {
    lacksExactAlarms: reminders.needsExactAlarmPermission && !hasExactAlarms,
    requestExactAlarms: async () =>
      updatePreferences({ hasExactAlarms: await reminders.requestExactAlarms() }),
    permission: usePermissionStore((state) => state.permission),
    refreshPermission: useCallback(async () => {
      usePermissionStore.setState({ permission: await reminders.getPermission() });
    }, [reminders]),
    requestPermission: useCallback(async () => {
      usePermissionStore.setState({ permission: await reminders.requestPermission() });
    }, [reminders]),
  };
}
