import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Figure, ListRow, SwipeableRow, Text } from '@/components/ui';
import type { LabReading } from '@/domain/labs/labSeries';
import { getUnitSymbol } from '@/domain/labs/units';
import { useFormat } from '@/hooks/useFormat';

import { openLabResult } from './labRoutes';
import { LabStatusBadge } from './LabStatusBadge';
import { useDeleteLabResult } from './useDeleteLabResult';
import { useLabFormat } from './useLabFormat';

interface LabResultRowProps {
  reading: LabReading;
  hasDivider: boolean;
}

export function LabResultRow({ reading, hasDivider }: LabResultRowProps): ReactElement {
  const { t } = useTranslation('labs');
  const { formatValue, formatMeasurement } = useLabFormat();
  const { formatDate } = useFormat();
  const deleteResult = useDeleteLabResult();
  const { result, unit, status } = reading;
  const date = formatDate(reading.date);
  const details = [
    date,
    getUnitSymbol(result.unit) !== unit &&
      t('series.enteredAs', { measurement: formatMeasurement(result) }),
    result.note,
  ].filter(Boolean);

  return (
    <SwipeableRow
      actionLabel={t('result.deleteNamed', { measurement: formatMeasurement(reading), date })}
      onAction={() => deleteResult(result)}
    >
      <ListRow
        hasChevron
        hasDivider={hasDivider}
        title={<Figure value={formatValue(reading)} unit={unit} />}
        subtitle={
          <Text variant="caption" color="muted" numberOfLines={2}>
            {details.join(' · ')}
          </Text>
        }
        trailing={<LabStatusBadge status={status} />}
        onPress={() => openLabResult(result.id)}
      />
    </SwipeableRow>
  );
}
