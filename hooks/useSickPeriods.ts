import { listSickPeriods, mergeRevisions, type SickPeriod } from '@/domain/sickDays/periods';
import { memoizeByIdentity } from '@/utils/memoizeByIdentity';

import { useRecords } from './useRecords';

const getPeriods = memoizeByIdentity(listSickPeriods);
const getShownPeriods = memoizeByIdentity(mergeRevisions);

/** The active profile's sick-day stages, oldest first. The list keeps its identity. */
export function useSickPeriods(): readonly SickPeriod[] {
  return getPeriods(useRecords('sick_day_event'));
}

/** The stages as the family started and ended them. Targets and feeds need `useSickPeriods`. */
export function useShownSickPeriods(): readonly SickPeriod[] {
  return getShownPeriods(useSickPeriods());
}
