import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui';
import { listDoseSlots } from '@/domain/medications/doseSlots';
import type { MedicationHistory } from '@/domain/medications/types';
import { addDays, toLocalDate } from '@/utils/dates';

import { openDoses } from './medicationRoutes';

interface YesterdayBannerProps {
  histories: readonly MedicationHistory[];
  now: number;
}

/** Renders nothing unless a dose of yesterday went unrecorded. */
export function YesterdayBanner({ histories, now }: YesterdayBannerProps): ReactElement | null {
  const { t } = useTranslation('medications');
  const date = addDays(toLocalDate(now), -1);
  const missedSlots = histories
    .flatMap((history) => listDoseSlots(history, date, now))
    .filter((slot) => slot.state === 'missed');
  if (missedSlots.length === 0) return null;

  return (
    <Banner
      tone="neutral"
      icon="time-outline"
      message={t('list.yesterdayMissed', { count: missedSlots.length })}
      action={{
        label: t('list.reviewYesterday'),
        onPress: () => openDoses({ date }),
      }}
    />
  );
}
