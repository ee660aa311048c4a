import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SlotRow } from '@/components/medications/SlotRow';
import type { TimelineItem } from '@/components/today/timeline/timelineItem';
import { selectUpNext } from '@/domain/medications/upNext';
import { useNow } from '@/hooks/useNow';
import type { LocalDate } from '@/types/dates';

import { useFeedActions } from './useFeedActions';
import { useFeedSlots } from './useFeedCourses';

interface FeedTimeline {
  /** The scheduled feeds that no entry shows: next, due, missed or skipped. Also flagged ones. */
  items: TimelineItem[];
  /** "3 of 7", or false on a day without scheduled feeds. */
  summary: string | false;
  overlays: ReactElement;
}

export function useFeedTimeline(date: LocalDate): FeedTimeline {
  const { t } = useTranslation('formula');
  const now = useNow();
  const { courses, slots } = useFeedSlots(date, now);
  const { getSlotView, overlays } = useFeedActions(courses, now);
  const views = slots.map(getSlotView);
  const upNext = selectUpNext(views, now);
  const ownSlots = slots.filter((slot) => slot.date === date && slot.state !== 'untracked');
  const takenCount = ownSlots.filter((slot) => slot.state === 'taken').length;

  const items = views
    .filter((view) => {
      const { state } = view.slot;
      if (state === 'taken') return view.isFlagged;
      return state === 'missed' || state === 'skipped' || upNext.includes(view);
    })
    .map((view) => ({
      key: view.key,
      time: view.slot.time,
      row: <SlotRow view={view} date={date} now={now} layout="timeline" />,
    }));
  const summary = ownSlots.length > 0 && t('feed.progress', { takenCount, count: ownSlots.length });
  return { items, summary, overlays };
}
