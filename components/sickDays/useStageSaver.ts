import { useTranslation } from 'react-i18next';

import { useServices } from '@/context/ServicesContext';
import { createEvent } from '@/domain/sickDays/events';
import { getRunningPeriod } from '@/domain/sickDays/periods';
import type { StageTerms } from '@/domain/sickDays/stageForm';
import { useRecordId } from '@/hooks/useRecordId';
import { useRecord, useRecords } from '@/hooks/useRecords';
import { useRecordWriter } from '@/hooks/useRecordWriter';
import { useSickPeriods } from '@/hooks/useSickPeriods';
import { useToast } from '@/hooks/useToast';
import type { RecordEdit, SickDayStage } from '@/types/records';
import { toInstant } from '@/utils/dates';

/** Returns a function that saves the stage, and corrects the illness if that stage is running. */
export function useStageSaver(
  base: SickDayStage | undefined,
): (terms: StageTerms, foodEdits: readonly RecordEdit[]) => Promise<boolean> {
  const { t } = useTranslation('sickDays');
  const { getTime } = useServices();
  const { saveRecords } = useRecordWriter();
  const toast = useToast();
  const id = useRecordId(base?.id);
  const currentStage = useRecord('sick_day_stage', id);
  const events = useRecords('sick_day_event');
  const isRunning = getRunningPeriod(useSickPeriods())?.stage.id === id;

  return async (terms, foodEdits) => {
    const data = { ...terms, createdAt: base?.createdAt ?? toInstant(getTime()) };
    const edits: RecordEdit[] = [{ entity: 'sick_day_stage', data, id, base }, ...foodEdits];
    // If another phone has edited the stage meanwhile, the sick-day screen offers the merged one.
    if (isRunning && currentStage?.updatedAt === base?.updatedAt) {
      const event = createEvent({ kind: 'revise', stage: { ...data, id } }, events, getTime());
      edits.push({ entity: 'sick_day_event', data: event });
    }
    const saved = await saveRecords(edits);
    if (saved) toast.showSuccess(t('form.saved', { name: data.name }), { onUndo: saved.undo });
    return saved !== null;
  };
}
