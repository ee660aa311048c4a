import type { ReactElement } from 'react';

import { ImportOffer } from '@/components/dataImport/ImportOffer';
import { DaySheetButton } from '@/components/daySheet/DaySheetButton';
import { BreastfeedCard } from '@/components/breastfeeds/BreastfeedCard';
import { UpNextCard } from '@/components/medications/UpNextCard';
import { PlanActions } from '@/components/planning/PlanActions';
import { FormulaOffer } from '@/components/setup/FormulaOffer';
import { EarlierStagesCard } from '@/components/sickDays/EarlierStagesCard';
import { WellbeingCard } from '@/components/wellbeing/WellbeingCard';
import { listDayPeriods } from '@/domain/nutrition/targetSchedule';
import { useDayLayout } from '@/hooks/useDayLayout';
import { useActiveProfile } from '@/hooks/useProfiles';
import { useRecords } from '@/hooks/useRecords';
import { useTargetSchedule } from '@/hooks/useTargetSchedule';
import type { LocalDate } from '@/types/dates';

import { DayBanners } from './DayBanners';
import { FirstFoodCard } from './FirstFoodCard';
import { MealCards } from './MealCards';
import { QuickActions } from './QuickActions';
import { TargetsCard } from './TargetsCard';
import { TimelineCard } from './timeline/TimelineCard';
import { useShownDay } from './useShownDay';

export function DayContent({ date }: { date: LocalDate }): ReactElement {
  const day = useShownDay(date);
  const isSickDay = listDayPeriods(useTargetSchedule(), date).length > 0;
  const { isToday, isFuture } = day;
  const showsTimeline = (useDayLayout() === 'timeline' || isSickDay) && !isFuture;
  const isEmpty = day.logs.length === 0 && day.plans.length === 0;
  const isDependent = useActiveProfile().relationship === 'dependent';
  const hasFeeds = useRecords('formula_plan').length > 0 || isSickDay;
  const offersDaySheet =
    (isToday || isFuture) && (day.plans.length > 0 || (isDependent && hasFeeds));

  return (
    <>
      <DayBanners day={day} />
      <TargetsCard day={day} showsLastFeed={showsTimeline && isToday} />
      {isFuture ? <PlanActions date={date} /> : <QuickActions date={date} isSickDay={isSickDay} />}
      {isSickDay && <EarlierStagesCard date={date} />}
      {isToday && <UpNextCard hidesFeeds={showsTimeline} />}
      {isEmpty && !isFuture && !showsTimeline && <FirstFoodCard date={date} isToday={isToday} />}
      {isEmpty && isToday && <FormulaOffer />}
      {isEmpty && isToday && <ImportOffer />}
      {showsTimeline ? (
        <TimelineCard day={day} isSickDay={isSickDay} />
      ) : (
        <>
          <MealCards day={day} />
          <BreastfeedCard date={date} />
          <WellbeingCard date={date} />
        </>
      )}
      {offersDaySheet && <DaySheetButton date={date} plans={day.plans} />}
    </>
  );
}
