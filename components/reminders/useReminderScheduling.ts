import { useEffect, useReducer } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/context/ServicesContext';
import { useStores } from '@/context/StoresContext';
import { useFormat } from '@/hooks/useFormat';
import { usePreferences } from '@/hooks/usePreferences';
import { useToast } from '@/hooks/useToast';
import { useToday } from '@/hooks/useToday';
import { recordError } from '@/storage/errorLog';
import { ReminderPlanner } from '@/stores/reminderPlanner';

import { useReminderPermission } from './useReminderPermission';

/** Keeps planning off the frame of a tap, and merges the pages of a pull into one run. */
const SCHEDULING_DELAY_MS = 200;

/** Replans at launch, on foreground, at midnight, and whenever what the plan read has changed. */
export function useReminderScheduling(): void {
  const { t } = useTranslation('medications');
  const services = useServices();
  const stores = useStores();
  const preferences = usePreferences();
  const { permission, refreshPermission } = useReminderPermission();
  const [foregroundCount, countForeground] = useReducer((count: number) => count + 1, 0);
  const today = useToday();
  const format = useFormat();
  const toast = useToast();

  useEffect(() => services.deviceEvents.subscribeToForeground(countForeground), [services]);
  useEffect(() => void refreshPermission(), [refreshPermission, foregroundCount]);

  useEffect(() => {
    const planner = new ReminderPlanner(stores, services, format);
    let timer: ReturnType<typeof setTimeout> | undefined;

    function reportFailure(error: unknown): void {
      void recordError(services, 'reminders', error);
      toast.showError(t('reminders.failure'));
    }

    function requestReplan(): void {
      timer ??= setTimeout(() => {
        timer = undefined;
        planner.replan().catch(reportFailure);
      }, SCHEDULING_DELAY_MS);
    }

    requestReplan();
    const unsubscribe = stores.data.subscribe(() => planner.haveInputsChanged() && requestReplan());
    return () => {
      unsubscribe();
      clearTimeout(timer);
    };
    // `today` and `foregroundCount` move the window of one-off triggers and follow the time zone.
  }, [today, foregroundCount, permission, preferences, stores, services, format, toast, t]);
}
