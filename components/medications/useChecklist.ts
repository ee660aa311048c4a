import { useMemo } from 'react';

import { buildChecklist, type Checklist } from '@/domain/medications/checklist';
import type { MedicationHistory } from '@/domain/medications/types';
import type { LocalDate } from '@/types/dates';
import { addDays } from '@/utils/dates';

import { useDoses, useMedicationHistories } from './useMedicationHistories';

/** How far back an as-needed medication's last dose is looked for. */
const LAST_DOSE_DAY_COUNT = 30;

export function useChecklist(
  date: LocalDate,
  now: number,
): Checklist & { histories: MedicationHistory[] } {
  const doses = useDoses(addDays(date, -LAST_DOSE_DAY_COUNT), date);
  const histories = useMedicationHistories(doses);
  return useMemo(
    () => ({ ...buildChecklist(histories, doses, date, now), histories }),
    [histories, doses, date, now],
  );
}
