/** `time` is 'HH:mm' and `date` is 'YYYY-MM-DD', in the phone's time zone. `weekday` 0 is Sunday. */
export type ReminderTrigger =
  | { kind: 'daily'; time: string }
  | { kind: 'weekly'; weekday: number; time: string }
  | { kind: 'date'; date: string; time: string };

/** What a tapped notification hands back to the app. */
export interface ReminderPayload {
  /** The profile whose doses are due, or null for a reminder that is not about a dose. */
  profileId: string | null;
  trigger: ReminderTrigger;
}

export interface Reminder extends ReminderPayload {
  /** Scheduling an ID again replaces its pending notification. */
  id: string;
  title: string;
  body: string;
}

/** `blocked` means that only the phone's settings can grant the permission. */
export type ReminderPermission = 'granted' | 'requestable' | 'blocked';

/** Local notifications. No push token is requested. */
export interface ReminderScheduler {
  getPermission(): Promise<ReminderPermission>;
  requestPermission(): Promise<ReminderPermission>;
  openSettings(): Promise<void>;
  /** Makes `reminders` the complete pending set. Calls take effect in call order. */
  replaceReminders(reminders: readonly Reminder[]): Promise<void>;
  /** Removes delivered dose notifications of every profile that is not in `profileIds`. */
  dismissOtherProfiles(profileIds: readonly string[]): Promise<void>;
  /** Also reports, once, the tap that launched the app. Returns the function that unsubscribes. */
  subscribeToTaps(listener: (payload: ReminderPayload) => void): () => void;
}
