import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { openFoodEditor } from '@/components/foodSearch/foodRoutes';
import { AdherenceCard, MAX_ADHERENCE_DAY_COUNT } from '@/components/medications/AdherenceCard';
import { CourseCard } from '@/components/medications/CourseCard';
import { CourseControls } from '@/components/medications/CourseControls';
import { EditCourseButton } from '@/components/medications/EditCourseButton';
import { PlannedChangesCard } from '@/components/medications/PlannedChangesCard';
import { PrescriptionHistoryCard } from '@/components/medications/PrescriptionHistoryCard';
import { RevisionConflicts } from '@/components/medications/RevisionConflicts';
import { SubScreen } from '@/components/navigation';
import { SupplyList } from '@/components/supplies/SupplyList';
import { Banner, Button, Text } from '@/components/ui';
import { isInOccurrenceSpan, toOccurrence } from '@/domain/medications/occurrences';
import { getPrescriptionStatus } from '@/domain/medications/prescriptions';
import { useNow } from '@/hooks/useNow';
import { usePermissions } from '@/hooks/usePermissions';
import { useActiveProfile } from '@/hooks/useProfiles';
import { useRecord } from '@/hooks/useRecords';
import { addDays } from '@/utils/dates';

import { DailyTotalCard } from './DailyTotalCard';
import { MissingPlanScreen } from './MissingPlanScreen';
import { useFeedCourses } from './useFeedCourses';
import { useFeedFormat } from './useFeedFormat';
import { useFormulaPlanView } from './useFormulaPlanView';

/** The ingredients of a mix, and the way to correct its recipe or a formula's label. */
function Recipe({ foodId }: { foodId: string }): ReactElement | null {
  const { t } = useTranslation('formula');
  const { formatName, formatAmount } = useFeedFormat();
  const canEdit = usePermissions().canWrite('custom_food');
  const food = useRecord('custom_food', foodId);
  if (!food) return null;
  const { ingredients, finishedMilliliters } = food;
  const lines = [
    ...ingredients.map((item) => `${formatName(item)}, ${formatAmount(item)}`),
    ...(finishedMilliliters ? [t('plan.waterTo', { milliliters: finishedMilliliters })] : []),
  ];

  return (
    <>
      {lines.length > 0 && <Text color="muted">{lines.join('\n')}</Text>}
      {canEdit && (
        <Button
          label={t(ingredients.length > 0 ? 'plan.editRecipe' : 'plan.editLabel')}
          variant="secondary"
          onPress={() => openFoodEditor(food)}
        />
      )}
    </>
  );
}

export function FormulaPlanScreen(): ReactElement {
  const { t } = useTranslation('formula');
  const { id } = useLocalSearchParams<{ id: string }>();
  const { displayName } = useActiveProfile();
  const now = useNow();
  const moment = toOccurrence(now);
  const { can } = usePermissions();
  const getView = useFormulaPlanView(now);
  const courses = useFeedCourses(addDays(moment.date, 1 - MAX_ADHERENCE_DAY_COUNT), moment.date);
  const course = courses.find(({ planId, isStanding }) => isStanding && planId === id);
  const status = course && getPrescriptionStatus(course.prescriptions, moment);
  if (!course || !status) return <MissingPlanScreen />;

  const view = getView(course);
  const { portion, schedule } = status.current;
  const isPaused = course.pauses.some((pause) => isInOccurrenceSpan(moment, pause));

  return (
    <SubScreen
      title={t('plan.title')}
      profileName={displayName}
      headerRight={<EditCourseButton view={view} />}
    >
      <RevisionConflicts view={view} now={now} />
      {isPaused && <Banner tone="sick" message={t('plan.paused')} />}
      <CourseCard view={view} status={status}>
        <Recipe foodId={portion.foodId} />
      </CourseCard>
      {'times' in schedule && (
        <DailyTotalCard portion={portion} feedCount={schedule.times.length} />
      )}
      <PlannedChangesCard view={view} planned={status.planned} />
      <SupplyList courseId={course.planId} now={now} />
      {can('view_history') && <AdherenceCard entity="formula_plan" course={course} now={now} />}
      <PrescriptionHistoryCard view={view} now={now} />
      <CourseControls view={view} current={status.current} />
    </SubScreen>
  );
}
