import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Column, ListRow, Text } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import { useToday } from '@/hooks/useToday';
import { isSameYear } from '@/utils/dates';

import { DoseStatusIcon } from './DoseStatusIcon';
import type { RecordView } from './slotView';
import { useMedicationFormat } from './useMedicationFormat';

/** A recorded dose or feed in a list of one medication's or one plan's records. */
export function DoseRecordRow({
  view: { record, entity, amount, isFlagged, open },
  hasDivider,
}: {
  view: RecordView;
  hasDivider: boolean;
}): ReactElement {
  const { t } = useTranslation('medications');
  const { formatDate, formatTime } = useFormat();
  const { formatAuthor } = useMedicationFormat();
  const isCurrentYear = isSameYear(record.localDate, useToday());
  const { date, time } = (record.status === 'skipped' && record.scheduledOccurrence) || {
    date: record.localDate,
    time: record.localTime,
  };

  return (
    <ListRow
      title={`${formatDate(date, isCurrentYear ? 'weekdayShort' : 'medium')} · ${formatTime(time)}`}
      subtitle={
        <Column gap="none">
          <Text variant="caption" color="muted">
            {`${amount} · ${formatAuthor(record)}`}
          </Text>
          {isFlagged && (
            <Text variant="captionStrong" color="danger">
              {t(`double.${entity}.title`)}
            </Text>
          )}
        </Column>
      }
      leading={<DoseStatusIcon record={record} isFlagged={isFlagged} />}
      hasChevron={open !== undefined}
      hasDivider={hasDivider}
      onPress={open}
    />
  );
}
