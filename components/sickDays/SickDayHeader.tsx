import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, Button, Row } from '@/components/ui';
import { listDayPeriods } from '@/domain/nutrition/targetSchedule';
import { useShownSickPeriods } from '@/hooks/useSickPeriods';
import type { LocalDate } from '@/types/dates';

import { SickDayBanner } from './SickDayBanner';
import { openSickDay } from './sickDayRoutes';
import { useSickDay } from './useSickDay';
import { useTimeFormat } from './useTimeFormat';

/** The top of Today: the running stage, and the stages that have ended on `date`. */
export function SickDayHeader({ date }: { date: LocalDate }): ReactElement {
  const { t } = useTranslation('sickDays');
  const formatTime = useTimeFormat();
  const { runningPeriod } = useSickDay();
  const dayPeriods = listDayPeriods({ periods: useShownSickPeriods() }, date);
  const endedStages = dayPeriods.flatMap(({ stage, endDate, endTime }) =>
    endDate && endTime
      ? [t('banner.until', { stage: stage.name, time: formatTime(endDate, endTime) })]
      : [],
  );

  return (
    <>
      {runningPeriod && <SickDayBanner period={runningPeriod} />}
      {endedStages.length > 0 && !dayPeriods.some((period) => period === runningPeriod) && (
        <Banner
          tone="sick"
          icon="thermometer-outline"
          title={t('title')}
          message={endedStages.join('\n')}
        />
      )}
    </>
  );
}

/** On a well day, keeps the plan and the card one tap away for the profiles that need them. */
export function SickDayShortcuts(): ReactElement | null {
  const { t } = useTranslation(['sickDays', 'wellbeing']);
  const { isOffered, runningPeriod } = useSickDay();
  if (!isOffered || runningPeriod) return null;
  return (
    <Row canWrap style={{ rowGap: 0 }}>
      <Button
        variant="secondary"
        tone="sick"
        size="small"
        icon="thermometer-outline"
        label={t('title')}
        style={{ flexGrow: 1 }}
        onPress={openSickDay}
      />
      <Button
        variant="secondary"
        tone="danger"
        size="small"
        icon="medkit-outline"
        label={t('wellbeing:card.title')}
        style={{ flexGrow: 1 }}
        onPress={() => router.navigate('/emergency-card')}
      />
    </Row>
  );
}
