import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Row, Stat } from '@/components/ui';
import { NUTRIENT_UNITS } from '@/constants/nutrients';
import { formatPerKg } from '@/domain/growth/perKgText';
import { summarizeReadings } from '@/domain/labs/labSummary';
import type { TrendOverview } from '@/domain/trends/trends';
import { useFormat } from '@/hooks/useFormat';

export function OverviewStats({ overview }: { overview: TrendOverview }): ReactElement | null {
  const { t } = useTranslation(['trends', 'labs', 'nutrition']);
  const format = useFormat();
  const { intake, level, perKg } = overview;
  const { inRangeCount, evaluatedCount } = summarizeReadings(level?.readings ?? []);
  const unit = t(`nutrition:units.${NUTRIENT_UNITS[intake.nutrient]}`);
  const stats = [
    evaluatedCount > 0 && {
      label: t('stats.inRange'),
      value: t('labs:chart.inRangeCount', { inRangeCount, evaluatedCount }),
    },
    intake.latestTarget?.kind === 'limit' && {
      label: t('stats.daysOver'),
      value: format.formatNumber(intake.summary.overDayCount),
    },
    perKg !== null && { label: t('stats.perKg', { unit }), value: formatPerKg(perKg, format) },
  ].filter((stat) => stat !== false);
  // Alone, the days over would only repeat the legend.
  if (evaluatedCount === 0 && perKg === null) return null;

  return (
    <Row canWrap align="flex-start">
      {stats.map((stat) => (
        <Stat key={stat.label} {...stat} style={styles.stat} />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ stat: { flexGrow: 1, minWidth: '28%' } });
