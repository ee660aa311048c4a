import { useTranslation } from 'react-i18next';

import { CRISIS_DISORDERS } from '@/constants/symptoms';
import { useServices } from '@/context/ServicesContext';
import { createEvent, createStageSnapshot, isConfirmedOn } from '@/domain/sickDays/events';
import { getRunningPeriod, type SickPeriod, type StageSnapshot } from '@/domain/sickDays/periods';
import { usePermissions } from '@/hooks/usePermissions';
import { useActiveProfile } from '@/hooks/useProfiles';
import { useRecords } from '@/hooks/useRecords';
import { type SavedEdits, useRecordWriter } from '@/hooks/useRecordWriter';
import { useShownSickPeriods } from '@/hooks/useSickPeriods';
import { useToast } from '@/hooks/useToast';
import { useToday } from '@/hooks/useToday';
import type { SickDayEvent, SickDayStage } from '@/types/records';
import { compareText } from '@/utils/text';

interface SickDay {
  /** The clinic's plan, in the order in which it was typed. */
  stages: SickDayStage[];
  runningPeriod: SickPeriod | undefined;
  /** False for a profile that has no use for sick days, which then stay out of its way. */
  isOffered: boolean;
  canChange: boolean;
  needsConfirmation: boolean;
  startStage(stage: StageSnapshot): Promise<SavedEdits | null>;
  /** Gives the running stage the values that the plan has now. */
  reviseStage(stage: StageSnapshot): Promise<unknown>;
  confirmStage(): Promise<unknown>;
  /** Resolves to whether the end was stored. */
  endIllness(): Promise<boolean>;
}

export function useSickDay(): SickDay {
  const { t } = useTranslation('sickDays');
  const { getTime } = useServices();
  const { saveRecord } = useRecordWriter();
  const toast = useToast();
  const today = useToday();
  const { disorder } = useActiveProfile();
  const events = useRecords('sick_day_event');
  const stages = useRecords('sick_day_stage');
  const runningPeriod = getRunningPeriod(useShownSickPeriods());
  const canChange = usePermissions().canWrite('sick_day_event');

  function saveEvent(
    kind: SickDayEvent['kind'],
    stage?: StageSnapshot,
  ): Promise<SavedEdits | null> {
    const change = { kind, stage: stage ? createStageSnapshot(stage) : null };
    return saveRecord('sick_day_event', createEvent(change, events, getTime()));
  }

  return {
    stages: [...stages].sort((left, right) => compareText(left.createdAt, right.createdAt)),
    runningPeriod,
    isOffered: CRISIS_DISORDERS.includes(disorder) || stages.length > 0,
    canChange,
    needsConfirmation: canChange && runningPeriod !== undefined && !isConfirmedOn(events, today),
    startStage: (stage) => saveEvent('start', stage),
    reviseStage: (stage) => saveEvent('revise', stage),
    confirmStage: () => saveEvent('confirm'),
    async endIllness() {
      const saved = await saveEvent('end');
      if (saved) toast.showSuccess(t('end.saved'), { onUndo: saved.undo });
      return saved !== null;
    },
  };
}
