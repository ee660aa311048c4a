import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Figure, SwipeableRow } from '@/components/ui';
import { createThemedStyles } from '@/context/ThemeContext';
import { isConverted, type LabReading } from '@/domain/labs/labSeries';
import { useDeleteWithUndo } from '@/hooks/useDeleteWithUndo';
import { useFormat } from '@/hooks/useFormat';
import { joinDetails } from '@/utils/text';

import { openLabResult } from './labRoutes';
import { LabRow } from './LabRow';
import { useLabFormat } from './useLabFormat';

export function LabResultRow({ reading }: { reading: LabReading }): ReactElement {
  const { t } = useTranslation('labs');
  const styles = useStyles();
  const { formatValue, formatMeasurement } = useLabFormat();
  const { formatDate, formatTime } = useFormat();
  const deleteResult = useDeleteWithUndo('lab_result', t('result.deleted'));
  const { result, unit, status } = reading;
  const date = joinDetails([
    formatDate(reading.date),
    result.collectedTime && formatTime(result.collectedTime),
  ]);

  return (
    <SwipeableRow
      actionLabel={t('result.deleteNamed', { measurement: formatMeasurement(reading), date })}
      onAction={() => deleteResult(result)}
    >
      <View style={styles.row}>
        <LabRow
          title={<Figure value={formatValue(reading)} unit={unit} />}
          subtitle={
            isConverted(reading)
              ? t('series.convertedRow', { date, measurement: formatMeasurement(result) })
              : date
          }
          note={result.note}
          status={status}
          onPress={() => openLabResult(result.id)}
        />
      </View>
    </SwipeableRow>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { backgroundColor: colors.surface, borderTopWidth: 1, borderTopColor: colors.line },
}));
