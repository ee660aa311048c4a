import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Card,
  ConfirmDialog,
  Icon,
  IconButton,
  IconCircle,
  ListRow,
  SectionHeader,
} from '@/components/ui';
import type { SavedReport } from '@/domain/reports/savedReports';

import { useAvailableSections } from './useAvailableSections';
import { useReportText } from './useReportText';
import { useSavedReports } from './useSavedReports';

export function SavedReportList(): ReactElement {
  const { t } = useTranslation(['reports', 'common']);
  const { format, formatSpan } = useReportText();
  const { reports, shareReport, deleteReport } = useSavedReports();
  const availableSections = useAvailableSections();
  const [reportToDelete, setReportToDelete] = useState<SavedReport | null>(null);

  function renderRow(report: SavedReport): ReactElement {
    const sections = availableSections.every((section) => report.sections.includes(section))
      ? t('saved.allSections')
      : report.sections.map((section) => t(`sections.${section}.title`)).join(', ');
    const created = t('saved.created', {
      type: t(`form.types.${report.isDaily ? 'daily' : report.type}`),
      time: format.formatInstant(report.createdAt),
    });
    const description = [formatSpan(report), sections, created].join(', ');
    return (
      <ListRow
        key={report.name}
        title={formatSpan(report)}
        subtitle={`${sections}\n${created}`}
        trailing={<Icon name="share-outline" size={22} color="accent" />}
        aria-label={t('saved.share', { description })}
        onPress={() => shareReport(report)}
        hasDivider
        action={
          <IconButton
            icon="trash-outline"
            color="muted"
            label={t('saved.delete', { description })}
            onPress={() => setReportToDelete(report)}
          />
        }
      />
    );
  }

  return (
    <Card isFlush>
      <SectionHeader title={t('saved.title')} placement="list" />
      {reports.map(renderRow)}
      {reports.length === 0 && (
        <ListRow
          title={t('saved.empty')}
          titleVariant="caption"
          titleColor="muted"
          leading={<IconCircle icon="document-text-outline" tone="neutral" size={36} />}
          hasDivider
        />
      )}
      {reportToDelete && (
        <ConfirmDialog
          title={t('saved.deleteTitle')}
          message={t('saved.deleteMessage', { span: formatSpan(reportToDelete) })}
          confirmLabel={t('common:delete')}
          isDestructive
          onConfirm={() => {
            setReportToDelete(null);
            void deleteReport(reportToDelete);
          }}
          onCancel={() => setReportToDelete(null)}
        />
      )}
    </Card>
  );
}
