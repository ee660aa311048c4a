import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SubScreen } from '@/components/navigation';
import { Button, Card, ListRow, SectionHeader } from '@/components/ui';
import { createDoseData } from '@/domain/medications/doseRecords';
import { isPossibleDoubleDose } from '@/domain/medications/doubleDoses';
import { findHistory } from '@/domain/medications/histories';
import { toOccurrence } from '@/domain/medications/occurrences';
import { getPrescriptionStatus } from '@/domain/medications/prescriptions';
import { useNow } from '@/hooks/useNow';
import { useActiveProfile } from '@/hooks/useProfiles';
import { useToday } from '@/hooks/useToday';
import { addDays } from '@/utils/dates';

import { AdherenceCard, MAX_ADHERENCE_DAY_COUNT } from './AdherenceCard';
import { DoseRecordRow } from './DoseRecordRow';
import { MedicationControls } from './MedicationControls';
import { openDoseHistory, openMedicationForm } from './medicationRoutes';
import { MissingMedicationScreen } from './MedicationStates';
import { PrescriptionCard } from './PrescriptionCard';
import { PrescriptionHistoryCard } from './PrescriptionHistoryCard';
import { useDoseActions } from './useDoseActions';
import { useDoses, useMedicationHistories } from './useMedicationHistories';

const RECENT_DOSE_COUNT = 4;

export function MedicationScreen(): ReactElement {
  const { t } = useTranslation('medications');
  const { id } = useLocalSearchParams<{ id: string }>();
  const { displayName } = useActiveProfile();
  const today = useToday();
  const histories = useMedicationHistories(
    useDoses(addDays(today, 1 - MAX_ADHERENCE_DAY_COUNT), today),
  );
  const now = useNow();
  const actions = useDoseActions(histories, now);
  const history = findHistory(histories, id);
  if (!history) return <MissingMedicationScreen />;

  const { medication, prescriptions, doses } = history;
  const status = getPrescriptionStatus(prescriptions, toOccurrence(now));
  const editButton = (
    <Button
      label={t('detail.edit')}
      icon="pencil"
      variant="tinted"
      size="small"
      onPress={() => openMedicationForm({ id })}
    />
  );

  return (
    <SubScreen title={t('detail.title')} profileName={displayName} headerRight={editButton}>
      {status && <PrescriptionCard medication={medication} status={status} />}
      <AdherenceCard history={history} now={now} />
      <Card isFlush>
        <SectionHeader
          title={t('history.recent')}
          trailing={doses.length === 0 && t('history.noneRecent')}
          placement="list"
        />
        {doses
          .slice(-RECENT_DOSE_COUNT)
          .reverse()
          .map((dose) => (
            <DoseRecordRow
              key={dose.id}
              dose={dose}
              isFlagged={isPossibleDoubleDose(history, dose, now)}
              hasDivider
              onPress={() => actions.openRecord(dose)}
            />
          ))}
        <ListRow
          title={t('history.all')}
          titleColor="accent"
          hasChevron
          hasDivider
          onPress={() => openDoseHistory(id)}
        />
        {status && (
          <ListRow
            title={t(
              status.current.schedule.kind === 'as_needed'
                ? 'detail.recordDose'
                : 'detail.recordExtraDose',
            )}
            titleColor="accent"
            hasChevron
            hasDivider
            onPress={() =>
              actions.openDraft(
                createDoseData(
                  { medication, prescription: status.current, occurrence: null },
                  'taken',
                  now,
                ),
              )
            }
          />
        )}
      </Card>
      {status && <PrescriptionHistoryCard prescriptions={prescriptions} />}
      <MedicationControls history={history} current={status?.current} />
      {actions.overlays}
    </SubScreen>
  );
}
