import type { ProfileRecords } from '@/domain/dataExport/profileData';
import { buildFeedCourses } from '@/domain/formula/feedCourses';
import { buildMedicationHistories } from '@/domain/medications/histories';
import { getPrescriptionEvent, type PrescriptionEvent } from '@/domain/medications/prescriptions';
import type { PrescriptionTiming } from '@/domain/medications/types';
import type { TargetData } from '@/domain/nutrition/targets';
import { getStandingTargets, type TargetSchedule } from '@/domain/nutrition/targetSchedule';
import type { DateSpan, LocalDate } from '@/types/dates';
import type { FormulaPlan, Prescription } from '@/types/records';
import { addDays, isInSpan } from '@/utils/dates';
import { compareText } from '@/utils/text';

export type PrescriptionChange = { date: LocalDate } & (
  | { kind: 'target'; target: TargetData }
  | { kind: 'medication'; event: PrescriptionEvent; name: string; terms: Prescription }
  | { kind: 'formula'; event: PrescriptionEvent; terms: FormulaPlan }
);

export type PrescriptionRecords = Pick<
  ProfileRecords,
  'medication' | 'prescription' | 'formula_plan'
> & {
  targetSchedule: TargetSchedule;
};

/** Setup's targets also cover the days before them, so they change nothing. */
function isChange(target: TargetData, schedule: TargetSchedule): boolean {
  const previous = getStandingTargets(schedule, addDays(target.effectiveFrom, -1)).find(
    ({ nutrient }) => nutrient === target.nutrient,
  );
  if (!previous) return target.dailyLimit !== null;
  return (['dailyLimit', 'dailyMinimum', 'kind', 'includesFormula'] as const).some(
    (name) => previous[name] !== target[name],
  );
}

function listEvents<Terms extends PrescriptionTiming>(
  revisions: readonly Terms[],
): { date: LocalDate; event: PrescriptionEvent; terms: Terms }[] {
  return revisions.map((terms, index) => ({
    terms,
    date: terms.effectiveFrom,
    event: getPrescriptionEvent(terms, revisions[index - 1]),
  }));
}

/** The changes to targets, medications and formula plans in `span`, oldest first. */
export function listPrescriptionChanges(
  { targetSchedule, medication, prescription, formula_plan: plans }: PrescriptionRecords,
  span: DateSpan,
): PrescriptionChange[] {
  const changes: PrescriptionChange[] = [
    ...targetSchedule.changes
      .filter((target) => isInSpan(target.effectiveFrom, span) && isChange(target, targetSchedule))
      .map((target) => ({ kind: 'target' as const, date: target.effectiveFrom, target })),
    ...buildMedicationHistories(medication, prescription, []).flatMap((history) =>
      listEvents(history.prescriptions).map((change) => ({
        ...change,
        kind: 'medication' as const,
        name: history.medication.name,
      })),
    ),
    ...buildFeedCourses({ plans, logs: [], skips: [], overrides: [] }).flatMap((course) =>
      listEvents(course.prescriptions).map((change) => ({ ...change, kind: 'formula' as const })),
    ),
  ];
  return changes
    .filter(({ date }) => isInSpan(date, span))
    .sort((left, right) => compareText(left.date, right.date));
}
