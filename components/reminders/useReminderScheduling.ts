import { useEffect, useMemo, useReducer } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/context/ServicesContext';
import { buildMedicationHistories } from '@/domain/medications/histories';
import { createDoseReminders, createLoggingReminder } from '@/domain/reminders/reminderContent';
import { planDoseReminders, type ProfileMedications } from '@/domain/reminders/reminderPlan';
import { useFormat } from '@/hooks/useFormat';
import { usePreferences } from '@/hooks/usePreferences';
import { useProfiles } from '@/hooks/useProfiles';
import { useRecordsOfAllProfiles } from '@/hooks/useRecords';
import { useSession } from '@/hooks/useSession';
import { useToast } from '@/hooks/useToast';
import { useToday } from '@/hooks/useToday';
import { addDays } from '@/utils/dates';

import { useReminderPermission } from './useReminderPermission';

/** Keeps planning off the frame of a tap, and merges the pages of a pull into one run. */
const SCHEDULING_DELAY_MS = 200;

function useProfileMedications(): ProfileMedications[] {
  const profiles = useProfiles();
  const today = useToday();
  const medications = useRecordsOfAllProfiles('medication');
  const prescriptions = useRecordsOfAllProfiles('prescription');
  // Only a dose recorded ahead of its time affects a reminder, and time zones differ by a day.
  const doses = useRecordsOfAllProfiles('med_dose', {
    from: addDays(today, -1),
    to: addDays(today, 1),
  });
  return useMemo(
    () =>
      profiles.map(({ id }) => {
        const isOwn = (record: { profileId: string }): boolean => record.profileId === id;
        const histories = buildMedicationHistories(
          medications.filter(isOwn),
          prescriptions.filter(isOwn),
          doses.filter(isOwn),
        );
        return { profileId: id, histories };
      }),
    [profiles, medications, prescriptions, doses],
  );
}

/** Keeps the phone's pending notifications equal to the plan for all of the user's profiles. */
export function useReminderScheduling(): void {
  const { t } = useTranslation('medications');
  const { reminders: scheduler, deviceEvents, getTime } = useServices();
  const { medicationRemindersEnabled, loggingReminderEnabled, loggingReminderTime } =
    usePreferences();
  const { permission, refreshPermission } = useReminderPermission();
  const [foregroundCount, countForeground] = useReducer((count: number) => count + 1, 0);
  const isReady = useSession().status === 'ready';
  const profileMedications = useProfileMedications();
  const profiles = useProfiles();
  const today = useToday();
  const format = useFormat();
  const toast = useToast();

  useEffect(() => deviceEvents.subscribeToForeground(countForeground), [deviceEvents]);
  useEffect(() => void refreshPermission(), [refreshPermission, foregroundCount]);

  useEffect(() => {
    if (permission === null) return undefined;
    const canNotify = isReady && permission === 'granted';

    async function scheduleReminders(): Promise<void> {
      const profileNames = new Map(profiles.map(({ id, displayName }) => [id, displayName]));
      const plan = planDoseReminders(
        canNotify && medicationRemindersEnabled ? profileMedications : [],
        getTime(),
      );
      await scheduler.replaceReminders([
        ...createDoseReminders(plan, profileNames, format, t),
        ...(canNotify && loggingReminderEnabled
          ? [createLoggingReminder(loggingReminderTime, t)]
          : []),
      ]);
      await scheduler.dismissOtherProfiles([...profileNames.keys()]);
    }

    const timer = setTimeout(() => {
      scheduleReminders().catch(() => toast.showError(t('reminders.failure')));
    }, SCHEDULING_DELAY_MS);
    return () => clearTimeout(timer);
    // `today` and `foregroundCount` move the window of one-off triggers and follow the time zone.
  }, [
    today,
    foregroundCount,
    permission,
    isReady,
    profiles,
    profileMedications,
    medicationRemindersEnabled,
    loggingReminderEnabled,
    loggingReminderTime,
    scheduler,
    getTime,
    format,
    toast,
    t,
  ]);
}
