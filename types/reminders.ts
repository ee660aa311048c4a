/** `time` is 'HH:mm' and `date` is 'YYYY-MM-DD', in the phone's time zone. `weekday` 0 is Sunday. */
export type ReminderTrigger =
  | { kind: 'daily'; time: string }
  | { kind: 'weekly'; weekday: number; time: string }
  | { kind: 'date'; date: string; time: string };

export const REMINDER_SECTIONS = ['medications', 'labs'] as const;

/** What a tapped notification hands back to the app. iOS cannot store a null in it. */
export interface ReminderPayload {
  /** Absent for a reminder that is about no profile. */
  profileId?: string;
  /** The section of Health that a tap opens. Absent for a dose or a feed, which opens itself. */
  section?: (typeof REMINDER_SECTIONS)[number];
  trigger: ReminderTrigger;
}

export interface Reminder extends ReminderPayload {
  /** Scheduling an ID again replaces its pending notification. */
  id: string;
  title: string;
  body: string;
  /** Breaks through iOS Focus and Sleep. */
  isTimeSensitive: boolean;
}

/** A time at which a profile has a dose or a feed that is due or overdue. */
export interface DueOccurrence {
  profileId: string;
  date: string;
  time: string;
}

/** `blocked` means that only the phone's settings can grant the permission. */
export type ReminderPermission = 'granted' | 'requestable' | 'blocked';

/** Local notifications. No push token is requested. */
export interface ReminderScheduler {
  getPermission(): Promise<ReminderPermission>;
  requestPermission(): Promise<ReminderPermission>;
  openSettings(): Promise<void>;
  /** True where reminders can be an hour late unless the user allows exact alarms. */
  needsExactAlarmPermission: boolean;
  /** Opens the system's switch, and resolves to whether it is on when the user returns. */
  requestExactAlarms(): Promise<boolean>;
  /**
   * Makes `reminders` the complete pending set, and dismisses each delivered dose notification
   * that is not about one of `dueOccurrences`. Calls take effect in call order.
   */
  replaceReminders(
    reminders: readonly Reminder[],
    dueOccurrences: readonly DueOccurrence[],
  ): Promise<void>;
  /** Removes the delivered notifications of every profile that is not in `profileIds`. */
  dismissOtherProfiles(profileIds: readonly string[]): Promise<void>;
  /** Also reports, once, the tap that launched the app. Returns the function that unsubscribes. */
  subscribeToTaps(listener: (payload: ReminderPayload) => void): () => void;
}
