import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFeedActions } from '@/components/formula/useFeedActions';
import { useFeedSlots } from '@/components/formula/useFeedCourses';
import { DayCard } from '@/components/today/DayCard';
import { IconButton } from '@/components/ui';
import { selectUpNext } from '@/domain/medications/upNext';
import { useNow } from '@/hooks/useNow';
import { toLocalDate } from '@/utils/dates';

import { CourseConflicts } from './CourseConflicts';
import { openDoses } from './medicationRoutes';
import { SlotRow } from './SlotRow';
import { useChecklist } from './useChecklist';
import { useDoseActions } from './useDoseActions';

/**
 * Today's due feeds and doses. It renders nothing for a profile that has none scheduled.
 * `hidesFeeds` is for a Today whose timeline already lists them.
 */
export function UpNextCard({ hidesFeeds = false }: { hidesFeeds?: boolean }): ReactElement {
  const { t } = useTranslation('medications');
  const now = useNow();
  const today = toLocalDate(now);
  const doses = useChecklist(today, now);
  const feeds = useFeedSlots(today, now);
  const doseActions = useDoseActions(doses.histories, now);
  const feedActions = useFeedActions(feeds.courses, now);
  const views = [
    ...(hidesFeeds ? [] : feeds.slots.map(feedActions.getSlotView)),
    ...doses.slots.map(doseActions.getSlotView),
  ];
  const ownViews = views.filter(({ slot }) => slot.date === today);

  return (
    <>
      <CourseConflicts histories={doses.histories} courses={feeds.courses} now={now} />
      {views.length > 0 && (
        <DayCard
          title={t('upNext.title')}
          summary={t('upNext.progress', {
            doneCount: ownViews.filter(({ records }) => records.length > 0).length,
            count: ownViews.length,
          })}
          actions={
            <IconButton
              icon="chevron-forward"
              label={t('upNext.all')}
              onPress={() => openDoses({ date: today })}
            />
          }
        >
          {selectUpNext(views, now).map((view) => (
            <SlotRow key={view.key} view={view} date={today} now={now} layout="icon" />
          ))}
        </DayCard>
      )}
      {doseActions.overlays}
      {feedActions.overlays}
    </>
  );
}
