import {
  createLoggingReminder,
  listPlanningDates,
  planReminders,
  type ProfileEvent,
} from '@/domain/reminders/reminderPlan';
import type { ReminderContext } from '@/domain/reminders/reminderSource';
import { REMINDER_SOURCES } from '@/domain/reminders/sources';
import { i18n } from '@/locales/i18n';
import { NO_RECORDS } from '@/storage/entityIndex';
import type { DateSpan } from '@/types/dates';
import type { EntityName, SyncedRecord } from '@/types/records';
import type { Services } from '@/types/services';
import type { Formatter } from '@/utils/format';

import type { Stores } from './createStores';

/** Keeps the phone's notifications equal to the plan for all of the user's profiles. */
export class ReminderPlanner {
  /** One check for each list that the last plan read. A list keeps its identity until it changes. */
  private inputChecks: (() => boolean)[] = [];

  constructor(
    private readonly stores: Stores,
    private readonly services: Pick<Services, 'reminders' | 'getTime'>,
    private readonly format: Formatter,
  ) {}

  haveInputsChanged(): boolean {
    return this.inputChecks.some((hasChanged) => hasChanged());
  }

  async replan(): Promise<void> {
    const { reminders: scheduler, getTime } = this.services;
    const canNotify = (await scheduler.getPermission()) === 'granted';
    const now = getTime();
    this.inputChecks = [];
    const profiles = this.trackInput(() => this.stores.data.getState().profiles);
    const events = canNotify ? profiles.flatMap((profile) => this.listEvents(profile, now)) : [];
    const reminders = planReminders(events, now, i18n);
    const { loggingReminderEnabled, loggingReminderTime } = this.stores.preferences.getState();
    if (canNotify && loggingReminderEnabled && profiles.length > 0) {
      reminders.push(createLoggingReminder(loggingReminderTime, i18n));
    }
    await scheduler.replaceReminders(
      reminders,
      events.filter((event) => event.isDue),
    );
    await scheduler.dismissOtherProfiles(profiles.map(({ id }) => id));
  }

  /** For a closed app. Without a connection it still replans, which follows a new time zone. */
  async syncAndReplan(): Promise<void> {
    await this.stores.load();
    await this.stores.session.getState().session?.syncNow();
    // Android can destroy the screens meanwhile, which closes the session and empties the stores.
    await this.stores.load();
    await this.replan();
  }

  private trackInput<Value>(readValue: () => Value): Value {
    const value = readValue();
    this.inputChecks.push(() => readValue() !== value);
    return value;
  }

  private listEvents(profile: ReminderContext['profile'], now: number): ProfileEvent[] {
    const readRecords = <E extends EntityName>(
      entity: E,
      span?: DateSpan,
    ): readonly SyncedRecord<E>[] =>
      this.trackInput(() => {
        const index = this.stores.data.getState().index.getEntityIndex(profile.id, entity);
        return (
          (span ? index?.listRecordsInRange(span.from, span.to) : index?.listRecords()) ??
          NO_RECORDS
        );
      });
    const context: ReminderContext = {
      profile,
      readRecords,
      now,
      dates: listPlanningDates(now),
      includesMedications: this.stores.preferences.getState().medicationRemindersEnabled,
      format: this.format,
      translations: i18n,
    };
    return REMINDER_SOURCES.flatMap((listSourceEvents) => listSourceEvents(context)).map(
      (event) => ({
        ...event,
        profileId: profile.id,
      }),
    );
  }
}
