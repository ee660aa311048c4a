import type { ReactElement } from 'react';

import { TabScreen } from '@/components/navigation';
import { UnconfirmedPlansBanner } from '@/components/planning/UnconfirmedPlansBanner';
import { SickDayHeader, SickDayShortcuts } from '@/components/sickDays/SickDayHeader';
import { DateBar, HistoryLoadingState } from '@/components/ui';
import { UrgentSymptomBanner } from '@/components/wellbeing/UrgentSymptomBanner';
import { getLastPlanningDate } from '@/domain/planning/plans';
import { usePermissions } from '@/hooks/usePermissions';
import { useActiveProfile } from '@/hooks/useProfiles';
import { useIsDateLoaded } from '@/hooks/useRecords';
import { useShownDate, useToday } from '@/hooks/useToday';

import { CalendarButton } from './CalendarButton';
import { DayContent } from './DayContent';
import { useDayName } from './useDayName';
import { WeekStrip } from './WeekStrip';

export function TodayScreen(): ReactElement {
  const profile = useActiveProfile();
  const today = useToday();
  const [date, selectDate] = useShownDate();
  const isLoaded = useIsDateLoaded(date);
  const getDayName = useDayName();
  const canViewHistory = usePermissions().can('view_history');
  const isToday = date === today;
  const dateProps = { date, today, lastDate: getLastPlanningDate(today), onChange: selectDate };

  return (
    <TabScreen
      title={getDayName(date, 'short')}
      titleAction={isToday && canViewHistory && <CalendarButton {...dateProps} />}
    >
      <SickDayHeader date={date} />
      <UrgentSymptomBanner />
      {isToday && <SickDayShortcuts />}
      {canViewHistory && <WeekStrip {...dateProps} />}
      {isToday ? <UnconfirmedPlansBanner /> : <DateBar {...dateProps} />}
      {isLoaded ? <DayContent key={profile.id} date={date} /> : <HistoryLoadingState />}
    </TabScreen>
  );
}
