import { listPlanningDates, planReminders } from '@/domain/reminders/reminderPlan';
import { REMINDER_SOURCES } from '@/domain/reminders/sources';
import { i18n } from '@/locales/i18n';
import { createFormatter, US_FORMAT_SETTINGS } from '@/utils/format';

/** `profiles` maps each profile's name, which is also its ID, to its records by entity. */
export function planForProfiles(profiles, now) {
  const events = Object.entries(profiles).flatMap(([name, records]) => {
    const context = {
      profile: { id: name, displayName: name },
      readRecords: (entity) => records[entity] ?? [],
      now,
      dates: listPlanningDates(now),
      includesMedications: true,
      format: createFormatter(US_FORMAT_SETTINGS),
      translations: i18n,
    };
    return REMINDER_SOURCES.flatMap((listEvents) => listEvents(context)).map((event) => ({
      ...event,
      profileId: name,
    }));
  });
  return planReminders(events, now, i18n);
}
