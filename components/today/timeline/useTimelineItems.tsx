import { useBreastfeedItems } from '@/components/breastfeeds/useBreastfeedItems';
import { useHealthTimelineItems } from '@/components/sickDays/useHealthTimelineItems';

import { EntryRow } from '../EntryRow';
import { useEntryAmounts } from '../useEntryAmounts';
import type { ShownDay } from '../useShownDay';
import { sortTimelineItems, type TimelineItem } from './timelineItem';

/** Every kind of record that the timeline shows is one list here. */
export function useTimelineItems(day: ShownDay, feedItems: TimelineItem[]): TimelineItem[] {
  const foodItems = useEntryAmounts(day).map((entry) => ({
    key: entry.log.id,
    time: entry.log.localTime,
    row: <EntryRow {...entry} targets={day.targets} hasDivider={false} />,
  }));
  return sortTimelineItems([
    ...useHealthTimelineItems(day.date),
    ...foodItems,
    ...useBreastfeedItems(day.date),
    ...feedItems,
  ]);
}
