import { useFeedCourses } from '@/components/formula/useFeedCourses';
import { useLabSeries } from '@/components/labs/useLabSeries';
import { useMedicationHistories } from '@/components/medications/useMedicationHistories';
import { buildEmergencyCard, type EmergencyCard } from '@/domain/emergencyCard/emergencyCard';
import { toOccurrence } from '@/domain/medications/occurrences';
import { useLatestWeight } from '@/hooks/useLatestWeight';
import { useNow } from '@/hooks/useNow';
import { usePermissions } from '@/hooks/usePermissions';
import { useActiveProfile } from '@/hooks/useProfiles';
import { useIsHistoryLoaded, useRecords } from '@/hooks/useRecords';
import { useStandingTargets } from '@/hooks/useTargetSchedule';

import { useCardText } from './useCardText';
import { useEmergencyPlan } from './useEmergencyPlan';

export function useEmergencyCard(): EmergencyCard {
  const { canRead } = usePermissions();
  const weight = useLatestWeight();
  const labSeries = useLabSeries();
  const hasAllLabs = useIsHistoryLoaded(['lab_result']) && canRead('lab_result');
  const diagnoses = useRecords('diagnosis');
  const moment = toOccurrence(useNow());
  const records = {
    profile: useActiveProfile(),
    plan: useEmergencyPlan(),
    histories: useMedicationHistories(),
    standingTargets: useStandingTargets(),
    feedCourses: useFeedCourses(moment.date, moment.date),
    weight: canRead('growth_measurement') ? weight : undefined,
    labSeries: hasAllLabs ? labSeries : undefined,
    diagnoses: canRead('diagnosis') ? diagnoses : undefined,
  };
  return buildEmergencyCard(records, moment, useCardText());
}
