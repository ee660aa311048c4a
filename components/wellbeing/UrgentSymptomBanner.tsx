import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui';
import { getRunningPeriod } from '@/domain/sickDays/periods';
import { listRecentUrgentEntries, type UrgentEntry } from '@/domain/wellbeing/urgentEntries';
import { useFormat } from '@/hooks/useFormat';
import { useNow } from '@/hooks/useNow';
import { useProfileActions } from '@/hooks/useProfileActions';
import { useActiveProfile, useProfiles } from '@/hooks/useProfiles';
import { useRecordsOfAllProfiles } from '@/hooks/useRecords';
import { useSickPeriods } from '@/hooks/useSickPeriods';
import { useToday } from '@/hooks/useToday';
import { addDays } from '@/utils/dates';
import { joinDetails } from '@/utils/text';

import { useWellbeingFormat } from './useWellbeingFormat';

/** One banner for each profile with something urgent, whoever logged it and whichever is open. */
export function UrgentSymptomBanner(): ReactElement {
  const { t } = useTranslation('wellbeing');
  const { formatTime } = useFormat();
  const { listUrgentNames } = useWellbeingFormat();
  const { setActiveProfile } = useProfileActions();
  const activeProfileId = useActiveProfile().id;
  const isSickDay = getRunningPeriod(useSickPeriods()) !== undefined;
  const today = useToday();
  const now = useNow();
  const span = { from: addDays(today, -2), to: addDays(today, 1) };
  const entries = [
    ...useRecordsOfAllProfiles('symptom_entry', span),
    ...useRecordsOfAllProfiles('check_in', span),
    ...useRecordsOfAllProfiles('mood_entry', span),
  ];

  function formatEntry({ names, localDate, localTime }: UrgentEntry): string {
    return t(localDate < today ? 'urgent.symptomAtYesterday' : 'urgent.symptomAt', {
      symptoms: names.join(', '),
      time: formatTime(localTime),
    });
  }

  async function openCard(profileId: string): Promise<void> {
    const isActive = profileId === activeProfileId || (await setActiveProfile(profileId));
    if (isActive) router.navigate('/emergency-card');
  }

  const banners = useProfiles().map(({ id, displayName: name, disorder }) => {
    const ownEntries = entries.filter(({ profileId }) => profileId === id);
    const urgentEntries = listRecentUrgentEntries(ownEntries, { disorder, now }, listUrgentNames);
    if (urgentEntries.length === 0) return null;
    const symptoms = joinDetails(urgentEntries.map(formatEntry));
    const isActive = id === activeProfileId;
    return (
      <Banner
        key={id}
        tone="warning"
        icon="pulse"
        title={isActive ? symptoms : t('urgent.otherProfile', { name, symptoms })}
        message={t('urgent.bannerMessage')}
        // The sick-day banner above it already opens the card.
        action={
          isActive && isSickDay
            ? undefined
            : {
                label: isActive ? t('urgent.openCard') : t('urgent.openOtherCard', { name }),
                onPress: () => openCard(id),
              }
        }
      />
    );
  });
  return <>{banners}</>;
}
