import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFeedTimeline } from '@/components/formula/useFeedTimeline';
import { PlannedRows } from '@/components/planning/PlannedRows';
import { AddChip } from '@/components/ui';
import { isInfant } from '@/domain/profiles/dayLayout';
import { usePermissions } from '@/hooks/usePermissions';
import { useActiveProfile } from '@/hooks/useProfiles';

import { DayCard } from '../DayCard';
import { FirstFoodCard } from '../FirstFoodCard';
import { getLeadNutrient } from '../useEntryAmounts';
import { useOpenFoodSearch } from '../useOpenFoodSearch';
import type { ShownDay } from '../useShownDay';
import { TimelineRow } from './TimelineRow';
import { useTimelineItems } from './useTimelineItems';

export function TimelineCard({ day }: { day: ShownDay }): ReactElement {
  const { t } = useTranslation(['today', 'common']);
  const feeds = useFeedTimeline(day.date);
  const items = useTimelineItems(day, feeds.items);
  const openFoodSearch = useOpenFoodSearch(day.date);
  const canAdd = usePermissions().canWrite('food_log');
  const titleKey = isInfant(useActiveProfile().birthDate, day.date) ? 'feeds' : 'title';
  if (items.length === 0 && day.plans.length === 0) {
    return <FirstFoodCard date={day.date} isToday={day.tense === 'today'} />;
  }

  return (
    <DayCard
      title={t(`timeline.${titleKey}`)}
      summary={feeds.summary}
      actions={
        canAdd && (
          <AddChip
            label={t('common:add')}
            aria-label={t('timeline.add')}
            onPress={openFoodSearch}
          />
        )
      }
    >
      <PlannedRows
        plans={day.plans}
        nutrient={getLeadNutrient(day)}
        rule={day.leadStatus?.target}
      />
      {items.map(({ key, ...item }) => (
        <TimelineRow key={key} {...item} />
      ))}
      {feeds.overlays}
    </DayCard>
  );
}
