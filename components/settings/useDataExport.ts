import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/context/ServicesContext';
import { useStores } from '@/context/StoresContext';
import { createExportContext } from '@/domain/dataExport/columns';
import { createCompleteCsv, createTableCsv } from '@/domain/dataExport/csvExport';
import { createJsonExport } from '@/domain/dataExport/jsonExport';
import type { ProfileRecords } from '@/domain/dataExport/profileData';
import { createFileName } from '@/domain/documents/fileName';
import { useFormat } from '@/hooks/useFormat';
import { useIsHistoryLoaded } from '@/hooks/useRecords';
import { useToast } from '@/hooks/useToast';
import { ENTITY_NAMES } from '@/storage/entities';
import { NO_RECORDS } from '@/storage/entityIndex';
import type { RecordIndex } from '@/storage/recordIndex';
import type { DocumentKey } from '@/types/documents';
import type { EntityName } from '@/types/records';
import type { AccessibleProfile } from '@/types/sync';
import { toInstant } from '@/utils/dates';
import { yieldToInterface } from '@/utils/yieldToInterface';

const SPINNER_DELAY_MS = 50;

export const EXPORT_FORMATS = ['csv', 'json'] as const;

/** The whole profile in one format, or one entity's table as CSV. */
export type ExportKind = (typeof EXPORT_FORMATS)[number] | EntityName;

interface DataExport {
  /** False until the whole history is in memory: an earlier export would be incomplete. */
  isReady: boolean;
  runningExport: ExportKind | null;
  shareExport(kind: ExportKind): void;
}

export function listProfileRecords(index: RecordIndex, profileId: string): ProfileRecords {
  return Object.fromEntries<unknown>(
    ENTITY_NAMES.map((entity) => [
      entity,
      index.getEntityIndex(profileId, entity)?.listRecords() ?? NO_RECORDS,
    ]),
  ) as ProfileRecords;
}

function sleep(durationMs: number): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, durationMs));
}

/** A long history takes seconds, so touches and renders get a turn after each chunk. */
async function joinChunks(chunks: Iterable<string>): Promise<string> {
  let text = '';
  for (const chunk of chunks) {
    text += chunk;
    await yieldToInterface();
  }
  return text;
}

export function useDataExport({
  id,
  displayName,
  members,
  formerMembers,
}: AccessibleProfile): DataExport {
  const { t, i18n } = useTranslation('settings');
  const { documents, getTime } = useServices();
  const stores = useStores();
  const format = useFormat();
  const toast = useToast();

  function createChunks(kind: ExportKind): Iterable<string> {
    const data = {
      members,
      formerMembers,
      records: listProfileRecords(stores.data.getState().index, id),
    };
    if (kind === 'json') return [createJsonExport(data, toInstant(getTime()))];
    const context = createExportContext(data, format, i18n);
    return kind === 'csv' ? createCompleteCsv(context) : createTableCsv(context, kind);
  }

  async function saveAndShare(kind: ExportKind): Promise<void> {
    const isComplete = kind === 'csv' || kind === 'json';
    const subject = t(isComplete ? 'export.fileName' : `export.tables.${kind}`);
    // The name has no date, so each export replaces the previous file on the phone.
    const key: DocumentKey = {
      profileId: id,
      name: createFileName(displayName, subject),
      type: kind === 'json' ? 'json' : 'csv',
    };
    // JSON is serialized in one blocking call, so the spinner is drawn first.
    await sleep(SPINNER_DELAY_MS);
    await documents.saveText(key, await joinChunks(createChunks(kind)));
    await documents.shareDocument(key, t('export.title'));
  }

  const { mutate, isPending, variables } = useMutation({
    mutationFn: saveAndShare,
    onError: () => toast.showError(t('export.failed')),
  });
  return {
    isReady: useIsHistoryLoaded(),
    runningExport: isPending ? variables : null,
    shareExport: mutate,
  };
}
