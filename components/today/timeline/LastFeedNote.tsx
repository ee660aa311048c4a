import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useNextFeedText } from '@/components/sickDays/useNextFeedText';
import { Text } from '@/components/ui';
import { getMinutesSinceLastFeed } from '@/domain/nutrition/lastFeed';
import { useDurationFormat } from '@/hooks/useDurationFormat';
import { useNow } from '@/hooks/useNow';
import { useRecordsInRange } from '@/hooks/useRecords';
import { useToday } from '@/hooks/useToday';
import { addDays } from '@/utils/dates';

/** It reads yesterday too: after midnight the last feed is filed there. */
export function LastFeedNote(): ReactElement | null {
  const { t } = useTranslation('today');
  const formatDuration = useDurationFormat();
  const today = useToday();
  const yesterday = addDays(today, -1);
  const minuteCount = getMinutesSinceLastFeed(
    useRecordsInRange('food_log', yesterday, today),
    useRecordsInRange('breastfeed', yesterday, today),
    useNow(),
  );
  const nextFeedText = useNextFeedText();
  if (nextFeedText)
    return (
      <Text variant="caption" color="muted">
        {nextFeedText}
      </Text>
    );
  if (minuteCount === null) return null;

  return (
    <Text variant="caption" color="muted">
      {minuteCount === 0
        ? t('timeline.lastFeedNow')
        : t('timeline.lastFeed', { duration: formatDuration(minuteCount) })}
    </Text>
  );
}
