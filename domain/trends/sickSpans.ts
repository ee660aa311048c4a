import type { TargetSchedule } from '@/domain/nutrition/targetSchedule';
import type { DateSpan } from '@/types/dates';
import { addDays } from '@/utils/dates';

/** The runs of sick days within `span`, oldest first. */
export function listSickSpans({ periods }: TargetSchedule, span: DateSpan): DateSpan[] {
  const spans: DateSpan[] = [];
  for (const { startDate, endDate } of periods) {
    const from = startDate > span.from ? startDate : span.from;
    const to = endDate !== null && endDate < span.to ? endDate : span.to;
    if (from > to) continue;
    const previous = spans.at(-1);
    if (previous && from <= addDays(previous.to, 1)) previous.to = to;
    else spans.push({ from, to });
  }
  return spans;
}
