import { useTranslation } from 'react-i18next';

import { useMedicationFormat } from '@/components/medications/useMedicationFormat';
import { useMedicationHistories } from '@/components/medications/useMedicationHistories';
import { buildEmergencyCard, type EmergencyCard } from '@/domain/emergencyCard/emergencyCard';
import { toOccurrence } from '@/domain/medications/occurrences';
import { useFormat } from '@/hooks/useFormat';
import { useNow } from '@/hooks/useNow';
import { useActiveProfile } from '@/hooks/useProfiles';
import { useRecords } from '@/hooks/useRecords';

import { useEmergencyPlan } from './useEmergencyPlan';

export function useEmergencyCard(): EmergencyCard {
  const { t } = useTranslation(['wellbeing', 'nutrition']);
  const { formatDate } = useFormat();
  const { formatPrescription } = useMedicationFormat();
  const records = {
    profile: useActiveProfile(),
    plan: useEmergencyPlan(),
    histories: useMedicationHistories(),
    diagnoses: useRecords('diagnosis'),
  };
  return buildEmergencyCard(records, toOccurrence(useNow()), { t, formatDate, formatPrescription });
}
