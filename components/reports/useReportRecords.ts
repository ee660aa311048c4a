import { getSampleIntakeSpan } from '@/domain/labs/sampleIntake';
import { getDoseSpan } from '@/domain/medications/histories';
import type { ReportRecords } from '@/domain/reports/reportTypes';
import { useActiveProfile } from '@/hooks/useProfiles';
import { useUserSession } from '@/hooks/useSession';
import { useTargetSchedule } from '@/hooks/useTargetSchedule';
import { ENTITY_NAMES, isDatedEntity } from '@/storage/entities';
import type { DateSpan } from '@/types/dates';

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
    return { ...Object.fromEntries(entries), targetSchedule } as ReportRecords;
  };
}
