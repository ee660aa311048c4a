import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { goBack } from '@/components/navigation';
import { useDiscardGuard } from '@/components/ui';
import { useDeleteWithUndo } from '@/hooks/useDeleteWithUndo';
import { useFormat } from '@/hooks/useFormat';
import { useRecordId } from '@/hooks/useRecordId';
import { useRecordWriter } from '@/hooks/useRecordWriter';
import { useToast } from '@/hooks/useToast';
import { useSelectedDate } from '@/hooks/useToday';
import type { LocalDate } from '@/types/dates';
import type { EntityData, SyncedRecord } from '@/types/records';

export const ENTRY_ENTITIES = { mood: 'mood_entry', symptom: 'symptom_entry' } as const;

export type EntryKind = keyof typeof ENTRY_ENTITIES;
type EntryEntity = (typeof ENTRY_ENTITIES)[EntryKind];

export interface EntryEditor {
  discardDialog: ReactElement;
  /** Resolves to whether the entry was stored. */
  saveEntry(data: EntityData[EntryEntity]): Promise<boolean>;
  /** Confirms the save of an entry on `localDate` and closes the form. */
  finishEditing(localDate: LocalDate): void;
  /** Undefined for a new entry. */
  deleteEntry?(): Promise<void>;
}

export function useEntryEditor(
  kind: EntryKind,
  entry: SyncedRecord<EntryEntity> | undefined,
  hasUnsavedChanges: boolean,
): EntryEditor {
  const { t } = useTranslation('wellbeing');
  const { formatDate } = useFormat();
  const [selectedDate] = useSelectedDate();
  const toast = useToast();
  const { saveRecord } = useRecordWriter();
  const deleteWithUndo = useDeleteWithUndo(ENTRY_ENTITIES[kind], t(`${kind}.deleted`));
  const { discardDialog, allowLeaving } = useDiscardGuard(hasUnsavedChanges);
  const recordId = useRecordId(entry?.id);

  return {
    discardDialog,
    async saveEntry(data) {
      if (!(await saveRecord(ENTRY_ENTITIES[kind], data, { id: recordId, base: entry })))
        return false;
      allowLeaving();
      return true;
    },
    finishEditing(localDate) {
      // Today does not list an entry of another date, so the message says where it is.
      toast.showSuccess(
        localDate === selectedDate
          ? t(`${kind}.saved`)
          : t(`${kind}.savedOnDate`, { date: formatDate(localDate, 'weekdayShort') }),
      );
      goBack();
    },
    deleteEntry:
      entry &&
      (async () => {
        if (!(await deleteWithUndo(entry))) return;
        allowLeaving();
        goBack();
      }),
  };
}
