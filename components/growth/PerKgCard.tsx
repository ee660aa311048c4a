import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card, Row, SectionHeader, Stat, Text } from '@/components/ui';
import { listIntakePerKg, type NutrientPerKg } from '@/domain/growth/intakePerKg';
import { formatPerKg, formatWeightBasis } from '@/domain/growth/perKgText';
import type { IntakeNutrient } from '@/domain/nutrition/contribution';
import { getIntakeDays } from '@/domain/nutrition/intakeSeries';
import { getPrimaryNutrient } from '@/domain/nutrition/targets';
import { getStandingTargets } from '@/domain/nutrition/targetSchedule';
import { useFormat } from '@/hooks/useFormat';
import { useGrowthFormat } from '@/hooks/useGrowthFormat';
import { useActiveProfile } from '@/hooks/useProfiles';
import { useIsHistoryLoaded, useRecordsInRange } from '@/hooks/useRecords';
import { useTargetSchedule } from '@/hooks/useTargetSchedule';
import { useToday } from '@/hooks/useToday';
import { addDays, DAYS_PER_WEEK } from '@/utils/dates';

import { useMeasurements } from './useMeasurements';

function isProteinPart({ nutrient }: NutrientPerKg): boolean {
  return nutrient === 'natural_protein' || nutrient === 'formula_protein';
}

/** The daily intake per kilogram over the seven days before today. */
export function PerKgCard(): ReactElement | null {
  const { t } = useTranslation(['growth', 'nutrition']);
  const { t: translateGrowth } = useTranslation('growth');
  const format = useFormat();
  const growth = useGrowthFormat();
  const { disorder } = useActiveProfile();
  const today = useToday();
  const [from, to] = [addDays(today, -DAYS_PER_WEEK), addDays(today, -1)];
  const logs = useRecordsInRange('food_log', from, to);
  const isLoaded = useIsHistoryLoaded(['food_log'], { from, to });
  const schedule = useTargetSchedule();
  const weights = useMeasurements('weight');
  const { figures, hasSickDay } = useMemo(() => {
    const days = getIntakeDays(logs, schedule, from, to);
    const primaryNutrient = getPrimaryNutrient(getStandingTargets(schedule, today), disorder);
    return {
      figures: listIntakePerKg(days, primaryNutrient, weights, today),
      hasSickDay: days.some((day) => day.isSick),
    };
  }, [logs, schedule, from, to, today, disorder, weights]);
  const hasBreastfeeds = useRecordsInRange('breastfeed', from, to).length > 0;
  if (!isLoaded) return null;

  function getLabel(nutrient: IntakeNutrient): string {
    switch (nutrient) {
      case 'natural_protein':
      case 'formula_protein':
      case 'protein':
      case 'kcal':
        return t(`perKg.${nutrient}`);
      default:
        return t('perKg.aminoAcid', { name: t(`nutrition:nutrientsShort.${nutrient}`) });
    }
  }

  const sentences = [
    formatWeightBasis(figures, format, growth, translateGrowth),
    hasSickDay && t('perKg.excludesSickDays'),
    hasBreastfeeds && t('perKg.excludesBreastfeeds'),
  ];
  return (
    <Card aria-label={t('perKg.title')}>
      <SectionHeader placement="card" title={t('perKg.title')} />
      {figures.length > 0 && (
        <Row canWrap align="flex-start" justify="center">
          {[
            ...figures.filter((figure) => !isProteinPart(figure)),
            ...figures.filter(isProteinPart),
          ].map((figure) => (
            <Stat
              key={figure.nutrient}
              value={formatPerKg(figure, format)}
              label={getLabel(figure.nutrient)}
              style={styles.stat}
            />
          ))}
        </Row>
      )}
      <Text variant="caption" color="muted">
        {figures.length > 0 ? sentences.filter(Boolean).join(' ') : t('perKg.empty')}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({ stat: { flexGrow: 1, flexBasis: '30%' } });
