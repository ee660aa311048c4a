import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MissingRecordScreen } from '@/components/navigation';
import { useServices } from '@/context/ServicesContext';
import { type EntryTime, getDefaultEntryTime } from '@/domain/wellbeing/entryTime';
import { useEditedRecord } from '@/hooks/useEditedRecord';
import { useIsHistoryLoaded } from '@/hooks/useRecords';
import type { SyncedRecord } from '@/types/records';

import { ENTRY_ENTITIES, type EntryKind } from './useEntryEditor';
import type { EntryParams } from './wellbeingRoutes';

export interface EntryFormProps<Kind extends EntryKind> {
  /** Undefined for a new entry. */
  entry: SyncedRecord<(typeof ENTRY_ENTITIES)[Kind]> | undefined;
  defaultTime: EntryTime;
}

interface EntryLoaderProps<Kind extends EntryKind> {
  kind: Kind;
  Form(props: EntryFormProps<Kind>): ReactElement;
}

/** Renders `Form` for the route's parameters, once the entry that they name has loaded. */
export function EntryLoader<Kind extends EntryKind>({
  kind,
  Form,
}: EntryLoaderProps<Kind>): ReactElement {
  const { t } = useTranslation('wellbeing');
  const { id, date } = useLocalSearchParams<EntryParams>();
  const { getTime } = useServices();
  const isHistoryLoaded = useIsHistoryLoaded(id ? [ENTRY_ENTITIES[kind]] : []);
  const [defaultTime] = useState(() => getDefaultEntryTime(getTime(), date));
  const entry = useEditedRecord(ENTRY_ENTITIES[kind], id);

  if (!id || entry) return <Form entry={entry} defaultTime={defaultTime} />;
  return (
    <MissingRecordScreen
      screenTitle={t(`${kind}.title`)}
      icon="trash-outline"
      title={t('entry.missing')}
      isLoading={!isHistoryLoaded}
    />
  );
}
