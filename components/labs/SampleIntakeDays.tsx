import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AmountText } from '@/components/nutrition/AmountText';
import { useIntakeStatus } from '@/components/trends/useIntakeStatus';
import { Card, Column, ListRow, SectionHeader, Text } from '@/components/ui';
import type { IntakeDay, IntakePoint } from '@/domain/nutrition/intakeSeries';
import { useDateFormat } from '@/hooks/useDateFormat';
import { useNutrientFormat } from '@/hooks/useNutrientFormat';
import { useOpenDay } from '@/hooks/useOpenDay';
import type { LabResult, TargetNutrient } from '@/types/records';

import { useSampleIntake } from './useSampleIntake';
import { useSampleIntakeText } from './useSampleIntakeText';

interface DayRowProps {
  nutrient: TargetNutrient;
  point: IntakePoint;
  logs: IntakeDay['logs'];
  hasDivider: boolean;
}

function DayRow({ nutrient, point, logs, hasDivider }: DayRowProps): ReactElement {
  const { t } = useTranslation(['labs', 'trends']);
  const formatDate = useDateFormat();
  const { formatAmount } = useNutrientFormat();
  const openDay = useOpenDay();
  const status = useIntakeStatus()(point);
  const { date, amount, target } = point;
  const foodNames = [...new Set(logs.map((log) => log.snapshot.name))].join(', ');

  return (
    <ListRow
      hasChevron
      hasDivider={hasDivider}
      title={formatDate(date, 'weekdayShort')}
      subtitle={
        <Text variant="caption" color="muted" numberOfLines={2}>
          {amount ? foodNames : t('intake.dayNotLogged')}
        </Text>
      }
      trailing={
        amount && (
          <Column gap="none" align="flex-end" style={{ maxWidth: '50%' }}>
            <AmountText nutrient={nutrient} amount={amount} />
            {target && (
              <Text variant="caption" color="muted" align="right">
                {t('trends:intake.ofTarget', { target: formatAmount(nutrient, target.dailyLimit) })}
              </Text>
            )}
            {status && (
              <Text variant="small" color={status.tone} align="right">
                {status.label}
              </Text>
            )}
          </Column>
        )
      }
      onPress={() => openDay(date)}
    />
  );
}

export function SampleIntakeDays({ result }: { result: LabResult }): ReactElement {
  const { t } = useTranslation('labs');
  const intake = useSampleIntake(result);
  const summaryText = useSampleIntakeText(intake);

  return (
    <Column>
      <Column gap="none">
        <SectionHeader title={t('intake.title')} />
        <Text variant="label">{summaryText}</Text>
      </Column>
      {intake && (
        <Card isFlush>
          {intake.points.map((point, index) => (
            <DayRow
              key={point.date}
              nutrient={intake.nutrient}
              point={point}
              logs={intake.days[index]?.logs ?? []}
              hasDivider={index > 0}
            />
          ))}
        </Card>
      )}
    </Column>
  );
}
