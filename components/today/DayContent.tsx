import type { ReactElement } from 'react';

import { ImportOffer } from '@/components/dataImport/ImportOffer';
import { DaySheetButton } from '@/components/daySheet/DaySheetButton';
import { BreastfeedCard } from '@/components/breastfeeds/BreastfeedCard';
import { UpNextCard } from '@/components/medications/UpNextCard';
import { PlanActions } from '@/components/planning/PlanActions';
import { EarlierStagesCard } from '@/components/sickDays/EarlierStagesCard';
import { WellbeingCard } from '@/components/wellbeing/WellbeingCard';
import { MEALS } from '@/constants/nutrients';
import { listDayPeriods } from '@/domain/nutrition/targetSchedule';
import { useDayLayout } from '@/hooks/useDayLayout';
import { useActiveProfile } from '@/hooks/useProfiles';
import { useTargetSchedule } from '@/hooks/useTargetSchedule';
import type { LocalDate } from '@/types/dates';
import { FormulaOffer } from '@/components/setup/FormulaOffer';

import { DayBanners } from './DayBanners';
import { FirstFoodCard } from './FirstFoodCard';
import { MealCard } from './MealCard';
import { QuickActions } from './QuickActions';
import { TargetsCard } from './TargetsCard';
import { TimelineCard } from './timeline/TimelineCard';
import { useShownDay } from './useShownDay';

export function DayContent({ date }: { date: LocalDate }): ReactElement {
  const day = useShownDay(date);
  const isSickDay = listDayPeriods(useTargetSchedule(), date).length > 0;
  const isFuture = day.tense === 'future';
  const showsTimeline = (useDayLayout() === 'timeline' || isSickDay) && !isFuture;
  const isEmpty = day.logs.length === 0 && day.plans.length === 0;
  const isDependent = useActiveProfile().relationship === 'dependent';
  const offersDaySheet = day.tense !== 'past' && (isDependent || day.plans.length > 0);

  return (
    <>
      <DayBanners day={day} />
      <TargetsCard day={day} showsLastFeed={showsTimeline && day.tense === 'today'} />
      {isFuture ? <PlanActions date={date} /> : <QuickActions date={date} isSickDay={isSickDay} />}
      {isSickDay && <EarlierStagesCard date={date} />}
      {day.tense === 'today' && <UpNextCard hidesFeeds={showsTimeline} />}
      {isEmpty && day.tense === 'today' && <ImportOffer />}
      {day.tense === 'today' && <FormulaOffer />}
      {showsTimeline ? (
        <TimelineCard day={day} isSickDay={isSickDay} />
      ) : (
        <>
          {isEmpty && !isFuture && <FirstFoodCard date={date} isToday={day.tense === 'today'} />}
          {MEALS.map((meal) => (
            <MealCard key={meal} meal={meal} day={day} />
          ))}
          <BreastfeedCard date={date} />
          <WellbeingCard date={date} />
        </>
      )}
      {offersDaySheet && <DaySheetButton date={date} plans={day.plans} />}
    </>
  );
}
