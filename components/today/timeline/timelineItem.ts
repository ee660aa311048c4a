import type { ReactElement } from 'react';

import type { LocalTime } from '@/types/dates';
import { compareText } from '@/utils/text';

export interface TimelineItem {
  key: string;
  /** Null for an entry without a recorded time. */
  time: LocalTime | null;
  /** A `ListRow` without a divider. */
  row: ReactElement;
}

/** Latest first, and items without a time last. */
export function sortTimelineItems(items: readonly TimelineItem[]): TimelineItem[] {
  return [...items].reverse().sort((left, right) => compareText(right.time ?? '', left.time ?? ''));
}
