import { useChecklist } from '@/components/medications/useChecklist';
import type { DoseSlot } from '@/domain/medications/types';
import { useNow } from '@/hooks/useNow';
import type { LocalDate } from '@/types/dates';

/** The doses on the checklist of `date` that should be given now. */
export function useDueDoses(date: LocalDate): DoseSlot[] {
  const { slots } = useChecklist(date, useNow());
  return slots.filter(({ state }) => state === 'due' || state === 'overdue');
}
