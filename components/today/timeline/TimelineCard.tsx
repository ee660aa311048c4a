import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFeedTimeline } from '@/components/formula/useFeedTimeline';
import { PlannedRows } from '@/components/planning/PlannedRows';
import { HospitalButton } from '@/components/sickDays/HospitalButton';
import { AddChip, ListRow } from '@/components/ui';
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

interface TimelineCardProps {
  day: ShownDay;
  isSickDay: boolean;
}

export function TimelineCard({ day, isSickDay }: TimelineCardProps): ReactElement {
  const { t } = useTranslation(['today', 'common', 'sickDays']);
  const feeds = useFeedTimeline(day.date);
  const items = useTimelineItems(day, feeds.items);
  const openFoodSearch = useOpenFoodSearch(day.date);
  const canAdd = usePermissions().canWrite('food_log');
  const titleKey = isInfant(useActiveProfile().birthDate, day.date) ? 'feeds' : 'title';
  if (items.length === 0 && day.plans.length === 0 && !isSickDay) {
    return <FirstFoodCard date={day.date} isToday={day.isToday} />;
  }

  return (
    <DayCard
      title={t(`timeline.${titleKey}`)}
      summary={feeds.summary}
      actions={
        isSickDay && day.isToday ? (
          <HospitalButton />
        ) : (
          canAdd && (
            <AddChip
              label={t('common:add')}
              aria-label={t('timeline.add')}
              onPress={openFoodSearch}
            />
          )
        )
      }
    >
      {day.plans.length > 0 && (
        <PlannedRows
          plans={day.plans}
          nutrient={getLeadNutrient(day)}
          rule={day.leadStatus?.target}
        />
      )}
      {items.length === 0 && day.plans.length === 0 && (
        <ListRow
          hasDivider
          title={t('sickDays:timeline.empty')}
          titleVariant="body"
          titleColor="muted"
        />
      )}
      {items.map(({ key, ...item }) => (
        <TimelineRow key={key} {...item} />
      ))}
      {feeds.overlays}
    </DayCard>
  );
}
