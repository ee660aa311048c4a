import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';

import { goBack } from '@/components/navigation';
import { useDiscardGuard } from '@/components/ui';
import type { EntrySlot } from '@/domain/nutrition/portions';
import { useFoodLogger } from '@/hooks/useFoodLogger';
import { useSelectedDate } from '@/hooks/useToday';
import type { FoodLog, Portion, RecordEdit } from '@/types/records';

export interface EntryEditor {
  /** The entry being edited; undefined for a new one. */
  log: FoodLog | undefined;
  slot: EntrySlot;
  isSaved: boolean;
  discardDialog: ReactElement;
  changeSlot(slot: EntrySlot): void;
  /** Returns to Today, on the entry's date. */
  saveEntry(portion: Portion, foodEdits?: readonly RecordEdit[]): Promise<void>;
  deleteEntry(log: FoodLog): void;
}

export function useEntrySlot(
  initialSlot: EntrySlot,
): [EntrySlot, (slot: EntrySlot) => void, boolean] {
  const [chosenSlot, setChosenSlot] = useState<EntrySlot | null>(null);
  const [{ meal, localDate, localTime, isPlanned }] = useState(initialSlot);
  const slot = chosenSlot ?? { meal, localDate, localTime, isPlanned };
  const isChanged =
    slot.meal !== meal || slot.localDate !== localDate || slot.localTime !== localTime;
  return [slot, setChosenSlot, isChanged];
}

/** Saving, deleting and leaving, for every form of a food entry. */
export function useEntryEditor(
  log: FoodLog | undefined,
  [slot, changeSlot, isSlotChanged]: ReturnType<typeof useEntrySlot>,
  hasChanges: boolean,
): EntryEditor {
  const logger = useFoodLogger();
  const [, selectDate] = useSelectedDate();
  const [isSaved, setIsSaved] = useState(false);
  const { discardDialog, allowLeaving } = useDiscardGuard(hasChanges || isSlotChanged);

  async function saveEntry(portion: Portion, foodEdits?: readonly RecordEdit[]): Promise<void> {
    const isStored = log
      ? await logger.updateLog(log, portion, slot, foodEdits)
      : await logger.logPortions([portion], slot, undefined, foodEdits);
    if (!isStored) return;
    setIsSaved(true);
    selectDate(slot.localDate);
    allowLeaving();
    router.dismissTo('/');
  }

  function deleteEntry(entry: FoodLog): void {
    // Leaving first keeps the "no longer here" state from showing during the transition.
    allowLeaving();
    goBack();
    void logger.deleteLog(entry);
  }

  return { log, slot, isSaved, discardDialog, changeSlot, saveEntry, deleteEntry };
}
