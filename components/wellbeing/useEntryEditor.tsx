import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { goBack } from '@/components/navigation';
import { usePlausibilityCheck } from '@/components/plausibility/usePlausibilityCheck';
import { useDiscardGuard } from '@/components/ui';
import { checkBeforeBirth } from '@/domain/plausibility/rules';
import type { AnomalyCheck } from '@/domain/plausibility/anomaly';
import { useDateFormat } from '@/hooks/useDateFormat';
import { useDeleteWithUndo } from '@/hooks/useDeleteWithUndo';
import { useActiveProfile } from '@/hooks/useProfiles';
import { useRecordId } from '@/hooks/useRecordId';
import { useRecordWriter } from '@/hooks/useRecordWriter';
import { playSuccessHaptic, useToast } from '@/hooks/useToast';
import { useSelectedDate } from '@/hooks/useToday';
import type { EntityData, SyncedRecord } from '@/types/records';

import { UrgentSymptomSheet } from './UrgentSymptomSheet';
import { useWellbeingFormat } from './useWellbeingFormat';

export const ENTRY_ENTITIES = {
  mood: 'mood_entry',
  symptom: 'symptom_entry',
  checkIn: 'check_in',
} as const;

export type EntryKind = keyof typeof ENTRY_ENTITIES;
type EntryEntity = (typeof ENTRY_ENTITIES)[EntryKind];

export interface EntryEditor {
  /** The form renders these. */
  dialogs: ReactElement;
  /** Asks about `checks`, saves, and then closes the form or prompts a call. */
  submitEntry(data: EntityData[EntryEntity], checks?: readonly AnomalyCheck[]): Promise<void>;
  /** Undefined for a new entry. */
  deleteEntry?(): Promise<void>;
}

export function useEntryEditor(
  kind: EntryKind,
  entry: SyncedRecord<EntryEntity> | undefined,
  hasUnsavedChanges: boolean,
): EntryEditor {
  const { t } = useTranslation('wellbeing');
  const formatDate = useDateFormat();
  const { listUrgentNames } = useWellbeingFormat();
  const { birthDate, disorder } = useActiveProfile();
  const [selectedDate] = useSelectedDate();
  const toast = useToast();
  const { saveRecord } = useRecordWriter();
  const deleteWithUndo = useDeleteWithUndo(ENTRY_ENTITIES[kind], t(`${kind}.deleted`));
  const { discardDialog, allowLeaving } = useDiscardGuard(hasUnsavedChanges);
  const { confirmPlausible, plausibilityDialog } = usePlausibilityCheck();
  const recordId = useRecordId(entry?.id);
  const [promptedNames, setPromptedNames] = useState<string[] | null>(null);

  async function submitEntry(
    data: EntityData[EntryEntity],
    checks: readonly AnomalyCheck[] = [],
  ): Promise<void> {
    if (!(await confirmPlausible([...checks, checkBeforeBirth(data.localDate, birthDate)]))) return;
    if (!(await saveRecord(ENTRY_ENTITIES[kind], data, { id: recordId, base: entry }))) return;
    allowLeaving();

    // An edit prompts again only if it adds something urgent.
    const initialNames = entry ? listUrgentNames(entry, disorder) : [];
    const urgentNames = listUrgentNames(data, disorder);
    if (urgentNames.some((name) => !initialNames.includes(name))) {
      playSuccessHaptic();
      setPromptedNames(urgentNames);
      return;
    }
    // Today does not list an entry of another date, so the message says where it is.
    toast.showSuccess(
      data.localDate === selectedDate
        ? t(`${kind}.saved`)
        : t(`${kind}.savedOnDate`, { date: formatDate(data.localDate, 'weekdayShort') }),
    );
    goBack();
  }

  return {
    submitEntry,
    dialogs: (
      <>
        {discardDialog}
        {plausibilityDialog}
        {promptedNames && (
          <UrgentSymptomSheet
            isSaved
            symptomNames={promptedNames}
            onClose={() => setPromptedNames(null)}
          />
        )}
      </>
    ),
    deleteEntry:
      entry &&
      (async () => {
        if (!(await deleteWithUndo(entry))) return;
        allowLeaving();
        goBack();
      }),
  };
}
