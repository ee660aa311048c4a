import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FormulaPlanList } from '@/components/formula/FormulaPlanList';
import { useFeedCourses } from '@/components/formula/useFeedCourses';
import { ReminderPermissionBanner } from '@/components/reminders/ReminderPermissionBanner';
import { SupplyList } from '@/components/supplies/SupplyList';
import { AddChip, Button, Card, SectionHeader } from '@/components/ui';
import { getDoseDate } from '@/domain/medications/histories';
import { toOccurrence } from '@/domain/medications/occurrences';
import { getPrescriptionStatus } from '@/domain/medications/prescriptions';
import type { Course, MedicationHistory, Revision } from '@/domain/medications/types';
import { useNow } from '@/hooks/useNow';
import { usePermissions } from '@/hooks/usePermissions';
import { usePreferences } from '@/hooks/usePreferences';
import { useRecords } from '@/hooks/useRecords';
import type { LocalDate } from '@/types/dates';
import { addDays } from '@/utils/dates';

import { CourseConflicts } from './CourseConflicts';
import { CourseRow } from './CourseRow';
import { DoseChecklist } from './DoseChecklist';
import { openDoses, openMedication, openMedicationForm } from './medicationRoutes';
import { NoMedications } from './MedicationStates';
import { useDoses, useMedicationHistories } from './useMedicationHistories';
import { useMedicationView } from './useMedicationView';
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
function DeletedDosesButton(): ReactElement | null {
  const lastDose = useRecords('med_dose').at(-1);
  return lastDose ? <EarlierDosesButton date={getDoseDate(lastDose)} /> : null;
}

function MedicationList({
  histories,
  now,
}: {
  histories: readonly MedicationHistory[];
  now: number;
}): ReactElement {
  const getView = useMedicationView();
  return (
    <Card isFlush>
      {histories.map((history, index) => (
        <CourseRow
          key={history.medication.id}
          view={getView(history)}
          now={now}
          hasDivider={index > 0}
          onPress={() => openMedication(history.medication.id)}
        />
      ))}
    </Card>
  );
}

export function MedicationsPanel(): ReactElement {
  const { t } = useTranslation('medications');
  const { medicationRemindersEnabled } = usePreferences();
  const canAdd = usePermissions().canWrite('medication');
  const now = useNow();
  const moment = toOccurrence(now);
  const yesterday = addDays(moment.date, -1);
  const histories = useMedicationHistories(useDoses(yesterday, moment.date));
  const feedCourses = useFeedCourses(moment.date, moment.date);

  const getTerms = ({ prescriptions }: Course): Revision | undefined =>
    getPrescriptionStatus(prescriptions, moment)?.current;
  const stopped = histories.filter((history) => getTerms(history)?.isActive === false);
  const current = histories.filter((history) => !stopped.includes(history));
  const asNeeded = current.filter((history) => getTerms(history)?.schedule.kind === 'as_needed');
  const scheduled = current.filter((history) => !asNeeded.includes(history));
  const hasReminders = scheduled.length > 0 || feedCourses.some((item) => getTerms(item)?.isActive);
  const addChip = (
    <AddChip
      label={t('list.add')}
      aria-label={t('list.addLabel')}
      onPress={() => openMedicationForm()}
    />
  );

  return (
    <>
      <CourseConflicts histories={histories} courses={feedCourses} now={now} />
      {histories.length > 0 && <DoseChecklist date={moment.date} now={now} />}
      <YesterdayBanner histories={current} now={now} />
      {medicationRemindersEnabled && hasReminders && <ReminderPermissionBanner />}
      <SupplyList now={now} />
      {histories.length > 0 && (
        <SectionHeader title={t('list.title')} trailing={canAdd && addChip} />
      )}
      {current.length > 0 && <MedicationList histories={[...scheduled, ...asNeeded]} now={now} />}
      <FormulaPlanList courses={feedCourses} now={now} />
      {histories.length === 0 && (
        <Card>
          <NoMedications />
        </Card>
      )}
      {stopped.length > 0 && <SectionHeader title={t('list.stopped')} />}
      {stopped.length > 0 && <MedicationList histories={stopped} now={now} />}
      {histories.length + feedCourses.length > 0 ? (
        <EarlierDosesButton date={yesterday} />
      ) : (
        <DeletedDosesButton />
      )}
    </>
  );
}
