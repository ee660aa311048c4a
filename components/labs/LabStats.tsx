import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Row, Stat } from '@/components/ui';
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
  const { inRangeCount, judgedCount, average } = summarizeReadings(readings);
  const { change } = summarizeReadings(readings.slice(0, selectedIndex + 1));
  const none = t('chart.none');

  return (
    <Row canWrap align="flex-start" style={styles.row}>
      <Stat
        style={styles.stat}
        label={t('chart.inRange')}
        value={judgedCount > 0 ? t('chart.inRangeCount', { inRangeCount, judgedCount }) : none}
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
  );
}

const styles = StyleSheet.create({
  row: { marginTop: SPACING.xs },
  // A stat keeps its text's width, so large text wraps the row instead of a number.
  stat: { flexGrow: 1, minWidth: '28%' },
});
