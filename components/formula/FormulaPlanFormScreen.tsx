import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { FormProvider, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { IngredientPicker } from '@/components/customFoods/IngredientPicker';
import { CourseFormNotices } from '@/components/medications/CourseFormNotices';
import { ScheduleFields } from '@/components/medications/ScheduleFields';
import { TimingFields } from '@/components/medications/TimingFields';
import { useMedicationHistories } from '@/components/medications/useMedicationHistories';
import { SubScreen } from '@/components/navigation';
import { Banner, Button, SectionHeader } from '@/components/ui';
import { findHistory } from '@/domain/medications/histories';
import { useNow } from '@/hooks/useNow';
import { useActiveProfile } from '@/hooks/useProfiles';
import { useToday } from '@/hooks/useToday';
import type { Portion, RecordEdit } from '@/types/records';

import { DailyTotalCard } from './DailyTotalCard';
import { FeedPortionField } from './FeedPortionField';
import { MissingPlanScreen } from './MissingPlanScreen';
import { useFeedCourses } from './useFeedCourses';
import { type PlanFormSource, useFormulaPlanForm } from './useFormulaPlanForm';
import { useFormulaPlanView } from './useFormulaPlanView';

function FormulaPlanEditor(source: PlanFormSource): ReactElement {
  const { t } = useTranslation(['formula', 'medications']);
  const { displayName } = useActiveProfile();
  const getView = useFormulaPlanView(useNow());
  const { form, basis, setFoodEdits, submitForm, dialogs } = useFormulaPlanForm(source);
  const [portion, times] = useWatch({
    control: form.control,
    name: ['portion', 'timing.schedule.times'],
  });
  const [isSearching, setIsSearching] = useState(false);
  const { course, change, medication } = source;
  const isPlanning = course !== undefined && change !== undefined;
  const title = isPlanning ? 'medications:form.planTitle' : 'form.editTitle';

  function selectPortion(chosen: Portion, foodEdits: RecordEdit[]): void {
    form.setValue('portion', chosen, { shouldDirty: true, shouldValidate: true });
    setFoodEdits(foodEdits);
    setIsSearching(false);
  }

  if (isSearching) {
    return (
      <>
        <IngredientPicker
          excludedFoodId={undefined}
          title={t('choices.search.title')}
          submitLabel={t('form.useAmount')}
          onAdd={selectPortion}
          onClose={() => setIsSearching(false)}
        />
        {dialogs}
      </>
    );
  }

  return (
    <SubScreen
      title={t(course ? title : 'form.addTitle')}
      profileName={displayName}
      footer={
        <Button
          label={t(isPlanning ? 'medications:form.saveChange' : 'form.save')}
          isLoading={form.formState.isSubmitting}
          onPress={submitForm}
        />
      }
    >
      <FormProvider {...form}>
        {course && <CourseFormNotices view={getView(course)} basis={basis} />}
        {medication && (
          <Banner message={t('convert.notice', { name: medication.medication.name })} />
        )}
        <FeedPortionField
          form={form}
          suggestedName={medication?.medication.name ?? ''}
          onChange={selectPortion}
          onSearch={() => setIsSearching(true)}
        />
        <SectionHeader title={t('medications:form.schedule')} />
        <ScheduleFields isForFeeds />
        {portion && <DailyTotalCard portion={portion} feedCount={times.length} />}
        <TimingFields entity="formula_plan" basis={basis} isPlanning={isPlanning} />
      </FormProvider>
      {dialogs}
    </SubScreen>
  );
}

/** Edits the plan of the `id` parameter, or adds one without it. */
export function FormulaPlanFormScreen(): ReactElement {
  const { id, change, medicationId } = useLocalSearchParams<{
    id?: string;
    change?: string;
    medicationId?: string;
  }>();
  const today = useToday();
  const courses = useFeedCourses(today, today).filter((item) => item.isStanding);
  const course = courses.find(({ planId }) => planId === id);
  const medication = findHistory(useMedicationHistories(), medicationId);
  if (id !== undefined && !course) return <MissingPlanScreen />;
  return (
    <FormulaPlanEditor
      course={course}
      otherCourses={courses.filter((item) => item !== course)}
      change={change}
      medication={medication}
    />
  );
}
