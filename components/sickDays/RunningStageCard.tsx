import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui';
import { createStageSnapshot } from '@/domain/sickDays/events';
import type { SickPeriod } from '@/domain/sickDays/periods';
import { isJsonEqual } from '@/utils/isJsonEqual';

import { openStageForm } from './sickDayRoutes';
import { StageCard } from './StageCard';
import { useSickDay } from './useSickDay';
import { useTimeFormat } from './useTimeFormat';

export function RunningStageCard({ period }: { period: SickPeriod }): ReactElement {
  const { t } = useTranslation('sickDays');
  const formatTime = useTimeFormat();
  const { stages, canChange, reviseStage } = useSickDay();
  const plannedStage = canChange ? stages.find(({ id }) => id === period.stage.id) : undefined;

  return (
    <StageCard
      stage={period.stage}
      status={t('stage.running', { time: formatTime(period.startDate, period.startTime) })}
      onEdit={plannedStage && (() => openStageForm(plannedStage.id))}
    >
      {/* A phone that was offline can start a stage without having seen its correction. */}
      {plannedStage && !isJsonEqual(createStageSnapshot(plannedStage), period.stage) && (
        <Banner
          tone="warning"
          message={t('stage.outdated')}
          action={{ label: t('stage.useCurrent'), onPress: () => reviseStage(plannedStage) }}
        />
      )}
    </StageCard>
  );
}
