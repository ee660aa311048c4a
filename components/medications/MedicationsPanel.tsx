import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ReminderPermissionBanner } from '@/components/reminders/ReminderPermissionBanner';
import { AddChip, Button, Card, SectionHeader } from '@/components/ui';
import { getDoseDate } from '@/domain/medications/histories';
import { toOccurrence } from '@/domain/medications/occurrences';
import { getPrescriptionStatus } from '@/domain/medications/prescriptions';
import type { MedicationHistory } from '@/domain/medications/types';
import { useNow } from '@/hooks/useNow';
import { usePreferences } from '@/hooks/usePreferences';
import { useRecords } from '@/hooks/useRecords';
import type { LocalDate } from '@/types/dates';
import { addDays } from '@/utils/dates';

import { DoseChecklist } from './DoseChecklist';
import { MedicationCard, STRIP_DAY_COUNT } from './MedicationCard';
import { openDoses, openMedicationForm } from './medicationRoutes';
import { NoMedications } from './MedicationStates';
import { useDoses, useMedicationHistories } from './useMedicationHistories';
import { YesterdayBanner } from './YesterdayBanner';

function EarlierDosesButton({ date }: { date: LocalDate }): ReactElement {
  const { t } = useTranslation('medications');
  return (
    <Button
      label={t('list.earlierDoses')}
      icon="calendar-outline"
      variant="text"
      onPress={() => openDoses({ date })}
    />
  );
}

/** Keeps the doses of deleted medications reachable. */
function EmptyPanel(): ReactElement {
  const lastDose = useRecords('med_dose').at(-1);
  return (
    <>
      <Card>
        <NoMedications />
      </Card>
      {lastDose && <EarlierDosesButton date={getDoseDate(lastDose)} />}
    </>
  );
}

export function MedicationsPanel(): ReactElement {
  const { t } = useTranslation('medications');
  const { medicationRemindersEnabled } = usePreferences();
  const now = useNow();
  const moment = toOccurrence(now);
  const histories = useMedicationHistories(
    useDoses(addDays(moment.date, 1 - STRIP_DAY_COUNT), moment.date),
  );
  if (histories.length === 0) return <EmptyPanel />;

  const stopped = histories.filter(
    ({ prescriptions }) => getPrescriptionStatus(prescriptions, moment)?.phase === 'stopped',
  );
  const current = histories.filter((history) => !stopped.includes(history));
  const asNeeded = current.filter(
    ({ prescriptions }) => prescriptions.at(-1)?.schedule.kind === 'as_needed',
  );
  const scheduled = current.filter((history) => !asNeeded.includes(history));
  const renderCard = (history: MedicationHistory): ReactElement => (
    <MedicationCard key={history.medication.id} history={history} now={now} />
  );

  return (
    <>
      <DoseChecklist date={moment.date} now={now} />
      <YesterdayBanner histories={current} now={now} />
      {medicationRemindersEnabled && scheduled.length > 0 && <ReminderPermissionBanner />}
      <SectionHeader
        title={t('list.title')}
        trailing={
          <AddChip
            label={t('list.add')}
            aria-label={t('list.addLabel')}
            onPress={() => openMedicationForm()}
          />
        }
      />
      {[...scheduled, ...asNeeded].map(renderCard)}
      {stopped.length > 0 && <SectionHeader title={t('list.stopped')} />}
      {stopped.map(renderCard)}
      <EarlierDosesButton date={addDays(moment.date, -1)} />
    </>
  );
}
