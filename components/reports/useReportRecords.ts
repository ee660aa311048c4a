import { ApiError } from '@/api/errors';
import { getSampleIntakeSpan } from '@/domain/labs/sampleIntake';
import { getDoseSpan } from '@/domain/medications/histories';
import type { ReportRecords } from '@/domain/reports/reportTypes';
import { useActiveProfile } from '@/hooks/useProfiles';
import { useUserSession } from '@/hooks/useSession';
import { useTargetSchedule } from '@/hooks/useTargetSchedule';
import { ENTITY_NAMES, isDatedEntity } from '@/storage/entities';
import type { UnreadableRecord } from '@/storage/recordIndex';
import type { DateSpan } from '@/types/dates';
import type { EntityName } from '@/types/records';
import { isInSpan } from '@/utils/dates';

/** A document outlives the app's notice, so it must not omit one of these or show its fallback. */
const REPORTED_ENTITIES: readonly EntityName[] = [
  'food_log',
  'target',
  'med_dose',
  'prescription',
  'formula_plan',
  'lab_result',
  'sick_day_event',
  'check_in',
];

/**
 * Returns a function that loads a report's records. They include the meals before a sample on
 * `span.from`, and the doses and feeds that were recorded early or late.
 */
export function useReportRecords(): (span: DateSpan) => Promise<ReportRecords> {
  const session = useUserSession();
  const profileId = useActiveProfile().id;
  const targetSchedule = useTargetSchedule();

  return async (span) => {
    const loadedSpan = getDoseSpan({ ...span, from: getSampleIntakeSpan(span.from).from });
    const entries = await Promise.all(
      ENTITY_NAMES.map(async (entity) => [
        entity,
        await session.readRecords(
          profileId,
          entity,
          isDatedEntity(entity) ? loadedSpan : undefined,
        ),
      ]),
    );
    const isMisreported = ({ entity, isHidden, date = span.from }: UnreadableRecord): boolean =>
      (isHidden || entity !== 'food_log') &&
      REPORTED_ENTITIES.includes(entity) &&
      isInSpan(date, span);
    if (session.listUnreadableRecords(profileId).some(isMisreported)) {
      throw new ApiError('update_required', 426);
    }
    return { ...Object.fromEntries(entries), targetSchedule } as ReportRecords;
  };
}
