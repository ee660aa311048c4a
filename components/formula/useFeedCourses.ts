import { useMemo } from 'react';

import { buildFeedCourses, listFeedChecklist } from '@/domain/formula/feedCourses';
import { listFeedOverrides } from '@/domain/formula/sickDayFeeds';
import type { FeedCourse, FeedSlot } from '@/domain/formula/types';
import { getDoseSpan } from '@/domain/medications/histories';
import { useRecords, useRecordsInRange } from '@/hooks/useRecords';
import { useSickPeriods } from '@/hooks/useSickPeriods';
import type { LocalDate } from '@/types/dates';

/** The active profile's formula plans, with the feeds that calculations for `from` to `to` need. */
export function useFeedCourses(from: LocalDate, to: LocalDate): FeedCourse[] {
  const span = getDoseSpan({ from, to });
  const plans = useRecords('formula_plan');
  const logs = useRecordsInRange('food_log', span.from, span.to);
  const skips = useRecordsInRange('skipped_feed', span.from, span.to);
  const periods = useSickPeriods();
  return useMemo(
    () => buildFeedCourses({ plans, logs, skips, overrides: listFeedOverrides(periods) }),
    [plans, logs, skips, periods],
  );
}

/** The scheduled feeds that the checklist of `date` shows, in time order. */
export function useFeedSlots(
  date: LocalDate,
  now: number,
): { courses: FeedCourse[]; slots: FeedSlot[] } {
  const courses = useFeedCourses(date, date);
  return useMemo(
    () => ({ courses, slots: listFeedChecklist(courses, date, now) }),
    [courses, date, now],
  );
}
