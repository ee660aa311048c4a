import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import { useActiveProfile } from '@/hooks/useProfiles';
import { useRecordsOnDate } from '@/hooks/useRecords';
import type { LocalDate } from '@/types/dates';

import { useWellbeingFormat } from './useWellbeingFormat';

/** Shows the latest urgent symptom of `date` to every caregiver, whoever logged it. */
export function UrgentSymptomBanner({ date }: { date: LocalDate }): ReactElement | null {
  const { t } = useTranslation('wellbeing');
  const { formatTime } = useFormat();
  const { listUrgentNames } = useWellbeingFormat();
  const { disorder } = useActiveProfile();
  const latestEntry = useRecordsOnDate('symptom_entry', date)
    .filter((entry) => listUrgentNames(entry, disorder).length > 0)
    .at(-1);
  if (!latestEntry) return null;

  return (
    <Banner
      tone="warning"
      icon="pulse"
      title={t('urgent.bannerTitle', {
        symptoms: listUrgentNames(latestEntry, disorder).join(', '),
        time: formatTime(latestEntry.localTime),
      })}
      message={t('urgent.bannerMessage')}
      action={{ label: t('urgent.openCard'), onPress: () => router.navigate('/emergency-card') }}
    />
  );
}
