import { type ReactElement, useState } from 'react';

import { useServices } from '@/context/ServicesContext';
import { createSlotDoseData, toBackFill } from '@/domain/medications/doseRecords';
import { listDoseSlots } from '@/domain/medications/doseSlots';
import { isPossibleDoubleDose } from '@/domain/medications/doubleDoses';
import { findHistory } from '@/domain/medications/histories';
import { getOccurrenceKey } from '@/domain/medications/occurrences';
import type { DoseData, DoseSlot, MedicationHistory } from '@/domain/medications/types';
import { usePermissions } from '@/hooks/usePermissions';
import type { MedDose } from '@/types/records';

import { ChangedAmountSheet } from './ChangedAmountSheet';
import { DoseFormSheet } from './DoseFormSheet';
import { RecordedSlotSheet } from './RecordedSlotSheet';
import type { RecordView, SlotView } from './slotView';
import { useDoseWriter } from './useDoseWriter';
import { useMedicationFormat } from './useMedicationFormat';

type Selection = { slot: DoseSlot; isAsking?: boolean } | { dose: DoseData; record?: MedDose };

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
  const [selection, setSelection] = useState<Selection | null>(
    initialSlot ? { slot: initialSlot, isAsking: true } : null,
  );
  const closeSheet = (): void => setSelection(null);

  async function takeSlot(slot: DoseSlot): Promise<void> {
    if (await writer.saveDose(createSlotDoseData(slot, 'taken', getTime()))) closeSheet();
  }

  function getRecordView(dose: MedDose): RecordView {
    const history = findHistory(histories, dose.medicationId);
    return {
      record: dose,
      entity: 'prescription',
      name: history?.medication.name ?? dose.medicationName,
      amount: formatDose(dose.amount, dose.unit),
      isFlagged: history !== undefined && isPossibleDoubleDose(history, dose, now),
      open: canEdit('med_dose', dose) ? () => setSelection({ dose, record: dose }) : undefined,
    };
  }

  function getSlotView(slot: DoseSlot): SlotView {
    const { medication, prescription, scheduledPrescription, takenDoses, skippedDose } = slot;
    const amount = formatDose(prescription.dose, prescription.unit);
    const scheduledAmount = formatDose(scheduledPrescription.dose, scheduledPrescription.unit);
    const open = (): void => setSelection({ slot, isAsking: true });
    return {
      key: `${medication.id}/${getOccurrenceKey(slot)}`,
      entity: 'prescription',
      slot,
      name: medication.name,
      amount,
      scheduledAmount,
      records: (takenDoses.length === 0 && skippedDose ? [skippedDose] : takenDoses).map(
        getRecordView,
      ),
      canRecord: canWrite('med_dose'),
      take: amount === scheduledAmount ? () => takeSlot(slot) : open,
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
        onClose={closeSheet}
      />
    );
  }

  /** Reads the slot again, so that a dose that another caregiver records appears at once. */
  function renderSlot(selected: DoseSlot, isAsking: boolean): ReactElement | null {
    const history = findHistory(histories, selected.medication.id);
    const slots = history ? listDoseSlots(history, selected.date, now) : [];
    const slot = slots.find(({ time }) => time === selected.time);
    if (!slot) return null;
    const view = getSlotView(slot);
    if (view.records.length > 0) {
      return <RecordedSlotSheet view={view} onTake={() => takeSlot(slot)} onClose={closeSheet} />;
    }
    if (isAsking && view.amount !== view.scheduledAmount) {
      const selectChoice = (choice: 'onTime' | 'now'): void =>
        setSelection({ slot: choice === 'now' ? slot : toBackFill(slot) });
      return <ChangedAmountSheet view={view} onSelect={selectChoice} onClose={closeSheet} />;
    }
    const isBackFill = !isAsking && selected.state === 'missed';
    return renderForm(createSlotDoseData(isBackFill ? toBackFill(slot) : slot, 'taken', now));
  }

  return {
    saveDose: writer.saveDose,
    openDraft: (dose) => setSelection({ dose }),
    getSlotView,
    getRecordView,
    overlays: (
      <>
        {selection &&
          ('slot' in selection
            ? renderSlot(selection.slot, selection.isAsking ?? false)
            : renderForm(selection.dose, selection.record))}
        {writer.confirmationDialogs}
      </>
    ),
  };
}
