import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DayCard } from '@/components/today/DayCard';
import { TimelineRow } from '@/components/today/timeline/TimelineRow';
import type { LocalDate } from '@/types/dates';

import { useBreastfeedItems } from './useBreastfeedItems';

/** For a day shown as meals, to none of which a breastfeed belongs. */
export function BreastfeedCard({ date }: { date: LocalDate }): ReactElement | null {
  const { t } = useTranslation('feeds');
  const items = useBreastfeedItems(date);
  if (items.length === 0) return null;
  return (
    <DayCard title={t('breastfeed.listTitle')}>
      {items.map(({ key, ...item }) => (
        <TimelineRow key={key} {...item} />
      ))}
    </DayCard>
  );
}
