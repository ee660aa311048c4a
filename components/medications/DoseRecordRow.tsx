import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Column, ListRow, Text } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import { useToday } from '@/hooks/useToday';
import type { MedDose } from '@/types/records';
import { isSameYear } from '@/utils/dates';

import { DoseStatusIcon } from './DoseStatusIcon';
import { useMedicationFormat } from './useMedicationFormat';

interface DoseRecordRowProps {
  dose: MedDose;
  isFlagged: boolean;
  hasDivider: boolean;
  onPress(): void;
}

/** A recorded dose in a list of one medication's doses. */
export function DoseRecordRow({
  dose,
  isFlagged,
  hasDivider,
  onPress,
}: DoseRecordRowProps): ReactElement {
  const { t } = useTranslation('medications');
  const { formatDate, formatTime } = useFormat();
  const { formatDose, formatAuthor } = useMedicationFormat();
  const isCurrentYear = isSameYear(dose.localDate, useToday());
  const isTaken = dose.status === 'taken';
  const { date, time } = (!isTaken && dose.scheduledOccurrence) || {
    date: dose.localDate,
    time: dose.localTime,
  };

  return (
    <ListRow
      title={`${formatDate(date, isCurrentYear ? 'weekdayShort' : 'medium')} · ${formatTime(time)}`}
      subtitle={
        <Column gap="none">
          <Text variant="caption" color="muted">
            {`${formatDose(dose.amount, dose.unit)} · ${formatAuthor(dose)}`}
          </Text>
          {isFlagged && (
            <Text variant="captionStrong" color="danger">
              {t('doubleDose.title')}
            </Text>
          )}
        </Column>
      }
      leading={<DoseStatusIcon status={dose.status} isFlagged={isFlagged} />}
      hasChevron
      hasDivider={hasDivider}
      onPress={onPress}
    />
  );
}
