import { useTranslation } from 'react-i18next';

import { useFeedSlots } from '@/components/formula/useFeedCourses';
import { isSlotOpen } from '@/domain/medications/doseSlots';
import { getRunningPeriod } from '@/domain/sickDays/periods';
import { useDurationFormat } from '@/hooks/useDurationFormat';
import { useFormat } from '@/hooks/useFormat';
import { useNow } from '@/hooks/useNow';
import { useSickPeriods } from '@/hooks/useSickPeriods';
import { MILLISECONDS_PER_MINUTE, toLocalDate, toWallClockDate } from '@/utils/dates';

/** "Next feed at 2:00 PM, in 25 min" during an illness. Null while a feed is already waiting. */
export function useNextFeedText(): string | null {
  const { t } = useTranslation('sickDays');
  const { formatTime } = useFormat();
  const formatDuration = useDurationFormat();
  const now = useNow();
  const isSickDay = getRunningPeriod(useSickPeriods()) !== undefined;
  const slot = useFeedSlots(toLocalDate(now), now).slots.find(isSlotOpen);
  if (!isSickDay || !slot) return null;
  const minuteCount = Math.ceil(
    (toWallClockDate(slot.date, slot.time).getTime() - now) / MILLISECONDS_PER_MINUTE,
  );
  return minuteCount > 0
    ? t('timeline.nextFeed', { time: formatTime(slot.time), duration: formatDuration(minuteCount) })
    : null;
}
