import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { goBack, SubScreen } from '@/components/navigation';
import { UnreadableRecordsBanner } from '@/components/syncStatus/IncompleteDataBanners';
import { Banner, Button, Card, EmptyState, Row, SectionHeader, Text } from '@/components/ui';
import { SPACING } from '@/constants/theme';
import type { StageSnapshot } from '@/domain/sickDays/periods';
import { useActiveProfile } from '@/hooks/useProfiles';
import { playSuccessHaptic } from '@/hooks/useToast';

import { CallClinicButton } from './CallClinicButton';
import { CallSheet } from './CallSheet';
import { HospitalButton } from './HospitalButton';
import { RunningStageCard } from './RunningStageCard';
import { SickDayHistory } from './SickDayHistory';
import { openCheckInForm, openStageForm } from './sickDayRoutes';
import { StageCard } from './StageCard';
import { useSickDay } from './useSickDay';

export function SickDayScreen(): ReactElement {
  const { t } = useTranslation(['sickDays', 'common']);
  const { displayName } = useActiveProfile();
  const { stages, runningPeriod, canChange, startStage, endIllness } = useSickDay();
  const [start, setStart] = useState<{ stage: string; undo(): Promise<unknown> } | null>(null);
  const otherStages = stages.filter(({ id }) => id !== runningPeriod?.stage.id);
  const addAction = {
    label: t('plan.addStage'),
    icon: 'add',
    onPress: () => openStageForm(),
  } as const;

  async function startAndOfferCall(stage: StageSnapshot): Promise<void> {
    const saved = await startStage(stage);
    if (!saved) return;
    playSuccessHaptic();
    setStart({ stage: stage.name, undo: saved.undo });
  }

  function finishStart(): void {
    setStart(null);
    goBack();
  }

  return (
    <SubScreen
      title={t('title')}
      profileName={displayName}
      footer={
        runningPeriod && canChange ? (
          <Button
            variant="tinted"
            tone="sick"
            label={t('end.button')}
            onPress={async () => (await endIllness()) && goBack()}
          />
        ) : undefined
      }
    >
      <CallClinicButton />
      <UnreadableRecordsBanner />
      <Row canWrap style={{ rowGap: 0, marginVertical: -SPACING.xs }}>
        <Button
          variant="secondary"
          size="small"
          icon="clipboard-outline"
          label={t('checkIn.open')}
          style={{ flexGrow: 1 }}
          onPress={() => openCheckInForm()}
        />
        <HospitalButton variant="secondary" style={{ flexGrow: 1 }} />
      </Row>
      {runningPeriod && <RunningStageCard period={runningPeriod} />}
      {otherStages.length > 0 && (
        <SectionHeader title={t(runningPeriod ? 'plan.otherStages' : 'plan.title')} />
      )}
      {otherStages.map((stage) => (
        <StageCard
          key={stage.id}
          stage={stage}
          onEdit={canChange ? () => openStageForm(stage.id) : undefined}
        >
          {canChange && (
            <Button
              tone="sick"
              label={t(runningPeriod ? 'start.change' : 'start.button', { stage: stage.name })}
              onPress={() => startAndOfferCall(stage)}
            />
          )}
        </StageCard>
      ))}
      {stages.length === 0 && !runningPeriod ? (
        <Card isFlush>
          <EmptyState
            icon="thermometer-outline"
            tone="sick"
            title={t(canChange ? 'plan.empty.title' : 'plan.empty.readerTitle')}
            message={t(canChange ? 'plan.empty.message' : 'plan.empty.readerMessage')}
            action={canChange ? { ...addAction, tone: 'sick' } : undefined}
          />
        </Card>
      ) : (
        canChange && <Button variant="secondary" {...addAction} />
      )}
      <Text variant="caption" color="muted" align="center">
        {t('plan.note')}
      </Text>
      {canChange && <SickDayHistory />}
      {start && (
        <CallSheet
          title={t('start.saved', { stage: start.stage })}
          onClose={finishStart}
          footer={
            <>
              <Button label={t('start.done')} onPress={finishStart} />
              <Button
                variant="text"
                label={t('common:undo')}
                onPress={() => start.undo().then(() => setStart(null))}
              />
            </>
          }
        >
          <Banner tone="sick" icon="call" message={t('start.callMessage')} />
        </CallSheet>
      )}
    </SubScreen>
  );
}
