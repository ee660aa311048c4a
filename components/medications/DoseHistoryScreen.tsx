import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';

import { SubScreen } from '@/components/navigation';
import { Button, EmptyState, LoadingState, SectionHeader } from '@/components/ui';
import { findHistory } from '@/domain/medications/histories';
import { useNow } from '@/hooks/useNow';
import { useActiveProfile } from '@/hooks/useProfiles';
import { useIsHistoryLoaded } from '@/hooks/useRecords';
import { useToday } from '@/hooks/useToday';
import { addDays } from '@/utils/dates';

import { DoseRecordRow } from './DoseRecordRow';
import { MissingMedicationScreen } from './MedicationStates';
import { useDoseActions } from './useDoseActions';
import { useDoses, useMedicationHistories } from './useMedicationHistories';

/** The list opens with this many days, so that its cost does not grow with the history. */
const INITIAL_DAY_COUNT = 90;

export function DoseHistoryScreen(): ReactElement {
  const { t } = useTranslation('medications');
  const { id } = useLocalSearchParams<{ id?: string }>();
  const { displayName, birthDate } = useActiveProfile();
  const today = useToday();
  const [showsAllDoses, setShowsAllDoses] = useState(false);
  const from = showsAllDoses ? birthDate : addDays(today, -INITIAL_DAY_COUNT);
  const isHistoryLoaded = useIsHistoryLoaded(['med_dose'], { from, to: today });
  const histories = useMedicationHistories(useDoses(from, today));
  const now = useNow();
  const actions = useDoseActions(histories, now);
  const history = findHistory(histories, id);
  const doses = useMemo(() => [...(history?.doses ?? [])].reverse(), [history]);
  if (!history) return <MissingMedicationScreen />;

  const earlierButton = showsAllDoses ? null : (
    <Button
      label={t('history.showEarlier')}
      variant="text"
      onPress={() => setShowsAllDoses(true)}
    />
  );

  return (
    <SubScreen title={t('history.title')} profileName={displayName} isScrollable={false}>
      <FlatList
        data={doses}
        keyExtractor={(dose) => dose.id}
        renderItem={({ item }) => <DoseRecordRow view={actions.getRecordView(item)} hasDivider />}
        ListHeaderComponent={<SectionHeader title={history.medication.name} placement="list" />}
        ListEmptyComponent={
          isHistoryLoaded ? (
            <EmptyState
              icon="time-outline"
              title={t(showsAllDoses ? 'history.none' : 'history.noneLately')}
              message={t('history.noneHint')}
            />
          ) : null
        }
        ListFooterComponent={isHistoryLoaded ? earlierButton : <LoadingState />}
      />
      {actions.overlays}
    </SubScreen>
  );
}
