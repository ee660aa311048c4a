import type { ReactElement } from 'react';

import { useFormulaPlanView } from '@/components/formula/useFormulaPlanView';
import type { FeedCourse } from '@/domain/formula/types';
import type { MedicationHistory } from '@/domain/medications/types';

import { RevisionConflicts } from './RevisionConflicts';
import { useMedicationView } from './useMedicationView';

interface CourseConflictsProps {
  histories: readonly MedicationHistory[];
  courses: readonly FeedCourse[];
  now: number;
}

/** The conflicts of every medication and formula plan. */
export function CourseConflicts({ histories, courses, now }: CourseConflictsProps): ReactElement {
  const getMedicationView = useMedicationView();
  const getPlanView = useFormulaPlanView(now);
  return (
    <>
      {histories.map((history) => (
        <RevisionConflicts
          key={history.medication.id}
          view={getMedicationView(history)}
          now={now}
        />
      ))}
      {courses.map((course) => (
        <RevisionConflicts key={course.planId} view={getPlanView(course)} now={now} />
      ))}
    </>
  );
}
