import { useServices } from '@/context/ServicesContext';
import { renderReportCsv } from '@/domain/reports/csv/reportCsv';
import { renderReportHtml } from '@/domain/reports/pdf/reportHtml';
import { createReport } from '@/domain/reports/report';
import type { ReportFormValues } from '@/domain/reports/reportForm';
import { createReportName, type SavedReport } from '@/domain/reports/savedReports';
import { usePreferences } from '@/hooks/usePreferences';
import { useActiveProfile } from '@/hooks/useProfiles';
import { useSyncState } from '@/hooks/useSyncState';
import { playSuccessHaptic } from '@/hooks/useToast';
import { useToday } from '@/hooks/useToday';
import type { DateSpan } from '@/types/dates';

import { useReportRecords } from './useReportRecords';
import { useReportText } from './useReportText';
import { useSavedReports } from './useSavedReports';

const RENDERERS = { pdf: renderReportHtml, csv: renderReportCsv };

/** Returns a function that writes a report's file, lists it, and opens the share sheet. */
export function useCreateReport(span: DateSpan): (values: ReportFormValues) => Promise<void> {
  const { getTime } = useServices();
  const profile = useActiveProfile();
  const today = useToday();
  const { labUnit } = usePreferences();
  const isStale = useSyncState().failure !== null;
  const records = useReportRecords(span);
  const text = useReportText();
  const { reports, saveReport, shareReport } = useSavedReports();

  return async ({ sections, type }) => {
    const now = getTime();
    const report = createReport(records, { profile, span, sections, today, now, labUnit, isStale });
    const savedReport: SavedReport = {
      name: createReportName([profile.displayName, text.t('fileLabel')], span, reports),
      type,
      ...span,
      sections: [...report.sections],
      createdAt: now,
    };
    if (!(await saveReport(savedReport, RENDERERS[type](report, text)))) return;
    playSuccessHaptic();
    await shareReport(savedReport);
  };
}
