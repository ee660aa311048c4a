import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { goBack, SubScreen } from '@/components/navigation';
import { EmptyState, LoadingState } from '@/components/ui';
import { useServices } from '@/context/ServicesContext';
import { type EntryTime, getDefaultEntryTime } from '@/domain/wellbeing/entryTime';
import { useIsHistoryLoaded, useRecord } from '@/hooks/useRecords';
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
  const isHistoryLoaded = useIsHistoryLoaded();
  const [defaultTime] = useState(() => getDefaultEntryTime(getTime(), date));
  const record = useRecord(ENTRY_ENTITIES[kind], id);
  // Read once: the form survives a deletion by another caregiver, and saving restores the entry.
  const [entry, setEntry] = useState(record);
  if (record && !entry) setEntry(record);

  if (!id || entry) return <Form entry={entry} defaultTime={defaultTime} />;
  return (
    <SubScreen title={t(kind === 'mood' ? 'mood.title' : 'symptom.title')}>
      {isHistoryLoaded ? (
        <EmptyState
          icon="trash-outline"
          tone="neutral"
          title={t('entry.missing')}
          action={{ label: t('entry.goBack'), variant: 'tinted', onPress: goBack }}
        />
      ) : (
        <LoadingState />
      )}
    </SubScreen>
  );
}
