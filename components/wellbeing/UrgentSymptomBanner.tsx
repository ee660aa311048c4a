import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui';
import { sortEntries } from '@/domain/wellbeing/entryTime';
import { useFormat } from '@/hooks/useFormat';
import { useNow } from '@/hooks/useNow';
import { useActiveProfile } from '@/hooks/useProfiles';
import { useRecordsInRange } from '@/hooks/useRecords';
import { useToday } from '@/hooks/useToday';
import { addDays, MILLISECONDS_PER_DAY } from '@/utils/dates';

import { useWellbeingFormat } from './useWellbeingFormat';

/** Elapsed time, so that neither midnight nor a caregiver's time zone hides a recent symptom. */
const DISPLAY_DURATION_MS = MILLISECONDS_PER_DAY;

/** Shows the latest urgent symptom to every caregiver, whoever logged it. */
export function UrgentSymptomBanner(): ReactElement | null {
  const { t } = useTranslation('wellbeing');
  const { formatTime } = useFormat();
  const { listUrgentNames } = useWellbeingFormat();
  const { disorder } = useActiveProfile();
  const today = useToday();
  const now = useNow();
  const entries = useRecordsInRange('symptom_entry', addDays(today, -2), addDays(today, 1));
  const latestEntry = sortEntries(entries)
    .filter((entry) => now - Date.parse(entry.at) < DISPLAY_DURATION_MS)
    .filter((entry) => listUrgentNames(entry, disorder).length > 0)
    .at(-1);
  if (!latestEntry) return null;

  return (
    <Banner
      tone="warning"
      icon="pulse"
      title={t(
        latestEntry.localDate < today ? 'urgent.bannerTitleYesterday' : 'urgent.bannerTitle',
        {
          symptoms: listUrgentNames(latestEntry, disorder).join(', '),
          time: formatTime(latestEntry.localTime),
        },
      )}
      message={t('urgent.bannerMessage')}
      action={{ label: t('urgent.openCard'), onPress: () => router.navigate('/emergency-card') }}
    />
  );
}
