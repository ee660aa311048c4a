import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SlotRow } from '@/components/medications/SlotRow';
import { DayCard } from '@/components/today/DayCard';
import { findOnlySlotAt } from '@/domain/medications/doseSlots';
import type { Occurrence } from '@/domain/medications/types';
import type { LocalDate } from '@/types/dates';

import { useFeedActions } from './useFeedActions';
import { useFeedSlots } from './useFeedCourses';

interface FeedChecklistProps {
  date: LocalDate;
  now: number;
  /** A tapped reminder's occurrence. When a single feed is scheduled for it, that feed opens. */
  initialOccurrence?: Occurrence;
}

/** Renders nothing on a day without scheduled feeds. */
export function FeedChecklist({
  date,
  now,
  initialOccurrence,
}: FeedChecklistProps): ReactElement | null {
  const { t } = useTranslation(['formula', 'medications']);
  const { courses, slots } = useFeedSlots(date, now);
  const actions = useFeedActions(courses, now, findOnlySlotAt(slots, initialOccurrence));
  if (slots.length === 0) return null;
  const ownSlots = slots.filter((slot) => slot.date === date);

  return (
    <DayCard
      title={t('feed.title')}
      summary={t('medications:checklist.progress', {
        takenCount: ownSlots.filter((slot) => slot.state === 'taken').length,
        scheduledCount: ownSlots.length,
      })}
    >
      {slots.map(actions.getSlotView).map((view) => (
        <SlotRow key={view.key} view={view} date={date} now={now} />
      ))}
      {actions.overlays}
    </DayCard>
  );
}
