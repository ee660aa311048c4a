import { type ReactElement, useState } from 'react';

import { useServices } from '@/context/ServicesContext';
import { createSlotDoseData } from '@/domain/medications/doseRecords';
import { listDoseSlots } from '@/domain/medications/doseSlots';
import { isPossibleDoubleDose } from '@/domain/medications/doubleDoses';
import { findHistory } from '@/domain/medications/histories';
import type { DoseData, DoseSlot, MedicationHistory } from '@/domain/medications/types';
import type { MedDose } from '@/types/records';

import { DoseFormSheet } from './DoseFormSheet';
import { RecordedSlotSheet } from './RecordedSlotSheet';
import { SecondDoseDialog } from './SecondDoseDialog';
import { useDoseWriter } from './useDoseWriter';

type Selection = { slot: DoseSlot } | { dose: DoseData; record?: MedDose };

export interface DoseActions {
  saveDose(dose: DoseData): void;
  takeSlot(slot: DoseSlot): void;
  openSlot(slot: DoseSlot): void;
  /** Opens the form for a dose that is not saved yet. */
  openDraft(dose: DoseData): void;
  openRecord(record: MedDose): void;
  /** The sheets and the dialog. Render them anywhere in the screen. */
  overlays: ReactElement;
}

export function useDoseActions(
  histories: readonly MedicationHistory[],
  now: number,
  initialSlot?: DoseSlot,
): DoseActions {
  const { getTime } = useServices();
  const writer = useDoseWriter(histories);
  const [selection, setSelection] = useState<Selection | null>(
    initialSlot ? { slot: initialSlot } : null,
  );
  const closeSheet = (): void => setSelection(null);
  const openRecord = (record: MedDose): void => setSelection({ dose: record, record });

  function takeSlot(slot: DoseSlot): Promise<boolean> {
    return writer.saveDose(createSlotDoseData(slot, 'taken', getTime()));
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
  function renderSlot({ medication, date, time }: DoseSlot): ReactElement | null {
    const history = findHistory(histories, medication.id);
    const slot = history && listDoseSlots(history, date, now).find((item) => item.time === time);
    if (!slot) return null;
    if (slot.state !== 'taken' && slot.state !== 'skipped') {
      return renderForm(createSlotDoseData(slot, 'taken', now));
    }
    return (
      <RecordedSlotSheet
        slot={slot}
        isFlagged={slot.takenDoses.some((dose) => isPossibleDoubleDose(history, dose, now))}
        onSelectDose={openRecord}
        onTake={() => void takeSlot(slot).then((isSaved) => isSaved && closeSheet())}
        onClose={closeSheet}
      />
    );
  }

  return {
    saveDose: (dose) => void writer.saveDose(dose),
    takeSlot: (slot) => void takeSlot(slot),
    openSlot: (slot) => setSelection({ slot }),
    openDraft: (dose) => setSelection({ dose }),
    openRecord,
    overlays: (
      <>
        {selection &&
          ('slot' in selection
            ? renderSlot(selection.slot)
            : renderForm(selection.dose, selection.record))}
        {writer.pendingConfirmation && <SecondDoseDialog {...writer.pendingConfirmation} />}
      </>
    ),
  };
}
