import type { ReactElement } from 'react';
import { type Control, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Card, ChoiceField, DateField, SectionHeader, Text } from '@/components/ui';
import {
  getReportSpan,
  MAX_REPORT_DAY_COUNT,
  REPORT_PERIODS,
  type ReportFormValues,
} from '@/domain/reports/reportForm';
import { useToday } from '@/hooks/useToday';

import { useReportText } from './useReportText';

export function PeriodCard({ control }: { control: Control<ReportFormValues> }): ReactElement {
  const { t } = useTranslation('reports');
  const { formatSpan } = useReportText();
  const today = useToday();
  const [period, from, to] = useWatch({ control, name: ['period', 'from', 'to'] });

  return (
    <Card>
      <SectionHeader title={t('form.period')} placement="card" />
      {period !== 'custom' && (
        <Text variant="heading">{formatSpan(getReportSpan({ period, from, to }, today))}</Text>
      )}
      <ChoiceField
        isLabelHidden
        control={control}
        name="period"
        label={t('form.period')}
        options={REPORT_PERIODS.map((value) => ({ value, label: t(`form.periods.${value}`) }))}
      />
      {period === 'custom' && (
        <>
          <DateField
            control={control}
            name="from"
            dependentField="to"
            label={t('form.from')}
            maximumDate={today}
          />
          <DateField
            control={control}
            name="to"
            label={t('form.to')}
            maximumDate={today}
            errorValues={{ maxDayCount: MAX_REPORT_DAY_COUNT }}
          />
        </>
      )}
    </Card>
  );
}
