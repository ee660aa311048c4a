import type { CourseView } from '@/components/medications/courseView';
import { FORMULA_PLAN_KIND } from '@/domain/formula/feedCourses';
import type { FeedCourse } from '@/domain/formula/types';
import { createRevisionDeletions } from '@/domain/medications/medicationEdits';
import { toOccurrence } from '@/domain/medications/occurrences';
import { getPrescriptionStatus } from '@/domain/medications/prescriptions';

import { openFormulaPlanForm } from './formulaRoutes';
import { useFeedFormat } from './useFeedFormat';

/** A plan is named after the food that it gives at `now`. */
export function useFormulaPlanView(
  now: number,
): (course: FeedCourse) => CourseView<'formula_plan'> {
  const { formatName, formatAmount } = useFeedFormat();
  return (course) => {
    const current = getPrescriptionStatus(course.prescriptions, toOccurrence(now))?.current.portion;
    return {
      entity: 'formula_plan',
      kind: FORMULA_PLAN_KIND,
      name: current ? formatName(current) : '',
      prescriptions: course.prescriptions,
      formatAmount: ({ portion }) =>
        portion.foodId === current?.foodId
          ? formatAmount(portion)
          : `${formatName(portion)}, ${formatAmount(portion)}`,
      openForm: (change) => openFormulaPlanForm({ id: course.planId, change }),
      createDeletionEdits: () => createRevisionDeletions('formula_plan', course),
    };
  };
}
