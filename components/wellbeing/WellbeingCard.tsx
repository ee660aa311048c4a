import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card, Text } from '@/components/ui';
import { SPACING } from '@/constants/theme';
import { sortEntries } from '@/domain/wellbeing/entryTime';
import { useRecordsOnDate } from '@/hooks/useRecords';
import type { LocalDate } from '@/types/dates';

import { MoodRow, SymptomRow } from './WellbeingRow';

/** The moods and symptoms of `date` in one timeline. A day without any has no card. */
export function WellbeingCard({ date }: { date: LocalDate }): ReactElement | null {
  const { t } = useTranslation('wellbeing');
  const moods = useRecordsOnDate('mood_entry', date);
  const symptoms = useRecordsOnDate('symptom_entry', date);
  const entries = sortEntries([...moods, ...symptoms]);
  if (entries.length === 0) return null;

  return (
    <Card isFlush aria-label={t('day.title')}>
      <Text role="heading" variant="heading" style={styles.title}>
        {t('day.title')}
      </Text>
      {entries.map((entry) =>
        'score' in entry ? (
          <MoodRow key={entry.id} entry={entry} />
        ) : (
          <SymptomRow key={entry.id} entry={entry} />
        ),
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  title: { paddingVertical: SPACING.ms, paddingHorizontal: SPACING.md },
});
