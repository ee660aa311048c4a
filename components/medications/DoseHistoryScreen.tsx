import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';

import { SubScreen } from '@/components/navigation';
import { EmptyState, LoadingState, SectionHeader } from '@/components/ui';
import { isPossibleDoubleDose } from '@/domain/medications/doubleDoses';
import { useNow } from '@/hooks/useNow';
import { useActiveProfile } from '@/hooks/useProfiles';
import { useIsHistoryLoaded } from '@/hooks/useRecords';

import { DoseRecordRow } from './DoseRecordRow';
import { MissingMedicationScreen } from './MedicationStates';
import { useDoseActions } from './useDoseActions';
import { findHistory, useMedicationHistories } from './useMedicationHistories';

export function DoseHistoryScreen(): ReactElement {
  const { t } = useTranslation('medications');
  const { id } = useLocalSearchParams<{ id?: string }>();
  const { displayName } = useActiveProfile();
  const isHistoryLoaded = useIsHistoryLoaded();
  const histories = useMedicationHistories();
  const now = useNow();
  const actions = useDoseActions(histories, now);
  const history = findHistory(histories, id);
  const doses = useMemo(() => [...(history?.doses ?? [])].reverse(), [history]);
  if (!history) return <MissingMedicationScreen />;

  return (
    <SubScreen title={t('history.title')} profileName={displayName} isScrollable={false}>
      <FlatList
        data={doses}
        keyExtractor={(dose) => dose.id}
        renderItem={({ item }) => (
          <DoseRecordRow
            dose={item}
            isFlagged={isPossibleDoubleDose(history, item, now)}
            hasDivider
            onPress={() => actions.openRecord(item)}
          />
        )}
        ListHeaderComponent={<SectionHeader title={history.medication.name} placement="list" />}
        ListEmptyComponent={
          isHistoryLoaded ? (
            <EmptyState
              icon="time-outline"
              title={t('history.none')}
              message={t('history.noneHint')}
            />
          ) : null
        }
        ListFooterComponent={isHistoryLoaded ? null : <LoadingState />}
      />
      {actions.overlays}
    </SubScreen>
  );
}
