import { router, useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FeedChecklist } from '@/components/formula/FeedChecklist';
import { useFeedSlots } from '@/components/formula/useFeedCourses';
import { SubScreen } from '@/components/navigation';
import { useReminderSync } from '@/components/reminders/useReminderSync';
import { StaleDataBanner } from '@/components/syncStatus/StaleDataBanner';
import { Banner, Button, DateBar, LoadingState } from '@/components/ui';
import { findOnlySlotAt } from '@/domain/medications/doseSlots';
import { getDoseSpan } from '@/domain/medications/histories';
import type { Slot } from '@/domain/medications/types';
import { useNow } from '@/hooks/useNow';
import { usePermissions } from '@/hooks/usePermissions';
import { useActiveProfile } from '@/hooks/useProfiles';
import { useIsHistoryLoaded, useRecords } from '@/hooks/useRecords';
import { useSelectedDate, useToday } from '@/hooks/useToday';
import type { LocalDate } from '@/types/dates';
import { addDays, isLocalDate } from '@/utils/dates';

import { DoseChecklist } from './DoseChecklist';
import { NoMedications } from './MedicationStates';
import { useChecklist } from './useChecklist';
import { useDoses } from './useMedicationHistories';

/** Opens on the `date` parameter, else on Today's selected date. `time` comes from a reminder. */
export function DosesScreen(): ReactElement {
  const { t } = useTranslation('medications');
  const params = useLocalSearchParams<{ date?: string; time?: string }>();
  const [selectedDate] = useSelectedDate();
  const today = useToday();
  const now = useNow();
  const { displayName } = useActiveProfile();
  const hasMedications = useRecords('medication').length > 0;

  const initialDate = isLocalDate(params.date) ? params.date : selectedDate;
  // Null follows `today`, so a screen left open overnight shows the new day.
  const [pinnedDate, setPinnedDate] = useState<LocalDate | null>(
    initialDate < today ? initialDate : null,
  );
  const { can, canWrite } = usePermissions();
  // A sitter lacks the doses from before they joined, which would show as missed.
  const firstDate = can('view_history') ? undefined : addDays(today, -1);
  const date = pinnedDate ?? today;
  // A deleted medication's doses remain.
  const hasDoses = useDoses(date, date).length > 0;
  const feeds = useFeedSlots(date, now);
  const hasPlans = feeds.courses.length > 0;
  const tapped = params.time ? { date: initialDate, time: params.time } : undefined;
  const syncState = useReminderSync(tapped !== undefined);
  // A reminder for several things opens none of them, and a sheet would hide the offline warning.
  const isSingle = findOnlySlotAt<Slot>([...useChecklist(date, now).slots, ...feeds.slots], tapped);
  const listProps = {
    date,
    now,
    initialOccurrence: isSingle && syncState === 'current' ? tapped : undefined,
  };
  const isLoading = !useIsHistoryLoaded(
    ['med_dose', 'food_log', 'skipped_feed'],
    getDoseSpan({ from: date, to: date }),
  );

  return (
    <SubScreen
      title={t(hasPlans ? 'checklist.titleWithFeeds' : 'checklist.title')}
      profileName={displayName}
    >
      {syncState !== 'unchecked' && <StaleDataBanner />}
      {!hasMedications && !hasDoses && !hasPlans && date === today ? (
        <NoMedications />
      ) : (
        <>
          <DateBar
            date={date}
            today={today}
            firstDate={firstDate}
            onChange={(next) => setPinnedDate(next < today ? next : null)}
          />
          {syncState === 'unchecked' && (
            <Banner
              tone="warning"
              icon="cloud-offline-outline"
              message={t('reminders.unchecked')}
            />
          )}
          {isLoading || syncState === 'checking' ? (
            <LoadingState label={syncState === 'checking' ? t('reminders.checking') : undefined} />
          ) : (
            <>
              {(hasMedications || hasDoses || !hasPlans) && <DoseChecklist {...listProps} />}
              <FeedChecklist {...listProps} />
            </>
          )}
          {canWrite('medication') && (
            <Button
              label={t('checklist.manage')}
              variant="text"
              onPress={() =>
                router.dismissTo({ pathname: '/health', params: { section: 'medications' } })
              }
            />
          )}
        </>
      )}
    </SubScreen>
  );
}
