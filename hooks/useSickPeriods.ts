import { listSickPeriods, type SickPeriod } from '@/domain/sickDays/periods';
import { memoizeByIdentity } from '@/utils/memoizeByIdentity';

import { useRecords } from './useRecords';

const getPeriods = memoizeByIdentity(listSickPeriods);

/** The active profile's sick-day stages, oldest first. The list keeps its identity. */
export function useSickPeriods(): readonly SickPeriod[] {
  return getPeriods(useRecords('sick_day_event'));
}
