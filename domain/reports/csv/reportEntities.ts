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
  diet: ['target', 'food_log'],
  labs: ['lab_result'],
  medications: ['prescription', 'med_dose'],
  wellbeing: ['symptom_entry', 'mood_entry'],
  activity: ['device_sample'],
};

/** Entries are cut to the span; prescriptions keep the earlier steps that lead up to it. */
export function selectReportRecords(records: ProfileRecords, report: Report): ProfileRecords {
  const { span, labs } = report;
  const isInPeriod = ({ localDate }: { localDate: LocalDate }): boolean =>
    isInSpan(localDate, span);
  const hasStarted = ({ effectiveFrom }: { effectiveFrom: LocalDate }): boolean =>
    effectiveFrom <= span.to;
  // The meals before a sample at the very start of the span explain that sample.
  const sampleFrom = labs?.samples[0] ? getSampleIntakeSpan(labs.samples[0].date).from : span.from;
  const foodSpan = { ...span, from: sampleFrom < span.from ? sampleFrom : span.from };

  return {
    ...records,
    food_log: records.food_log.filter((log) => isInSpan(log.localDate, foodSpan)),
    lab_result: records.lab_result.filter((result) => isInSpan(result.collectedAt, span)),
    prescription: records.prescription.filter(hasStarted),
    med_dose: records.med_dose.filter((dose) => isInSpan(getDoseDate(dose), span)),
    symptom_entry: records.symptom_entry.filter(isInPeriod),
    mood_entry: records.mood_entry.filter(isInPeriod),
    device_sample: records.device_sample.filter(isInPeriod),
  };
}
