import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useMedicationFormat } from '@/components/medications/useMedicationFormat';
import { Column, Divider, Text } from '@/components/ui';
import { formatChange } from '@/domain/trends/changeFormatter';
import type { PrescriptionChange } from '@/domain/trends/prescriptionChanges';
import { useDateFormat } from '@/hooks/useDateFormat';
import { useNutrientFormat } from '@/hooks/useNutrientFormat';
import type { LocalDate } from '@/types/dates';

const MAX_CHANGE_COUNT = 3;

interface ChangeListProps {
  /** Oldest first. */
  changes: readonly PrescriptionChange[];
  selectedDate: LocalDate | null;
}

/** What the chart's markers stand for: the selected day's changes, else the latest few. */
export function ChangeList({ changes, selectedDate }: ChangeListProps): ReactElement | null {
  const { t } = useTranslation(['trends', 'nutrition']);
  const text = { t, nutrients: useNutrientFormat(), medications: useMedicationFormat() };
  const formatDate = useDateFormat();
  const selectedChanges = changes.filter(({ date }) => date === selectedDate);
  const shownChanges =
    selectedChanges.length > 0 ? selectedChanges : changes.slice(-MAX_CHANGE_COUNT);
  const earlierCount = selectedChanges.length > 0 ? 0 : changes.length - shownChanges.length;
  if (changes.length === 0) return null;

  return (
    <>
      <Divider />
      <Column gap="xs">
        {shownChanges.map((change, index) => (
          <Text key={index} variant="caption" color="muted">
            <Text variant="captionStrong">{`${formatDate(change.date)}  `}</Text>
            {formatChange(change, text)}
          </Text>
        ))}
        {earlierCount > 0 && (
          <Text variant="caption" color="muted">
            {t('changes.earlier', { count: earlierCount })}
          </Text>
        )}
      </Column>
    </>
  );
}
