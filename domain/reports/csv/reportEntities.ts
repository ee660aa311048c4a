import type { ProfileRecords } from '@/domain/dataExport/profileData';
import { getSampleIntakeSpan } from '@/domain/labs/sampleIntake';
import { getDoseDate } from '@/domain/medications/histories';
import type { LocalDate } from '@/types/dates';
import type { EntityName } from '@/types/records';
import { isInSpan } from '@/utils/dates';

import type { Report } from '../report';
import type { ReportSection } from '../reportTypes';

/** The export's tables that each section prints. An entity that is absent is never disclosed. */
export const SECTION_ENTITIES: Record<ReportSection, readonly EntityName[]> = {
  diet: ['target', 'formula_plan', 'skipped_feed', 'breastfeed', 'food_log'],
  labs: ['lab_result', 'pending_sample'],
  growth: ['growth_measurement'],
  sickDays: ['sick_day_event', 'check_in'],
  medications: ['prescription', 'med_dose'],
  wellbeing: ['symptom_entry', 'mood_entry'],
  activity: ['device_sample'],
};

/** Entries are cut to the span; prescriptions keep the earlier steps that lead up to it. */
export function selectReportRecords(records: ProfileRecords, report: Report): ProfileRecords {
  const { span, labs, sickDays } = report;
  const isInPeriod = ({ localDate }: { localDate: LocalDate }): boolean =>
    isInSpan(localDate, span);
  const hasStarted = ({ effectiveFrom }: { effectiveFrom: LocalDate }): boolean =>
    effectiveFrom <= span.to;
  // The meals before a sample at the very start of the span explain that sample.
  const sampleFrom = labs?.samples[0] ? getSampleIntakeSpan(labs.samples[0].date).from : span.from;
  const foodSpan = { ...span, from: sampleFrom < span.from ? sampleFrom : span.from };
  const sickSpan = { ...span, from: sickDays?.episodes[0]?.startDate ?? span.from };

  return {
    ...records,
    food_log: records.food_log.filter((log) => isInSpan(log.localDate, foodSpan)),
    lab_result: records.lab_result.filter((result) => isInSpan(result.collectedAt, span)),
    pending_sample: labs?.pendingSamples ?? [],
    breastfeed: records.breastfeed.filter((feed) => isInSpan(feed.localDate, foodSpan)),
    formula_plan: records.formula_plan.filter(hasStarted),
    skipped_feed: records.skipped_feed.filter(isInPeriod),
    growth_measurement: records.growth_measurement.filter(
      ({ measuredOn }) => measuredOn <= span.to,
    ),
    sick_day_event: records.sick_day_event.filter((event) => isInSpan(event.localDate, sickSpan)),
    check_in: records.check_in.filter(isInPeriod),
    prescription: records.prescription.filter(hasStarted),
    med_dose: records.med_dose.filter((dose) => isInSpan(getDoseDate(dose), span)),
    symptom_entry: records.symptom_entry.filter(isInPeriod),
    mood_entry: records.mood_entry.filter(isInPeriod),
    device_sample: records.device_sample.filter(isInPeriod),
  };
}
