import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DayCard } from '@/components/today/DayCard';
import type { LocalDate } from '@/types/dates';

import { useWellbeingEntries } from './useWellbeingEntries';
import { WellbeingRow } from './WellbeingRow';

/** The moods, symptoms and check-ins of a day shown as meals. A day without any has no card. */
export function WellbeingCard({ date }: { date: LocalDate }): ReactElement | null {
  const { t } = useTranslation('wellbeing');
  const entries = useWellbeingEntries(date);
  if (entries.length === 0) return null;

  return (
    <DayCard title={t('day.title')}>
      {entries.map((entry) => (
        <WellbeingRow key={entry.id} entry={entry} />
      ))}
    </DayCard>
  );
}
