import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TabScreen } from '@/components/navigation';
import { DateBar, HistoryLoadingState } from '@/components/ui';
import { UrgentSymptomBanner } from '@/components/wellbeing/UrgentSymptomBanner';
import { WellbeingCard } from '@/components/wellbeing/WellbeingCard';
import { MEALS } from '@/constants/nutrients';
import { useDayStatus } from '@/hooks/useDayStatus';
import { useActiveProfile } from '@/hooks/useProfiles';
import { useIsDateLoaded } from '@/hooks/useRecords';
import { useSelectedDate, useToday } from '@/hooks/useToday';

import { DayBanners } from './DayBanners';
import { FirstFoodCard } from './FirstFoodCard';
import { MealCard } from './MealCard';
import { QuickActions } from './QuickActions';
import { TargetsCard } from './TargetsCard';

export function TodayScreen(): ReactElement {
  const { t } = useTranslation();
  const profile = useActiveProfile();
  const today = useToday();
  const [date, selectDate] = useSelectedDate();
  const day = useDayStatus(date);
  const isLoaded = useIsDateLoaded(date);

  return (
    <TabScreen title={t('today')}>
      <DateBar date={date} today={today} onChange={selectDate} />
      {isLoaded ? (
        <>
          {date === today && <UrgentSymptomBanner />}
          <DayBanners day={day} isToday={date === today} />
          <TargetsCard day={day} date={date} />
          <QuickActions date={date} />
          {day.logs.length === 0 && <FirstFoodCard date={date} isToday={date === today} />}
          {MEALS.map((meal) => (
            <MealCard
              key={`${profile.id} ${date} ${meal}`}
              slot={{ meal, localDate: date }}
              day={day}
            />
          ))}
          <WellbeingCard date={date} />
        </>
      ) : (
        <HistoryLoadingState />
      )}
    </TabScreen>
  );
}
