import { buildFeedCourses } from '@/domain/formula/feedCourses';
import { listFeedOverrides } from '@/domain/formula/sickDayFeeds';
import type { FeedCourse } from '@/domain/formula/types';
import { buildMedicationHistories } from '@/domain/medications/histories';
import type { MedicationHistory } from '@/domain/medications/types';
import { listSickPeriods } from '@/domain/sickDays/periods';
import type { DateSpan } from '@/types/dates';
import { addDays, toLocalDate } from '@/utils/dates';

import type { ReminderContext } from '../reminderSource';

/** Only the records of an open slot affect a reminder, and time zones differ by a day. */
function getRecordSpan(now: number): DateSpan {
  return { from: addDays(toLocalDate(now), -2), to: addDays(toLocalDate(now), 1) };
}

export function readHistories({ readRecords, now }: ReminderContext): MedicationHistory[] {
  const doses = readRecords('med_dose', getRecordSpan(now));
  return buildMedicationHistories(readRecords('medication'), readRecords('prescription'), doses);
}

export function readFeedCourses({ readRecords, now }: ReminderContext): FeedCourse[] {
  const plans = readRecords('formula_plan');
  const overrides = listFeedOverrides(listSickPeriods(readRecords('sick_day_event')));
  // Reading the food logs would make every meal replan the reminders.
  if (plans.length === 0 && overrides.length === 0) return [];
  const logs = readRecords('food_log', getRecordSpan(now));
  const skips = readRecords('skipped_feed', getRecordSpan(now));
  return buildFeedCourses({ plans, overrides, logs, skips });
}
