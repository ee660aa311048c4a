import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useServices } from '@/context/ServicesContext';
import { type SavedReport, savedReportSchema } from '@/domain/reports/savedReports';
import { useLocalState } from '@/hooks/useLocalState';
import { useActiveProfile } from '@/hooks/useProfiles';
import { useToast } from '@/hooks/useToast';
import type { LocalStateDefinition } from '@/storage/localState';
import type { DocumentKey } from '@/types/documents';

const SAVED_REPORTS: LocalStateDefinition<SavedReport[]> = {
  name: 'reports',
  scope: 'profile',
  schema: z.array(savedReportSchema),
  defaultValue: [],
};

/** The actions show their own errors. */
export interface SavedReports {
  /** Newest first. */
  reports: readonly SavedReport[];
  /** `content` is HTML for a PDF. Resolves to whether the file was written. */
  saveReport(report: SavedReport, content: string): Promise<boolean>;
  shareReport(report: SavedReport): Promise<void>;
  deleteReport(report: SavedReport): Promise<void>;
}

export function useSavedReports(): SavedReports {
  const { t } = useTranslation('reports');
  const { documents } = useServices();
  const { id: profileId } = useActiveProfile();
  const [reports, updateReports] = useLocalState(SAVED_REPORTS, profileId);
  const toast = useToast();
  const getKey = ({ name, type }: SavedReport): DocumentKey => ({
    profileId,
    name,
    type,
    isKept: true,
  });

  async function saveReport(report: SavedReport, content: string): Promise<boolean> {
    try {
      if (report.type === 'pdf') await documents.savePdf(getKey(report), content);
      else await documents.saveText(getKey(report), content);
    } catch {
      toast.showError(t('errors.createFailed'));
      return false;
    }
    await updateReports((earlierReports) => [report, ...earlierReports]);
    return true;
  }

  async function shareReport(report: SavedReport): Promise<void> {
    try {
      await documents.shareDocument(getKey(report), t('documentTitle'));
    } catch {
      toast.showError(t('errors.shareFailed'));
    }
  }

  async function deleteReport(report: SavedReport): Promise<void> {
    try {
      await documents.deleteDocument(getKey(report));
    } catch {
      toast.showError(t('errors.deleteFailed'));
      return;
    }
    const isRemoved = await updateReports((list) =>
      list.filter(({ name }) => name !== report.name),
    );
    if (isRemoved) toast.showInfo(t('saved.deleted'));
  }

  return { reports, saveReport, shareReport, deleteReport };
}
