import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { openFormulaPlanForm } from '@/components/formula/formulaRoutes';
import { SubScreen } from '@/components/navigation';
import { SupplyList } from '@/components/supplies/SupplyList';
import { IncompleteDataBanners } from '@/components/syncStatus/IncompleteDataBanners';
import { Card, ListRow, SectionHeader, Text } from '@/components/ui';
import { createDoseData } from '@/domain/medications/doseRecords';
import { findHistory } from '@/domain/medications/histories';
import { couldBeFormula } from '@/domain/medications/ingredients';
import { toOccurrence } from '@/domain/medications/occurrences';
import { getPrescriptionStatus } from '@/domain/medications/prescriptions';
import { useNow } from '@/hooks/useNow';
import { usePermissions } from '@/hooks/usePermissions';
import { useActiveProfile } from '@/hooks/useProfiles';
import { useToday } from '@/hooks/useToday';
import { addDays } from '@/utils/dates';

import { AdherenceCard, MAX_ADHERENCE_DAY_COUNT } from './AdherenceCard';
import { CourseCard } from './CourseCard';
import { CourseControls } from './CourseControls';
import { CourseIcon } from './CourseIcon';
import { DoseRecordRow } from './DoseRecordRow';
import { EditCourseButton } from './EditCourseButton';
import { LabelLink } from './LabelLink';
import { openDoseHistory } from './medicationRoutes';
import { MissingMedicationScreen } from './MedicationStates';
import { PlannedChangesCard } from './PlannedChangesCard';
import { PrescriptionHistoryCard } from './PrescriptionHistoryCard';
import { RevisionConflicts } from './RevisionConflicts';
import { useDoseActions } from './useDoseActions';
import { useDoses, useMedicationHistories } from './useMedicationHistories';
import { useMedicationView } from './useMedicationView';

const RECENT_DOSE_COUNT = 4;

export function MedicationScreen(): ReactElement {
  const { t } = useTranslation(['medications', 'formula']);
  const { id } = useLocalSearchParams<{ id: string }>();
  const { displayName } = useActiveProfile();
  const today = useToday();
  const histories = useMedicationHistories(
    useDoses(addDays(today, 1 - MAX_ADHERENCE_DAY_COUNT), today),
  );
  const now = useNow();
  const actions = useDoseActions(histories, now);
  const { can, canWrite } = usePermissions();
  const getView = useMedicationView();
  const history = findHistory(histories, id);
  if (!history) return <MissingMedicationScreen />;

  const { medication, prescriptions, doses } = history;
  const status = getPrescriptionStatus(prescriptions, toOccurrence(now));
  const view = getView(history);

  return (
    <SubScreen
      title={t('detail.title')}
      profileName={displayName}
      headerRight={<EditCourseButton view={view} />}
    >
      <IncompleteDataBanners />
      <RevisionConflicts view={view} now={now} />
      {status && (
        <CourseCard view={view} status={status}>
          {medication.note !== '' && <Text>{medication.note}</Text>}
          {medication.labelSetId !== null && <LabelLink labelSetId={medication.labelSetId} />}
        </CourseCard>
      )}
      {status && <PlannedChangesCard view={view} planned={status.planned} />}
      <SupplyList courseId={id} now={now} />
      {can('view_history') && <AdherenceCard entity="prescription" course={history} now={now} />}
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
            <DoseRecordRow key={dose.id} view={actions.getRecordView(dose)} hasDivider />
          ))}
        {can('view_history') && (
          <ListRow
            title={t('history.all')}
            titleColor="accent"
            hasChevron
            hasDivider
            onPress={() => openDoseHistory(id)}
          />
        )}
        {status && canWrite('med_dose') && (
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
      {status && <PrescriptionHistoryCard view={view} now={now} />}
      {status?.current.isActive &&
        canWrite('formula_plan') &&
        couldBeFormula(medication, status.current) && (
          <Card isFlush>
            <ListRow
              title={t('formula:convert.title')}
              subtitle={t('formula:convert.hint')}
              leading={<CourseIcon entity="formula_plan" />}
              hasChevron
              onPress={() => openFormulaPlanForm({ medicationId: id })}
            />
          </Card>
        )}
      <CourseControls view={view} current={status?.current} />
      {actions.overlays}
    </SubScreen>
  );
}
