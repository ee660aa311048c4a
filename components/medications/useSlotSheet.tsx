import { type ReactElement, useState } from 'react';

import { toBackFill } from '@/domain/medications/doseRecords';
import type { Slot } from '@/domain/medications/types';

import { ChangedAmountSheet } from './ChangedAmountSheet';
import { RecordedSlotSheet } from './RecordedSlotSheet';
import type { SlotView } from './slotView';

interface SlotSheetParts<S extends Slot> {
  /** Reads the slot again, so that what another caregiver records appears at once. */
  findSlot(selected: S): S | undefined;
  getView(slot: S): SlotView;
  /** Records the whole amount, and resolves to whether it was stored. */
  recordSlot(slot: S): Promise<boolean>;
  renderForm(slot: S): ReactElement;
}

export interface SlotSheet<S extends Slot> {
  openSlot(slot: S): void;
  closeSheet(): void;
  renderSheet(parts: SlotSheetParts<S>): ReactElement | null;
}

/** Shows a selected dose or feed: its records, the question of which amount, or its form. */
export function useSlotSheet<S extends Slot>(initialSlot?: S): SlotSheet<S> {
  const [selection, setSelection] = useState<{ slot: S; choice?: 'onTime' | 'now' } | null>(
    initialSlot ? { slot: initialSlot } : null,
  );
  const closeSheet = (): void => setSelection(null);

  function renderSheet(parts: SlotSheetParts<S>): ReactElement | null {
    const slot = selection && parts.findSlot(selection.slot);
    if (!slot) return null;
    const view = parts.getView(slot);
    if (view.records.length > 0) {
      const recordAgain = async (): Promise<void> => {
        if (await parts.recordSlot(slot)) closeSheet();
      };
      return <RecordedSlotSheet view={view} onTake={recordAgain} onClose={closeSheet} />;
    }
    if (!selection.choice && view.amount !== view.scheduledAmount) {
      return (
        <ChangedAmountSheet
          view={view}
          onSelect={(choice) => setSelection({ slot, choice })}
          onClose={closeSheet}
        />
      );
    }
    return parts.renderForm(selection.choice === 'onTime' ? toBackFill(slot) : slot);
  }

  return { openSlot: (slot) => setSelection({ slot }), closeSheet, renderSheet };
}
