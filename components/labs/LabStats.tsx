import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Column, Row, Stat, Text } from '@/components/ui';
import { SPACING } from '@/constants/theme';
import type { LabReading } from '@/domain/labs/labSeries';
import { summarizeReadings } from '@/domain/labs/labSummary';

import { useLabFormat } from './useLabFormat';

interface LabStatsProps {
  readings: readonly LabReading[];
  /** The change is from the result before this one. */
  selectedIndex: number;
}

export function LabStats({ readings, selectedIndex }: LabStatsProps): ReactElement {
  const { t } = useTranslation('labs');
  const { formatNumber, formatChange } = useLabFormat();
  const { inRangeCount, evaluatedCount, average } = summarizeReadings(readings);
  const { change } = summarizeReadings(readings.slice(0, selectedIndex + 1));
  const none = t('chart.none');

  return (
    <Column gap="xs" style={styles.row}>
      <Text variant="captionStrong" color="muted" align="center">
        {t('chart.coverage', { count: readings.length })}
      </Text>
      <Row canWrap align="flex-start">
        <Stat
          style={styles.stat}
          label={t('chart.inRange')}
          value={
            evaluatedCount > 0 ? t('chart.inRangeCount', { inRangeCount, evaluatedCount }) : none
          }
        />
        <Stat
          style={styles.stat}
          label={t('chart.average')}
          value={average === null ? none : formatNumber(average)}
        />
        <Stat
          style={styles.stat}
          label={t('chart.change')}
          value={change === null ? none : formatChange(change)}
        />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { marginTop: SPACING.xs },
  // A stat keeps its text's width, so large text wraps the row instead of a number.
  stat: { flexGrow: 1, minWidth: '28%' },
});
