import { getNextSampleDate } from '@/domain/labs/sampleSchedule';
import type { LocalDate } from '@/types/dates';
import { addDays, toLocalDate } from '@/utils/dates';

import type { ReminderContext, ReminderEvent } from '../reminderSource';

/** A date that already has a sample, sent or answered, gets no reminder. */
export function listSampleEvents(context: ReminderContext): ReminderEvent[] {
  const { profile, readRecords, now, dates, translations } = context;
  const [schedule] = readRecords('sample_schedule');
  if (!schedule) return [];
  const t = translations.getFixedT(null, 'labs');
  const today = toLocalDate(now);
  const sampledDates = [
    ...readRecords('pending_sample'),
    ...readRecords('lab_result', { from: today, to: today }),
  ].map((sample) => sample.collectedAt);

  const sampleDates: LocalDate[] = [];
  const lastDate = dates.at(-1) ?? today;
  let latestDate = addDays(today, -1);
  while (latestDate <= lastDate) {
    latestDate = getNextSampleDate(schedule, addDays(latestDate, 1), sampledDates);
    sampleDates.push(latestDate);
  }
  return sampleDates.map((date) => ({
    date,
    time: schedule.time,
    topic: 'sample',
    section: 'labs',
    contentKey: 'sample',
    createText: () => ({
      title: t('schedule.reminderTitle', { name: profile.displayName }),
      body: t('schedule.reminderBody'),
    }),
  }));
}
