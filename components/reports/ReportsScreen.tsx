import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { SubScreen } from '@/components/navigation';
import { StaleDataBanner } from '@/components/syncStatus/StaleDataBanner';
import { Button, Card, ChoiceField, SectionHeader, SwitchField } from '@/components/ui';
import {
  createReportSchema,
  getDefaultReportValues,
  getReportSpan,
  type ReportFormValues,
} from '@/domain/reports/reportForm';
import { REPORT_FORMATS } from '@/domain/reports/reportTypes';
import { useActiveProfile } from '@/hooks/useProfiles';
import { useToday } from '@/hooks/useToday';

import { PeriodCard } from './PeriodCard';
import { SavedReportList } from './SavedReportList';
import { SectionsCard } from './SectionsCard';
import { useCreateReport } from './useCreateReport';

export function ReportsScreen(): ReactElement {
  const { t } = useTranslation('reports');
  const { displayName } = useActiveProfile();
  const today = useToday();
  const { control, formState, handleSubmit } = useForm<ReportFormValues>({
    defaultValues: getDefaultReportValues(today),
    resolver: zodResolver(createReportSchema(today)),
  });
  const [type, sections, period, from, to] = useWatch({
    control,
    name: ['type', 'sections', 'period', 'from', 'to'],
  });
  const createReport = useCreateReport(getReportSpan({ period, from, to }, today));

  return (
    <SubScreen
      title={t('title')}
      profileName={displayName}
      footer={
        <Button
          icon="share-outline"
          label={t('form.create', { type: t(`form.types.${type === 'daily' ? 'csv' : type}`) })}
          isLoading={formState.isSubmitting}
          onPress={() => handleSubmit(createReport)()}
        />
      }
    >
      <StaleDataBanner />
      <PeriodCard control={control} />
      <SectionsCard control={control} />
      <Card>
        <SectionHeader title={t('form.type')} placement="card" />
        <ChoiceField
          isLabelHidden
          control={control}
          name="type"
          variant="segments"
          label={t('form.type')}
          hint={t(`form.typeHints.${type}`)}
          options={REPORT_FORMATS.map((value) => ({ value, label: t(`form.types.${value}`) }))}
        />
        {type === 'pdf' && sections.includes('diet') && (
          <SwitchField
            control={control}
            name="hasDietRecord"
            label={t('form.dietRecord')}
            description={t('form.dietRecordHint')}
          />
        )}
      </Card>
      <SavedReportList />
    </SubScreen>
  );
}
