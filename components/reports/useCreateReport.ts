import { useTranslation } from 'react-i18next';

import { useServices } from '@/context/ServicesContext';
import { createExportContext } from '@/domain/dataExport/columns';
import { renderReport } from '@/domain/reports/renderReport';
import { createReport } from '@/domain/reports/report';
import type { ReportFormValues } from '@/domain/reports/reportForm';
import { createReportName, type SavedReport } from '@/domain/reports/savedReports';
import { usePreferences } from '@/hooks/usePreferences';
import { useActiveProfile } from '@/hooks/useProfiles';
import { useStorageAction } from '@/hooks/useStorageAction';
import { useSyncState } from '@/hooks/useSyncState';
import { playSuccessHaptic } from '@/hooks/useToast';
import { useToday } from '@/hooks/useToday';
import type { DateSpan } from '@/types/dates';

import { useAvailableSections } from './useAvailableSections';
import { useReportRecords } from './useReportRecords';
import { useReportText } from './useReportText';
import { useSavedReports } from './useSavedReports';

/** Returns a function that writes a report's file, lists it, and opens the share sheet. */
export function useCreateReport(span: DateSpan): (values: ReportFormValues) => Promise<void> {
  const { getTime } = useServices();
  const { i18n } = useTranslation();
  const profile = useActiveProfile();
  const today = useToday();
  const { labUnit } = usePreferences();
  const isStale = useSyncState().failure !== null;
  const loadRecords = useReportRecords();
  const availableSections = useAvailableSections();
  const runStorageAction = useStorageAction();
  const text = useReportText();
  const { reports, saveReport, shareReport } = useSavedReports();

  return async ({ sections: chosenSections, hasDietRecord, type }) => {
    const now = getTime();
    const records = await runStorageAction(loadRecords(span));
    if (!records) return;
    const sections = availableSections.filter((section) => chosenSections.includes(section));
    const context = createExportContext(
      { members: profile.members, formerMembers: profile.formerMembers, records },
      text.format,
      i18n,
    );
    const report = createReport(records, {
      profile,
      span,
      sections,
      hasDietRecord,
      today,
      now,
      labUnit,
      isStale,
    });
    const savedReport: SavedReport = {
      name: createReportName([profile.displayName, text.t('fileLabel')], span, reports),
      type: type === 'pdf' ? 'pdf' : 'csv',
      isDaily: type === 'daily',
      ...span,
      sections: [...report.sections],
      createdAt: now,
    };
    const content = renderReport(type, report, text, context);
    if (!(await saveReport(savedReport, content))) return;
    playSuccessHaptic();
    await shareReport(savedReport);
  };
}
