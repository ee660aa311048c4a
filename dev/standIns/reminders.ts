import type {
  Reminder,
  ReminderPayload,
  ReminderPermission,
  ReminderScheduler,
} from '@/types/reminders';

export interface MemoryReminderScheduler extends ReminderScheduler {
  pendingReminders: readonly Reminder[];
  permission: ReminderPermission;
  /** The user's answer to the system prompt. */
  promptResult: ReminderPermission;
  settingsOpenCount: number;
  /** The argument of the last `dismissOtherProfiles` call. */
  retainedProfileIds: readonly string[] | null;
  /** Without a subscriber the tap is held for the first one, as on a cold start. */
  tapReminder(payload: ReminderPayload): void;
}

/** Keeps the pending reminders in memory and delivers none. */
export function createMemoryReminderScheduler(
  permission: ReminderPermission = 'granted',
): MemoryReminderScheduler {
  const listeners = new Set<(payload: ReminderPayload) => void>();
  let launchTap: ReminderPayload | null = null;

  const scheduler: MemoryReminderScheduler = {
    pendingReminders: [],
    permission,
    promptResult: 'granted',
    settingsOpenCount: 0,
    retainedProfileIds: null,
    async getPermission() {
      return scheduler.permission;
    },
    async requestPermission() {
      if (scheduler.permission === 'requestable') scheduler.permission = scheduler.promptResult;
      return scheduler.permission;
    },
    async openSettings() {
      scheduler.settingsOpenCount += 1;
    },
    needsExactAlarmPermission: false,
    requestExactAlarms: async () => true,
    async replaceReminders(reminders) {
      scheduler.pendingReminders = reminders;
    },
    async dismissOtherProfiles(profileIds) {
      scheduler.retainedProfileIds = profileIds;
    },
    subscribeToTaps(listener) {
      listeners.add(listener);
      if (launchTap !== null) listener(launchTap);
      launchTap = null;
      return () => void listeners.delete(listener);
    },
    tapReminder(payload) {
      if (listeners.size === 0) launchTap = payload;
      listeners.forEach((listener) => listener(payload));
    },
  };
  return scheduler;
}

/** In the browser, this localStorage key can hold a `ReminderPermission`. */
export const REMINDER_PERMISSION_KEY = 'aminote.dev.reminderPermission';

export function getBrowserReminderPermission(): ReminderPermission {
  return (localStorage.getItem(REMINDER_PERMISSION_KEY) ?? 'requestable') as ReminderPermission;
}
