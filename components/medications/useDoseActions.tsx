import { type ReactElement, useState } from 'react';

import { useServices } from '@/context/ServicesContext';
import { createSlotDoseData } from '@/domain/medications/doseRecords';
import { listDoseSlots, listSlotRecords } from '@/domain/medications/doseSlots';
import { isPossibleDoubleDose } from '@/domain/medications/doubleDoses';
import { findHistory } from '@/domain/medications/histories';
import { getOccurrenceKey } from '@/domain/medications/occurrences';
import type { DoseData, DoseSlot, MedicationHistory } from '@/domain/medications/types';
import { usePermissions } from '@/hooks/usePermissions';
import type { MedDose } from '@/types/records';

import { DoseFormSheet } from './DoseFormSheet';
import type { RecordView, SlotView } from './slotView';
import { useDoseWriter } from './useDoseWriter';
import { useMedicationFormat } from './useMedicationFormat';
import { useSlotSheet } from './useSlotSheet';

export interface DoseActions {
  saveDose(dose: DoseData): Promise<boolean>;
  /** Opens the form for a dose that is not saved yet. */
  openDraft(dose: DoseData): void;
  getSlotView(slot: DoseSlot): SlotView;
  getRecordView(dose: MedDose): RecordView;
  /** The sheets and the dialogs. Render them anywhere in the screen. */
  overlays: ReactElement;
}

export function useDoseActions(
  histories: readonly MedicationHistory[],
  now: number,
  initialSlot?: DoseSlot,
): DoseActions {
  const { getTime } = useServices();
  const { formatDose } = useMedicationFormat();
  const { canWrite, canEdit } = usePermissions();
  const writer = useDoseWriter(histories);
  const slotSheet = useSlotSheet(initialSlot);
  const [draft, setDraft] = useState<{ dose: DoseData; record?: MedDose } | null>(null);

  function closeSheets(): void {
    slotSheet.closeSheet();
    setDraft(null);
  }

  function recordSlot(slot: DoseSlot): Promise<boolean> {
    return writer.saveDose(createSlotDoseData(slot, 'taken', getTime()));
  }

  function getRecordView(dose: MedDose): RecordView {
    const history = findHistory(histories, dose.medicationId);
    return {
      record: dose,
      entity: 'prescription',
      name: history?.medication.name ?? dose.medicationName,
      amount: formatDose(dose.amount, dose.unit),
      isFlagged: history !== undefined && isPossibleDoubleDose(history, dose, now),
      open: canEdit('med_dose', dose) ? () => setDraft({ dose, record: dose }) : undefined,
    };
  }

  function getSlotView(slot: DoseSlot): SlotView {
    const { medication, prescription, scheduledPrescription } = slot;
    const amount = formatDose(prescription.dose, prescription.unit);
    const scheduledAmount = formatDose(scheduledPrescription.dose, scheduledPrescription.unit);
    const records = listSlotRecords(slot).map(getRecordView);
    const open = (): void => slotSheet.openSlot(slot);
    return {
      key: `${medication.id}/${getOccurrenceKey(slot)}`,
      courseId: medication.id,
      entity: 'prescription',
      slot,
      name: medication.name,
      amount,
      scheduledAmount,
      records,
      isFlagged: records.some((record) => record.isFlagged),
      canRecord: canWrite('med_dose'),
      take: amount === scheduledAmount ? () => recordSlot(slot) : open,
      open,
    };
  }

  function renderForm(dose: DoseData, record?: MedDose): ReactElement {
    return (
      <DoseFormSheet
        // A prescription that changes while the sheet is open replaces the prefilled amount.
        key={record?.id ?? `${dose.amount} ${dose.unit}`}
        dose={dose}
        record={record}
        note={findHistory(histories, dose.medicationId)?.medication.note}
        writer={writer}
        onClose={closeSheets}
      />
    );
  }

  function findSlot({ medication, date, time }: DoseSlot): DoseSlot | undefined {
    const history = findHistory(histories, medication.id);
    return history && listDoseSlots(history, date, now).find((slot) => slot.time === time);
  }

  const sheet = draft
    ? renderForm(draft.dose, draft.record)
    : slotSheet.renderSheet({
        findSlot,
        getView: getSlotView,
        recordSlot,
        renderForm: (slot) => renderForm(createSlotDoseData(slot, 'taken', now)),
      });

  return {
    saveDose: writer.saveDose,
    openDraft: (dose) => setDraft({ dose }),
    getSlotView,
    getRecordView,
    overlays: (
      <>
        {sheet}
        {writer.confirmationDialogs}
      </>
    ),
  };
}
