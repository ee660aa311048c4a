import { isSlotOpen, listSlots } from '@/domain/medications/doseSlots';
import { getOccurrenceKey } from '@/domain/medications/occurrences';
import { findOccurrenceAfter } from '@/domain/medications/schedule';
import type { Course, Revision, Slot, SlotRecord } from '@/domain/medications/types';
import { addDays, toLocalDate } from '@/utils/dates';
import { groupBy } from '@/utils/groupBy';

import type { ReminderContext, ReminderEvent } from '../reminderSource';
import { readFeedCourses, readHistories } from './courses';

function listOpenSlots<R extends Revision>(
  course: Course<R>,
  { dates, now }: ReminderContext,
): Slot<R, SlotRecord>[] {
  const today = toLocalDate(now);
  const nextDate = findOccurrenceAfter(course.prescriptions, dates.at(-1) ?? today)?.date;
  return [addDays(today, -1), ...dates, ...(nextDate ? [nextDate] : [])]
    .flatMap((date) => listSlots(course, date, now))
    .filter(isSlotOpen);
}

/**
 * One event for each time with an unrecorded dose or feed. The text has no amount: another
 * caregiver can change it while this phone's app is closed.
 */
export function listDoseEvents(context: ReminderContext): ReminderEvent[] {
  const { profile, format, translations, includesMedications } = context;
  if (!includesMedications) return [];
  const t = translations.getFixedT(null, 'medications');
  const items = [
    ...readFeedCourses(context)
      .flatMap((course) => listOpenSlots(course, context))
      .map((slot) => ({
        slot,
        kind: 'feed' as const,
        name: slot.prescription.portion.snapshot.name,
      })),
    ...readHistories(context).flatMap((history) =>
      listOpenSlots(history, context).map((slot) => ({
        slot,
        kind: 'dose' as const,
        name: history.medication.name,
      })),
    ),
  ];

  return [...groupBy(items, ({ slot }) => getOccurrenceKey(slot)).values()].flatMap((group) => {
    const [first] = group;
    if (!first) return [];
    const { date, time, state } = first.slot;
    const kind = group.every((item) => item.kind === first.kind) ? first.kind : 'both';
    const names = group.map(({ name }) => name).join(', ');
    return {
      topic: 'dose',
      date,
      time,
      contentKey: `${kind}/${names}`,
      isDue: state !== 'upcoming',
      createText: () => ({
        title: t(`reminders.titles.${kind}`, {
          name: profile.displayName,
          time: format.formatTime(time),
        }),
        body: t('reminders.doseBody', { names }),
      }),
    };
  });
}
