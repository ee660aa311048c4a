import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { DayCard } from '@/components/today/DayCard';
import { Column, Divider, Row, Text } from '@/components/ui';
import { SPACING } from '@/constants/theme';
import { useNutrientFormat } from '@/hooks/useNutrientFormat';
import { useEarlierParts } from '@/hooks/useEarlierParts';
import type { LocalDate } from '@/types/dates';

/** The rings evaluate the last part of a day that a stage splits. This evaluates the others. */
export function EarlierStagesCard({ date }: { date: LocalDate }): ReactElement | null {
  const { t } = useTranslation(['sickDays', 'nutrition']);
  const { formatValue, formatAmount, formatRemaining } = useNutrientFormat();
  const parts = useEarlierParts(date);
  if (parts.length === 0) return null;

  return (
    <DayCard title={t('earlier.title')}>
      {parts.map(({ period, statuses }) => (
        <Column key={period?.key ?? ''} gap="none">
          <Divider />
          <Column gap="xs" style={styles.part}>
            <Text weight="semibold" color={period ? 'sick' : 'text'}>
              {period ? t('earlier.during', { stage: period.stage.name }) : t('earlier.before')}
            </Text>
            {statuses.map((status) => {
              const { nutrient, dailyLimit } = status.target;
              const intake = t('earlier.intake', {
                consumed: formatValue(nutrient, status.consumed),
                target: formatAmount(nutrient, dailyLimit),
              });
              const isOver = status.band === 'over';
              return (
                <Row key={nutrient} accessible justify="space-between" canWrap style={styles.row}>
                  <Text variant="caption" color="muted">
                    {t(`nutrition:nutrients.${nutrient}`)}
                  </Text>
                  <Text variant="captionStrong" color={isOver ? 'danger' : 'text'}>
                    {isOver ? `${intake} · ${formatRemaining(status)}` : intake}
                  </Text>
                </Row>
              );
            })}
          </Column>
        </Column>
      ))}
    </DayCard>
  );
}

const styles = StyleSheet.create({
  part: { paddingVertical: SPACING.ms, paddingHorizontal: SPACING.md },
  row: { rowGap: 0 },
});
