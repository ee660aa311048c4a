import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CourseIcon } from '@/components/medications/CourseIcon';
import { CourseRow } from '@/components/medications/CourseRow';
import { AddChip, Card, ListRow, SectionHeader } from '@/components/ui';
import type { FeedCourse } from '@/domain/formula/types';
import { usePermissions } from '@/hooks/usePermissions';

import { openFormulaPlan, openFormulaPlanForm } from './formulaRoutes';
import { useFormulaPlanView } from './useFormulaPlanView';

interface FormulaPlanListProps {
  courses: readonly FeedCourse[];
  now: number;
}

/** The standing formula plans, or the offer to add the first. */
export function FormulaPlanList({ courses, now }: FormulaPlanListProps): ReactElement | null {
  const { t } = useTranslation('formula');
  const getView = useFormulaPlanView(now);
  const canAdd = usePermissions().canWrite('formula_plan');
  const plans = courses.filter((course) => course.isStanding);
  if (plans.length === 0 && !canAdd) return null;

  const addChip = (
    <AddChip
      label={t('list.add')}
      aria-label={t('list.addLabel')}
      onPress={() => openFormulaPlanForm()}
    />
  );

  return (
    <>
      <SectionHeader title={t('list.title')} trailing={canAdd && plans.length > 0 && addChip} />
      <Card isFlush>
        {plans.map((course, index) => (
          <CourseRow
            key={course.planId}
            view={getView(course)}
            now={now}
            hasDivider={index > 0}
            onPress={() => openFormulaPlan(course.planId)}
          />
        ))}
        {plans.length === 0 && (
          <ListRow
            title={t('list.addLabel')}
            titleColor="accent"
            subtitle={t('list.offer')}
            leading={<CourseIcon entity="formula_plan" />}
            hasChevron
            onPress={() => openFormulaPlanForm()}
          />
        )}
      </Card>
    </>
  );
}
